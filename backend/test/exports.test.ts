import { sql } from "drizzle-orm";
import { expect, test, vi } from "vitest";

import { sha256 } from "../src/audit/chain";
import { exportJobs } from "../src/exports/service";
import { verifyCompany } from "../src/verify/verify-company";
import { csvRows, exportedRows, finishedExport, MARCH, runExport } from "./books-steps";
import { addItem, approvedClaim, confirm, confirmedReceipt, ENTRY, submittedClaim } from "./steps";
import { useBackend } from "./use-backend";

const backend = useBackend();

const APRIL = { from: "2025-04-01", to: "2025-04-30" };
const fare = async (company, periodTo = "2025-03-31", item = {}) =>
  approvedClaim(company, [await addItem(company, item)], { periodTo });
const statusOf = async (company, claim) => (await company.admin.get(`/claims/${claim.id}`)).status;
const fileOf = (company, job) => company.admin.send("GET", `/exports/${job.id}/file`);
const correction = { reason: "金額が違っています" };

test("acceptance check 9: April's journal has a row for each item, and its claims become exported", async () => {
  const company = await backend.addCompany();
  const taxLines = [
    { rate: 10, grossYen: 2200, taxYen: 200 },
    { rate: 8, grossYen: 1080, taxYen: 80 },
  ];
  const entry = { date: "2025-04-10", amountYen: 3280, taxLines, payeeRegNo: "T7000012050002" };
  const receipt = await confirmedReceipt(company, entry);
  const [category] = company.categories;
  const items = [await addItem(company, { receiptId: receipt.id }), await addItem(company, { date: "2025-04-20" })];
  const april = await approvedClaim(company, items, { periodTo: "2025-04-30" });
  const [may, undecided] = [
    await fare(company, "2025-05-01"),
    await submittedClaim(company, [await addItem(company)], { periodTo: "2025-04-30" }),
  ];

  const job = await runExport(company, APRIL);
  expect(job).toMatchObject({ state: "done", claimCount: 1, itemCount: 2, totalYen: 3700 });
  expect(await exportedRows(company, job)).toEqual([
    {
      date: "2025-04-10",
      debit_account: category.name,
      debit_account_code: category.accountCode,
      credit_account: "未払金",
      credit_account_code: (await company.admin.get("/company")).creditAccountCode,
      amount: "3280",
      tax_rate: "10",
      amount_10: "2200",
      tax_10: "200",
      amount_8: "1080",
      tax_8: "80",
      amount_0: "0",
      payee: "喫茶こもれび",
      registration_number: "T7000012050002",
      purpose: "",
      attendees: "",
      paid_by: "employee",
      employee: "佐藤 花子",
      employee_id: company.applicant.id,
      claim_id: april.id,
      item_id: items[0].id,
      receipt_id: receipt.id,
      flags: "",
    },
    expect.objectContaining({ amount: "420", tax_rate: String(category.taxRate), receipt_id: "", flags: "no_receipt" }),
  ]);
  expect(await Promise.all([april, may, undecided].map((claim) => statusOf(company, claim)))).toEqual([
    "exported",
    "approved",
    "submitted",
  ]);
});

test("an exported claim is read-only", async () => {
  const company = await backend.addCompany();
  const claim = await fare(company);
  await runExport(company);
  const attempts = [
    ["PATCH", `/claims/${claim.id}`, { title: "改ざん" }],
    ["DELETE", `/claims/${claim.id}`],
    ["POST", `/claims/${claim.id}/withdraw`],
    ["POST", `/claims/${claim.id}/submit`],
    ["PATCH", `/items/${claim.items[0].id}`, { amountYen: 1 }],
    ["DELETE", `/items/${claim.items[0].id}`],
  ];
  for (const attempt of attempts) expect((await company.applicant.send(...attempt)).status).toBe(409);
});

