import { eq, inArray } from "drizzle-orm";

import type { Database } from "../database/connection";
import { inChunks, onlyRow } from "../database/rows";
import { auditEntries, auditHeads, auditValues } from "../database/schema/audit";
import { users } from "../database/schema/people";
import { within, type Scope } from "../database/scope";
import type { extendChain } from "./chain";

/** The entries that say that a record was removed on purpose. */
export const IS_REMOVAL = inArray(auditEntries.action, ["discarded", "erased"]);

export const startChain = (db: Database, companyId: string) => db.insert(auditHeads).values({ companyId });

export const lockChainHead = (tx: Database, companyId: string) =>
  onlyRow(tx.select().from(auditHeads).where(eq(auditHeads.companyId, companyId)).for("update"));

export async function appendToChain(tx: Database, { head, entries, values }: ReturnType<typeof extendChain>) {
  for (const chunk of inChunks(entries)) await tx.insert(auditEntries).values(chunk);
  for (const chunk of inChunks(values)) await tx.insert(auditValues).values(chunk);
  await tx.update(auditHeads).set(head).where(eq(auditHeads.companyId, head.companyId));
}

export const listHistory = (db: Database, scope: Scope, entity: string, entityId: string) =>
  db
    .select({ entry: auditEntries, change: auditValues.change, actorRole: users.role })
    .from(auditEntries)
    .leftJoin(auditValues, eq(auditValues.entryId, auditEntries.id))
    .leftJoin(users, eq(users.id, auditEntries.actorId))
    .where(within(scope, auditEntries, eq(auditEntries.entity, entity), eq(auditEntries.entityId, entityId)))
    .orderBy(auditEntries.sequence);

/** Leaves these entities' entries as stubs. A client picks a receipt's id, so the id alone does not say whose entries they are. */
export function eraseAuditValues(tx: Database, scope: Scope, entity: string, entityIds: string[]) {
  const entries = tx
    .select({ id: auditEntries.id })
    .from(auditEntries)
    .where(within(scope, auditEntries, eq(auditEntries.entity, entity), inArray(auditEntries.entityId, entityIds)));
  return tx.delete(auditValues).where(inArray(auditValues.entryId, entries));
}
