import { createContext, use } from "react";
import type { StoreApi } from "zustand";

import type { Rally } from "../services/rally";
import { pickerOf } from "./useRuntime";

export const RallyContext = createContext<Rally | null>(null);

export function useRally(): Rally {
  const rally = use(RallyContext);
  if (!rally) throw new Error("This screen needs an open event");
  return rally;
}

function rallyPicker<State>(
  storeOf: (rally: Rally) => StoreApi<State>,
): ReturnType<typeof pickerOf<State>> {
  return pickerOf(function useRallyStore() {
    return storeOf(useRally());
  });
}

export const useEvent = rallyPicker(({ event }) => event);
export const useLog = rallyPicker(({ log }) => log);
export const useDrive = rallyPicker(({ drive }) => drive);
export const useSync = rallyPicker(({ sync }) => sync);
export const useStandings = rallyPicker(({ standings }) => standings);
