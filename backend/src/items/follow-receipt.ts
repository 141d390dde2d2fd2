import { isFrozen } from "@expense/domain/claims";
import { bestValues } from "@expense/domain/receipts";

import type { Change } from "../audit/change";
import { retotalClaim } from "../claims/save";
import type { ItemRow } from "../database/schema/claims";
import type { ReceiptRow } from "../database/schema/receipts";
import { findItemOfReceipt, itemRows } from "./repository";

export function followedValues(
  item: Pick<ItemRow, "date" | "amountYen" | "dateEdited" | "amountEdited">,
  receipt: ReceiptRow,
) {
  const best = bestValues(receipt);
  return {
    date: item.dateEdited ? item.date : best.date,
    amountYen: item.amountEdited ? item.amountYen : best.amountYen,
  };
}

/** An item takes its receipt's date and amount, unless its owner set them or its claim is frozen. */
export async function followReceipt(change: Change, receipt: ReceiptRow) {
  const loaded = await findItemOfReceipt(change.tx, change, receipt.id);
  if (!loaded || isFrozen(loaded.claim?.status)) return;
  const { item, claim } = loaded;
  const followed = await itemRows.update(change, item, "followed_receipt", followedValues(item, receipt));
  if (claim && (followed.amountYen !== item.amountYen || followed.date !== item.date))
    await retotalClaim(change, claim);
}
