import { found } from "@expense/domain/errors";

import { asSystem, type Change } from "../audit/change";
import { withdraw } from "../claims/workflow";
import type { Context } from "../context";
import { inChunks } from "../database/rows";
import { findColleague } from "../users/repository";
import { beginErasure, runErasure } from "./erasure";
import { insertHold } from "./holds-repository";
import { everyJudged } from "./inventory";
import { judgeReceipts, subjectOf, type Subject } from "./judge";
import { listErasedIds, readKeptReceipts, readLedgerEntry, type LedgerEntry } from "./ledger";
import { listSubmitted } from "./matters";
import { applyOperatorEntry } from "./operators";
import { findLatestRequest, listUnerased, requestRows } from "./repository";

/** Whatever made these receipts evidence happened after the copy was taken, so an admin must decide on them. */
async function holdForgottenEvidence(change: Change, subject: Subject, keptBefore: Map<string, string | null>) {
  for await (const { id, keeping } of everyJudged(change.tx, subject, judgeReceipts)) {
    const until = keptBefore.get(id);
    if (until === undefined || keeping?.reason === "held") continue;
    if (!keeping?.until || until === null || keeping.until < until)
      await insertHold(change, { userId: subject.id, receiptId: id, reason: null });
  }
}

/** The person had their answer the first time, so there is no mail and no matter can stand in the way. */
async function beginAgain(change: Change, entry: LedgerEntry, keptBefore: Map<string, string | null>) {
  const person = found(await findColleague(change.tx, change, entry.userId));
  const latest = await findLatestRequest(change.tx, change, person.id);
  if (latest?.startedAt) return latest;

  const { id, userId, createdAt, startedAt } = entry;
  if (latest?.state === "open" && latest.id !== id)
    await requestRows.update(change, latest, "cancelled", { state: "cancelled", closedAt: change.at });
  const request = latest?.id === id ? latest : await requestRows.insert(change, { id, userId, createdAt });

  const subject = subjectOf(entry, change.at);
  for (const claim of await listSubmitted(change.tx, subject)) await withdraw(change, claim);
  await holdForgottenEvidence(change, subject, keptBefore);
  return beginErasure(change, await requestRows.update(change, request, "restored", { startedAt }), person, null);
}

/** Erases everybody whom the ledger names and this database still has, as after a restore from an older copy. */
export async function applyLedger(context: Context) {
  for (const ids of inChunks(await listErasedIds(context.files))) {
    for (const { id } of await listUnerased(context.db, ids)) {
      const entry = found(await readLedgerEntry(context.files, id));
      context.log.warn({ userId: id }, "erasing a person whom the ledger names");
      if (entry.companyId === null) {
        await applyOperatorEntry(context, entry);
        continue;
      }
      const keptBefore = await readKeptReceipts(context.files, subjectOf(entry, context.now()));
      const request = await asSystem(context, entry, (change) => beginAgain(change, entry, keptBefore));
      // Access and name are gone by now. One erasure that cannot finish must not keep every company from working.
      await runErasure(context, { requestId: request.id }).catch((err: unknown) =>
        context.log.error({ err, userId: id }, "an erasure is unfinished, and is left to its job"),
      );
    }
  }
}
