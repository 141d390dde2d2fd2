import { and, eq, type SQL } from "drizzle-orm";
import type { PgColumn } from "drizzle-orm/pg-core";

/** The company whose rows a query may touch. Null is the provider, who serves them all. */
export type Scope = { companyId: string | null };

export const EVERY_COMPANY: Scope = { companyId: null };

/** The one way that a query is confined to a company. An actor and a change are both scopes. */
export const within = (scope: Scope, table: { companyId: PgColumn }, ...conditions: (SQL | undefined)[]) =>
  and(scope.companyId === null ? undefined : eq(table.companyId, scope.companyId), ...conditions);

export type Owner = { id: string; companyId: string };

export const ownedBy = (
  owner: Owner,
  table: { companyId: PgColumn; ownerId: PgColumn },
  ...conditions: (SQL | undefined)[]
) => within(owner, table, eq(table.ownerId, owner.id), ...conditions);
