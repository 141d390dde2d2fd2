import { receiptSchema, type ReceiptHistory } from "@expense/domain/api/receipts";

import type { Actor } from "../actor";
import type { FieldChanges } from "../audit/chain";
import { listHistory } from "../audit/repository";
import type { Context } from "../context";
import type { Database } from "../database/connection";
import type { ReceiptRow } from "../database/schema/receipts";
import { viewReceipt } from "./access";
import { listImages } from "./repository";

/** Only fields that the receipt itself shows: operators read this too, and learn nothing of claims from it. */
const shownFields = (change: string) =>
  Object.fromEntries(
    Object.entries(JSON.parse(change) as FieldChanges).filter(([field]) => field in receiptSchema.shape),
  );

export async function historyOf(db: Database, receipt: ReceiptRow): Promise<ReceiptHistory> {
  const entries = (await listHistory(db, receipt, "receipt", receipt.id)).map(({ entry, change, actorRole }) => {
    const someoneElse = actorRole === "operator" ? ("operator" as const) : ("company" as const);
    const by = entry.actorId === receipt.ownerId ? ("owner" as const) : actorRole && someoneElse;
    return { ...entry, by, change: change === null ? null : shownFields(change) };
  });
  return {
    images: await listImages(db, receipt, receipt.id),
    entries: entries.filter(({ change }) => change === null || Object.keys(change).length > 0),
  };
}

export const visibleHistory = async (context: Context, actor: Actor, id: string) =>
  historyOf(context.db, (await viewReceipt(context, actor, id)).receipt);
