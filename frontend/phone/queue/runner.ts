import { isRefusal } from "@expense/common/api/errors";
import { reloadData } from "@expense/common/api/query-client";
import { showFailure } from "@expense/common/components/toast";
import { uploadRetryDelayMs } from "@expense/domain/upload-retry";
import { focusManager, onlineManager } from "@tanstack/react-query";

import { photoUri } from "./photo-files";
import { readOnDevice } from "./read-on-device";
import { sendEntry } from "./send-entry";
import { editQueue, entriesOf, removeEntry, updateEntry, useQueues, type QueueEntry } from "./store";

async function read(userId: string, entry: QueueEntry) {
  const uri = await photoUri(userId, entry.fileName);
  const reading = uri ? await readOnDevice(uri) : null;
  const warnings = [...entry.warnings, ...(reading?.warnings ?? [])];
  await updateEntry(userId, entry, { read: true, provisional: reading?.provisional ?? null, warnings });
}

async function upload(userId: string, entry: QueueEntry) {
  try {
    await sendEntry(userId, entry);
    await removeEntry(userId, entry);
  } catch (error) {
    const attempts = entry.attempts + 1;
    if (!isRefusal(error))
      return updateEntry(userId, entry, { attempts, retryAt: Date.now() + uploadRetryDelayMs(attempts) });
    await updateEntry(userId, entry, { refusal: { code: error.code, message: error.message } });
  }
  void reloadData();
}

/** Drops the back-off of every waiting photo. Also loads the queue from disk. */
export const retryNow = (userId: string) =>
  editQueue(userId, (entries) => entries.map((entry) => ({ ...entry, retryAt: 0 })));

/** Reads and uploads this person's photos until the returned function is called. */
export function runQueue(userId: string) {
  let stopped = false;
  let timer: ReturnType<typeof setTimeout> | undefined;

  /** One entry at a time. A failure of the phone's own storage ends the round. */
  function lane(next: () => QueueEntry | undefined, work: (userId: string, entry: QueueEntry) => Promise<void>) {
    let busy = false;
    return async () => {
      if (busy) return;
      busy = true;
      try {
        for (let entry; !stopped && (entry = next());) await work(userId, entry);
      } catch (error) {
        showFailure(error);
      } finally {
        busy = false;
      }
    };
  }

  const sendable = () => entriesOf(userId).filter((entry) => entry.read && !entry.refusal);

  function nextDue() {
    clearTimeout(timer);
    if (!onlineManager.isOnline()) return undefined;
    const due = sendable().find(({ retryAt }) => retryAt <= Date.now());
    const soonest = Math.min(...sendable().map(({ retryAt }) => retryAt));
    if (!due && Number.isFinite(soonest)) timer = setTimeout(advance, soonest - Date.now());
    return due;
  }

  // Apart, so that a slow upload never holds up the warning that a photo needs retaking.
  const lanes = [lane(() => entriesOf(userId).find((entry) => !entry.read), read), lane(nextDue, upload)];
  const advance = () => lanes.forEach((run) => void run());
  const resume = (present = true) => void (present && retryNow(userId).catch(showFailure));

  const subscriptions = [useQueues.subscribe(advance), onlineManager.subscribe(resume), focusManager.subscribe(resume)];
  resume();
  return () => {
    stopped = true;
    clearTimeout(timer);
    subscriptions.forEach((unsubscribe) => unsubscribe());
  };
}
