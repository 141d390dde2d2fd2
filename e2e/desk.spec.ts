import type { Page } from "@playwright/test";
import { readFile } from "node:fs/promises";
import { buffer } from "node:stream/consumers";
import PDFDocument from "pdfkit";

import { mismatch } from "../backend/test/books-steps";
import { fileForm } from "../backend/test/client";
import { announce, capture, confirmedReceipt, ENTRY, photo, proposalOf } from "../backend/test/steps";
import { samplePath } from "./support/browser";
import { expect, screenshot, test } from "./support/fixtures";

// The queue spans companies, so these tests need a backend that no other file has left receipts in.
test.use({ backendOptions: { read: "real", settings: { secret: "a secret for the desk's tests" } } });

let realReader;
test.beforeEach(({ backend }) => {
  realReader ??= backend.reader.read;
  backend.reader.read = () => Promise.reject(new Error("No reading"));
});
test.afterEach(async ({ backend, company: { operator } }) => {
  backend.setClock(new Date(Date.now() + 60 * 60_000));
  for (let left; (left = await operator.post("/operator/queue/next", {}));) {
    await operator.put(`/operator/receipts/${left.id}`, ENTRY);
  }
});

const reading = (fields = {}) =>
  proposalOf({
    date: "2025-03-10",
    amountYen: 1100,
    payee: "喫茶こもれび",
    taxRates: [10],
    sure: ["date", "amountYen", "payee", "taxRates"],
    ...fields,
  });

const field = (page: Page, name: string) => page.getByRole("textbox", { name, exact: true });
const picture = (page: Page, number = 1) => page.getByRole("img", { name: `Receipt image, page ${number}` });

async function openDesk(open, operator, options = {}): Promise<Page> {
  const page = await open("web", operator, options);
  await page.goto("/web/desk");
  return page;
}

async function showing(page: Page, payee: string) {
  await expect(field(page, "Payee")).toHaveValue(payee);
  await expect(picture(page)).toBeVisible();
}

test("acceptance check 3: the operator enters a receipt, and the applicant sees it digitized and locked", async ({
  open,
  company,
}) => {
  const { id } = await capture(company.applicant);
  const desk = await openDesk(open, company.operator);
  await showing(desk, "");
  await expect(field(desk, "Date")).toBeFocused();
  await desk.keyboard.press("Enter");
  await expect(desk.getByText("This is required.")).toHaveCount(4);
  await desk.keyboard.type("2025/3/10");
  for (const typed of ["¥3,300", "喫茶こもれび", "1"]) {
    await desk.keyboard.press("Tab");
    await desk.keyboard.type(typed);
  }
  await expect(desk.getByRole("radio", { name: "10%" })).toBeChecked();
  await desk.keyboard.press("Enter");
  await expect(desk.getByText("The queue is clear")).toBeVisible();

  const page = await open("phone", company.applicant);
  await page.goto(`/phone/receipts/${id}`);
  for (const text of [/^Digitized$/, "¥3,300", "喫茶こもれび", /Mar 10, 2025/, /10%/]) {
    await expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
  }
  await expect(page.getByRole("textbox", { name: /Amount|Total|Payee/ })).toHaveCount(0);
  await expect(page.getByRole("button", { name: /correction/i })).toBeVisible();
  expect(await company.applicant.refusal("PATCH", `/receipts/${id}`, { amountYen: 1 })).toBe("409 receipt_locked");
});

