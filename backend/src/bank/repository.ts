import { eq, inArray } from "drizzle-orm";

import type { Database } from "../database/connection";
import { bankAccounts } from "../database/schema/bank";
import { within, type Scope } from "../database/scope";

export const listBankAccounts = (db: Database, scope: Scope, userIds: string[]) =>
  db
    .select()
    .from(bankAccounts)
    .where(within(scope, bankAccounts, inArray(bankAccounts.userId, userIds)));

export const saveBankAccount = (db: Database, account: typeof bankAccounts.$inferInsert) =>
  db.insert(bankAccounts).values(account).onConflictDoUpdate({ target: bankAccounts.userId, set: account });

export const deleteBankAccount = (db: Database, userId: string) =>
  db.delete(bankAccounts).where(eq(bankAccounts.userId, userId));
