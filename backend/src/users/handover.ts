import type { Duties } from "@expense/domain/api/users";
import { deciderFor } from "@expense/domain/approval-route";
import { PAGE_SIZE } from "@expense/domain/limits";

import type { Change } from "../audit/change";
import { listClaimsAheadOf } from "../claims/repository";
import { reassignStep } from "../claims/workflow";
import { getCompanyRoute, setCompanyRoute } from "../companies/approval-route";
import type { Database } from "../database/connection";
import { listApprovedBy, listDeciders, userRows } from "./repository";

export async function dutiesOf(db: Database, scope: { companyId: string }, userId: string): Promise<Duties> {
  const claims = await listClaimsAheadOf(db, scope, userId);
  return {
    claimCount: claims.length,
    claims: claims.slice(0, PAGE_SIZE),
    approverOf: (await listApprovedBy(db, scope, userId)).length,
    onCompanyRoute: (await getCompanyRoute(db, scope)).approverIds.includes(userId),
  };
}

/** Takes somebody who no longer approves off the company's route, people's own routes and submitted claims. */
export async function handOver(change: Change, leaverId: string, successorId: string | null) {
  const deciders = await listDeciders(change.tx, change);

  const { approverIds: before } = await getCompanyRoute(change.tx, change);
  const route = before.flatMap((id) =>
    id === leaverId ? (deciderFor(successorId, before, { defaultApproverId: null, deciders }) ?? []) : id,
  );
  if (before.includes(leaverId)) await setCompanyRoute(change, route);

  for (const person of await listApprovedBy(change.tx, change, leaverId)) {
    await userRows.update(change, person, "reassigned", { approverId: person.id === successorId ? null : successorId });
  }

  const staffing = { defaultApproverId: route[0] ?? null, deciders };
  for (const claim of await listClaimsAheadOf(change.tx, change, leaverId)) {
    const standIn = deciderFor(successorId, [claim.ownerId, ...claim.approverIds], staffing);
    await reassignStep(change, claim, leaverId, standIn);
  }
}
