import type { PageQuery } from "@expense/domain/api/endpoint";
import { RECEIPT_MATCH_DAYS } from "@expense/domain/cards/sources";
import { addToDay, type Day } from "@expense/domain/dates";
import { and, between, eq, getTableColumns, inArray, isNull, ne, sql, type SQL } from "drizzle-orm";

import type { Database } from "../database/connection";
import { paged } from "../database/paging";
import { firstRow, inChunks } from "../database/rows";
import { cardLines, cardSources, type LineRow, type SourceRow } from "../database/schema/cards";
import { claims, items } from "../database/schema/claims";
import { receipts } from "../database/schema/receipts";
import { ownedBy, within, type Owner, type Scope } from "../database/scope";

const MOST_SUGGESTIONS = 20;
const MATCH_DAYS = sql.raw(String(RECEIPT_MATCH_DAYS));

const hasLikelyReceipt = sql<boolean>`exists (
  select from receipts receipt left join items item on item.receipt_id = receipt.id
  where receipt.owner_id = ${cardLines.ownerId} and receipt.best_amount_yen = ${cardLines.amountYen}
    and receipt.listed_on between ${cardLines.date} - ${MATCH_DAYS} and ${cardLines.date} + ${MATCH_DAYS}
    and receipt.status <> 'uploading' and item.card_line_id is null
)`;

const selectLines = (db: Database, condition: SQL | undefined) =>
  db
    .select({
      ...getTableColumns(cardLines),
      sourceLabel: cardSources.label,
      sourceType: cardSources.type,
      paidBy: cardSources.paidBy,
      hasLikelyReceipt,
    })
    .from(cardLines)
    .innerJoin(cardSources, eq(cardSources.id, cardLines.sourceId))
    .where(condition);

export type LoadedLine = Awaited<ReturnType<typeof selectLines>>[number];

const ownLines = (owner: Owner, ids: string[]) => ownedBy(owner, cardLines, inArray(cardLines.id, ids));

export const findLine = (db: Database, owner: Owner, id: string) => firstRow(selectLines(db, ownLines(owner, [id])));

/** A sync may be changing the line, and does not hold the company's lock. */
export const lockLine = (tx: Database, owner: Owner, id: string) =>
  firstRow(selectLines(tx, ownLines(owner, [id])).for("update", { of: cardLines }));

export const listUnmatchedLines = (db: Database, owner: Owner, dismissed: boolean, query: PageQuery) =>
  paged(
    query,
    ({ after, orderBy, limit }) =>
      selectLines(db, ownedBy(owner, cardLines, isNull(cardLines.itemId), eq(cardLines.dismissed, dismissed), after))
        .orderBy(...orderBy)
        .limit(limit),
    { columns: [cardLines.date, cardLines.id], direction: "desc", keysOf: ({ date, id }) => [date, id] },
  );

export const setDismissed = (db: Database, owner: Owner, ids: string[], dismissed: boolean) =>
  db.update(cardLines).set({ dismissed }).where(ownLines(owner, ids)).returning({ itemId: cardLines.itemId });

export const updateLine = (db: Database, scope: Scope, id: string, patch: Partial<LineRow>) =>
  db
    .update(cardLines)
    .set(patch)
    .where(within(scope, cardLines, eq(cardLines.id, id)));

const ofSource = (source: SourceRow, ...conditions: SQL[]) =>
  within(source, cardLines, eq(cardLines.sourceId, source.id), ...conditions);

export type NewLine = Pick<LineRow, "externalId" | "date" | "description" | "amountYen"> & { dismissed?: boolean };

/** The lines travel as JSON, because building a VALUES list costs more than storing them. */
export async function insertLines(tx: Database, source: SourceRow, lines: NewLine[]) {
  for (const chunk of inChunks(lines)) {
    await tx.execute(sql`
      insert into ${cardLines} (company_id, owner_id, source_id, external_id, date, description, amount_yen, dismissed)
      select ${source.companyId}::uuid, ${source.ownerId}::uuid, ${source.id}::uuid,
        line."externalId", line.date, line.description, line."amountYen", line.dismissed is true
      from jsonb_to_recordset(${JSON.stringify(chunk)}::text::jsonb)
        as line ("externalId" text, date date, description text, "amountYen" integer, dismissed boolean)`);
  }
}

/** The lines that any of the owner's sources has, from the first of these lines' days to the last. */
export async function listLinesAround(db: Database, owner: Owner, lines: NewLine[]) {
  const days = lines.map(({ date }) => date).sort();
  const [first, last] = [days[0], days.at(-1)];
  if (!first || !last) return [];
  const { sourceId, externalId, date, description, amountYen } = cardLines;
  return db
    .select({ sourceId, externalId, date, description, amountYen, method: cardSources.method })
    .from(cardSources)
    .innerJoin(cardLines, eq(sourceId, cardSources.id))
    .where(ownedBy(owner, cardSources, between(date, first, last)));
}

export const lockLinesByExternalId = (tx: Database, source: SourceRow, externalIds: string[]) =>
  tx
    .select()
    .from(cardLines)
    .where(ofSource(source, inArray(cardLines.externalId, externalIds)))
    .for("update");

export const listStaleLines = (db: Database, source: SourceRow, dates: Day[]) =>
  db
    .select()
    .from(cardLines)
    .where(ofSource(source, sql`${cardLines.idIsStale}`, inArray(cardLines.date, dates)));

export const markIdsStale = (db: Database, source: SourceRow) =>
  db.update(cardLines).set({ idIsStale: true }).where(ofSource(source));

/** All of the source's, unless `ids` names some. */
export const deleteUnmatchedLines = (db: Database, source: SourceRow, ids?: string[]) =>
  db.delete(cardLines).where(and(ofSource(source, isNull(cardLines.itemId)), ids && inArray(cardLines.id, ids)));

export const hasLines = async (db: Database, source: SourceRow) =>
  (await db.select({ id: cardLines.id }).from(cardLines).where(ofSource(source)).limit(1)).length > 0;

/** The owner's receipts near the line's date that have no line yet: its amount first, then the nearest day. */
export const listNearbyReceipts = (db: Database, owner: Owner, { date, amountYen }: LineRow) =>
  db
    .select({ receipt: receipts, claimStatus: claims.status })
    .from(receipts)
    .leftJoin(items, eq(items.receiptId, receipts.id))
    .leftJoin(claims, eq(claims.id, receipts.claimId))
    .where(
      ownedBy(
        owner,
        receipts,
        between(
          receipts.listedOn,
          addToDay(date, -RECEIPT_MATCH_DAYS, "day"),
          addToDay(date, RECEIPT_MATCH_DAYS, "day"),
        ),
        ne(receipts.status, "uploading"),
        isNull(items.cardLineId),
      ),
    )
    .orderBy(
      sql`${receipts.bestAmountYen} is distinct from ${amountYen}`,
      sql`abs(${receipts.listedOn} - ${date}::date)`,
      receipts.id,
    )
    .limit(MOST_SUGGESTIONS);
