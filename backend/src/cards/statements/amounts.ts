import { parseYen } from "@expense/domain/money";

/** What the database's integer holds. A larger number is a card or account number in the wrong column. */
const MAX_YEN = 2 ** 31 - 1;
// A dash after a bare number is a bank's minus. After a yen sign it only closes the amount: ¥1,200-.
const NEGATIVE = /^[¥\\]? ?[-▲△–] ?(.+)$|^[¥\\]?\((.+)\)$|^([\d,]+)-$/;

/** Signed whole yen. Null for an empty cell or a lone dash, and NaN for anything that is not an amount. */
export function readYen(cell: string): number | null {
  if (/^[-–—ー]?$/.test(cell)) return null;
  const negative = NEGATIVE.exec(cell);
  const amount = parseYen(negative?.slice(1).find(Boolean) ?? cell.replace(/^\+/, ""));
  if (amount === null || amount > MAX_YEN) return NaN;
  return negative && amount > 0 ? -amount : amount;
}

export const isYen = (cell: string): boolean => Number.isInteger(readYen(cell));
