// The whole database, read from its own catalogue, so that nothing depends on what the product declares.
import { sql } from "drizzle-orm";

import type { Database } from "../../src/database/connection";

export type Dump = Record<string, Record<string, unknown>[]>;

const query = async (db: Database, text: string) => (await db.execute(sql.raw(text))).rows;

export const listColumns = (db: Database) =>
  query(
    db,
    `select table_schema as schema, table_name as table, column_name as column
     from information_schema.columns where table_schema not in ('pg_catalog', 'information_schema')`,
  );

/** Every row of every table, by `table` or, outside the public schema, `schema.table`. */
export async function dumpDatabase(db: Database): Promise<Dump> {
  const names = (await listColumns(db)).map(({ schema, table }) =>
    schema === "public" ? table : `${schema}.${table}`,
  );
  const tables = [...new Set(names)].map(
    (name) => `select '${name}' as name, coalesce(json_agg(t order by t::text), '[]') as rows from ${name} t`,
  );
  return Object.fromEntries((await query(db, tables.join(" union all "))).map(({ name, rows }) => [name, rows]));
}

/** Loads the product's own tables into an empty database. */
export const loadDump = (db: Database, dump: Dump) =>
  db.transaction(async (tx) => {
    await tx.execute(sql`set local session_replication_role = replica`);
    for (const [name, rows] of Object.entries(dump).filter(([name]) => !name.includes("."))) {
      const table = sql.identifier(name);
      await tx.execute(
        sql`insert into ${table} select * from json_populate_recordset(null::${table}, ${JSON.stringify(rows)}::text::json)`,
      );
    }
  });
