import { format } from "date-fns/format";

import { HOUR, MINUTE, SECOND } from "../domain/units";

function number(value: number, decimals = 0): string {
  return value.toFixed(decimals).replace(/\B(?=(\d{3})+(\.|$))/g, ",");
}

const twoDigits = (value: number): string => String(value).padStart(2, "0");

/** How numbers and times are written. Times are in the phone's zone. */
export const figures = {
  number,
  none: "–",
  count: (count: number, one: string, many = `${one}s`): string =>
    `${number(count)} ${count === 1 ? one : many}`,
  km: (km: number): string => `${number(km, 1)} km`,
  clock: (at: number): string => format(at, "HH:mm"),
  exactClock: (at: number): string => format(at, "HH:mm:ss"),
  day: (at: number): string => format(at, "EEE d MMM"),
  weekday: (at: number): string => format(at, "EEE"),
  dayAndClock: (at: number): string => format(at, "EEE HH:mm"),

  distance(metres: number): string {
    return metres < 995 ? `${Math.round(metres / 10) * 10} m` : `${number(metres / 1000, 1)} km`;
  },

  duration(ms: number): string {
    if (ms > 0 && ms < MINUTE) return `${Math.floor(ms / SECOND)} s`;
    const minutes = Math.round(ms / MINUTE);
    return minutes < 60
      ? `${minutes} min`
      : `${Math.floor(minutes / 60)} h ${twoDigits(minutes % 60)} min`;
  },

  /** 09:59, 1:09:59 or 3 days. */
  stopwatch(ms: number): string {
    const whole = Math.ceil(Math.max(0, ms) / SECOND) * SECOND;
    const hours = Math.floor(whole / HOUR);
    const rest = `${twoDigits(Math.floor(whole / MINUTE) % 60)}:${twoDigits((whole / SECOND) % 60)}`;
    if (hours >= 48) return `${Math.floor(hours / 24)} days`;
    return hours > 0 ? `${hours}:${rest}` : rest;
  },
};
