import { defineStrings } from "@expense/common/i18n/strings";

export const useCategoryStrings = defineStrings({
  en: {
    title: "Categories",
    add: "Add category",
    edit: "Edit category",
    name: "Name",
    accountCode: "Account code",
    accountCodeHint: "As in your accounting software.",
    taxRate: "Tax rate",
    taxRateHint: "For expenses whose receipt gives no rate.",
    active: "In use",
    activeHint: "Turn off to retire it. Changes here leave submitted claims as they are.",
    retired: "Retired",
  },
  ja: {
    title: "経費科目",
    add: "科目を追加",
    edit: "科目の編集",
    name: "科目名",
    accountCode: "科目コード",
    accountCodeHint: "会計ソフトのコードに合わせてください。",
    taxRate: "税率",
    taxRateHint: "領収書から税率がわからない経費に使います。",
    active: "使用する",
    activeHint: "オフにすると選べなくなります。ここでの変更は提出済みの申請に影響しません。",
    retired: "使用停止",
  },
});
