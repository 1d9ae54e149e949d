import type { ReactNode } from "react";
import { useStore } from "zustand";

import { figures } from "../../src/i18n/figures";
import type { Simulator } from "./simulator";

type Props = Pick<Simulator, "handset">;

export function StatusLine({ handset }: Props): ReactNode {
  const { now, locating, signal } = useStore(handset);
  return (
    <p className="status">
      <time>{figures.exactClock(now)}</time>
      {locating && <mark>Location in use</mark>}
      <span>{signal ? "Signal" : "No signal"}</span>
    </p>
  );
}

export function NotificationList({ handset }: Props): ReactNode {
  const sounded = useStore(handset, (state) => state.sounded);
  return (
    <section>
      <h2>Notifications</h2>
      {sounded.length === 0 && <p>None yet.</p>}
      {sounded
        .slice(-6)
        .reverse()
        .map(({ id, at, title }, index) => (
          <p key={`${id}-${at}-${index}`}>
            <time>{figures.exactClock(at)}</time> {title}
          </p>
        ))}
    </section>
  );
}
