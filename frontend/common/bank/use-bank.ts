import { bankApi, bankDetailsInput, type BankReply } from "@expense/domain/api/bank";

import { call } from "@expense/common/api/call";
import { useAction, useApiQuery } from "@expense/common/api/hooks";
import { confirm } from "@expense/common/components/confirm";
import { useEditForm } from "@expense/common/forms/use-record-form";
import { withFreshSignIn } from "@expense/common/session/fresh-sign-in";

import { useBankStrings } from "./strings";

export function useBank() {
  const t = useBankStrings();
  const remove = useAction(async () => {
    const question = { title: t.removeTitle, message: t.removeMessage, confirmLabel: t.remove, destructive: true };
    if (await confirm(question)) await withFreshSignIn(() => call(bankApi.remove));
  });
  return { query: useApiQuery(bankApi.get), remove: remove.mutate };
}

const BLANK = {
  bankName: "",
  bankCode: "",
  branchName: "",
  branchCode: "",
  accountType: "ordinary",
  holderName: "",
} as const;

/** The saved number never reaches the device, so it is typed again. */
export function useBankForm(account: BankReply["account"]) {
  const { maskedNumber: _, ...saved } = account ?? { ...BLANK, maskedNumber: "" };
  return useEditForm(bankDetailsInput, { ...saved, accountNumber: "" }, (_edited, body) =>
    withFreshSignIn(() => call(bankApi.set, { body })),
  );
}
