import { claimsApi } from "@expense/domain/api/claims";
import { suggestClaim } from "@expense/domain/claims";
import { router, useLocalSearchParams } from "expo-router";

import { call } from "@expense/common/api/call";
import { useLiveForm, useSubmit } from "@expense/common/forms/use-form";
import { useLeaveGuard } from "@expense/common/forms/use-leave-guard";
import { today } from "@expense/common/i18n/format";
import { useLanguage } from "@expense/common/i18n/language";

import { headSchema } from "./HeadFields";
import { showClaim } from "./use-claim";
import { usePicker } from "./use-picker";

export function useClaimCreate() {
  const { receiptId } = useLocalSearchParams<{ receiptId?: string }>();
  const picker = usePicker(receiptId ? [receiptId] : []);
  // The title and period follow the chosen expenses until they are typed in.
  const dates = picker.chosen.map(({ date }) => date);
  const form = useLiveForm(headSchema, suggestClaim(dates, today(), useLanguage()));
  useLeaveGuard(form);
  const { submit, busy } = useSubmit(form, async (head) => {
    const claim = await call(claimsApi.create, { body: { ...head, ...picker.contents } });
    showClaim(claim);
    router.replace(`/claims/${claim.id}`);
  });
  return { form, picker, create: submit, busy };
}
