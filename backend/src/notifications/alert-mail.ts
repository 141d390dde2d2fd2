import { NOTIFICATION_HEADLINES, screenOf, type Subject } from "@expense/domain/notifications";

import type { Letter } from "../users/account-mail";

/** A headline and a link. Names, titles and amounts stay behind the sign-in. */
export function alertLetter(subject: Subject): Letter {
  const { ja, en } = NOTIFICATION_HEADLINES[subject.kind];
  const path = screenOf(subject);
  return {
    ja: (webUrl) => ({
      subject: `【経費精算】${ja}`,
      text: `${ja}。\n${webUrl}${path}\n\nこのメールは「設定」の「通知設定」で停止できます。`,
    }),
    en: (webUrl) => ({
      subject: `Expense Settlement: ${en}`,
      text: `${en}.\n${webUrl}${path}\n\nYou can turn these messages off in the app, under Notification settings.`,
    }),
  };
}
