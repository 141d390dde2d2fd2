import type { Confirmation, DeskReceipt } from "@expense/domain/api/operator";
import { confirmationInput } from "@expense/domain/api/operator";
import type { ErrorCode } from "@expense/domain/errors";
import { parseYen, sumYen } from "@expense/domain/money";
import { READING_FIELDS, type ReadingField } from "@expense/domain/reading";
import { isConfirmed } from "@expense/domain/receipts";
import { includedTax, mainRate, TAX_RATES, taxLinesProblem, type TaxLine } from "@expense/domain/tax";
import { z } from "zod";

export const MIXED = "mixed";

const typedYen = z
  .string()
  .refine((typed) => typed.trim() === "" || parseYen(typed) !== null, "amount_invalid" satisfies ErrorCode);

const fields = confirmationInput.omit({ taxRate: true, taxLines: true }).extend({
  /** One rate, or `MIXED`. */
  taxRates: z.string("required").min(1, "required"),
  /** One for each of `TAX_RATES`. A blank box is worked out. */
  parts: z.array(z.object({ gross: typedYen, tax: typedYen })),
});
type EntryForm = z.input<typeof fields>;

/** The tax lines that the form starts from. */
export const knownLines = (receipt: DeskReceipt): TaxLine[] =>
  isConfirmed(receipt.status) ? receipt.taxLines : (receipt.proposal?.taxLines ?? []);

/**
 * A line for each of `TAX_RATES`, empty ones too. The first blank amount takes the rest of the total. A blank tax is
 * the printed one while the amount is still the one it was printed for, and is otherwise worked out.
 */
export function workOutLines(
  { taxRates, parts }: Pick<EntryForm, "taxRates" | "parts">,
  amountYen: number,
  printed: TaxLine[],
): TaxLine[] {
  const typed = TAX_RATES.map((rate, index) =>
    taxRates === MIXED ? parseYen(parts[index]?.gross ?? "") : String(rate) === taxRates ? null : 0,
  );
  const rest = Math.max(0, amountYen - sumYen(typed.map((gross) => gross ?? 0)));
  return TAX_RATES.map((rate, index) => {
    const grossYen = typed[index] ?? (index === typed.indexOf(null) ? rest : 0);
    const printedTax = printed.find((line) => line.rate === rate && line.grossYen === grossYen)?.taxYen;
    return { rate, grossYen, taxYen: parseYen(parts[index]?.tax ?? "") ?? printedTax ?? includedTax(grossYen, rate) };
  });
}

/** The control that a problem with the tax sends the focus to. The first amount is worked out, so a split starts at the second. */
function placeToFix({ taxRates, parts }: Pick<EntryForm, "taxRates" | "parts">, problem: ErrorCode | null) {
  const typedTax = TAX_RATES.findIndex((rate, index) => [MIXED, String(rate)].includes(taxRates) && parts[index]?.tax);
  if (problem === "tax_too_large" && typedTax >= 0) return ["parts", typedTax, "tax"];
  return taxRates === MIXED ? ["parts", 1, "gross"] : ["taxRates"];
}

export const entrySchema = (printed: TaxLine[]) =>
  fields.transform(({ taxRates, parts, ...values }, context): Confirmation => {
    const taxLines = workOutLines({ taxRates, parts }, values.amountYen, printed).filter(({ grossYen }) => grossYen);
    const taxRate = mainRate(taxLines);
    const problem =
      taxLinesProblem(taxLines, values.amountYen, values.date) ??
      (taxRates === MIXED && taxLines.length < 2 ? "tax_split_missing" : null);
    if (problem === null && taxRate !== null) return { ...values, taxRate, taxLines };
    context.addIssue({
      code: "custom",
      path: placeToFix({ taxRates, parts }, problem),
      message: problem ?? "required",
    });
    return z.NEVER;
  });

/** A correction starts from what was asked for. A first entry starts from the image, and only then from the owner's word. */
export function entryDefaults(receipt: DeskReceipt): EntryForm {
  const { proposal, requested, best } = receipt;
  const confirmed = isConfirmed(receipt.status);
  const first = confirmed ? requested : proposal;
  const lines = knownLines(receipt);
  const rates = lines.length > 0 ? lines.map(({ rate }) => rate) : (proposal?.taxRates ?? []);
  return {
    date: first?.date ?? best.date ?? "",
    amountYen: (first?.amountYen ?? best.amountYen)?.toLocaleString("en-US") ?? "",
    payee: first?.payee ?? best.payee ?? "",
    payeeRegNo: (confirmed ? receipt : proposal)?.payeeRegNo ?? "",
    taxRates: rates.length > 1 ? MIXED : String(rates[0] ?? ""),
    // The first amount stays blank, so that it follows a changed total.
    parts: TAX_RATES.map((rate, index) => ({
      gross: index > 0 && lines.length > 1 ? String(lines.find((line) => line.rate === rate)?.grossYen ?? "") : "",
      tax: "",
    })),
  };
}

export type Verdict = "sure" | "unsure" | "unread" | "requested" | "confirmed";

/** What the owner typed for a field, where that is not what the reader saw. */
export function ownersValue({ requested, proposal }: DeskReceipt, field: ReadingField) {
  if (field === "taxRates" || field === "payeeRegNo") return null;
  return requested?.[field] !== proposal?.[field] ? (requested?.[field] ?? null) : null;
}

export function verdictOf(receipt: DeskReceipt, field: ReadingField): Verdict {
  if (isConfirmed(receipt.status)) return receipt.requested && field in receipt.requested ? "requested" : "confirmed";
  if (entryDefaults(receipt)[field] === "") return "unread";
  return receipt.proposal?.sure.includes(field) && ownersValue(receipt, field) === null ? "sure" : "unsure";
}

/** Many receipts print no registration number, so a missing one is no doubt. With no doubt at all, the total is shown. */
export const firstInDoubt = (receipt: DeskReceipt): ReadingField =>
  READING_FIELDS.find((field) => {
    const verdict = verdictOf(receipt, field);
    return verdict === "unsure" || verdict === "requested" || (verdict === "unread" && field !== "payeeRegNo");
  }) ?? "amountYen";
