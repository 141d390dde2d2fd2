import { tokyoDay } from "@expense/domain/dates";
import { randomUUID } from "node:crypto";
import { describe, expect, onTestFinished, test } from "vitest";

import { insertSession } from "../../src/auth/repository";
import { runErasure } from "../../src/deletion/erasure";
import { eraseOperator } from "../../src/deletion/operators";
import { createLog } from "../../src/log";
import { deactivateOperator } from "../../src/users/operators";
import { verifyCompany } from "../../src/verify/verify-company";
import { startBackend } from "../backend";
import { moveOriginal, receive, shelve } from "../books-steps";
import { fileForm } from "../client";
import { freshDatabase } from "../database";
import {
  addItem,
  announce,
  approve,
  approvedClaim,
  capture,
  confirm,
  confirmedReceipt,
  draftClaim,
  eventually,
  photo,
  submittedClaim,
} from "../steps";
import { useBackend } from "../use-backend";
import { dumpDatabase, loadDump } from "./dump";
import {
  ask,
  BANK_DETAILS,
  beginOnly,
  complete,
  erase,
  filesOf,
  nightOf,
  previewOf,
  settleClaims,
  statusOf,
  whenDone,
} from "./steps";

const backend = useBackend();
const lastMailsTo = ({ email }, { mails } = backend) =>
  mails.filter(({ to, subject }) => to === email && subject.includes("削除しました"));

describe("an erasure that is interrupted", () => {
  /** The process dies at its nth write: a transaction just before it commits, any other before it starts. */
  function dyingAt(nth: number) {
    const { db, files } = backend.context;
    let writes = 0;
    const tick = () => {
      if (++writes >= nth) throw new Error("Interrupted");
    };
    const guarded =
      (target, name) =>
      (...args) => (tick(), target[name](...args));
    return {
      ...backend.context,
      files: { ...files, put: guarded(files, "put"), remove: guarded(files, "remove") },
      db: Object.assign(Object.create(db), {
        ...Object.fromEntries(["insert", "update", "delete"].map((name) => [name, guarded(db, name)])),
        transaction: (work) => db.transaction(async (tx) => work(tx).then((result) => (tick(), result))),
      }),
    };
  }

  test("at any write is not done, and ends the same when it is run again, twice at once", async () => {
    const company = await backend.addCompany();
    let interruptions = 0;
    for (let nth = 1; interruptions === nth - 1; nth++) {
      const owner = await backend.addUser("applicant", company.id);
      const [kept, going] = [await confirmedReceipt(company, {}, owner), await confirmedReceipt(company, {}, owner)];
      await approvedClaim(company, [await addItem(company, { receiptId: kept.id }, owner)], { owner });
      await draftClaim(owner, [await addItem(company, { receiptId: going.id }, owner)]);
      await owner.put("/me/bank-details", BANK_DETAILS);
      const request = await ask(owner);
      await settleClaims(company, request);
      const { matters: _, ...promised } = await previewOf(company, request);
      await beginOnly(backend, company, request);

      const job = { requestId: request.id };
      await runErasure(dyingAt(nth), job).catch(async (error) => {
        expect(error.message).toBe("Interrupted");
        interruptions += 1;
        expect((await company.admin.get(`/deletion-requests/${request.id}`)).state).toBe("open");
      });
      await Promise.all([runErasure(backend.context, job), runErasure(backend.context, job)]);

      expect((await whenDone(company, request)).outcome, `write ${nth}`).toEqual(promised);
      expect(Object.values((await previewOf(company, request)).erased).filter(Boolean)).toEqual([]);
      expect([filesOf(backend, kept).length, filesOf(backend, going).length]).toEqual([2, 0]);
      expect(backend.files.stored.has(`erasures/people/${owner.id}.json`)).toBe(true);
    }
    expect(interruptions).toBeGreaterThan(15);
    await eventually(async () => (await dumpDatabase(backend.context.db)).outbox.length === 0);
    expect(backend.mails.filter(({ subject }) => subject.includes("削除しました"))).toHaveLength(interruptions + 1);
    expect((await verifyCompany(backend.context, company.id)).findings).toEqual([]);
  }, 240_000);

  test("by a store that only pretends to remove files is never done", async () => {
    const company = await backend.addCompany();
    await capture(company.applicant);
    const request = await ask(company.applicant);
    await beginOnly(backend, company, request);
    const files = { ...backend.files, remove: async () => {} };
    await expect(runErasure({ ...backend.context, files }, { requestId: request.id })).rejects.toThrow("incomplete");
    expect((await company.admin.get(`/deletion-requests/${request.id}`)).state).toBe("open");
  });

  test("by a mail server that is down is still done", async () => {
    const { context } = backend;
    const { mailer } = context;
    onTestFinished(() => void (context.mailer = mailer));
    const company = await backend.addCompany();
    const testOver = new Promise((resolve) => onTestFinished(() => resolve(null)));
    context.mailer = { send: () => testOver };
    const { closedAt } = await erase(company);
    const waiting = (await dumpDatabase(context.db)).outbox.filter(({ user_id }) => user_id === null);
    expect(waiting.map(({ expires_at }) => Date.parse(expires_at) - Date.parse(closedAt))).toEqual([72 * 3_600_000]);
  });
});

