import { describe, expect, test } from "vitest";

import { fileForm } from "./client";
import {
  addItem,
  approve,
  approvedClaim,
  capture,
  confirm,
  confirmedReceipt,
  draftClaim,
  inboxOf,
  PAST_DAY,
  photo,
  submittedClaim,
} from "./steps";
import { useBackend } from "./use-backend";

const backend = useBackend();

const decide = (person, claim, body = { action: "approve" }) =>
  person.refusal("POST", `/claims/${claim.id}/decisions`, { version: claim.version, ...body });

describe("items", () => {
  test.each([
    ["３，３００円", 3300],
    ["¥3,300", 3300],
    [10_000_000, 10_000_000],
    [0, "amount_out_of_range"],
    [-5, "amount_out_of_range"],
    [10_000_001, "amount_out_of_range"],
    [12.5, "amount_invalid"],
    ["3,30", "amount_invalid"],
  ])("the amount %s gives %s", async (amountYen, expected) => {
    const applicant = await backend.signIn("applicant@example.org");
    const { body } = await applicant.send("POST", "/items", { date: PAST_DAY, amountYen });
    expect(body.amountYen ?? body.issues[0].code).toBe(expected);
  });

  test("known fault 9: at 00:30 in Japan the 1st is today, and the 2nd is not", async () => {
    const company = await backend.addCompany();
    backend.setClock("2025-03-31T15:30:00Z");
    expect((await addItem(company, { date: "2025-04-01" })).date).toBe("2025-04-01");
    expect(await company.applicant.refusal("POST", "/items", { date: "2025-04-02", amountYen: 1 })).toBe(
      "400 date_in_future",
    );
  });

  test("a receipt backs one item, even when two ask at once", async () => {
    const company = await backend.addCompany();
    const { id } = await confirmedReceipt(company);
    const replies = await Promise.all([1, 2].map(() => company.applicant.send("POST", "/items", { receiptId: id })));
    expect(replies.map(({ status }) => status).sort()).toEqual([201, 409]);
  });

  test("an expense sent again under its id is one item, with the later values", async () => {
    const company = await backend.addCompany();
    const id = crypto.randomUUID();
    await addItem(company, { id, amountYen: 420 });
    await addItem(company, { id, amountYen: 480 });
    await expect(addItem(company, { id }, company.colleague)).rejects.toThrow("not_found");
    expect((await company.applicant.get("/unclaimed")).items).toMatchObject([{ itemId: id, amountYen: 480 }]);
  });

  test("an item follows its receipt until its owner sets another amount", async () => {
    const company = await backend.addCompany();
    const receipts = [
      await capture(company.applicant, { provisional: { amountYen: 3000 } }),
      await capture(company.applicant),
    ];
    const follower = await addItem(company, { receiptId: receipts[0].id });
    const own = await addItem(company, { receiptId: receipts[1].id, amountYen: 1100 });
    const claim = await draftClaim(company.applicant, [follower, own]);
    expect(claim.totalYen).toBe(4100);

    for (const { id } of receipts) await confirm(company, id);
    expect(await company.applicant.get(`/items/${follower.id}`)).toMatchObject({ amountYen: 3300, date: PAST_DAY });
    expect(await company.applicant.get(`/items/${own.id}`)).toMatchObject({
      amountYen: 1100,
      taxLines: [{ rate: 10, grossYen: 1100, taxYen: 100 }],
    });
    expect((await company.applicant.get(`/claims/${claim.id}`)).totalYen).toBe(4400);
    expect(await company.applicant.refusal("PATCH", `/items/${own.id}`, { amountYen: 3301 })).toBe(
      "400 amount_over_receipt",
    );
  });

  test("another person's receipt, item or category cannot be used", async () => {
    const [company, other] = [await backend.addCompany(), await backend.addCompany()];
    const receipt = await confirmedReceipt(company);
    const item = await addItem(company);
    const head = { title: "x", periodFrom: PAST_DAY, periodTo: PAST_DAY };
    for (const stranger of [company.colleague, company.admin, other.applicant]) {
      expect(await stranger.refusal("POST", "/items", { receiptId: receipt.id })).toBe("404 not_found");
      expect(await stranger.refusal("POST", "/claims", { ...head, itemIds: [item.id] })).toBe("404 not_found");
      expect(await stranger.refusal("POST", "/claims", { ...head, receiptIds: [receipt.id] })).toBe("404 not_found");
    }
    expect(await company.applicant.refusal("PATCH", `/items/${item.id}`, { categoryId: other.categories[0].id })).toBe(
      "400 category_unavailable",
    );
  });
});

