import { claimsApi, type Claim } from "@expense/domain/api/claims";
import { personName } from "@expense/domain/people";
import { router } from "expo-router";
import { useEffect, useState } from "react";

import { call } from "@expense/common/api/call";
import { hasCode } from "@expense/common/api/errors";
import { useAction } from "@expense/common/api/hooks";
import { showClaim } from "@expense/common/claims/use-claim";
import { showFailure, showProblem, showSuccess } from "@expense/common/components/toast";
import { useLanguage } from "@expense/common/i18n/language";

import { useApprovalStrings } from "./strings";

/** Approve stands in the same place on the next claim, and a double tap must not reach it. */
const SETTLE_MS = 600;

/** Opens the claim that has waited longest, or the list when there is none. */
async function moveOn() {
  const waiting = await call(claimsApi.approvals, { query: { limit: 1 } }).catch(() => null);
  const next = waiting?.items[0];
  if (next) router.replace(`/approvals/${next.id}`);
  else router.dismissTo("/approvals");
}

export function useReview(claim: Claim) {
  const t = useApprovalStrings();
  const owner = personName(claim.owner, useLanguage());
  const [selectedId, select] = useState(claim.items.find(({ receipt }) => receipt)?.id);
  const [rejecting, setRejecting] = useState(false);
  // A resubmitted claim opens on the copy from its rejection, which is not the version under review.
  const [reviewedVersion, setReviewedVersion] = useState<number>();
  if (claim.canDecide && reviewedVersion === undefined) setReviewedVersion(claim.version);
  const [settled, setSettled] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(true), SETTLE_MS);
    return () => clearTimeout(timer);
  }, []);

  async function decide(decision: { action: "approve" } | { action: "reject"; reason: string }) {
    const decided = await call(claimsApi.decide, {
      params: { id: claim.id },
      body: { ...decision, version: claim.version },
    });
    showSuccess(decision.action === "approve" ? t.approved(owner) : t.rejected(owner));
    await moveOn();
    setReviewedVersion(decided.version);
    showClaim(decided);
  }
  const approval = useAction(() => decide({ action: "approve" }), {
    onError: (error) => (hasCode(error, "stale_version") ? showProblem(t.notDecided) : showFailure(error)),
  });

  return {
    owner,
    selected: claim.items.find(({ id }) => id === selectedId) ?? claim.items[0],
    select,
    changed: claim.version > (reviewedVersion ?? Infinity) && !approval.isPending,
    approve: { onPress: approval.mutate, busy: approval.isPending, disabled: !settled || claim.waitsForOperator },
    rejecting,
    setRejecting,
    reject: (reason: string) => decide({ action: "reject", reason }),
  };
}