test("the generic format carries the claim, and the journal the company's credit account", async () => {
  const company = await backend.addCompany();
  await company.admin.patch("/company", { creditAccountName: "未払費用", creditAccountCode: "0321" });
  await fare(company);
  expect(await exportedRows(company, await runExport(company))).toMatchObject([
    { credit_account: "未払費用", credit_account_code: "0321" },
  ]);
  await fare(company, "2025-03-15", { paidBy: "company" });
  expect(await exportedRows(company, await runExport(company, { format: "csv_generic" }))).toMatchObject([
    { claim_title: "3月の経費", period_to: "2025-03-15", category: company.categories[0].name, paid_by: "company" },
  ]);
});

test("lines are flagged for an open correction and for an amount other than the receipt's", async () => {
  const company = await backend.addCompany();
  const [disputed, partly] = [await confirmedReceipt(company), await confirmedReceipt(company)];
  await approvedClaim(company, [
    await addItem(company, { receiptId: disputed.id }),
    await addItem(company, { receiptId: partly.id, amountYen: 1100 }),
  ]);
  await company.applicant.post(`/receipts/${disputed.id}/corrections`, correction);
  expect(await exportedRows(company, await runExport(company))).toMatchObject([
    { flags: "unconfirmed" },
    { flags: "amount_differs", amount: "1100", tax_10: "100" },
  ]);
});

test("the preview counts the range, and warns of older approved claims", async () => {
  const company = await backend.addCompany();
  await Promise.all(["2025-03-10", "2025-03-31", "2025-04-01", "2025-05-01"].map((day) => fare(company, day)));
  expect(await company.admin.get(`/exports/preview?${new URLSearchParams(APRIL)}`)).toEqual({
    claimCount: 1,
    itemCount: 1,
    totalYen: 420,
    older: { claimCount: 2, itemCount: 2, totalYen: 840, earliest: "2025-03-10" },
  });
  expect(await company.admin.refusal("POST", "/exports", { ...MARCH, from: "2025-04-01" })).toBe("400 invalid_request");
});

test("known fault 16: export clicked by two people has one effect, and the other gets 409", async () => {
  const company = await backend.addCompany();
  await fare(company);
  const admins = [company.admin, await backend.addUser("admin", company.id)];
  const replies = await Promise.all(admins.map((admin) => admin.send("POST", "/exports", MARCH)));
  expect(replies.map(({ status }) => status).sort()).toEqual([202, 409]);
  expect((await company.admin.get("/exports")).items).toHaveLength(1);
});

test("known fault 18: overlapping exports at once put each claim in exactly one file", async () => {
  const company = await backend.addCompany();
  const days = ["2025-03-05", "2025-03-12", "2025-03-19", "2025-03-26"];
  const claims = await Promise.all([...days, ...days].map((day) => fare(company, day)));
  const replies = await Promise.all(
    [...days, MARCH.to, MARCH.to].map((to) => company.admin.send("POST", "/exports", { ...MARCH, to })),
  );
  const jobs = await Promise.all(
    replies.filter(({ status }) => status !== 409).map(({ body }) => finishedExport(company, body.id)),
  );
  const rows = (await Promise.all(jobs.map((job) => exportedRows(company, job)))).flat();
  expect(rows.map((row) => row.claim_id).sort()).toEqual(claims.map(({ id }) => id).sort());
});

