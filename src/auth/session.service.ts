import { z } from "zod";
import type { StoreApi } from "zustand/vanilla";

import { codeOf } from "../api/failures";
import type { Login } from "../api/login.api";
import type { Unsubscribe } from "../device/device";
import { stoppedSince } from "../domain/drive/reading";
import { chooseEnrolment, enrolmentSchema } from "../domain/trip/enrolment";
import { words } from "../i18n";
import type { AppContext } from "../services/context";
import { detach } from "../services/detach";
import { accountVault, openRally, type Rally } from "../services/rally";
import { openCell, TWO_COPIES } from "../storage/cell";
import { claimStore } from "../storage/format";
import { failureSentence } from "./failure-sentence";
import { createSessionStore, type Gate, type SessionState } from "./session.store";
import { signOutBlock } from "./sign-out";

/** Decides whose event is open. What the phone has stored is trusted without waiting for the login. */
export interface Session {
  store: StoreApi<SessionState>;
  /** These two resolve to what went wrong, or null. */
  signIn: (email: string, password: string) => Promise<string | null>;
  sendReset: (email: string) => Promise<string | null>;
  signOut: () => Promise<void>;
  /**
   * Goes to sign-in after a lost login. The account's records stay, unseen, until it is back,
   * unless their deletion was asked for.
   */
  switchAccount: () => void;
  reload: () => void;
  linger: () => Unsubscribe;
  /** Asks for a lost login once the car has stopped. */
  review: () => void;
}

const savedSchema = z.object({ email: z.string(), enrolment: enrolmentSchema }).nullable();

export function openSession(app: AppContext): Session {
  const { api, device, vault } = app;
  const store = createSessionStore();
  const usable = claimStore(vault);
  const saved = openCell(vault, "session", savedSchema, null, usable ? TWO_COPIES : []);
  let login: Login | null = null;
  let askedForLogin = false;
  let latestLoad = 0;

  function rally(): Rally | undefined {
    const { gate } = store.getState();
    return gate.name === "open" ? gate.rally : undefined;
  }

  const ownerOf = ({ event }: Rally): string => event.getState().participant.userId;
  const isBusy = (open?: Rally): boolean =>
    open !== undefined && signOutBlock(open.log.getState(), open.sync.getState()) !== null;

  function leaveFor(gate: Gate): void {
    rally()?.close();
    if (saved.get()) saved.set(null);
    store.setState({ gate, loginLost: false });
  }

  function erase(userId: string): Promise<void> {
    rally()?.close();
    saved.set(null);
    accountVault(vault, userId).wipe();
    device.forgetShared();
    return api.login.signOut();
  }

  function settleDeletion(): void {
    const open = rally();
    if (open?.log.getState().deletion !== "received") return;
    if (saved.get()) detach("sign out", erase(ownerOf(open)));
    if (!store.getState().lingering) leaveFor({ name: "signedOut" });
  }

  function enter(next: Rally, email: string): void {
    const remember = (): void => {
      const { event, participant } = next.event.getState();
      saved.set({ email, enrolment: { event, participant } });
    };
    if (!saved.get()) remember();
    next.event.subscribe(() => {
      if (rally() === next && saved.get()) remember();
    });
    next.log.subscribe(settleDeletion);
    store.setState({ gate: { name: "open", rally: next }, email });
    settleDeletion();
  }

  async function load({ userId, email }: Login): Promise<void> {
    const thisLoad = ++latestLoad;
    const outdated = (): boolean => thisLoad !== latestLoad || isBusy(rally());
    let next: Rally | undefined;
    if (!rally()) store.setState({ gate: { name: "loading" }, email });
    try {
      const chosen = chooseEnrolment(await api.event.readEnrolments(userId), device.now());
      if (outdated()) return;
      if (!chosen) return leaveFor({ name: "notRegistered" });
      if (chosen.participant.id === rally()?.event.getState().participant.id) return;
      leaveFor({ name: "loading" });
      next = openRally(app, chosen);
      await next.prepare();
      if (outdated()) return next.close();
      enter(next, email);
      next.setSignedIn(true);
    } catch (error) {
      next?.close();
      if (!outdated() && !rally())
        store.setState({ gate: { name: "failed", reason: failureSentence(error) } });
    }
  }

  function hearLogin(next: Login | null): void {
    login = next;
    latestLoad++;
    askedForLogin = false;
    const open = rally();
    if (open?.log.getState().deletion === "received") return;
    if (open && (!login || login.userId === ownerOf(open))) {
      open.setSignedIn(login !== null);
      store.setState({ loginLost: !login });
    } else {
      leaveFor({ name: "signedOut" });
    }
    if (!login) return;
    detach("clear a notification", device.notifier.cancel("login"));
    if (!isBusy(rally())) void load(login);
  }

  const remembered = saved.get();
  if (remembered) enter(openRally(app, remembered.enrolment), remembered.email);
  if (usable) api.login.watch(hearLogin);
  else store.setState({ gate: { name: "newerFormat" } });

  return {
    store,
    signIn: (email, password) =>
      api.login.signIn(email.trim(), password).then(() => null, failureSentence),

    // Whether an address has an account is nobody else's business.
    sendReset: (email) =>
      api.login.sendReset(email.trim()).then(
        () => null,
        (error: unknown) =>
          codeOf(error) === "auth/user-not-found" ? null : failureSentence(error),
      ),

    async signOut() {
      const open = rally();
      const userId = open ? ownerOf(open) : login?.userId;
      if (!userId || isBusy(open)) return;
      // Without an open event there is no telling what the account left here unsent, so that stays.
      const signedOut = open ? erase(userId) : api.login.signOut();
      leaveFor({ name: "signedOut" });
      await signedOut;
    },

    switchAccount() {
      const open = rally();
      if (login || !open) return;
      if (open.log.getState().deletion === "queued") detach("sign out", erase(ownerOf(open)));
      leaveFor({ name: "signedOut" });
    },

    reload() {
      if (login) void load(login);
    },

    linger() {
      store.setState({ lingering: true });
      return () => {
        store.setState({ lingering: false });
        settleDeletion();
      };
    },

    review() {
      const drive =
        store.getState().loginLost && !askedForLogin ? rally()?.drive.getState() : undefined;
      if (!drive || !isBusy(rally()) || stoppedSince(drive.reading, drive.now) === null) return;
      askedForLogin = true;
      detach(
        "ask for sign-in",
        device.notifier.show({ id: "login", kind: "alert", ...words.notices.loginLost }),
      );
    },
  };
}
