import { defineStrings } from "@expense/common/i18n/strings";

export const useAdminStrings = defineStrings({
  en: { title: "Admin", saveAndNext: "Save and add another" },
  ja: { title: "管理", saveAndNext: "保存して次を追加" },
});
