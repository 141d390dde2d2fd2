import { tokyoDay } from "@expense/domain/dates";
import { Refusal, type ErrorCode } from "@expense/domain/errors";
import { bestValues, payeeKey, receiptStatusAfter, type ReceiptMove } from "@expense/domain/receipts";

import type { Change } from "../audit/change";
import type { ReceiptRow } from "../database/schema/receipts";
import { followReceipt } from "../items/follow-receipt";
import { receiptRows } from "./repository";

export function bestValueColumns(receipt: Parameters<typeof bestValues>[0] & { capturedAt: string }) {
  const { date, amountYen, payee } = bestValues(receipt);
  return {
    listedOn: date ?? tokyoDay(receipt.capturedAt),
    bestAmountYen: amountYen,
    payeeKey: (payee && payeeKey(payee)) || null,
  };
}

/** Updates a receipt, and with it the copies of its best values and the item that follows them. */
export async function saveReceipt(change: Change, receipt: ReceiptRow, action: string, patch: Partial<ReceiptRow>) {
  const saved = await receiptRows.update(change, receipt, action, {
    ...patch,
    ...bestValueColumns({ ...receipt, ...patch }),
  });
  await followReceipt(change, saved);
  return saved;
}

export function statusAfter(receipt: ReceiptRow, move: ReceiptMove, refusal: ErrorCode) {
  const status = receiptStatusAfter(receipt.status, move);
  if (!status) throw new Refusal(refusal);
  return status;
}
