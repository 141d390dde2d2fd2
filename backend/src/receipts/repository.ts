import type { PageQuery } from "@expense/domain/api/endpoint";
import { imageSchema, receiptSchema, type Receipt, type ReceiptFilter } from "@expense/domain/api/receipts";
import { and, desc, eq, inArray, isNotNull, not, sql, type SQL } from "drizzle-orm";
import type { PgSelect } from "drizzle-orm/pg-core";

import { auditedTable } from "../audit/audited-table";
import { columnsNamedIn } from "../database/columns";
import type { Database } from "../database/connection";
import { paged } from "../database/paging";
import { firstRow } from "../database/rows";
import { claims, items } from "../database/schema/claims";
import { RECEIPT_SETS, receiptImages, receipts, type ImageRow } from "../database/schema/receipts";
import { ownedBy, within, type Owner, type Scope } from "../database/scope";

export const receiptRows = auditedTable("receipt", receipts, {
  ownerOf: ({ ownerId }) => ownerId,
  unrecorded: [
    "proposal",
    "accepted",
    "payeePhone",
    "listedOn",
    "bestAmountYen",
    "payeeKey",
    "queuedAt",
    "leasedBy",
    "leasedUntil",
  ],
});

const twinFound = (reason: NonNullable<Receipt["duplicate"]>["reason"]) =>
  sql`json_build_object('reason', ${reason}::text, 'receiptId', case when other.owner_id = ${receipts.ownerId} then other.id end)`;

const twin = sql<Receipt["duplicate"]>`coalesce(
  (select ${twinFound("same_file")}
   from receipt_images same join receipts other on other.id = same.receipt_id
   where same.company_id = ${receipts.companyId} and same.sha256 = ${receiptImages.sha256}
     and same.receipt_id <> ${receipts.id} and not other.restricted
   limit 1),
  (select ${twinFound("same_values")}
   from receipts other
   where other.company_id = ${receipts.companyId} and other.listed_on = ${receipts.listedOn}
     and other.best_amount_yen = ${receipts.bestAmountYen} and other.payee_key = ${receipts.payeeKey}
     and other.id <> ${receipts.id} and not other.restricted
   limit 1)
)`;

// Learned from the receipts themselves, so erasing one also erases what it taught. Kept evidence teaches nothing.
const lastCategoryOfPayee = sql<string | null>`case when ${items.categoryId} is null then (
  select used.category_id
  from receipts earlier
  join items used on used.receipt_id = earlier.id
  join categories category on category.id = used.category_id and category.active
  where earlier.company_id = ${receipts.companyId} and earlier.payee_key = ${receipts.payeeKey}
    and earlier.digitized_at is not null and not earlier.restricted
  order by earlier.digitized_at desc
  limit 1
) end`;

const DERIVED = { duplicate: twin, suggestedCategoryId: lastCategoryOfPayee };

const WHOLE_ROWS = {
  receipt: receipts,
  image: receiptImages,
  item: items,
  claim: { status: claims.status, approverIds: claims.approverIds, restricted: claims.restricted },
  ...DERIVED,
};

// A list's time goes to the number of values it carries, so it leaves out those that its reply does not need.
const { shape } = receiptSchema;
const SHOWN_COLUMNS = {
  receipt: { ...columnsNamedIn(receipts, shape), everSubmitted: receipts.everSubmitted, listedOn: receipts.listedOn },
  image: { ...columnsNamedIn(receiptImages, imageSchema.shape), key: receiptImages.key },
  item: columnsNamedIn(items, shape.item.unwrap().shape),
  claim: { status: claims.status },
  ...DERIVED,
};

const joined = <Query extends PgSelect>(query: Query) =>
  query
    .leftJoin(
      receiptImages,
      and(eq(receiptImages.receiptId, receipts.id), eq(receiptImages.version, receipts.imageVersion)),
    )
    .leftJoin(items, eq(items.receiptId, receipts.id))
    .leftJoin(claims, eq(claims.id, receipts.claimId));

export const selectReceipts = (db: Database, condition: SQL | undefined) =>
  joined(db.select(WHOLE_ROWS).from(receipts).$dynamic()).where(condition);

/** A receipt with its newest image and what hangs on it. */
export type LoadedReceipt = Awaited<ReturnType<typeof selectReceipts>>[number];

export const findReceipt = (db: Database, scope: Scope, id: string) =>
  firstRow(selectReceipts(db, within(scope, receipts, eq(receipts.id, id))));

export const findReceipts = async (db: Database, scope: Scope, ids: string[]) =>
  ids.length === 0 ? [] : selectReceipts(db, within(scope, receipts, inArray(receipts.id, ids)));

export function listReceipts(
  db: Database,
  owner: Owner,
  query: PageQuery & { order: "captured" | "date"; filter?: ReceiptFilter },
) {
  const keys = query.order === "date" ? (["listedOn", "capturedAt", "id"] as const) : (["capturedAt", "id"] as const);
  return paged(
    query,
    ({ after, orderBy, limit }) =>
      joined(db.select(SHOWN_COLUMNS).from(receipts).$dynamic())
        .where(ownedBy(owner, receipts, query.filter && RECEIPT_SETS[query.filter], after))
        .orderBy(...orderBy)
        .limit(limit),
    {
      columns: keys.map((key) => receipts[key]),
      direction: "desc",
      keysOf: ({ receipt }) => keys.map((key) => receipt[key]),
    },
  );
}

export type ShownReceipt = Awaited<ReturnType<typeof listReceipts>>["items"][number];

export const insertImage = (db: Database, image: ImageRow) => db.insert(receiptImages).values(image);

export const listImages = (db: Database, scope: Scope, receiptId: string) =>
  db
    .select()
    .from(receiptImages)
    .where(within(scope, receiptImages, eq(receiptImages.receiptId, receiptId)))
    .orderBy(receiptImages.version);

export const hasAnyImage = async (db: Database) => (await db.select().from(receiptImages).limit(1)).length > 0;

/** The payee that an operator last confirmed for this phone or registration number. */
export async function lastPayeeWith(db: Database, scope: Scope, key: "payeePhone" | "payeeRegNo", value: string) {
  const last = await firstRow(
    db
      .select({ payee: receipts.payee, payeeRegNo: receipts.payeeRegNo })
      .from(receipts)
      .where(
        within(scope, receipts, eq(receipts[key], value), isNotNull(receipts.digitizedAt), not(receipts.restricted)),
      )
      .orderBy(desc(receipts.digitizedAt))
      .limit(1),
  );
  return last ?? null;
}
