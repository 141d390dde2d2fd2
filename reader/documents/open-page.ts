import { Refusal } from "@expense/domain/errors";
import { MAX_IMAGE_PIXELS } from "@expense/domain/limits";
import sharp, { type Sharp } from "sharp";

import { refusingDamage } from "./damage";
import { mediaTypeOf } from "./media-type";
import { drawPdfPage, openPdf } from "./pdf";

// No file is opened twice, so the cache would only hold on to people's receipts.
sharp.cache(false);

/**
 * One page of an inspected file, counted from 1: upright, opaque and not yet resized, so that a JPEG can still shrink
 * as it loads. Its upright size is `metadata().autoOrient`.
 */
export async function openPage(bytes: Uint8Array, page: number): Promise<Sharp> {
  const mediaType = await mediaTypeOf(bytes);
  if (mediaType === "application/pdf") {
    const pdf = await openPdf(bytes);
    return drawPdfPage(pdf, page).finally(() => pdf.destroy());
  }
  if (page !== 1) throw new Refusal("not_found");
  // Cameras write many harmless faults, which are warnings. Missing or undecodable pixels are errors.
  const image =
    mediaType === "image/heic"
      ? await decodeHeic(bytes)
      : sharp(bytes, { autoOrient: true, failOn: "error", limitInputPixels: MAX_IMAGE_PIXELS });
  return image.flatten({ background: "white" });
}

/** sharp ships without an HEVC decoder. This one applies the file's own rotation and mirroring. */
async function decodeHeic(buffer: Uint8Array) {
  const { default: decode } = await import("heic-decode");
  const { data, width, height } = await refusingDamage(() => decode({ buffer }));
  return sharp(data, { raw: { width, height, channels: 4 } });
}
