import { isRefusal } from "@expense/common/api/errors";
import { reloadData } from "@expense/common/api/query-client";
import { showFailure } from "@expense/common/components/toast";
import { uploadRetryDelayMs } from "@expense/domain/upload-retry";
import { focusManager, onlineManager } from "@tanstack/react-query";

import type { QueueEntry } from "./entry";
import { photoUri } from "./photo-files";
import { readOnDevice } from "./read-on-device";
import { sendEntry } from "./send-entry";
import { editQueue, entriesOf, removeEntry, updateEntry, useQueues } from "./store";

async function read(userId: string, entry: QueueEntry) {
  // Marked first: on iOS a file that is no image ends the app inside ML Kit, and must not do so at every start.
  await updateEntry(userId, entry, { read: true });
  const uri = await photoUri(userId, entry.fileName);
  const reading = uri && (await readOnDevice(uri));
  if (reading) await updateEntry(userId, entry, { ...reading, warnings: [...entry.warnings, ...reading.warnings] });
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
  let beingRead: string | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;

  /** One entry at a time. A failure of the phone's own storage ends the round. */
  function lane(next: () => QueueEntry | undefined, work: (entry: QueueEntry) => Promise<void>) {
    let busy = false;
    return async () => {
      if (busy) return;
      busy = true;
      try {
        for (let entry; !stopped && (entry = next());) await work(entry);
      } catch (error) {
        showFailure(error);
      } finally {
        busy = false;
      }
    };
  }

  async function readThenRelease(entry: QueueEntry) {
    beingRead = entry.fileName;
    await read(userId, entry).finally(() => (beingRead = undefined));
    advance();
  }

  const sendable = () => entriesOf(userId).filter((one) => one.read && one.fileName !== beingRead && !one.refusal);

  function nextDue() {
    clearTimeout(timer);
    if (!onlineManager.isOnline()) return undefined;
    const due = sendable().find(({ retryAt }) => retryAt <= Date.now());
    const soonest = Math.min(...sendable().map(({ retryAt }) => retryAt));
    if (!due && Number.isFinite(soonest)) timer = setTimeout(advance, soonest - Date.now());
    return due;
  }

  // Apart, so that a slow upload never holds up the warning that a photo needs retaking.
  const lanes = [
    lane(() => entriesOf(userId).find((entry) => !entry.read), readThenRelease),
    lane(nextDue, (entry) => upload(userId, entry)),
  ];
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