test("a sign-in that lands after the final check is cleared by the next night's review", async () => {
  const company = await backend.addCompany();
  const request = await erase(company);
  await insertSession(backend.context.db, company.applicant.id, new Date().toISOString());
  await nightOf(backend, request, tokyoDay(request.closedAt), 1);
  expect((await previewOf(company, request)).erased.signIns).toBe(0);
});

test("an upload, an approval and a shelving that race a completion lose no evidence and leave nothing else", async () => {
  const company = await backend.addCompany();
  const { admin, approver } = company;
  for (let round = 0; round < 4; round++) {
    const owner = await backend.addUser("applicant", company.id);
    const paper = await confirmedReceipt(company, {}, owner);
    await receive(company, paper.id);
    await moveOriginal(company, paper.id, "matched");
    const receipt = await confirmedReceipt(company, {}, owner);
    const item = await addItem(company, { receiptId: receipt.id, paidBy: "company" }, owner);
    const claim = await submittedClaim(company, [item], { owner });
    const [late, form] = [{ id: await announce(owner) }, fileForm("image", await photo())];
    const request = await ask(owner);

    const finish = () => admin.send("POST", `/deletion-requests/${request.id}/complete`, {});
    await Promise.all([
      owner.send("PUT", `/receipts/${late.id}/image`, form),
      approve(approver, claim),
      moveOriginal(company, paper.id, "stored", { boxCode: "A-1" }),
      eventually(async () => (await finish()).status === 202),
    ]);
    await whenDone(company, request);
    const { kept } = await previewOf(company, request);
    expect(kept.map(({ kind, reason }) => `${kind} ${reason}`)).toEqual([
      "receipts shelved",
      "receipts booked",
      "claims booked",
      "items booked",
    ]);
    expect([paper, receipt, late].map((one) => filesOf(backend, one).length)).toEqual([2, 2, 0]);
  }
}, 60_000);

test("an older database erases the person again before serving, and loses no evidence that it does not know", async () => {
  const company = await backend.addCompany();
  const { applicant, admin } = company;
  const name = randomUUID();
  await applicant.patch("/me", { displayName: name });
  await applicant.put("/me/bank-details", BANK_DETAILS);
  const [loose, shelvedLater] = [await capture(applicant), await confirmedReceipt(company)];
  const [retaken, uploadedLater] = [await capture(applicant), { id: await announce(applicant) }];
  const booked = await approvedClaim(company);
  await submittedClaim(company, [await addItem(company, { purpose: name })]);
  await company.operator.patch("/me", { displayName: name });
  const older = await dumpDatabase(backend.context.db);

  await shelve(company, shelvedLater.id);
  await applicant.post(`/receipts/${retaken.id}/retakes`, fileForm("image", await photo()));
  await applicant.put(`/receipts/${uploadedLater.id}/image`, fileForm("image", await photo()));
  for (const { id } of [retaken, uploadedLater]) {
    await confirm(company, id);
    await shelve(company, id);
  }
  const unknown = await shelve(company, (await confirmedReceipt(company)).id);
  const request = await erase(company);
  await expect(eraseOperator(backend.context, company.operator.email)).rejects.toThrow("Deactivate them first");
  await deactivateOperator(backend.context, company.operator.email);
  await eraseOperator(backend.context, company.operator.email);
  expect(JSON.stringify(await dumpDatabase(backend.context.db))).not.toContain(name);
  const joinedLater = await backend.addUser("applicant", company.id);
  await complete(company, await ask(joinedLater));

  const connection = await freshDatabase(createLog("silent"));
  await loadDump(connection.db, older);
  const restored = Object.assign(await startBackend({ connection, files: backend.files }), { files: backend.files });
  onTestFinished(() => restored.close());

  expect(JSON.stringify(await dumpDatabase(connection.db))).not.toMatch(
    new RegExp(`${name}|${applicant.email}|${company.operator.email}`),
  );
  for (const { refreshToken } of [applicant, joinedLater, company.operator])
    expect(await restored.signedOut.refusal("POST", "/auth/refresh", { refreshToken })).toBe("410 account_erased");
  const adminAgain = await restored.signIn(admin.email);
  expect(await adminAgain.get(`/deletion-requests/${request.id}`)).toMatchObject({
    state: "done",
    reference: request.reference,
  });
  expect(await statusOf(adminAgain, `/receipts/${loose.id}`)).toBe(404);
  expect(await statusOf(adminAgain, `/claims/${booked.id}`)).toBe(200);
  const holds = (await adminAgain.get("/legal-holds")).items.map(({ receiptId, reason }) => [receiptId, reason]);
  expect(holds.sort()).toEqual([shelvedLater, retaken, uploadedLater].map(({ id }) => [id, null]).sort());
  expect([shelvedLater, unknown, retaken, uploadedLater].map((one) => filesOf(backend, one).length)).toEqual([
    2, 2, 4, 2,
  ]);
  expect(lastMailsTo(applicant, restored)).toEqual([]);

  await nightOf(restored, request, tokyoDay(new Date()), 1);
  await nightOf(restored, request, unknown.retainUntil);
  expect(filesOf(backend, unknown)).toHaveLength(2);
  await nightOf(restored, request, unknown.retainUntil, 1);
  expect([shelvedLater, unknown].map((one) => filesOf(backend, one).length)).toEqual([2, 0]);
}, 120_000);
