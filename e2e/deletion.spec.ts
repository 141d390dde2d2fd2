import type { Page } from "@playwright/test";
import { strFromU8, unzipSync } from "fflate";
import { readFile } from "node:fs/promises";

import { createSmtpMailer } from "../backend/src/mail/smtp-mailer";
import { exportedClaim, shelve } from "../backend/test/books-steps";
import { ask, complete, nightOf, REASON } from "../backend/test/privacy/steps";
import { startMailServer } from "../backend/test/production/deployment";
import { addItem, capture, confirmedReceipt, eventually, submittedClaim } from "../backend/test/steps";
import { samplePath } from "./support/browser";
import { expect, screenshot, test as base } from "./support/fixtures";

const test = base.extend({
  /** The backend's mail goes through a real SMTP server on loopback for this test. */
  async mailTo({ backend: { context } }, use) {
    const { mailer } = context;
    const server = await startMailServer();
    context.mailer = createSmtpMailer(server.url, "expenses@example.com");
    await use(({ email }, words: RegExp) =>
      eventually(() => server.mails.find(({ to, subject }) => to === email && words.test(subject))),
    );
    context.mailer = mailer;
    await server.close();
  },
});

const press = (page: Page, name: string | RegExp) => page.getByRole("button", { name, exact: true }).last().click();
const answer = (page: Page, name: string) =>
  page.getByRole("dialog").getByRole("button", { name, exact: true }).click();
const seen = (page: Page, text: string | RegExp) => expect(page.getByText(text).last()).toBeVisible();

async function downloaded(page: Page, button: string) {
  const [download] = await Promise.all([page.waitForEvent("download"), press(page, button)]);
  return readFile(await download.path());
}

async function confirmIdentity(page: Page) {
  await page.getByLabel("6-digit code").fill("000000");
  await screenshot(page, "privacy-sign-in-again");
  await answer(page, "Confirm");
}

const deviceStorage = async (page: Page) => JSON.stringify(await page.context().storageState({ indexedDB: true }));

for (const [own, admins] of [
  ["phone", "web"],
  ["web", "phone"],
] as const) {
  test(`acceptance check 10: asked on the ${own} and completed on the ${admins}`, async ({
    open,
    company,
    backend,
    mailTo,
  }) => {
    const { applicant, admin } = company;
    await applicant.patch("/me", { displayName: "Zqmarker Sato" });
    const [{ receiptId }] = (await exportedClaim(company)).items;
    const { retainUntil } = await shelve(company, receiptId);
    await submittedClaim(company, [await addItem(company)], { title: "Zqmarker fares" });
    await capture(applicant);

    // The direct address leads through sign-in.
    const page = await open(own, null);
    await page.goto(`/${own}/privacy`);
    await page.getByLabel("Email address").fill(applicant.email);
    await press(page, "Send code");
    await page.getByLabel("6-digit code").fill("000000");
    await press(page, "Sign in");
    await seen(page, "¥3,300 not yet paid back, for 1 claim");
    await seen(page, "The paper originals are in the warehouse");
    await screenshot(page, `privacy-${own}`);
    const zip = unzipSync(await downloaded(page, "Download my data"));
    expect(strFromU8(zip["csv/profile.csv"])).toContain("Zqmarker Sato");

    backend.setClock(new Date(Date.now() + 6 * 60_000));
    await press(page, "Request deletion");
    await answer(page, "Send request");
    await confirmIdentity(page);
    await seen(page, /^DEL-/);
    await screenshot(page, `privacy-open-${own}`);
    const { reference } = (await applicant.get("/me/deletion")).request;
    expect((await mailTo(applicant, /was received/)).text).toContain(reference);
    if (own === "phone") expect(await deviceStorage(page)).toContain("Zqmarker");

    const desk = await open(admins, admin);
    await desk.goto(`/${admins}/admin/deletions`);
    await seen(desk, reference);
    await screenshot(desk, `deletions-${admins}`);
    await desk.getByText("Zqmarker Sato").click();
    await seen(desk, "Settle these first");
    await expect(desk.getByRole("button", { name: "Erase and complete" })).toBeDisabled();
    await screenshot(desk, `deletion-matters-${admins}`);
    for (const action of ["Withdraw", "Mark as paid"]) {
      await press(desk, action);
      await answer(desk, action);
    }
    await press(desk, "Erase and complete");
    await answer(desk, "Erase");
    await seen(desk, /^Kept as legal evidence$/);
    await seen(desk, /^Erased user/);
    await screenshot(desk, `deletion-done-${admins}`);
    const record = (await downloaded(desk, "Printable record")).toString();
    expect([record.includes(reference), record.includes("Zqmarker")]).toEqual([true, false]);
    await desk.setContent(record);
    await screenshot(desk, `deletion-record-${admins}`);

    const last = await mailTo(applicant, /was erased/);
    expect(last.subject).toContain(reference);
    expect(last.text).toContain("Kept as legal evidence");
    expect(await admin.get(`/receipts/${receiptId}`)).toMatchObject({ originalStatus: "stored", retainUntil });

    await page.reload();
    await seen(page, "This account's data has been erased.");
    await expect
      .poll(() => deviceStorage(page))
      .not.toMatch(new RegExp(`Zqmarker|${applicant.id}|${applicant.email}|eyJ`));
  });
}