test("an operator confirms ten receipts without the mouse, returns one and settles corrections", async ({
  open,
  company,
  backend,
}) => {
  const { applicant } = company;
  const [corrected, declined] = [
    await confirmedReceipt(company, { payee: "A" }),
    await confirmedReceipt(company, { payee: "B" }),
  ];
  const ids: string[] = [];
  for (let number = 1; number <= 11; number++) {
    const doubts =
      number === 4 ? { sure: ["date", "payee", "taxRates"] } : number === 11 ? { warnings: ["blurred"] } : {};
    backend.reader.read = async () => reading({ payee: `店${number}`, ...doubts });
    ids.push((await capture(applicant)).id);
  }
  await applicant.post(`/receipts/${corrected.id}/corrections`, { reason: "The total is 3,800", amountYen: 3800 });
  await applicant.post(`/receipts/${declined.id}/corrections`, { reason: "Wrong shop", payee: "C" });

  const page = await open("web", company.operator);
  const preloaded = page.waitForResponse(new RegExp(`${ids[1]}/preview`));
  await page.goto("/web/desk");
  await preloaded;
  for (let number = 1; number <= 10; number++) {
    await showing(page, `店${number}`);
    await expect(field(page, "Total")).toBeFocused();
    if (number === 4) await page.keyboard.type("2200");
    await page.keyboard.press("Enter");
  }

  await showing(page, "店11");
  await expect(page.getByText("The photo is blurred.")).toBeVisible();
  await page.keyboard.press("Alt+b");
  await expect(page.getByLabel(/^Reason/)).toBeFocused();
  await screenshot(page, "desk-return");
  await page.keyboard.type("Too blurred");
  await page.keyboard.press("Enter");

  await showing(page, "A");
  await expect(page.getByRole("region", { name: "Correction request" })).toContainText(
    /The total is 3,800.*¥3,300¥3,800/,
  );
  await page.keyboard.press("Alt+h");
  await expect(page.getByRole("dialog")).toContainText(/correction/i);
  await screenshot(page, "desk-history");
  await page.keyboard.press("Escape");
  await expect(field(page, "Total")).toBeFocused();
  await screenshot(page, "desk-correction");
  await page.keyboard.press("Enter");

  await showing(page, "C");
  await page.keyboard.press("Alt+b");
  await expect(page.getByLabel(/^Reason/)).toBeFocused();
  await page.keyboard.type("The image says B");
  await page.keyboard.press("Enter");
  await expect(page.getByText("The queue is clear")).toBeVisible();
  await expect(page.getByTitle("9 of 10 proposals accepted unchanged")).toHaveText("Total 90%");

  const receipts = await Promise.all([...ids, corrected.id, declined.id].map((id) => applicant.get(`/receipts/${id}`)));
  expect(receipts).toMatchObject([
    ...ids.slice(0, 10).map((_, index) => ({ status: "digitized", amountYen: index === 3 ? 2200 : 1100 })),
    { status: "digitizing", returnedReason: "Too blurred" },
    { status: "digitized", amountYen: 3800 },
    { status: "digitized", payee: "B", declinedReason: "The image says B" },
  ]);
});

test("a real reading is located on the image, which zooms, moves and turns by keyboard", async ({
  open,
  company,
  backend,
}) => {
  backend.reader.read = realReader;
  const { id } = await capture(company.applicant, { bytes: await readFile(samplePath("convenience-1.jpg")) });
  const page = await openDesk(open, company.operator);
  await field(page, "Total").focus();
  await expect(page.getByRole("img", { name: "Total, magnified" })).toBeVisible();
  await expect(page.getByRole("radio", { name: "Mixed" })).toBeChecked();
  await screenshot(page, "desk");

  const after = async (keys: string) => (await page.keyboard.press(keys), (await picture(page).boundingBox())!);
  const fitted = await after("Alt+c");
  const zoomed = await after("Alt+z");
  expect(zoomed.height / fitted.height).toBeCloseTo(1.5);
  await expect(page.getByTestId("field-box").first()).toBeInViewport();
  expect((await after("Alt+ArrowDown")).y).toBeLessThan(zoomed.y);
  const turned = await after("Alt+r");
  expect(turned.width / turned.height).toBeCloseTo(fitted.height / fitted.width);

  await field(page, "Registration number").fill("T1999901119370");
  await expect(page.getByText("The check digit does not fit")).toBeVisible();
  await field(page, "Registration number").fill("6999-9011-19370");
  await field(page, "Amount with tax, 8%").fill("900");
  await page.keyboard.press("Enter");
  await expect(page.getByText("do not add up to the total")).toBeVisible();
  await expect(field(page, "Amount with tax, 8%")).toBeFocused();
  await field(page, "Amount with tax, 8%").fill("180");
  await page.keyboard.press("Enter");
  await expect(page.getByText("The queue is clear")).toBeVisible();
  expect(await company.applicant.get(`/receipts/${id}`)).toMatchObject({
    payeeRegNo: "T6999901119370",
    taxLines: [
      { rate: 10, grossYen: 665, taxYen: 60 },
      { rate: 8, grossYen: 180, taxYen: 13 },
    ],
  });
});

