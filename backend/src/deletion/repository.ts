import type { PageQuery } from "@expense/domain/api/endpoint";
import type { Day } from "@expense/domain/dates";
import {
  and,
  desc,
  eq,
  getTableColumns,
  inArray,
  isNotNull,
  isNull,
  lte,
  ne,
  notExists,
  or,
  type SQL,
} from "drizzle-orm";

import { auditedTable } from "../audit/audited-table";
import type { Change } from "../audit/change";
import type { Database } from "../database/connection";
import { paged } from "../database/paging";
import { firstRow } from "../database/rows";
import { deletionRequests } from "../database/schema/deletion";
import { PERSON, users, type UserRow } from "../database/schema/people";
import { within, type Scope } from "../database/scope";
import { NAMELESS } from "./policy/person";

/** Its entries are the proof of what was done and when, so they belong to nobody and hold nothing personal. */
export const requestRows = auditedTable("deletion_request", deletionRequests, {
  ownerOf: () => null,
  unrecorded: ["refusalReason", "sealedContact"],
});

const selectRequests = (db: Database, condition: SQL | undefined) =>
  db
    .select({ ...getTableColumns(deletionRequests), person: PERSON })
    .from(deletionRequests)
    .innerJoin(users, eq(users.id, deletionRequests.userId))
    .where(condition);

export type LoadedRequest = Awaited<ReturnType<typeof selectRequests>>[number];

export const findRequest = (db: Database, scope: Scope, id: string) =>
  firstRow(selectRequests(db, within(scope, deletionRequests, eq(deletionRequests.id, id))));

const isOpen = eq(deletionRequests.state, "open");

/** The open one, if there is one. */
export const findLatestRequest = (db: Database, scope: Scope, userId: string) =>
  firstRow(
    selectRequests(db, within(scope, deletionRequests, eq(deletionRequests.userId, userId)))
      .orderBy(desc(isOpen), desc(isNotNull(deletionRequests.startedAt)), desc(deletionRequests.createdAt))
      .limit(1),
  );

export const listRequests = (db: Database, scope: Scope, query: PageQuery & { show: "open" | "closed" }) =>
  paged(
    query,
    ({ after, orderBy, limit }) =>
      selectRequests(
        db,
        within(scope, deletionRequests, query.show === "open" ? isOpen : ne(deletionRequests.state, "open"), after),
      )
        .orderBy(...orderBy)
        .limit(limit),
    {
      columns: [deletionRequests.createdAt, deletionRequests.id],
      direction: query.show === "open" ? "asc" : "desc",
      keysOf: ({ createdAt, id }) => [createdAt, id],
    },
  );

export const listUnremindedRequests = (db: Database) =>
  selectRequests(db, and(isOpen, isNull(deletionRequests.startedAt), eq(deletionRequests.overdueNotified, false)));

export const listRequestsToReview = (db: Database, today: Day) =>
  db.select({ id: deletionRequests.id }).from(deletionRequests).where(lte(deletionRequests.reviewOn, today));

/** Those of these people whom this database has, and has not finished erasing. */
export const listUnerased = (db: Database, userIds: string[]) =>
  db
    .select({ id: users.id })
    .from(users)
    .where(
      and(
        inArray(users.id, userIds),
        or(ne(users.role, "operator"), isNull(users.erasedAt)),
        notExists(
          db
            .select()
            .from(deletionRequests)
            .where(and(eq(deletionRequests.userId, users.id), eq(deletionRequests.state, "done"))),
        ),
      ),
    );

/** Not through the audited table, whose entry would hold the old name once more. */
export async function makeNameless(change: Change, person: UserRow, erasedAt: string) {
  await change.tx
    .update(users)
    .set({ ...NAMELESS, active: false, erasedAt })
    .where(within(change, users, eq(users.id, person.id)));
  change.audit({ entity: "user", entityId: person.id, action: "erased", ownerId: null, changes: null });
}