test.each(["csv_journal", "csv_generic"])(
  "known fault 19: %s is legible in Excel, and text stays text",
  async (format) => {
    const company = await backend.addCompany();
    const purposes = ["=1+1", "+81", "-1", "@SUM(A1)", "＝1+1", '1行目\n"2行目",'];
    const items = [];
    for (const purpose of purposes) {
      const { id } = await confirmedReceipt(company, { payee: "髙𠮷商店①〜" });
      items.push(await addItem(company, { receiptId: id, purpose }));
    }
    await approvedClaim(company, items);
    const { bytes, headers } = await fileOf(company, await runExport(company, { format }));

    expect(headers.get("content-type")).toBe("text/csv; charset=utf-8");
    expect([...bytes.subarray(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
    expect(bytes.toString().split("\r\n")).toHaveLength(purposes.length + 2);
    expect(csvRows(bytes).map(({ payee, purpose }) => [payee, purpose])).toEqual(
      ["'=1+1", "'+81", "'-1", "'@SUM(A1)", "'＝1+1", purposes[5]].map((purpose) => ["髙𠮷商店①〜", purpose]),
    );
  },
);

test("a failed export changes nothing, and can be made again", async () => {
  const company = await backend.addCompany();
  const claim = await fare(company);
  backend.files.failNext(1);
  const failed = await runExport(company);
  expect(failed).toMatchObject({ state: "failed", fileKey: null });
  expect(await company.admin.refusal("GET", `/exports/${failed.id}/file`)).toBe("409 export_failed");
  expect(await company.admin.get(`/claims/${claim.id}`)).toMatchObject({ status: "approved", version: claim.version });
  expect(await runExport(company)).toMatchObject({ state: "done", claimCount: 1 });
});

test("downloading again gives the same file, whatever has changed since", async () => {
  const company = await backend.addCompany();
  const claim = await approvedClaim(company);
  const { receiptId } = claim.items[0];
  const job = await runExport(company);
  await company.applicant.patch("/me", { displayName: "山本 花子" });
  await company.applicant.post(`/receipts/${receiptId}/corrections`, correction);
  await confirm(company, receiptId, { amountYen: 1000 });
  expect(sha256((await fileOf(company, job)).bytes)).toBe(job.sha256);
  expect(await statusOf(company, claim)).toBe("exported");
});

test("while the file is written others keep working, a correction waits, and a second run of the job is harmless", async () => {
  const company = await backend.addCompany();
  const claim = await approvedClaim(company);
  const { receiptId } = claim.items[0];
  const { put } = backend.files;
  let carryOn;
  const writing = new Promise((started) => {
    vi.spyOn(backend.files, "put").mockImplementationOnce(async (key, content) => {
      await new Promise((resolve) => started((carryOn = resolve) && undefined));
      return put(key, content);
    });
  });
  const { id } = await company.admin.post("/exports", MARCH);
  await writing;

  await company.applicant.post(`/receipts/${receiptId}/corrections`, correction);
  const lowered = { ...ENTRY, amountYen: 1000 };
  expect(await company.operator.refusal("PUT", `/operator/receipts/${receiptId}`, lowered)).toBe(
    "409 claim_being_exported",
  );
  await exportJobs[0].run(backend.context, { exportId: id });
  const job = await finishedExport(company, id);
  carryOn();

  const keys = () => [...backend.files.stored.keys()].filter((key) => key.includes(id));
  await vi.waitFor(() => expect(backend.files.put).toHaveResolvedTimes(2), 30_000);
  await vi.waitFor(() => expect(keys()).toEqual([job.fileKey]), 30_000);
  vi.restoreAllMocks();
  expect(await company.admin.get(`/claims/${claim.id}`)).toMatchObject({
    status: "exported",
    version: claim.version + 1,
  });
  expect((await verifyCompany(backend.context, company.id)).findings).toEqual([]);
});

test("an export of several pieces holds every item once", async () => {
  const company = await backend.addCompany();
  const claims = await Promise.all([1, 2, 3].map(() => fare(company)));
  await backend.context.db.execute(sql`
    insert into items (company_id, owner_id, claim_id, date, amount_yen, created_at)
    select company_id, owner_id, claim_id, date, 1, created_at from items, generate_series(1, 499) where company_id = ${company.id}`);
  await backend.context.db.execute(sql`update claims set item_count = 500 where company_id = ${company.id}`);
  await fare(company, "2025-03-01");

  const rows = await exportedRows(company, await runExport(company));
  expect([rows.length, new Set(rows.map((row) => row.item_id)).size]).toEqual([1501, 1501]);
  for (const claim of claims) expect(await statusOf(company, claim)).toBe("exported");
});
