import { useAction } from "@expense/common/api/hooks";
import { confirm } from "@expense/common/components/confirm";
import { useMe } from "@expense/common/session/store";
import { useState } from "react";

import type { QueueEntry } from "./entry";
import { retryNow } from "./runner";
import { withdrawIfEmpty } from "./send-entry";
import { removeEntry, updateEntry, useQueue } from "./store";
import { useQueueStrings } from "./strings";

const SHOWN_AT_FIRST = 3;

export function useQueuedCaptures() {
  const t = useQueueStrings();
  const { id: userId } = useMe();
  const queue = useQueue();
  const [expanded, setExpanded] = useState(false);
  // Newest first, after those that need their owner.
  const ordered = [...queue].reverse().sort((a, b) => Number(b.refusal !== null) - Number(a.refusal !== null));

  return {
    count: queue.length,
    shown: expanded ? ordered : ordered.slice(0, SHOWN_AT_FIRST),
    showAll: () => setExpanded(true),
    uploadNow: useAction(() => retryNow(userId)).mutate,
    retry: useAction((entry: QueueEntry) => updateEntry(userId, entry, { refusal: null, retryAt: 0 })).mutate,
    discard: useAction(async (entry: QueueEntry) => {
      const question = { title: t.discardTitle, message: t.discardMessage, confirmLabel: t.discard, destructive: true };
      if (!(await confirm(question))) return;
      await removeEntry(userId, entry);
      if (entry.attempts > 0) await withdrawIfEmpty(userId, entry.receiptId);
    }).mutate,
  };
}
