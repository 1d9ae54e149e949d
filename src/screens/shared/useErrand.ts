import { words } from "../../i18n";
import { useToast } from "../../ui/Toast";

/** Turns a call to the phone into a tap handler that says so if it fails. */
export function useErrand(): (errand: () => Promise<unknown>) => () => void {
  const toast = useToast();
  return (errand) => () => void errand().catch(() => toast(words.failures.errand));
}
