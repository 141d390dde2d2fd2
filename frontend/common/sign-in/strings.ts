import { defineStrings } from "@expense/common/i18n/strings";

export const useSignInStrings = defineStrings({
  en: {
    tagline: "Photograph it. Post it. Claimed.",
    title: "Sign in",
    emailIntro: "We will mail you a one-time code.",
    email: "Email address",
    sendCode: "Send code",
    usePasskey: "Use a passkey",
    codeIntro: (email: string, minutes: number) =>
      `If ${email} has an account, a code is on its way. It works for ${minutes} minutes.`,
    code: "6-digit code",
    signIn: "Sign in",
    resend: "Send a new code",
    resent: "A new code was sent",
    otherAddress: "Use another address",
    trial: "The accounts and the code are printed where the server was started.",
  },
  ja: {
    tagline: "撮って、投函するだけ。",
    title: "ログイン",
    emailIntro: "ワンタイムコードをメールでお送りします。",
    email: "メールアドレス",
    sendCode: "コードを送信",
    usePasskey: "パスキーを使う",
    codeIntro: (email, minutes) => `${email} が登録済みであれば、コードが届きます。有効期限は${minutes}分です。`,
    code: "6桁のコード",
    signIn: "ログイン",
    resend: "コードを再送",
    resent: "新しいコードを送信しました",
    otherAddress: "別のアドレスを使う",
    trial: "アカウントとコードは、サーバーを起動した画面に表示されています。",
  },
});
