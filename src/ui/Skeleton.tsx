import type { ReactNode } from "react";
import { View } from "react-native";

import { useInks } from "../theme/look";
import { corner, size } from "../theme/metrics";
import { Stack } from "./Stack";

/** The shape of rows that are on their way. */
export function Skeleton({ rows, label }: { rows: number; label: string }): ReactNode {
  const backgroundColor = useInks().raised;
  return (
    <Stack gap="sm" role="progressbar" aria-label={label}>
      {Array.from({ length: rows }, (_, row) => (
        <View
          key={row}
          style={{
            height: size.row,
            borderRadius: corner.tile,
            backgroundColor,
            opacity: 1 - row / rows,
          }}
        />
      ))}
    </Stack>
  );
}
