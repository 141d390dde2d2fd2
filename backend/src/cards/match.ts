// What a card line asks of the item that uses it. The items service applies these on every path.
import { found, Refusal } from "@expense/domain/errors";
import { isClaimableAmount } from "@expense/domain/inputs";
import { cardLineProblem } from "@expense/domain/items";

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

export function checkPayer(item: ItemRow, line: LoadedLine) {
  if (line.paidBy === "company" && item.paidBy !== "company") throw Refusal.ofField("paidBy", "paid_by_company_card");
}

export function checkAgainstLine(item: ItemRow, line: LoadedLine) {
  checkPayer(item, line);
  const problem = cardLineProblem(item, line);
  if (problem) throw Refusal.ofField("amountYen", problem);
}
