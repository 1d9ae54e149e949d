import { memo, type ReactNode } from "react";

import type { LeaderboardRow } from "../domain/records/participant";
import { MINUTE, round } from "../domain/units";
import { words } from "../i18n";
import { figures } from "../i18n/figures";
import { themed } from "../theme/look";
import { corner, size, space } from "../theme/metrics";
import { Card } from "../ui/Card";
import { Line, Stack } from "../ui/Stack";
import { Txt } from "../ui/Txt";

interface Props {
  row: LeaderboardRow;
  own: boolean;
  /** The time against which a running car's last point is aged. */
  asOf: number;
}

const STALE_AFTER_MS = 5 * MINUTE;

export const StandingRow = memo(function StandingRow({ row, own, asOf }: Props): ReactNode {
  const styles = useStyles();
  const ageMs = asOf - (row.lastPointAt ?? row.updatedAt);
  const details = [
    words.profile.car(row.carNumber),
    words.board.status[row.status],
    row.missedCheckpoints > 0 && words.board.missed(row.missedCheckpoints),
    row.status === "started" && ageMs >= STALE_AFTER_MS && words.board.age(ageMs),
  ];
  return (
    <Card accessible testID="standing" style={[styles.row, own && styles.own]}>
      <Line gap="md">
        <Txt kind="title" ink={own ? "accent" : "text"} centred style={styles.rank}>
          {row.rank}
        </Txt>
        <Stack fill>
          <Txt kind="strong" numberOfLines={2}>
            {row.displayName}
          </Txt>
          <Txt kind="note" ink="muted">
            {own && <Txt kind="label" ink="accent">{`${words.board.you} · `}</Txt>}
            {details.filter(Boolean).join(" · ")}
          </Txt>
        </Stack>
        <Stack style={styles.score}>
          <Txt kind="strong" maxFontSizeMultiplier={1.3}>
            {figures.km(round(row.kmDone, 1))}
          </Txt>
          <Txt kind="note" ink={row.penaltyPoints > 0 ? "danger" : "muted"}>
            {words.board.points(row.penaltyPoints)}
          </Txt>
        </Stack>
      </Line>
    </Card>
  );
});

const useStyles = themed((colors) => ({
  row: {
    minHeight: size.row,
    marginBottom: space.sm,
    padding: space.md,
    borderRadius: corner.tile,
  },
  own: { borderColor: colors.accent, backgroundColor: colors.accentWash },
  rank: { minWidth: size.ring, flexShrink: 0 },
  score: { alignItems: "flex-end" },
}));
