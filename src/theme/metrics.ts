export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, screen: 20, inset: 12 };

export const corner = { input: 8, tile: 12, card: 24, pill: 999 };

export const stroke = { hair: 1, line: 2, route: 5, bar: 8, sign: 9 };

export const size = {
  least: 48,
  usual: 56,
  row: 60,
  tabBar: 66,
  large: 72,
  smallIcon: 16,
  icon: 22,
  largeIcon: 32,
  ring: 24,
  plate: 38,
  sign: 92,
  chart: 132,
  sketch: 200,
  /** Two things sit side by side only while each gets this much. */
  column: 120,
  card: 448,
};

export const motion = { quick: 130, usual: 190, slow: 300, pressedScale: 0.97, dimmed: 0.6 };

export const shade = { glow: "0 4px 18px", float: "0 6px 20px" };
