import { statusToRecheck } from "@expense/domain/originals";

import type { Change } from "../audit/change";
import type { ReceiptRow } from "../database/schema/receipts";
import { receiptRows } from "../receipts/repository";

/** A match or an acceptance holds only for the image and values that it saw. Shelved paper keeps its box and dates. */
export async function reopenPaperCheck(change: Change, receipt: ReceiptRow) {
  const originalStatus = statusToRecheck(receipt);
  if (originalStatus)
    await receiptRows.update(change, receipt, "original_reopened", { originalStatus, mismatchAcceptedReason: null });
}