test("a late reading fills only untouched fields, and Enter during kana conversion confirms nothing", async ({
  open,
  company,
  backend,
}) => {
  let finishReading;
  const late = new Promise((resolve) => (finishReading = resolve));
  backend.reader.read = () => late;
  const id = await announce(company.applicant);
  await company.applicant.put(`/receipts/${id}/image`, fileForm("image", await photo()));
  const page = await openDesk(open, company.operator, { locale: "ja-JP", colorScheme: "dark" });
  await field(page, "支払先").fill("喫茶");
  finishReading(reading({ rotation: 90, sure: ["date"] }));
  await expect(field(page, "合計金額")).toHaveValue("1,100");
  await expect(field(page, "支払先")).toHaveValue("喫茶");
  await expect(field(page, "支払先")).toBeFocused();
  const upright = (await page.getByRole("img", { name: /領収書の画像/ }).boundingBox())!;
  expect(upright.width).toBeGreaterThan(upright.height);
  await screenshot(page, "desk-ja");

  const keyboard = await page.context().newCDPSession(page);
  await keyboard.send("Input.imeSetComposition", { text: "はな", selectionStart: 2, selectionEnd: 2 });
  await page.keyboard.press("Enter");
  await keyboard.send("Input.insertText", { text: "花" });
  await page.keyboard.press("Enter");
  await expect(page.getByText("入力待ちはありません")).toBeVisible();
  expect((await company.applicant.get(`/receipts/${id}`)).payee).toBe("喫茶花");
});

test("a lease is renewed, handed back on a skip, and lost to a colleague after a long absence", async ({
  open,
  company,
  backend,
}) => {
  const colleague = await backend.addUser("operator", null);
  const take = () => colleague.post("/operator/queue/next", {});
  backend.reader.read = async () => reading({ payee: "First" });
  const first = await capture(company.applicant);
  backend.reader.read = async () => reading({ payee: "Second" });
  const second = await capture(company.applicant);
  const page = await open("web", company.operator);
  await page.clock.install();
  await page.goto("/web/desk");
  await showing(page, "First");

  const renewal = () =>
    page.waitForResponse((reply) => reply.url().endsWith(`${second.id}/lease`) && reply.request().method() === "PUT");
  await expect.poll(async () => (await colleague.get(`/operator/receipts/${second.id}`)).leasedUntil).not.toBeNull();
  await page.waitForLoadState("networkidle");
  await Promise.all([renewal(), page.clock.fastForward("01:05")]);
  expect(await take()).toBeUndefined();

  await page.keyboard.press("Alt+s");
  await showing(page, "Second");
  await expect.poll(async () => (await take())?.id).toBe(first.id);
  await colleague.put(`/operator/receipts/${first.id}`, ENTRY);

  await page.clock.fastForward("05:05");
  await expect.poll(async () => (await take())?.id).toBe(second.id);
  await page.keyboard.press("Shift");
  await expect(page.getByText("no longer yours to enter")).toBeVisible();
  await page.keyboard.press("Enter");
  await expect(page.getByText("The queue is clear")).toBeVisible();
  expect((await company.applicant.get(`/receipts/${second.id}`)).status).toBe("digitizing");
});

test("every page of a PDF can be shown, starting at the one with the total", async ({ open, company, backend }) => {
  const pdf = new PDFDocument().text("Invoice").addPage().text("Details").addPage().text("Total 1,100");
  pdf.end();
  backend.reader.read = async () =>
    reading({ boxes: { amountYen: { page: 3, x: 0.1, y: 0.09, width: 0.15, height: 0.02 } } });
  await capture(company.applicant, { bytes: await buffer(pdf) });
  const page = await openDesk(open, company.operator);
  await expect(picture(page, 3)).toBeVisible();
  await page.keyboard.press("PageUp");
  await expect(picture(page, 2)).toBeVisible();
  await expect(page.getByText("Page 2 of 3")).toBeVisible();
});

test("a receipt whose paper did not match is corrected at its own address", async ({ open, company }) => {
  const { id } = await confirmedReceipt(company);
  await mismatch(company, id, "The paper says 3,800");
  const page = await open("web", company.operator);
  await page.goto(`/web/desk/${id}`);
  await expect(page.getByText("The paper says 3,800")).toBeVisible();
  await showing(page, ENTRY.payee);
  await page.keyboard.type("3800");
  await page.keyboard.press("Enter");
  await expect(page.getByText("Confirmed: 喫茶こもれび ¥3,800")).toBeVisible();
  expect((await company.applicant.get(`/receipts/${id}`)).amountYen).toBe(3800);
});
