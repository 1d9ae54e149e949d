const dark = {
  ground: "#0B1013",
  surface: "#151C21",
  raised: "#1F292F",
  line: "#2B373E",
  /** The edge of something that can be typed in or pressed. */
  outline: "#667883",
  text: "#EDF3F5",
  muted: "#9FB0B9",
  accent: "#3DDFF2",
  accentWash: "#0F2C32",
  /** Filled buttons look the same in both themes. */
  accentFill: "#3DDFF2",
  onAccentFill: "#00262C",
  caution: "#FFC247",
  cautionWash: "#33270C",
  danger: "#FF8A80",
  dangerWash: "#3B1514",
  scrim: "#000000B8",
  glow: "#3DDFF240",
  shadow: "#00000066",
  signFace: "#FFFFFF",
  signRing: "#E02B20",
  signText: "#10181C",
  zoneFill: "#FFC24738",
  mapLand: "#10171B",
  mapRoad: "#26323A",
  mapWater: "#081F2B",
};

export type Colors = Record<keyof typeof dark, string>;

const light: Colors = {
  ...dark,
  ground: "#F1F5F6",
  surface: "#FFFFFF",
  raised: "#E5ECEE",
  line: "#D5DFE3",
  outline: "#73858F",
  text: "#10181C",
  muted: "#4C5E67",
  accent: "#006977",
  accentWash: "#D8F4F8",
  caution: "#7D5000",
  cautionWash: "#FFEDC2",
  danger: "#B3211A",
  dangerWash: "#FFE1DE",
  scrim: "#10181C73",
  glow: "#00B4CC47",
  shadow: "#10181C24",
  mapLand: "#E8EEF0",
  mapRoad: "#FFFFFF",
  mapWater: "#C3DEEA",
};

export const PALETTES = { dark, light };

/** Amber and red mean speed or trouble, and nothing else. */
export const TONES = {
  neutral: { ink: "muted", wash: "raised" },
  accent: { ink: "accent", wash: "accentWash" },
  caution: { ink: "caution", wash: "cautionWash" },
  danger: { ink: "danger", wash: "dangerWash" },
} as const;
export type Tone = keyof typeof TONES;
