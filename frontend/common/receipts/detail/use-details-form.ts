import { itemDetailsInput, type ItemDetails } from "@expense/domain/api/item-details";
import { itemsApi } from "@expense/domain/api/items";
import { receiptsApi, type Receipt } from "@expense/domain/api/receipts";
import { router } from "expo-router";
import { useRef } from "react";

import { call } from "@expense/common/api/call";
import { useApiQuery } from "@expense/common/api/hooks";
import { showSuccess } from "@expense/common/components/toast";
import { useLiveForm, useSubmit } from "@expense/common/forms/use-form";
import { useLeaveGuard } from "@expense/common/forms/use-leave-guard";
import { useCommonStrings } from "@expense/common/i18n/common-strings";

import { showReceipt } from "./use-receipt";

export function useDetailsForm(receipt: Receipt, { editable, leaving }: { editable: boolean; leaving: boolean }) {
  const common = useCommonStrings();
  const { id, item, suggestedCategoryId } = receipt;
  const valuesOf = (details: Partial<ItemDetails> | null) => ({
    categoryId: details?.categoryId ?? suggestedCategoryId,
    purpose: details?.purpose ?? "",
    attendees: details?.attendees ?? "",
    paidBy: details?.paidBy ?? "employee",
  });
  const form = useLiveForm(itemDetailsInput, valuesOf(item));
  const afterSave = useRef<() => unknown>(() => {});
  const { submit, busy } = useSubmit(form, async (body) => {
    showReceipt(await call(receiptsApi.update, { params: { id }, body }));
    form.reset(valuesOf(body), { keepDirtyValues: false });
    await afterSave.current();
  });
  useLeaveGuard({ formState: { isDirty: form.formState.isDirty, isSubmitting: busy || leaving } });

  function saveThen(next: () => unknown) {
    afterSave.current = next;
    submit();
  }

  const unclaimed = useApiQuery(itemsApi.unclaimed, {}, { enabled: editable }).data?.items;
  const nextId = unclaimed?.find(
    ({ receiptId, categoryId }) => receiptId && receiptId !== id && !categoryId,
  )?.receiptId;
  return {
    form,
    busy,
    isSuggested: suggestedCategoryId !== null && !form.formState.dirtyFields.categoryId,
    saveThen,
    save: () => saveThen(() => showSuccess(common.saved)),
    /** Goes on to the next receipt that lacks a category, if there is one. */
    saveAndNext: nextId ? () => saveThen(() => router.replace(`/receipts/${nextId}`)) : null,
  };
}
export type DetailsForm = ReturnType<typeof useDetailsForm>;
