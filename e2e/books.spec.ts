import { unzipSync } from "fflate";
import { readFile } from "node:fs/promises";

import { csvRows, exportedClaim } from "../backend/test/books-steps";
import { addItem, approvedClaim, capture, confirmedReceipt } from "../backend/test/steps";
import { expect, screenshot, test } from "./support/fixtures";

const button = (page, name) => page.getByRole("button", { name, exact: true });

async function downloaded(page, buttonName) {
  const [download] = await Promise.all([page.waitForEvent("download"), button(page, buttonName).click()]);
  return readFile(await download.path());
}

async function openAdmin(open, company, row) {
  const page = await open("web", company.admin);
  await page.goto("/web/admin");
  await page.getByRole("button", { name: row }).click();
  return page;
}

test("acceptance check 9: April's journal has a row for each item, and its claims become exported", async ({
  open,
  company,
}) => {
  const receipt = await confirmedReceipt(company, { date: "2025-04-10", taxRate: 8 });
  const [first, second] = company.categories;
  const items = [
    await addItem(company, { receiptId: receipt.id }),
    await addItem(company, { date: "2025-04-20", categoryId: second.id }),
  ];
  const april = await approvedClaim(company, items, {
    title: "4月の経費",
    periodFrom: "2025-04-01",
    periodTo: "2025-04-30",
  });
  const march = await approvedClaim(company);

  const page = await openAdmin(open, company, /^Export/);
  await button(page, "New export").click();
  await page.route("**/exports/preview?*", (route) => route.abort());
  await page.getByLabel("From", { exact: true }).fill("2025-04-01");
  await expect(page.getByText("This could not be loaded")).toBeVisible();
  await expect(button(page, "Export")).toBeDisabled();
  await page.unrouteAll();
  await page.getByLabel("To", { exact: true }).fill("2025-04-30");
  await expect(page.getByText("1 claim, 2 items")).toBeVisible();
  await expect(page.getByText("1 older approved claim (¥3,300) would be left behind")).toBeVisible();
  await screenshot(page, "export-new");
  await button(page, "Export").click();

  expect(csvRows(await downloaded(page, "Download"))).toMatchObject([
    { debit_account_code: first.accountCode, tax_rate: "8", amount: "3300" },
    { debit_account_code: second.accountCode, tax_rate: String(second.taxRate), amount: "420" },
  ]);
  await screenshot(page, "export-done");
  await button(page, "Back").click();
  await expect(page.getByRole("button", { name: /Apr 1, 2025 – Apr 30, 2025.*Done/ })).toBeVisible();
  await screenshot(page, "exports");
  const statuses = [april, march].map(async ({ id }) => (await company.applicant.get(`/claims/${id}`)).status);
  expect(await Promise.all(statuses)).toEqual(["exported", "approved"]);
});

test("the admin downloads what is owed, plans and records a payment that the applicant sees, and takes it back", async ({
  open,
  company,
}) => {
  const claim = await exportedClaim(company);
  const { colleague } = company;
  await exportedClaim(company, [await addItem(company, {}, colleague)], { owner: colleague });

  const page = await openAdmin(open, company, /^Reimbursement/);
  await expect(page.getByText("¥3,720")).toBeVisible();
  expect(csvRows(await downloaded(page, "Download with bank details")).map(({ amount }) => amount)).toEqual([
    "3300",
    "420",
  ]);
  async function record(action, date) {
    await page.getByRole("checkbox", { name: /佐藤 花子/ }).click();
    await screenshot(page, "reimbursements");
    await button(page, "Record payment").click();
    await page.getByRole("radio", { name: action }).click();
    await page.getByLabel("Date", { exact: true }).fill(date);
    await screenshot(page, "payment");
    await button(page, "Record").click();
  }
  await record("Planned date", "2025-04-25");
  await expect(page.getByText("Planned for Apr 25, 2025")).toBeVisible();
  await record("Paid", "2025-04-24");
  await expect(page.getByRole("checkbox", { name: /佐藤 花子/ })).toBeHidden();
  await expect(page.getByRole("checkbox", { name: /田中 健/ })).toBeVisible();

  const applicant = await open("phone", company.applicant);
  await applicant.goto(`/phone/claims/${claim.id}`);
  await expect(applicant.getByText(/Apr 24, 2025/)).toBeVisible();

  await page.getByRole("radio", { name: "Payment history" }).click();
  await screenshot(page, "payment-history");
  await page.getByRole("button", { name: /佐藤 花子.*Apr 24, 2025/s }).click();
  await screenshot(page, "payment-undo");
  await button(page, "Take back").click();
  await expect(page.getByText("No payment is recorded")).toBeVisible();
  await page.getByRole("radio", { name: "To pay" }).click();
  await expect(page.getByText("¥3,720")).toBeVisible();
});

test("the admin searches receipts, and downloads the result", async ({ open, company }) => {
  const wanted = await confirmedReceipt(company);
  await confirmedReceipt(company, { amountYen: 980 });
  await confirmedReceipt(company, { payee: "みなも文具店" });
  await capture(company.applicant);

  const page = await openAdmin(open, company, /^Search receipts/);
  const results = page.getByRole("button", { name: /佐藤 花子/ });
  await expect(results).toHaveCount(4);
  await screenshot(page, "evidence");
  await page.getByLabel("From date").fill("2025-03-01");
  await page.getByLabel("Lowest").fill("１，０００");
  await page.getByLabel("Payee").pressSequentially("こもれび\n");
  await expect(results).toHaveText([/喫茶こもれび.*¥3,300.*Late entry/]);
  const paths = Object.keys(unzipSync(await downloaded(page, "Download (zip)")));
  expect(paths.filter((path) => path.startsWith("images/"))).toEqual([`images/${wanted.id}-1.jpeg`]);

  await button(page, "Clear").click();
  await page.getByRole("switch", { name: "Only receipts with no amount" }).click();
  await button(page, "Search").click();
  await expect(results).toHaveText([/No amount/]);
});

test("Verify passes, and then names an image with a flipped byte", async ({ open, company, backend }) => {
  const receipt = await capture(company.applicant);
  const page = await openAdmin(open, company, /^Verify/);
  await button(page, "Verify now").click();
  await expect(page.getByText("Nothing was altered or is missing")).toBeVisible();

  backend.files.stored.get(receipt.imageKey)[100] ^= 1;
  await button(page, "Verify now").click();
  await expect(page.getByText("A receipt image was altered")).toBeVisible();
  await expect(page.getByText(receipt.id)).toBeVisible();
  await screenshot(page, "verify");
});
