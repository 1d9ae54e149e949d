import { Inter_400Regular } from "@expo-google-fonts/inter/400Regular";
import { Inter_600SemiBold } from "@expo-google-fonts/inter/600SemiBold";
import { Inter_700Bold } from "@expo-google-fonts/inter/700Bold";
import type { TextStyle } from "react-native";

export const TYPEFACES = { Inter_400Regular, Inter_600SemiBold, Inter_700Bold };

function face(fontFamily: keyof typeof TYPEFACES, fontSize: number, lineHeight: number): TextStyle {
  return { fontFamily, fontSize, lineHeight };
}

const tabular: TextStyle = { fontVariant: ["tabular-nums"] };

export const lettering = {
  instrument: { ...face("Inter_700Bold", 80, 84), ...tabular, letterSpacing: -3 },
  display: { ...face("Inter_700Bold", 36, 44), ...tabular, letterSpacing: -0.7 },
  headline: { ...face("Inter_700Bold", 24, 30), letterSpacing: -0.3 },
  value: { ...face("Inter_700Bold", 24, 30), ...tabular, letterSpacing: -0.3 },
  title: face("Inter_600SemiBold", 20, 26),
  lead: face("Inter_600SemiBold", 18, 24),
  strong: face("Inter_600SemiBold", 16, 22),
  body: face("Inter_400Regular", 16, 23),
  label: face("Inter_600SemiBold", 14, 19),
  note: face("Inter_400Regular", 14, 19),
  small: face("Inter_600SemiBold", 12, 16),
  caption: { ...face("Inter_600SemiBold", 12, 16), letterSpacing: 0.7, textTransform: "uppercase" },
} satisfies Record<string, TextStyle>;
