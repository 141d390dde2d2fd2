import { describe, expect, test } from "vitest";

import { importedLine, linesOf } from "./card-steps";
import { addItem, confirmedReceipt, draftClaim, PAST_DAY, submittedClaim } from "./steps";
import { useBackend } from "./use-backend";

const backend = useBackend();

describe("editing an item", () => {
  test("takes the body that created it", async () => {
    const company = await backend.addCompany();
    const { applicant, categories } = company;
    const receiptId = (await confirmedReceipt(company)).id;
    const cardLineId = (await importedLine(applicant)).id;
    const body = { receiptId, cardLineId, date: PAST_DAY, amountYen: 3300, purpose: "打ち合わせ" };
    const { id } = await applicant.post("/items", body);
    const edit = { ...body, categoryId: categories[0].id };
    expect(await applicant.patch(`/items/${id}`, edit)).toMatchObject({ ...edit, problems: [] });
  });

  test("a receipt can be added, exchanged and taken off, and the claim follows", async () => {
    const company = await backend.addCompany();
    const { applicant } = company;
    const [first, second] = [await confirmedReceipt(company), await confirmedReceipt(company, { amountYen: 1100 })];
    const item = await addItem(company);
    const claim = await draftClaim(applicant, [item]);
    const edit = (body) => applicant.patch(`/items/${item.id}`, body);
    const unclaimed = async () => (await applicant.get("/unclaimed")).items.map(({ receiptId }) => receiptId);

    expect(await edit({ receiptId: first.id })).toMatchObject({ receiptId: first.id, amountYen: 420 });
    expect(await unclaimed()).toEqual([second.id]);
    await edit({ amountYen: 3300 });
    expect(await edit({ receiptId: second.id })).toMatchObject({ receiptId: second.id, amountYen: 1100 });
    expect(await applicant.get(`/claims/${claim.id}`)).toMatchObject({ totalYen: 1100 });
    expect(await unclaimed()).toEqual([first.id]);
    expect(await edit({ receiptId: null })).toMatchObject({ receiptId: null, amountYen: 1100 });
    expect(await unclaimed()).toHaveLength(2);
  });

  test("a receipt that is used or a colleague's is refused, as is any change once submitted", async () => {
    const company = await backend.addCompany();
    const { applicant, colleague } = company;
    const used = await addItem(company, { receiptId: (await confirmedReceipt(company)).id });
    const path = `/items/${(await addItem(company)).id}`;
    const theirs = await confirmedReceipt(company, {}, colleague);
    expect(await applicant.refusal("PATCH", path, { receiptId: used.receiptId })).toBe("409 receipt_in_use");
    expect(await applicant.refusal("PATCH", path, { receiptId: theirs.id })).toBe("404 not_found");
    await submittedClaim(company, [used]);
    expect(await applicant.refusal("PATCH", `/items/${used.id}`, { receiptId: null })).toBe("409 claim_frozen");
  });

  test("acceptance check 11: a line matched to an existing item leaves the list and cannot be matched again", async () => {
    const company = await backend.addCompany();
    const { applicant } = company;
    const line = await importedLine(applicant, undefined, { paidBy: "company" });
    const [item, other] = [await addItem(company), await addItem(company, { amountYen: 5000 })];
    const claim = await draftClaim(applicant, [item]);
    const match = ({ id }) => applicant.refusal("PATCH", `/items/${id}`, { cardLineId: line.id });

    expect(await match(other)).toMatch("amount_over_card_line");
    expect(await match(item)).toMatch("200");
    expect(await linesOf(applicant)).toEqual([]);
    expect(await applicant.get(`/claims/${claim.id}`)).toMatchObject({ totalYen: 420, reimburseYen: 0 });
    expect(await match(other)).toBe("409 card_line_in_use");

    await applicant.patch(`/items/${item.id}`, { cardLineId: null });
    expect(await linesOf(applicant)).toMatchObject([{ id: line.id }]);
  });
});

test("a receipt put on an item of a returned claim is hidden from its approver until it is submitted", async () => {
  const company = await backend.addCompany();
  const { applicant, approver } = company;
  const item = await addItem(company);
  const { id, version } = await submittedClaim(company, [item]);
  await approver.post(`/claims/${id}/decisions`, { action: "reject", reason: "領収書を付けてください", version });
  const receiptId = (await confirmedReceipt(company)).id;
  await applicant.patch(`/items/${item.id}`, { receiptId });
  expect(await approver.refusal("GET", `/receipts/${receiptId}`)).toBe("404 not_found");
  await applicant.post(`/claims/${id}/submit`);
  expect((await approver.get(`/receipts/${receiptId}`)).id).toBe(receiptId);
});
