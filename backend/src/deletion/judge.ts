// Each of a person's records with the verdict on it. The preview counts these pages, and the erasure acts on them.
import type { Page, PageQuery } from "@expense/domain/api/endpoint";
import { tokyoDay, type Day } from "@expense/domain/dates";
import { keepingOfBooking, keepingOfReceipt, type Keeping } from "@expense/domain/deletion/keeping";
import { eq, isNotNull, sql, type SQLWrapper } from "drizzle-orm";

import type { Database } from "../database/connection";
import { mapPage, paged } from "../database/paging";
import { exportClaims, exportJobs } from "../database/schema/books";
import { claims, items } from "../database/schema/claims";
import { keptExports } from "../database/schema/deletion";
import { receipts } from "../database/schema/receipts";
import { ownedBy, within, type Owner } from "../database/scope";

/** `erasedOn` is today for somebody who has not been erased yet. */
export type Subject = Owner & { today: Day; erasedOn: Day };

export const subjectOf = (
  request: { userId: string; companyId: string; startedAt?: string | null },
  now: Date | string,
): Subject => ({
  id: request.userId,
  companyId: request.companyId,
  today: tokyoDay(now),
  erasedOn: tokyoDay(request.startedAt ?? now),
});

export type Judged = { id: string; keeping: Keeping | null };
export type Judge<Row extends Judged = Judged> = (
  db: Database,
  subject: Subject,
  query: PageQuery,
) => Promise<Page<Row>>;

const personHeld = (personId: SQLWrapper | string) =>
  sql<boolean>`exists (select from legal_holds hold where hold.user_id = ${personId} and hold.receipt_id is null)`;

const held = (personId: SQLWrapper | string, receiptId: SQLWrapper) =>
  sql<boolean>`(${personHeld(personId)} or exists (select from legal_holds hold where hold.receipt_id = ${receiptId}))`;

export const judgeReceipts = async (db: Database, subject: Subject, query: PageQuery) =>
  mapPage(
    await paged(
      query,
      ({ after, orderBy, limit }) =>
        db
          .select({
            id: receipts.id,
            capturedAt: receipts.capturedAt,
            restricted: receipts.restricted,
            originalStatus: receipts.originalStatus,
            retainUntil: receipts.retainUntil,
            evidenceUntil: receipts.evidenceUntil,
            held: held(subject.id, sql`receipts.id`),
            hasItem: sql<boolean>`(select true from items where items.receipt_id = receipts.id) is not null`,
            claimGone: sql<boolean>`receipts.claim_id is not null
              and (select true from claims where claims.id = receipts.claim_id) is null`,
          })
          .from(receipts)
          .where(ownedBy(subject, receipts, after))
          .orderBy(...orderBy)
          .limit(limit),
      { columns: [receipts.capturedAt, receipts.id], direction: "asc", keysOf: (row) => [row.capturedAt, row.id] },
    ),
    (receipt) => ({ ...receipt, keeping: keepingOfReceipt(receipt, subject) }),
  );

export const judgeClaims = async (db: Database, subject: Subject, query: PageQuery) =>
  mapPage(
    await paged(
      query,
      ({ after, orderBy, limit }) =>
        db
          .select({ claim: claims, held: personHeld(subject.id) })
          .from(claims)
          .where(ownedBy(subject, claims, after))
          .orderBy(...orderBy)
          .limit(limit),
      { columns: [claims.createdAt, claims.id], direction: "asc", keysOf: ({ claim }) => [claim.createdAt, claim.id] },
    ),
    ({ claim, held }) => ({ ...claim, keeping: keepingOfBooking({ ...claim, held }, subject.today) }),
  );

export const judgeItems = async (db: Database, subject: Subject, query: PageQuery) =>
  mapPage(
    await paged(
      query,
      ({ after, orderBy, limit }) =>
        db
          .select({
            item: items,
            evidenceUntil: sql<Day | null>`(select evidence_until::text from claims where claims.id = items.claim_id)`,
            held: held(subject.id, sql`items.receipt_id`),
          })
          .from(items)
          .where(ownedBy(subject, items, after))
          .orderBy(...orderBy)
          .limit(limit),
      { columns: [items.id], direction: "asc", keysOf: ({ item }) => [item.id] },
    ),
    ({ item, ...booking }) => ({ ...item, keeping: keepingOfBooking(booking, subject.today) }),
  );

export const exportsOfClaims = (db: Database, owner: Owner) =>
  db
    .selectDistinct({ userId: claims.ownerId, exportId: exportClaims.exportId })
    .from(claims)
    .innerJoin(exportClaims, eq(exportClaims.claimId, claims.id))
    .where(ownedBy(owner, claims));

/** An export names other people too, so a hold on any of them keeps it. */
const exportHeld = sql<boolean>`exists (
  select from legal_holds hold
  where hold.company_id = export_jobs.company_id and hold.receipt_id is null and (
    exists (select from kept_exports noted where noted.user_id = hold.user_id and noted.export_id = export_jobs.id)
    or exists (
      select from claims join export_claims link on link.claim_id = claims.id
      where claims.owner_id = hold.user_id and link.export_id = export_jobs.id
    )
  )
)`;

export async function judgeExports(db: Database, subject: Subject, query: PageQuery) {
  const noted = db.select().from(keptExports).where(eq(keptExports.userId, subject.id));
  const naming = sql`export_jobs.id in (select export_id from (${exportsOfClaims(db, subject)} union ${noted}) naming)`;
  const page = await paged(
    query,
    ({ after, orderBy, limit }) =>
      db
        .select({ job: exportJobs, held: exportHeld })
        .from(exportJobs)
        .where(within(subject, exportJobs, naming, isNotNull(exportJobs.fileKey), after))
        .orderBy(...orderBy)
        .limit(limit),
    { columns: [exportJobs.id], direction: "asc", keysOf: ({ job }) => [job.id] },
  );
  // Somebody else's hold is not the person's to learn of, so the date is given for as long as there is one.
  return mapPage(page, ({ job, held }) => ({
    ...job,
    keeping: keepingOfBooking({ ...job, held: held && job.evidenceUntil < subject.today }, subject.today),
  }));
}
