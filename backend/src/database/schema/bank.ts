import { pgTable, text } from "drizzle-orm/pg-core";

import { companyId, userId } from "./people";

export const bankAccounts = pgTable("bank_accounts", {
  userId: userId().primaryKey(),
  companyId: companyId(),
  /** Every detail, encrypted. */
  sealed: text().notNull(),
});
