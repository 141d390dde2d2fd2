// What erased records leave behind: their files and their audit values. Both are found from what still exists,
// so it does not matter which run, or which earlier deletion, removed the record.
import { eq, inArray, isNull, sql, and } from "drizzle-orm";

import { IS_REMOVAL } from "../audit/repository";
import type { Context } from "../context";
import type { Database } from "../database/connection";
import { everyPage, paged } from "../database/paging";
import { auditEntries, auditValues } from "../database/schema/audit";
import { exportJobs } from "../database/schema/books";
import { keptExports } from "../database/schema/deletion";
import { receiptImages } from "../database/schema/receipts";
import { within } from "../database/scope";
import { exportFolder } from "../exports/service";
import { removeFolder } from "../files/whole-files";
import { ownerFolder } from "../receipts/file-keys";
import type { Subject } from "./judge";
import { readKeptReceipts } from "./ledger";

const A_READ = 500;

const belongsToEvidence = sql<boolean>`coalesce((
  select case
    when entry.entity in ('receipt', 'image') then (select owner_id from receipts where id = entry.entity_id)
    when entry.entity = 'item' then (select owner_id from items where id = entry.entity_id)
    when entry.entity = 'claim' then (select owner_id from claims where id = entry.entity_id)
  end = audit_values.owner_id
  from audit_entries entry where entry.id = audit_values.entry_id
), false)`;

/** Pages of the ids of entries whose values must go. */
export async function* strayHistory(db: Database, subject: Subject) {
  const pages = everyPage(
    (query) =>
      paged(
        query,
        ({ after, orderBy, limit }) =>
          db
            .select({ id: auditValues.entryId, kept: belongsToEvidence })
            .from(auditValues)
            .where(and(eq(auditValues.ownerId, subject.id), after))
            .orderBy(...orderBy)
            .limit(limit),
        { columns: [auditValues.entryId], direction: "asc", keysOf: ({ id }) => [id] },
      ),
    A_READ,
  );
  for await (const page of pages) {
    const ids = page.filter(({ kept }) => !kept).map(({ id }) => id);
    if (ids.length > 0) yield ids;
  }
}

export async function eraseHistory({ db }: Context, subject: Subject) {
  for await (const ids of strayHistory(db, subject))
    await db.delete(auditValues).where(inArray(auditValues.entryId, ids));
}

async function* inGroups(keys: AsyncIterable<string>) {
  let group: string[] = [];
  for await (const key of keys) {
    if (group.push(key) < A_READ) continue;
    yield group;
    group = [];
  }
  if (group.length > 0) yield group;
}

const UUID = /^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/;

async function removedAmong(db: Database, subject: Subject, receiptIds: string[]) {
  const entries = await db
    .selectDistinct({ id: auditEntries.entityId })
    .from(auditEntries)
    .where(within(subject, auditEntries, inArray(auditEntries.entityId, receiptIds), IS_REMOVAL));
  return new Set(entries.map(({ id }) => id));
}

/**
 * Each file below the person's folder that no image names. A restored database may never have heard of a receipt that
 * the first erasure kept, or of its last image: the ledger then gives the date until which its files stay.
 */
export async function* unnamedFiles({ db, files }: Context, subject: Subject) {
  const folder = ownerFolder(subject.id);
  const receiptOf = (key: string) => key.slice(folder.length).split("/")[0] ?? "";
  let ledger: Awaited<ReturnType<typeof readKeptReceipts>> | undefined;
  for await (const keys of inGroups(files.list(folder))) {
    const ids = [...new Set(keys.map(receiptOf))].filter((id) => UUID.test(id));
    const images = await db
      .select({ key: receiptImages.key })
      .from(receiptImages)
      .where(inArray(receiptImages.receiptId, ids));
    // Thumbnails and previews add a dotted ending to their image's key.
    const named = new Set(images.map(({ key }) => key));
    const unnamed = keys.filter((key) => !named.has(key.split(".")[0] ?? key));
    if (unnamed.length === 0) continue;

    const removed = await removedAmong(db, subject, ids);
    for (const key of unnamed) {
      const id = receiptOf(key);
      yield { key, kept: !removed.has(id) && (ledger ??= await readKeptReceipts(files, subject)).has(id) };
    }
  }
}

export async function eraseFiles(context: Context, subject: Subject) {
  const { db, files } = context;
  for await (const { key, kept } of unnamedFiles(context, subject)) if (!kept) await files.remove(key);

  const ofPerson = eq(keptExports.userId, subject.id);
  const expired = await db
    .select({ id: exportJobs.id, companyId: exportJobs.companyId })
    .from(keptExports)
    .innerJoin(exportJobs, eq(exportJobs.id, keptExports.exportId))
    .where(and(ofPerson, isNull(exportJobs.fileKey), eq(exportJobs.state, "done")));
  for (const job of expired) {
    await removeFolder(files, exportFolder(job));
    await db.delete(keptExports).where(and(ofPerson, eq(keptExports.exportId, job.id)));
  }
}
