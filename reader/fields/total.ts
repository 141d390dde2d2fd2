import { crossChecks, type CrossChecks } from "./cross-checks";
import { TICKET } from "./document-kind";
import { withRole, type Entry } from "./entries";
import { linesOf, type Row } from "./layout";
import { distinct, groupedByValue, ranked, sum } from "./numbers";
import { roleOf, type Role } from "./roles";
import { digitConfidenceOf, type Finding } from "./text-line";

const WEIGHT_BY_ROLE: Partial<Record<Role, number>> = {
  grandTotal: 6,
  total: 5,
  due: 3.5,
  charge: 3,
  method: 2.5,
  subtotal: 1.5,
  taxable: 1,
  tendered: 0.5,
  unlabelled: 0,
  item: 0,
};
const NAMES_THE_TOTAL = 2.5;
/** A long statement has thousands of amounts. Only those with the best labels are weighed. */
const MOST_READINGS = 400;
const FORMAL_RECEIPT = /領収|受領|receipt|利用証明|利用明細|上記|^但|様$/;

/** One way to read a printed amount. `doubt` is above zero when it is not what the recogniser saw. */
type Reading = { value: number; entry: Entry; weight: number; doubt: number };

type Kind = { isFormal: boolean; hasNamedSum: boolean; itemsEnd: number };

function weightOf(entry: Entry, { isFormal, hasNamedSum, itemsEnd }: Kind): number | undefined {
  const { role, label, marked, closed, large } = entry;
  const weight = WEIGHT_BY_ROLE[role];
  // A dash between a total's label and its amount is a speck or a leader.
  if (weight === undefined || (entry.negative && (!marked || weight < 3))) return undefined;
  // A bare digit after a label is more often a count or a speck than a sum.
  if (!marked && entry.value < 10) return undefined;
  // No items come after the subtotal, so this is a total or a payment whose label was misread.
  if (weight === 0 && itemsEnd > 0 && entry.row.index > itemsEnd && !closed)
    return marked && large ? NAMES_THE_TOTAL : 1;
  if (!isFormal || !["unlabelled", "item", "charge", "due"].includes(role)) return weight;

  // A formal receipt has no 合計: its sum stands alone, large or closed with a dash.
  if (role === "item" && label.length > 1 && !label.endsWith("様")) return weight;
  if (closed) return marked || large ? Math.max(4.5, weight + 1.5) : Math.max(3, weight);
  if (role !== "charge" && entry.row.index < itemsEnd) return weight;
  if (marked) return Math.max(weight, /^(?:ご?利用)?(?:金|額|金額):?$/.test(label) ? 4 : large ? 3.5 : 1);
  return large && entry.value >= 100 && !hasNamedSum && !label.includes("(")
    ? Math.max(weight, NAMES_THE_TOTAL)
    : weight;
}

function readingsOf(entry: Entry, kind: Kind): Reading[] {
  const weight = weightOf(entry, kind);
  if (weight === undefined) return [];
  const readings = [{ value: entry.value, entry, weight, doubt: 0 }];
  // A faint yen sign reads as a digit, usually 4.
  const withoutSign = /^[147]([1-9]\d+)$/.exec(String(entry.value))?.[1];
  if (withoutSign && !entry.row.text.includes("¥")) {
    readings.push({ value: Number(withoutSign), entry, weight, doubt: 1.5 });
  }
  return readings.filter(({ value }) => value > 0);
}

const differInOneDigit = (a: string, b: string) =>
  a.length === b.length && [...a].filter((digit, at) => digit !== b[at]).length === 1;

/** A total that is one digit away from a sum printed twice elsewhere may be that sum, misread. */
function slipsOf(readings: readonly Reading[]): Reading[] {
  const sums = readings.filter(({ weight, doubt }) => weight > 0 && !doubt);
  const byValue = groupedByValue(sums);
  const count = (value: number) => byValue.get(value)!.length;
  const repeated = [...byValue.keys()].filter((value) => count(value) > 1);
  return sums
    .filter(
      ({ weight, value, entry }) => weight >= 5 && count(value) === 1 && digitConfidenceOf(linesOf(entry.cells)) < 0.99,
    )
    .flatMap((reading) =>
      repeated
        .filter((value) => differInOneDigit(String(value), String(reading.value)))
        .map((value) => ({ ...reading, value, doubt: 1.5 })),
    );
}

const scored = (reading: Reading) => ({
  ...reading,
  score: reading.weight - reading.doubt + (reading.entry.large ? 0.8 : 0),
});

