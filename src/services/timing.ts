// In the background Android runs no timers, so whatever is due is decided from the clock on each
// fix and heartbeat. The clock may be set back, which must not postpone anything.

export function hasElapsed(since: number, ms: number, now: number): boolean {
  return Math.abs(now - since) >= ms;
}

/** A check that passes the first time, and from then on at most once in `ms`. */
export function onceEvery(ms: number): (now: number) => boolean {
  let last = -Infinity;
  return (now) => {
    if (!hasElapsed(last, ms, now)) return false;
    last = now;
    return true;
  };
}
