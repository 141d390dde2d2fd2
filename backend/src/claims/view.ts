import type { Claim } from "@expense/domain/api/claims";
import { waitsForOperator } from "@expense/domain/claims";
import { tokyoDay } from "@expense/domain/dates";
import { errorMessage } from "@expense/domain/errors";
import type { Language } from "@expense/domain/language";

import type { Employee } from "../actor";
import { recordViews } from "../audit/views";
import type { Context } from "../context";
import { listItemsOfClaim, receiptsOf } from "../items/repository";
import { itemViews } from "../items/view";
import { listPeople } from "../users/repository";
import { findClaim, listDecisions } from "./repository";
import { foundIf, maySee } from "./visibility";

export async function showClaim(context: Context, actor: Employee, id: string, language: Language): Promise<Claim> {
  const { db, now } = context;
  // The claim is read first: if it changes meanwhile, the reply carries the older version and a decision on it is refused.
  const claim = foundIf(await findClaim(db, actor, id), (row) => maySee(actor, row.ownerId, row));
  await recordViews(context, actor, "claim", [claim]);
  const [loadedItems, stored, approvers] = await Promise.all([
    listItemsOfClaim(db, actor, id),
    listDecisions(db, actor, id),
    listPeople(db, actor, claim.approverIds),
  ]);
  const decisions = stored.map((decision) =>
    decision.approverId === null && decision.reason
      ? { ...decision, reason: errorMessage(decision.reason, language) }
      : decision,
  );
  return {
    ...claim,
    items: await itemViews(db, actor, loadedItems, tokyoDay(now())),
    route: claim.approverIds.flatMap((approverId) => approvers.find((approver) => approver.id === approverId) ?? []),
    decisions,
    rejectionReason: claim.status === "rejected" ? (decisions.at(-1)?.reason ?? null) : null,
    canDecide: claim.waitingFor === actor.id,
    waitsForOperator: waitsForOperator(claim, receiptsOf(loadedItems)),
  };
}
