import type { ParsedRequestOf } from "@expense/domain/api/endpoint";
import type { receiptsApi } from "@expense/domain/api/receipts";
import { isFrozen } from "@expense/domain/claims";
import { Refusal } from "@expense/domain/errors";
import { originalCanMove } from "@expense/domain/originals";
import { bestValues, type ReceiptValues } from "@expense/domain/receipts";

import type { Employee } from "../actor";
import type { Change } from "../audit/change";
import type { ReceiptRow } from "../database/schema/receipts";
import { createItem, refuseFutureDate, updateItem } from "../items/service";
import { ownReceipt } from "./access";
import { saveReceipt, statusAfter } from "./save";

const LOCKED_FIELDS = ["date", "amountYen", "payee"] as const;

/** The owner's values, less those that only repeat what the receipt shows without them. */
function requestedValues(
  change: Change,
  receipt: ReceiptRow,
  typed: Partial<ReceiptValues>,
): Partial<ReceiptValues> | null {
  refuseFutureDate(change, typed.date);
  const shown = bestValues({ ...receipt, requested: null });
  const requested = LOCKED_FIELDS.map((field) => [field, typed[field] ?? receipt.requested?.[field]] as const).filter(
    ([field, value]) => value != null && value !== shown[field],
  );
  return requested.length > 0 ? Object.fromEntries(requested) : null;
}

export async function editReceipt(
  change: Change,
  owner: Employee,
  id: string,
  body: ParsedRequestOf<typeof receiptsApi.update>["body"],
) {
  const { date, amountYen, payee, kind, ...details } = body;
  const { receipt, item, claim } = await ownReceipt(change.tx, owner, id);

  const typed = { date, amountYen, payee };
  const typedFields = LOCKED_FIELDS.filter((field) => typed[field] !== undefined);
  const locked = typedFields.filter((field) => receipt.status === "digitized" && typed[field] !== receipt[field]);
  if (locked.length > 0)
    throw new Refusal(
      "receipt_locked",
      locked.map((path) => ({ path, code: "receipt_locked" })),
    );
  if (kind && kind !== receipt.kind && receipt.originalStatus !== "none") throw new Refusal("original_move_invalid");
  // The claim was decided, or is being decided, on the promise of paper.
  if (kind === "electronic" && receipt.kind === "paper" && isFrozen(claim?.status))
    throw Refusal.ofField("kind", "submitted_as_paper");
  const requested = typedFields.length > 0 ? requestedValues(change, receipt, typed) : receipt.requested;
  await saveReceipt(change, receipt, "edited", { kind: kind ?? receipt.kind, requested });

  if (Object.keys(details).length === 0) return;
  if (item) await updateItem(change, owner, item.id, details);
  else await createItem(change, owner, { ...details, receiptId: id });
}

export async function requestCorrection(
  change: Change,
  owner: Employee,
  id: string,
  { reason, ...typed }: Partial<ReceiptValues> & { reason: string },
) {
  const { receipt } = await ownReceipt(change.tx, owner, id);
  await saveReceipt(change, receipt, "correction_requested", {
    status: statusAfter(receipt, "requestCorrection", "receipt_not_digitized"),
    correctionReason: reason,
    declinedReason: null,
    requested: requestedValues(change, receipt, typed),
    queuedAt: change.at,
  });
}

export async function markPosted(change: Change, owner: Employee, id: string) {
  const { receipt } = await ownReceipt(change.tx, owner, id);
  if (receipt.originalStatus === "posted") return;
  if (receipt.kind === "electronic") throw new Refusal("original_not_expected");
  if (!originalCanMove(receipt.originalStatus, "posted")) throw new Refusal("original_move_invalid");
  await saveReceipt(change, receipt, "original_posted", { originalStatus: "posted" });
}
