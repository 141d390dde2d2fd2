import { call } from "@expense/common/api/call";
import { isRefusal } from "@expense/common/api/errors";
import { reloadData } from "@expense/common/api/query-client";
import { useSession } from "@expense/common/session/store";
import { receiptsApi } from "@expense/domain/api/receipts";
import { Refusal } from "@expense/domain/errors";
import { MAX_FILE_BYTES } from "@expense/domain/limits";
import { randomUUID } from "expo-crypto";
import { create } from "zustand";

const AT_ONCE = 2;

/** A refused file would be refused again. A failed one is worth another try, under the same id. */
export type Upload = {
  id: string;
  file: File;
  state: "waiting" | "sending" | "uploaded" | "refused" | "failed";
  error?: unknown;
};

/** Outside any screen, so that uploads go on while the person looks at something else. */
export const useUploads = create<Upload[]>(() => []);

const change = (next: (uploads: Upload[]) => Upload[]) => useUploads.setState(next(useUploads.getState()), true);

const mark = (id: string, state: Upload["state"], error?: unknown) =>
  change((uploads) => uploads.map((upload) => (upload.id === id ? { ...upload, state, error } : upload)));

export const isUnderWay = ({ state }: Upload) => state === "waiting" || state === "sending";

/** Takes away the receipt that was announced for a file which never arrived. It can also be discarded from the list. */
async function withdraw(id: string) {
  const params = { id };
  const receipt = await call(receiptsApi.get, { params }).catch(() => null);
  if (receipt?.status === "uploading") await call(receiptsApi.discard, { params }).catch(() => {});
}

async function send({ id, file }: Upload) {
  if (file.size > MAX_FILE_BYTES) return mark(id, "refused", new Refusal("file_too_large"));
  // A dropped folder comes as a file that cannot be read.
  const isReadable = await file
    .slice(0, 1)
    .arrayBuffer()
    .then(
      () => true,
      () => false,
    );
  if (!isReadable) return mark(id, "refused", new Refusal("file_unsupported"));
  const as = { userId: useSession.getState().user?.id ?? "" };
  try {
    await call(receiptsApi.create, { body: { id, capturedAt: new Date().toISOString() } }, as);
    await call(receiptsApi.upload, { params: { id }, file }, as);
    mark(id, "uploaded");
  } catch (error) {
    if (isRefusal(error)) await withdraw(id);
    mark(id, isRefusal(error) ? "refused" : "failed", error);
  }
  void reloadData();
}

function sendWaiting() {
  const uploads = useUploads.getState();
  const free = AT_ONCE - uploads.filter(({ state }) => state === "sending").length;
  for (const upload of uploads.filter(({ state }) => state === "waiting").slice(0, free)) {
    mark(upload.id, "sending");
    void send(upload).then(sendWaiting);
  }
}

export function addFiles(files: Iterable<File>) {
  const added = [...files].map((file): Upload => ({ id: randomUUID(), file, state: "waiting" }));
  // A new batch is counted by itself once the last has ended.
  change((uploads) => [
    ...(uploads.some(isUnderWay) ? uploads : uploads.filter(({ state }) => state === "failed")),
    ...added,
  ]);
  sendWaiting();
}

export function retry(id: string) {
  mark(id, "waiting");
  sendWaiting();
}

export async function dismiss() {
  const failed = useUploads.getState().filter(({ state }) => state === "failed");
  change(() => []);
  await Promise.all(failed.map(({ id }) => withdraw(id)));
  await reloadData();
}

useSession.subscribe(({ user }, before) => void (user?.id !== before.user?.id && change(() => [])));

window.addEventListener("beforeunload", (event) => {
  if (useUploads.getState().some(isUnderWay)) event.preventDefault();
});
