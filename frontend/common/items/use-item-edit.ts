import { itemsApi, type Item } from "@expense/domain/api/items";

import { call } from "@expense/common/api/call";
import { setApiData, useAction } from "@expense/common/api/hooks";
import { confirm } from "@expense/common/components/confirm";
import { showSuccess } from "@expense/common/components/toast";
import { useLiveForm, useSubmit } from "@expense/common/forms/use-form";
import { useLeaveGuard } from "@expense/common/forms/use-leave-guard";
import { useCommonStrings } from "@expense/common/i18n/common-strings";
import { goBack } from "@expense/common/navigation/go-back";

import { itemBody, itemDefaults, itemSchemaFor } from "./item-form";
import { useItemStrings } from "./strings";

export function useItemEdit(item: Item) {
  const t = useItemStrings();
  const common = useCommonStrings();
  const params = { id: item.id };
  const form = useLiveForm(itemSchemaFor(item), itemDefaults(item));

  const { submit, busy } = useSubmit(form, async (values) => {
    setApiData(itemsApi.get, { params }, await call(itemsApi.update, { params, body: itemBody(values, item) }));
    showSuccess(common.saved);
    goBack();
  });
  const removal = useAction(() => call(itemsApi.remove, { params }), {
    onSuccess() {
      showSuccess(t.deleted);
      goBack();
    },
  });
  useLeaveGuard({ formState: { isDirty: form.formState.isDirty, isSubmitting: busy || removal.isPending } });

  async function remove() {
    if (await confirm({ title: t.deleteTitle, confirmLabel: common.delete, destructive: true })) removal.mutate();
  }
  return { form, save: submit, busy, remove };
}
