import { readFile } from "node:fs/promises";

import { csvRows } from "../backend/test/books-steps";
import { plainStatement } from "../backend/test/card-steps";
import { addItem, confirmedReceipt, draftClaim } from "../backend/test/steps";
import { samplePath } from "./support/browser";
import { expect, screenshot, test } from "./support/fixtures";
import { byKeyboard } from "./support/keyboard";

// The operators' queue spans companies, so the month needs a backend that no other file has left receipts in.
test.use({ backendOptions: { settings: { secret: "a secret for the keyboard's tests" } } });

test("a month goes through all four roles by keyboard alone", async ({ open, company }) => {
  test.setTimeout(300_000);
  async function arrive({ email }) {
    const person = byKeyboard(await open("web", null));
    await person.type("Email address", `${email}\n`);
    await person.type("6-digit code", "000000\n");
    await expect(person.page.getByRole("navigation")).toBeVisible();
    return person;
  }

  const admin = await arrive(company.admin);
  const second = { email: `noa.${company.id}@example.net` };
  await test.step("the admin adds an approver, a category and a second step", async () => {
    await admin.goTo(/^Admin/, "Users and roles");
    await expect(admin.find("heading", "Users and roles")).toBeFocused();
    await admin.press("Add user");
    await admin.type("Name", "Noa Mori");
    await admin.choose("Role", "Approver");
    await admin.type("Email address", `${second.email}\n`);
    await expect(admin.find("button", "Add user")).toBeFocused();
    await admin.goTo(/^Admin/, "Categories");
    await admin.press("Add category");
    await admin.type("Name", "Fares");
    await admin.type("Account code", "701\n");
    await admin.sees("Account code 701");
    await admin.goTo(/^Admin/, "Approval route");
    await admin.type("Step 2", "Noa");
    await admin.press("Save");
    await expect(admin.find("heading", "Admin")).toBeVisible();
  });

  const applicant = await arrive(company.applicant);
  const operator = await arrive(company.operator);
  const keys = operator.page.keyboard;
  const onDesk = () => expect(operator.find("img", /page 1/)).toBeVisible();
  await test.step("the operator keys one receipt and returns another", async () => {
    await applicant.upload("Choose files", samplePath("taxi-3.jpg"));
    await onDesk();
    await operator.type("Date", "2025/3/10");
    await operator.type("Total", "4800");
    await keys.press("Alt+s");
    await operator.answer("Keep editing");
    await expect(operator.find("textbox", "Total")).toBeFocused();
    await operator.type("Payee", "Canary Taxi");
    await keys.press("Tab");
    await keys.type("1\n");
    await operator.sees("The queue is clear");

    await applicant.upload("Choose files", samplePath("rail-4.jpg"));
    await onDesk();
    await keys.press("Alt+b");
    await operator.type("Reason, shown to the employee", "Too dark to read\n");
    await operator.sees("Returned for a new photo");
  });

  await test.step("the applicant has a total corrected, imports a statement and claims", async () => {
    await applicant.goTo(/^Receipts/);
    await applicant.press(/retake|new photo/i);
    await applicant.press("Discard");
    await applicant.answer("Discard");
    await applicant.press(/Canary Taxi/);
    await applicant.press("Zoom in");
    const image = applicant.find("img", "Receipt image");
    await expect.poll(async () => (await image.boundingBox()).height).toBeCloseTo(1200, 0);
    const { y } = await image.boundingBox();
    await applicant.page.keyboard.press("ArrowDown");
    await expect.poll(async () => (await image.boundingBox()).y).toBeLessThan(y - 50);
    await applicant.press("Request a correction");
    await applicant.page.keyboard.press("Escape");
    await expect(applicant.find("button", "Request a correction")).toBeFocused();
    await applicant.press("Request a correction");
    await applicant.page.keyboard.press("Control+a");
    await applicant.type("Amount", "4300");
    await applicant.type("What is wrong?", "The total is 4,300");
    await applicant.answer("Send");
    await applicant.sees("Correction requested");
    await applicant.choose("Category", "Fares");
    await applicant.press("Save");
    await onDesk();
    await keys.press("Enter");
    await operator.sees(/Canary Taxi ¥4,300/);

    await applicant.goTo(/^Linked sources/, "Add a source");
    await applicant.type("Search cards and banks", "PASMO");
    await applicant.press(/PASMO/);
    await applicant.choose("How lines come in", "Statement file");
    await applicant.answer("Continue");
    const buffer = Buffer.from(plainStatement("2025/03/11,霧ヶ原 → 風見台,178"));
    await applicant.upload("Choose a file", { name: "rides.csv", mimeType: "text/csv", buffer });
    await applicant.press("Import 1 line");
    await applicant.tick(/霧ヶ原/);
    await applicant.press("Make an expense");
    await applicant.choose("Category", "Fares");
    await applicant.type("Purpose", "Visit to a customer");
    await applicant.answer("Create");
    await applicant.sees("No lines to sort");
    await applicant.goTo(/^Claims/, "Claim all unclaimed");
    await applicant.press("Submit");
    await applicant.sees("Waiting for 鈴木 一郎");
  });

  await test.step("the claim is rejected, resubmitted and approved twice", async () => {
    const review = async (approver) => {
      await approver.goTo(/^Settings/);
      await approver.goTo(/^Approvals/);
      await approver.press(/佐藤 花子/);
    };
    const first = await arrive(company.approver);
    await review(first);
    await first.press("Reject");
    await first.type("Reason", "Name the customer");
    await first.answer("Reject");
    await expect(first.page.getByRole("dialog")).toBeHidden();
    await applicant.goTo(/^Notifications/);
    await applicant.press(/Your claim was (returned|rejected)/);
    await applicant.sees("Name the customer");
    await applicant.press("Resubmit");
    await applicant.sees("Waiting for 鈴木 一郎");
    for (const approver of [first, await arrive(second)]) {
      await review(approver);
      await approver.press("Approve");
      await expect(approver.find("heading", "Approvals")).toBeVisible();
    }
  });

  await test.step("the operator logs the paper, reports a mismatch, matches and shelves it", async () => {
    const [label] = (await company.operator.post("/operator/batch-labels", { companyId: company.id, count: 1 })).items;
    await operator.goTo(/^Original intake/);
    await operator.type("Batch barcode", `${label.barcode}\n`);
    await operator.type("Amount", "4300\n");
    await operator.press("Check");
    await operator.type("What differs", "The date is faint\n");
    await expect(operator.find("textbox", "Amount")).toBeFocused();
    await operator.press("Check");
    await operator.press("Matches");
    await operator.type("Box code", "A-12\n");
    await operator.sees("Nothing is waiting here.");
  });

  await test.step("the admin exports, pays, searches and verifies", async () => {
    await admin.goTo(/^Admin/, "Export");
    await admin.press("New export");
    // The order of a date's parts follows the system, so the first is stepped, whichever it is.
    const to = await admin.find("textbox", "To").inputValue();
    await admin.hit(admin.find("textbox", "To"), "ArrowDown");
    await expect(admin.find("textbox", "To")).not.toHaveValue(to);
    await admin.page.keyboard.press("ArrowUp");
    await expect(admin.find("textbox", "To")).toHaveValue(to);
    await admin.press("Include them");
    await admin.sees("1 claim, 2 items");
    await admin.press("Export");
    const rows = csvRows(await readFile(await admin.download("Download")));
    expect(rows.map((row) => [row.debit_account_code, row.amount])).toEqual([
      ["701", "4300"],
      ["701", "178"],
    ]);
    await admin.press("Go to reimbursement");
    await admin.tick(/佐藤 花子/);
    await admin.press("Record payment");
    await admin.answer("Record");
    await expect(admin.find("checkbox", /佐藤 花子/)).toBeHidden();

    await admin.goTo(/^Admin/, "Search receipts");
    await admin.type("Payee", "Canary\n");
    await admin.press(/Canary Taxi/);
    await admin.sees("Kept until");
    await admin.press("Back");
    await expect(admin.find("button", /Canary Taxi/)).toBeFocused();
    await expect(admin.find("textbox", "Payee")).toHaveValue("Canary");
    await screenshot(admin.page, "keyboard-search");
    await admin.goTo(/^Admin/, "Verify");
    await admin.press("Verify now");
    await admin.sees("Nothing was altered or is missing");
  });

  await test.step("the applicant asks to be erased, and the admin completes it", async () => {
    const leaver = await arrive(company.applicant);
    await leaver.goTo(/^Settings/, "Request deletion of my data");
    await leaver.press("Request deletion");
    await leaver.answer("Send request");
    await leaver.sees(/^DEL-/);
    await admin.goTo(/^Admin/, "Deletion requests");
    await admin.press(/佐藤 花子/);
    await admin.press("Erase and complete");
    await admin.answer("Erase");
    await admin.sees(/^Erased user/);
  });
});

