import type { ReceiptSuggestion } from "@expense/domain/api/cards";
import type { ItemDetails } from "@expense/domain/api/item-details";
import { isFrozen } from "@expense/domain/claims";
import { found, Refusal } from "@expense/domain/errors";
import { bestValues } from "@expense/domain/receipts";

import type { Employee } from "../actor";
import type { Change } from "../audit/change";
import type { Database } from "../database/connection";
import { createItem, updateItem } from "../items/service";
import { ownReceipt } from "../receipts/access";
import { findLine, listNearbyReceipts, setDismissed } from "./line-repository";
import { freeLine } from "./match";

export async function showLine(db: Database, owner: Employee, id: string) {
  const line = found(await findLine(db, owner, id));
  const nearby = line.itemId || line.amountYen < 0 ? [] : await listNearbyReceipts(db, owner, line);
  const suggestions = nearby
    .map(({ receipt, claimStatus }): ReceiptSuggestion => ({
      ...bestValues(receipt),
      receiptId: receipt.id,
      date: receipt.listedOn,
      submitted: isFrozen(claimStatus),
    }))
    // A submitted receipt is shown only as a warning that this line may already be claimed.
    .filter(({ submitted, amountYen }) => !submitted || amountYen === line.amountYen);
  return { ...line, suggestions };
}

export async function makeItems(
  change: Change,
  owner: Employee,
  { lineIds, ...details }: Partial<ItemDetails> & { lineIds: string[] },
) {
  const itemIds: string[] = [];
  for (const cardLineId of new Set(lineIds)) {
    itemIds.push((await createItem(change, owner, { ...details, cardLineId })).id);
  }
  return { itemIds };
}

export async function linkReceipt(change: Change, owner: Employee, cardLineId: string, receiptId: string) {
  const { item } = await ownReceipt(change.tx, owner, receiptId);
  await freeLine(change, owner, cardLineId);
  if (item?.cardLineId) throw Refusal.ofField("receiptId", "receipt_has_card_line");
  if (item) await updateItem(change, owner, item.id, { cardLineId });
  else await createItem(change, owner, { receiptId, cardLineId });
  return found(await findLine(change.tx, owner, cardLineId));
}

export async function dismissLines(change: Change, owner: Employee, lineIds: string[], dismissed: boolean) {
  const lines = await setDismissed(change.tx, owner, lineIds, dismissed);
  if (lines.length < new Set(lineIds).size) throw new Refusal("not_found");
  if (lines.some(({ itemId }) => itemId)) throw new Refusal("card_line_in_use");
}
