import { evidenceApi } from "@expense/domain/api/evidence";

import { call } from "@expense/common/api/call";
import { setApiData, useAction, useApiQuery } from "@expense/common/api/hooks";

const POLL_MS = 1000;

export function useVerification() {
  const latest = useApiQuery(
    evidenceApi.verification,
    {},
    { refetchInterval: ({ state }) => state.data?.state === "running" && POLL_MS },
  );
  const start = useAction(() => call(evidenceApi.verify), {
    onSuccess: (run) => setApiData(evidenceApi.verification, {}, run),
  });
  return { latest, start: start.mutate, busy: start.isPending || latest.data?.state === "running" };
}
