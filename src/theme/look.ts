import { createContext, use } from "react";
import { StyleSheet } from "react-native";

import { PALETTES, type Colors } from "./colors";

export const SchemeContext = createContext<keyof typeof PALETTES>("dark");

export function useInks(): Colors {
  return PALETTES[use(SchemeContext)];
}

/** Builds a style sheet once for each theme, and returns the hook that picks between them. */
export function themed<T extends StyleSheet.NamedStyles<T>>(build: (colors: Colors) => T): () => T {
  const sheets = {
    dark: StyleSheet.create(build(PALETTES.dark)),
    light: StyleSheet.create(build(PALETTES.light)),
  };
  return function useStyles() {
    return sheets[use(SchemeContext)];
  };
}
