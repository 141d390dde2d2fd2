import type { UserDetail, UserInput, UserPatch } from "@expense/domain/api/users";
import { found, Refusal } from "@expense/domain/errors";
import { approves } from "@expense/domain/roles";

import type { Change } from "../audit/change";
import { deleteCodesOf, deleteSessionsOf } from "../auth/repository";
import type { Database } from "../database/connection";
import type { Scope } from "../database/scope";
import { deletePasskeysOf } from "../passkeys/repository";
import { ADDRESS_CHANGED, INVITATION, writeTo } from "./account-mail";
import { dutiesOf, handOver } from "./handover";
import { userView } from "./profile";
import { findColleague, findUserByEmail, listAdmins, listDeciders, userRows } from "./repository";

const UNIQUE_VIOLATION = "23505";

/** An address is unique across companies, where no company's lock reaches, so the database decides. */
export const refusingTakenEmail = <Result>(write: PromiseLike<Result>): PromiseLike<Result> =>
  write.then(undefined, (error: { cause?: { code?: string } }) => {
    throw error.cause?.code === UNIQUE_VIOLATION ? Refusal.ofField("email", "email_taken") : error;
  });

export async function isLastAdmin(db: Database, scope: Scope, userId: string) {
  const admins = await listAdmins(db, scope);
  return admins.length === 1 && admins[0]?.id === userId;
}

export async function checkApprover(change: Change, field: string, id: string | null | undefined, personId?: string) {
  if (!id) return;
  const deciders = await listDeciders(change.tx, change);
  if (id === personId || !deciders.some((decider) => decider.id === id)) {
    throw Refusal.ofField(field, "other_approver_needed");
  }
}

/** Otherwise old tokens and passkeys would work again when the person is reactivated. */
export async function signOutEverywhere(tx: Database, userId: string) {
  await deleteSessionsOf(tx, userId);
  await deleteCodesOf(tx, userId);
  await deletePasskeysOf(tx, userId);
}

export async function showUser(db: Database, scope: { companyId: string }, id: string): Promise<UserDetail> {
  const user = found(await findColleague(db, scope, id));
  return { ...userView(user), duties: await dutiesOf(db, scope, id) };
}

export async function addUser(change: Change, input: UserInput) {
  await checkApprover(change, "approverId", input.approverId);
  const user = await refusingTakenEmail(userRows.insert(change, { ...input, createdAt: change.at }));
  await writeTo(change.context, change.tx, user, INVITATION);
  return user;
}

/** Somebody who stops approving, by deactivation or demotion, hands over in the same transaction. */
export async function changeUser(change: Change, id: string, { successorId = null, ...patch }: UserPatch) {
  const before = found(await findColleague(change.tx, change, id));
  if (before.email === null) throw new Refusal("user_erased");
  await checkApprover(change, "approverId", patch.approverId, id);
  await checkApprover(change, "successorId", successorId, id);
  const { active = before.active, role = before.role } = patch;
  if (!(active && role === "admin") && (await isLastAdmin(change.tx, change, id))) throw new Refusal("last_admin");

  const after = await refusingTakenEmail(userRows.update(change, before, "edited", patch));
  if (approves(before) && !approves(after)) await handOver(change, id, successorId);
  if (!after.active) await signOutEverywhere(change.tx, id);
  if (after.email !== before.email) {
    // Whoever could read the old address's mail may have signed in with it.
    await signOutEverywhere(change.tx, id);
    await writeTo(change.context, change.tx, before, ADDRESS_CHANGED);
  }
  return after;
}

/** While a company has an admin, who else becomes one is for them to say, not for the provider. */
export async function appointAdmin(change: Change, person: { email: string; displayName: string }) {
  if ((await listAdmins(change.tx, change)).length > 0) throw new Refusal("company_has_admin");
  const known = await findUserByEmail(change.tx, person.email);
  return known?.companyId === change.companyId
    ? changeUser(change, known.id, { role: "admin", active: true })
    : addUser(change, { ...person, role: "admin", approverId: null });
}
