import { defineStrings } from "@expense/common/i18n/strings";

export const useAlertStrings = defineStrings({
  en: {
    title: "Notification settings",
    intro:
      "Decisions, mismatches and other news always reach your inbox. Mail and alerts say only what happened, with no names or amounts.",
    byMail: "By mail",
    onDevice: "Alerts on my phone",
    onDeviceHint: "While the app is closed they can be late, so keep mail on for anything urgent.",
    notAllowed: "This phone does not allow alerts from the app.",
    allow: "Allow alerts",
    channel: "Claims and receipts",
  },
  ja: {
    title: "通知設定",
    intro: "承認結果や原本の不一致などは、必ず「お知らせ」に届きます。メールと通知には、氏名や金額は含まれません。",
    byMail: "メールで受け取る",
    onDevice: "スマートフォンに通知",
    onDeviceHint: "アプリを閉じている間は遅れることがあります。急ぐ場合はメールもオンにしてください。",
    notAllowed: "この端末ではアプリの通知が許可されていません。",
    allow: "通知を許可",
    channel: "申請と領収書",
  },
});
