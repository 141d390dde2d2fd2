import { useIsFocused } from "expo-router";
import { useEffect } from "react";
import { Platform } from "react-native";

import { confirm } from "@expense/common/components/confirm";
import { useCommonStrings } from "@expense/common/i18n/common-strings";

let unsavedForms = 0;
let isLeavingAgreed = false;
/** The history entry of each unsaved form that shows. */
const guardedPlaces = new Set<{ state: unknown; url: string }>();

export async function askToLeave() {
  const t = useCommonStrings.now();
  const question = { title: t.leaveTitle, message: t.leaveMessage, confirmLabel: t.leave, cancelLabel: t.keepEditing };
  return isLeavingAgreed || confirm({ ...question, destructive: true });
}

/** For a way out that removes no screen from the stack, such as the side navigation. */
export const mayLeave = async () => unsavedForms === 0 || askToLeave();

/** Back and Forward have moved the address by the time a page hears of them. The router hears only after the answer. */
async function holdHistory(event: PopStateEvent) {
  const [place] = guardedPlaces;
  if (!place || isLeavingAgreed) return;
  event.stopImmediatePropagation();
  const asked = location.href;
  if (await askToLeave()) {
    isLeavingAgreed = true;
    dispatchEvent(new PopStateEvent("popstate", { state: history.state }));
    isLeavingAgreed = false;
  } else if (location.href === asked) history.pushState(place.state, "", place.url);
}

// Listeners run in the order that they were added, so the root layout loads this before the router starts.
if (Platform.OS === "web") addEventListener("popstate", holdHistory);

/** In a browser, asks before closing the tab, reloading, Back, Forward or the side navigation loses typed text. */
export function useBrowserGuard(unsaved: boolean) {
  const guarding = unsaved && Platform.OS === "web";
  const showing = useIsFocused();

  useEffect(() => {
    if (!guarding) return;
    const warn = (event: Event) => event.preventDefault();
    unsavedForms += 1;
    addEventListener("beforeunload", warn);
    return () => {
      unsavedForms -= 1;
      removeEventListener("beforeunload", warn);
    };
  }, [guarding]);

  useEffect(() => {
    if (!guarding || !showing) return;
    const place = { state: history.state as unknown, url: location.href };
    guardedPlaces.add(place);
    return () => void guardedPlaces.delete(place);
  }, [guarding, showing]);
}
