import type { RequestOf } from "@expense/domain/api/endpoint";
import { receiptsApi, type Receipt } from "@expense/domain/api/receipts";
import { useIsFocused } from "expo-router";

import { usePagedQuery } from "@expense/common/api/hooks";

const WHILE_READING_MS = 1200;
const WHILE_WAITING_MS = 15_000;

/** How soon to look again, so that readings and the operator's entries appear by themselves. */
export function pollInterval(receipts: Receipt[]) {
  if (receipts.some(({ status, reading }) => status === "digitizing" && reading === "pending")) return WHILE_READING_MS;
  return receipts.some(({ status }) => status !== "digitized") && WHILE_WAITING_MS;
}

export function useReceiptList(query: RequestOf<typeof receiptsApi.list>["query"] = {}, enabled = true) {
  const focused = useIsFocused();
  return usePagedQuery(
    receiptsApi.list,
    { query },
    { enabled, refetchInterval: (rows) => focused && pollInterval(rows) },
  );
}
