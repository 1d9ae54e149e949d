import type { ReactNode } from "react";

import { themed } from "../theme/look";
import { corner, size, space } from "../theme/metrics";
import { Press } from "./Press";
import { Line } from "./Stack";
import { Txt } from "./Txt";

interface Props<Choice extends string> {
  label: string;
  choices: readonly Choice[];
  names: Record<Choice, string>;
  chosen: Choice;
  onChoose: (choice: Choice) => void;
}

export function Segments<Choice extends string>({
  label,
  choices,
  names,
  chosen,
  onChoose,
}: Props<Choice>): ReactNode {
  const styles = useStyles();
  return (
    <Line gap="xs" align="stretch" role="radiogroup" aria-label={label} style={styles.track}>
      {choices.map((choice) => (
        <Press
          key={choice}
          role="radio"
          aria-checked={choice === chosen}
          onPress={() => onChoose(choice)}
          style={[styles.segment, choice === chosen && styles.chosen]}
        >
          <Txt kind="label" ink={choice === chosen ? "onAccentFill" : "text"} centred>
            {names[choice]}
          </Txt>
        </Press>
      ))}
    </Line>
  );
}

const useStyles = themed((colors) => ({
  track: { padding: space.xs, borderRadius: corner.pill, backgroundColor: colors.raised },
  segment: { flex: 1, minHeight: size.least, justifyContent: "center", borderRadius: corner.pill },
  chosen: { backgroundColor: colors.accentFill },
}));
