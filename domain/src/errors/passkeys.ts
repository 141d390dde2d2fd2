import { MAX_PASSKEYS } from "../limits";
import type { ErrorCodes } from "./error-code";

export const PASSKEY_ERRORS = {
  wrong_passkey: {
    status: 401,
    ja: "このパスキーではログインできません。メールアドレスを確認するか、コードでログインしてください。",
    en: "That passkey does not sign in this address. Check the address, or use a code.",
  },
  passkey_invalid: {
    status: 400,
    ja: "パスキーを確認できませんでした。もう一度お試しください。",
    en: "The passkey could not be checked. Please try again.",
  },
  passkey_not_made: {
    status: 400,
    ja: "パスキーは作成されませんでした。端末に画面ロックが設定されているか確認して、もう一度お試しください。",
    en: "No passkey was made. Check that this device has a screen lock, and try again.",
  },
  passkey_not_given: {
    status: 401,
    ja: "パスキーは使われませんでした。もう一度試すか、コードでログインして「設定」からパスキーを追加してください。",
    en: "No passkey was used. Try again, or sign in with a code and add one in Settings.",
  },
  passkey_exists: {
    status: 409,
    ja: "この端末のパスキーは登録済みです。",
    en: "This device already has a passkey of yours.",
  },
  too_many_passkeys: {
    status: 409,
    ja: `パスキーは${MAX_PASSKEYS}個までです。使っていないものを削除してください。`,
    en: `You can have ${MAX_PASSKEYS} passkeys. Remove one that you no longer use.`,
  },
} as const satisfies ErrorCodes;
