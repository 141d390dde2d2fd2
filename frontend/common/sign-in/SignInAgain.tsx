import { useEffect } from "react";

import { failureMessage } from "@expense/common/api/errors";
import { Button } from "@expense/common/components/Button";
import { Dialog } from "@expense/common/components/Dialog";
import { TextField } from "@expense/common/components/fields/TextField";
import { Notice } from "@expense/common/components/Notice";
import { Text } from "@expense/common/components/Text";
import { useCommonStrings } from "@expense/common/i18n/common-strings";
import { useSignInPrompt } from "@expense/common/session/fresh-sign-in";
import { useMe } from "@expense/common/session/store";

import { useSignInStrings } from "./strings";
import { useSignInAgain } from "./use-sign-in";

function CodeDialog({ answer }: { answer: (signedIn: boolean) => void }) {
  const t = useSignInStrings();
  const common = useCommonStrings();
  const { email } = useMe();
  const { form, failure, resend, submit, busy } = useSignInAgain(email, () => answer(true));
  return (
    <Dialog
      title={t.again}
      onClose={() => answer(false)}
      actions={
        <>
          <Button variant="text" label={common.cancel} onPress={() => answer(false)} />
          <Button label={t.confirm} busy={busy} onPress={submit} />
        </>
      }
    >
      <Text className="text-on-surface-variant">{t.againIntro(email)}</Text>
      <TextField
        control={form.control}
        name="code"
        label={t.code}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        onSubmit={submit}
      />
      {failure !== null && <Notice tone="error" message={failureMessage(failure)} />}
      <Button variant="text" label={t.resend} busy={resend.isPending} onPress={resend.mutate} className="self-start" />
    </Dialog>
  );
}

/** Draws the dialog of `withFreshSignIn`. A question still open when its person signs out is dropped. */
export function SignInAgain() {
  const { answer } = useSignInPrompt();
  useEffect(() => () => useSignInPrompt.getState().answer?.(false), []);
  return answer && <CodeDialog answer={answer} />;
}
