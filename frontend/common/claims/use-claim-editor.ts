import { claimsApi, type Claim } from "@expense/domain/api/claims";
import { itemsApi } from "@expense/domain/api/items";
import { isOutsidePeriod } from "@expense/domain/items";
import { router } from "expo-router";
import { useState } from "react";
import { useWatch } from "react-hook-form";

import { call } from "@expense/common/api/call";
import { hasCode } from "@expense/common/api/errors";
import { useAction } from "@expense/common/api/hooks";
import { confirm } from "@expense/common/components/confirm";
import { showFailure, showSuccess } from "@expense/common/components/toast";
import { useLiveForm, useSubmit } from "@expense/common/forms/use-form";
import { useLeaveGuard } from "@expense/common/forms/use-leave-guard";
import { useCommonStrings } from "@expense/common/i18n/common-strings";

import { headSchema, type Head } from "./HeadFields";
import { useClaimStrings } from "./strings";
import { showClaim } from "./use-claim";
import type { PickerState } from "./use-picker";

/** The title and period are saved by a button. Changes to the items are saved as they are made. */
export function useClaimEditor(claim: Claim) {
  const t = useClaimStrings();
  const common = useCommonStrings();
  const params = { id: claim.id };
  const { title, periodFrom, periodTo } = claim;
  const form = useLiveForm(headSchema, { title, periodFrom, periodTo });
  const { isDirty } = form.formState;
  const [from, to] = useWatch({ control: form.control, name: ["periodFrom", "periodTo"] });
  /** How often Submit has been blocked. From the first time on, items with problems are highlighted. */
  const [timesBlocked, setTimesBlocked] = useState(0);
  const [pressed, setPressed] = useState<"save" | "submit">("submit");
  const [picking, setPicking] = useState(false);

  async function saveHead(head: Head) {
    if (!isDirty) return;
    showClaim(await call(claimsApi.update, { params, body: head }));
    form.reset(head, { keepDirtyValues: false });
  }
  const saving = useSubmit(form, (head) => saveHead(head).then(() => showSuccess(common.saved)));
  const submitting = useSubmit(
    form,
    async (head) => {
      await saveHead(head);
      const submitted = await call(claimsApi.submit, { params });
      showSuccess(t.submitted(submitted.route[0]?.displayName ?? ""));
      showClaim(submitted);
    },
    (error) => (hasCode(error, "claim_incomplete") ? setTimesBlocked((times) => times + 1) : showFailure(error)),
  );

  // One change at a time, each on the claim as the last one left it.
  const itemChange = useAction((change: () => Promise<Claim>) => change(), { onSuccess: showClaim });
  const itemIds = claim.items.map(({ id }) => id);
  const setContents = (contents: Partial<PickerState["contents"]>) =>
    itemChange.mutate(() => call(claimsApi.update, { params, body: { ...contents, version: claim.version } }));

  const removal = useAction(() => call(claimsApi.remove, { params }), {
    onSuccess() {
      showSuccess(t.deleted);
      router.dismissTo("/claims");
    },
  });
  useLeaveGuard({ formState: { isDirty, isSubmitting: saving.busy || removal.isPending } });

  const button = (name: typeof pressed, { submit, busy }: typeof saving) => ({
    busy: busy && pressed === name,
    disabled: itemChange.isPending,
    onPress() {
      setPressed(name);
      submit();
    },
  });
  return {
    form,
    isDirty,
    // This warning follows the period as it is typed.
    items: claim.items.map((item) => ({
      ...item,
      warnings: [
        ...item.warnings.filter((warning) => warning !== "outside_period"),
        ...(from && to && isOutsidePeriod(item.date, { from, to }) ? (["outside_period"] as const) : []),
      ],
    })),
    timesBlocked,
    blockedIds: timesBlocked > 0 ? claim.items.filter(({ problems }) => problems.length > 0).map(({ id }) => id) : [],
    changing: itemChange.isPending,
    save: button("save", saving),
    submit: button("submit", submitting),
    picking,
    setPicking,
    add(contents: PickerState["contents"]) {
      setPicking(false);
      setContents({ ...contents, itemIds: [...itemIds, ...contents.itemIds] });
    },
    takeOut: (itemId: string) => setContents({ itemIds: itemIds.filter((id) => id !== itemId) }),
    setCategory: (id: string, categoryId: string | null) =>
      itemChange.mutate(async () => {
        await call(itemsApi.update, { params: { id }, body: { categoryId } });
        return call(claimsApi.get, { params });
      }),
    async remove() {
      const question = {
        title: t.deleteTitle,
        message: t.deleteMessage,
        confirmLabel: common.delete,
        destructive: true,
      };
      if (await confirm(question)) removal.mutate();
    },
  };
}
export type Editor = ReturnType<typeof useClaimEditor>;
