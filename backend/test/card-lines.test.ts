import { MAX_STATEMENT_BYTES } from "@expense/domain/cards/statement";
import { describe, expect, test } from "vitest";

import { cardLines, cardSources } from "../src/database/schema/cards";
import {
  addSource,
  importedLine,
  importInto,
  linesOf,
  linkByConsent,
  plainStatement,
  statementForm,
} from "./card-steps";
import { sampleOf } from "./sample-statements";
import { addItem, capture, confirm, confirmedReceipt, draftClaim, PAST_DAY, submittedClaim } from "./steps";
import { useBackend } from "./use-backend";

const backend = useBackend();
const FARE = `${PAST_DAY},霧ヶ原 → 風見台,178`;
const purpose = "客先訪問の電車代（往復）";

describe("the catalogue", () => {
  test("says how each of over 70 sources can be linked here", async () => {
    const { items, provider } = await (await backend.addCompany()).applicant.get("/card-issuers");
    const entry = (id) => items.find((issuer) => issuer.id === id);
    expect(items.length).toBeGreaterThan(70);
    expect(provider.standIn).toBe(true);
    expect(entry("rakuten-card")).toMatchObject({ type: "credit", byConsent: true, byOwnLayout: true });
    expect(entry("pasmo")).toMatchObject({ type: "ic", byConsent: false, byOwnLayout: true });
    expect(entry("diners")).toMatchObject({ byConsent: false, byOwnLayout: false });
  });

  test("every entry takes a plain file", async () => {
    const { applicant, colleague } = await backend.addCompany();
    for (const [index, { id }] of (await applicant.get("/card-issuers")).items.entries()) {
      const owner = index % 2 ? applicant : colleague;
      const file = plainStatement(`${PAST_DAY},${id},178`);
      const { lines } = await importInto(owner, await addSource(owner, { issuer: id }), file);
      expect(lines, id).toEqual([{ date: PAST_DAY, description: id, amountYen: 178, known: false }]);
    }
  });
});

