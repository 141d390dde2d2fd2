import sharp, { type Metadata } from "sharp";

import { refusingDamage } from "./damage";
import type { MediaType } from "./media-type";

/** An image's size and metadata, without decoding its pixels. */
export const imageHeader = (bytes: Uint8Array, mediaType: MediaType): Promise<Metadata> =>
  // libheif's default limits turn away the tiled photos that iPhones take.
  refusingDamage(() => sharp(bytes, { limitInputPixels: false, unlimited: mediaType === "image/heic" }).metadata());
