// Each person's queue has its own key and folder, so a colleague who signs in neither sees nor sends it.
import { storageKey } from "@expense/common/client";
import { onErasure } from "@expense/common/session/device-data";
import { useMe } from "@expense/common/session/store";
import type { Day } from "@expense/domain/dates";
import type { ReadingWarning } from "@expense/domain/reading";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { create } from "zustand";

import { removeAllPhotos, removePhoto } from "./photo-files";

export type QueueEntry = {
  /** Its file's name, which no other entry has. */
  fileName: string;
  receiptId: string;
  /** A new photo of a receipt that the server may already have. */
  isRetake: boolean;
  capturedAt: string;
  /** False until the phone has tried to read it. */
  read: boolean;
  provisional: { date: Day | null; amountYen: number | null } | null;
  warnings: ReadingWarning[];
  attempts: number;
  /** Milliseconds since 1970. */
  retryAt: number;
  /** Why the server refused it. It then waits for its owner. */
  refusal: { code: string; message: string } | null;
};

const FORMAT = 1;
const EMPTY: QueueEntry[] = [];

const keyOf = (userId: string) => storageKey("queue", userId);

export const useQueues = create<Record<string, QueueEntry[] | undefined>>(() => ({}));

export const entriesOf = (userId: string) => useQueues.getState()[userId] ?? EMPTY;

export function useQueue() {
  const { id } = useMe();
  return useQueues((queues) => queues[id] ?? EMPTY);
}

let lastTurn: Promise<unknown> = Promise.resolve();

function inTurn<Result>(work: () => Promise<Result>) {
  const turn = lastTurn.then(work);
  lastTurn = turn.catch(() => {});
  return turn;
}

/** Starts from what is on disk each time, so a failed read throws and is never saved back as an empty queue. */
export const editQueue = (userId: string, edit: (entries: QueueEntry[]) => QueueEntry[] | Promise<QueueEntry[]>) =>
  inTurn(async () => {
    const stored = await AsyncStorage.getItem(keyOf(userId));
    const before = stored === null ? EMPTY : (JSON.parse(stored) as { entries: QueueEntry[] }).entries;
    const entries = await edit(before);
    if (entries.length === 0) await AsyncStorage.removeItem(keyOf(userId));
    else await AsyncStorage.setItem(keyOf(userId), JSON.stringify({ format: FORMAT, entries }));
    useQueues.setState({ [userId]: entries });
    for (const { fileName } of before) {
      if (!entries.some((entry) => entry.fileName === fileName)) await removePhoto(userId, fileName);
    }
  });

export const updateEntry = (userId: string, { fileName }: QueueEntry, patch: Partial<QueueEntry>) =>
  editQueue(userId, (entries) =>
    entries.map((entry) => (entry.fileName === fileName ? { ...entry, ...patch } : entry)),
  );

export const removeEntry = (userId: string, { fileName }: QueueEntry) =>
  editQueue(userId, (entries) => entries.filter((entry) => entry.fileName !== fileName));

onErasure((userId) =>
  inTurn(async () => {
    useQueues.setState({ [userId]: undefined });
    await AsyncStorage.removeItem(keyOf(userId));
    await removeAllPhotos(userId);
  }),
);
