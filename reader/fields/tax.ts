import type { Day } from "@expense/domain/dates";
import { includedTax, taxRatesOn, type TaxLine } from "@expense/domain/tax";

import { isTaxOnTop, isTaxWithin, MOST_OF_A_KIND } from "./cross-checks";
import { valuesOf, withRole, type Entry } from "./entries";
import { linesOf, type Row } from "./layout";
import { distinct, sum } from "./numbers";
import { CHARGED_RATES, isLegend, rateIn, REDUCED_RATE, STANDARD_RATE } from "./roles";
import type { Finding } from "./text-line";

/** `rates` holds 0 only when the whole bill is exempt. `lines` is empty unless it sums to the total. */
export type Taxes = { rates: number[]; lines: TaxLine[] };

type Bill = { rows: readonly Row[]; entries: readonly Entry[]; total: number; rates: number[]; taxes: number[] };

const SERVICE = /乗車|運賃|タクシ|駐車|通行料|宿泊|旅客鉄道|特急|定期券|レギュラ|ハイオク/;

const atRate = ({ entries }: Bill, rate: number) =>
  entries.filter((entry) => entry.rate === rate && !["unrelated", "discount", "voucher"].includes(entry.role));

function lineFor(bill: Bill, rate: number, grossYen: number): TaxLine {
  const taxes = [...valuesOf(withRole(atRate(bill, rate), "tax")), ...bill.taxes];
  const taxYen = taxes.find((tax) => isTaxWithin(tax, grossYen, rate)) ?? includedTax(grossYen, rate);
  return { rate, grossYen, taxYen };
}

/** What the amounts could make the tax-inclusive part at a rate: themselves, or themselves with tax added. */
function possibleParts(bill: Bill, rate: number, amounts: readonly number[]): TaxLine[] {
  return distinct(amounts)
    .filter((amount) => amount > 0)
    .slice(-MOST_OF_A_KIND)
    .flatMap((amount) => {
      const taxYen = bill.taxes.find((tax) => isTaxOnTop(tax, amount, rate)) ?? Math.floor((amount * rate) / 100);
      return [lineFor(bill, rate, amount), { rate, grossYen: amount + taxYen, taxYen }];
    });
}

const printedParts = (bill: Bill, rate: number) =>
  possibleParts(bill, rate, valuesOf(atRate(bill, rate).filter(({ role }) => role !== "tax" && role !== "item")));

/** Parts whose rate was not read, but whose printed tax gives it away. */
const impliedParts = (bill: Bill, rate: number) =>
  possibleParts(bill, rate, valuesOf(withRole(bill.entries, "taxable", "subtotal"))).filter(
    ({ taxYen }) => taxYen >= 5 && bill.taxes.includes(taxYen),
  );

/** One part for each rate, or for some of them, that adds up to the total with whatever is exempt. */
function splitOfTotal(bill: Bill, partsAt: (rate: number) => TaxLine[]): TaxLine[] | undefined {
  const exempt = distinct(valuesOf(withRole(bill.entries, "exempt")));
  const exemptParts = distinct([...exempt.slice(-MOST_OF_A_KIND), sum(exempt)])
    .filter((grossYen) => grossYen > 0)
    .map((grossYen) => ({ rate: 0, grossYen, taxYen: 0 }));
  return [...bill.rates.map(partsAt), exemptParts]
    .reduce<TaxLine[][]>(
      (splits, parts) => splits.flatMap((split) => [...parts.map((part) => [...split, part]), split]),
      [[]],
    )
    .find((split) => sum(split.map(({ grossYen }) => grossYen)) === bill.total);
}

type Verdict = { rates: number[]; lines?: TaxLine[]; score: number };

const ofSplit = (lines: TaxLine[], score: number): Verdict => {
  const charged = lines.map(({ rate }) => rate).filter((rate) => rate > 0);
  return { rates: charged.length ? charged : [0], lines, score };
};

const PROVEN = 4;

