import { createStore, type StoreApi } from "zustand/vanilla";

import type { Rally } from "../services/rally";

export type Gate =
  | { name: "starting" | "newerFormat" | "signedOut" | "loading" | "notRegistered" }
  | { name: "failed"; reason: string }
  | { name: "open"; rally: Rally };

export interface SessionState {
  gate: Gate;
  email: string;
  /** The login is gone although the driver never signed out. Recording goes on, and uploads wait. */
  loginLost: boolean;
  /** Profile is on screen, and stays there after a deletion request until the driver leaves it. */
  lingering: boolean;
}

export function createSessionStore(): StoreApi<SessionState> {
  return createStore<SessionState>(() => ({
    gate: { name: "starting" },
    email: "",
    loginLost: false,
    lingering: false,
  }));
}