describe("statements", () => {
  test("a preview stores nothing, and an import stores no preamble", async () => {
    const { applicant } = await backend.addCompany();
    const { bytes, lines, skipped } = sampleOf("aeon-card");
    const source = await addSource(applicant, { issuer: "aeon-card" });
    const preview = await applicant.post(`/card-sources/${source.id}/statement-previews`, statementForm(bytes));
    expect(preview).toMatchObject({ newCount: 2, lines, skipped: expect.arrayContaining(skipped) });
    expect(await linesOf(applicant)).toEqual([]);

    expect(await importInto(applicant, source, bytes)).toEqual(preview);
    expect(await linesOf(applicant)).toMatchObject(lines.toReversed());
    expect((await applicant.get("/card-sources")).items).toMatchObject([
      { label: "AEON Card", lastSyncAt: expect.any(String) },
    ]);
    const { db } = backend.context;
    const stored = [await db.select().from(cardLines), await db.select().from(cardSources), backend.logLines];
    expect(JSON.stringify(stored)).not.toContain("ミホンカイイン");
  });

  test("known fault 21: two identical fares on one day are two lines", async () => {
    const { applicant } = await backend.addCompany();
    await importInto(applicant, await addSource(applicant), plainStatement(FARE, FARE));
    expect(await linesOf(applicant)).toMatchObject([{ amountYen: 178 }, { amountYen: 178 }]);
  });

  test("known fault 21: identical fares in two files are told apart by the balance", async () => {
    const { applicant } = await backend.addCompany();
    const source = await addSource(applicant);
    for (const balance of [822, 644]) await importInto(applicant, source, `日付,内容,金額,残高\n${FARE},${balance}`);
    expect(await linesOf(applicant)).toHaveLength(2);
  });

  test("known fault 20: a statement imported twice gives no line twice, and matched lines stay matched", async () => {
    const { applicant } = await backend.addCompany();
    const source = await addSource(applicant);
    const file = plainStatement(FARE, FARE);
    await Promise.all([importInto(applicant, source, file), importInto(applicant, source, file)]);
    const [matched, other] = await linesOf(applicant);
    await applicant.post("/items", { cardLineId: matched.id });

    expect(await importInto(applicant, source, file)).toMatchObject({ newCount: 0, knownCount: 2 });
    expect(await linesOf(applicant)).toEqual([other]);
    expect(await importInto(applicant, source, plainStatement(FARE, FARE, FARE))).toMatchObject({ newCount: 1 });
  });

  test("known fault 20: a source that is deleted and added again still knows what was claimed", async () => {
    const { applicant } = await backend.addCompany();
    const source = await addSource(applicant);
    await importInto(applicant, source, plainStatement(FARE));
    await applicant.post("/items", { cardLineId: (await linesOf(applicant))[0].id });
    await importInto(applicant, source, plainStatement("2025/03/11,喫茶ミナモ,580"));

    await applicant.delete(`/card-sources/${source.id}`);
    expect([await linesOf(applicant), (await applicant.get("/card-sources")).items]).toEqual([[], []]);
    expect(await importInto(applicant, await addSource(applicant), plainStatement(FARE))).toMatchObject({
      newCount: 0,
    });
  });

  test("known fault 20: one statement imported into two sources, even at once, gives each line once", async () => {
    const { applicant, colleague } = await backend.addCompany();
    const sources = [await addSource(applicant), await addSource(applicant, { issuer: "diners" })];
    await Promise.all(sources.map((source) => importInto(applicant, source, plainStatement(FARE, FARE))));
    expect(await linesOf(applicant)).toHaveLength(2);
    const longer = plainStatement(FARE, FARE, FARE);
    expect(await importInto(applicant, await addSource(applicant), longer)).toMatchObject({
      newCount: 1,
      knownCount: 2,
    });
    expect(await importInto(colleague, await addSource(colleague), longer)).toMatchObject({ newCount: 3 });
  });

  test("known fault 20: a card that is linked both by file and by consent offers each line once", async () => {
    const { applicant, colleague } = await backend.addCompany();
    await linkByConsent(applicant, { issuer: "mobile-suica" });
    const fed = await linesOf(applicant);
    const file = plainStatement(...fed.map((line) => [line.date, line.description, line.amountYen].join()));
    expect(await importInto(applicant, await addSource(applicant), file)).toMatchObject({ newCount: 0 });

    await importInto(colleague, await addSource(colleague), file);
    await linkByConsent(colleague, { issuer: "mobile-suica" });
    expect(await linesOf(colleague)).toHaveLength(fed.length);
    expect(await linesOf(colleague, "dismissed")).toHaveLength(fed.length);
  });

  test("a bad file, a large one and an unlinked source are refused with the cause", async () => {
    const { applicant } = await backend.addCompany();
    const { id } = await addSource(applicant);
    const send = (file) => applicant.refusal("POST", `/card-sources/${id}/statements`, statementForm(file));
    expect(await send("日付,内容\n2025/03/10,喫茶ミナモ")).toBe("400 statement_no_amount_column");
    expect(await send(Buffer.alloc(MAX_STATEMENT_BYTES + 1, "a"))).toBe("413 statement_too_large");
    const yearZero = plainStatement("0000-01-01T00:00:00Z,喫茶ミナモ,580");
    expect(await importInto(applicant, { id }, yearZero)).toMatchObject({ newCount: 0, unreadableCount: 1 });
    await applicant.post(`/card-sources/${id}/unlink`);
    expect(await send(plainStatement(FARE))).toBe("409 source_unlinked");
  });
});

