import type { Page } from "@playwright/test";
import { readFileSync } from "node:fs";
import sharp from "sharp";

import { approve, capture, confirm, confirmedReceipt, draftClaim, eventually, proposalOf } from "../backend/test/steps";
import { samplePath } from "./support/browser";
import { expect, screenshot, test } from "./support/fixtures";

const button = (page: Page, name: string | RegExp) => page.getByRole("button", { name, exact: true });
const seen = (page: Page, text: string | RegExp) => page.getByText(text).filter({ visible: true }).first();

async function openViewfinder(page: Page) {
  await button(page, "Capture").tap();
  await expect(button(page, "Take a photo")).toBeEnabled();
}

async function chooseFromGallery(page: Page, ...files: { name: string; buffer: Buffer }[]) {
  const chooser = page.waitForEvent("filechooser");
  await button(page, "Choose from gallery").tap();
  await (await chooser).setFiles(files.map((file) => ({ ...file, mimeType: "image/jpeg" })));
}

const sample = (name: string) => ({ name, buffer: readFileSync(samplePath(name)) });

let readerBefore;
test.beforeEach(({ backend }) => void (readerBefore = backend.reader.read));
test.afterEach(({ backend }) => void (backend.reader.read = readerBefore));

test("acceptance check 1: a new applicant's Home shows zeros and the first-receipt prompt", async ({
  open,
  company,
}) => {
  const page = await open("phone", company.applicant);
  for (const count of ["Waiting for data", "Draft claims", "Returned claims", "Originals not posted"]) {
    await expect(button(page, `${count}: 0`)).toBeVisible();
  }
  await expect(page.getByText("Capture your first receipt")).toBeVisible();
  await screenshot(page, "home-empty");
});

test("acceptance check 2: a receipt captured offline waits, and is digitizing after reconnecting", async ({
  open,
  company,
}) => {
  const page = await open("phone", company.applicant);
  await expect(page.getByText("Capture your first receipt")).toBeVisible();
  await page.context().setOffline(true);
  await openViewfinder(page);
  await button(page, "Take a photo").tap();
  await expect(page.getByText("Post the paper in: 2階 総務部のポスト")).toBeVisible();
  await button(page, "Take a photo").tap();
  await button(page, "Done (2)").tap();
  await expect(page.getByText("Waiting to upload")).toHaveCount(2);
  await screenshot(page, "home-offline");
  const toasts = await page.getByTestId("toasts").boundingBox();
  expect(toasts.y + toasts.height).toBeLessThan((await button(page, "Capture").boundingBox()).y);
  expect((await company.applicant.get("/receipts")).items).toEqual([]);

  await page.context().setOffline(false);
  await expect(page.getByText("Digitizing")).toHaveCount(2);
  await expect(page.getByText("Waiting to upload")).toHaveCount(0);
  await expect(button(page, "Waiting for data: 2")).toBeVisible();
});

test("acceptance check 12: with the camera denied there is an explainer, and the gallery works", async ({
  open,
  company,
}) => {
  const page = await open("phone", company.applicant, { permissions: [] });
  await button(page, "Capture").tap();
  await expect(page.getByText("The camera is turned off for this app")).toBeVisible();
  await screenshot(page, "capture-denied");
  await chooseFromGallery(page, sample("taxi-3.jpg"), { name: "notes.jpg", buffer: Buffer.from("not a photo") });
  await button(page, "Done (2)").tap();

  await expect(seen(page, "This is not a JPEG, PNG, WebP, HEIC or PDF file.")).toBeVisible();
  await expect(page.getByText("Digitizing")).toHaveCount(1);
  await screenshot(page, "home-failed");
  await page.reload();
  await button(page, "Discard").tap();
  await page.getByRole("dialog").getByRole("button", { name: "Discard" }).tap();
  await expect(page.getByText("Upload failed")).toHaveCount(0);
  expect((await company.applicant.get("/receipts")).items).toMatchObject([{ status: "digitizing" }]);
});

