import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";

import { usePhone, useRuntime } from "../../hooks/useRuntime";
import { words } from "../../i18n";
import { Button } from "../../ui/Button";
import { useErrand } from "../shared/useErrand";

/** The one button that cures what is wrong with location. A system prompt is explained first. */
export function LocationRemedy(): ReactNode {
  const navigation = useNavigation();
  const fix = useErrand()(useRuntime().monitor.fixLocation);
  const access = usePhone((phone) => phone.access);
  if (!access || access === "granted") return null;
  const prompts = access === "denied" || access === "foregroundOnly";
  return (
    <Button
      look="outlined"
      height="least"
      label={words.checklist.remedy[access]}
      onPress={prompts ? () => navigation.navigate("Disclosure") : fix}
    />
  );
}
