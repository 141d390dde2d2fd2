import { meApi } from "@expense/domain/api/me";
import { useEffect, useRef } from "react";

import { call } from "@expense/common/api/call";
import { useOnline } from "@expense/common/device/use-online";
import { useLanguage } from "@expense/common/i18n/language";
import { useMe } from "@expense/common/session/store";

/** Mail follows the language that the app was last opened or set in. */
export function useMailLanguage() {
  const language = useLanguage();
  const online = useOnline();
  const told = useRef<string | null>(useMe().language);
  useEffect(() => {
    if (!online || told.current === language) return;
    told.current = language;
    // Tried again on the next start or reconnection.
    call(meApi.update, { body: { language } }).catch(() => (told.current = null));
  }, [language, online]);
}
