import type { PageQuery } from "@expense/domain/api/endpoint";
import { found } from "@expense/domain/errors";
import { eq, getTableColumns } from "drizzle-orm";

import type { Actor } from "../actor";
import { changeCompany } from "../audit/change";
import type { Context } from "../context";
import type { Database } from "../database/connection";
import { paged } from "../database/paging";
import { firstRow } from "../database/rows";
import { mailBatches } from "../database/schema/books";
import { paperDisposals } from "../database/schema/deletion";
import { companies } from "../database/schema/people";
import { within, type Scope } from "../database/scope";

export const listDisposals = (db: Database, scope: Scope, query: PageQuery) =>
  paged(
    query,
    ({ after, orderBy, limit }) =>
      db
        .select({ ...getTableColumns(paperDisposals), barcode: mailBatches.barcode, companyName: companies.name })
        .from(paperDisposals)
        .innerJoin(companies, eq(companies.id, paperDisposals.companyId))
        .leftJoin(mailBatches, eq(mailBatches.id, paperDisposals.batchId))
        .where(within(scope, paperDisposals, after))
        .orderBy(...orderBy)
        .limit(limit),
    { columns: [paperDisposals.date, paperDisposals.id], direction: "asc", keysOf: ({ date, id }) => [date, id] },
  );

export async function confirmDisposal(context: Context, actor: Actor, id: string) {
  const thePaper = within(actor, paperDisposals, eq(paperDisposals.id, id));
  const { companyId } = found(await firstRow(context.db.select().from(paperDisposals).where(thePaper)));
  await changeCompany(context, { companyId, actorId: actor.id }, async ({ tx, audit }) => {
    const { boxCode } = found(await firstRow(tx.delete(paperDisposals).where(thePaper).returning()));
    audit({ entity: "paper", entityId: id, action: "destroyed", ownerId: null, changes: { boxCode: [boxCode, null] } });
  });
}