describe("drafts", () => {
  test("acceptance check 4: submission names each item that lacks a category or a purpose", async () => {
    const company = await backend.addCompany();
    const uncategorised = await addItem(company, { categoryId: null });
    const terse = await addItem(company, { purpose: " 𠮷𠮷𠮷𠮷𠮷𠮷𠮷𠮷𠮷 " });
    const claim = await draftClaim(company.applicant, [uncategorised, terse, await addItem(company)]);
    const { status, body } = await company.applicant.send("POST", `/claims/${claim.id}/submit`);
    expect(status).toBe(400);
    expect(body.issues.map(({ path }) => path)).toEqual([
      `items.${uncategorised.id}.categoryId`,
      `items.${terse.id}.purpose`,
    ]);
    expect((await company.applicant.get(`/claims/${claim.id}`)).status).toBe("draft");
  });

  test("an empty claim and a reversed period are refused", async () => {
    const { applicant } = await backend.addCompany();
    const claim = await draftClaim(applicant, []);
    expect(await applicant.refusal("POST", `/claims/${claim.id}/submit`)).toBe("400 claim_empty");
    expect(await applicant.refusal("PATCH", `/claims/${claim.id}`, { periodTo: "2025-02-28" })).toBe(
      "400 period_reversed",
    );
  });

  test("totals follow the items, and company-card items are not reimbursed", async () => {
    const company = await backend.addCompany();
    const { applicant } = company;
    const items = [
      await addItem(company, { amountYen: 1000, date: "2025-02-01" }),
      await addItem(company, { amountYen: 200, paidBy: "company" }),
    ];
    const claim = await draftClaim(applicant, items);
    expect(claim).toMatchObject({ totalYen: 1200, reimburseYen: 1000, itemCount: 2 });
    expect(claim.items[0].warnings).toEqual(["no_receipt", "outside_period"]);

    await applicant.delete(`/items/${items[0].id}`);
    expect(await applicant.get(`/claims/${claim.id}`)).toMatchObject({ totalYen: 200, reimburseYen: 0, itemCount: 1 });
    expect(await applicant.refusal("PATCH", `/claims/${claim.id}`, { title: "x", version: claim.version })).toBe(
      "409 stale_version",
    );
    await expect(draftClaim(applicant, [items[1]])).rejects.toThrow("item_in_other_claim");
  });

  test("claim all unclaimed fills in title, period and items, and deleting the draft frees them", async () => {
    const company = await backend.addCompany();
    const { applicant } = company;
    await approvedClaim(company);
    await confirmedReceipt(company, { date: "2025-04-02", amountYen: 500 });
    await addItem(company);
    expect(await applicant.get("/home")).toMatchObject({ unclaimedCount: 2, unclaimedYen: 920 });

    const claim = await applicant.post("/unclaimed/claim");
    expect(claim).toMatchObject({
      title: "Expenses, Mar 2025 – Apr 2025",
      periodFrom: "2025-03-01",
      periodTo: "2025-04-30",
      totalYen: 920,
    });
    expect(claim.items.map(({ problems }) => problems)).toEqual([[], []]);
    expect(await applicant.get("/home")).toMatchObject({ unclaimedCount: 0, unclaimedYen: 0, draftClaims: 1 });
    expect(await applicant.refusal("POST", "/unclaimed/claim")).toBe("409 nothing_unclaimed");

    await applicant.delete(`/claims/${claim.id}`);
    expect((await applicant.get("/unclaimed")).items.map(({ amountYen }) => amountYen)).toEqual([420, 500]);
  });
});

