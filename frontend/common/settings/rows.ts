import type { Wording } from "@expense/domain/language";
import { EMPLOYEES, ROLES, type Role } from "@expense/domain/roles";
import BellRing from "lucide-react-native/icons/bell-ring";
import KeyRound from "lucide-react-native/icons/key-round";
import Landmark from "lucide-react-native/icons/landmark";
import UserRoundPen from "lucide-react-native/icons/user-round-pen";
import UserRoundX from "lucide-react-native/icons/user-round-x";

import type { Glyph } from "@expense/common/components/Icon";

type SettingsRow = { path: string; icon: Glyph; label: Wording; roles: readonly Role[] };

/** The screens that Settings leads to, in both apps. */
// prettier-ignore
export const SETTINGS_ROWS: SettingsRow[] = [
  { path: "/settings/profile", icon: UserRoundPen, label: { en: "Profile", ja: "プロフィール" }, roles: ROLES },

  { path: "/settings/bank", icon: Landmark, label: { en: "Bank details", ja: "振込先口座" }, roles: EMPLOYEES },

  { path: "/settings/notifications", icon: BellRing, label: { en: "Notification settings", ja: "通知設定" }, roles: EMPLOYEES },

  { path: "/settings/passkeys", icon: KeyRound, label: { en: "Passkeys", ja: "パスキー" }, roles: ROLES },

  { path: "/privacy", icon: UserRoundX, label: { en: "Request deletion of my data", ja: "データの削除を依頼" }, roles: EMPLOYEES },
];
