import { eq } from "drizzle-orm";

import { auditedTable } from "../audit/audited-table";
import type { Database } from "../database/connection";
import { firstRow, onlyRow } from "../database/rows";
import { categories, companies } from "../database/schema/people";
import { within, type Scope } from "../database/scope";

export const categoryRows = auditedTable("category", categories, { ownerOf: () => null });

export const getCompany = (db: Database, { companyId }: { companyId: string }) =>
  onlyRow(db.select().from(companies).where(eq(companies.id, companyId)));

export const insertCompany = (db: Database, company: typeof companies.$inferInsert) =>
  onlyRow(db.insert(companies).values(company).returning());

export const updateCompany = (
  db: Database,
  { companyId }: { companyId: string },
  patch: Partial<typeof companies.$inferSelect>,
) => db.update(companies).set(patch).where(eq(companies.id, companyId));

export const insertCategories = (db: Database, rows: (typeof categories.$inferInsert)[]) =>
  db.insert(categories).values(rows);

export const listCategories = (db: Database, scope: Scope) =>
  db.select().from(categories).where(within(scope, categories)).orderBy(categories.accountCode, categories.name);

export const findCategory = (db: Database, scope: Scope, id: string) =>
  firstRow(
    db
      .select()
      .from(categories)
      .where(within(scope, categories, eq(categories.id, id))),
  );
