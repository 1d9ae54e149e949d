import type { BreakEntry, ChargeEntry, StageRecord } from "../domain/records/entries";
import type { Span } from "../domain/records/fields";
import type { Penalty } from "../domain/records/penalty";

type Plain =
  | "Checklist"
  | "Tabs"
  | "DeletionQueued"
  | "Profile"
  | "Privacy"
  | "SignInAgain"
  | "Prompt"
  | "Disclosure"
  | "FinishEarly"
  | "Uploads"
  | "Retire"
  | "Deletion";

export type Routes = Record<Plain, undefined> & {
  Stage: { stage: StageRecord };
  Charge: { charge?: ChargeEntry; stop?: Span };
  Break: { entry?: BreakEntry };
  Evidence: { penalty: Penalty };
};

// Types `useNavigation` in every screen without a screen importing the navigator.
declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation's own way in
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- merges with the library's
    interface RootParamList extends Routes {}
  }
}