describe("approval", () => {
  test("approval books the receipts as evidence and tells the owner", async () => {
    const company = await backend.addCompany();
    backend.setClock("2025-04-01T03:00:00Z");
    const claim = await approvedClaim(company);
    expect(claim).toMatchObject({ status: "approved", canDecide: false });
    expect(claim.items[0].receipt.evidenceUntil).toBe("2036-05-31");
    expect(await inboxOf(company.approver)).toEqual(["claim_waiting"]);
    expect(await inboxOf(company.applicant)).toEqual(["claim_approved"]);
    await company.applicant.post("/notifications/read");
    expect((await company.applicant.get("/home")).unreadNotifications).toBe(0);
    expect((await company.approver.get("/home")).unreadNotifications).toBe(1);
  });

  test("acceptance check 5: a rejected claim shows its reason, and is edited and resubmitted", async () => {
    const company = await backend.addCompany();
    const { applicant, approver } = company;
    const claim = await submittedClaim(company);
    expect(await decide(approver, claim, { action: "reject", reason: " nope " })).toBe("400 invalid_request");
    await approver.post(`/claims/${claim.id}/decisions`, {
      action: "reject",
      reason: "wrong period",
      version: claim.version,
    });
    expect(await applicant.get(`/claims/${claim.id}`)).toMatchObject({
      status: "rejected",
      rejectionReason: "wrong period",
    });
    expect((await applicant.get("/home")).returnedClaims).toBe(1);

    await applicant.patch(`/claims/${claim.id}`, { periodTo: "2025/3/15" });
    expect(await applicant.post(`/claims/${claim.id}/submit`)).toMatchObject({
      status: "submitted",
      step: 1,
      periodTo: "2025-03-15",
    });
  });

  test("a receipt added to a returned claim is hidden from its approver until it is submitted", async () => {
    const company = await backend.addCompany();
    const { applicant, approver } = company;
    const { id, version } = await submittedClaim(company);
    await approver.post(`/claims/${id}/decisions`, { action: "reject", reason: "wrong period", version });
    const added = await addItem(company, { receiptId: (await confirmedReceipt(company)).id });
    await applicant.patch(`/claims/${id}`, { receiptIds: [added.receiptId] });
    for (const path of [`/claims/${id}`, `/receipts/${added.receiptId}`])
      expect(await approver.refusal("GET", path)).toBe("404 not_found");
    await applicant.post(`/claims/${id}/submit`);
    expect((await approver.get(`/claims/${id}`)).itemCount).toBe(2);
  });

  test("acceptance check 6: on a two-step route the first approval passes the claim on", async () => {
    const company = await backend.addCompany();
    const { admin, approver, approver2 } = company;
    await admin.put("/company/route", { approverIds: [approver.id, approver2.id] });
    const claim = await submittedClaim(company);
    expect((await approver2.get("/approvals")).items).toEqual([]);
    expect(await decide(approver2, claim)).toBe("403 not_your_step");

    await admin.put("/company/route", { approverIds: [approver.id] });
    const passed = await approve(approver, claim);
    expect(passed).toMatchObject({ status: "submitted", step: 2 });
    expect((await approver.get("/approvals")).items).toEqual([]);
    expect((await approver2.get("/approvals")).items.map(({ id }) => id)).toEqual([claim.id]);
    expect(await decide(approver, passed)).toBe("403 not_your_step");
    expect((await approve(approver2, passed)).status).toBe("approved");
  });

  test("a route takes only different, active deciders of the company", async () => {
    const [{ admin, approver, applicant }, other] = [await backend.addCompany(), await backend.addCompany()];
    for (const approverIds of [[applicant.id], [approver.id, approver.id], [other.approver.id]]) {
      expect(await admin.refusal("PUT", "/company/route", { approverIds })).toBe("400 approver_invalid");
    }
  });

  test("known fault 15: nobody approves their own claim or sets its status", async () => {
    const company = await backend.addCompany();
    const { admin, approver } = company;
    const claim = await submittedClaim(company, undefined, { owner: admin });
    expect(await decide(admin, claim)).toBe("403 own_claim");
    const draft = await draftClaim(admin, []);
    expect(await admin.refusal("PATCH", `/claims/${draft.id}`, { status: "approved" })).toBe("400 invalid_request");
    await expect(draftClaim(admin, [], { status: "approved" })).rejects.toThrow("400");
    expect((await submittedClaim(company, undefined, { owner: approver })).approverIds).toEqual([admin.id]);
  });

  test("known fault 16: of decisions and a withdrawal at once, one takes effect", async () => {
    const company = await backend.addCompany();
    const claim = await submittedClaim(company);
    const approval = () =>
      company.approver.send("POST", `/claims/${claim.id}/decisions`, { action: "approve", version: claim.version });
    const twice = await Promise.all([approval(), approval(), approval()]);
    expect(twice.map(({ status }) => status).sort()).toEqual([200, 409, 409]);
    expect((await company.applicant.get(`/claims/${claim.id}`)).decisions).toHaveLength(1);
    expect(await company.applicant.refusal("POST", `/claims/${claim.id}/withdraw`)).toBe("409 claim_not_submitted");
  });

  test("a submitted claim is frozen until it is withdrawn, and then its approver no longer sees it", async () => {
    const company = await backend.addCompany();
    const { applicant, approver } = company;
    const claim = await submittedClaim(company);
    const [item] = claim.items;
    expect(await applicant.refusal("PATCH", `/claims/${claim.id}`, { itemIds: [] })).toBe("409 claim_frozen");
    expect(await applicant.refusal("DELETE", `/claims/${claim.id}`)).toBe("409 claim_frozen");
    expect(await applicant.refusal("PATCH", `/items/${item.id}`, { amountYen: 1 })).toBe("409 claim_frozen");
    expect(await applicant.refusal("PATCH", `/receipts/${item.receiptId}`, { purpose: "x" })).toBe("409 claim_frozen");

    expect((await applicant.post(`/claims/${claim.id}/withdraw`)).status).toBe("draft");
    expect(await approver.refusal("GET", `/receipts/${item.receiptId}/image`)).toBe("404 not_found");
    expect((await approver.get("/notifications")).items[0].subject).toBeNull();
    await applicant.post(`/claims/${claim.id}/submit`);
    expect(await decide(approver, claim)).toBe("409 stale_version");
  });

  test("an inbox does not show the title of a claim that has gone to another approver", async () => {
    const company = await backend.addCompany();
    const { applicant, approver, approver2, admin } = company;
    const { id } = await submittedClaim(company, [await addItem(company)]);
    await applicant.post(`/claims/${id}/withdraw`);
    await admin.patch(`/users/${applicant.id}`, { approverId: approver2.id });
    await applicant.patch(`/claims/${id}`, { title: "異動後の申請" });
    await applicant.post(`/claims/${id}/submit`);
    const subjects = async (person) => (await person.get("/notifications")).items.map(({ subject }) => subject);
    expect([await subjects(approver), await subjects(approver2)]).toEqual([[null], ["異動後の申請"]]);
  });
});

