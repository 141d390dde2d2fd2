import type { Receipt } from "@expense/domain/api/receipts";
import { formatYen } from "@expense/domain/money";
import { isConfirmed } from "@expense/domain/receipts";
import { router } from "expo-router";

import { useCategories } from "@expense/common/categories/use-categories";
import { ListRow } from "@expense/common/components/lists/ListRow";
import { Pill } from "@expense/common/components/Pill";
import { Text } from "@expense/common/components/Text";
import { useFormat } from "@expense/common/i18n/format";

import { OriginalStatusPill, ReceiptStatusPill } from "./pills";
import { ReceiptThumbnail } from "./ReceiptThumbnail";
import { useReceiptStrings } from "./strings";

/** Pills show only what is still open, so a finished receipt is a quiet row. */
export function ReceiptRow({ receipt, withDate }: { receipt: Receipt; withDate?: boolean }) {
  const t = useReceiptStrings();
  const format = useFormat();
  const { id, best, item, status, originalStatus } = receipt;
  const category = useCategories().nameOf(item?.categoryId ?? null) ?? t.noCategory;
  const isBeingRead = status === "digitizing" && receipt.reading === "pending";
  const paperIsOpen = receipt.kind === "paper" && (originalStatus === "none" || originalStatus === "mismatch");
  const pills = [
    receipt.returnedReason ? (
      <Pill key="status" tone="error" label={t.filters.retake} />
    ) : (
      status !== "digitized" && <ReceiptStatusPill key="status" status={status} />
    ),
    paperIsOpen && <OriginalStatusPill key="original" status={originalStatus} />,
    receipt.duplicate && <Pill key="duplicate" tone="warning" label={t.duplicate} />,
  ].filter(Boolean);

  return (
    <ListRow
      leading={<ReceiptThumbnail receipt={receipt} />}
      title={best.payee ?? (isBeingRead ? t.reading : t.unnamed)}
      subtitle={[withDate && best.date && format.day(best.date), category].filter(Boolean).join(" · ")}
      value={best.amountYen === null ? "—" : formatYen(best.amountYen)}
      trailing={
        best.amountYen !== null &&
        !isConfirmed(status) && (
          <Text variant="small" className="text-on-surface-variant">
            {t.provisional}
          </Text>
        )
      }
      onPress={() => router.push(`/receipts/${id}`)}
    >
      {pills.length > 0 && pills}
    </ListRow>
  );
}
