import { hasRole } from "@expense/domain/roles";

import { useAction } from "@expense/common/api/hooks";
import { CLIENT } from "@expense/common/client";
import { confirm } from "@expense/common/components/confirm";
import { chooseLanguage, useLanguageStore } from "@expense/common/i18n/language";
import { destinationsOf } from "@expense/common/navigation/destinations";
import { signOut } from "@expense/common/session/session";
import { useMe } from "@expense/common/session/store";

import { SETTINGS_ROWS } from "./rows";
import { useSettingsStrings } from "./strings";

export function useSettings() {
  const t = useSettingsStrings();
  const me = useMe();
  const { choice, language } = useLanguageStore();
  const onPhone = CLIENT === "phone";
  const rows = [
    ...destinationsOf(me.role).filter(({ phone }) => onPhone && phone === "settings"),
    ...SETTINGS_ROWS.filter(({ roles }) => hasRole(me.role, roles)),
  ];
  const leave = useAction(async () => {
    const message = onPhone ? t.queueKept : undefined;
    if (await confirm({ title: t.signOutTitle, message, confirmLabel: t.signOut })) await signOut();
  });
  return {
    me,
    rows: rows.map(({ path, icon, label }) => ({ path, icon, label: label[language] })),
    languageChoice: choice,
    chooseLanguage: useAction(chooseLanguage).mutate,
    signOut: leave.mutate,
  };
}
