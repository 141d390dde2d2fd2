import type { Day } from "./dates";
import type { ErrorCode, Issue } from "./errors";
import { lengthOf } from "./inputs";
import { MIN_PURPOSE_WITHOUT_RECEIPT } from "./limits";
import { sumYen } from "./money";
import { isMismatched } from "./originals";
import { scaleTaxLines, singleRateLines, type TaxLine } from "./tax";

export const PAYERS = ["employee", "company"] as const;
export type Payer = (typeof PAYERS)[number];

type Amount = { amountYen: number | null };

export const claimTotal = (items: readonly Amount[]): number => sumYen(items.map(({ amountYen }) => amountYen ?? 0));

/** What the company owes the employee: items paid by company card are left out. */
export const amountToReimburse = (items: readonly (Amount & { paidBy: Payer })[]): number =>
  claimTotal(items.filter(({ paidBy }) => paidBy === "employee"));

/** The receipt's tax, in proportion. The category's rate is only a default, for when the receipt gives none. */
export function itemTaxLines(amountYen: number | null, receiptLines: readonly TaxLine[], categoryRate: number | null) {
  if (amountYen === null) return [];
  if (receiptLines.length > 0) return scaleTaxLines(receiptLines, amountYen);
  return categoryRate === null ? [] : singleRateLines(amountYen, categoryRate);
}

export const exceedsReceipt = (amountYen: number | null, confirmedYen: number | null): boolean =>
  amountYen !== null && confirmedYen !== null && amountYen > confirmedYen;

/** A receipt may be for more than its line, when the rest was paid another way. On a company card that rest would go unpaid. */
export function cardLineProblem(item: Amount & { paidBy: Payer; receiptId: string | null }, line: Amount | null) {
  if (!exceedsReceipt(item.amountYen, line?.amountYen ?? null)) return null;
  if (!item.receiptId) return "amount_over_card_line";
  return item.paidBy === "company" ? "amount_over_company_card" : null;
}

export const isPurposeEnough = (purpose: string, hasReceipt: boolean): boolean =>
  hasReceipt || lengthOf(purpose) >= MIN_PURPOSE_WITHOUT_RECEIPT;

export type ItemFacts = Amount & {
  date: Day | null;
  purpose: string;
  paidBy: Payer;
  receiptId: string | null;
  cardLine: Amount | null;
  category: { active: boolean } | null;
  /** `amountYen` is the confirmed amount, and null before that. */
  receipt: (Amount & { returnedReason: string | null }) | null;
};

/** What stops an item from being submitted. A draft may be saved with any of these. */
export function itemProblems(item: ItemFacts, today: Day): Issue[] {
  const checks: [failed: boolean, path: string, code: ErrorCode][] = [
    [item.category === null, "categoryId", "category_missing"],
    [item.category?.active === false, "categoryId", "category_unavailable"],
    [item.date === null, "date", "date_missing"],
    [item.date !== null && item.date > today, "date", "date_in_future"],
    [item.amountYen === null, "amountYen", "amount_missing"],
    [exceedsReceipt(item.amountYen, item.receipt?.amountYen ?? null), "amountYen", "amount_over_receipt"],
    [!isPurposeEnough(item.purpose, item.receipt !== null), "purpose", "purpose_too_short"],
    [Boolean(item.receipt?.returnedReason), "receiptId", "retake_needed"],
  ];
  const problems = checks.filter(([failed]) => failed).map(([, path, code]) => ({ path, code }));
  const overLine = cardLineProblem(item, item.cardLine);
  return overLine ? [...problems, { path: "amountYen", code: overLine }] : problems;
}

export const ITEM_WARNINGS = [
  "no_receipt",
  "outside_period",
  "provisional",
  "duplicate",
  "differs",
  "mismatch",
] as const;
export type ItemWarning = (typeof ITEM_WARNINGS)[number];

export type WarningFacts = {
  date: Day | null;
  differsFromReceipt: boolean;
  receipt: { status: string; mismatchNote: string | null; duplicate: unknown } | null;
};

export const isOutsidePeriod = (date: Day | null, period: { from: Day; to: Day }): boolean =>
  date !== null && (date < period.from || date > period.to);

/** What the owner and the approver should know about an item. None of these stops a submission. */
export function itemWarnings(
  { date, differsFromReceipt, receipt }: WarningFacts,
  period: { from: Day; to: Day } | null,
) {
  const applies: Record<ItemWarning, boolean> = {
    no_receipt: receipt === null,
    outside_period: period !== null && isOutsidePeriod(date, period),
    provisional: receipt !== null && receipt.status !== "digitized",
    duplicate: Boolean(receipt?.duplicate),
    differs: differsFromReceipt,
    mismatch: receipt !== null && isMismatched(receipt),
  };
  return ITEM_WARNINGS.filter((warning) => applies[warning]);
}
