import { isMismatched } from "./originals";
import type { ReceiptStatus } from "./receipts";

export const EXPORT_FORMATS = ["csv_journal", "csv_generic"] as const;
export type ExportFormat = (typeof EXPORT_FORMATS)[number];

export const EXPORT_STATES = ["queued", "done", "failed"] as const;

const EXPORT_FLAGS = ["mismatch", "unconfirmed", "amount_differs", "no_receipt"] as const;

/** What an accountant should look at before booking a line. */
export function exportFlags(
  item: { amountYen: number | null; differsFromReceipt: boolean },
  receipt: { status: ReceiptStatus; amountYen: number | null; mismatchNote: string | null } | null,
) {
  const applies: Record<(typeof EXPORT_FLAGS)[number], boolean> = {
    mismatch: receipt !== null && isMismatched(receipt),
    unconfirmed: receipt !== null && receipt.status !== "digitized",
    amount_differs: receipt !== null && (item.differsFromReceipt || item.amountYen !== receipt.amountYen),
    no_receipt: receipt === null,
  };
  return EXPORT_FLAGS.filter((flag) => applies[flag]);
}

export const exportFileName = (job: { id: string; format: ExportFormat; from: string; to: string }): string =>
  `${job.format.replace("csv_", "")}_${job.from}_${job.to}_${job.id.slice(0, 8)}.csv`;

/** Why an export has no file to download. Null when it has one. */
export function whyNoFile({ state, fileKey }: { state: (typeof EXPORT_STATES)[number]; fileKey: string | null }) {
  if (state === "done") return fileKey ? null : "export_expired";
  return state === "queued" ? "export_not_ready" : "export_failed";
}
