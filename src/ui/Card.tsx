import type { ComponentProps, ReactNode } from "react";

import { themed } from "../theme/look";
import { corner, space, stroke } from "../theme/metrics";
import { Stack } from "./Stack";

export function Card({ style, ...stack }: ComponentProps<typeof Stack>): ReactNode {
  return <Stack gap="md" {...stack} style={[useStyles().card, style]} />;
}

const useStyles = themed((colors) => ({
  card: {
    padding: space.lg,
    borderRadius: corner.card,
    borderWidth: stroke.hair,
    borderColor: colors.line,
    backgroundColor: colors.surface,
  },
}));
