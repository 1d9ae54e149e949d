import { randomUUID } from "node:crypto";
import { appendFileSync, chmodSync } from "node:fs";

import type { Auth, UserRecord } from "firebase-admin/auth";

import type { Entrant } from "../input/entries";

const LOOKUP_LIMIT = 100;

export async function findAccounts(
  auth: Auth,
  entrants: readonly Entrant[],
): Promise<Map<string | undefined, UserRecord>> {
  const accounts = new Map<string | undefined, UserRecord>();
  for (let first = 0; first < entrants.length; first += LOOKUP_LIMIT) {
    const { users } = await auth.getUsers(
      entrants.slice(first, first + LOOKUP_LIMIT).map(({ email }) => ({ email })),
    );
    for (const user of users) accounts.set(user.email, user);
  }
  return accounts;
}

/** Returns the user's id. A driver who has never signed in gets a link, also after an interrupted run. */
export async function ensureAccount(
  auth: Auth,
  { email, carNumber }: Entrant,
  known: UserRecord | undefined,
  linksPath: string,
): Promise<string> {
  const account = known ?? (await auth.createUser({ email, password: randomUUID() }));
  if (!known?.metadata.lastRefreshTime) {
    const link = await auth.generatePasswordResetLink(email);
    // Whoever holds a link holds the account.
    appendFileSync(linksPath, `Car ${carNumber}\t${email}\t${link}\n`, { mode: 0o600 });
    chmodSync(linksPath, 0o600);
  }
  return account.uid;
}
