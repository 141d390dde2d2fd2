import type { Inventory } from "@expense/domain/api/deletion";
import { dueDay, referenceOf } from "@expense/domain/deletion/requests";
import { outcomeNote } from "@expense/domain/deletion/wording";
import type { Language } from "@expense/domain/language";

import type { Change } from "../audit/change";
import type { RequestRow } from "../database/schema/deletion";
import type { UserRow } from "../database/schema/people";
import { queueMails } from "../mail/outbox";

export type Contact = { to: string; language: Language };

export const contactOf = ({ email, language }: UserRow): Contact | null => (email ? { to: email, language } : null);

type Letter = Record<Language, { subject: string; text: string }>;

/** Unlike other mail it also goes to somebody who has been deactivated: it is the only way to reach a leaver. */
function send(change: Change, request: RequestRow, userId: string | null, { to, language }: Contact, letter: Letter) {
  const reference = referenceOf(request.id);
  const label = { ja: "受付番号", en: "Reference" }[language];
  const { subject, text } = letter[language];
  const mail = { to, subject: `${subject} (${reference})`, text: `${label}: ${reference}\n\n${text}` };
  return queueMails(change.context, change.tx, [{ userId, mail }], change.at);
}

export async function queueAcknowledgement(change: Change, request: RequestRow, person: UserRow) {
  const contact = contactOf(person);
  if (!contact) return;
  const due = dueDay(request.createdAt);
  const url = `${change.context.settings.publicUrl}/web/privacy`;
  const cancelling = request.filedByAdmin
    ? {
        ja: "この依頼は、会社の管理者があなたに代わって登録しました。心当たりがない場合は、会社に連絡してください。",
        en: "An admin of your company filed it for you. If you did not ask for that, tell your company.",
      }
    : {
        ja: `それまでは、次のページで確認や取り消しができます。\n${url}`,
        en: `Until then you can follow or cancel it:\n${url}`,
      };
  await send(change, request, person.id, contact, {
    ja: {
      subject: "【経費精算】データ削除の依頼を受け付けました",
      text: `データ削除の依頼を受け付けました。${due} までに会社が対応します。\n${cancelling.ja}`,
    },
    en: {
      subject: "Expense Settlement: your deletion request was received",
      text: `The request to delete your data was received. Your company is due to answer it by ${due}.\n${cancelling.en}`,
    },
  });
}

export async function queueRefusal(change: Change, request: RequestRow, person: UserRow, reason: string) {
  const contact = contactOf(person);
  if (!contact) return;
  await send(change, request, person.id, contact, {
    ja: {
      subject: "【経費精算】データ削除の依頼はお受けできませんでした",
      text: `会社は次の理由で依頼をお断りしました。データは削除されていません。あらためて依頼することもできます。\n\n${reason}`,
    },
    en: {
      subject: "Expense Settlement: your deletion request was refused",
      text: `Your company refused the request, for the reason below. Nothing was erased, and you may ask again.\n\n${reason}`,
    },
  });
}

/** It is tied to no user, so that no later run of the erasure takes it for a leftover. */
export async function queueLastMail(change: Change, request: RequestRow, sealedContact: string, outcome: Inventory) {
  await send(change, request, null, await change.context.vault.unseal<Contact>(sealedContact), {
    ja: {
      subject: "【経費精算】データを削除しました",
      text: `ご依頼のデータ削除が完了しました。\n\n${outcomeNote(outcome, "ja")}\n\nこのメールアドレスも削除されるため、これが最後のご連絡です。会社へのお問い合わせには受付番号をお伝えください。`,
    },
    en: {
      subject: "Expense Settlement: your data was erased",
      text: `Your deletion request is complete.\n\n${outcomeNote(outcome, "en")}\n\nThis address is erased too, so this is the last message. Quote the reference if you have a question for your company.`,
    },
  });
}
