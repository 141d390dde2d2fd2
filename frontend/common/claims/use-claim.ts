import { claimsApi, type Claim } from "@expense/domain/api/claims";
import { useIsFocused, useLocalSearchParams } from "expo-router";

import { setApiData, useApiQuery } from "@expense/common/api/hooks";

const POLL_MS = 10_000;

export const showClaim = (claim: Claim) => setApiData(claimsApi.get, { params: { id: claim.id } }, claim);

const waitsForSomeone = ({ status, items }: Claim) =>
  status === "submitted" || items.some(({ warnings }) => warnings.includes("provisional"));

/** The claim that the address names. While it waits for an approver or an operator, it keeps itself fresh. */
export function useClaim() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const focused = useIsFocused();
  return useApiQuery(
    claimsApi.get,
    { params: { id } },
    { refetchInterval: ({ state }) => (focused && state.data && waitsForSomeone(state.data) ? POLL_MS : false) },
  );
}
