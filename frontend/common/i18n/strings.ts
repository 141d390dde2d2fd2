import { currentLanguage, useLanguage } from "./language";

/**
 * Declares a feature's wording and returns its hook. A string with values in it is a function.
 * The type checker holds the Japanese to the shape of the English. Outside a component, use `.now()`.
 */
export function defineStrings<Strings>(wording: { en: Strings; ja: NoInfer<Strings> }) {
  const useStrings = () => wording[useLanguage()];
  return Object.assign(useStrings, { now: () => wording[currentLanguage()] });
}

/** English only: `counted(2, "receipt")` is "2 receipts". */
export const counted = (count: number, noun: string) => `${count} ${noun}${count === 1 ? "" : "s"}`;
