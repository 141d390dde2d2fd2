import { expect, test } from "vitest";

import {
  exportedClaim,
  exportedRows,
  mismatch,
  moveOriginal,
  openBatch,
  receive,
  runExport,
  shelve,
} from "./books-steps";
import { fileForm } from "./client";
import {
  addItem,
  announce,
  approve,
  approvedClaim,
  capture,
  confirm,
  confirmedReceipt,
  inboxOf,
  photo,
  submittedClaim,
} from "./steps";
import { useBackend } from "./use-backend";

const backend = useBackend();

const refusedMove = (company, id, body) => company.operator.refusal("PUT", `/operator/receipts/${id}/original`, body);
const idsIn = (page) => page.items.map(({ id }) => id);
const reason = { reason: "差額は本人が負担する" };

test("acceptance check 7: shelved on 2025-04-01 in Japan, an original is retained until 2035-04-01", async () => {
  const company = await backend.addCompany();
  backend.setClock("2025-03-31T15:30:00Z");
  const { id } = await confirmedReceipt(company);
  await company.applicant.post(`/receipts/${id}/original`, { status: "posted" });
  await shelve(company, id, "Ａ－１２");
  expect(await company.applicant.get(`/receipts/${id}`)).toMatchObject({
    originalStatus: "stored",
    boxCode: "A-12",
    storedAt: "2025-04-01",
    retainUntil: "2035-04-01",
  });
});

test("acceptance check 8: a mismatch after a match tells applicant and admin, and flags the exported line", async () => {
  const company = await backend.addCompany();
  const claim = await submittedClaim(company);
  const { receiptId } = claim.items[0];
  await receive(company, receiptId);
  await moveOriginal(company, receiptId, "matched");
  expect(await refusedMove(company, receiptId, { status: "mismatch", note: " " })).toBe("400 invalid_request");
  await moveOriginal(company, receiptId, "mismatch", { note: "日付違い" });

  expect(await inboxOf(company.applicant)).toContain("original_mismatch");
  expect(await inboxOf(company.admin)).toContain("original_mismatch");
  await approve(company.approver, claim);
  expect(await exportedRows(company, await runExport(company))).toMatchObject([{ flags: "mismatch" }]);
});

test("a mismatch that is corrected and checked again is no longer flagged", async () => {
  const company = await backend.addCompany();
  const { receiptId } = (await approvedClaim(company)).items[0];
  await mismatch(company, receiptId);
  expect(await refusedMove(company, receiptId, { status: "stored", boxCode: "A" })).toBe("409 original_move_invalid");
  await confirm(company, receiptId, { payee: "喫茶ひだまり" });
  await moveOriginal(company, receiptId, "matched");
  await moveOriginal(company, receiptId, "stored", { boxCode: "A" });
  expect(await exportedRows(company, await runExport(company))).toMatchObject([{ payee: "喫茶ひだまり", flags: "" }]);
});

test("a mismatch that an admin accepts can be shelved, and stays flagged", async () => {
  const company = await backend.addCompany();
  const claim = await approvedClaim(company);
  const { receiptId } = claim.items[0];
  const acceptance = `/originals/${receiptId}/acceptance`;
  expect(await company.admin.refusal("POST", acceptance, reason)).toBe("409 mismatch_not_open");
  await mismatch(company, receiptId);
  await company.admin.post(acceptance, reason);
  expect(await company.admin.refusal("POST", acceptance, reason)).toBe("409 mismatch_not_open");

  expect(await moveOriginal(company, receiptId, "stored", { boxCode: "A" })).toMatchObject({
    originalStatus: "stored",
    mismatchAcceptedReason: reason.reason,
  });
  expect((await company.admin.get(`/claims/${claim.id}`)).items[0].warnings).toContain("mismatch");
  expect(await exportedRows(company, await runExport(company))).toMatchObject([{ flags: "mismatch" }]);
});

