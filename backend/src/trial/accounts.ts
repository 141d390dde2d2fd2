import { createCompany } from "../companies/create";
import { updateCompany } from "../companies/repository";
import type { Database } from "../database/connection";
import { users } from "../database/schema/people";
import { insertUser } from "../users/repository";

export const TRIAL_ACCOUNTS = {
  "applicant@example.com": "captures receipts and claims them",
  "approver@example.com": "approves claims",
  "approver2@example.com": "approves the second step of a two-step route",
  "admin@example.com": "runs the company's accounting",
  "operator@example.com": "confirms receipts, for every company",
  "applicant@example.org": "works at a second company",
  "admin@example.org": "runs the second company's accounting",
};

/** Two invented companies with no receipts, and the provider's operator. False when they were already there. */
export const createTrialAccounts = (db: Database, now: Date): Promise<boolean> =>
  db.transaction(async (tx) => {
    if (await tx.$count(users)) return false;
    const createdAt = now.toISOString();
    await insertUser(tx, { email: "operator@example.com", displayName: "小林 葵", role: "operator", createdAt });

    const { company } = await createCompany(
      tx,
      { name: "こもれび商事株式会社", mailbox: "3階 経理部前の青いポスト", createdAt },
      { email: "admin@example.com", displayName: "伊藤 真紀" },
    );
    const colleague = { companyId: company.id, createdAt };
    await insertUser(tx, { ...colleague, email: "applicant@example.com", displayName: "佐藤 花子", role: "applicant" });
    const approver = await insertUser(tx, {
      ...colleague,
      email: "approver@example.com",
      displayName: "鈴木 一郎",
      role: "approver",
    });
    await insertUser(tx, { ...colleague, email: "approver2@example.com", displayName: "高橋 恵", role: "approver" });
    await updateCompany(tx, colleague, { defaultApproverId: approver.id });

    const second = await createCompany(
      tx,
      { name: "株式会社みなも設計", mailbox: "1階 受付横のポスト", createdAt },
      { email: "admin@example.org", displayName: "渡辺 誠" },
    );
    const elsewhere = { companyId: second.company.id, createdAt };
    await insertUser(tx, { ...elsewhere, email: "applicant@example.org", displayName: "中村 翔", role: "applicant" });
    await updateCompany(tx, elsewhere, { defaultApproverId: second.admin.id });
    return true;
  });
