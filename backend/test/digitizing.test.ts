import { beforeEach, describe, expect, test } from "vitest";

import { fileForm } from "./client";
import {
  addItem,
  afterReading,
  capture,
  confirm,
  confirmedReceipt,
  ENTRY,
  inboxOf,
  PAST_DAY,
  photo,
  proposalOf,
} from "./steps";
import { useBackend } from "./use-backend";

const backend = useBackend();

const readAs = (fields) => (backend.reader.read = async () => proposalOf(fields));
const next = (operator, except?) => operator.post("/operator/queue/next", { except });
const MIXED = [
  { rate: 10, grossYen: 2220, taxYen: 202 },
  { rate: 8, grossYen: 1080, taxYen: 80 },
];

// The queue is shared by all companies, so each test starts by emptying it.
beforeEach(async () => {
  readAs({});
  const operator = await backend.signIn("operator@example.com");
  backend.setClock(new Date(Date.now() + 3_600_000));
  for (let receipt; (receipt = await next(operator));) await operator.put(`/operator/receipts/${receipt.id}`, ENTRY);
  backend.setClock();
});

describe("reading", () => {
  test("the proposal beats the phone's reading, and only the operator makes it final", async () => {
    const company = await backend.addCompany();
    readAs({
      amountYen: 3300,
      payee: "喫茶こもれび",
      taxRates: [8, 10],
      taxLines: MIXED,
      date: "2999-01-01",
      sure: ["date", "amountYen"],
    });
    const receipt = await capture(company.applicant, { provisional: { date: PAST_DAY, amountYen: 5000 } });
    expect(receipt).toMatchObject({
      status: "digitizing",
      amountYen: null,
      best: { date: PAST_DAY, amountYen: 3300 },
      proposal: { date: null, sure: ["amountYen"] },
    });
    expect(await confirm(company, receipt.id)).toMatchObject({ status: "digitized", taxRate: 10, taxLines: MIXED });
  });

  test("known fault 10: when the server finds no yen total, the phone's guess does not stand in", async () => {
    const { applicant } = await backend.addCompany();
    readAs({ warnings: ["foreign_currency"] });
    expect((await capture(applicant, { provisional: { amountYen: 25 } })).best.amountYen).toBeNull();
  });

  test("a receipt whose reading fails still reaches the operator", async () => {
    const { applicant, operator } = await backend.addCompany();
    backend.reader.read = () => Promise.reject(new Error("crashed"));
    const { id } = await capture(applicant);
    expect(await next(operator)).toMatchObject({ id, reading: "failed", proposal: null });
  });

  test("payee and category are learned from the company's own confirmed receipts", async () => {
    const [company, other] = [await backend.addCompany(), await backend.addCompany()];
    const shop = { payeeRegNo: "T7000012050002", payeePhone: "0300001111" };
    readAs({ ...shop, payee: "喫荼こもれぴ", sure: ["payeeRegNo"] });
    const { id } = await confirmedReceipt(company);
    await addItem(company, { receiptId: id, categoryId: company.categories[1].id });

    expect(await capture(company.colleague)).toMatchObject({
      proposal: { payee: ENTRY.payee, sure: ["payeeRegNo", "payee"] },
      suggestedCategoryId: company.categories[1].id,
    });
    expect(await capture(other.applicant)).toMatchObject({
      proposal: { payee: "喫荼こもれぴ" },
      suggestedCategoryId: null,
    });
    readAs({ payeeRegNo: shop.payeeRegNo });
    expect((await capture(company.colleague)).proposal).toMatchObject({ payee: ENTRY.payee, sure: [] });
    readAs({ payeeRegNo: shop.payeeRegNo, payee: "こもれび食堂", sure: ["payee"] });
    expect((await capture(company.colleague)).proposal.payee).toBe("こもれび食堂");
  });
});

describe("the queue", () => {
  test("operators asking at once never get the same receipt, and the oldest go first", async () => {
    const { applicant } = await backend.addCompany();
    const ids = [];
    for (let count = 0; count < 5; count++) ids.push((await capture(applicant)).id);
    const operators = await Promise.all([1, 2, 3, 4].map(() => backend.addUser("operator", null)));
    const leased = await Promise.all(operators.map((operator) => next(operator)));
    expect(leased.map(({ id }) => id).sort()).toEqual(ids.slice(0, 4).sort());
    expect((await next(operators[0])).id).toBe(leased[0].id);
    expect((await next(operators[0], [leased[0].id])).id).toBe(ids[4]);
  });

  test("a lease keeps colleagues out until it is released or expires", async () => {
    const { applicant, operator } = await backend.addCompany();
    const colleague = await backend.addUser("operator", null);
    const { id } = await capture(applicant);
    await next(operator);
    expect((await colleague.send("POST", "/operator/queue/next")).status).toBe(204);
    expect(await colleague.refusal("PUT", `/operator/receipts/${id}`, ENTRY)).toBe("409 receipt_leased");
    await operator.delete(`/operator/receipts/${id}/lease`);
    expect((await next(colleague)).id).toBe(id);

    backend.setClock(new Date(Date.now() + 6 * 60_000));
    expect((await next(operator)).id).toBe(id);
    expect(await colleague.refusal("PUT", `/operator/receipts/${id}/lease`)).toBe("409 receipt_leased");
  });

  test("an operator sees what was claimed, and nothing of who or why", async () => {
    const company = await backend.addCompany();
    const { id } = await capture(company.applicant);
    await addItem(company, { receiptId: id, amountYen: 700, purpose: "内密の商談", attendees: "山田様" });
    const replies = await Promise.all(
      [`/operator/receipts/${id}`, `/receipts/${id}`, `/receipts/${id}/history`].map((path) =>
        company.operator.get(path),
      ),
    );
    expect(replies[0].claimed.amountYen).toBe(700);
    expect(JSON.stringify(replies)).not.toMatch(/内密|山田|佐藤|@example/);
  });

  test("figures count waiting receipts and the fields accepted unchanged", async () => {
    const company = await backend.addCompany();
    const before = await company.operator.get("/operator/stats");
    readAs({ amountYen: 3300, payee: "誤読" });
    await confirmedReceipt(company);
    await capture(company.applicant);
    const after = await company.operator.get("/operator/stats");
    const gained = after.fields.map((field, index) => [
      field.field,
      field.proposed - before.fields[index].proposed,
      field.acceptedUnchanged - before.fields[index].acceptedUnchanged,
    ]);
    expect(gained.filter(([, proposed]) => proposed > 0)).toEqual([
      ["amountYen", 1, 1],
      ["payee", 1, 0],
    ]);
    expect(after).toMatchObject({
      queueDepth: 1,
      sampleSize: before.sampleSize + 1,
      oldestQueuedAt: expect.stringMatching(/Z$/),
    });
  });
});

