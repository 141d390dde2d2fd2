import { defineStrings } from "@expense/common/i18n/strings";

export const useSettingsStrings = defineStrings({
  en: {
    title: "Settings",
    language: "Language",
    systemLanguage: "Same as device",
    signOut: "Sign out",
    signOutTitle: "Sign out?",
    queueKept: "Photos that are waiting to upload stay on this phone, and go up when you sign in again.",
  },
  ja: {
    title: "設定",
    language: "言語",
    systemLanguage: "端末に合わせる",
    signOut: "ログアウト",
    signOutTitle: "ログアウトしますか？",
    queueKept: "アップロード待ちの写真はこの端末に残り、次回のログイン時に送信されます。",
  },
});
