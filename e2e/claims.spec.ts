import type { Page } from "@playwright/test";
import { readFile } from "node:fs/promises";

import {
  addItem,
  approve,
  capture,
  confirm,
  confirmedReceipt,
  draftClaim,
  submittedClaim,
} from "../backend/test/steps";
import { samplePath } from "./support/browser";
import { expect, screenshot, signIn, test } from "./support/fixtures";

const button = (page: Page, name: string | RegExp) => page.getByRole("button", { name, exact: true });
const shown = (page: Page, text: string | RegExp) => page.getByText(text, { exact: true }).filter({ visible: true });

async function sampleItem(company, file: string, entry: object | null, details = {}) {
  const { id } = await capture(company.applicant, {
    bytes: await readFile(samplePath(file)),
    provisional: { date: "2025-03-12", amountYen: 4300 },
  });
  if (entry) await confirm(company, id, entry);
  return addItem(company, { receiptId: id, ...details });
}

for (const client of ["phone", "web"] as const) {
  test(`acceptance check 4: an item with no category blocks Submit and is highlighted (${client})`, async ({
    open,
    company,
  }) => {
    const { applicant, categories } = company;
    const uncategorised = await sampleItem(
      company,
      "taxi-3.jpg",
      { payee: "カナリヤ交通", date: "2025-03-28" },
      { categoryId: null },
    );
    const others = await Promise.all([1, 2, 3, 4, 5].map(() => addItem(company)));
    const claim = await draftClaim(applicant, [...others, uncategorised]);
    const page = await open(client, applicant);
    await page.goto(`/${client}/claims/${claim.id}`);
    await expect(page.getByText("No receipt")).toHaveCount(5);
    await screenshot(page, `${client}-editor`);

    await button(page, "Submit").click();
    const blocked = page.getByTestId("blocked-item");
    await expect(blocked).toContainText("カナリヤ交通");
    await expect(blocked.getByText("Choose a category.")).toBeInViewport();
    await expect(page.getByText("Not submitted: 1 item to fix.")).toBeVisible();
    expect((await applicant.get(`/claims/${claim.id}`)).status).toBe("draft");
    await screenshot(page, `${client}-blocked`);

    await blocked.getByRole("combobox").selectOption({ label: categories[1].name });
    await expect(blocked).toHaveCount(0);
    await button(page, "Submit").click();
    await expect(page.getByText("Waiting for 鈴木 一郎")).toBeVisible();
    await screenshot(page, `${client}-submitted`);
  });

  test(`acceptance check 5: a rejected claim shows its reason, is edited and resubmitted (${client})`, async ({
    open,
    company,
  }) => {
    const { applicant, approver } = company;
    const dinner = await sampleItem(
      company,
      "restaurant-2.jpg",
      { payee: "ダイニングソラマメ", amountYen: 15719 },
      { purpose: "新規取引の打ち合わせ", attendees: "山田様、佐藤" },
    );
    const claim = await submittedClaim(company, [dinner, await addItem(company)], {
      periodFrom: "2025-02-01",
      periodTo: "2025-02-28",
    });

    const desk = await open(client, approver);
    await desk.goto(`/${client}/approvals`);
    await screenshot(desk, `${client}-approvals`);
    await button(desk, /佐藤 花子/).click();
    await expect(desk.getByText("山田様、佐藤")).toBeVisible();
    await screenshot(desk, `${client}-review`);
    await button(desk, "Reject").click();
    const dialog = desk.getByRole("dialog");
    await dialog.getByLabel("Reason").fill("no");
    await dialog.getByRole("button", { name: "Reject" }).click();
    await expect(dialog.getByText("Give a reason of at least 5 characters.")).toBeVisible();
    await dialog.getByLabel("Reason").fill("wrong period");
    await dialog.getByRole("button", { name: "Reject" }).click();
    await expect(shown(desk, "Nothing is waiting for you")).toBeVisible();

    const page = await open(client, applicant);
    await page.goto(`/${client}/claims?status=rejected`);
    await button(page, /3月の経費.*Rejected/).click();
    await expect(page.getByRole("alert")).toContainText("wrong period");
    await expect(page.getByText("Outside the period")).toHaveCount(2);
    await screenshot(page, `${client}-rejected`);
    await page.getByLabel("To", { exact: true }).fill("2025-03-31");
    await expect(page.getByText("Outside the period")).toHaveCount(0);
    await button(page, "Resubmit").click();
    await expect(page.getByText("Waiting for 鈴木 一郎")).toBeVisible();
    expect(await applicant.get(`/claims/${claim.id}`)).toMatchObject({ status: "submitted", periodTo: "2025-03-31" });

    await desk.evaluate(() => dispatchEvent(new Event("visibilitychange")));
    await button(desk, /佐藤 花子/).click();
    await expect(shown(desk, "Submitted again")).toBeVisible();
    await expect(desk.getByText("This claim changed after you opened it")).toHaveCount(0);
  });
}

