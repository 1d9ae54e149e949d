const WARNING_MARGIN_KMH = 5;
export const TOLERANCE_KMH = 3;

/** "approaching" from limit − 5; "over", which is what earns a penalty, above limit + 3. */
type Pace = "clear" | "approaching" | "over";

export function paceOf(speedKmh: number, limitKmh: number | null): Pace {
  if (limitKmh === null || speedKmh < limitKmh - WARNING_MARGIN_KMH) return "clear";
  return speedKmh > limitKmh + TOLERANCE_KMH ? "over" : "approaching";
}
