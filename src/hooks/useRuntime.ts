import { createContext, use } from "react";
import { useStore, type StoreApi } from "zustand";
import { useShallow } from "zustand/react/shallow";

import type { SessionState } from "../auth/session.store";
import type { Runtime } from "../runtime";
import type { PhoneState } from "../stores/phone.store";
import type { Settings } from "../stores/settings.store";

export const RuntimeContext = createContext<Runtime | null>(null);

export function useRuntime(): Runtime {
  const runtime = use(RuntimeContext);
  if (!runtime) throw new Error("There is no runtime above this screen");
  return runtime;
}

/** Makes a hook that redraws its component only when what it picks from the store changes. */
export function pickerOf<State>(
  useSource: () => StoreApi<State>,
): <Picked>(pick: (state: State) => Picked) => Picked {
  return function usePicked(pick) {
    return useStore(useSource(), useShallow(pick));
  };
}

export const useSession = pickerOf<SessionState>(function useSessionStore() {
  return useRuntime().session.store;
});

export const usePhone = pickerOf<PhoneState>(function usePhoneStore() {
  return useRuntime().phone;
});

export function useSettings(): [Settings, (change: Partial<Settings>) => void] {
  const { settings } = useRuntime();
  return [useStore(settings), settings.setState];
}
