import { defineStrings } from "@expense/common/i18n/strings";

export const useProfileStrings = defineStrings({
  en: {
    title: "Profile",
    name: "Name",
    nameHint: "Approvers see it on your claims, and it is written in exports.",
    email: "Email address",
    company: "Company",
    changedElsewhere: "To change your address, ask whoever set up your account.",
  },
  ja: {
    title: "プロフィール",
    name: "氏名",
    nameHint: "申請の承認者に表示され、会計出力にも記載されます。",
    email: "メールアドレス",
    company: "会社",
    changedElsewhere: "メールアドレスの変更は、アカウントを作成した管理者に依頼してください。",
  },
});
