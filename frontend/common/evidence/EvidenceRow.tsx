import type { Evidence } from "@expense/domain/api/evidence";
import { formatYen } from "@expense/domain/money";
import { personName } from "@expense/domain/people";
import { isConfirmed } from "@expense/domain/receipts";
import { router } from "expo-router";
import ReceiptText from "lucide-react-native/icons/receipt-text";

import { ListRow } from "@expense/common/components/lists/ListRow";
import { Pill } from "@expense/common/components/Pill";
import { useCommonStrings } from "@expense/common/i18n/common-strings";
import { useFormat } from "@expense/common/i18n/format";
import { useLanguage } from "@expense/common/i18n/language";
import { OriginalStatusPill } from "@expense/common/receipts/pills";
import { useReceiptStrings } from "@expense/common/receipts/strings";

import { useEvidenceStrings } from "./strings";

/** `note` is a further line under the date and the owner. */
export function EvidenceRow({ receipt, note }: { receipt: Evidence; note?: string }) {
  const t = useEvidenceStrings();
  const { unnamed, provisional } = useReceiptStrings();
  const { noDate } = useCommonStrings();
  const format = useFormat();
  const owner = personName(receipt.owner, useLanguage());
  const { date, amountYen, payee } = receipt.best;
  return (
    <ListRow
      icon={ReceiptText}
      title={payee ?? unnamed}
      subtitle={[`${date ? format.day(date) : noDate} · ${owner}`, note].filter(Boolean).join("\n")}
      value={amountYen === null ? t.noAmount : formatYen(amountYen)}
      onPress={() => router.push(`/receipts/${receipt.id}`)}
    >
      {receipt.kind === "paper" && <OriginalStatusPill status={receipt.originalStatus} />}
      {receipt.mismatchAcceptedReason !== null && <Pill tone="warning" label={t.accepted} />}
      {!isConfirmed(receipt.status) && <Pill tone="warning" label={provisional} />}
      {receipt.lateEntry && <Pill tone="warning" label={t.late} />}
    </ListRow>
  );
}
