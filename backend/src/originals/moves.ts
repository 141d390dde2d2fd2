import type { OriginalMove } from "@expense/domain/api/originals";
import { found, Refusal } from "@expense/domain/errors";
import { isShelvable, originalCanMove, retainUntil } from "@expense/domain/originals";

import type { Change } from "../audit/change";
import type { ReceiptRow } from "../database/schema/receipts";
import { adminIds, notify } from "../notifications/notify";
import { findReceipt, receiptRows } from "../receipts/repository";
import { countIntoBatch, findBatch, listUnshelvedRows } from "./repository";

async function shelve(change: Change, receipts: ReceiptRow[], boxCode: string) {
  const shelved = { boxCode, storedAt: change.today, retainUntil: retainUntil(change.today) };
  await receiptRows.updateAll(change, receipts, "original_stored", { ...shelved, originalStatus: "stored" });
  return { count: receipts.length, retainUntil: shelved.retainUntil };
}

export async function moveOriginal(change: Change, receipt: ReceiptRow, move: OriginalMove) {
  if (receipt.kind === "electronic") throw new Refusal("original_not_expected");
  if (receipt.imageVersion === null) throw new Refusal("receipt_not_uploaded");
  const allowed =
    move.status === "stored" ? isShelvable(receipt) : originalCanMove(receipt.originalStatus, move.status);
  if (!allowed) throw new Refusal("original_move_invalid");

  const save = (patch: Partial<ReceiptRow>) =>
    receiptRows.update(change, receipt, `original_${move.status}`, { ...patch, originalStatus: move.status });
  switch (move.status) {
    case "received":
      if (!(await findBatch(change.tx, change, move.batchId))) throw Refusal.ofField("batchId", "batch_invalid");
      await countIntoBatch(change.tx, move.batchId);
      await save({ batchId: move.batchId });
      break;
    case "matched":
      await save({ mismatchNote: null, mismatchAcceptedReason: null });
      break;
    case "mismatch":
      await save({ mismatchNote: move.note });
      await notify(change, [receipt.ownerId, ...(await adminIds(change))], "original_mismatch", {
        receiptId: receipt.id,
      });
      break;
    case "stored":
      await shelve(change, [receipt], move.boxCode);
  }
}

export async function shelveBatch(change: Change, batchId: string, boxCode: string) {
  const ready = (await listUnshelvedRows(change.tx, { companyId: change.companyId, id: batchId })).filter(isShelvable);
  if (ready.length === 0) throw new Refusal("nothing_to_shelve");
  return shelve(change, ready, boxCode);
}

export async function acceptMismatch(change: Change, id: string, reason: string) {
  const { receipt } = found(await findReceipt(change.tx, change, id));
  if (receipt.originalStatus !== "mismatch" || isShelvable(receipt)) throw new Refusal("mismatch_not_open");
  await receiptRows.update(change, receipt, "mismatch_accepted", { mismatchAcceptedReason: reason });
}
