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
  passkey_exists: { status: 409, ja: "このパスキーは登録済みです。", en: "You have already added this passkey." },
  too_many_passkeys: {
    status: 409,
    ja: `パスキーは${MAX_PASSKEYS}個までです。使っていないものを削除してください。`,
    en: `You can have ${MAX_PASSKEYS} passkeys. Remove one that you no longer use.`,
  },
} as const satisfies ErrorCodes;
