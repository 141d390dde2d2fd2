import type { BankDetails, BankReply } from "@expense/domain/api/bank";

import type { Employee } from "../actor";
import { changeAs } from "../audit/change";
import { requireFreshSignIn } from "../auth/fresh-sign-in";
import type { Context } from "../context";
import { inChunks } from "../database/rows";
import type { Scope } from "../database/scope";
import { deleteBankAccount, listBankAccounts, saveBankAccount } from "./repository";

const DIGITS_SHOWN = 3;

/** Unmasked, by user id. People who have entered none are absent. */
export async function readBankDetails({ db, vault }: Pick<Context, "db" | "vault">, scope: Scope, userIds: string[]) {
  const details = new Map<string, BankDetails>();
  for (const chunk of inChunks(userIds)) {
    for (const { userId, sealed } of await listBankAccounts(db, scope, chunk))
      details.set(userId, await vault.unseal<BankDetails>(sealed));
  }
  return details;
}

export async function showBankDetails(context: Context, owner: Employee): Promise<BankReply> {
  const details = (await readBankDetails(context, owner, [owner.id])).get(owner.id);
  if (!details) return { account: null };
  const { accountNumber, ...shown } = details;
  return {
    account: { ...shown, maskedNumber: accountNumber.slice(-DIGITS_SHOWN).padStart(accountNumber.length, "•") },
  };
}

/** Null removes them. The audit entry says that they changed, and never to what. */
export async function setBankDetails(context: Context, owner: Employee, details: BankDetails | null) {
  requireFreshSignIn(context, owner);
  const sealed = details && (await context.vault.seal(details));
  await changeAs(context, owner, async ({ tx, companyId, audit }) => {
    await (sealed ? saveBankAccount(tx, { userId: owner.id, companyId, sealed }) : deleteBankAccount(tx, owner.id));
    const action = sealed ? "bank_details_set" : "bank_details_removed";
    audit({ entity: "user", entityId: owner.id, action, ownerId: null, changes: null });
  });
}
