import type { Actor, Employee } from "../actor";
import { recordViews } from "../audit/views";
import { foundIf, maySee } from "../claims/visibility";
import type { Context } from "../context";
import type { Database } from "../database/connection";
import type { ReceiptRow } from "../database/schema/receipts";
import { findReceipt } from "./repository";

/** Evidence kept after an erasure stays with operators only while they have work on it: keying it, or shelving its paper. */
export const operatorMaySee = ({ restricted, status, kind, originalStatus }: ReceiptRow) =>
  !restricted || status !== "digitized" || (kind === "paper" && originalStatus !== "stored");

export const visibleReceipt = async (db: Database, actor: Actor, id: string) =>
  foundIf(await findReceipt(db, actor, id), ({ receipt, claim }) =>
    actor.role === "operator" ? operatorMaySee(receipt) : maySee(actor, receipt.ownerId, claim),
  );

/** A receipt that is about to be shown. */
export async function viewReceipt(context: Context, actor: Actor, id: string) {
  const loaded = await visibleReceipt(context.db, actor, id);
  await recordViews(context, actor, "receipt", [loaded.receipt]);
  return loaded;
}

export const ownReceipt = async (db: Database, owner: Employee, id: string) =>
  foundIf(await findReceipt(db, owner, id), ({ receipt }) => receipt.ownerId === owner.id);
