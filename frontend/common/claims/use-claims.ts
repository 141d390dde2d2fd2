import { claimsApi } from "@expense/domain/api/claims";
import { CLAIM_STATUSES, type ClaimStatus } from "@expense/domain/claims";
import { router, useLocalSearchParams } from "expo-router";

import { usePagedQuery } from "@expense/common/api/hooks";
import { reloadData } from "@expense/common/api/query-client";
import { useHomeCounts } from "@expense/common/home/use-home-counts";

import { useClaimAll } from "./use-claim-all";

const POLL_MS = 30_000;

export function useClaims() {
  const params = useLocalSearchParams<{ status?: string }>();
  const status = CLAIM_STATUSES.find((known) => known === params.status);
  const list = usePagedQuery(claimsApi.list, { query: { status } }, { refetchInterval: () => POLL_MS });
  return {
    status,
    setStatus: (chosen: ClaimStatus | undefined) => router.setParams({ status: chosen }),
    list: { ...list, refetch: reloadData },
    home: useHomeCounts().data,
    claimAll: useClaimAll(),
  };
}
