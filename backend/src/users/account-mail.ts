import type { Language } from "@expense/domain/language";

import type { Context } from "../context";
import type { Database } from "../database/connection";
import type { UserRow } from "../database/schema/people";
import type { Mail } from "../mail/mailer";
import { queueMails, type Outgoing } from "../mail/outbox";

export type Letter = Record<Language, (webUrl: string) => Omit<Mail, "to">>;

/** In the person's own language. Somebody without access gets nothing. */
export function addressed({ settings }: Context, user: UserRow, letter: Letter): Outgoing[] {
  if (!user.active || !user.email) return [];
  return [{ userId: user.id, mail: { to: user.email, ...letter[user.language](`${settings.publicUrl}/web`) } }];
}

export const writeTo = (context: Context, tx: Database, user: UserRow, letter: Letter) =>
  queueMails(context, tx, addressed(context, user, letter));

// A newcomer has not chosen a language yet.
const invitation = (webUrl: string) => ({
  subject: "経費精算へのご招待 / Your Expense Settlement account",
  text: `経費精算のアカウントが作成されました。このメールアドレスでログインできます。\nYou now have an Expense Settlement account. Sign in with this e-mail address.\n\n${webUrl}/`,
});
export const INVITATION: Letter = { ja: invitation, en: invitation };

export const ADDRESS_CHANGED: Letter = {
  ja: () => ({
    subject: "経費精算のメールアドレスが変更されました",
    text: "管理者があなたのログイン用メールアドレスを変更しました。このアドレスではログインできません。心当たりがない場合は、すぐに会社に連絡してください。",
  }),
  en: () => ({
    subject: "Your Expense Settlement address was changed",
    text: "An admin changed the address that you sign in with, so this one no longer works. If you did not expect that, tell your company at once.",
  }),
};
