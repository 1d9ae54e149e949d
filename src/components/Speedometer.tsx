import type { ReactNode } from "react";
import { View } from "react-native";

import { paceOf } from "../domain/scoring/pace";
import { words } from "../i18n";
import { figures } from "../i18n/figures";
import { themed } from "../theme/look";
import { corner, size, stroke } from "../theme/metrics";
import { Card } from "../ui/Card";
import { Line, Stack } from "../ui/Stack";
import { Txt } from "../ui/Txt";

interface Props {
  /** Null while there is no position. */
  speedKmh: number | null;
  limitKmh: number | null;
  children?: ReactNode;
}

const INKS = { clear: "text", approaching: "caution", over: "danger" } as const;

export function Speedometer({ speedKmh, limitKmh, children }: Props): ReactNode {
  const styles = useStyles();
  const pace = paceOf(speedKmh ?? 0, limitKmh);
  const speed = speedKmh === null ? figures.none : figures.number(speedKmh);
  const verdict = limitKmh === null ? words.dashboard.openRoad : words.dashboard.pace[pace];
  return (
    <Card gap="sm" style={[styles.card, styles[pace]]}>
      <Line spread>
        <Stack fill>
          <Line
            accessible
            role="group"
            aria-label={`${words.dashboard.speed} ${speed} ${words.units.kmh}`}
            align="baseline"
            gap="xs"
            wrap
          >
            <Txt kind="instrument" ink={INKS[pace]}>
              {speed}
            </Txt>
            <Txt kind="label" ink="muted">
              {words.units.kmh}
            </Txt>
          </Line>
          <Txt kind="lead" ink={pace === "clear" ? "muted" : INKS[pace]}>
            {speedKmh === null ? words.dashboard.waiting : verdict}
          </Txt>
        </Stack>
        <View
          accessible
          role="img"
          aria-label={words.dashboard.limit(limitKmh)}
          style={[styles.sign, limitKmh === null && styles.noSign]}
        >
          <Txt
            kind="display"
            ink={limitKmh === null ? "muted" : "signText"}
            maxFontSizeMultiplier={1}
          >
            {limitKmh ?? figures.none}
          </Txt>
        </View>
      </Line>
      {children}
    </Card>
  );
}

const useStyles = themed((colors) => ({
  card: { flexGrow: 1, justifyContent: "center" },
  clear: {},
  approaching: { backgroundColor: colors.cautionWash, borderColor: colors.caution },
  over: { backgroundColor: colors.dangerWash, borderColor: colors.danger },
  sign: {
    width: size.sign,
    height: size.sign,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: corner.pill,
    borderWidth: stroke.sign,
    borderColor: colors.signRing,
    backgroundColor: colors.signFace,
  },
  noSign: { borderColor: colors.line, backgroundColor: colors.surface },
}));