describe("entry", () => {
  test.each([
    [{ taxRate: 5 }, "tax_rate_invalid"],
    [{ date: "2019-09-30" }, "tax_rate_invalid"],
    [{ date: "2025-02-30" }, "date_invalid"],
    [{ date: "2999-01-01" }, "date_in_future"],
    [{ payee: "　" }, "required"],
    [{ payeeRegNo: "T123" }, "reg_no_invalid"],
    [{ taxLines: MIXED.slice(0, 1) }, "tax_lines_invalid"],
    [{ taxLines: [{ rate: 10, grossYen: 3300, taxYen: 3000 }] }, "tax_too_large"],
  ])("%j is refused as %s", async (entry, code) => {
    const { applicant, operator } = await backend.addCompany();
    const { body } = await operator.send("PUT", `/operator/receipts/${(await capture(applicant)).id}`, {
      ...ENTRY,
      ...entry,
    });
    expect(body.issues[0].code).toBe(code);
  });

  test("a returned photo leaves the queue until its retake, and both versions stay", async () => {
    const { applicant, operator } = await backend.addCompany();
    const [first, second] = [await photo(), await photo()];
    const { id } = await capture(applicant, { bytes: first });
    await operator.post(`/operator/receipts/${id}/return`, { reason: "合計が写っていません" });
    expect(await next(operator)).toBeUndefined();
    expect(await inboxOf(applicant)).toEqual(["receipt_returned"]);
    expect(await applicant.get("/home")).toMatchObject({ needingRetake: 1, waitingForData: 0 });

    expect(await applicant.refusal("POST", `/receipts/${id}/retakes`, fileForm("image", first))).toBe(
      "409 retake_not_new",
    );

    readAs({ amountYen: 880 });
    for (let times = 0; times < 2; times++) await applicant.post(`/receipts/${id}/retakes`, fileForm("image", second));
    expect(await afterReading(applicant, id)).toMatchObject({
      returnedReason: null,
      image: { version: 2 },
      best: { amountYen: 880 },
    });
    expect((await applicant.send("GET", `/receipts/${id}/image?version=1`)).bytes).toEqual(first);
    expect(await operator.refusal("PUT", `/operator/receipts/${id}`, { ...ENTRY, imageVersion: 1 })).toBe(
      "409 stale_version",
    );
    await operator.put(`/operator/receipts/${(await next(operator)).id}`, { ...ENTRY, imageVersion: 2 });
    expect(await applicant.refusal("POST", `/receipts/${id}/retakes`, fileForm("image", await photo()))).toBe(
      "409 retake_not_allowed",
    );

    const { images, entries } = await applicant.get(`/receipts/${id}/history`);
    expect(images.map(({ version }) => version)).toEqual([1, 2]);
    expect(entries.filter(({ by }) => by === "operator").map(({ action }) => action)).toEqual([
      "returned",
      "confirmed",
    ]);
  });

  test("a correction records the owner's values, and only the operator applies or declines them", async () => {
    const company = await backend.addCompany();
    const { applicant, operator } = company;
    const { id } = await confirmedReceipt(company);
    const ask = () => applicant.post(`/receipts/${id}/corrections`, { reason: "金額が違います" });
    expect(await operator.refusal("PUT", `/operator/receipts/${id}`, ENTRY)).toBe("409 receipt_locked");

    await ask();
    expect(await applicant.patch(`/receipts/${id}`, { amountYen: 8800, payee: ENTRY.payee })).toMatchObject({
      status: "correction",
      amountYen: 3300,
      best: { amountYen: 3300 },
    });
    expect(await next(operator)).toMatchObject({
      id,
      requested: { amountYen: 8800 },
      correctionReason: "金額が違います",
    });
    await operator.post(`/operator/receipts/${id}/decline`, { reason: "画像どおりです" });
    expect(await applicant.get(`/receipts/${id}`)).toMatchObject({
      status: "digitized",
      amountYen: 3300,
      requested: null,
      declinedReason: "画像どおりです",
    });

    await ask();
    expect(await confirm(company, id, { amountYen: 8800 })).toMatchObject({
      status: "digitized",
      amountYen: 8800,
      declinedReason: null,
    });
    expect(await inboxOf(applicant)).toEqual(["correction_confirmed", "correction_declined"]);
    expect((await applicant.get(`/receipts/${id}/history`)).entries.at(-1).change.amountYen).toEqual([3300, 8800]);
  });
});
