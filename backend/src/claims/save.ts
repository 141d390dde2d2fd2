import { amountToReimburse, claimTotal } from "@expense/domain/items";

import type { Change } from "../audit/change";
import type { ClaimRow } from "../database/schema/claims";
import { listItemsOfClaim } from "../items/repository";
import { claimRows } from "./repository";

/** Every change makes a new version, so a decision on what somebody saw earlier is refused. */
export function saveClaim(change: Change, claim: ClaimRow, action: string, patch: Partial<ClaimRow>) {
  const { status, step, approverIds } = { ...claim, ...patch };
  const waitingFor = status === "submitted" ? approverIds[step - 1] : null;
  return claimRows.update(change, claim, action, { ...patch, waitingFor, version: claim.version + 1 });
}

export async function totalsOf(change: Change, claimId: string) {
  const items = (await listItemsOfClaim(change.tx, change, claimId)).map(({ item }) => item);
  return { totalYen: claimTotal(items), reimburseYen: amountToReimburse(items), itemCount: items.length };
}

export const retotalClaim = async (change: Change, claim: ClaimRow, patch: Partial<ClaimRow> = {}) =>
  saveClaim(change, claim, "items_changed", { ...patch, ...(await totalsOf(change, claim.id)) });

/** What is added to a returned claim has not been submitted, so its former approvers stop seeing the claim. */
export const UNSEEN_BY_APPROVERS = { approverIds: [] } satisfies Partial<ClaimRow>;
