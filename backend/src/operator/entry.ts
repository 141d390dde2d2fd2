import type { Confirmation } from "@expense/domain/api/operator";
import { Refusal } from "@expense/domain/errors";
import { READING_FIELDS, type Proposal } from "@expense/domain/reading";
import { bestValues } from "@expense/domain/receipts";
import { grossOf, mainRate, singleRateLines, taxLinesProblem, type TaxLine } from "@expense/domain/tax";
import { isDeepStrictEqual } from "node:util";

import type { Change } from "../audit/change";
import { reconcileClaim } from "../claims/reconcile";
import type { ReceiptRow } from "../database/schema/receipts";
import { refuseFutureDate } from "../items/service";
import { notify } from "../notifications/notify";
import { reopenPaperCheck } from "../originals/recheck";
import { saveReceipt, statusAfter } from "../receipts/save";

const OFF_THE_DESK = { leasedBy: null, leasedUntil: null };
const SETTLED = { ...OFF_THE_DESK, requested: null, correctionReason: null, returnedReason: null };

/** The printed tax where it is known and fits the entry, and otherwise the tax worked out from the rate. */
function taxLinesOf(receipt: ReceiptRow, { amountYen, taxRate, taxLines, date }: Confirmation): TaxLine[] {
  const fits = (lines: TaxLine[]) =>
    grossOf(lines) === amountYen && mainRate(lines) === taxRate && !taxLinesProblem(lines, amountYen, date);
  const lines =
    taxLines ?? [receipt.taxLines, receipt.proposal?.taxLines ?? []].find(fits) ?? singleRateLines(amountYen, taxRate);
  const problem = taxLinesProblem(lines, amountYen, date);
  if (problem) throw Refusal.ofField(taxLines ? "taxLines" : "taxRate", problem);
  return lines;
}

function acceptedFields(proposal: Proposal | null, entered: Pick<Proposal, (typeof READING_FIELDS)[number]>) {
  const text = (value: string | number | number[] | null | undefined) =>
    String(Array.isArray(value) ? value.toSorted() : (value ?? ""));
  const proposed = READING_FIELDS.filter((field) => text(proposal?.[field]) !== "");
  return Object.fromEntries(proposed.map((field) => [field, text(proposal?.[field]) === text(entered[field])]));
}

export async function confirmReceipt(change: Change, receipt: ReceiptRow, entry: Confirmation) {
  // Paper that did not match is itself the request to correct the data.
  const reopened = receipt.status === "digitized" && receipt.originalStatus === "mismatch";
  const status = reopened
    ? receipt.status
    : statusAfter(receipt, "confirm", receipt.status === "digitized" ? "receipt_locked" : "receipt_not_uploaded");
  if (entry.imageVersion !== undefined && entry.imageVersion !== receipt.imageVersion)
    throw new Refusal("stale_version");
  refuseFutureDate(change, entry.date);

  const { proposal } = receipt;
  const taxLines = taxLinesOf(receipt, entry);
  const isFirst = receipt.digitizedAt === null;
  // A number that the operator did not enter is kept only if the reader was sure of it.
  const knownRegNo = isFirst && proposal?.sure.includes("payeeRegNo") ? proposal.payeeRegNo : receipt.payeeRegNo;
  const values = {
    date: entry.date,
    amountYen: entry.amountYen,
    payee: entry.payee,
    payeeRegNo: entry.payeeRegNo === undefined ? knownRegNo : entry.payeeRegNo,
  };
  const confirmed = await saveReceipt(change, receipt, isFirst ? "confirmed" : "corrected", {
    ...SETTLED,
    ...values,
    status,
    taxLines,
    taxRate: mainRate(taxLines),
    payeePhone: proposal?.payeePhone ?? null,
    ...(isFirst && {
      digitizedAt: change.at,
      accepted: acceptedFields(proposal, { ...values, taxRates: taxLines.map(({ rate }) => rate) }),
    }),
  });
  // The owner may have typed their values after the paper was checked, so those do not count as checked.
  if (!isDeepStrictEqual(bestValues({ ...receipt, requested: null }), bestValues(confirmed)))
    await reopenPaperCheck(change, confirmed);
  if (receipt.status === "correction")
    await notify(change, [receipt.ownerId], "correction_confirmed", { receiptId: receipt.id });
  await reconcileClaim(change, receipt, confirmed);
}

export async function declineCorrection(change: Change, receipt: ReceiptRow, reason: string) {
  const status = statusAfter(receipt, "declineCorrection", "receipt_not_waiting");
  const declined = await saveReceipt(change, receipt, "correction_declined", {
    ...SETTLED,
    status,
    declinedReason: reason,
  });
  await notify(change, [receipt.ownerId], "correction_declined", { receiptId: receipt.id });
  await reconcileClaim(change, receipt, declined);
}

export async function returnUnreadable(change: Change, receipt: ReceiptRow, reason: string) {
  if (receipt.returnedReason) throw new Refusal("receipt_not_waiting");
  const status = statusAfter(receipt, "returnUnreadable", "receipt_not_waiting");
  await saveReceipt(change, receipt, "returned", { ...OFF_THE_DESK, status, returnedReason: reason });
  await notify(change, [receipt.ownerId], "receipt_returned", { receiptId: receipt.id });
}
