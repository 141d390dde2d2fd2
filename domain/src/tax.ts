import Big from "big.js";
import { z } from "zod";

import type { Day } from "./dates";
import { sumYen } from "./money";

/** Consumption tax rates, in percent, and the first day of each. A new rate is a new row. */
const RATE_TABLE: readonly { rate: number; from: Day }[] = [
  { rate: 10, from: "2019-10-01" },
  { rate: 8, from: "2014-04-01" },
  { rate: 0, from: "1900-01-01" },
];

export const TAX_RATES = RATE_TABLE.map(({ rate }) => rate);

export const taxRatesOn = (day: Day): number[] => RATE_TABLE.filter(({ from }) => from <= day).map(({ rate }) => rate);

export const taxRateSchema = z.int("tax_rate_invalid").refine((rate) => TAX_RATES.includes(rate), "tax_rate_invalid");

/** The part of a total at one rate. `grossYen` includes `taxYen`. */
export const taxLineSchema = z.object({ rate: z.int(), grossYen: z.int().positive(), taxYen: z.int().nonnegative() });
export type TaxLine = z.infer<typeof taxLineSchema>;

const shareOf = (amount: number, numerator: number, denominator: number) =>
  new Big(amount).times(numerator).div(denominator).round(0, Big.roundDown).toNumber();

/** The tax inside a tax-inclusive amount, rounded down once. */
export const includedTax = (grossYen: number, rate: number): number => shareOf(grossYen, rate, 100 + rate);

export const singleRateLines = (grossYen: number, rate: number): TaxLine[] => [
  { rate, grossYen, taxYen: includedTax(grossYen, rate) },
];

const largestFirst = (lines: readonly TaxLine[]) =>
  [...lines].sort((a, b) => b.grossYen - a.grossYen || b.rate - a.rate);

/** The rate of the largest part. */
export const mainRate = (lines: readonly TaxLine[]): number | null => largestFirst(lines)[0]?.rate ?? null;

export const grossOf = (lines: readonly TaxLine[]): number => sumYen(lines.map(({ grossYen }) => grossYen));

/** Sellers may round up, or line by line, so printed tax can pass the exact figure a little. */
const isPlausibleTax = ({ rate, grossYen, taxYen }: TaxLine) =>
  taxYen <= (rate === 0 ? 0 : Math.min(grossYen, includedTax(grossYen, rate) * 1.1 + 5));

export function taxLinesProblem(lines: readonly TaxLine[], amountYen: number, day: Day) {
  const rates = lines.map(({ rate }) => rate);
  if (!rates.every((rate) => taxRatesOn(day).includes(rate))) return "tax_rate_invalid";
  if (new Set(rates).size < rates.length || grossOf(lines) !== amountYen) return "tax_lines_invalid";
  return lines.every(isPlausibleTax) ? null : "tax_too_large";
}

/** The lines for claiming `amountYen` of their total: in proportion, with the odd yen in the largest part. */
export function scaleTaxLines(lines: readonly TaxLine[], amountYen: number): TaxLine[] {
  const total = grossOf(lines);
  if (total === amountYen) return [...lines];
  const shares = largestFirst(lines).map((line) => ({ line, grossYen: shareOf(line.grossYen, amountYen, total) }));
  const oddYen = amountYen - sumYen(shares.map(({ grossYen }) => grossYen));
  return shares
    .map(({ line, grossYen }, index) => ({ line, grossYen: index === 0 ? grossYen + oddYen : grossYen }))
    .filter(({ grossYen }) => grossYen > 0)
    .map(({ line, grossYen }) => ({
      rate: line.rate,
      grossYen,
      taxYen: shareOf(line.taxYen, grossYen, line.grossYen),
    }));
}
