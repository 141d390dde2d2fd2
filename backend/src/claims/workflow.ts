import { claimAfter, waitsForOperator, type ClaimMove } from "@expense/domain/claims";
import { Refusal, type ErrorCode } from "@expense/domain/errors";
import { evidenceUntil } from "@expense/domain/retention";

import type { Employee } from "../actor";
import type { Change } from "../audit/change";
import { routeFor } from "../companies/approval-route";
import { getCompany } from "../companies/repository";
import type { ClaimRow } from "../database/schema/claims";
import { followedValues } from "../items/follow-receipt";
import { itemRows, listItemsOfClaim, receiptsOf } from "../items/repository";
import { currentTaxLines, problemsOf } from "../items/view";
import { notify } from "../notifications/notify";
import { receiptRows } from "../receipts/repository";
import { ownClaim } from "./drafts";
import { findClaim, insertDecision } from "./repository";
import { saveClaim, totalsOf } from "./save";
import { foundIf, maySee } from "./visibility";

type Decision = { approverId: string | null; action: "approve" | "reject"; reason?: string | null };

function positionAfter(claim: ClaimRow, move: ClaimMove, refusal: ErrorCode) {
  const position = claimAfter(claim, move, claim.approverIds.length);
  if (!position) throw new Refusal(refusal);
  return position;
}

async function notifyApprover(change: Change, claim: ClaimRow) {
  if (claim.waitingFor) await notify(change, [claim.waitingFor], "claim_waiting", { claimId: claim.id });
}

export async function submitClaim(change: Change, owner: Employee, id: string) {
  const claim = await ownClaim(change, owner, id);
  const position = positionAfter(claim, "submit", "claim_frozen");
  const items = await listItemsOfClaim(change.tx, change, id);
  if (items.length === 0) throw Refusal.ofField("itemIds", "claim_empty");
  const issues = items.flatMap((loaded) =>
    problemsOf(loaded, change.today).map(({ path, code }) => ({ path: `items.${loaded.item.id}.${path}`, code })),
  );
  if (issues.length > 0) throw new Refusal("claim_incomplete", issues);
  const approverIds = await routeFor(change, owner.id);
  if (approverIds.length === 0) throw new Refusal("no_approver");

  for (const loaded of items) {
    const account = { accountName: loaded.category?.name, accountCode: loaded.category?.accountCode };
    await itemRows.update(change, loaded.item, "submitted", { ...account, taxLines: currentTaxLines(loaded) });
  }
  await receiptRows.updateAll(change, receiptsOf(items), "submitted", { everSubmitted: true });
  const submitted = await saveClaim(change, claim, "submitted", {
    ...position,
    approverIds,
    submittedAt: change.at,
    decidedAt: null,
  });
  await notifyApprover(change, submitted);
  return submitted;
}

/** Makes a claim editable again. Its items catch up with what was read or confirmed while it was frozen. */
async function reopen(change: Change, claim: ClaimRow, action: string, patch: Partial<ClaimRow>) {
  const items = await listItemsOfClaim(change.tx, change, claim.id);
  for (const { item, receipt } of items) {
    if (receipt)
      await itemRows.update(change, item, "followed_receipt", {
        ...followedValues(item, receipt),
        differsFromReceipt: false,
      });
  }
  await receiptRows.updateAll(change, receiptsOf(items), "unbooked", { evidenceUntil: null });
  return saveClaim(change, claim, action, { ...patch, ...(await totalsOf(change, claim.id)), evidenceUntil: null });
}

export const withdraw = (change: Change, claim: ClaimRow) =>
  reopen(change, claim, "withdrawn", {
    ...positionAfter(claim, "withdraw", "claim_not_submitted"),
    approverIds: [],
    submittedAt: null,
  });

async function recordDecision(change: Change, claim: ClaimRow, { approverId, action, reason }: Decision) {
  const decision = { approverId, action, reason: reason || null, step: claim.step };
  await insertDecision(change.tx, {
    ...decision,
    companyId: change.companyId,
    claimId: claim.id,
    claimVersion: claim.version,
    at: change.at,
  });
  change.audit({
    entity: "claim",
    entityId: claim.id,
    action: "decided",
    ownerId: claim.ownerId,
    changes: { decision: [null, decision] },
  });
}

async function sendBack(change: Change, claim: ClaimRow, move: ClaimMove, decision: Omit<Decision, "action">) {
  const position = positionAfter(claim, move, "claim_not_submitted");
  await recordDecision(change, claim, { ...decision, action: "reject" });
  await notify(change, [claim.ownerId], "claim_rejected", { claimId: claim.id });
  return reopen(change, claim, "rejected", { ...position, decidedAt: change.at });
}

export const returnOverclaimed = (change: Change, claim: ClaimRow) =>
  sendBack(change, claim, "returnOverclaimed", { approverId: null, reason: "overclaimed" satisfies ErrorCode });

/** Gives a step that is still to come to somebody else. With nobody to take it, the claim goes back to its owner. */
export async function reassignStep(change: Change, claim: ClaimRow, fromId: string, toId: string | undefined) {
  if (!toId)
    return sendBack(change, claim, "reject", { approverId: null, reason: "approver_left" satisfies ErrorCode });
  const approverIds = claim.approverIds.map((id) => (id === fromId ? toId : id));
  const reassigned = await saveClaim(change, claim, "reassigned", { approverIds });
  if (claim.waitingFor === fromId) await notifyApprover(change, reassigned);
  return reassigned;
}

async function approve(change: Change, claim: ClaimRow, decision: Decision) {
  const position = positionAfter(claim, "approve", "claim_not_submitted");
  const items = await listItemsOfClaim(change.tx, change, claim.id);
  if (waitsForOperator(claim, receiptsOf(items))) throw new Refusal("receipts_unconfirmed");
  await recordDecision(change, claim, decision);
  if (position.status === "submitted") {
    const passedOn = await saveClaim(change, claim, "step_approved", position);
    await notifyApprover(change, passedOn);
    return passedOn;
  }

  // Items are never dated after today, so the approval's day decides for all of them.
  const until = evidenceUntil(change.today, await getCompany(change.tx, change));
  await receiptRows.updateAll(change, receiptsOf(items), "booked", { evidenceUntil: until });
  await notify(change, [claim.ownerId], "claim_approved", { claimId: claim.id });
  return saveClaim(change, claim, "approved", { ...position, decidedAt: change.at, evidenceUntil: until });
}

export async function decideClaim(
  change: Change,
  actor: Employee,
  id: string,
  body: Omit<Decision, "approverId"> & { version: number },
) {
  const claim = foundIf(await findClaim(change.tx, change, id), (row) => maySee(actor, row.ownerId, row));
  if (claim.ownerId === actor.id) throw new Refusal("own_claim");
  if (claim.version !== body.version) throw new Refusal("stale_version");
  if (claim.status !== "submitted") throw new Refusal("claim_not_submitted");
  if (claim.waitingFor !== actor.id) throw new Refusal("not_your_step");
  const decision = { ...body, approverId: actor.id };
  return body.action === "approve" ? approve(change, claim, decision) : sendBack(change, claim, "reject", decision);
}
