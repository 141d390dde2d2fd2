import { refusingDamage } from "./damage";
import { legibleScale } from "./legible-scale";
import { openPage } from "./open-page";

const THUMBNAIL_SIDE = 320;

/** The first page, small. It decodes every pixel, so it also finds a file that was cut short. */
export async function drawThumbnail(bytes: Uint8Array): Promise<Buffer> {
  const page = await openPage(bytes, 1);
  return refusingDamage(() =>
    page.resize(THUMBNAIL_SIDE, THUMBNAIL_SIDE, { fit: "inside", withoutEnlargement: true }).jpeg().toBuffer(),
  );
}

export async function drawPreview(bytes: Uint8Array, pageNumber: number): Promise<Buffer> {
  const page = await openPage(bytes, pageNumber);
  return refusingDamage(async () => {
    const { width, height } = (await page.metadata()).autoOrient;
    const side = Math.round(Math.max(width, height) * legibleScale(width, height));
    return page.resize(side, side, { fit: "inside", withoutEnlargement: true }).jpeg({ quality: 85 }).toBuffer();
  });
}
