import { LANGUAGES } from "@expense/domain/language";
import { ROLES } from "@expense/domain/roles";
import { sql } from "drizzle-orm";
import { boolean, check, index, integer, pgTable, text, uuid, type AnyPgColumn } from "drizzle-orm/pg-core";

import { instant, primaryId } from "../columns";

export const companies = pgTable("companies", {
  id: primaryId(),
  name: text().notNull(),
  invoiceRegNo: text(),
  retentionYears: integer().notNull().default(10),
  fiscalYearEndMonth: integer().notNull().default(3),
  mailbox: text().notNull().default(""),
  /** The credit side of a journal row. */
  creditAccountName: text().notNull().default("未払金"),
  creditAccountCode: text().notNull().default("305"),
  defaultApproverId: uuid().references((): AnyPgColumn => users.id),
  secondApproverId: uuid().references((): AnyPgColumn => users.id),
  createdAt: instant().notNull(),
});

export const companyId = () =>
  uuid()
    .notNull()
    .references(() => companies.id);

export const users = pgTable(
  "users",
  {
    id: primaryId(),
    companyId: uuid().references(() => companies.id),
    /** The user handle that passkeys hold. */
    authSubject: uuid().defaultRandom(),
    displayName: text().notNull(),
    email: text().unique(),
    role: text({ enum: ROLES }).notNull(),
    approverId: uuid().references((): AnyPgColumn => users.id),
    active: boolean().notNull().default(true),
    language: text({ enum: LANGUAGES }).notNull().default("ja"),
    alertsByMail: boolean().notNull().default(true),
    alertsOnDevice: boolean().notNull().default(true),
    /** From then on the row is nameless, and nobody may edit or reactivate it. */
    erasedAt: instant(),
    createdAt: instant().notNull(),
  },
  (user) => [
    index().on(user.companyId, user.role),
    index().on(user.companyId, user.email),
    index().on(user.approverId),
    check("only_operators_lack_a_company", sql`(${user.role} = 'operator') = (${user.companyId} is null)`),
  ],
);
export type UserRow = typeof users.$inferSelect;

/** What is selected to name somebody. */
export const PERSON = { id: users.id, displayName: users.displayName };

export const userId = () =>
  uuid()
    .notNull()
    .references(() => users.id);

export const categories = pgTable(
  "categories",
  {
    id: primaryId(),
    companyId: companyId(),
    name: text().notNull(),
    accountCode: text().notNull(),
    taxRate: integer().notNull(),
    active: boolean().notNull().default(true),
  },
  (category) => [index().on(category.companyId)],
);
