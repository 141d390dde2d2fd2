import { addItem, submittedClaim } from "../backend/test/steps";
import { expect, screenshot, test } from "./support/fixtures";

const press = (page, name) => page.getByRole("button", { name, exact: typeof name === "string" }).click();
const choose = (page, label, option) => page.getByRole("combobox", { name: label }).selectOption({ label: option });
const fill = (page, label, text) => page.getByRole("textbox", { name: label, exact: true }).fill(text);

for (const client of ["web", "phone"] as const) {
  test.describe(client, () => {
    async function adminConsole(open, company) {
      const page = await open(client, company.admin);
      if (client === "web") await page.getByRole("link", { name: "Admin" }).click();
      else {
        await page.getByRole("tab", { name: "Settings" }).click();
        await press(page, "Admin");
      }
      return page;
    }

    test("an admin adds two people, and is told of an address in use", async ({ open, company }) => {
      const page = await adminConsole(open, company);
      await screenshot(page, `admin-menu-${client}`);
      await press(page, "Users and roles");
      await press(page, "Add user");
      await fill(page, "Name", "山田 太郎");
      await fill(page, "Email address", company.applicant.email);
      await press(page, "Save and add another");
      await expect(page.getByText("Somebody already has this e-mail address.")).toBeVisible();
      await screenshot(page, `admin-new-user-${client}`);

      await fill(page, "Email address", `taro.${company.id}@example.net`);
      await choose(page, "Their approver", "高橋 恵");
      await press(page, "Save and add another");
      await expect(page.getByRole("textbox", { name: "Name", exact: true })).toHaveValue("");
      await page.getByRole("radio", { name: "Approver" }).click();
      await fill(page, "Name", "山田 次郎");
      await expect(page.getByText("This is required.")).toBeHidden();
      await fill(page, "Email address", `jiro.${company.id}@example.net`);
      await press(page, "Save");

      await expect(page.getByRole("button", { name: /山田 次郎.*Approver/ })).toBeVisible();
      await screenshot(page, `admin-users-${client}`);
      await page.getByRole("searchbox").fill("山田");
      await expect(page.getByRole("button", { name: /@example.net/ })).toHaveCount(2);
      expect((await company.admin.get("/users?search=山田")).items).toMatchObject([
        { role: "approver", approverId: null },
        { role: "applicant", approverId: company.approver2.id },
      ]);
    });

    test("known fault 17: a leaver's waiting claims are listed and reassigned", async ({ open, company }) => {
      const claim = await submittedClaim(company, [await addItem(company)]);
      const page = await adminConsole(open, company);
      await press(page, "Users and roles");
      await press(page, /鈴木 一郎/);
      await expect(page.getByText("1 claim waiting")).toBeVisible();
      await expect(page.getByText(claim.title)).toBeVisible();
      await page.getByRole("switch", { name: "Can sign in" }).click();
      await choose(page, "Successor", "高橋 恵");
      await page.getByText(claim.title).scrollIntoViewIfNeeded();
      await screenshot(page, `admin-handover-${client}`);
      await press(page, "Save");
      await press(page, "Deactivate");

      await expect(page.getByRole("button", { name: /鈴木 一郎.*Deactivated/ })).toBeVisible();
      expect((await company.approver2.get("/approvals")).items).toMatchObject([{ id: claim.id }]);

      await press(page, /伊藤 真紀/);
      await page.getByRole("radio", { name: "Applicant" }).click();
      await press(page, "Save");
      await expect(page.getByText("This is the company's only admin.")).toBeVisible();
    });

    test("an admin sets the route, the company's settings and its categories", async ({ open, company }) => {
      const { admin, approver, approver2 } = company;
      const page = await adminConsole(open, company);
      await press(page, "Approval route");
      await choose(page, "Step 2", "鈴木 一郎");
      await press(page, "Save");
      await expect(page.getByText("Approvers must be different")).toBeVisible();
      await choose(page, "Step 2", "高橋 恵");
      await screenshot(page, `admin-route-${client}`);
      await press(page, "Save");

      await press(page, "Company settings");
      expect(await admin.get("/company/route")).toEqual({ approverIds: [approver.id, approver2.id] });
      await fill(page, "Invoice registration number", "Ｔ1234-5678-90123");
      await choose(page, "Fiscal year ends in", "December");
      await choose(page, "Retention period", "12 years");
      await screenshot(page, `admin-company-${client}`);
      await admin.patch("/company", { mailbox: "別の管理者が変えた場所" });
      await press(page, "Save");

      await press(page, "Categories");
      expect(await admin.get("/company")).toMatchObject({
        invoiceRegNo: "T1234567890123",
        fiscalYearEndMonth: 12,
        retentionYears: 12,
        mailbox: "別の管理者が変えた場所",
      });
      await press(page, "Add category");
      await fill(page, "Name", "手土産");
      await fill(page, "Account code", "７０１");
      await page.getByRole("radio", { name: "8%" }).click();
      await press(page, "Save");
      await press(page, /手土産.*8%.*701/);
      await page.getByRole("switch", { name: "In use" }).click();
      await screenshot(page, `admin-category-${client}`);
      await press(page, "Save");
      await expect(page.getByRole("button", { name: /手土産.*Retired/ })).toBeVisible();
      await screenshot(page, `admin-categories-${client}`);
    });
  });
}