test("a match is reopened by a new image or other values, and stands when the keyed ones are those it saw", async () => {
  const company = await backend.addCompany();
  const { applicant } = company;
  const { id } = await capture(applicant);
  const afterMatch = async (step) => {
    await moveOriginal(company, id, "matched");
    return (await step()).originalStatus;
  };
  const correct = async (entry) => {
    await applicant.post(`/receipts/${id}/corrections`, reason);
    return confirm(company, id, entry);
  };
  await receive(company, id);
  const retake = async () => applicant.post(`/receipts/${id}/retakes`, fileForm("image", await photo()));
  expect(await afterMatch(retake)).toBe("received");
  expect(await afterMatch(() => confirm(company, id))).toBe("received");
  const entry = {};
  for (const changed of [{ date: "2025-03-11" }, { amountYen: 3000 }, { payee: "喫茶ひだまり" }]) {
    expect(await afterMatch(() => correct(Object.assign(entry, changed)))).toBe("received");
  }
  expect(await afterMatch(() => correct({ ...entry, taxRate: 8 }))).toBe("matched");
});

test("shelved paper whose receipt is corrected keeps its date, and is listed until it is checked again", async () => {
  const company = await backend.addCompany();
  const { id } = await confirmedReceipt(company);
  const listed = async () => (await company.operator.get("/operator/rechecks")).items.filter((one) => one.id === id);
  await mismatch(company, id);
  await company.admin.post(`/originals/${id}/acceptance`, reason);
  const { retainUntil, batchId } = await moveOriginal(company, id, "stored", { boxCode: "A" });
  await company.applicant.post(`/receipts/${id}/corrections`, reason);

  expect(await confirm(company, id, { amountYen: 3800 })).toMatchObject({
    originalStatus: "mismatch",
    mismatchAcceptedReason: null,
    retainUntil,
  });
  expect(await listed()).toMatchObject([{ batchId, boxCode: "A" }]);
  await moveOriginal(company, id, "matched");
  await moveOriginal(company, id, "stored", { boxCode: "B" });
  expect(await listed()).toEqual([]);
});

test("a receipt that was submitted as paper cannot be made electronic", async () => {
  const company = await backend.addCompany();
  const { applicant } = company;
  const [exported, submitted] = [await exportedClaim(company), await submittedClaim(company)];
  const relabel = (claim) =>
    applicant.refusal("PATCH", `/receipts/${claim.items[0].receiptId}`, { kind: "electronic" });
  expect([await relabel(exported), await relabel(submitted)]).toEqual(Array(2).fill("409 submitted_as_paper"));
  await applicant.post(`/claims/${submitted.id}/withdraw`);
  expect(await relabel(submitted)).toMatch(/^200/);
});

test("moves out of order, into another company's batch, or without paper are refused", async () => {
  const [company, other] = [await backend.addCompany(), await backend.addCompany()];
  const { id } = await capture(company.applicant);
  const into = { status: "received", batchId: (await openBatch(company)).id };
  const electronic = await capture(company.applicant, { kind: "electronic" });
  expect([
    await refusedMove(company, id, { status: "matched" }),
    await refusedMove(company, id, { status: "stored", boxCode: "A" }),
    await refusedMove(company, id, { status: "received" }),
    await refusedMove(company, id, { ...into, batchId: (await openBatch(other)).id }),
    await refusedMove(company, electronic.id, into),
    await refusedMove(company, await announce(company.applicant), into),
  ]).toEqual([
    "409 original_move_invalid",
    "409 original_move_invalid",
    "400 invalid_request",
    "400 batch_invalid",
    "409 original_not_expected",
    "409 receipt_not_uploaded",
  ]);
  await shelve(company, id);
  expect(await refusedMove(company, id, { status: "mismatch", note: "x" })).toBe("409 original_move_invalid");
});

