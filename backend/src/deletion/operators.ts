// An operator belongs to no company and owns no evidence, so there is no request to answer and nothing to judge.
import { Refusal } from "@expense/domain/errors";

import type { Context } from "../context";
import { findUserByEmail, updateUser } from "../users/repository";
import { writeLedgerEntry, type OperatorEntry } from "./ledger";
import { eraseUnjudgedRows } from "./policy-rows";

export async function applyOperatorEntry({ db, mailer }: Context, { userId, startedAt }: OperatorEntry) {
  await mailer.forget?.(userId);
  await db.transaction(async (tx) => {
    await updateUser(tx, userId, { active: false, erasedAt: startedAt });
    await eraseUnjudgedRows(tx, userId);
  });
}

export async function eraseOperator(context: Context, email: string) {
  const operator = await findUserByEmail(context.db, email);
  if (operator?.role !== "operator") throw new Refusal("operator_unknown");
  if (operator.active) throw new Refusal("operator_active");
  const entry = { companyId: null, userId: operator.id, startedAt: context.now().toISOString() };
  await writeLedgerEntry(context.files, entry);
  await applyOperatorEntry(context, entry);
  return { id: operator.id, erasedAt: entry.startedAt };
}