test("a phone keeps queued photos through a refused refresh, and wipes them when it learns of the erasure", async ({
  open,
  company,
}) => {
  const { admin, applicant } = company;
  const page = await open("phone", applicant);
  await page.route("**/receipts", (route) => (route.request().method() === "POST" ? route.abort() : route.continue()));
  await press(page, "Capture");
  const [chooser] = await Promise.all([page.waitForEvent("filechooser"), press(page, "Choose from gallery")]);
  await chooser.setFiles(samplePath("convenience-1.jpg"));
  await expect.poll(() => deviceStorage(page)).toContain(`phone.queue.${applicant.id}`);
  await page.goto("/phone/privacy");
  await seen(page, "1 photo on this phone not yet uploaded");

  await admin.patch(`/users/${applicant.id}`, { active: false });
  await page.reload();
  await seen(page, "Your sign-in has ended");
  expect(await deviceStorage(page)).toContain(`phone.queue.${applicant.id}`);
  expect(await deviceStorage(page)).toMatch(new RegExp(`${applicant.id}/[\\w-]+.jpg`));

  await complete(company, await admin.post("/deletion-requests", { userId: applicant.id }));
  await page.reload();
  await expect.poll(() => deviceStorage(page)).not.toMatch(new RegExp(`${applicant.id}|eyJ`));
});

test("a request is cancelled, asked again and refused with a reason", async ({ open, company, mailTo }) => {
  const { applicant, admin } = company;
  await ask(applicant);
  const page = await open("phone", applicant);
  await page.goto("/phone/settings");
  await press(page, "Request deletion of my data");
  await press(page, "Cancel request");
  await answer(page, "Cancel request");
  await press(page, "Request deletion");
  await answer(page, "Send request");
  await seen(page, /^DEL-/);

  const desk = await open("web", admin);
  await desk.goto("/web/admin/deletions");
  await desk.getByText("佐藤 花子").click();
  await press(desk, "Refuse");
  await answer(desk, "Send refusal");
  await seen(desk, "Give a reason of at least 5 characters.");
  await desk.getByLabel("Reason").fill("You are still employed here.");
  await answer(desk, "Send refusal");
  await seen(desk, /^Refused$/);
  expect((await mailTo(applicant, /was refused/)).text).toContain("You are still employed here.");
  await page.reload();
  await seen(page, "You are still employed here.");
});

test("an admin files for a leaver, reassigns approvals, and later lifts a hold and disposes of paper", async ({
  open,
  company,
  backend,
}) => {
  const { admin, applicant, approver, approver2 } = company;
  const { retainUntil } = await shelve(company, (await confirmedReceipt(company)).id, "B-7");
  await submittedClaim(company, undefined, { owner: company.colleague });
  await admin.patch(`/users/${applicant.id}`, { active: false });
  const page = await open("phone", admin);

  await page.goto(`/phone/admin/deletions/${(await ask(approver)).id}`);
  await page.getByLabel("Who takes over").selectOption({ label: "高橋 恵" });
  await press(page, "Reassign");
  await expect(page.getByRole("button", { name: "Erase and complete" })).toBeEnabled();
  expect((await approver2.get("/approvals")).items).toHaveLength(1);

  await page.goto("/phone/admin/holds");
  await press(page, "Place a hold");
  await page.getByText("佐藤 花子").click();
  await page.getByLabel("Reason").fill(REASON.reason);
  await answer(page, "Place hold");
  await seen(page, /^All records/);
  await screenshot(page, "holds");

  await page.goto("/phone/admin/deletions");
  await press(page, "File for a leaver");
  await page.getByText("佐藤 花子").click();
  await answer(page, "File request");
  await seen(page, "Until the hold is released");
  await press(page, "Erase and complete");
  await answer(page, "Erase");
  await seen(page, /^Done$/);
  await press(page, "Release");
  await answer(page, "Release");
  await seen(page, "Still kept today");

  const [request] = (await admin.get("/deletion-requests?show=closed")).items;
  await eventually(() => admin.get("/legal-holds").then(({ items }) => items.length === 0));
  await nightOf(backend, request, retainUntil, 1);
  backend.setClock();
  await page.goto("/phone/admin/disposals");
  await seen(page, "Box B-7");
  await screenshot(page, "disposals");
  await press(page, "Mark destroyed");
  await answer(page, "Mark destroyed");
  await seen(page, "No paper to dispose of");
});

test("name and bank details are changed in Settings, the latter after a fresh sign-in", async ({
  open,
  company,
  backend,
}) => {
  const page = await open("phone", company.applicant);
  await page.goto("/phone/settings");
  await screenshot(page, "settings");
  await press(page, "Profile");
  await page.getByLabel("Name", { exact: true }).fill("山田 花子");
  await screenshot(page, "profile");
  await press(page, "Save");
  await seen(page, "山田 花子");

  await press(page, "Bank details");
  await press(page, "Add account");
  const typed = {
    "Bank name": "みなと銀行",
    "Bank code": "562",
    "Branch name": "本店",
    "Branch code": "００１",
    "Account number": "7654321",
    "Account holder": "やまだ はなこ",
  };
  for (const [label, text] of Object.entries(typed)) await page.getByLabel(label).fill(text);
  await press(page, "Save");
  await seen(page, "A bank code is 4 digits.");
  await screenshot(page, "bank-form");
  await page.getByLabel("Bank code").fill("0562");
  backend.setClock(new Date(Date.now() + 6 * 60_000));
  await press(page, "Save");
  await confirmIdentity(page);
  await seen(page, "••••321");
  await seen(page, "ヤマダ ハナコ");
  await screenshot(page, "bank");
  expect(await deviceStorage(page)).not.toMatch(/7654321|みなと/);
});

test("the preview reads in Japanese, in the dark", async ({ open, company }) => {
  await exportedClaim(company);
  const page = await open("phone", company.applicant, {
    locale: "ja-JP",
    colorScheme: "dark",
    viewport: { width: 360, height: 1500 },
  });
  await page.goto("/phone/privacy");
  await seen(page, "未払いの精算が¥3,300（1件）あります");
  await seen(page, /\d{4}年5月31日まで/);
  await screenshot(page, "privacy-ja-dark");
});
