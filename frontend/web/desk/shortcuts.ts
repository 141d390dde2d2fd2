import { useEffect, useEffectEvent } from "react";

/**
 * The focus is always in a field, so commands take Alt. Keys go by position, which is the same on Japanese and US
 * keyboards, and leave out those that start an accent on a Mac or open a browser's menu.
 */
export const SHORTCUTS = {
  zoomIn: { code: "KeyZ", alt: true, label: "Alt+Z" },
  zoomOut: { code: "KeyX", alt: true, label: "Alt+X" },
  fit: { code: "KeyC", alt: true, label: "Alt+C" },
  rotate: { code: "KeyR", alt: true, label: "Alt+R" },
  panLeft: { code: "ArrowLeft", alt: true, label: "Alt+←" },
  panRight: { code: "ArrowRight", alt: true, label: "Alt+→" },
  panUp: { code: "ArrowUp", alt: true, label: "Alt+↑" },
  panDown: { code: "ArrowDown", alt: true, label: "Alt+↓" },
  previousPage: { code: "PageUp", alt: false, label: "PgUp" },
  nextPage: { code: "PageDown", alt: false, label: "PgDn" },
  skip: { code: "KeyS", alt: true, label: "Alt+S" },
  sendBack: { code: "KeyB", alt: true, label: "Alt+B" },
  history: { code: "KeyH", alt: true, label: "Alt+H" },
} as const;
export type Command = keyof typeof SHORTCUTS;

/** Safari ends the composition before it reports the key that ended it, and marks that key 229. */
export const isConverting = (event: KeyboardEvent): boolean => event.isComposing || event.keyCode === 229;

export function useShortcuts(handlers: Partial<Record<Command, (() => void) | false>>) {
  const onKey = useEffectEvent((event: KeyboardEvent) => {
    if (event.isComposing || event.ctrlKey || event.metaKey || document.querySelector("[aria-modal]")) return;
    const command = (Object.keys(handlers) as Command[]).find(
      (name) => SHORTCUTS[name].code === event.code && SHORTCUTS[name].alt === event.altKey,
    );
    const handler = command && handlers[command];
    if (!handler) return;
    event.preventDefault();
    // A key that is held down would hand back the whole queue.
    if (!(event.repeat && command === "skip")) handler();
  });
  useEffect(() => {
    window.addEventListener("keydown", onKey);
    return () => window.removeEventListener("keydown", onKey);
  }, []);
}
