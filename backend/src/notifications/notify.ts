import type { NotificationKind } from "@expense/domain/notifications";

import type { Change } from "../audit/change";
import { listDeciders } from "../users/repository";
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
  if (rows.length > 0) await insertNotifications(change.tx, rows);
}

export async function adminIds(change: Change): Promise<string[]> {
  return (await listDeciders(change.tx, change)).filter(({ role }) => role === "admin").map(({ id }) => id);
}
