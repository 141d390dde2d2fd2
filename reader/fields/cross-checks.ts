import { valuesOf, withRole, type Entry } from "./entries";
import { distinct, sum } from "./numbers";
import { CHARGED_RATES } from "./roles";

/** Sellers round tax up, down or to the nearest yen. */
export const isTaxWithin = (tax: number, gross: number, rate: number): boolean =>
  Math.abs(tax - (gross * rate) / (100 + rate)) < 1;

export const isTaxOnTop = (tax: number, net: number, rate: number): boolean => Math.abs(tax - (net * rate) / 100) < 1;

// A receipt has only a few amounts of each kind. The cap keeps a long invoice from making every sum possible.
export const MOST_OF_A_KIND = 8;

const pairSums = (values: readonly number[]) => values.flatMap((a, index) => values.slice(index + 1).map((b) => a + b));

/** The sums by which a receipt's other amounts bear out its total. */
export function crossChecks(entries: readonly Entry[]) {
  const amounts = (...roles: Entry["role"][]) =>
    distinct(valuesOf(withRole(entries, ...roles)))
      .filter((value) => value > 0)
      .slice(-MOST_OF_A_KIND);

  const changes = amounts("change");
  const paid = amounts("tendered", "method").flatMap((tendered) => changes.map((change) => tendered - change));
  const taxes = amounts("tax");
  const taxSums = [...taxes, ...pairSums(taxes)];
  const parts = amounts("taxable", "exempt", "subtotal");
  const discounts = amounts("discount");
  const lastDiscount = withRole(entries, "discount")
    .filter(({ value }) => value > 0)
    .at(-1);
  const otherPayments = amounts("voucher", "method");
  const subtotals = amounts("subtotal");
  const holdsPrintedTax = (gross: number) =>
    taxes.some((tax) => CHARGED_RATES.some((rate) => isTaxWithin(tax, gross, rate)));
  const nets = [...parts, ...pairSums(parts), ...amounts("total", "charge").filter((value) => !holdsPrintedTax(value))];
  const discounted = subtotals.flatMap((subtotal) => discounts.map((discount) => subtotal - discount));
  const isLikelyTax = (tax: number, net: number) => tax > net * 0.04 - 1 && tax < net * 0.1 + 2;

  const firstSum = entries.findIndex(({ role }) => ["subtotal", "total", "grandTotal"].includes(role));
  const items = withRole(entries.slice(0, Math.max(firstSum, 0)), "item", "charge", "unlabelled", "discount");
  const prices = items.some(({ marked }) => marked) ? items.filter(({ marked }) => marked) : items;
  const itemSum = sum(prices.map(({ value, negative, role }) => (negative || role === "discount" ? -value : value)));
  const sumsOfParts = [
    ...pairSums(amounts("taxable", "exempt")),
    ...discounted,
    ...(prices.length > 1 ? [itemSum] : []),
  ];

  return {
    /** Tendered less change, when there was change. */
    paid: paid.filter((value) => value > 0),
    isNetPlusTax: (total: number) =>
      [...nets, ...discounted].some((net) => taxSums.includes(total - net) && isLikelyTax(total - net, net)),
    isSumOfParts: (total: number) => sumsOfParts.includes(total),
    holdsPrintedTax,
    /** True when more than `value` was paid or taxed. */
    isPassed: (value: number) =>
      amounts("due", "taxable").some((other) => other > value) ||
      (!changes.length && amounts("method").some((other) => other > value)),
    isDiscountedAfter: ({ row }: Entry) => row.index < (lastDiscount?.row.index ?? 0),
    hasTax: taxes.length > 0,
    hasVoucher: amounts("voucher").length > 0,
    /** True when `larger` is `value` with its tax added. */
    isBeforeTax: (value: number, larger: number) =>
      !holdsPrintedTax(value) && taxSums.includes(larger - value) && isLikelyTax(larger - value, value),
    /** True when points, a voucher or another means of payment covered the difference. */
    isRemainderOf: (value: number, larger: number) => otherPayments.includes(larger - value),
  };
}

export type CrossChecks = ReturnType<typeof crossChecks>;
