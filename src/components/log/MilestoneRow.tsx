import type { ReactNode } from "react";
import { View } from "react-native";

import type { Milestone } from "../../domain/log/timeline";
import { words } from "../../i18n";
import { figures } from "../../i18n/figures";
import { TONES } from "../../theme/colors";
import { themed, useInks } from "../../theme/look";
import { corner, size, space, stroke } from "../../theme/metrics";
import { Card } from "../../ui/Card";
import { Chip } from "../../ui/Chip";
import { Icon } from "../../ui/Icon";
import { Press } from "../../ui/Press";
import { Line, Stack } from "../../ui/Stack";
import { Txt } from "../../ui/Txt";
import { describe } from "./describe";

interface Props {
  milestone: Milestone;
  sync: "pending" | "failed" | null;
  last: boolean;
  onPress?: () => void;
  children?: ReactNode;
}

export function MilestoneRow({ milestone, sync, last, onPress, children }: Props): ReactNode {
  const styles = useStyles();
  const { icon, tone, title, values, chip } = describe(milestone);
  const { ink } = TONES[tone];
  const borderColor = useInks()[ink];
  const card = (
    <Card gap="xs" style={[styles.card, milestone.kind === "stop" && styles.offer]}>
      <Line align="flex-start">
        <Txt kind="strong" style={styles.title}>
          {title}
        </Txt>
        <Line gap="xs">
          <Txt kind="note" ink="muted" maxFontSizeMultiplier={1.3}>
            {figures.dayAndClock(milestone.at)}
          </Txt>
          {onPress && <Icon name="forward" ink="muted" side={size.smallIcon} />}
        </Line>
      </Line>
      {values.some(Boolean) && (
        <Txt kind="note" ink="muted">
          {values.filter(Boolean).join(" · ")}
        </Txt>
      )}
      {(chip || sync) && (
        <Line wrap gap="xs">
          {chip && <Chip {...chip} />}
          {sync && (
            <Chip
              label={words.log.sync[sync]}
              icon="upload"
              tone={sync === "failed" ? "danger" : "neutral"}
            />
          )}
        </Line>
      )}
      {children}
    </Card>
  );
  return (
    <Line gap="md" align="stretch" testID={`milestone-${milestone.kind}`}>
      <Stack centred>
        <View style={[styles.above, milestone.kind !== "start" && styles.connector]} />
        <View style={[styles.ring, { borderColor }]}>
          <Icon name={icon} ink={ink} side={space.md} />
        </View>
        <Stack fill style={!last && styles.connector} />
      </Stack>
      <Stack fill style={styles.body}>
        {onPress ? <Press onPress={onPress}>{card}</Press> : card}
      </Stack>
    </Line>
  );
}

const useStyles = themed((colors) => ({
  above: { height: space.md },
  connector: { width: stroke.line, backgroundColor: colors.line },
  ring: {
    width: size.ring,
    height: size.ring,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: corner.pill,
    borderWidth: stroke.line,
  },
  body: { paddingBottom: space.sm },
  card: { padding: space.md, borderRadius: corner.tile },
  offer: { borderStyle: "dashed", borderColor: colors.outline, backgroundColor: colors.ground },
  title: { flex: 1 },
}));
