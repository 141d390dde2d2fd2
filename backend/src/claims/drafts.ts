import { periodIsOrdered } from "@expense/domain/api/claims";
import { isEditable, suggestClaim } from "@expense/domain/claims";
import type { Day } from "@expense/domain/dates";
import { Refusal } from "@expense/domain/errors";
import type { Language } from "@expense/domain/language";
import { MAX_CLAIM_ITEMS } from "@expense/domain/limits";

import type { Employee } from "../actor";
import type { Change } from "../audit/change";
import type { ClaimRow } from "../database/schema/claims";
import { isPersonHeld } from "../deletion/holds-repository";
import { findOwnItems, itemRows, listItemsOfClaim, receiptsOf, type LoadedItem } from "../items/repository";
import { createItem } from "../items/service";
import { listUnclaimed } from "../items/unclaimed";
import { findReceipts, receiptRows } from "../receipts/repository";
import { claimRows, findClaim } from "./repository";
import { saveClaim, totalsOf, UNSEEN_BY_APPROVERS } from "./save";
import { foundIf } from "./visibility";

type Head = { title: string; periodFrom: Day; periodTo: Day };
type Contents = { itemIds?: string[]; receiptIds?: string[] };

export const ownClaim = async (change: Change, owner: Employee, id: string) =>
  foundIf(await findClaim(change.tx, change, id), ({ ownerId }) => ownerId === owner.id);

async function editableClaim(change: Change, owner: Employee, id: string) {
  const claim = await ownClaim(change, owner, id);
  if (!isEditable(claim.status)) throw new Refusal("claim_frozen");
  return claim;
}

function checkPeriod(head: Head) {
  if (!periodIsOrdered(head)) throw Refusal.ofField("periodTo", "period_reversed");
}

/** A receipt that has no item yet gets one, in the category last used for its payee. */
async function itemIdsOfReceipts(change: Change, owner: Employee, receiptIds: string[]) {
  const own = (await findReceipts(change.tx, change, receiptIds)).filter(({ receipt }) => receipt.ownerId === owner.id);
  if (own.length < new Set(receiptIds).size) throw new Refusal("not_found");
  const itemIds: string[] = [];
  for (const { receipt, item, suggestedCategoryId } of own) {
    itemIds.push(
      (item ?? (await createItem(change, owner, { receiptId: receipt.id, categoryId: suggestedCategoryId }))).id,
    );
  }
  return itemIds;
}

async function moveItems(change: Change, moved: LoadedItem[], claimId: string | null) {
  const action = claimId ? "claimed" : "unclaimed";
  await itemRows.updateAll(
    change,
    moved.map(({ item }) => item),
    action,
    { claimId },
  );
  await receiptRows.updateAll(change, receiptsOf(moved), action, { claimId });
}

async function setContents(change: Change, owner: Employee, claim: ClaimRow, { itemIds, receiptIds = [] }: Contents) {
  const present = await listItemsOfClaim(change.tx, change, claim.id);
  const wantedIds = new Set([
    ...(itemIds ?? present.map(({ item }) => item.id)),
    ...(await itemIdsOfReceipts(change, owner, receiptIds)),
  ]);
  if (wantedIds.size > MAX_CLAIM_ITEMS) throw Refusal.ofField("itemIds", "too_many_items");

  const wanted = await findOwnItems(change.tx, owner, [...wantedIds]);
  if (wanted.length < wantedIds.size) throw new Refusal("not_found");
  if (wanted.some(({ item }) => item.claimId !== null && item.claimId !== claim.id))
    throw Refusal.ofField("itemIds", "item_in_other_claim");
  await moveItems(
    change,
    present.filter(({ item }) => !wantedIds.has(item.id)),
    null,
  );
  await moveItems(change, wanted, claim.id);
  return { gainedItems: wanted.some(({ item }) => item.claimId === null) };
}

export async function createClaim(change: Change, owner: Employee, { itemIds, receiptIds, ...head }: Head & Contents) {
  checkPeriod(head);
  const claim = await claimRows.insert(change, { ...head, ownerId: owner.id, createdAt: change.at });
  await setContents(change, owner, claim, { itemIds, receiptIds });
  return claimRows.update(change, claim, "items_changed", await totalsOf(change, claim.id));
}

export async function claimAllUnclaimed(change: Change, owner: Employee, language: Language) {
  const unclaimed = await listUnclaimed(change.tx, owner);
  if (unclaimed.length === 0) throw new Refusal("nothing_unclaimed");
  return createClaim(change, owner, {
    ...suggestClaim(
      unclaimed.map(({ date }) => date),
      change.today,
      language,
    ),
    itemIds: unclaimed.flatMap(({ itemId }) => itemId ?? []),
    receiptIds: unclaimed.flatMap(({ itemId, receiptId }) => (itemId ? [] : (receiptId ?? []))),
  });
}

export async function updateClaim(
  change: Change,
  owner: Employee,
  id: string,
  body: Partial<Head> & Contents & { version?: number },
) {
  const { itemIds, receiptIds, version, ...head } = body;
  const claim = await editableClaim(change, owner, id);
  if (version !== undefined && version !== claim.version) throw new Refusal("stale_version");
  checkPeriod({ ...claim, ...head });
  const { gainedItems } = await setContents(change, owner, claim, { itemIds, receiptIds });
  return saveClaim(change, claim, "edited", {
    ...head,
    ...(gainedItems && UNSEEN_BY_APPROVERS),
    ...(await totalsOf(change, id)),
  });
}

export async function removeClaim(change: Change, owner: Employee, id: string) {
  const claim = await editableClaim(change, owner, id);
  if (await isPersonHeld(change.tx, owner)) throw new Refusal("record_held");
  await moveItems(change, await listItemsOfClaim(change.tx, change, id), null);
  await claimRows.remove(change, [claim], "deleted");
}
