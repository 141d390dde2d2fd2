import { Refusal } from "@expense/domain/errors";
import { isDiscardable } from "@expense/domain/receipts";

import type { Employee } from "../actor";
import type { Change } from "../audit/change";
import { eraseAuditValues } from "../audit/repository";
import type { Context } from "../context";
import { EVERY_COMPANY } from "../database/scope";
import { isHeld } from "../deletion/holds-repository";
import { removeItem } from "../items/service";
import { handleJob } from "../jobs/handler";
import type { JobKind } from "../jobs/queue";
import { ownReceipt } from "./access";
import { receiptFolder, type ReceiptPlace } from "./file-keys";
import { listImages, receiptRows } from "./repository";

const REMOVE_FILES: JobKind<ReceiptPlace> = { name: "remove-receipt-files", timeoutSeconds: 120 };

/** Removes the receipt's files that belong to none of its image versions; with `prefix`, only those that start so. */
export async function removeUnusedFiles({ db, files }: Context, receipt: ReceiptPlace, prefix = "") {
  const images = await listImages(db, EVERY_COMPANY, receipt.id);
  for await (const key of files.list(receiptFolder(receipt))) {
    if (key.startsWith(prefix) && !images.some((image) => key.startsWith(image.key))) await files.remove(key);
  }
}

export async function discardReceipt(change: Change, owner: Employee, id: string) {
  const { receipt, item } = await ownReceipt(change.tx, owner, id);
  if (!isDiscardable(receipt)) throw new Refusal("receipt_is_evidence");
  if (await isHeld(change.tx, receipt)) throw new Refusal("receipt_held");
  if (item) {
    await eraseAuditValues(change.tx, change, "item", [item.id]);
    await removeItem(change, owner, item.id);
  }
  await eraseAuditValues(change.tx, change, "receipt", [id]);
  await eraseAuditValues(change.tx, change, "image", [id]);
  await receiptRows.remove(change, [receipt], "discarded");
  await change.enqueue(REMOVE_FILES, { ownerId: owner.id, id });
}

export const discardJobs = [handleJob(REMOVE_FILES, removeUnusedFiles)];