test("a printed barcode names its company, and scanning it again reopens the batch", async () => {
  const company = await backend.addCompany();
  const { operator } = company;
  const [label] = (await operator.post("/operator/batch-labels", { companyId: company.id, count: 2 })).items;
  expect(label.svg).toMatch(/^<svg/);
  const batch = await operator.post("/operator/batches", { barcode: label.barcode });
  expect(batch).toMatchObject({ companyId: company.id, count: 0 });

  await moveOriginal(company, (await capture(company.applicant)).id, "received", { batchId: batch.id });
  const fullWidth = label.barcode.replace(/\d/g, (digit) => "０１２３４５６７８９"[digit]);
  expect(await operator.post("/operator/batches", { barcode: `${fullWidth}\n` })).toEqual({ ...batch, count: 1 });
  expect(await operator.refusal("POST", "/operator/batches", { barcode: "unknown" })).toBe("400 batch_company_needed");
});

test("one barcode scanned twice at once is one batch, and one paper logged twice counts once", async () => {
  const company = await backend.addCompany();
  const [first, second] = await Promise.all([openBatch(company, "b-7"), openBatch(company, "B-7")]);
  expect(second.id).toBe(first.id);
  const { id } = await capture(company.applicant);
  await Promise.allSettled([1, 2].map(() => moveOriginal(company, id, "received", { batchId: first.id })));
  expect((await openBatch(company, "B-7")).count).toBe(1);
});

test("the operator finds a paper's receipt by amount and date, and sees only what was claimed for it", async () => {
  const [company, other] = [await backend.addCompany(), await backend.addCompany()];
  const wanted = await confirmedReceipt(company);
  await addItem(company, { receiptId: wanted.id, amountYen: 3000, purpose: "内密の会食" });
  const sameAmount = await confirmedReceipt(company, { date: "2025-03-11" });
  await receive(company, (await confirmedReceipt(company)).id);
  await confirmedReceipt(other);
  const batch = await openBatch(company);
  const find = (query) =>
    company.operator.get(`/operator/batches/${batch.id}/candidates?${new URLSearchParams(query)}`);

  expect(idsIn(await find({ amountYen: "３，３００円", date: "" }))).toEqual([sameAmount.id, wanted.id]);
  const found = await find({ amountYen: "3300", date: "2025/3/10" });
  expect(found.items).toMatchObject([{ id: wanted.id, claimed: { amountYen: 3000 } }]);
  expect(JSON.stringify(found)).not.toMatch(/内密|佐藤/);
});

test("shelving a batch takes what matched or was accepted, and leaves the rest", async () => {
  const company = await backend.addCompany();
  const batch = await openBatch(company);
  const ids = [];
  for (const status of ["matched", "mismatch", "mismatch", null]) {
    const { id } = await capture(company.applicant);
    await moveOriginal(company, id, "received", { batchId: batch.id });
    if (status) await moveOriginal(company, id, status, { note: "金額違い" });
    ids.push(id);
  }
  await company.admin.post(`/originals/${ids[1]}/acceptance`, reason);
  const shelving = `/operator/batches/${batch.id}/shelving`;
  expect(await company.operator.post(shelving, { boxCode: "A-1" })).toMatchObject({ count: 2 });
  expect(idsIn(await company.operator.get(`/operator/batches/${batch.id}/receipts`))).toEqual([ids[3], ids[2]]);
  expect(await company.operator.refusal("POST", shelving, { boxCode: "A-1" })).toBe("409 nothing_to_shelve");
});

test("paper is overdue when it has not arrived 30 days after its photo, posted or not", async () => {
  const company = await backend.addCompany();
  const { applicant, admin } = company;
  backend.setClock("2025-03-01T03:00:00Z");
  const [unposted, posted, arrived] = [await capture(applicant), await capture(applicant), await capture(applicant)];
  await capture(applicant, { kind: "electronic" });
  await applicant.post(`/receipts/${posted.id}/original`, { status: "posted" });
  await receive(company, arrived.id);

  backend.setClock("2025-03-31T14:00:00Z");
  expect(idsIn(await admin.get("/originals"))).toEqual([]);
  backend.setClock("2025-03-31T15:00:00Z");
  expect(idsIn(await admin.get("/originals"))).toEqual([unposted.id, posted.id]);
  expect(idsIn(await admin.get("/originals?view=none"))).toEqual([unposted.id]);
});
