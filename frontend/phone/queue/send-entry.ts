import { call } from "@expense/common/api/call";
import { ApiError, isRefusal } from "@expense/common/api/errors";
import { receiptsApi } from "@expense/domain/api/receipts";

import type { QueueEntry } from "./entry";
import { openPhoto } from "./photo-files";

/** A receipt whose only photo will never come would sit in the list with no image. A retry announces it again. */
export const withdrawIfEmpty = (userId: string, id: string) =>
  call(receiptsApi.get, { params: { id } }, { userId })
    .then(({ image }) => (image ? undefined : call(receiptsApi.discard, { params: { id } }, { userId })))
    .catch(() => {});

/** Every step can be repeated, so a lost reply costs only a retry. */
export async function sendEntry(
  userId: string,
  { fileName, receiptId: id, isRetake, capturedAt, provisional }: QueueEntry,
) {
  const file = await openPhoto(userId, fileName);
  if (!file) throw new ApiError(400, { code: "photo_lost", message: "" });

  const { status } = await call(receiptsApi.create, { body: { id, capturedAt, provisional } }, { userId });
  try {
    await call(
      isRetake && status !== "uploading" ? receiptsApi.retake : receiptsApi.upload,
      { params: { id }, file },
      { userId },
    );
  } catch (error) {
    if (isRefusal(error)) await withdrawIfEmpty(userId, id);
    throw error;
  }
}
