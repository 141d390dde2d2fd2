import { bigint, index, pgTable, text, unique, uuid } from "drizzle-orm/pg-core";

import { instant } from "../columns";
import { companyId } from "./people";

/** The end of each company's chain. Its row is also the company's write lock. */
export const auditHeads = pgTable("audit_heads", {
  companyId: companyId().primaryKey(),
  sequence: bigint({ mode: "number" }).notNull().default(0),
  hash: text().notNull().default(""),
});

/** Append-only, by trigger. People appear by id alone. */
export const auditEntries = pgTable(
  "audit_entries",
  {
    id: uuid().primaryKey(),
    companyId: companyId(),
    sequence: bigint({ mode: "number" }).notNull(),
    entity: text().notNull(),
    entityId: uuid().notNull(),
    action: text().notNull(),
    /** Null for the system. */
    actorId: uuid(),
    at: instant().notNull(),
    /** Of the salt and the change in `audit_values`. */
    digest: text().notNull(),
    hash: text().notNull(),
  },
  (entry) => [unique().on(entry.companyId, entry.sequence), index().on(entry.entityId)],
);
export type AuditEntryRow = typeof auditEntries.$inferSelect;

/** What changed. It lies beside the chain, so it can be erased while the chain still verifies. */
export const auditValues = pgTable(
  "audit_values",
  {
    // No foreign key: the entries are never deleted.
    entryId: uuid().primaryKey(),
    /** The person whose data this is, if anyone's. */
    ownerId: uuid(),
    salt: text().notNull(),
    /** JSON, kept as the exact text that was digested. */
    change: text().notNull(),
  },
  (values) => [index().on(values.ownerId, values.entryId)],
);
