import type { KeyboardEvent } from "react";
import { Platform } from "react-native";

const STEPS: Record<string, number> = { ArrowRight: 1, ArrowDown: 1, ArrowLeft: -1, ArrowUp: -1 };

function onKeyDown(event: KeyboardEvent<HTMLElement>) {
  const { key, currentTarget: control } = event;
  if (control instanceof HTMLButtonElement || event.altKey || event.metaKey) return;
  const radios = [...(control.closest("[role=radiogroup]")?.querySelectorAll<HTMLElement>("[role=radio]") ?? [])];
  const step = STEPS[key];
  const chosen = key === " " ? control : step && radios.at((radios.indexOf(control) + step) % radios.length);
  if (!chosen) return;
  event.preventDefault();
  chosen.focus();
  chosen.click();
}

/** Space for a checkbox, radio or tab, and the arrows among radios. React Native for Web gives these only Enter. */
export const CHOICE_KEYS = Platform.OS === "web" ? { onKeyDown } : {};
