import { addSource, importedLine, importInto, linesOf, plainStatement } from "../backend/test/card-steps";
import { samplePath } from "../backend/test/sample-statements";
import { confirmedReceipt, eventually } from "../backend/test/steps";
import { expect, screenshot, test } from "./support/fixtures";

// A phone keeps the screens behind the one that shows.
const button = (page, name) => page.getByRole("button", { name }).filter({ visible: true });
const text = (page, words) => page.getByText(words).filter({ visible: true });

async function chooseFile(page, file) {
  const chooser = page.waitForEvent("filechooser");
  await button(page, "Choose a file").click();
  await (await chooser).setFiles(file);
}

for (const client of ["phone", "web"] as const) {
  test(`acceptance check 11 (${client}): a matched card line leaves the list and cannot be matched again`, async ({
    open,
    company,
  }) => {
    const page = await open(client, company.applicant);
    await page.goto(`/${client}/card-lines`);
    await expect(text(page, "No lines to sort")).toBeVisible();
    await screenshot(page, `cards-${client}-empty`);

    await button(page, "Add a source").click();
    await screenshot(page, `cards-${client}-catalogue`);
    await page.getByLabel("Search cards and banks").fill("びゅー");
    await button(page, /View Card/).click();
    await button(page, "Continue").click();

    await chooseFile(page, { name: "wrong.csv", mimeType: "text/csv", buffer: Buffer.from("日付,内容\n") });
    await expect(text(page, "The amount column is missing")).toBeVisible();
    await chooseFile(page, samplePath("view-card.csv"));
    await expect(text(page, "Top-up: claim what it was spent on")).toBeVisible();
    await screenshot(page, `cards-${client}-preview`);
    await button(page, "Import 2 lines").click();

    await page.getByRole("checkbox", { name: /窓口/ }).click();
    await expect(button(page, "Make an expense")).toBeDisabled();
    await button(page, "Dismiss").click();
    await expect(text(page, "霧ヶ原駅 窓口")).toBeHidden();

    const [line] = await linesOf(company.applicant);
    await page.getByRole("checkbox", { name: /券売機/ }).click();
    await button(page, "Make an expense").click();
    await button(page, "Create").click();
    await expect(text(page, "Choose a category.")).toBeVisible();
    await screenshot(page, `cards-${client}-make-items`);
    await page.getByRole("radio", { name: company.categories[0].name }).click();
    await page.getByLabel("Purpose").fill("大阪支社への出張の新幹線代");
    await button(page, "Create").click();

    await expect(text(page, "No lines to sort")).toBeVisible();
    expect((await company.applicant.get("/unclaimed")).items).toMatchObject([
      { amountYen: 14_200, date: "2026-11-11" },
    ]);
    await page.goto(`/${client}/card-lines/${line.id}`);
    await expect(text(page, "cannot be matched again")).toBeVisible();
    await expect(button(page, "Make an expense")).toBeHidden();
    expect(await company.applicant.refusal("POST", "/items", { cardLineId: line.id })).toBe("409 card_line_in_use");
  });

  test(`consent, expiry and relink (${client})`, async ({ open, company, backend }) => {
    const page = await open(client, company.applicant);
    async function answerProvider(answer) {
      await expect(page.getByText("This is a stand-in provider")).toBeVisible();
      await screenshot(page, `cards-${client}-provider`);
      await page.getByRole("link", { name: answer }).click();
    }
    async function addRakuten(answer) {
      await button(page, "Add a source").click();
      await button(page, /Rakuten Card/).click();
      await screenshot(page, `cards-${client}-new-source`);
      await button(page, "Continue").click();
      await answerProvider(answer);
    }

    await page.goto(`/${client}/sources`);
    await addRakuten("Deny");
    await expect(text(page, "Consent was not given")).toBeVisible();
    await button(page, "Back to linked sources").click();
    await addRakuten("Allow");
    await expect(text(page, /Last synced/)).toBeVisible();
    const lineIds = async () => (await linesOf(company.applicant)).map(({ id }) => id);
    const before = await lineIds();
    expect(before.length).toBeGreaterThan(10);

    await page.request.post("/stand-in-provider/", { form: { control: "expire" } });
    await button(page, "Sync now").click();
    await expect(text(page, /^Expired$/)).toBeVisible();
    await screenshot(page, `cards-${client}-expired`);
    await button(page, "Relink").click();
    await answerProvider("Allow");
    await expect(text(page, /^Linked$/)).toBeVisible();
    expect(await lineIds()).toEqual(before);

    await button(page, "Unlink").click();
    await page.getByRole("dialog").getByRole("button", { name: "Unlink" }).click();
    await expect(text(page, /^Unlinked$/)).toBeVisible();
    await eventually(() => backend.cardProvider.grants.size === 0);
    expect(await lineIds()).toEqual(before);
  });
}

test("a line is linked to its suggested receipt, in Japanese", async ({ open, company }) => {
  const { applicant } = company;
  const receipt = await confirmedReceipt(company);
  await confirmedReceipt(company, { payee: "コモレビ文具店", amountYen: 1320, date: "2025-03-08" });
  const line = await importedLine(applicant, undefined, { label: "法人カード（営業部）", paidBy: "company" });
  const rides = plainStatement(
    "2025/03/10,霧ヶ原 → 風見台,178",
    "2025/03/09,風見台 → 霧ヶ原,178",
    "2025/03/09,払戻,-220",
  );
  await importInto(applicant, await addSource(applicant, { issuer: "pasmo" }), rides);

  const page = await open("phone", applicant, { locale: "ja-JP", colorScheme: "dark" });
  await page.goto("/phone/card-lines");
  await page.getByRole("checkbox", { name: /風見台 → 霧ヶ原/ }).click();
  await screenshot(page, "cards-ja-lines");
  await button(page, /領収書の候補あり/).click();
  await expect(button(page, /同じ金額/)).toContainText("喫茶こもれび");
  await screenshot(page, "cards-ja-line");
  await button(page, /同じ金額/).click();
  await page.getByRole("dialog").getByRole("button", { name: "ひも付ける" }).click();

  await expect(text(page, "霧ヶ原 → 風見台")).toBeVisible();
  await expect(text(page, "キッサコモレビ")).toBeHidden();
  const { item } = await applicant.get(`/receipts/${receipt.id}`);
  expect(await applicant.get(`/items/${item.id}`)).toMatchObject({ cardLineId: line.id, paidBy: "company" });
  await button(page, /^連携$/).click();
  await screenshot(page, "cards-ja-sources");
});