test("acceptance check 6: after the first of two approvals the claim waits for the second approver", async ({
  open,
  company,
}) => {
  const { admin, applicant, approver, approver2 } = company;
  await admin.put("/company/route", { approverIds: [approver.id, approver2.id] });
  const claim = await submittedClaim(company);

  const first = await open("phone", approver);
  await first.getByRole("tab", { name: /Approvals/ }).click();
  await button(first, /佐藤 花子.*Step 1 of 2/).click();
  await button(first, "Approve").click();
  await expect(shown(first, "Nothing is waiting for you")).toBeVisible();
  expect(await applicant.get(`/claims/${claim.id}`)).toMatchObject({ status: "submitted", step: 2 });

  const second = await open("web", approver2);
  await second.getByRole("link", { name: /Approvals/ }).click();
  await button(second, /佐藤 花子.*Step 2 of 2/).click();
  await expect(second.getByText("Step 2 of 2").filter({ visible: true })).toBeVisible();
  await expect(second.getByText("Approved by 鈴木 一郎")).toBeVisible();
});

test("a month's categorised receipts are submitted within three taps from Home", async ({ open, company }) => {
  for (const date of ["2025-03-03", "2025-03-17", "2025-03-28"]) {
    await addItem(company, { receiptId: (await confirmedReceipt(company, { date })).id });
  }
  const page = await open("phone", company.applicant);
  await button(page, "Claim all unclaimed").tap();
  await button(page, "Submit").tap();
  await expect(page.getByText("Waiting for 鈴木 一郎")).toBeVisible();
  expect((await company.applicant.get("/claims")).items).toMatchObject([
    {
      status: "submitted",
      title: "Expenses, Mar 2025",
      periodFrom: "2025-03-01",
      periodTo: "2025-03-31",
      totalYen: 9900,
    },
  ]);
});

test("approving moves on to the next claim, waits for the operator, and survives a claim that changed", async ({
  open,
  company,
}) => {
  const { applicant, approver } = company;
  const first = await submittedClaim(company, [await addItem(company)], { title: "First" });
  const taxi = await sampleItem(company, "taxi-3.jpg", null);
  const second = await submittedClaim(company, [taxi], { title: "Second" });
  const page = await open("web", approver, { colorScheme: "dark" });
  await page.goto(`/web/approvals/${first.id}`);
  await expect(button(page, "Approve")).toBeEnabled();

  // The claim changes while the decision is on its way.
  await page.route(
    "**/decisions",
    async (route) => {
      await applicant.post(`/claims/${first.id}/withdraw`);
      await applicant.patch(`/claims/${first.id}`, { title: "First, renamed" });
      await applicant.post(`/claims/${first.id}/submit`);
      await route.continue();
    },
    { times: 1 },
  );
  await button(page, "Approve").click();
  await expect(page.getByText("your decision was not recorded")).toBeVisible();
  await expect(page.getByText("First, renamed")).toBeVisible();
  await expect(page.getByText("This claim changed after you opened it")).toBeVisible();
  await button(page, "Approve").click();

  await expect(page.getByText("Final approval waits for an operator to confirm 1 provisional receipt")).toBeVisible();
  await expect(shown(page, "Provisional")).toBeVisible();
  await expect(button(page, "Approve")).toBeDisabled();
  await screenshot(page, "web-review-waiting");
  await confirm(company, taxi.receiptId, { date: "2025-03-12", amountYen: 4300 });
  await button(page, "Approve").click();
  await expect(page.getByText("Nothing is waiting for you")).toBeVisible();
  for (const { id } of [first, second]) expect((await applicant.get(`/claims/${id}`)).status).toBe("approved");
});

