import { Refusal } from "@expense/domain/errors";
import { fileTypeFromBuffer } from "file-type";

import { refusingDamage } from "./damage";

export type MediaType = "image/jpeg" | "image/png" | "image/webp" | "image/heic" | "application/pdf";

const MEDIA_TYPE_BY_FORMAT: Record<string, MediaType> = {
  jpg: "image/jpeg",
  png: "image/png",
  apng: "image/png",
  webp: "image/webp",
  heic: "image/heic",
  pdf: "application/pdf",
};

/** The bytes decide, never the file's name: phones save HEIC as `.jpg`. */
export async function mediaTypeOf(bytes: Uint8Array): Promise<MediaType> {
  const format = await refusingDamage(() => fileTypeFromBuffer(bytes));
  const mediaType = format && MEDIA_TYPE_BY_FORMAT[format.ext];
  if (!mediaType) throw new Refusal("file_unsupported");
  return mediaType;
}
