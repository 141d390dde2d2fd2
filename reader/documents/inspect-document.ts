import { Refusal } from "@expense/domain/errors";
import { MAX_FILE_BYTES, MAX_IMAGE_PIXELS, MAX_PDF_PAGES } from "@expense/domain/limits";

import { imageHeader } from "./image-header";
import { mediaTypeOf, type MediaType } from "./media-type";
import { openPdf } from "./pdf";

export type DocumentFacts = { mediaType: MediaType; pageCount: number };

/** Says what a file is, or refuses it. It reads headers only, so a refusal is quick. */
export async function inspectDocument(bytes: Uint8Array): Promise<DocumentFacts> {
  if (bytes.length === 0) throw new Refusal("file_empty");
  if (bytes.length > MAX_FILE_BYTES) throw new Refusal("file_too_large");
  const mediaType = await mediaTypeOf(bytes);
  if (mediaType === "application/pdf") return { mediaType, pageCount: await countPdfPages(bytes) };
  if (mediaType === "image/heic" && endsInsideABox(bytes)) throw new Refusal("file_damaged");

  const { width, height } = await imageHeader(bytes, mediaType);
  if (width * height > MAX_IMAGE_PIXELS) throw new Refusal("image_too_large");
  return { mediaType, pageCount: 1 };
}

async function countPdfPages(bytes: Uint8Array) {
  const pdf = await openPdf(bytes);
  const { numPages } = pdf;
  await pdf.destroy();
  if (numPages === 0) throw new Refusal("file_damaged");
  if (numPages > MAX_PDF_PAGES) throw new Refusal("pdf_too_many_pages");
  return numPages;
}

/** A HEIC file is a row of boxes that state their lengths. Its decoder shows missing tiles as blank, without an error. */
function endsInsideABox(bytes: Uint8Array) {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  for (let at = 0; at + 16 <= bytes.length;) {
    const stated = view.getUint32(at);
    const length = stated === 1 ? Number(view.getBigUint64(at + 8)) : stated;
    // Some phones append data of their own after the pixels, which is not a box.
    const isBox = /^\w{4}$/.test(String.fromCharCode(...bytes.subarray(at + 4, at + 8)));
    if (length < 8 || !isBox) return false;
    at += length;
    if (at > bytes.length) return true;
  }
  return false;
}
