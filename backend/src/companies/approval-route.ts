import { approvalRoute } from "@expense/domain/approval-route";
import { found, Refusal } from "@expense/domain/errors";

import type { Change } from "../audit/change";
import type { Database } from "../database/connection";
import { findUser, listDeciders } from "../users/repository";
import { getCompany, updateCompany } from "./repository";

export async function getCompanyRoute(db: Database, scope: { companyId: string }) {
  const { defaultApproverId, secondApproverId } = await getCompany(db, scope);
  return { approverIds: [defaultApproverId, secondApproverId].filter((id) => id !== null) };
}

export async function setCompanyRoute(change: Change, approverIds: string[]) {
  const deciders = await listDeciders(change.tx, change);
  if (deciders.filter(({ id }) => approverIds.includes(id)).length !== approverIds.length) {
    throw Refusal.ofField("approverIds", "approver_invalid");
  }
  const before = await getCompanyRoute(change.tx, change);
  const [defaultApproverId = null, secondApproverId = null] = approverIds;
  await updateCompany(change.tx, change, { defaultApproverId, secondApproverId });
  change.audit({
    entity: "company",
    entityId: change.companyId,
    action: "route_set",
    ownerId: null,
    changes: { approverIds: [before.approverIds, approverIds] },
  });
  return { approverIds };
}

/** Who would decide a claim of this person's, step by step. */
export async function routeFor(change: Change, ownerId: string): Promise<string[]> {
  const owner = found(await findUser(change.tx, ownerId));
  const { defaultApproverId, secondApproverId } = await getCompany(change.tx, change);
  const deciders = await listDeciders(change.tx, change);
  return approvalRoute({ ownerId, ownApproverId: owner.approverId, defaultApproverId, secondApproverId, deciders });
}