/** Weighs the readings of one value. `named` are all those whose label names a total. */
function assess(same: readonly Reading[], named: readonly Reading[], checks: CrossChecks) {
  const own = ranked(same.map(scored));
  const best = own[0]!;
  const { value } = best;
  const echoes = own.slice(1).filter(({ weight, entry }) => weight > 0 && entry.row !== best.entry.row).length;
  const proofs = [
    checks.paid.includes(value) ? 3 : 0,
    checks.isNetPlusTax(value) ? 2.5 : 0,
    checks.isSumOfParts(value) ? 2 : 0,
    checks.holdsPrintedTax(value) ? 2 : 0,
  ];
  const isOutranked = named.some(
    (other) =>
      checks.isBeforeTax(value, other.value) ||
      (other.weight > best.weight && other.value > value && checks.isRemainderOf(value, other.value)),
  );
  // A fare or a fee is only part of a bill that goes on to a larger payment, or to a discount.
  const isPartOfBill = best.entry.role === "charge" && (checks.isPassed(value) || checks.isDiscountedAfter(best.entry));
  const missesChange = checks.paid.length > 0 && !proofs[0] && !checks.hasVoucher;
  const missesTax = checks.hasTax && !proofs.some(Boolean);
  const legibility = digitConfidenceOf(linesOf(best.entry.cells));
  const score =
    best.score +
    Math.min(echoes, 3) * 1.1 +
    sum(proofs) +
    (best.entry.marked ? 0.5 : 0) +
    (named.every((other) => other.value <= value) ? 0.4 : 0) -
    (isOutranked ? 4 : 0) -
    (missesChange ? 1 : 0) -
    2 * (1 - legibility);
  // Tax alone cannot tell a total from one a few yen away.
  const exactProofs = proofs.slice(0, 3).filter(Boolean).length + echoes;
  return {
    ...best,
    score,
    legibility,
    exactProofs,
    holdsTax: Boolean(proofs[3]),
    isContradicted: missesChange || missesTax || isPartOfBill,
  };
}

type Candidate = ReturnType<typeof assess>;

const isSure = (best: Candidate, rival: Candidate | undefined) => {
  const lead = best.score - (rival?.score ?? 0);
  if (best.doubt || lead < 2.5 || (best.isContradicted && best.exactProofs < 2)) return false;
  if (best.weight < NAMES_THE_TOTAL) return best.exactProofs >= 2 && best.holdsTax;
  if (best.exactProofs > 0) return best.weight >= 4.5 || best.holdsTax || best.exactProofs > 1;
  if (best.holdsTax) return best.legibility >= 0.9;
  return best.legibility >= 0.98 && best.entry.marked && (rival?.weight ?? 0) < NAMES_THE_TOTAL;
};

/** The tax-inclusive total. It is always a printed amount, or tendered less change beside an unreadable 合計. */
export function findTotal(rows: readonly Row[], entries: readonly Entry[]): Finding<number> | null {
  const checks = crossChecks(entries);
  const says = (pattern: RegExp) => rows.some(({ words }) => pattern.test(words));
  const isTicket = says(TICKET);
  const kind = {
    isFormal: isTicket || says(FORMAL_RECEIPT),
    itemsEnd: withRole(entries, "subtotal")[0]?.row.index ?? 0,
    hasNamedSum: withRole(entries, "grandTotal", "total", "due", "charge").some(({ marked }) => marked),
  };
  const isRefund = says(/返品|返金|取消|払い?戻/) && withRole(entries, "total").some(({ negative }) => negative);
  if (isRefund) return null;
  const all = entries.flatMap((entry) => readingsOf(entry, kind));
  // Among equals the later are kept, as totals follow their items.
  const asPrinted = all.length > MOST_READINGS ? all.sort((a, b) => a.weight - b.weight).slice(-MOST_READINGS) : all;
  const readings = [...asPrinted, ...slipsOf(asPrinted)];
  const named = asPrinted.filter(({ weight, doubt }) => weight >= NAMES_THE_TOTAL && !doubt);
  const totalRow = rows.find(({ words }) => ["total", "grandTotal"].includes(roleOf(words, false)));
  // The foot of the receipt is in the photo, so no total was cut off.
  const foot = rows.slice((entries.filter(({ marked }) => marked).at(-1)?.row.index ?? rows.length) + 1);
  const isWhole = says(/上記|いたしました/) || (kind.isFormal && foot.some(({ words }) => /税率|税込/.test(words)));
  const reachesPayment = Boolean(totalRow) || withRole(entries, "tendered", "change", "method", "due").length > 0;
  const markedValues = distinct(
    entries.filter(({ marked, role }) => marked && role !== "tax").map(({ value }) => value),
  );

  // A photo that ends among the items or at the subtotal has no total to offer.
  const isCredible = ({ weight, entry, exactProofs, holdsTax, value, doubt }: Candidate) => {
    if (doubt && !exactProofs && !holdsTax) return false;
    if (weight >= NAMES_THE_TOTAL || checks.paid.includes(value) || checks.isNetPlusTax(value)) return true;
    if (reachesPayment || (weight > 0 && exactProofs > 1 && holdsTax))
      return holdsTax || exactProofs > 0 || (entry.large && entry.role !== "tendered");
    if (entry.role === "subtotal") return false;
    const isPrice = entry.role === "unlabelled" || isTicket || isWhole;
    return holdsTax || (isPrice && markedValues.length <= 1 && (entry.marked || entry.large));
  };

  const [best, rival] = ranked(
    [...groupedByValue(readings).values()].map((same) => assess(same, named, checks)).filter(isCredible),
  );
  const derived = checks.paid.find((value) => checks.holdsPrintedTax(value) || checks.isNetPlusTax(value));
  if (totalRow && derived && !readings.some(({ value }) => value === derived) && !best?.exactProofs) {
    return { value: derived, lines: linesOf(totalRow.cells), score: 5, sure: false };
  }
  if (!best) return null;
  return { value: best.value, lines: linesOf(best.entry.cells), score: best.score, sure: isSure(best, rival) };
}
