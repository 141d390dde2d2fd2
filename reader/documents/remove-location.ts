import { imageHeader } from "./image-header";
import { blankExifLocation } from "./location/exif";
import { removePngLocation } from "./location/png";
import { blankVideoLocation } from "./location/video";
import { blankXmpLocation } from "./location/xmp";
import { mediaTypeOf } from "./media-type";

/**
 * The same file without the place where it was taken. Pixels and orientation are untouched, and the same input always
 * gives the same bytes, so hashes can be compared afterwards. A PDF is an electronic original and is kept exactly.
 */
export async function removeLocation(bytes: Uint8Array): Promise<Buffer> {
  const mediaType = await mediaTypeOf(bytes);
  const file = Buffer.from(bytes);
  if (mediaType === "application/pdf") return file;
  if (mediaType === "image/png") return removePngLocation(file);

  // Searching the whole file also reaches the thumbnails, gain maps and motion clips that phones put in or after it.
  blankExifLocation(file, mediaType === "image/heic" ? (await imageHeader(bytes, mediaType)).exif : undefined);
  blankXmpLocation(file);
  blankVideoLocation(file);
  return file;
}
