import type { ErrorCodes } from "./error-code";

export const GENERAL_ERRORS = {
  invalid_request: { status: 400, ja: "入力内容を確認してください。", en: "Please check what you entered." },
  unauthenticated: { status: 401, ja: "ログインしてください。", en: "Please sign in." },
  wrong_code: {
    status: 401,
    ja: "コードが正しくないか、有効期限が切れています。",
    en: "That code is wrong or has expired.",
  },
  session_ended: {
    status: 401,
    ja: "ログインの有効期限が切れました。もう一度ログインしてください。",
    en: "Your sign-in has ended. Please sign in again.",
  },
  forbidden: { status: 403, ja: "この操作を行う権限がありません。", en: "Your role does not allow this." },
  fresh_sign_in_required: {
    status: 403,
    ja: "本人確認のため、もう一度ログインしてください。",
    en: "Please sign in again to confirm that it is you.",
  },
  tls_required: { status: 403, ja: "HTTPSで接続してください。", en: "This server answers only over HTTPS." },
  not_found: {
    status: 404,
    ja: "見つかりませんでした。削除された可能性があります。",
    en: "This was not found. It may have been removed.",
  },
  stale_version: {
    status: 409,
    ja: "表示した後に内容が変更されました。最新の内容を確認してください。",
    en: "This changed after you opened it. Please look at it again.",
  },
  account_erased: {
    status: 410,
    ja: "このアカウントのデータは削除されました。",
    en: "This account's data has been erased.",
  },
  request_too_large: { status: 413, ja: "送信する内容が大きすぎます。", en: "The request is too large." },
  upload_cut_short: {
    status: 408,
    ja: "ファイルが途中までしか届きませんでした。もう一度送信してください。",
    en: "Only part of the file arrived. Please send it again.",
  },
  json_expected: {
    status: 415,
    ja: "フォームではなくJSONで送信してください。",
    en: "Send this as JSON, not as a form.",
  },
  too_many_requests: {
    status: 429,
    ja: "操作が多すぎます。しばらくしてからお試しください。",
    en: "Too many attempts. Please try again in a little while.",
  },
  internal: {
    status: 500,
    ja: "サーバーで問題が発生しました。もう一度お試しください。",
    en: "Something went wrong on the server. Please try again.",
  },
  database_unavailable: {
    status: 503,
    ja: "データベースを利用できません。しばらくしてからお試しください。",
    en: "The database is unavailable. Please try again shortly.",
  },
  storage_unavailable: {
    status: 503,
    ja: "ファイルの保存先を利用できません。しばらくしてからお試しください。",
    en: "File storage is unavailable. Please try again shortly.",
  },
} as const satisfies ErrorCodes;
