import { MAX_CATEGORIES, MAX_RETENTION_YEARS, MIN_RETENTION_YEARS } from "../limits";
import type { ErrorCodes } from "./error-code";

export const ADMIN_ERRORS = {
  email_taken: {
    status: 409,
    ja: "このメールアドレスはすでに登録されています。",
    en: "Somebody already has this e-mail address.",
  },
  role_invalid: {
    status: 400,
    ja: "役割は申請者・承認者・管理者から選んでください。",
    en: "The role must be applicant, approver or admin.",
  },
  last_admin: {
    status: 409,
    ja: "管理者がいなくなります。先に別の人を管理者にしてください。",
    en: "This is the company's only admin. Make somebody else an admin first.",
  },
  user_erased: {
    status: 409,
    ja: "データを削除したユーザーは変更できません。",
    en: "A person whose data was erased cannot be changed.",
  },
  company_has_admin: {
    status: 409,
    ja: "この会社には管理者がいます。追加はその管理者に依頼してください。",
    en: "This company has an admin. Ask them to add another.",
  },
  operator_unknown: {
    status: 404,
    ja: "このメールアドレスのオペレーターはいません。",
    en: "No operator has this e-mail address.",
  },
  operator_active: {
    status: 409,
    ja: "このオペレーターはまだログインできます。先に無効にしてください。",
    en: "This operator can still sign in. Deactivate them first.",
  },
  other_approver_needed: {
    status: 400,
    ja: "本人以外の、有効な承認者または管理者を選んでください。",
    en: "Choose an active approver or admin other than this person.",
  },
  approver_left: {
    status: 409,
    ja: "承認者が不在になり、代わりの人もいないため差し戻されました。経理担当者に確認して再申請してください。",
    en: "The approver left and nobody could stand in. Ask your accounting admin, then submit again.",
  },
  category_exists: { status: 409, ja: "同じ名前の経費科目があります。", en: "A category already has this name." },
  too_many_categories: {
    status: 409,
    ja: `経費科目は${MAX_CATEGORIES}件までです。`,
    en: `A company has at most ${MAX_CATEGORIES} categories.`,
  },
  account_code_invalid: {
    status: 400,
    ja: "科目コードは英数字とハイフンで、20文字までです。",
    en: "An account code is up to 20 letters, digits and hyphens.",
  },
  retention_invalid: {
    status: 400,
    ja: `保存年数は${MIN_RETENTION_YEARS}年から${MAX_RETENTION_YEARS}年までです。`,
    en: `Retention must be from ${MIN_RETENTION_YEARS} to ${MAX_RETENTION_YEARS} years.`,
  },
  month_invalid: { status: 400, ja: "1月から12月で選んでください。", en: "Choose a month from 1 to 12." },
} as const satisfies ErrorCodes;
