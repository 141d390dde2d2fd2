import type { ItemDetails } from "@expense/domain/api/item-details";
import { isFrozen } from "@expense/domain/claims";
import type { Day } from "@expense/domain/dates";
import { Refusal } from "@expense/domain/errors";
import { exceedsReceipt } from "@expense/domain/items";
import { bestValues } from "@expense/domain/receipts";

import type { Employee } from "../actor";
import type { Change } from "../audit/change";
import { findLine, updateLine } from "../cards/line-repository";
import { checkAgainstLine, checkPayer, freeLine, matchLine } from "../cards/match";
import { retotalClaim, UNSEEN_BY_APPROVERS } from "../claims/save";
import { foundIf } from "../claims/visibility";
import { findCategory } from "../companies/repository";
import type { ItemRow } from "../database/schema/claims";
import type { ReceiptRow } from "../database/schema/receipts";
import { EVERY_COMPANY } from "../database/scope";
import { isHeld, isPersonHeld } from "../deletion/holds-repository";
import { ownReceipt } from "../receipts/access";
import { receiptRows } from "../receipts/repository";
import { followedValues } from "./follow-receipt";
import { findItem, itemRows, type LoadedItem } from "./repository";

type ItemInput = Partial<ItemDetails & { date: Day; amountYen: number } & Pick<ItemRow, "receiptId" | "cardLineId">>;

export function refuseFutureDate(change: Change, date: Day | null | undefined) {
  if (date && date > change.today) throw Refusal.ofField("date", "date_in_future");
}

async function checkCategory(change: Change, categoryId: string | null | undefined) {
  if (categoryId && !(await findCategory(change.tx, change, categoryId))?.active) {
    throw Refusal.ofField("categoryId", "category_unavailable");
  }
}

/** A date or amount that equals the receipt's keeps following it; any other is the owner's own. */
function ownValues(change: Change, { date, amountYen }: ItemInput, receipt: ReceiptRow | null) {
  refuseFutureDate(change, date);
  if (exceedsReceipt(amountYen ?? null, receipt?.amountYen ?? null))
    throw Refusal.ofField("amountYen", "amount_over_receipt");
  const best = receipt && bestValues(receipt);
  return {
    ...(date !== undefined && { date, dateEdited: date !== best?.date }),
    ...(amountYen !== undefined && { amountYen, amountEdited: amountYen !== best?.amountYen }),
  };
}

async function freeReceipt(change: Change, owner: Employee, id: string) {
  const { receipt, item } = await ownReceipt(change.tx, owner, id);
  if (item) throw Refusal.ofField("receiptId", "receipt_in_use");
  return receipt;
}

/** A repeat, after a lost reply, brings the item up to date instead. */
export async function createItemOnce(change: Change, owner: Employee, id: string, given: ItemInput) {
  if (await findItem(change.tx, EVERY_COMPANY, id)) await updateItem(change, owner, id, given);
  else await createItem(change, owner, { ...given, id });
}

export async function createItem(change: Change, owner: Employee, given: ItemInput & { id?: string }) {
  if (!given.cardLineId) return insertItem(change, owner, given);
  const line = await freeLine(change, owner, given.cardLineId);
  const fromLine = given.receiptId ? {} : { date: line.date, amountYen: line.amountYen };
  const item = await insertItem(change, owner, { ...fromLine, paidBy: line.paidBy, ...given });
  checkAgainstLine(item, line);
  await matchLine(change, line, item);
  return item;
}

async function insertItem(change: Change, owner: Employee, input: ItemInput) {
  const receipt = input.receiptId ? await freeReceipt(change, owner, input.receiptId) : null;
  const missing = receipt ? [] : (["date", "amountYen"] as const).filter((field) => input[field] === undefined);
  if (missing.length > 0)
    throw new Refusal(
      "invalid_request",
      missing.map((path) => ({ path, code: "required" })),
    );
  await checkCategory(change, input.categoryId);

  const best = receipt && bestValues(receipt);
  return itemRows.insert(change, {
    ...input,
    date: best?.date,
    amountYen: best?.amountYen,
    ...ownValues(change, input, receipt),
    ownerId: owner.id,
    createdAt: change.at,
  });
}

async function editableItem(change: Change, owner: Employee, id: string) {
  const loaded = foundIf(await findItem(change.tx, change, id), ({ item }) => item.ownerId === owner.id);
  if (isFrozen(loaded.claim?.status)) throw new Refusal("claim_frozen");
  return loaded;
}

/** Gives the item's receipt from here on. */
async function exchangeReceipt(change: Change, owner: Employee, { item, receipt }: LoadedItem, id: string | null) {
  if (receipt && (await isHeld(change.tx, receipt))) throw new Refusal("record_held");
  const next = id ? await freeReceipt(change, owner, id) : null;
  if (receipt) await receiptRows.update(change, receipt, "unclaimed", { claimId: null });
  return next && receiptRows.update(change, next, "claimed", { claimId: item.claimId });
}

/** Gives what the item takes from its new line. */
async function exchangeLine(change: Change, owner: Employee, item: ItemRow, id: string | null) {
  if (item.cardLineId) await updateLine(change.tx, change, item.cardLineId, { itemId: null });
  if (!id) return {};
  const line = await freeLine(change, owner, id);
  await matchLine(change, line, item);
  return { paidBy: line.paidBy };
}

export async function updateItem(change: Change, owner: Employee, id: string, input: ItemInput) {
  const loaded = await editableItem(change, owner, id);
  const { item, claim } = loaded;
  const { receiptId = item.receiptId, cardLineId = item.cardLineId } = input;
  if (input.categoryId !== item.categoryId) await checkCategory(change, input.categoryId);
  const sameReceipt = receiptId === item.receiptId;
  const sameLine = cardLineId === item.cardLineId;
  const receipt = sameReceipt ? loaded.receipt : await exchangeReceipt(change, owner, loaded, receiptId);
  const edited = await itemRows.update(change, item, "edited", {
    ...(receipt && !sameReceipt && followedValues(item, receipt)),
    ...(!sameLine && (await exchangeLine(change, owner, item, cardLineId))),
    ...input,
    ...ownValues(change, input, receipt),
  });
  const line = cardLineId && (await findLine(change.tx, owner, cardLineId));
  // An item that its receipt has taken above its line can still be edited. It cannot be submitted.
  const sameMoney = sameReceipt && sameLine && edited.amountYen === item.amountYen;
  if (line) (sameMoney ? checkPayer : checkAgainstLine)(edited, line);
  const gainedEvidence = (!sameReceipt && receiptId !== null) || (!sameLine && cardLineId !== null);
  if (claim) await retotalClaim(change, claim, gainedEvidence ? UNSEEN_BY_APPROVERS : {});
}

export async function removeItem(change: Change, owner: Employee, id: string) {
  const { item, claim, receipt } = await editableItem(change, owner, id);
  if (await (receipt ? isHeld(change.tx, receipt) : isPersonHeld(change.tx, owner))) throw new Refusal("record_held");
  await itemRows.remove(change, [item], "deleted");
  if (receipt) await receiptRows.update(change, receipt, "unclaimed", { claimId: null });
  if (claim) await retotalClaim(change, claim);
}
