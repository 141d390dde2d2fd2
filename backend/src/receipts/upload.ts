import type { ParsedRequestOf } from "@expense/domain/api/endpoint";
import type { receiptsApi } from "@expense/domain/api/receipts";
import { found, Refusal } from "@expense/domain/errors";

import type { Employee } from "../actor";
import { sha256 } from "../audit/chain";
import { changeAs, type Change } from "../audit/change";
import { findClaim } from "../claims/repository";
import { saveClaim } from "../claims/save";
import type { Context } from "../context";
import { EVERY_COMPANY } from "../database/scope";
import { reopenPaperCheck } from "../originals/recheck";
import { ownReceipt } from "./access";
import { removeUnusedFiles } from "./discard";
import { imageKey, thumbnailKey } from "./file-keys";
import { READ_RECEIPT } from "./reading";
import { findReceipt, insertImage, listImages, receiptRows } from "./repository";
import { bestValueColumns, saveReceipt, statusAfter } from "./save";

const MAX_IMAGE_VERSIONS = 20;

export async function announceReceipt(
  change: Change,
  owner: Employee,
  body: ParsedRequestOf<typeof receiptsApi.create>["body"],
) {
  const existing = await findReceipt(change.tx, EVERY_COMPANY, body.id);
  if (existing?.receipt.ownerId === owner.id) return;
  if (existing) throw new Refusal("receipt_id_taken");

  // A phone's clock can be ahead, and its rough reading wrong. Neither may date a receipt in the future.
  const capturedAt = new Date(Math.min(Date.parse(body.capturedAt), Date.parse(change.at))).toISOString();
  const rough = body.provisional;
  const provisional = rough
    ? { date: rough.date && rough.date <= change.today ? rough.date : null, amountYen: rough.amountYen ?? null }
    : null;
  const values = { date: null, amountYen: null, payee: null, requested: null, proposal: null, provisional, capturedAt };
  await receiptRows.insert(change, {
    ...values,
    ...bestValueColumns(values),
    id: body.id,
    ownerId: owner.id,
    kind: body.kind ?? "paper",
    status: "uploading",
    createdAt: change.at,
  });
}

/** The file is durable before the row names it, so an acknowledged receipt always has its image. */
export async function storeImage(
  context: Context,
  owner: Employee,
  id: string,
  move: "upload" | "retake",
  upload: () => Promise<Buffer>,
) {
  const place = (await ownReceipt(context.db, owner, id)).receipt;
  const { bytes, thumbnail, mediaType, pageCount } = await context.workers.accept(await upload());
  const hash = sha256(bytes);
  const key = imageKey(place, hash);
  await context.files.put(key, bytes);
  await context.files.put(thumbnailKey(key), thumbnail);

  try {
    await changeAs(context, owner, async (change) => {
      const { receipt, image, claim } = await ownReceipt(change.tx, owner, id);
      const images = await listImages(change.tx, change, id);
      if (images.some((stored) => stored.sha256 === hash)) {
        const isRepeat = move === "upload" || (image?.sha256 === hash && !receipt.returnedReason);
        if (isRepeat) return;
        throw new Refusal("retake_not_new");
      }
      if (move === "retake" && !image) throw new Refusal("receipt_not_uploaded");

      const status = statusAfter(receipt, move, move === "upload" ? "image_already_stored" : "retake_not_allowed");
      if (images.length >= MAX_IMAGE_VERSIONS) throw new Refusal("too_many_retakes");
      const version = images.length + 1;
      await insertImage(change.tx, {
        receiptId: id,
        version,
        companyId: change.companyId,
        key,
        sha256: hash,
        mediaType,
        pageCount,
        storedAt: change.at,
      });
      change.audit({
        entity: "image",
        entityId: id,
        action: "stored",
        ownerId: owner.id,
        changes: { version: [null, version], sha256: [null, hash] },
      });
      const saved = await saveReceipt(change, receipt, move === "upload" ? "uploaded" : "retaken", {
        status,
        imageVersion: version,
        kind:
          move === "upload" && mediaType === "application/pdf" && receipt.originalStatus === "none"
            ? "electronic"
            : receipt.kind,
        provisional: move === "upload" ? receipt.provisional : null,
        reading: "pending",
        proposal: null,
        returnedReason: null,
        queuedAt: change.at,
        leasedBy: null,
        leasedUntil: null,
      });
      await reopenPaperCheck(change, saved);
      // A decision on the claim as it was shown with the earlier image is then refused.
      if (image && receipt.claimId && claim?.status === "submitted")
        await saveClaim(change, found(await findClaim(change.tx, change, receipt.claimId)), "receipt_retaken", {});
      await change.enqueue(READ_RECEIPT, { receiptId: id, version });
    });
  } catch (error) {
    if (error instanceof Refusal) await removeUnusedFiles(context, place, key);
    throw error;
  }
}
