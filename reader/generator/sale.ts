import { sumYen } from "@expense/domain/money";
import { includedTax, type TaxLine } from "@expense/domain/tax";

export type Item = { name: string; yen: number; rate: number };
export type Pricing = "inclusive" | "exclusive";

export const priceOf = (items: readonly Item[]): number => sumYen(items.map(({ yen }) => yen));

/** Tax is worked out once for each rate and rounded down, as the invoice rules ask. */
export function taxLinesOf(items: readonly Item[], pricing: Pricing): TaxLine[] {
  const rates = [...new Set(items.map(({ rate }) => rate))].sort((a, b) => a - b);
  return rates.map((rate) => {
    const price = priceOf(items.filter((item) => item.rate === rate));
    if (pricing === "inclusive") return { rate, grossYen: price, taxYen: includedTax(price, rate) };
    const taxYen = Math.floor((price * rate) / 100);
    return { rate, grossYen: price + taxYen, taxYen };
  });
}
