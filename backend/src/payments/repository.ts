import type { PageQuery } from "@expense/domain/api/endpoint";
import { and, eq, inArray, sql } from "drizzle-orm";

import type { Database } from "../database/connection";
import { paged } from "../database/paging";
import { onlyRow } from "../database/rows";
import { claims, IS_OWED } from "../database/schema/claims";
import { PERSON, users } from "../database/schema/people";
import { within, type Scope } from "../database/scope";

export const listPeopleOwed = (db: Database, scope: Scope, query: PageQuery) =>
  paged(
    query,
    ({ after, orderBy, limit }) =>
      db
        .selectDistinct(PERSON)
        .from(claims)
        .innerJoin(users, eq(users.id, claims.ownerId))
        .where(and(within(scope, claims, IS_OWED), after))
        .orderBy(...orderBy)
        .limit(limit),
    { columns: [users.displayName, users.id], direction: "asc", keysOf: ({ displayName, id }) => [displayName, id] },
  );

export const listOwedClaims = (db: Database, scope: Scope, key: "id" | "ownerId", values: string[]) =>
  db
    .select()
    .from(claims)
    .where(within(scope, claims, IS_OWED, inArray(claims[key], values)))
    .orderBy(claims.periodTo, claims.id);

export const countClaims = (db: Database, scope: Scope, ids: string[]) =>
  db.$count(claims, within(scope, claims, inArray(claims.id, ids)));

export const totalOwed = (db: Database, scope: Scope) =>
  onlyRow(
    db
      .select({ totalYen: sql`coalesce(sum(${claims.reimburseYen}), 0)`.mapWith(Number) })
      .from(claims)
      .where(within(scope, claims, IS_OWED)),
  );