test("a photo is read by the real reader, and goes from the viewfinder to an approved claim", async ({
  open,
  company,
  backend,
}) => {
  backend.reader.read = backend.realReader;
  const page = await open("phone", company.applicant);
  await openViewfinder(page);
  await screenshot(page, "capture");
  await button(page, "Take a photo").tap();
  await expect(page.getByText(/^¥845\s*Dec 3, 2026$/)).toBeVisible({ timeout: 60_000 });
  await screenshot(page, "capture-read");
  await button(page, "Done (1)").tap();

  await button(page, /¥845/).tap();
  await expect(seen(page, "An operator will check these values.")).toBeVisible();
  await screenshot(page, "receipt-provisional");
  await page.getByRole("radio", { name: "会議費" }).tap();
  await page.getByLabel("Purpose").fill("会議の飲み物");
  await button(page, "I have posted it").tap();
  await expect(seen(page, /^Posted$/)).toBeVisible();
  await button(page, "Add to a claim").tap();
  await button(page, "Create draft").tap();
  await button(page, "Submit").tap();

  const claim = await eventually(async () => (await company.approver.get("/approvals")).items[0]);
  const [{ receipt, ...item }] = (await company.approver.get(`/claims/${claim.id}`)).items;
  expect(item).toMatchObject({ amountYen: 845, categoryName: "会議費", purpose: "会議の飲み物" });
  await confirm(company, receipt.id, { ...receipt.best, taxRate: 10 });
  await approve(company.approver, claim);

  await page.goto("/phone/");
  await button(page, "Notifications (1 unread)").tap();
  await screenshot(page, "inbox");
  await button(page, /Your claim was approved/).tap();
  await expect(seen(page, /^Approved$/)).toBeVisible();
  await eventually(async () => (await company.applicant.get("/home")).unreadNotifications === 0);
});

test("known fault 10: a cut-off photo prompts a retake, which becomes a new version of the same receipt", async ({
  open,
  company,
  backend,
}) => {
  backend.reader.read = backend.realReader;
  const page = await open("phone", company.applicant);
  await openViewfinder(page);
  const top = await sharp(samplePath("convenience-1.jpg"))
    .extract({ left: 0, top: 0, width: 952, height: 700 })
    .toBuffer();
  await chooseFromGallery(page, { name: "top.jpg", buffer: top });
  await expect(page.getByRole("alert")).toContainText("The total seems to be cut off", { timeout: 60_000 });
  await screenshot(page, "capture-cut-off");
  await button(page, "Retake").tap();
  await button(page, "Take a photo").tap();
  await expect(page.getByText(/^¥845\s*Dec 3, 2026$/)).toBeVisible({ timeout: 60_000 });
  expect((await company.applicant.get("/receipts")).items).toMatchObject([{ image: { version: 2 } }]);
});

test("on the web, a receipt's category is suggested, its correction requested, and a mistake discarded", async ({
  open,
  company,
  backend,
}) => {
  const { applicant, categories } = company;
  backend.reader.read = async () => proposalOf();
  const earlier = await confirmedReceipt(company);
  await applicant.patch(`/receipts/${earlier.id}`, { categoryId: categories[1].id });
  const { id } = await confirmedReceipt(company, { date: "2025-03-12", amountYen: 880 });
  const draft = await draftClaim(applicant, []);

  const page = await open("web", applicant);
  await screenshot(page, "web-home");
  await page.getByRole("link", { name: "Receipts" }).click();
  await expect(page.getByRole("heading", { name: "Wed, Mar 12, 2025" })).toBeVisible();
  await screenshot(page, "web-receipts");
  await button(page, /¥880/).click();
  await expect(page.getByRole("radio", { name: categories[1].name })).toBeChecked();
  await screenshot(page, "web-receipt");

  await button(page, "Request a correction").click();
  const dialog = page.getByRole("dialog");
  await dialog.getByLabel("Amount").fill("８，８００円");
  await dialog.getByLabel("What is wrong?").fill("A digit is missing");
  await button(page, "Send").click();
  await expect(seen(page, /A digit is missing\s+¥8,800/)).toBeVisible();

  await button(page, "Add to a claim").click();
  await dialog.getByRole("button", { name: new RegExp(draft.title) }).click();
  await expect(page).toHaveURL(new RegExp(draft.id));
  expect(await applicant.get(`/receipts/${id}`)).toMatchObject({
    status: "correction",
    item: { claimId: draft.id, categoryId: categories[1].id },
  });

  await page.goto(`/web/receipts/${earlier.id}`);
  await button(page, "Discard").click();
  await dialog.getByRole("button", { name: "Discard" }).click();
  await expect(page.getByText("Receipt discarded")).toBeVisible();
  expect((await applicant.get("/receipts")).items).toHaveLength(1);
});

test("known fault 9: a receipt of the 1st, entered at 00:30 in Japan on a phone set to Los Angeles, is of the 1st", async ({
  open,
  company,
  backend,
}) => {
  const moment = "2025-03-31T15:30:00Z";
  backend.setClock(moment);
  const { id } = await capture(company.applicant);
  const page = await open("phone", company.applicant, { timezoneId: "America/Los_Angeles" });
  await page.clock.setSystemTime(moment);
  await page.goto(`/phone/receipts/${id}`);
  await button(page, "Enter the values").tap();
  await expect(page.getByLabel("Date")).toHaveAttribute("max", "2025-04-01");
  await page.getByLabel("Date").fill("2025-04-01");
  await page.getByRole("dialog").getByRole("button", { name: "Save" }).tap();
  await expect(seen(page, "Tue, Apr 1, 2025")).toBeVisible();
  expect((await company.applicant.get(`/receipts/${id}`)).best.date).toBe("2025-04-01");
});
