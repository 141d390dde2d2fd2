import { eq } from "drizzle-orm";
import { expect, test } from "vitest";

import { auditEntries } from "../src/database/schema/audit";
import { addItem, approve, submittedClaim } from "./steps";
import { useBackend } from "./use-backend";

const backend = useBackend();

const auditOf = async ({ id }) =>
  (await backend.context.db.select().from(auditEntries).where(eq(auditEntries.entityId, id)))
    .map(({ action }) => action)
    .sort();

test("settings are taken as typed, audited once, and decide how long evidence is kept", async () => {
  const company = await backend.addCompany();
  const typed = {
    invoiceRegNo: "ｔ１２３４-５６７８-９０１２３",
    retentionYears: 12,
    fiscalYearEndMonth: 12,
    mailbox: "1階 受付",
    creditAccountCode: "３１０ー１",
  };
  await company.admin.patch("/company", typed);
  await company.admin.patch("/company", typed);
  expect(await company.admin.get("/company")).toMatchObject({
    invoiceRegNo: "T1234567890123",
    creditAccountName: "未払金",
    creditAccountCode: "310-1",
  });
  expect(await auditOf(company)).toEqual(["edited"]);
  expect((await company.applicant.get("/me")).company.mailbox).toBe("1階 受付");

  backend.setClock("2026-06-15T03:00:00Z");
  const { items } = await approve(company.approver, await submittedClaim(company));
  expect((await company.applicant.get(`/receipts/${items[0].receipt.id}`)).evidenceUntil).toBe("2039-02-28");
});

test.each([
  [{ retentionYears: 9 }, "retention_invalid"],
  [{ fiscalYearEndMonth: 13 }, "month_invalid"],
  [{ invoiceRegNo: "T123" }, "reg_no_invalid"],
  [{ creditAccountCode: "=1+1" }, "account_code_invalid"],
  [{ name: " " }, "required"],
])("%o is refused", async (patch, code) => {
  const { admin } = await backend.addCompany();
  const { status, body } = await admin.send("PATCH", "/company", patch);
  expect([status, body.issues[0].code]).toEqual([400, code]);
});

test("editing or retiring a category leaves submitted claims as they were", async () => {
  const company = await backend.addCompany();
  const category = await company.admin.post("/categories", { name: "手土産", accountCode: "７４０", taxRate: 8 });
  const claim = await submittedClaim(company, [await addItem(company, { categoryId: category.id })]);
  await company.admin.patch(`/categories/${category.id}`, { name: "贈答品", taxRate: 10, active: false });

  expect((await approve(company.approver, claim)).items[0]).toMatchObject({
    categoryName: "手土産",
    taxLines: [{ rate: 8 }],
  });
  await expect(addItem(company, { categoryId: category.id })).rejects.toThrow("category_unavailable");
  expect(category.accountCode).toBe("740");
  expect(await auditOf(category)).toEqual(["created", "edited"]);
});

test("two categories cannot share a name, and a rate must exist", async () => {
  const { admin, categories } = await backend.addCompany();
  const [first, second] = categories;
  const details = { name: first.name, accountCode: "741", taxRate: 10 };
  expect(await admin.refusal("POST", "/categories", details)).toBe("409 category_exists");
  expect(await admin.refusal("PATCH", `/categories/${second.id}`, details)).toBe("409 category_exists");
  expect(await admin.refusal("PATCH", `/categories/${first.id}`, { taxRate: 5 })).toMatch(/^400/);
  expect((await admin.patch(`/categories/${first.id}`, details)).accountCode).toBe("741");
});
