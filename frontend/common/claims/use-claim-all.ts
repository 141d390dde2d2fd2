import { claimsApi } from "@expense/domain/api/claims";
import { router } from "expo-router";

import { call } from "@expense/common/api/call";
import { useAction } from "@expense/common/api/hooks";

import { showClaim } from "./use-claim";

/** Drafts a claim of every unclaimed expense, and opens it ready to submit. */
export const useClaimAll = () =>
  useAction(() => call(claimsApi.claimAll), {
    onSuccess(claim) {
      showClaim(claim);
      router.push(`/claims/${claim.id}`);
    },
  });
