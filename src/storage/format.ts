import { z } from "zod";

import type { Vault } from "./vault";

/** Raise it, with a migration and a new fixture, when an older app could misread what is stored. */
const FORMAT_VERSION = 1;

/** Stamps an empty store. False means that a newer app wrote this one, and it must not be touched. */
export function claimStore(vault: Vault): boolean {
  const version = vault.read("records", "format", z.int());
  if (version === undefined) vault.write("records", "format", JSON.stringify(FORMAT_VERSION));
  return (version ?? FORMAT_VERSION) <= FORMAT_VERSION;
}
