import type { NotificationKind } from "@expense/domain/notifications";

import type { Change } from "../audit/change";
import { writeTo } from "../users/account-mail";
import { listAddressees, listDeciders } from "../users/repository";
import { alertLetter } from "./alert-mail";
import { insertNotifications } from "./repository";

type About = { claimId?: string | null; receiptId?: string | null };

export async function notify(change: Change, userIds: string[], kind: NotificationKind, about: About) {
  const people = await listAddressees(change.tx, change, userIds);
  const rows = people.map(({ id: userId }) => ({
    ...about,
    userId,
    kind,
    companyId: change.companyId,
    createdAt: change.at,
  }));
  if (rows.length === 0) return;
  await insertNotifications(change.tx, rows);
  for (const user of people.filter(({ alertsByMail }) => alertsByMail)) {
    await writeTo(change.context, change.tx, user, alertLetter({ kind, ...about }));
  }
}

export async function adminIds(change: Change): Promise<string[]> {
  return (await listDeciders(change.tx, change)).filter(({ role }) => role === "admin").map(({ id }) => id);
}
