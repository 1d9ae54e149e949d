export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;

export function round(value: number, decimals: number): number {
  const scale = 10 ** decimals;
  return Math.round(value * scale) / scale;
}

export function clamp(value: number, least: number, most: number): number {
  return Math.min(most, Math.max(least, value));
}

export function sumOf<T>(items: readonly T[], amount: (item: T) => number): number {
  return items.reduce((sum, item) => sum + amount(item), 0);
}

export function kmhOver(metres: number, ms: number): number {
  return ms > 0 ? (metres / ms) * 3600 : 0;
}

export function metresAt(speedKmh: number, ms: number): number {
  return (speedKmh * ms) / 3600;
}

export function msToCover(metres: number, speedKmh: number): number {
  return (metres / speedKmh) * 3600;
}
