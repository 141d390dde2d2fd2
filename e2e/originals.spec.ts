import { exportedRows, mismatch, moveOriginal, openBatch, receive, runExport } from "../backend/test/books-steps";
import { addItem, approvedClaim, confirm, confirmedReceipt } from "../backend/test/steps";
import { expect, screenshot, test } from "./support/fixtures";

const button = (page, name) => page.getByRole("button", { name, exact: true });

/** As a scanner does: keys into whatever has the focus, then Enter. */
async function scan(page, barcode) {
  await page.getByRole("link", { name: "Original intake" }).click();
  await expect(page.getByLabel("Batch barcode")).toBeFocused();
  await page.keyboard.type(`${barcode}\n`);
}

test("acceptance check 7: a posted original is logged, matched and shelved on 2025-04-01, until 2035-04-01", async ({
  open,
  company,
  backend,
}) => {
  backend.setClock("2025-04-01T01:00:00Z");
  const receipt = await confirmedReceipt(company);
  await addItem(company, { receiptId: receipt.id, amountYen: 3000 });
  await confirmedReceipt(company, { amountYen: 980, payee: "みなも文具店" });
  await company.applicant.post(`/receipts/${receipt.id}/original`, { status: "posted" });
  const [{ barcode }] = (await company.operator.post("/operator/batch-labels", { companyId: company.id, count: 1 }))
    .items;

  const page = await open("web", company.operator);
  await scan(page, barcode);
  await expect(page.getByLabel("Amount")).toBeFocused();
  await page.keyboard.type("3300\n");
  await expect(page.getByRole("row", { name: /喫茶こもれび.*Posted/ })).toBeVisible();
  await button(page, "Check").click();
  await expect(page.getByRole("row", { name: "Amount ¥3,300 ¥3,000" })).toBeVisible();
  await screenshot(page, "intake-compare");
  await button(page, "Matches").click();
  await expect(page.getByText(/1 original logged/)).toBeVisible();

  await scan(page, barcode);
  await expect(page.getByRole("row", { name: /喫茶こもれび.*Matched/ })).toBeVisible();
  await page.getByLabel("Date").fill("2025/3/10");
  await button(page, "Find").click();
  await expect(page.getByRole("row", { name: /みなも文具店/ })).toBeVisible();
  await screenshot(page, "intake-batch");
  await page.getByLabel("Box code").pressSequentially("A-12\n");
  await expect(page.getByText("1 original shelved, to be kept until Apr 1, 2035")).toBeVisible();

  const applicant = await open("phone", company.applicant);
  await applicant.goto(`/phone/receipts/${receipt.id}`);
  await expect(applicant.getByText(/Apr 1, 2035/)).toBeVisible();

  await company.applicant.post(`/receipts/${receipt.id}/corrections`, { reason: "日付が違います" });
  await confirm(company, receipt.id, { date: "2025-03-11" });
  await page.goto("/web/intake");
  await screenshot(page, "intake-rechecks");
  await page.getByRole("button", { name: /Box code: A-12/ }).click();
  await button(page, "Matches").click();
  await expect(page.getByRole("row", { name: /喫茶こもれび.*Matched/ })).toBeVisible();
});

test("acceptance check 8: a matched original marked as a mismatch notifies both, and its exported line is flagged", async ({
  open,
  company,
}) => {
  const { receiptId } = (await approvedClaim(company)).items[0];
  const { batchId } = await receive(company, receiptId);
  await moveOriginal(company, receiptId, "matched");

  const page = await open("web", company.operator);
  await scan(page, (await company.operator.get(`/operator/batches/${batchId}`)).barcode);
  await button(page, "Check").click();
  await button(page, "Does not match").click();
  await expect(page.getByText("This is required.")).toBeVisible();
  await page.getByLabel("What differs").fill("原本は3,800円");
  await button(page, "Does not match").click();
  await expect(page.getByRole("row", { name: /喫茶こもれび.*Mismatch/ })).toBeVisible();

  for (const [client, person] of [
    ["phone", company.applicant],
    ["web", company.admin],
  ] as const) {
    const inbox = await open(client, person);
    await inbox.goto(`/${client}/notifications`);
    await expect(inbox.getByText("A paper original does not match its receipt")).toBeVisible();
  }
  expect(await exportedRows(company, await runExport(company))).toMatchObject([
    { receipt_id: receiptId, flags: "mismatch" },
  ]);
});

test("the operator leaves a mismatch by correcting the data and checking again", async ({ open, company }) => {
  const { id } = await confirmedReceipt(company);
  const { batchId } = await mismatch(company, id);
  const page = await open("web", company.operator);
  await page.goto(`/web/intake/${batchId}/${id}`);
  await button(page, "Correct the data").click();
  await page
    .getByLabel(/^(Amount|Total)/)
    .first()
    .fill("3800");
  await page.getByRole("button", { name: /^Confirm/ }).click();
  await expect(page.getByRole("row", { name: /Amount ¥3,800/ })).toBeVisible();
  await button(page, "Matches").click();
  await expect(page.getByRole("row", { name: /¥3,800.*Matched/ })).toBeVisible();
});

test("labels print alone, and a barcode from elsewhere asks for its company", async ({ open, company }) => {
  const name = `ほしぞら商事 ${company.id.slice(0, 8)}`;
  await company.admin.patch("/company", { name });
  const page = await open("web", company.operator);
  async function chooseCompany() {
    await page.getByLabel("Find a company").fill(name);
    await page.getByRole("combobox", { name: "Company" }).selectOption({ label: name });
  }
  await scan(page, "ext-77");
  await expect(page.getByText("This barcode does not say whose batch it is.")).toBeVisible();
  await screenshot(page, "intake-scan");
  await chooseCompany();
  await button(page, "Open batch").click();
  await expect(page).toHaveURL(new RegExp((await openBatch(company, "EXT-77")).id));

  await page.goto("/web/intake/labels");
  await chooseCompany();
  await button(page, "Make labels").click();
  await expect(page.getByRole("listitem")).toHaveCount(12);
  await screenshot(page, "intake-labels");
  await page.emulateMedia({ media: "print" });
  await expect(page.getByRole("navigation")).toBeHidden();
  await expect(page.getByRole("listitem").filter({ hasText: name })).toHaveCount(12);
  await screenshot(page, "intake-labels-print");
});

test("the admin sees overdue paper, and accepts a mismatch with a reason", async ({ open, company, backend }) => {
  backend.setClock("2025-03-11T01:00:00Z");
  await confirmedReceipt(company, { payee: "みなも文具店" });
  const { id } = await confirmedReceipt(company);
  await mismatch(company, id);
  backend.setClock();

  const page = await open("phone", company.admin);
  await page.goto("/phone/admin/originals");
  await expect(page.getByRole("button", { name: /みなも文具店/ })).toBeVisible();
  await expect(page.getByText("喫茶こもれび")).toBeHidden();
  await screenshot(page, "originals-overdue");
  await page.getByRole("radio", { name: "Mismatch" }).click();
  await expect(page.getByText("原本は3,800円")).toBeVisible();
  await screenshot(page, "originals-mismatch");
  await button(page, "Accept the difference").click();
  await page.getByLabel("Reason").fill("差額は本人が負担する");
  await button(page, "Accept").click();
  await expect(page.getByText("Difference accepted", { exact: true })).toBeVisible();
  expect(await moveOriginal(company, id, "stored", { boxCode: "A-1" })).toMatchObject({ originalStatus: "stored" });
});
