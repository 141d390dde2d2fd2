import type { ClaimSummary } from "@expense/domain/api/claims";
import { paymentsApi } from "@expense/domain/api/payments";
import { formatYen } from "@expense/domain/money";

import { call } from "@expense/common/api/call";
import { useAction, usePagedQuery } from "@expense/common/api/hooks";
import { confirm } from "@expense/common/components/confirm";
import { showSuccess } from "@expense/common/components/toast";

import { useReimbursementStrings } from "./strings";

export function usePaidClaims() {
  const t = useReimbursementStrings();
  const undo = useAction(async ({ id, title, reimburseYen }: ClaimSummary) => {
    const message = t.undoMessage(title, formatYen(reimburseYen));
    if (!(await confirm({ title: t.undoTitle, message, confirmLabel: t.undo, destructive: true }))) return;
    await call(paymentsApi.undo, { params: { id } });
    showSuccess(t.undone);
  });
  return { list: usePagedQuery(paymentsApi.paid), undo: undo.mutate };
}
