import { eq, gt, inArray, lte, sql } from "drizzle-orm";

import { IS_REMOVAL } from "../audit/repository";
import type { Database } from "../database/connection";
import { firstRow, onlyRow } from "../database/rows";
import { auditEntries, auditHeads, auditValues } from "../database/schema/audit";
import { verifications, type VerificationRow } from "../database/schema/books";
import { companies } from "../database/schema/people";
import { receiptImages } from "../database/schema/receipts";
import { within, type Scope } from "../database/scope";

const ENTRIES_A_PAGE = 500;

export const listChainHeads = (db: Database) => db.select().from(auditHeads);

export const findChainHead = (db: Database, companyId: string) =>
  firstRow(db.select().from(auditHeads).where(eq(auditHeads.companyId, companyId)));

export const listCompanyNames = (db: Database) =>
  db.select({ id: companies.id, name: companies.name }).from(companies).orderBy(companies.name);

export async function lastSequence(db: Database, scope: Scope) {
  const last = sql`coalesce(max(${auditEntries.sequence}), 0)`.mapWith(Number);
  return (await onlyRow(db.select({ last }).from(auditEntries).where(within(scope, auditEntries)))).last;
}

export const listEntries = (db: Database, scope: Scope, after: number, upTo: number) =>
  db
    .select({ entry: auditEntries, values: auditValues })
    .from(auditEntries)
    .leftJoin(auditValues, eq(auditValues.entryId, auditEntries.id))
    .where(within(scope, auditEntries, gt(auditEntries.sequence, after), lte(auditEntries.sequence, upTo)))
    .orderBy(auditEntries.sequence)
    .limit(ENTRIES_A_PAGE);

export type Link = Awaited<ReturnType<typeof listEntries>>[number];

export const listImagesOf = (db: Database, scope: Scope, receiptIds: string[]) =>
  db
    .select()
    .from(receiptImages)
    .where(within(scope, receiptImages, inArray(receiptImages.receiptId, receiptIds)));

/** Whether the chain says that this entry's receipt or export was later discarded or erased. */
export async function wasRemovedLater(db: Database, { entry }: Link) {
  const removal = within(
    entry,
    auditEntries,
    eq(auditEntries.entityId, entry.entityId),
    eq(auditEntries.entity, entry.entity === "image" ? "receipt" : entry.entity),
    IS_REMOVAL,
    gt(auditEntries.sequence, entry.sequence),
  );
  return (await db.$count(auditEntries, removal)) > 0;
}

export const findVerification = (db: Database, scope: Scope) =>
  firstRow(db.select().from(verifications).where(within(scope, verifications)));

export const saveVerification = (db: Database, run: VerificationRow) =>
  db.insert(verifications).values(run).onConflictDoUpdate({ target: verifications.companyId, set: run });