describe("card lines", () => {
  test("acceptance check 11: a matched line leaves the list and cannot be matched again", async () => {
    const company = await backend.addCompany();
    const { applicant } = company;
    const line = await importedLine(applicant);
    const match = () => applicant.send("POST", "/items", { cardLineId: line.id });
    const [won, lost] = (await Promise.all([match(), match()])).sort((a, b) => a.status - b.status);

    expect(won.body).toMatchObject({ date: PAST_DAY, amountYen: 3300, cardLine: { description: "キッサコモレビ" } });
    expect([lost.status, lost.body.code]).toEqual([409, "card_line_in_use"]);
    expect(await linesOf(applicant)).toEqual([]);
    const receiptId = (await confirmedReceipt(company)).id;
    expect(await applicant.refusal("POST", `/card-lines/${line.id}/receipt`, { receiptId })).toBe(
      "409 card_line_in_use",
    );

    await applicant.delete(`/items/${won.body.id}`);
    expect(await linesOf(applicant)).toMatchObject([{ id: line.id, itemId: null }]);
  });

  test("several become items at once, or none does; a refund cannot be claimed and a top-up is no line", async () => {
    const { applicant, categories } = await backend.addCompany();
    const file = plainStatement(FARE, FARE, "2025/03/01,返品,-500", "2025/03/01,オートチャージ,3000");
    await importInto(applicant, await addSource(applicant), file);
    const lineIds = (await linesOf(applicant)).map(({ id }) => id);
    expect(lineIds).toHaveLength(3);
    expect(await applicant.refusal("POST", "/card-lines/items", { lineIds })).toBe("400 card_line_not_claimable");
    expect(await linesOf(applicant)).toHaveLength(3);

    const categoryId = categories[0].id;
    await applicant.post("/card-lines/items", { lineIds: lineIds.slice(0, 2), categoryId, purpose });
    const expense = { payee: "霧ヶ原 → 風見台", amountYen: 178, categoryId, purpose };
    expect((await applicant.get("/unclaimed")).items).toMatchObject([expense, expense]);
  });

  test("an item claims no more than its line", async () => {
    const { applicant } = await backend.addCompany();
    const cardLineId = (await importedLine(applicant)).id;
    expect(await applicant.refusal("POST", "/items", { cardLineId, amountYen: 3301 })).toBe(
      "400 amount_over_card_line",
    );
    const item = await applicant.post("/items", { cardLineId, amountYen: 3000 });
    expect(await applicant.refusal("PATCH", `/items/${item.id}`, { amountYen: 3301 })).toBe(
      "400 amount_over_card_line",
    );
  });

  test("receipts are suggested by amount, then date, and one takes one line", async () => {
    const company = await backend.addCompany();
    const { applicant } = company;
    const otherAmount = await confirmedReceipt(company, { amountYen: 900 });
    const earlier = await confirmedReceipt(company, { date: "2025-03-07" });
    const exact = await confirmedReceipt(company);
    await confirmedReceipt(company, { date: "2025-02-10" });
    await confirmedReceipt(company, {}, company.colleague);
    const [line, second] = [await importedLine(applicant), await importedLine(applicant, `${PAST_DAY},書店,3300`)];
    const suggested = async ({ id }) =>
      (await applicant.get(`/card-lines/${id}`)).suggestions.map((one) => one.receiptId);
    expect(line.hasLikelyReceipt).toBe(true);
    expect(await suggested(line)).toEqual([exact.id, earlier.id, otherAmount.id]);

    const { itemId } = await applicant.post(`/card-lines/${line.id}/receipt`, { receiptId: exact.id });
    expect(await applicant.get(`/items/${itemId}`)).toMatchObject({ receiptId: exact.id, cardLineId: line.id });
    expect(await suggested(second)).toEqual([earlier.id, otherAmount.id]);
    expect(await applicant.refusal("POST", `/card-lines/${second.id}/receipt`, { receiptId: exact.id })).toBe(
      "409 receipt_has_card_line",
    );
  });

  test("a line whose receipt was already submitted says so, and the claim stays frozen", async () => {
    const company = await backend.addCompany();
    const { receiptId } = (await submittedClaim(company)).items[0];
    const { id } = await importedLine(company.applicant);
    expect((await company.applicant.get(`/card-lines/${id}`)).suggestions).toMatchObject([
      { receiptId, submitted: true },
    ]);
    expect(await company.applicant.refusal("POST", `/card-lines/${id}/receipt`, { receiptId })).toBe(
      "409 claim_frozen",
    );
  });

  test("a company card's items count in the total and are not reimbursed", async () => {
    const company = await backend.addCompany();
    const { applicant } = company;
    const withReceipt = await addItem(company, { receiptId: (await confirmedReceipt(company)).id });
    const line = await importedLine(applicant, FARE, { paidBy: "company" });
    const fromLine = await applicant.post("/items", { cardLineId: line.id });
    const claim = await draftClaim(applicant, [withReceipt, fromLine, await addItem(company)]);
    const { id } = await importedLine(applicant, undefined, { paidBy: "company" });
    await applicant.post(`/card-lines/${id}/receipt`, { receiptId: withReceipt.receiptId });

    expect(await applicant.get(`/claims/${claim.id}`)).toMatchObject({ totalYen: 3300 + 178 + 420, reimburseYen: 420 });
    for (const path of [`/items/${fromLine.id}`, `/receipts/${withReceipt.receiptId}`]) {
      expect(await applicant.refusal("PATCH", path, { paidBy: "employee" })).toBe("400 paid_by_company_card");
    }
  });

  test("a company card's line cannot swallow the part of a receipt that the employee paid", async () => {
    const company = await backend.addCompany();
    const { applicant } = company;
    const { id, receiptId } = await addItem(company, { receiptId: (await confirmedReceipt(company)).id });
    const link = `/card-lines/${(await importedLine(applicant, FARE, { paidBy: "company" })).id}/receipt`;
    expect(await applicant.refusal("POST", link, { receiptId })).toBe("400 amount_over_company_card");
    await applicant.patch(`/items/${id}`, { amountYen: 178 });
    await applicant.post(link, { receiptId });
    expect(await applicant.get(`/items/${id}`)).toMatchObject({ amountYen: 178, paidBy: "company" });
  });

  test("a company card's item that its receipt later takes above the line cannot be submitted", async () => {
    const company = await backend.addCompany();
    const { applicant } = company;
    const receipt = await capture(applicant, { provisional: { date: PAST_DAY, amountYen: 178 } });
    const cardLineId = (await importedLine(applicant, FARE, { paidBy: "company" })).id;
    const item = await addItem(company, { receiptId: receipt.id, cardLineId });
    const { id } = await submittedClaim(company, [item]);
    await confirm(company, receipt.id);
    expect((await applicant.get(`/claims/${id}`)).totalYen).toBe(178);

    await applicant.post(`/claims/${id}/withdraw`);
    expect(await applicant.patch(`/items/${item.id}`, { purpose })).toMatchObject({
      problems: [{ path: "amountYen", code: "amount_over_company_card" }],
    });
    expect(await applicant.refusal("POST", `/claims/${id}/submit`)).toBe("400 claim_incomplete");
    await applicant.patch(`/items/${item.id}`, { amountYen: 178 });
    expect(await applicant.post(`/claims/${id}/submit`)).toMatchObject({ totalYen: 178, reimburseYen: 0 });
  });

  test("a dismissed line stays dismissed through an import, and can be brought back", async () => {
    const { applicant } = await backend.addCompany();
    const { id, sourceId } = await importedLine(applicant, FARE);
    await applicant.patch("/card-lines", { lineIds: [id], dismissed: true });
    await importInto(applicant, { id: sourceId }, plainStatement(FARE));
    expect([await linesOf(applicant), await linesOf(applicant, "dismissed")]).toMatchObject([[], [{ id }]]);
    await applicant.patch("/card-lines", { lineIds: [id], dismissed: false });
    expect(await linesOf(applicant)).toMatchObject([{ id }]);
  });

  test("lines are private until claimed, and then the approver sees only the one on the item", async () => {
    const company = await backend.addCompany();
    const line = await importedLine(company.applicant);
    expect([await linesOf(company.admin), await linesOf(company.approver)]).toEqual([[], []]);
    expect(await company.colleague.refusal("POST", "/items", { cardLineId: line.id })).toBe("404 not_found");
    const claim = await submittedClaim(company, [await addItem(company, { cardLineId: line.id })]);
    expect((await company.approver.get(`/claims/${claim.id}`)).items[0].cardLine).toEqual({
      date: PAST_DAY,
      description: "キッサコモレビ",
      amountYen: 3300,
    });
  });
});
