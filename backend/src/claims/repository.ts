import type { PageQuery } from "@expense/domain/api/endpoint";
import type { ClaimStatus } from "@expense/domain/claims";
import { eq, getTableColumns, isNotNull, sql, type SQL } from "drizzle-orm";

import { auditedTable } from "../audit/audited-table";
import type { Database } from "../database/connection";
import { paged } from "../database/paging";
import { firstRow } from "../database/rows";
import { claims, decisions, IS_PAID } from "../database/schema/claims";
import { PERSON, users } from "../database/schema/people";
import { ownedBy, within, type Owner, type Scope } from "../database/scope";

export const claimRows = auditedTable("claim", claims, {
  ownerOf: ({ ownerId }) => ownerId,
  unrecorded: ["waitingFor"],
});

const selectClaims = (db: Database, condition: SQL | undefined) =>
  db
    .select({ ...getTableColumns(claims), owner: PERSON })
    .from(claims)
    .innerJoin(users, eq(users.id, claims.ownerId))
    .where(condition);

export const findClaim = (db: Database, scope: Scope, id: string) =>
  firstRow(selectClaims(db, within(scope, claims, eq(claims.id, id))));

export const listOwnClaims = (db: Database, owner: Owner, query: PageQuery & { status?: ClaimStatus }) =>
  paged(
    query,
    ({ after, orderBy, limit }) =>
      selectClaims(db, ownedBy(owner, claims, query.status && eq(claims.status, query.status), after))
        .orderBy(...orderBy)
        .limit(limit),
    { columns: [claims.createdAt, claims.id], direction: "desc", keysOf: (claim) => [claim.createdAt, claim.id] },
  );

export const listPaidClaims = (db: Database, scope: Scope, query: PageQuery) =>
  paged(
    query,
    ({ after, orderBy, limit }) =>
      selectClaims(db, within(scope, claims, IS_PAID, after))
        .orderBy(...orderBy)
        .limit(limit),
    { columns: [claims.paidOn, claims.id], direction: "desc", keysOf: (claim) => [claim.paidOn, claim.id] },
  );

export const listWaitingFor = (db: Database, approver: Owner, query: PageQuery) =>
  paged(
    query,
    ({ after, orderBy, limit }) =>
      selectClaims(db, within(approver, claims, eq(claims.waitingFor, approver.id), after))
        .orderBy(...orderBy)
        .limit(limit),
    { columns: [claims.submittedAt, claims.id], direction: "asc", keysOf: (claim) => [claim.submittedAt, claim.id] },
  );

/** Submitted claims that wait for this person now or at a later step, oldest first. */
export const listClaimsAheadOf = (db: Database, scope: Scope, approverId: string) =>
  selectClaims(
    db,
    within(
      scope,
      claims,
      isNotNull(claims.waitingFor),
      sql`${approverId}::uuid = any(${claims.approverIds}[${claims.step}:])`,
    ),
  ).orderBy(claims.submittedAt, claims.id);

export const insertDecision = (db: Database, decision: typeof decisions.$inferInsert) =>
  db.insert(decisions).values(decision);

export const listDecisions = (db: Database, scope: Scope, claimId: string) =>
  db
    .select({ ...getTableColumns(decisions), approver: PERSON })
    .from(decisions)
    .leftJoin(users, eq(users.id, decisions.approverId))
    .where(within(scope, decisions, eq(decisions.claimId, claimId)))
    .orderBy(decisions.claimVersion);
