import type { Day } from "@expense/domain/dates";
import { isClaimableAmount } from "@expense/domain/inputs";
import type { Proposal } from "@expense/domain/reading";
import { isConfirmed } from "@expense/domain/receipts";
import { WorkersClosed } from "@expense/reader/workers/lane";

import { asSystem } from "../audit/change";
import type { Context } from "../context";
import { EVERY_COMPANY } from "../database/scope";
import { readWhole } from "../files/whole-files";
import { handleJob } from "../jobs/handler";
import type { JobKind } from "../jobs/queue";
import { withLearnedPayee } from "./learning";
import { findReceipt, type LoadedReceipt } from "./repository";
import { saveReceipt } from "./save";

type Reading = { receiptId: string; version: number };

// The workers give up on a reading first, after ten minutes.
export const READ_RECEIPT: JobKind<Reading> = { name: "read-receipt", timeoutSeconds: 660 };

/** A value that no item could have is no proposal. */
function withinRules(proposal: Proposal, today: Day): Proposal {
  const date = proposal.date !== null && proposal.date <= today ? proposal.date : null;
  const amountYen = proposal.amountYen !== null && isClaimableAmount(proposal.amountYen) ? proposal.amountYen : null;
  const checked = { ...proposal, date, amountYen, taxLines: amountYen === null ? [] : proposal.taxLines };
  return { ...checked, sure: proposal.sure.filter((field) => checked[field] !== null) };
}

async function readImage(context: Context, { receiptId, version }: Reading) {
  const isUnread = (loaded: LoadedReceipt | undefined): loaded is LoadedReceipt =>
    loaded?.receipt.imageVersion === version && loaded.receipt.reading === "pending";

  const waiting = await findReceipt(context.db, EVERY_COMPANY, receiptId);
  if (!isUnread(waiting) || !waiting.image) return;

  // An unreachable store or a shutdown throws, and the job is retried. A file that defeats the reader costs only its reading.
  const bytes = await readWhole(context.files, waiting.image.key);
  const read = await (bytes ? context.workers.read(bytes) : Promise.resolve(null)).catch((err: unknown) => {
    if (err instanceof WorkersClosed) throw err;
    context.log.warn({ err, receiptId }, "could not read a receipt");
    return null;
  });

  await asSystem(context, waiting.receipt, async (change) => {
    const loaded = await findReceipt(change.tx, change, receiptId);
    if (!isUnread(loaded)) return;
    const learned = read && (isConfirmed(loaded.receipt.status) ? read : await withLearnedPayee(change, read));
    const proposal = learned && withinRules(learned, change.today);
    await saveReceipt(change, loaded.receipt, "read", { reading: proposal ? "done" : "failed", proposal });
  });
}

export const readingJobs = [handleJob(READ_RECEIPT, readImage, ({ readers }) => readers)];
