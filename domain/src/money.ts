import Big from "big.js";

export const sumYen = (amounts: readonly number[]): number =>
  amounts.reduce((total, amount) => total.plus(amount), new Big(0)).toNumber();

export const formatYen = (amount: number): string =>
  `${amount < 0 ? "-" : ""}¥${Math.abs(amount).toLocaleString("en-US")}`;

/** Reads yen as people type it (`3300`, `¥3,300-`, `３３００円`). Null when it is not a whole amount. */
export function parseYen(typed: string): number | null {
  const text = typed
    .normalize("NFKC")
    .replace(/(?<!\d)\s|\s(?!\d)/g, "")
    .replace(/、/g, ",");
  const digits = /^(?:[¥\\]|金|JPY)?(\d{1,3}(?:,\d{3})+|\d+)(?:\.0{1,2})?(?:円也?|yen|\.?[-ー])?$/i.exec(text)?.[1];
  const amount = Number(digits?.replaceAll(",", ""));
  return Number.isSafeInteger(amount) ? amount : null;
}
