import { useIsFocused } from "expo-router";
import { useEffect, useLayoutEffect, useRef } from "react";
import { Platform, type View } from "react-native";

import { useCommonStrings } from "@expense/common/i18n/common-strings";

/** Puts the keyboard on the heading of the screen that shows, from where Tab leads into it. */
export function focusHeading(page: ParentNode) {
  const heading = page.querySelector<HTMLElement>("h1:not([inert] *)");
  heading?.setAttribute("tabindex", "-1");
  heading?.focus({ preventScroll: true });
}

/**
 * What a browser does for a page that it loads: it names the tab, and starts the keyboard and screen readers at the
 * top, or where they were when one comes back. The ref goes on the screen's outermost view.
 */
export function usePage(title: string) {
  const { product } = useCommonStrings();
  const showing = useIsFocused() && Platform.OS === "web";
  const ref = useRef<View>(null);
  const lastFocused = useRef<HTMLElement | null>(null);

  useEffect(() => void (showing && (document.title = `${title} | ${product}`)), [title, product, showing]);

  useLayoutEffect(() => {
    const page = ref.current;
    if (!showing || !(page instanceof HTMLElement)) return;
    const remember = ({ target }: Event) => void (lastFocused.current = target as HTMLElement);
    page.addEventListener("focusin", remember);
    const isFirstLoad = !navigator.userActivation?.hasBeenActive;
    if (page.contains(document.activeElement)) lastFocused.current = document.activeElement as HTMLElement;
    else if (lastFocused.current?.isConnected) lastFocused.current.focus({ preventScroll: true });
    else if (!isFirstLoad) focusHeading(page);
    return () => page.removeEventListener("focusin", remember);
  }, [showing]);
  return ref;
}
