import { isTopUp } from "@expense/domain/cards/statement";

import type { Database } from "../../database/connection";
import type { SourceRow } from "../../database/schema/cards";
import {
  deleteUnmatchedLines,
  insertLines,
  listStaleLines,
  lockLinesByExternalId,
  updateLine,
  type NewLine,
} from "../line-repository";
import { tidyDescription } from "../statements/rows";
import type { FeedPage } from "./provider";

const valuesOf = ({ date, description, amountYen }: NewLine) => JSON.stringify([date, description, amountYen]);

/** Applies one page of changes. A line that an item uses keeps the values that it was claimed with. */
export async function storeFeedPage(tx: Database, source: SourceRow, { transactions }: FeedPage) {
  // The last word on an id counts.
  const changes = [...new Map(transactions.map((one) => [one.id, one])).values()].map(({ id, kind, ...values }) => {
    const line = { ...values, externalId: id, description: tidyDescription(values.description) };
    return { line, isSpending: kind === "spending" && line.amountYen !== 0 && !isTopUp(line.description) };
  });
  const ids = changes.map(({ line }) => line.externalId);
  const known = new Map((await lockLinesByExternalId(tx, source, ids)).map((line) => [line.externalId, line]));
  const dates = [...new Set(changes.map(({ line }) => line.date))];
  const stale = (await listStaleLines(tx, source, dates)).filter(({ externalId }) => !known.has(externalId));

  /** After a relink the same purchase can come under a new id. Each old line answers for one new id at most. */
  function takeStaleTwin(line: NewLine) {
    const index = stale.findIndex((old) => valuesOf(old) === valuesOf(line));
    return index < 0 ? undefined : stale.splice(index, 1)[0];
  }

  const added: NewLine[] = [];
  const withdrawn: string[] = [];
  for (const { line, isSpending } of changes) {
    const existing = known.get(line.externalId) ?? takeStaleTwin(line);
    if (!existing) {
      if (isSpending) added.push(line);
    } else if (existing.itemId) {
      await updateLine(tx, source, existing.id, { externalId: line.externalId, idIsStale: false });
    } else if (isSpending) {
      await updateLine(tx, source, existing.id, { ...line, idIsStale: false });
    } else {
      withdrawn.push(existing.id);
    }
  }
  await deleteUnmatchedLines(tx, source, withdrawn);
  await insertLines(tx, source, added);
}
