import { account } from "./en/account";
import { driving } from "./en/driving";
import { logging } from "./en/logging";
import { warning } from "./en/warning";

/** Every word that the app shows or speaks. A plain object, so that it works with no React. */
export const words = { ...account, ...driving, ...logging, ...warning };
