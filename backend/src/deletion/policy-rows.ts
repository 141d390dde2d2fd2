import { and, getTableColumns, or, sql, type SQL } from "drizzle-orm";

import type { Database } from "../database/connection";
import { TABLE_POLICIES } from "./policy";
import type { TablePolicy } from "./policy/declare";

function notYetBlank({ table, blank = {} }: TablePolicy) {
  const columns = getTableColumns(table);
  return or(...Object.entries(blank).map(([name, value]) => sql`${columns[name]} is distinct from ${value}`));
}

/** The person's rows that the policy deletes or overwrites whatever their dates. Undefined when there can be none. */
function erasable(policy: TablePolicy, personId: string): SQL | undefined {
  if (policy.rows === "erase") return policy.of?.(personId);
  return policy.of && policy.blank && and(policy.of(personId), notYetBlank(policy));
}

export async function countErasable(db: Database, policy: TablePolicy, personId: string) {
  const rows = erasable(policy, personId);
  return rows ? db.$count(policy.table, rows) : 0;
}

/** Judged tables are left to the steps that judge them. */
export async function eraseUnjudgedRows(db: Database, personId: string) {
  for (const policy of TABLE_POLICIES) {
    const { table, rows, blank } = policy;
    const condition = erasable(policy, personId);
    if (condition && rows === "erase") await db.delete(table).where(condition);
    if (condition && rows === "stay" && blank) await db.update(table).set(blank).where(condition);
  }
}

export async function eraseMentions(db: Database, personId: string) {
  for (const { table, mentioning } of TABLE_POLICIES) {
    if (mentioning) await db.delete(table).where(mentioning(personId));
  }
}
