import { inArray } from "drizzle-orm";
import type { PgColumn, PgTable } from "drizzle-orm/pg-core";
import { isDeepStrictEqual } from "node:util";

import { inChunks, onlyRow } from "../database/rows";
import { within } from "../database/scope";
import type { FieldChanges } from "./chain";
import type { Change } from "./change";

type CompanyTable = PgTable & { id: PgColumn; companyId: PgColumn };
type Fields = Record<string, unknown>;

const differing = (before: Fields, after: Fields) =>
  Object.keys(after).filter(
    (field) => after[field] !== undefined && !isDeepStrictEqual(before[field] ?? null, after[field]),
  );

export const changesBetween = (before: Fields, after: Fields): FieldChanges =>
  Object.fromEntries(differing(before, after).map((field) => [field, [before[field] ?? null, after[field]]]));

/**
 * The only way that rows of an audited table are written, so that no change can miss its entry.
 * `unrecorded` columns are bookkeeping or derived, and their values are left out of the entries.
 */
export function auditedTable<Table extends CompanyTable>(
  entity: string,
  table: Table,
  options: { ownerOf: (row: Table["$inferSelect"]) => string | null; unrecorded?: (keyof Table["$inferSelect"])[] },
) {
  type Row = Table["$inferSelect"];
  const anyTable: CompanyTable = table;
  const unrecorded = new Set<unknown>(["id", "companyId", "createdAt", ...(options.unrecorded ?? [])]);
  const idOf = (row: Row) => String(row.id);
  const among = (change: Change, rows: Row[]) => within(change, table, inArray(table.id, rows.map(idOf)));

  function record(change: Change, row: Row, action: string, before: Fields, after: Fields) {
    const recorded = Object.entries(after).filter(([field]) => !unrecorded.has(field));
    const changes = changesBetween(before, Object.fromEntries(recorded));
    change.audit({ entity, entityId: idOf(row), action, ownerId: options.ownerOf(row), changes });
  }

  /** Rows that already have these values are left alone. Undefined values are ignored. */
  async function updateAll(change: Change, rows: Row[], action: string, patch: Partial<Row>) {
    const changed = rows.filter((row) => differing(row, patch).length > 0);
    for (const chunk of inChunks(changed)) await change.tx.update(anyTable).set(patch).where(among(change, chunk));
    for (const row of changed) record(change, row, action, row, patch);
  }

  return {
    updateAll,
    async insert(change: Change, values: Omit<Table["$inferInsert"], "companyId">): Promise<Row> {
      const row: Row = await onlyRow(
        change.tx
          .insert(anyTable)
          .values({ ...values, companyId: change.companyId })
          .returning(),
      );
      record(change, row, "created", {}, row);
      return row;
    },
    async update(change: Change, row: Row, action: string, patch: Partial<Row>): Promise<Row> {
      await updateAll(change, [row], action, patch);
      return { ...row, ...Object.fromEntries(differing(row, patch).map((field) => [field, patch[field]])) };
    },
    async remove(change: Change, rows: Row[], action: string) {
      for (const chunk of inChunks(rows)) await change.tx.delete(anyTable).where(among(change, chunk));
      for (const row of rows) change.audit({ entity, entityId: idOf(row), action, ownerId: null, changes: null });
    },
  };
}
