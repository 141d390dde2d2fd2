import { startChain } from "../audit/repository";
import type { Database } from "../database/connection";
import type { companies } from "../database/schema/people";
import { insertUser } from "../users/repository";
import { insertCategories, insertCompany } from "./repository";

const DEFAULT_CATEGORIES = [
  { name: "旅費交通費", accountCode: "722", taxRate: 10 },
  { name: "会議費", accountCode: "723", taxRate: 10 },
  { name: "接待交際費", accountCode: "724", taxRate: 10 },
  { name: "消耗品費", accountCode: "725", taxRate: 10 },
  { name: "通信費", accountCode: "726", taxRate: 10 },
  { name: "新聞図書費", accountCode: "727", taxRate: 10 },
  { name: "車両費", accountCode: "728", taxRate: 10 },
  { name: "福利厚生費", accountCode: "729", taxRate: 10 },
  { name: "研修費", accountCode: "730", taxRate: 10 },
  { name: "租税公課", accountCode: "731", taxRate: 0 },
  { name: "雑費", accountCode: "739", taxRate: 10 },
];

/** A company with its audit chain, the usual Japanese categories and its first admin. */
export async function createCompany(
  tx: Database,
  details: typeof companies.$inferInsert,
  firstAdmin: { email: string; displayName: string },
) {
  const company = await insertCompany(tx, details);
  await startChain(tx, company.id);
  await insertCategories(
    tx,
    DEFAULT_CATEGORIES.map((category) => ({ ...category, companyId: company.id })),
  );
  const admin = await insertUser(tx, {
    ...firstAdmin,
    companyId: company.id,
    role: "admin",
    createdAt: company.createdAt,
  });
  return { company, admin };
}
