import { RECEIPT_FILTERS, type ReceiptFilter } from "@expense/domain/api/receipts";
import { router, useLocalSearchParams } from "expo-router";

import { useHomeCounts } from "@expense/common/home/use-home-counts";

import { useReceiptList } from "./use-receipt-list";

export function useReceipts() {
  const params = useLocalSearchParams<{ filter?: string }>();
  const filter = RECEIPT_FILTERS.find((known) => known === params.filter);
  const needsRetakes = Boolean(useHomeCounts().data?.needingRetake) || filter === "retake";
  return {
    list: useReceiptList({ order: "date", filter }),
    filter,
    filters: [undefined, ...RECEIPT_FILTERS.filter((one) => one !== "retake" || needsRetakes)],
    setFilter: (chosen: ReceiptFilter | undefined) => router.setParams({ filter: chosen }),
  };
}