describe("claiming before the operator confirms", () => {
  async function provisionalClaim(company) {
    const receipt = await capture(company.applicant, { provisional: { date: PAST_DAY, amountYen: 3300 } });
    return { receipt, claim: await submittedClaim(company, [await addItem(company, { receiptId: receipt.id })]) };
  }

  test("the final approval waits for the operator", async () => {
    const company = await backend.addCompany();
    const { receipt, claim } = await provisionalClaim(company);
    expect(claim).toMatchObject({ waitsForOperator: true, items: [{ warnings: ["provisional"] }] });
    expect(await decide(company.approver, claim)).toBe("409 receipts_unconfirmed");
    await confirm(company, receipt.id, { taxRate: 8 });
    expect(await inboxOf(company.approver)).toEqual(["claim_ready", "claim_waiting"]);
    expect(await approve(company.approver, claim)).toMatchObject({
      status: "approved",
      items: [{ taxRate: 8, warnings: [] }],
    });
  });

  test("a lower confirmed amount returns the claim, with the item put right", async () => {
    const company = await backend.addCompany();
    const { receipt, claim } = await provisionalClaim(company);
    await confirm(company, receipt.id, { amountYen: 3000 });
    const returned = await company.applicant.get(`/claims/${claim.id}`);
    expect(returned).toMatchObject({
      status: "rejected",
      totalYen: 3000,
      rejectionReason: expect.stringContaining("more than its confirmed receipt"),
    });
  });

  test("any other difference is flagged, and told to owner and admin", async () => {
    const company = await backend.addCompany();
    const { receipt, claim } = await provisionalClaim(company);
    await confirm(company, receipt.id, { amountYen: 3500 });
    expect(await company.applicant.get(`/claims/${claim.id}`)).toMatchObject({
      status: "submitted",
      totalYen: 3300,
      items: [{ warnings: ["differs"] }],
    });
    for (const person of [company.applicant, company.admin]) expect(await inboxOf(person)).toEqual(["receipt_differs"]);
    expect(await decide(company.approver, claim)).toBe("409 stale_version");
  });

  test("a correction downwards returns even an approved claim", async () => {
    const company = await backend.addCompany();
    const claim = await approvedClaim(company);
    const { receiptId } = claim.items[0];
    await company.applicant.post(`/receipts/${receiptId}/corrections`, { reason: "金額が違います" });
    await confirm(company, receiptId, { amountYen: 300 });
    expect(await company.applicant.get(`/claims/${claim.id}`)).toMatchObject({
      status: "rejected",
      items: [{ receipt: { evidenceUntil: null } }],
    });
  });
});

test("a decision on a claim whose receipt was retaken since it was shown is refused", async () => {
  const company = await backend.addCompany();
  const { id } = await capture(company.applicant, { provisional: { date: "2025-03-10", amountYen: 3300 } });
  const claim = await submittedClaim(company, [await addItem(company, { receiptId: id })]);
  await company.applicant.post(`/receipts/${id}/retakes`, fileForm("image", await photo()));
  await confirm(company, id);
  await expect(approve(company.approver, claim)).rejects.toThrow("stale_version");
});
