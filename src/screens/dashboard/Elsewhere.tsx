import type { ReactNode } from "react";

import { useRally } from "../../hooks/useRally";
import { words } from "../../i18n";
import { EmptyState } from "../../ui/EmptyState";
import { LoginBanner } from "../banners/LoginBanner";
import { ErrandButton } from "../shared/ErrandButton";

export function Elsewhere(): ReactNode {
  const { marshal } = useRally();
  return (
    <EmptyState icon="holder" title={words.elsewhere.title} body={words.elsewhere.body}>
      <ErrandButton label={words.elsewhere.button} errand={marshal.takeOver} />
      <LoginBanner />
    </EmptyState>
  );
}
