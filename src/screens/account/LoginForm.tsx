import { useState, useTransition, type ReactNode } from "react";
import { useForm } from "react-hook-form";

import { useRuntime } from "../../hooks/useRuntime";
import { words } from "../../i18n";
import { Button } from "../../ui/Button";
import { Callout } from "../../ui/Callout";
import { IconButton } from "../../ui/IconButton";
import { FormField } from "../shared/FormField";

const { signIn } = words;

/** With `knownEmail`, only that account can sign in. */
export function LoginForm({ knownEmail }: { knownEmail?: string }): ReactNode {
  const { session } = useRuntime();
  const { control, getValues, setError, clearErrors } = useForm({
    mode: "onChange",
    defaultValues: { email: knownEmail ?? "", password: "" },
  });
  const [busy, begin] = useTransition();
  const [outcome, setOutcome] = useState<{ failure: string | null; sentTo?: string } | null>(null);
  const [hidden, setHidden] = useState(true);

  function filledIn(needsPassword: boolean): boolean {
    const { email, password } = getValues();
    const wrong = {
      email: !/^\s*[^\s@]+@[^\s@]+\s*$/.test(email),
      password: needsPassword && !password,
    };
    clearErrors();
    setOutcome(null);
    if (wrong.email) setError("email", { message: signIn.emailNeeded });
    if (wrong.password) setError("password", { message: signIn.passwordNeeded });
    return !wrong.email && !wrong.password;
  }

  function submit(): void {
    const { email, password } = getValues();
    if (filledIn(true))
      begin(async () => setOutcome({ failure: await session.signIn(email, password) }));
  }

  function reset(): void {
    const { email } = getValues();
    if (filledIn(false))
      begin(async () =>
        setOutcome({ failure: await session.sendReset(email), sentTo: email.trim() }),
      );
  }

  return (
    <>
      <FormField
        control={control}
        name="email"
        label={signIn.email}
        readOnly={knownEmail !== undefined}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
      />
      <FormField
        control={control}
        name="password"
        label={signIn.password}
        secureTextEntry={hidden}
        autoComplete="current-password"
        autoCapitalize="none"
        enterKeyHint="go"
        onSubmitEditing={submit}
        trailing={
          <IconButton
            look="bare"
            icon={hidden ? "show" : "hide"}
            label={hidden ? signIn.showPassword : signIn.hidePassword}
            onPress={() => setHidden(!hidden)}
          />
        }
      />
      {outcome?.failure && <Callout urgent tone="danger" icon="warning" title={outcome.failure} />}
      {outcome?.sentTo && !outcome.failure && (
        <Callout
          urgent
          tone="accent"
          icon="mail"
          title={signIn.checkMail}
          body={signIn.resetSent(outcome.sentTo)}
        />
      )}
      <Button label={signIn.title} busy={busy} onPress={submit} />
      <Button look="quiet" height="least" label={signIn.forgot} onPress={reset} />
    </>
  );
}
