import { claimsApi } from "@expense/domain/api/claims";
import { itemsApi } from "@expense/domain/api/items";
import { formatYen } from "@expense/domain/money";
import { useLocalSearchParams } from "expo-router";
import { useRef } from "react";

import { call } from "@expense/common/api/call";
import { showFailure, showSuccess } from "@expense/common/components/toast";
import { useSchemaForm, useSubmit } from "@expense/common/forms/use-form";
import { useLeaveGuard } from "@expense/common/forms/use-leave-guard";
import { goBack } from "@expense/common/navigation/go-back";

import { itemBody, itemDefaults, itemSchemaFor } from "./item-form";
import { useItemStrings } from "./strings";

async function addToClaim(id: string, itemId: string) {
  const { items, version } = await call(claimsApi.get, { params: { id } });
  await call(claimsApi.update, {
    params: { id },
    body: { itemIds: [...items.map((item) => item.id), itemId], version },
  });
}

export function useItemCreate() {
  const t = useItemStrings();
  const { claimId } = useLocalSearchParams<{ claimId?: string }>();
  const form = useSchemaForm(itemSchemaFor(null), itemDefaults(null));
  const then = useRef<"leave" | "next">("leave");
  useLeaveGuard(form);

  const { submit, busy } = useSubmit(form, async (values) => {
    const item = await call(itemsApi.create, { body: itemBody(values, null) });
    showSuccess(t.added(formatYen(item.amountYen ?? 0)));
    // The expense is saved either way: it waits among the unclaimed, and trying the form again would add it twice.
    if (claimId) await addToClaim(claimId, item.id).catch(showFailure);
    if (then.current === "leave") return goBack();
    // A run of fares shares its day and category.
    form.reset({ ...itemDefaults(null), date: values.date, categoryId: values.categoryId, paidBy: values.paidBy });
  });

  const saveThen = (step: typeof then.current) => ({
    busy: busy && then.current === step,
    onPress() {
      then.current = step;
      submit();
    },
  });
  return { form, save: saveThen("leave"), saveAndNext: saveThen("next") };
}