test("a loaded page starts at the skip link, a dialog holds the focus, and a narrow window has a menu", async ({
  open,
  company,
}) => {
  const { id } = await confirmedReceipt(company);
  const { page, find, press, goTo } = byKeyboard(await open("web", company.applicant));
  await page.goto(`/web/receipts/${id}`);
  await expect(page).toHaveTitle("Receipt | Expense Settlement");
  await press("Skip to content");
  await expect(find("heading", "Receipt")).toBeFocused();

  await press("Discard");
  for (const name of ["Cancel", "Discard", "Cancel"]) {
    await expect(page.getByRole("dialog").getByRole("button", { name })).toBeFocused();
    await page.keyboard.press("Tab");
  }
  await page.keyboard.press("Escape");
  await expect(find("button", "Discard")).toBeFocused();

  await page.setViewportSize({ width: 390, height: 844 });
  await press(/Menu/);
  await screenshot(page, "keyboard-menu");
  await goTo(/^Settings/);
  await expect(find("heading", "Settings")).toBeFocused();
  await expect(find("link", /^Settings/)).toBeHidden();
});

test("Back, the navigation and closing the tab ask before typed text is lost", async ({ open, company }) => {
  const claim = await draftClaim(company.applicant, [await addItem(company)]);
  const { page, find, press, answer, type, goTo } = byKeyboard(await open("web", company.applicant));
  await goTo(/^Claims/);
  await press(new RegExp(claim.title));
  await type("Title", "Osaka");
  const warning = new Promise((resolve) =>
    page.once("dialog", (dialog) => dialog.dismiss().then(() => resolve(dialog.type()))),
  );
  async function isStillThere() {
    await expect(page).toHaveURL(`/web/claims/${claim.id}`);
    await expect(find("textbox", "Title")).toHaveValue("Osaka");
  }

  await press("Expense without a receipt");
  await expect(find("textbox", "Purpose")).toBeVisible();
  await page.goBack();
  await isStillThere();
  for (const leave of [() => page.goBack(), () => press("Back"), () => goTo(/^Home/)]) {
    await leave();
    await answer("Keep editing");
    await isStillThere();
  }
  // As the tab's own button does. Playwright would close the whole context, and ask nothing.
  await (await page.context().newCDPSession(page)).send("Page.close");
  expect(await warning).toBe("beforeunload");
  await isStillThere();

  await page.goBack();
  await answer("Leave");
  await expect(find("heading", "Claims")).toBeVisible();
  await expect(page).toHaveURL("/web/claims");

  await press("Add expense");
  await type("Amount", "420");
  await press("Back");
  await answer("Leave");
  await expect(page).toHaveURL("/web/claims");
  await expect(page.getByRole("dialog")).toBeHidden();
});
