// Each person's queue has its own key and folder, so a colleague who signs in neither sees nor sends it.
import { storageKey } from "@expense/common/client";
import { onErasure } from "@expense/common/session/device-data";
import { useMe } from "@expense/common/session/store";
import { Refusal } from "@expense/domain/errors";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { z } from "zod";
import { create } from "zustand";

import { entryOfFile, entrySchema, type QueueEntry } from "./entry";
import { listPhotos, removeAllPhotos, removePhoto } from "./photo-files";

/** Raise it when the stored form changes, and go on reading the forms under `test/released`. */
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

const recordSchema = z.object({ format: z.number(), entries: z.array(z.unknown()).catch([]) });

function readRecord(stored: string | null) {
  try {
    return recordSchema.parse(JSON.parse(stored ?? ""));
  } catch {
    return { format: FORMAT, entries: [] };
  }
}

/**
 * A photo whose entry is damaged or missing is queued again from its file. An iPhone restored from a backup has only
 * the files, because AsyncStorage is left out of backups.
 */
async function loadQueue(userId: string) {
  const record = readRecord(await AsyncStorage.getItem(keyOf(userId)));
  if (record.format > FORMAT) throw new Refusal("queue_too_new");
  const recorded = record.entries.flatMap((entry) => entrySchema.safeParse(entry).data ?? []);
  const unrecorded = (await listPhotos(userId)).filter((name) => !recorded.some(({ fileName }) => fileName === name));
  return [...unrecorded.sort().flatMap((name) => entryOfFile(name) ?? []), ...recorded];
}

/** Starts from what is on disk each time, so a failed read throws and is never saved back as an empty queue. */
export const editQueue = (userId: string, edit: (entries: QueueEntry[]) => QueueEntry[] | Promise<QueueEntry[]>) =>
  inTurn(async () => {
    const before = await loadQueue(userId);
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
