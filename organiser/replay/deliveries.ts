import { LONGEST_SILENCE_MS } from "../../src/domain/drive/clock";
import type { Fix } from "../../src/domain/drive/fix";
import { metresBetween } from "../../src/domain/geometry";
import { MINUTE, SECOND } from "../../src/domain/units";

export interface Delivery {
  fix: Fix;
  /** The phone's clock when the fix arrived. */
  at: number;
}

/** Fewer rows than this with a strange date are stray; more are a clock that shifted. */
const STRAY_ROWS = 4;
const LONGEST_REPEAT_ROWS = 5000;

/**
 * A recording does not say when each row arrived, which is how the recorder tells a shifted clock
 * from old or stray fixes. It is worked out from whether the drive later resumes where it left off.
 */
export function deliveriesOf(fixes: readonly Fix[]): Delivery[] {
  let [newest] = fixes;
  let at = newest?.ts ?? 0;

  function isStray(fix: Fix, index: number, last: Fix): boolean {
    const resumes = ({ ts }: Fix): boolean =>
      ts > last.ts && (fix.ts < last.ts || ts < fix.ts - MINUTE);
    if (fixes.slice(index + 1, index + STRAY_ROWS).some(resumes)) return true;
    if (fix.ts > last.ts) return false;
    const resumed = fixes.slice(index + 1, index + LONGEST_REPEAT_ROWS).find(resumes);
    return resumed !== undefined && metresBetween(last, resumed) <= metresBetween(last, fix);
  }

  return fixes.map((fix, index) => {
    const last = newest ?? fix;
    const stepMs = fix.ts - last.ts;
    if (stepMs !== 0 && !isStray(fix, index, last)) {
      at += stepMs > 0 && stepMs <= LONGEST_SILENCE_MS ? stepMs : SECOND;
      newest = fix;
    }
    return { fix, at };
  });
}
