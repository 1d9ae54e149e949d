import type { Feed } from "../../api/feeds.api";
import type { Unsubscribe } from "../../device/device";
import type { RallyContext } from "../context";

/** Keeps the wanted feeds open whenever the owner is signed in. */
export interface Subscriptions {
  add: <T>(feed: Feed<T>, onData: (data: T) => void, onLost?: () => void) => Unsubscribe;
  setEnabled: (enabled: boolean) => void;
  /** Opens again any feed that has ended. */
  revive: () => void;
}

interface Subscription {
  open: () => Unsubscribe;
  close: Unsubscribe | null;
}

export function manageSubscriptions({ event }: RallyContext): Subscriptions {
  const wanted = new Set<Subscription>();
  let enabled = false;

  function revive(): void {
    if (enabled) for (const subscription of wanted) subscription.close ??= subscription.open();
  }

  function shut(subscription: Subscription): void {
    subscription.close?.();
    subscription.close = null;
  }

  return {
    revive,

    add(feed, onData, onLost) {
      const subscription: Subscription = {
        close: null,
        open: () =>
          feed({
            onData,
            onStale: () => onLost?.(),
            onMalformed: ({ message }) => event.setState({ malformed: message }),
            onEnd() {
              subscription.close = null;
              onLost?.();
            },
          }),
      };
      wanted.add(subscription);
      if (!enabled) onLost?.();
      revive();
      return () => {
        wanted.delete(subscription);
        shut(subscription);
      };
    },

    setEnabled(next) {
      enabled = next;
      if (enabled) revive();
      else wanted.forEach(shut);
    },
  };
}
