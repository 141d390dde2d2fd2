import { isTopUp } from "@expense/domain/cards/statement";

import type { Database } from "../../database/connection";
import type { SourceRow } from "../../database/schema/cards";
import {
  deleteUnmatchedLines,
  insertLines,
  listLinesAround,
  listStaleLines,
  lockLinesByExternalId,
  updateLine,
  type NewLine,
} from "../line-repository";
import { tidyDescription } from "../statements/rows";
import { twinTaker } from "../twins";
import type { FeedPage } from "./provider";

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

  // After a relink the same purchase can come under a new id.
  const takeStaleTwin = twinTaker(stale);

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
  // A feed gives a line only once, so one that another source already has is set aside rather than left out.
  const around = await listLinesAround(tx, { id: source.ownerId, companyId: source.companyId }, added);
  const takeTwin = twinTaker(around.filter(({ sourceId }) => sourceId !== source.id));
  await insertLines(
    tx,
    source,
    added.map((line) => ({ ...line, dismissed: takeTwin(line) !== undefined })),
  );
}
