import { cardLinesApi } from "@expense/domain/api/cards";
import { DECIDERS, hasRole } from "@expense/domain/roles";
import { useEffect } from "react";

import { useApiQuery } from "@expense/common/api/hooks";
import { reloadData } from "@expense/common/api/query-client";
import { useClaimAll } from "@expense/common/claims/use-claim-all";
import { useReceiptList } from "@expense/common/receipts/use-receipt-list";
import { useMe } from "@expense/common/session/store";

import { useHomeCounts } from "./use-home-counts";

export function useHome() {
  const { role } = useMe();
  const counts = useHomeCounts();
  const recent = useReceiptList();
  const hasCardLines = !!useApiQuery(cardLinesApi.list, { query: { limit: 1 } }).data?.items.length;

  // The list polls while receipts are being read, and the counts above it must not lag behind.
  const { refetch } = counts;
  useEffect(() => void refetch({ cancelRefetch: false }), [recent.rows, refetch]);

  return {
    counts,
    // A pull or a retry loads the counts too.
    recent: { ...recent, refetch: reloadData },
    hasCardLines,
    claimAll: useClaimAll(),
    decides: hasRole(role, DECIDERS),
    isAdmin: role === "admin",
  };
}
export type HomeController = ReturnType<typeof useHome>;