function fromSums(bill: Bill): Verdict | undefined {
  const { total, rates, taxes } = bill;
  const used = rates.filter((rate) => atRate(bill, rate).some(({ value }) => value > 0 && value <= total * 1.1));
  const printed = splitOfTotal(bill, (rate) => printedParts(bill, rate));
  if (printed) return ofSplit(printed, used.length > printed.length ? 3 : PROVEN);
  const implied = splitOfTotal(bill, (rate) => [...printedParts(bill, rate), ...impliedParts(bill, rate)]);
  if (implied && implied.length >= used.length) return ofSplit(implied, 3);
  if (used.length > 1) return { rates: used, score: 2 };

  const fitting = rates.filter((rate) => taxes.some((tax) => tax > 0 && isTaxWithin(tax, total, rate)));
  const [rate] = used.length ? used : fitting.length === 1 ? fitting : [];
  if (rate === undefined) return undefined;

  // One rate's row was read and falls short of the total: the rest, if printed, is at the other rate.
  const other = rates.find((candidate) => candidate !== rate);
  const printedValues = valuesOf(withRole(bill.entries, "item", "unlabelled", "taxable", "subtotal"));
  const part = printedParts(bill, rate).find(
    ({ grossYen }) => grossYen < total && printedValues.includes(total - grossYen),
  );
  const isNet = part && isTaxOnTop(total - part.grossYen, part.grossYen, rate);
  if (part && other && !isNet) return ofSplit([part, lineFor(bill, other, total - part.grossYen)], 2);

  const fits = fitting.includes(rate);
  const hasExempt = withRole(bill.entries, "exempt").some(({ value }) => value > 0);
  if (!fits && hasExempt) return { rates: [rate], score: 2 };
  // A ¥3 bag at 10% leaves the tax on a bill of food unchanged, so only the standard rate is proven by its tax.
  const isProven = fits && used.length > 0 && rate === STANDARD_RATE && total >= 200;
  return ofSplit([lineFor(bill, rate, total)], isProven ? PROVEN : fits ? 3 : 1.5);
}

/** Some tills show the rate only by a mark on each item, which a footnote explains. */
function mostItemsAreMarked({ rows, entries }: Bill): boolean {
  const legend = rows.find(({ words }) => isLegend(words) && words.includes("軽減"));
  const mark = /^[[「(]?(.)/.exec(legend?.words ?? "")?.[1];
  const items = withRole(entries, "item").filter(({ marked }) => marked).length;
  const marked = rows.filter((row) => row !== legend && mark && row.words.includes(mark)).length;
  return marked > 0 && marked >= items / 2;
}

function fromWords(bill: Bill): Verdict | undefined {
  const { rows, total, rates, taxes } = bill;
  const single = (rate: number) => ({ rates: [rate], lines: total ? [lineFor(bill, rate, total)] : [], score: 1 });
  const unused = rates.filter((rate) => atRate(bill, rate).some(({ value }) => value === 0));
  const named = rates.filter(
    (rate) => !unused.includes(rate) && rows.some(({ words }) => !isLegend(words) && rateIn(words) === rate),
  );
  if (named.length === 1) return single(named[0]!);

  const [lowest, highest] = [includedTax(total, REDUCED_RATE), includedTax(total, STANDARD_RATE)];
  const mentionsReduced = rows.some(({ words }) => rateIn(words) === REDUCED_RATE);
  if (rates.length > 1 && mentionsReduced && taxes.some((tax) => tax > lowest + 1 && tax < highest - 1)) {
    return { rates, score: 1 };
  }
  if (mostItemsAreMarked(bill)) return single(REDUCED_RATE);
  // Fares, parking, tolls, fuel and lodging never have the reduced rate, so "tax included" says enough.
  const saysTaxed = rows.some(({ words }) => /消費税|税込|税率/.test(words));
  const isService = rows.some(({ words }) => SERVICE.test(words));
  return saysTaxed && isService ? single(Math.max(...rates)) : undefined;
}

/** 「(10% 364円)」 names only a rate. Its amount says whether it is the tax or the part that is taxed. */
function withTaxesNamed(entries: readonly Entry[], total: number | null): Entry[] {
  const isTax = ({ role, rate, label, value }: Entry) =>
    role === "taxable" && rate && total && value > 0 && !/対|税/.test(label) && isTaxWithin(value, total, rate);
  return entries.map((entry) => (isTax(entry) ? { ...entry, role: "tax" } : entry));
}

export function findTaxes(
  rows: readonly Row[],
  printed: readonly Entry[],
  total: number | null,
  day: Day,
): Finding<Taxes> | null {
  const entries = withTaxesNamed(printed, total);
  const printedRates = entries.map(({ rate }) => rate);
  // A misread year must not hide a rate that is plainly printed.
  const rates = CHARGED_RATES.filter((rate) => taxRatesOn(day).includes(rate) || printedRates.includes(rate));
  if (rates.length === 0) return null;
  const bill = { rows, entries, rates, total: total ?? 0, taxes: distinct(valuesOf(withRole(entries, "tax"))) };
  const used = rates.filter((rate) => atRate(bill, rate).some(({ value }) => value > 0));
  const verdict = (total ? fromSums(bill) : used.length ? { rates: used, score: 1 } : undefined) ?? fromWords(bill);
  if (!verdict) return null;

  const shown = entries.filter(({ rate, role }) => role !== "item" && rate !== null && verdict.rates.includes(rate));
  return {
    value: { rates: [...verdict.rates].sort((a, b) => a - b), lines: verdict.lines ?? [] },
    lines: (shown.length ? shown : withRole(entries, "tax")).flatMap(({ row }) => linesOf(row.cells)),
    score: verdict.score,
    sure: verdict.score >= PROVEN,
  };
}
