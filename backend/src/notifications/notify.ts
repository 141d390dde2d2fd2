import type { NotificationKind } from "@expense/domain/notifications";

import type { Change } from "../audit/change";
import { writeTo } from "../users/account-mail";
import { listDeciders, listWantingMail } from "../users/repository";
import { alertLetter } from "./alert-mail";
import { insertNotifications } from "./repository";

type About = { claimId?: string | null; receiptId?: string | null };

export async function notify(change: Change, userIds: string[], kind: NotificationKind, about: About) {
  const rows = [...new Set(userIds)].map((userId) => ({
    ...about,
    userId,
    kind,
    companyId: change.companyId,
    createdAt: change.at,
  }));
  if (rows.length === 0) return;
  await insertNotifications(change.tx, rows);
  for (const user of await listWantingMail(change.tx, change, userIds)) {
    await writeTo(change.context, change.tx, user, alertLetter({ kind, ...about }));
  }
}

export async function adminIds(change: Change): Promise<string[]> {
  return (await listDeciders(change.tx, change)).filter(({ role }) => role === "admin").map(({ id }) => id);
}
