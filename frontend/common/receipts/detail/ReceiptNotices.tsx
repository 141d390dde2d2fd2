import type { Receipt } from "@expense/domain/api/receipts";
import { formatYen } from "@expense/domain/money";
import { router } from "expo-router";

import { CLIENT } from "@expense/common/client";
import { Button } from "@expense/common/components/Button";
import { Notice } from "@expense/common/components/Notice";
import { useFormat } from "@expense/common/i18n/format";
import { useReceiptStrings } from "@expense/common/receipts/strings";

import { useDetailStrings } from "./strings";
import type { ReceiptActions } from "./use-receipt";

/** What needs the person's attention. `retake` is given to the owner alone. */
export function ReceiptNotices({ receipt, retake }: { receipt: Receipt; retake?: ReceiptActions["retake"] }) {
  const t = useDetailStrings();
  const words = useReceiptStrings();
  const format = useFormat();
  const { status, returnedReason, duplicate, requested, declinedReason } = receipt;
  const warning = status === "digitizing" && !returnedReason ? receipt.proposal?.warnings[0] : undefined;
  const retakeButton = retake && (
    <Button label={CLIENT === "phone" ? words.retake : t.chooseFile} busy={retake.isPending} onPress={retake.mutate} />
  );
  const asked = [
    requested?.amountYen && formatYen(requested.amountYen),
    requested?.date && format.day(requested.date),
    requested?.payee,
  ];

  return (
    <>
      {status === "uploading" && <Notice message={words.statuses.uploading}>{retakeButton}</Notice>}
      {!!returnedReason && (
        <Notice tone="error" title={t.returned} message={returnedReason}>
          {retakeButton}
        </Notice>
      )}
      {warning && (
        <Notice tone="warning" message={words.warnings[warning]}>
          {warning !== "foreign_currency" && retakeButton}
        </Notice>
      )}
      {status === "correction" && (
        <Notice title={t.requested} message={[receipt.correctionReason, ...asked].filter(Boolean).join("\n")} />
      )}
      {!!declinedReason && <Notice title={t.declined} message={declinedReason} />}
      {receipt.originalStatus === "mismatch" && (
        <Notice tone="error" title={t.mismatch} message={receipt.mismatchNote ?? undefined} />
      )}
      {duplicate && (
        <Notice
          tone="warning"
          title={words.duplicate}
          message={duplicate.reason === "same_file" ? t.sameFile : t.sameValues}
        >
          {retake && duplicate.receiptId && (
            <Button variant="text" label={t.openTwin} onPress={() => router.push(`/receipts/${duplicate.receiptId}`)} />
          )}
        </Notice>
      )}
    </>
  );
}
