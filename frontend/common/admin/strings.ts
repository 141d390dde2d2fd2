import { defineStrings } from "@expense/common/i18n/strings";

export const useAdminStrings = defineStrings({
  en: { title: "Admin" },
  ja: { title: "管理" },
});
