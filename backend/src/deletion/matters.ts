import type { Matters, Settlement } from "@expense/domain/api/deletion";
import { Refusal } from "@expense/domain/errors";
import { PAGE_SIZE } from "@expense/domain/limits";
import { sumYen } from "@expense/domain/money";
import { and, eq, gt, inArray, isNull, type SQL } from "drizzle-orm";

import type { Change } from "../audit/change";
import { claimRows, findClaim, listClaimsAheadOf } from "../claims/repository";
import { foundIf } from "../claims/visibility";
import { withdraw } from "../claims/workflow";
import type { Database } from "../database/connection";
import { claims, type ClaimRow } from "../database/schema/claims";
import { ownedBy, type Owner } from "../database/scope";
import { recordPayment } from "../payments/service";
import { checkApprover, isLastAdmin } from "../users/administration";
import { handOver } from "../users/handover";

const claimsWhere = (db: Database, person: Owner, condition: SQL | undefined) =>
  db
    .select()
    .from(claims)
    .where(ownedBy(person, claims, condition))
    .orderBy(claims.createdAt, claims.id);

export const listSubmitted = (db: Database, person: Owner) => claimsWhere(db, person, eq(claims.status, "submitted"));

/** Money is owed from approval on, although it is usually paid only after export. */
const listUnpaid = (db: Database, person: Owner) =>
  claimsWhere(
    db,
    person,
    and(inArray(claims.status, ["approved", "exported"]), isNull(claims.paidOn), gt(claims.reimburseYen, 0)),
  );

const summed = (open: ClaimRow[]) => ({
  count: open.length,
  yen: sumYen(open.map(({ reimburseYen }) => reimburseYen)),
  claims: open.slice(0, PAGE_SIZE),
});

export const openMatters = async (db: Database, person: Owner): Promise<Matters> => ({
  submitted: summed(await listSubmitted(db, person)),
  unpaid: summed(await listUnpaid(db, person)),
  waitingApprovals: (await listClaimsAheadOf(db, person, person.id)).length,
  lastAdmin: await isLastAdmin(db, person, person.id),
});

export async function settleMatter(change: Change, person: Owner, settlement: Settlement) {
  if (settlement.action === "reassign") {
    await checkApprover(change, "successorId", settlement.successorId, person.id);
    return handOver(change, person.id, settlement.successorId);
  }
  const { action, claimId } = settlement;
  const claim = foundIf(await findClaim(change.tx, change, claimId), ({ ownerId }) => ownerId === person.id);
  if (action === "withdraw") return void (await withdraw(change, claim));
  if (claim.status !== "approved") return recordPayment(change, { action, date: change.today, claimIds: [claimId] });

  // Somebody who has left need not wait for the month's export to be settled with.
  if (!(await listUnpaid(change.tx, person)).some(({ id }) => id === claimId)) throw new Refusal("claim_not_owed");
  await claimRows.update(change, claim, "paid", {
    paidOn: change.today,
    settledElsewhere: action === "settleElsewhere",
  });
}
