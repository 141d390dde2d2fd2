import type { Day } from "../dates";

export const MAX_STATEMENT_BYTES = 10 * 1024 * 1024;
/** More than a real statement of that size has, so only a file of empty rows meets it. */
export const MAX_STATEMENT_ROWS = 500_000;

/** Spending is positive and a refund negative, whatever sign the issuer uses. */
export type StatementLine = { date: Day; description: string; amountYen: number };

/** Rows that look like spending but could not be read. The person should see these first. */
export const UNREADABLE_REASONS = ["bad_date", "bad_amount"] as const;

/** Dated rows that are not spending. */
export const NOT_SPENDING_REASONS = [
  "top_up",
  "cash_advance",
  "card_payment",
  "deposit",
  "transfer",
  "pending",
  "zero_amount",
  "carried_balance",
  "not_a_purchase",
] as const;

/** The file's own framing. These rows hold names and account numbers, so only their number and reason are told. */
export const FRAMING_REASONS = [
  "preamble",
  "header",
  "cardholder",
  "blank",
  "total",
  "note",
  "footer",
  "other_section",
] as const;

export const SKIP_REASONS = [...UNREADABLE_REASONS, ...NOT_SPENDING_REASONS, ...FRAMING_REASONS] as const;
export type SkipReason = (typeof SKIP_REASONS)[number];

/** `row` is the line of the file on which the row starts, from 1. */
export type SkippedRow = { row: number; reason: SkipReason };

const CHARGE = /チ[ャヤ][ー−-]ジ(?![ァ-ヶ])/;
const CHARGE_THAT_IS_A_FEE =
  /(サ[ー-]|テ[ー-]ブル|サ[ー-]ビス|カバ[ー-]|ル[ー-]ム|シ[ー-]ト|ミュージック|EV) ?チ[ャヤ]/i;
const TRANSIT_DEPOSIT = /(suica|pasmo|icoca).*入金/i;

/** Money moved onto an IC card or wallet. Claiming it as well as the rides would pay twice. */
export const isTopUp = (description: string): boolean =>
  (CHARGE.test(description) && !CHARGE_THAT_IS_A_FEE.test(description)) || TRANSIT_DEPOSIT.test(description);