test("expenses are added, picked for a claim, reduced, taken out, withdrawn and deleted", async ({ open, company }) => {
  const { applicant, categories } = company;
  await addItem(company, { receiptId: (await confirmedReceipt(company)).id });
  const page = await open("phone", applicant);
  await page.getByRole("tab", { name: /Claims/ }).click();
  await button(page, "Add expense").click();
  const amount = page.getByLabel("Amount", { exact: true });
  await amount.fill("４２０円");
  await page.getByLabel("Purpose").fill("電車");
  await button(page, "Save and add another").click();
  await expect(page.getByText(/needs a purpose of at least 10/)).toBeVisible();
  await screenshot(page, "phone-item-create");
  // Paper draws one of these neighbours' outlines, and the app the other.
  const { y, height } = await page.getByTestId("text-input-outline").first().boundingBox();
  expect(await page.getByLabel("Date", { exact: true }).locator("..").boundingBox()).toMatchObject({ y, height });
  await page.getByLabel("Purpose").fill("客先訪問の電車代（行き）");
  await page.getByRole("radio", { name: categories[0].name }).click();
  await button(page, "Save and add another").click();
  await expect(amount).toHaveValue("");
  await amount.fill("380");
  await page.getByLabel("Purpose").fill("客先訪問の電車代（帰り）");
  await button(page, "Save").click();
  await expect(shown(page, "¥4,100").first()).toBeVisible();

  await button(page, "New claim").click();
  await page.getByRole("checkbox", { name: /喫茶こもれび/ }).click();
  await expect(page.getByLabel("Title")).toHaveValue("Expenses, Mar 2025");
  await screenshot(page, "phone-claim-create");
  await button(page, "Create draft").click();
  await button(page, "Add items").click();
  await button(page, "Select all").click();
  await button(page, "Add 2 items").click();
  await button(page, "Remove 客先訪問の電車代（帰り） from the claim").click();
  await expect(shown(page, "¥3,720")).toBeVisible();

  await button(page, /^喫茶こもれび/).click();
  await amount.fill("4000");
  await button(page, "Save").click();
  await expect(page.getByText("You cannot claim more than the receipt's amount.")).toBeVisible();
  await amount.fill("2,000");
  await screenshot(page, "phone-item");
  await button(page, "Save").click();
  await expect(shown(page, "¥2,420")).toBeVisible();

  await button(page, "Submit").click();
  await button(page, "Withdraw").click();
  await page.getByRole("dialog").getByRole("button", { name: "Withdraw" }).click();
  await button(page, "Delete").click();
  await page.getByRole("dialog").getByRole("button", { name: "Delete" }).click();
  await expect(shown(page, "No claims yet")).toBeVisible();
  await button(page, /^Unclaimed expenses/).click();
  await expect(button(page, /客先訪問|喫茶こもれび/)).toHaveCount(3);
  await screenshot(page, "phone-unclaimed");
});

test("the claims list and a claim's progress read in Japanese", async ({ open, company }) => {
  await approve(company.approver, await submittedClaim(company));
  await draftClaim(company.applicant, [await addItem(company)], { title: "大阪出張" });
  await addItem(company);
  const page = await open("phone", company.applicant, { locale: "ja-JP", colorScheme: "dark" });
  await page.getByRole("tab", { name: /申請/ }).click();
  await expect(button(page, /大阪出張.*下書き/)).toBeVisible();
  await screenshot(page, "phone-claims-ja");
  await page.getByRole("radio", { name: "承認済み" }).click();
  await expect(button(page, /大阪出張/)).toHaveCount(0);
  await button(page, /3月の経費/).click();
  await expect(page.getByText("鈴木 一郎さんが承認")).toBeVisible();
});

test("categories that cannot be loaded say so, and do not pass for none", async ({ open, company }) => {
  await addItem(company, { receiptId: (await confirmedReceipt(company)).id });
  const page = await open("web", null);
  await page.route("**/categories", (route) => route.abort());
  await signIn(page, "web", company.applicant.email);
  await button(page, /¥3,300.*· …/).click();
  await expect(page.getByText(/Check your connection/)).toBeVisible();
});
