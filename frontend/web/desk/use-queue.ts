import { call } from "@expense/common/api/call";
import { operatorApi, type DeskReceipt } from "@expense/domain/api/operator";
import { useQuery } from "@tanstack/react-query";
import { useEffect, useState } from "react";

import { usePageImage } from "./page-image";
import { useIsAway, useLeases } from "./use-leases";

/** The receipt on the desk, and the one after it. */
const HAND_SIZE = 2;
const POLL_MS = 3000;
/** Older skips come round again. */
const MAX_SKIPPED = 100;

export function useQueue() {
  const [hand, setHand] = useState<DeskReceipt[]>([]);
  const [skipped, setSkipped] = useState<string[]>([]);
  const away = useIsAway();
  const ids = hand.map(({ id }) => id);
  // An operator who has walked away holds nothing. Coming back takes the same receipts again, if they are still free.
  const lost = useLeases(away ? [] : ids);

  const except = [...skipped, ...ids];
  const draw = useQuery({
    queryKey: ["draw", except],
    async queryFn({ signal }) {
      const drawn = await call(operatorApi.next, { body: { except } });
      if (drawn && !signal.aborted) setHand((held) => [...held.filter(({ id }) => id !== drawn.id), drawn]);
      return drawn;
    },
    enabled: hand.length === 0 || (hand.length < HAND_SIZE && !away),
    refetchInterval: POLL_MS,
    gcTime: 0,
  });

  const [current, upcoming] = hand;
  usePageImage(upcoming, 1);

  const upcomingIsLost = upcoming !== undefined && lost.includes(upcoming.id);
  useEffect(() => void (upcomingIsLost && setHand((held) => held.slice(0, 1))), [upcomingIsLost]);

  const finish = (finished: string) => setHand((held) => held.filter(({ id }) => id !== finished));
  return {
    current,
    isLost: current !== undefined && lost.includes(current.id),
    isEmpty: draw.data === null,
    error: draw.error,
    retry: draw.refetch,
    finish,
    skip(id: string) {
      setSkipped((earlier) => [...earlier, id].slice(-MAX_SKIPPED));
      finish(id);
    },
    skippedCount: skipped.length,
    showSkipped: () => setSkipped([]),
  };
}
