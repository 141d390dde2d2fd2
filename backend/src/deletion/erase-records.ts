// The steps that judge. Each batch is judged and changed under the company's lock, which is given up between batches.
import { providerHoldsPaper } from "@expense/domain/deletion/keeping";
import { inArray } from "drizzle-orm";

import { asSystem, type Change } from "../audit/change";
import { eraseCardData } from "../cards/sources";
import { claimRows } from "../claims/repository";
import type { Context } from "../context";
import { items } from "../database/schema/claims";
import { keptExports, paperDisposals } from "../database/schema/deletion";
import { receipts, type ReceiptRow } from "../database/schema/receipts";
import { within } from "../database/scope";
import { exportRows } from "../exports/repository";
import { itemRows } from "../items/repository";
import { receiptRows } from "../receipts/repository";
import { bestValueColumns } from "../receipts/save";
import { exportsOfClaims, judgeClaims, judgeExports, judgeItems, judgeReceipts } from "./judge";
import type { Judge, Judged, Subject } from "./judge";
import { WITHOUT_READING } from "./policy/evidence";

const ROWS_A_BATCH = 100;

export const inBatches =
  <Row extends Judged>(
    judge: Judge<Row>,
    act: (change: Change, rows: { going: Row[]; kept: Row[] }) => Promise<void>,
  ) =>
  async (context: Context, subject: Subject) => {
    let cursor: string | undefined;
    do {
      cursor = await asSystem(context, subject, async (change) => {
        const page = await judge(change.tx, subject, { cursor, limit: ROWS_A_BATCH });
        const kept = page.items.filter(({ keeping }) => keeping);
        await act(change, { kept, going: page.items.filter(({ keeping }) => !keeping) });
        return page.nextCursor ?? undefined;
      });
    } while (cursor);
  };

const idsOf = (rows: { id: string }[]) => rows.map(({ id }) => id);

const wholeReceipts = async (change: Change, rows: { id: string }[]) =>
  rows.length === 0
    ? []
    : change.tx
        .select()
        .from(receipts)
        .where(within(change, receipts, inArray(receipts.id, idsOf(rows))));

export async function noteExports({ db }: Context, subject: Subject) {
  await db.insert(keptExports).select(exportsOfClaims(db, subject)).onConflictDoNothing();
}

export const eraseExports = inBatches(judgeExports, (change, { going }) =>
  exportRows.updateAll(change, going, "erased", { fileKey: null }),
);

export const eraseItems = inBatches(judgeItems, (change, { going }) => itemRows.remove(change, going, "erased"));

export const eraseClaims = inBatches(judgeClaims, async (change, { going, kept }) => {
  await claimRows.updateAll(change, kept, "restricted", { restricted: true });
  // What is left of their items is there for a held receipt.
  const leftItems = await change.tx
    .select()
    .from(items)
    .where(within(change, items, inArray(items.claimId, idsOf(going))));
  await itemRows.updateAll(change, leftItems, "unclaimed", { claimId: null });
  await claimRows.remove(change, going, "erased");
});

async function restrict(change: Change, kept: ReceiptRow[]) {
  const patch = { ...WITHOUT_READING, restricted: true };
  const isSettled = ({ status, reading }: ReceiptRow) => status === "digitized" && reading !== "pending";
  await receiptRows.updateAll(change, kept.filter(isSettled), "restricted", patch);
  for (const receipt of kept.filter((one) => !isSettled(one))) {
    await receiptRows.update(change, receipt, "restricted", {
      ...patch,
      ...bestValueColumns({ ...receipt, ...patch }),
      // Or a reading that is still to come would write a new proposal.
      reading: receipt.reading === "pending" ? "failed" : receipt.reading,
    });
  }
}

export const eraseReceipts = inBatches(judgeReceipts, async (change, { going, kept }) => {
  const unrestricted = kept.filter(({ restricted }) => !restricted);
  await restrict(change, await wholeReceipts(change, unrestricted));
  const orphaned = kept.filter(({ claimGone }) => claimGone);
  await receiptRows.updateAll(change, await wholeReceipts(change, orphaned), "unclaimed", { claimId: null });

  // One that still has an item was released from a hold after the items were judged. The next pass takes both.
  const free = going.filter(({ hasItem }) => !hasItem);
  const rows = await wholeReceipts(change, free);
  const paper = rows
    .filter(({ originalStatus }) => providerHoldsPaper(originalStatus))
    .map(({ companyId, boxCode, batchId, listedOn: date, bestAmountYen: amountYen }) => ({
      companyId,
      boxCode,
      batchId,
      date,
      amountYen,
    }));
  if (paper.length > 0) await change.tx.insert(paperDisposals).values(paper);
  await receiptRows.remove(change, rows, "erased");
});

export const eraseCards = (context: Context, subject: Subject) =>
  asSystem(context, subject, (change) => eraseCardData(change, subject));
