import { isEditable } from "@expense/domain/claims";

import { Review } from "@expense/common/approvals/Review";
import { LoadedScreen } from "@expense/common/components/Screen";
import { useMe } from "@expense/common/session/store";

import { ClaimEditor } from "./ClaimEditor";
import { SentClaim } from "./SentClaim";
import { useClaimStrings } from "./strings";
import { useClaim } from "./use-claim";

/** One claim, as its owner edits and follows it, or as an approver or admin reviews it. */
export function ClaimScreen() {
  const t = useClaimStrings();
  const me = useMe();
  return (
    <LoadedScreen title={t.oneTitle} width="wide" query={useClaim()}>
      {(claim) => {
        const Shown = claim.ownerId !== me.id ? Review : isEditable(claim.status) ? ClaimEditor : SentClaim;
        return <Shown key={claim.id} claim={claim} />;
      }}
    </LoadedScreen>
  );
}
