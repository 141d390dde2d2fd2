import type { Day } from "@expense/domain/dates";
import { READING_FIELDS, type Proposal, type ReadingWarning } from "@expense/domain/reading";

import { findDate } from "./date";
import { isInForeignCurrency, looksLikeReceipt } from "./document-kind";
import { readEntries, withRole } from "./entries";
import { arrangeRows, LONGEST_ROW } from "./layout";
import { sum } from "./numbers";
import { findPayee } from "./payee/find-payee";
import { findPhone } from "./phone";
import { findRegistrationNumber } from "./registration";
import { findTaxes, type Taxes } from "./tax";
import { tidy } from "./text";
import { digitConfidenceOf, type Finding, type TextLine } from "./text-line";
import { findTotal } from "./total";

export { cornersOf, type Point, type TextLine } from "./text-line";

export type Findings = {
  date: Finding<Day> | null;
  amountYen: Finding<number> | null;
  payee: Finding<string> | null;
  taxRates: Finding<Taxes> | null;
  payeeRegNo: Finding<string> | null;
  payeePhone: string | null;
  warnings: ReadingWarning[];
};

export type ReceiptFields = Omit<Proposal, "boxes" | "rotation">;

const NOTHING = { date: null, amountYen: null, payee: null, taxRates: null, payeeRegNo: null, payeePhone: null };
const NOT_A_RECEIPT: Findings = { ...NOTHING, warnings: ["not_receipt"] };

/** Twenty pages of close tables stay under these. A PDF's text layer has no limit of its own. */
const [MOST_LINES, MOST_CHARACTERS] = [15_000, 150_000];

/** Specks and ornaments come out as a doubtful character or two, and a PDF may hold text that is nowhere. */
const isText = ({ text, corners, confidence = 1 }: TextLine) =>
  text.length <= LONGEST_ROW &&
  tidy(text).length <= LONGEST_ROW &&
  text.trim().length > (confidence < 0.35 ? 2 : 0) &&
  corners.every(({ x, y }) => Math.hypot(x, y) < Number.MAX_SAFE_INTEGER);

/** Each field with its evidence, for a reader that may look again. */
export function findFields(lines: readonly TextLine[], today: Day): Findings {
  if (lines.length > MOST_LINES) return NOT_A_RECEIPT;
  const texts = lines.filter(isText);
  if (sum(texts.map(({ text }) => text.length)) > MOST_CHARACTERS) return NOT_A_RECEIPT;
  const rows = arrangeRows(texts);
  const entries = readEntries(rows);
  const payeeRegNo = findRegistrationNumber(rows);
  const misreadsDigits = payeeRegNo !== null && !(payeeRegNo.sure && digitConfidenceOf(payeeRegNo.lines) >= 0.8);
  const date = findDate(rows, today, misreadsDigits);
  const isForeign = isInForeignCurrency(rows);
  if (!looksLikeReceipt(rows, entries, date !== null)) return NOT_A_RECEIPT;

  const amountYen = isForeign ? null : findTotal(rows, entries);
  const endsAmongItems = !amountYen && withRole(entries, "item", "subtotal").filter(({ marked }) => marked).length > 1;
  return {
    date,
    amountYen,
    payee: findPayee(rows, entries, payeeRegNo?.value),
    taxRates: isForeign ? null : findTaxes(rows, entries, amountYen?.value ?? null, date?.value ?? today),
    payeeRegNo,
    payeePhone: findPhone(rows),
    warnings: isForeign ? ["foreign_currency"] : endsAmongItems ? ["cut_off"] : [],
  };
}

export const fieldsOf = (findings: Findings): ReceiptFields => ({
  date: findings.date?.value ?? null,
  amountYen: findings.amountYen?.value ?? null,
  payee: findings.payee?.value ?? null,
  taxRates: findings.taxRates?.value.rates ?? [],
  taxLines: findings.taxRates?.value.lines ?? [],
  payeeRegNo: findings.payeeRegNo?.value ?? null,
  payeePhone: findings.payeePhone,
  sure: READING_FIELDS.filter((field) => findings[field]?.sure),
  warnings: findings.warnings,
});

/** A receipt's fields from its lines of text, in any order and any orientation. */
export const extractFields = (lines: readonly TextLine[], { today }: { today: Day }): ReceiptFields =>
  fieldsOf(findFields(lines, today));
