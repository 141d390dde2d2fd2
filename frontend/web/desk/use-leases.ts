import { call } from "@expense/common/api/call";
import { isRefusal } from "@expense/common/api/errors";
import { LEASE_MINUTES, operatorApi } from "@expense/domain/api/operator";
import { useQueries } from "@tanstack/react-query";
import { useEffect, useRef, useState } from "react";

const LEASE_MS = LEASE_MINUTES * 60_000;
const RENEW_MS = LEASE_MS / 5;
const ACTIVITY = ["keydown", "pointermove", "pointerdown"];

/** True once nobody has touched the keyboard or mouse for as long as a lease lasts. */
export function useIsAway() {
  const [away, setAway] = useState(false);
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    function onActivity() {
      setAway(false);
      clearTimeout(timer);
      timer = setTimeout(() => setAway(true), LEASE_MS);
    }
    onActivity();
    for (const name of ACTIVITY) window.addEventListener(name, onActivity);
    return () => {
      clearTimeout(timer);
      for (const name of ACTIVITY) window.removeEventListener(name, onActivity);
    };
  }, []);
  return away;
}

// A lease that cannot be handed back runs out by itself.
const release = (id: string) => void call(operatorApi.releaseLease, { params: { id } }).catch(() => {});

/** Holds these receipts, and hands each back when it leaves the list. Returns those that the server refused. */
export function useLeases(ids: string[]): string[] {
  const renewals = useQueries({
    queries: ids.map((id) => ({
      queryKey: ["lease", id],
      queryFn: () => call(operatorApi.renewLease, { params: { id } }),
      refetchInterval: RENEW_MS,
      refetchIntervalInBackground: true,
      gcTime: 0,
    })),
  });

  const held = useRef<string[]>([]);
  useEffect(() => {
    held.current.filter((id) => !ids.includes(id)).forEach(release);
    held.current = ids;
  });
  useEffect(() => () => held.current.forEach(release), []);

  return ids.filter((_, index) => isRefusal(renewals[index]?.error));
}
