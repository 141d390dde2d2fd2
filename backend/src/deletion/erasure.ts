import type { Inventory } from "@expense/domain/api/deletion";
import { addToDay } from "@expense/domain/dates";
import { found } from "@expense/domain/errors";

import { asSystem, type Change } from "../audit/change";
import type { Context } from "../context";
import type { RequestRow } from "../database/schema/deletion";
import type { UserRow } from "../database/schema/people";
import { EVERY_COMPANY } from "../database/scope";
import type { JobKind } from "../jobs/queue";
import { handOver } from "../users/handover";
import { eraseCards, eraseClaims, eraseExports, eraseItems, eraseReceipts, noteExports } from "./erase-records";
import { outcomeBetween, takeInventory } from "./inventory";
import { subjectOf, type Subject } from "./judge";
import { writeKeptReceipts, writeLedgerEntry } from "./ledger";
import { checkErasure } from "./leftovers";
import { queueLastMail, type Contact } from "./mail";
import { eraseMentions, eraseUnjudgedRows } from "./policy-rows";
import { findRequest, makeNameless, requestRows } from "./repository";
import { eraseFiles, eraseHistory } from "./traces";

export const ERASE_PERSON: JobKind<{ requestId: string }> = { name: "erase-person", timeoutSeconds: 900 };

/** In this order each finds what the one before it has let go. Every step can be run again at any time. */
const STEPS = [noteExports, eraseExports, eraseItems, eraseClaims, eraseReceipts, eraseCards, eraseHistory, eraseFiles];

/** A verdict that changes during a pass, as when a hold is released, takes another. */
const MOST_PASSES = 3;

/** Ends the person's access and takes their name, in one transaction. Everything else follows in a job. */
export async function beginErasure(change: Change, request: RequestRow, person: UserRow, contact: Contact | null) {
  const startedAt = request.startedAt ?? change.at;
  await makeNameless(change, person, startedAt);
  await handOver(change, person.id, null);
  await change.enqueue(ERASE_PERSON, { requestId: request.id });
  return requestRows.update(change, request, "started", {
    startedAt,
    sealedContact: contact && (await change.context.vault.seal(contact)),
    reviewOn: change.today,
  });
}

const changeRequest = (
  context: Context,
  request: RequestRow,
  work: (change: Change, current: RequestRow) => Promise<unknown>,
) =>
  asSystem(context, request, async (change) => work(change, found(await findRequest(change.tx, change, request.id))));

/** Before anything goes: the ledger, and the count from which the person is told what went. */
async function prepare(context: Context, request: RequestRow, subject: Subject) {
  await writeLedgerEntry(context.files, request);
  if (request.outcome) return;
  const outcome = await takeInventory(context.db, subject);
  await changeRequest(context, request, (change, current) =>
    requestRows.update(change, current, "counted", { outcome: current.outcome ?? outcome }),
  );
}

async function eraseUntilClean(context: Context, subject: Subject, isFirstTime: boolean) {
  for (let pass = 1; ; pass++) {
    await eraseUnjudgedRows(context.db, subject.id);
    // Later ones are for admins, and about evidence that they still look after.
    if (isFirstTime) await eraseMentions(context.db, subject.id);
    await context.mailer.forget?.(subject.id);
    for (const step of STEPS) await step(context, subject);
    const check = await checkErasure(context, subject);
    if (check.leftovers.length === 0) return check;
    if (pass === MOST_PASSES) {
      context.log.warn({ userId: subject.id, leftovers: check.leftovers }, "an erasure left something behind");
      throw new Error("The erasure is incomplete");
    }
  }
}

async function finish(change: Change, request: RequestRow, end: Inventory) {
  if (request.state !== "open") return;
  const outcome = outcomeBetween(found(request.outcome), end);
  if (request.sealedContact) await queueLastMail(change, request, request.sealedContact, outcome);
  await requestRows.update(change, request, "done", {
    state: "done",
    closedAt: change.at,
    outcome,
    sealedContact: null,
    // An upload that was under way can still leave a file behind, if its process dies.
    reviewOn: addToDay(change.today, 1, "day"),
  });
}

/** What has no date, such as a hold, is looked at every night. */
function nextReview({ inventory, filesKeptByLedger }: Awaited<ReturnType<typeof checkErasure>>, { today }: Subject) {
  const lastDays = [
    ...inventory.kept.map(({ firstUntil }) => firstUntil ?? today),
    ...(filesKeptByLedger ? [today] : []),
  ];
  const first = lastDays.sort()[0];
  return first ? addToDay(first, 1, "day") : null;
}

/** Takes a begun erasure to `done`. On a finished one, it erases the evidence whose time has come. */
export async function runErasure(context: Context, { requestId }: { requestId: string }) {
  const request = await findRequest(context.db, EVERY_COMPANY, requestId);
  if (!request?.startedAt) return;
  const subject = subjectOf(request, context.now());
  const isFirstTime = request.state === "open";

  if (isFirstTime) await prepare(context, request, subject);
  const check = await eraseUntilClean(context, subject, isFirstTime);
  if (isFirstTime) await writeKeptReceipts(context, subject);
  await changeRequest(context, request, (change, current) =>
    isFirstTime
      ? finish(change, current, check.inventory)
      : requestRows.update(change, current, "reviewed", { reviewOn: nextReview(check, subject) }),
  );
}
