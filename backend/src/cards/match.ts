// What a card line asks of the item that uses it. The items service applies these on every path.
import { found, Refusal } from "@expense/domain/errors";
import { isClaimableAmount } from "@expense/domain/inputs";

import type { Change } from "../audit/change";
import type { ItemRow } from "../database/schema/claims";
import type { Owner } from "../database/scope";
import { lockLine, updateLine, type LoadedLine } from "./line-repository";

export async function freeLine(change: Change, owner: Owner, id: string) {
  const line = found(await lockLine(change.tx, owner, id));
  if (line.itemId) throw Refusal.ofField("cardLineId", "card_line_in_use");
  if (!isClaimableAmount(line.amountYen)) throw Refusal.ofField("cardLineId", "card_line_not_claimable");
  return line;
}

export const matchLine = (change: Change, line: LoadedLine, item: ItemRow) =>
  updateLine(change.tx, change, line.id, { itemId: item.id, dismissed: false });

/** A receipt may be for more than its line, when the rest was paid another way. On a company card that rest would go unpaid. */
export function checkAgainstLine(item: ItemRow, line: Pick<LoadedLine, "amountYen" | "paidBy">) {
  if (line.paidBy === "company" && item.paidBy !== "company") throw Refusal.ofField("paidBy", "paid_by_company_card");
  if ((item.amountYen ?? 0) <= line.amountYen) return;
  if (!item.receiptId) throw Refusal.ofField("amountYen", "amount_over_card_line");
  if (line.paidBy === "company") throw Refusal.ofField("amountYen", "amount_over_company_card");
}
