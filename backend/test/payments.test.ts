import { expect, test } from "vitest";

import { csvRows, exportedClaim, pay } from "./books-steps";
import { ask, settleClaims } from "./privacy/steps";
import { addItem, approvedClaim, confirm, inboxOf } from "./steps";
import { useBackend } from "./use-backend";

const backend = useBackend();

const owedFare = async (company, item = {}, owner = company.applicant) =>
  exportedClaim(company, [await addItem(company, item, owner)], { owner });
const owed = (company) => company.admin.get("/reimbursements");

test("each person is owed their exported claims, less what the company paid itself", async () => {
  const company = await backend.addCompany();
  await owedFare(company, { amountYen: 1000 });
  await exportedClaim(company, [await addItem(company), await addItem(company, { paidBy: "company" })]);
  await owedFare(company, { paidBy: "company" }, company.colleague);
  await approvedClaim(company, [await addItem(company)]);
  expect(await owed(company)).toMatchObject({
    totalYen: 1420,
    items: [{ displayName: "佐藤 花子", amountYen: 1420, hasBankDetails: false, claims: [{}, {}] }],
  });
});

test("the download has bank details in full, and the list none", async () => {
  const company = await backend.addCompany();
  await company.applicant.put("/me/bank-details", {
    bankName: "=あおば銀行",
    bankCode: "0123",
    branchName: "本店",
    branchCode: "001",
    accountType: "ordinary",
    accountNumber: "0045678",
    holderName: "サトウ ハナコ",
  });
  const claim = await owedFare(company);
  await owedFare(company, { amountYen: 900 }, company.colleague);

  expect(csvRows((await company.admin.send("GET", "/reimbursements/file")).bytes)).toMatchObject([
    { employee: "佐藤 花子", amount: "420", bank_name: "'=あおば銀行", account_number: "0045678", claim_ids: claim.id },
    { employee: "田中 健", amount: "900", account_number: "" },
  ]);
  const first = await company.admin.get("/reimbursements?limit=1");
  expect(first).toMatchObject({ totalYen: 1320, items: [{ hasBankDetails: true }] });
  expect(JSON.stringify(first)).not.toContain("45678");
  expect((await company.admin.get(`/reimbursements?cursor=${first.nextCursor}`)).items).toMatchObject([
    { amountYen: 900 },
  ]);
});

test("the applicant sees the dates of export, planned payment and payment", async () => {
  const company = await backend.addCompany();
  const claim = await owedFare(company);
  const seen = () => company.applicant.get(`/claims/${claim.id}`);
  await pay(company, [claim], { action: "plan", date: "2999-01-25" });
  expect(await seen()).toMatchObject({ exportedAt: expect.any(String), plannedPayOn: "2999-01-25", paidOn: null });
  await expect(pay(company, [claim], { date: "2999-01-25" })).rejects.toThrow("date_in_future");

  await pay(company, [claim]);
  expect(await seen()).toMatchObject({ status: "exported", paidOn: "2025-04-01", settledElsewhere: false });
  expect(await inboxOf(company.applicant)).toContain("claim_paid");
  expect(await owed(company)).toMatchObject({ totalYen: 0, items: [] });
});

test("a claim settled elsewhere is no longer owed", async () => {
  const company = await backend.addCompany();
  const claim = await owedFare(company);
  await pay(company, [claim], { action: "settleElsewhere" });
  expect(await company.applicant.get(`/claims/${claim.id}`)).toMatchObject({ settledElsewhere: true });
  expect((await owed(company)).items).toEqual([]);
});

test("a payment that names a claim that is not owed pays none", async () => {
  const company = await backend.addCompany();
  const claims = [await owedFare(company), await approvedClaim(company, [await addItem(company)])];
  await expect(pay(company, claims)).rejects.toThrow("claim_not_owed");
  expect((await owed(company)).totalYen).toBe(420);
});

test("known fault 16: pay clicked by two people has one effect, and the other gets 409", async () => {
  const company = await backend.addCompany();
  const body = { action: "pay", date: "2025-04-01", claimIds: [(await owedFare(company)).id] };
  const admins = [company.admin, await backend.addUser("admin", company.id)];
  const replies = await Promise.all(admins.map((admin) => admin.send("POST", "/payments", body)));
  expect(replies.map(({ status }) => status).sort()).toEqual([204, 409]);
  expect((await inboxOf(company.applicant)).filter((kind) => kind === "claim_paid")).toHaveLength(1);
});

test("a payment recorded by mistake is taken back once, and can then be recorded rightly", async () => {
  const company = await backend.addCompany();
  const { admin, applicant } = company;
  const claim = await owedFare(company);
  await pay(company, [claim], { action: "settleElsewhere" });
  expect((await admin.get("/payments")).items).toMatchObject([{ id: claim.id, paidOn: "2025-04-01" }]);

  await admin.delete(`/claims/${claim.id}/payment`);
  expect(await admin.refusal("DELETE", `/claims/${claim.id}/payment`)).toBe("409 claim_not_paid");
  expect(await applicant.get(`/claims/${claim.id}`)).toMatchObject({ paidOn: null, settledElsewhere: false });
  expect(await inboxOf(applicant)).toContain("payment_undone");
  expect([(await owed(company)).totalYen, (await admin.get("/payments")).items]).toEqual([420, []]);

  await pay(company, [claim], { date: "2025-04-02" });
  expect((await applicant.get(`/claims/${claim.id}`)).paidOn).toBe("2025-04-02");
});

test("undoing the payment of an unexported claim returns it, if its receipt was corrected downwards meanwhile", async () => {
  const company = await backend.addCompany();
  const { applicant, admin } = company;
  const [lowered, sound] = [await approvedClaim(company), await approvedClaim(company)];
  await settleClaims(company, await ask(applicant));
  const { receiptId } = lowered.items[0];
  await applicant.post(`/receipts/${receiptId}/corrections`, { reason: "金額が違います" });
  await confirm(company, receiptId, { amountYen: 300 });

  const statuses = () => Promise.all([lowered, sound].map(async ({ id }) => (await admin.get(`/claims/${id}`)).status));
  expect(await statuses()).toEqual(["approved", "approved"]);
  for (const { id } of [lowered, sound]) await admin.delete(`/claims/${id}/payment`);
  expect(await statuses()).toEqual(["rejected", "approved"]);
});
