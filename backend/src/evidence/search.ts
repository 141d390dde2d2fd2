// Finds one page of a search at much the same cost whether its terms are common or rare.
import type { EvidenceSearch } from "@expense/domain/api/evidence";
import { payeeKey } from "@expense/domain/receipts";
import { and, desc, eq, gte, isNull, lte, sql, type SQL } from "drizzle-orm";
import type { PgColumn } from "drizzle-orm/pg-core";

import type { Database } from "../database/connection";
import type { Window } from "../database/paging";
import { onlyRow } from "../database/rows";
import { HAS_IMAGE, PAYEE_CHARACTERS, payeeNames, receipts } from "../database/schema/receipts";
import { within, type Scope } from "../database/scope";

const NEWEST_RECEIPTS = 2500;

const POSITION = { id: receipts.id, listedOn: receipts.listedOn };

const amountIn = ({ amountFrom, amountTo, blankAmount }: EvidenceSearch) =>
  blankAmount
    ? isNull(receipts.bestAmountYen)
    : and(
        amountFrom ? gte(receipts.bestAmountYen, amountFrom) : undefined,
        amountTo ? lte(receipts.bestAmountYen, amountTo) : undefined,
      );

const contains = (column: PgColumn, key: string) => sql`strpos(${column}, ${key}) > 0`;
const flag = (condition: SQL | undefined) => sql<boolean>`${condition ?? sql`true`}`;
const newestFirst = (source: { id: PgColumn; listedOn: PgColumn }) => [desc(source.listedOn), desc(source.id)];

/**
 * A common name or amount fills a page from the newest receipts, while its index would first collect every match
 * of all time. A rare one is the reverse. The planner cannot tell them apart, so the cheap way is tried first.
 */
export async function matchingIds(db: Database, scope: Scope, search: EvidenceSearch, { after, limit }: Window) {
  const key = search.payee ? payeeKey(search.payee) : "";
  const byPayee = key ? contains(receipts.payeeKey, key) : undefined;
  const byAmount = amountIn(search);
  const inRange = within(
    scope,
    receipts,
    HAS_IMAGE,
    search.dateFrom ? gte(receipts.listedOn, search.dateFrom) : undefined,
    search.dateTo ? lte(receipts.listedOn, search.dateTo) : undefined,
    after,
  );
  const newest = db
    .select({ ...POSITION, payee: flag(byPayee).as("payee"), amount: flag(byAmount).as("amount") })
    .from(receipts)
    .where(inRange)
    .orderBy(...newestFirst(receipts))
    .limit(Math.max(NEWEST_RECEIPTS, limit))
    .as("newest");

  const amongNewest = () =>
    db
      .select({ id: newest.id })
      .from(newest)
      .where(sql`${newest.payee} and ${newest.amount}`)
      .orderBy(...newestFirst(newest))
      .limit(limit);

  /** Merges the newest receipts of each payee whose name fits. */
  function throughNames() {
    const ofName = db
      .select(POSITION)
      .from(receipts)
      .where(and(inRange, eq(receipts.payeeKey, payeeNames.payeeKey), byAmount))
      .orderBy(...newestFirst(receipts))
      .limit(limit)
      .as("of_name");
    const hasCharacters = sql`${PAYEE_CHARACTERS} @> string_to_array(${key}, null)`;
    return db
      .select({ id: ofName.id })
      .from(payeeNames)
      .crossJoinLateral(ofName)
      .where(within(scope, payeeNames, hasCharacters, contains(payeeNames.payeeKey, key)))
      .orderBy(...newestFirst(ofName))
      .limit(limit);
  }

  const throughAmounts = () =>
    db
      .select({ id: receipts.id })
      .from(receipts)
      .where(and(inRange, byAmount, byPayee))
      // An order that no index has, or the planner may walk the dates after all.
      .orderBy(desc(sql`${receipts.listedOn} + 0`), desc(receipts.id))
      .limit(limit);

  async function isPayeeRarer() {
    const rarer = sql<boolean>`count(*) filter (where ${newest.payee}) <= count(*) filter (where ${newest.amount})`;
    return (await onlyRow(db.select({ rarer }).from(newest))).rarer;
  }

  let found = await amongNewest();
  if (found.length < limit && (byPayee || byAmount))
    found = await (byPayee && (!byAmount || (await isPayeeRarer())) ? throughNames() : throughAmounts());
  return found.map(({ id }) => id);
}
