import { authApi, codeInput } from "@expense/domain/api/auth";
import { emailInput } from "@expense/domain/inputs";
import { useEffect, useState } from "react";
import { z } from "zod";

import { call } from "@expense/common/api/call";
import { hasCode } from "@expense/common/api/errors";
import { useAction } from "@expense/common/api/hooks";
import { showSuccess } from "@expense/common/components/toast";
import { useSchemaForm, useSubmit } from "@expense/common/forms/use-form";
import { canUsePasskeys, signInWithPasskey } from "@expense/common/passkeys/authenticator";
import { signIn } from "@expense/common/session/session";

import { useSignInStrings } from "./strings";

export type SentCode = { email: string; minutes: number };

const emailSchema = z.object({ email: emailInput });
const codeSchema = z.object({ code: codeInput });

export function useEmailStep(onSent: (sent: SentCode) => void) {
  const form = useSchemaForm(emailSchema, { email: "" });
  const [failure, setFailure] = useState<unknown>(null);
  const submission = useSubmit(
    form,
    async ({ email }) => {
      setFailure(null);
      const { expiresInMinutes } = await call(authApi.start, { body: { email } });
      onSent({ email, minutes: expiresInMinutes });
    },
    setFailure,
  );
  const [byPasskey, setByPasskey] = useState(false);
  const passkey = useSubmit(
    form,
    async ({ email }) => {
      setFailure(null);
      setByPasskey(true);
      await signInWithPasskey(email).finally(() => setByPasskey(false));
    },
    setFailure,
  );
  return {
    form,
    failure,
    submit: submission.submit,
    busy: submission.busy && !byPasskey,
    passkey: canUsePasskeys() ? { submit: passkey.submit, busy: byPasskey } : null,
  };
}

export function useCodeStep(email: string, onSignedIn?: () => void) {
  const t = useSignInStrings();
  const form = useSchemaForm(codeSchema, { code: "" });
  const [failure, setFailure] = useState<unknown>(null);
  const submission = useSubmit(
    form,
    async ({ code }) => {
      setFailure(null);
      await signIn({ email, code });
      onSignedIn?.();
    },
    (error) =>
      hasCode(error, "wrong_code")
        ? form.setError("code", { message: "wrong_code" }, { shouldFocus: true })
        : setFailure(error),
  );
  const resend = useAction(() => call(authApi.start, { body: { email } }), { onSuccess: () => showSuccess(t.resent) });
  return { form, failure, resend, ...submission };
}

/** The address is known, so the code is sent at once. */
export function useSignInAgain(email: string, onSignedIn: () => void) {
  const step = useCodeStep(email, onSignedIn);
  const { mutate: send, error } = useAction(() => call(authApi.start, { body: { email } }));
  useEffect(() => send(), [send]);
  return { ...step, failure: step.failure ?? (step.resend.isSuccess ? null : error) };
}
