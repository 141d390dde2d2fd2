import { getTableName, not } from "drizzle-orm";

import type { Context } from "../context";
import { claims } from "../database/schema/claims";
import { receipts } from "../database/schema/receipts";
import { ownedBy } from "../database/scope";
import { takeInventory } from "./inventory";
import type { Subject } from "./judge";
import { TABLE_POLICIES } from "./policy";
import { countErasable } from "./policy-rows";
import { strayHistory, unnamedFiles } from "./traces";

/** Looks again, changing nothing. `leftovers` names each place where something is still there that should not be. */
export async function checkErasure(context: Context, subject: Subject) {
  const { db } = context;
  const inventory = await takeInventory(db, subject);
  const leftovers = new Set(Object.entries(inventory.erased).flatMap(([kind, count]) => (count > 0 ? kind : [])));

  for (const policy of TABLE_POLICIES) {
    if ((await countErasable(db, policy, subject.id)) > 0) leftovers.add(getTableName(policy.table));
  }
  for (const table of [receipts, claims]) {
    if ((await db.$count(table, ownedBy(subject, table, not(table.restricted)))) > 0) leftovers.add("unrestricted");
  }
  if (!(await strayHistory(db, subject).next()).done) leftovers.add("history");

  let filesKeptByLedger = false;
  for await (const { kept } of unnamedFiles(context, subject)) {
    if (kept) filesKeptByLedger = true;
    else leftovers.add("files");
  }
  return { inventory, filesKeptByLedger, leftovers: [...leftovers] };
}
