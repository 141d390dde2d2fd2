import type { NotificationKind } from "@expense/domain/notifications";

import type { Change } from "../audit/change";
import { inChunks } from "../database/rows";
import { queueMails } from "../mail/outbox";
import { addressed } from "../users/account-mail";
import { listAddressees, listAdmins } from "../users/repository";
import { alertLetter } from "./alert-mail";
import { insertNotifications } from "./repository";

type About = { claimId?: string | null; receiptId?: string | null };

/** However many there are, it takes a few statements, since it runs under the company's lock. */
export async function notifyEach(change: Change, kind: NotificationKind, notices: (About & { userId: string })[]) {
  const { context, tx, companyId, at } = change;
  for (const chunk of inChunks(notices)) {
    const addressees = await listAddressees(
      tx,
      change,
      chunk.map(({ userId }) => userId),
    );
    const people = new Map(addressees.map((user) => [user.id, user]));
    const rows = chunk
      .filter(({ userId }) => people.has(userId))
      .map((notice) => ({ ...notice, kind, companyId, createdAt: at }));
    if (rows.length === 0) continue;
    await insertNotifications(tx, rows);
    const mails = rows.flatMap((row) => {
      const user = people.get(row.userId);
      return user?.alertsByMail ? addressed(context, user, alertLetter(row)) : [];
    });
    await queueMails(context, tx, mails);
  }
}

export const notify = (change: Change, userIds: string[], kind: NotificationKind, about: About) =>
  notifyEach(
    change,
    kind,
    [...new Set(userIds)].map((userId) => ({ ...about, userId })),
  );

export async function adminIds(change: Change): Promise<string[]> {
  return (await listAdmins(change.tx, change)).map(({ id }) => id);
}
