// The preview, the note, the last mail and the printable record all say the same thing in the same words.
import type { Inventory, KeptGroup } from "../api/deletion";
import type { Day } from "../dates";
import type { Language, Wording } from "../language";
import { DAYS_TO_SHELVE, type KeepReason } from "./keeping";
import { ERASED_KINDS, type ErasedKind } from "./requests";

export const KIND_NAMES: Record<ErasedKind, Wording> = {
  profile: { ja: "氏名・メールアドレス・設定", en: "Name, e-mail address and settings" },
  bankDetails: { ja: "振込先口座", en: "Bank details" },
  signIns: { ja: "端末のログイン情報", en: "Sign-ins on devices" },
  passkeys: { ja: "パスキー", en: "Passkeys" },
  receipts: { ja: "領収書と画像", en: "Receipts and their images" },
  claims: { ja: "申請", en: "Claims" },
  items: { ja: "経費明細", en: "Expense items" },
  cardSources: { ja: "カード・口座の連携", en: "Linked cards and accounts" },
  cardLines: { ja: "カードの利用明細", en: "Card lines" },
  notifications: { ja: "通知", en: "Notifications" },
  exports: { ja: "会計出力ファイル", en: "Accounting export files" },
};

export const WHY_KEPT: Record<KeepReason, Wording> = {
  held: { ja: "法的な手続きのため、会社が保全しています。", en: "The company has placed them under a legal hold." },
  shelved: {
    ja: "原本を倉庫で保管しており、税務上の証拠として保存します。",
    en: "The paper originals are in the warehouse, as legal evidence for tax.",
  },
  booked: {
    ja: "承認済みの経費の記録で、税法により保存が必要です。",
    en: "They record approved expenses, which tax law requires the company to keep.",
  },
  awaiting_shelving: {
    ja: `原本を送付済みです。${DAYS_TO_SHELVE}日以内に倉庫へ収められた場合は、そこから10年間保存します。`,
    en: `Their paper was sent. If it is shelved within ${DAYS_TO_SHELVE} days, they are kept for 10 years from then.`,
  },
};

export const SUMMARY_WORDS = {
  erased: { ja: "削除したもの", en: "Erased" },
  kept: { ja: "証拠として保存するもの", en: "Kept as legal evidence" },
  nothingKept: { ja: "証拠として保存するものはありません。", en: "Nothing is kept as evidence." },
  stillPersonal: {
    ja: "保存する記録は名前のない利用者に紐づきます。ただし、画像、申請の件名、目的、参加者、コメント、使用したカード明細、変更履歴、出力済みファイルには氏名が残ることがあります。閲覧できるのは会社の管理者（原本の保管まではオペレーターも）だけで、閲覧はすべて記録されます。期限を過ぎると自動的に削除されます。",
    en: "What is kept is tied to a nameless user. Its images, titles, purposes, attendees, comments, card lines and history, and issued exports, may still name the person. Only the company's admins can see it (and operators, until the paper is shelved), and each view is logged. It is erased automatically when its date has passed.",
  },
  alwaysStays: {
    ja: "監査記録には名前のないIDが残ります。他の人の申請に対する承認・差し戻しとそのコメントは、その人の記録として残ります。",
    en: "A nameless id stays in the audit log. Decisions on other people's claims, with their comments, stay as those people's records.",
  },
} satisfies Record<string, Wording>;

export function untilText({ firstUntil, lastUntil }: KeptGroup, language: Language, write = (day: Day) => day): string {
  if (firstUntil === null || lastUntil === null)
    return { ja: "保全が解除されるまで", en: "Until the hold is released" }[language];
  const days = [...new Set([firstUntil, lastUntil])].map(write);
  return { ja: `${days.join("～")}まで`, en: `Until ${days.join(" – ")}` }[language];
}

export const countText = (count: number, language: Language): string =>
  count.toLocaleString("en-US") + (language === "ja" ? "件" : "");

/** The kinds that have something in them, in reading order. */
export const erasedRows = ({ erased }: Inventory) =>
  ERASED_KINDS.map((kind) => ({ kind, count: erased[kind] })).filter(({ count }) => count > 0);

export type Section = { heading: string | null; lines: string[] };

/** What a finished erasure did. It holds counts and dates, and nothing of the person. */
export function outcomeSections(outcome: Inventory, language: Language): Section[] {
  const counted = ({ kind, count }: { kind: ErasedKind; count: number }) =>
    `${KIND_NAMES[kind][language]}: ${countText(count, language)}`;
  const kept = outcome.kept.map(
    (group) => `${counted(group)} (${untilText(group, language)}) ${WHY_KEPT[group.reason][language]}`,
  );
  const caveat = kept.length > 0 ? SUMMARY_WORDS.stillPersonal : SUMMARY_WORDS.nothingKept;
  return [
    { heading: SUMMARY_WORDS.erased[language], lines: erasedRows(outcome).map(counted) },
    ...(kept.length > 0 ? [{ heading: SUMMARY_WORDS.kept[language], lines: kept }] : []),
    { heading: null, lines: [caveat[language], SUMMARY_WORDS.alwaysStays[language]] },
  ];
}

export const outcomeNote = (outcome: Inventory, language: Language): string =>
  outcomeSections(outcome, language)
    .map(({ heading, lines }) => (heading ? [heading, ...lines.map((line) => `- ${line}`)] : lines).join("\n"))
    .join("\n\n");
