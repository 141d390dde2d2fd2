import { useReceiptList } from "@expense/common/receipts/use-receipt-list";
import type { Receipt } from "@expense/domain/api/receipts";
import type { ReadingWarning } from "@expense/domain/reading";
import { useState } from "react";

import { isPdf, type QueueEntry } from "../queue/entry";
import { useQueue } from "../queue/store";

/** A receipt saved on this visit: on the phone (`entry`), or with the server (`receipt`). */
export type Shot = {
  receiptId: string;
  entry?: QueueEntry;
  receipt?: Receipt;
  warning?: ReadingWarning;
  isPaper: boolean;
};

/** Follows what was saved on this visit, so that a poor photo is noticed while its paper is still in hand. */
export function useShots() {
  const [saved, setSaved] = useState<QueueEntry[]>([]);
  const [kept, setKept] = useState<string[]>([]);
  const queue = useQueue();
  const { rows } = useReceiptList({}, saved.length > 0);

  const shots = saved.map(({ receiptId, fileName }): Shot => {
    const entry = queue.find((waiting) => waiting.fileName === fileName);
    const receipt = entry ? undefined : rows?.find(({ id }) => id === receiptId);
    const warning = kept.includes(fileName) ? undefined : (entry ?? receipt?.proposal)?.warnings[0];
    return { receiptId, entry, receipt, warning, isPaper: !isPdf({ fileName }) };
  });

  return {
    shots,
    /** The newest that needs a look, or else the newest. */
    featured: shots.findLast(({ warning, entry }) => warning ?? entry?.refusal) ?? shots.at(-1),
    add: (entry: QueueEntry) =>
      setSaved((all) => [...all.filter(({ receiptId }) => receiptId !== entry.receiptId), entry]),
    keep: (shot: Shot) =>
      setKept((all) => [
        ...all,
        ...saved.filter(({ receiptId }) => receiptId === shot.receiptId).map(({ fileName }) => fileName),
      ]),
  };
}
