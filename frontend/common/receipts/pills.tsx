import type { OriginalStatus } from "@expense/domain/originals";
import type { ReceiptStatus } from "@expense/domain/receipts";

import { Pill } from "@expense/common/components/Pill";
import type { Tone } from "@expense/common/theme/theme";

import { useReceiptStrings } from "./strings";

const STATUS_TONES: Record<ReceiptStatus, Tone> = {
  uploading: "neutral",
  digitizing: "info",
  digitized: "success",
  correction: "warning",
};

const ORIGINAL_TONES: Record<OriginalStatus, Tone> = {
  none: "neutral",
  posted: "info",
  received: "info",
  matched: "success",
  mismatch: "error",
  stored: "success",
};

export function ReceiptStatusPill({ status }: { status: ReceiptStatus }) {
  return <Pill tone={STATUS_TONES[status]} label={useReceiptStrings().statuses[status]} />;
}

export function OriginalStatusPill({ status }: { status: OriginalStatus }) {
  return <Pill tone={ORIGINAL_TONES[status]} label={useReceiptStrings().originals[status]} />;
}
