import { passkeysApi, type Passkey } from "@expense/domain/api/passkeys";
import { nameInput } from "@expense/domain/inputs";
import { useState } from "react";
import { z } from "zod";

import { call } from "@expense/common/api/call";
import { useAction, usePagedQuery } from "@expense/common/api/hooks";
import { confirm } from "@expense/common/components/confirm";
import { showSuccess } from "@expense/common/components/toast";
import { useSchemaForm } from "@expense/common/forms/use-form";
import { withFreshSignIn } from "@expense/common/session/fresh-sign-in";

import { addPasskey, canUsePasskeys } from "./authenticator";
import { usePasskeyStrings } from "./strings";

export function usePasskeys() {
  const t = usePasskeyStrings();
  const [naming, setNaming] = useState(false);
  // Asks before the name is typed, so that a new sign-in interrupts nothing.
  const start = useAction(() => withFreshSignIn(() => call(passkeysApi.prepare)), { onSuccess: setNaming });
  const remove = useAction(async ({ id, name }: Passkey) => {
    const question = { title: t.removeTitle(name), message: t.removeMessage, confirmLabel: t.remove };
    if (await confirm({ ...question, destructive: true })) await call(passkeysApi.remove, { params: { id } });
  });
  return {
    list: usePagedQuery(passkeysApi.list),
    canAdd: canUsePasskeys(),
    naming,
    startAdding: () => start.mutate(),
    stopAdding: () => setNaming(false),
    remove: remove.mutate,
  };
}

const nameForm = z.object({ name: nameInput });

export function useNewPasskey() {
  const t = usePasskeyStrings();
  return {
    form: useSchemaForm(nameForm, { name: "" }),
    onSubmit: ({ name }: z.output<typeof nameForm>) => addPasskey(name).then(() => showSuccess(t.added)),
  };
}
