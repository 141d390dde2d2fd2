import { readFile } from "node:fs/promises";

import { photo } from "../backend/test/steps";
import { samplePath } from "./support/browser";
import { expect, screenshot, test } from "./support/fixtures";

test("several dropped files are uploaded, and each refusal says why", async ({ open, company }) => {
  const page = await open("web", company.applicant);
  await page.getByRole("link", { name: "Receipts" }).click();
  await expect(page.getByText("Drop receipt files")).toBeVisible();
  const files = Object.entries({
    "lunch.jpg": await photo(),
    "notes.txt": Buffer.from("not a receipt"),
    "invoice.pdf": await readFile(samplePath("pdf-7.pdf")),
    "empty.png": Buffer.alloc(0),
  }).map(([name, bytes]) => ({ name, bytes: [...bytes] }));
  const dataTransfer = await page.evaluateHandle((dropped) => {
    const transfer = new DataTransfer();
    for (const { name, bytes } of dropped) transfer.items.add(new File([new Uint8Array(bytes)], name));
    return transfer;
  }, files);
  await page.dispatchEvent("body", "drop", { dataTransfer });

  const uploads = page.getByRole("region", { name: "Uploads" });
  await expect(uploads.getByRole("listitem")).toHaveText([/notes.txt.*not a JPEG/, /empty.png.*is empty/]);
  await expect(uploads).toContainText("2 of 4 uploaded");
  const { items } = await company.applicant.get("/receipts");
  expect(items.map(({ kind, status }) => `${kind} ${status}`).sort()).toEqual([
    "electronic digitizing",
    "paper digitizing",
  ]);
  await screenshot(page, "web-drop-in");
});

test("a chosen file whose upload fails is sent again as the same receipt", async ({ open, company }) => {
  const page = await open("web", company.applicant);
  await page.getByRole("link", { name: "Receipts" }).click();
  await page.route("**/image", (route) => route.abort(), { times: 1 });
  const chooser = page.waitForEvent("filechooser");
  await page.getByRole("button", { name: "Choose files" }).click();
  await (await chooser).setFiles([samplePath("taxi-3.jpg"), samplePath("rail-4.jpg")]);

  const uploads = page.getByRole("region", { name: "Uploads" });
  await uploads.getByRole("button", { name: "Try again" }).click();
  await expect(uploads).toContainText("2 of 2 uploaded");
  expect((await company.applicant.get("/receipts")).items).toMatchObject([
    { status: "digitizing" },
    { status: "digitizing" },
  ]);
});
