import type { Wording } from "@expense/domain/language";
import type { Role } from "@expense/domain/roles";

import type { Glyph } from "@expense/common/components/Icon";

type SettingsRow = { path: string; icon: Glyph; label: Wording; roles: readonly Role[] };

/** The screens that Settings leads to, in both apps. */
// prettier-ignore
export const SETTINGS_ROWS: SettingsRow[] = [
];
