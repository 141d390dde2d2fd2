import sharp, { type Sharp } from "sharp";

import { refusingDamage } from "../documents/damage";
import type { Region } from "./region";

/** One byte a pixel. `half` is the same at half the size, made when first needed. */
export type Plane = { pixels: Uint8Array; width: number; height: number; half?: Plane };

/**
 * A page in two greys. `brightest` keeps each pixel's brightest colour, which clears ticket patterns and red stamps
 * but also coloured print. `scale` is its size over the file's.
 */
export type Picture = { grey: Plane; brightest: Plane; scale: number };

// A reading takes one core.
sharp.concurrency(1);

// A 12-megapixel JPEG decodes straight to this size, in a fraction of the time.
const WORKING_PIXELS = 3_050_000;
const MIN_SHORT_SIDE = 900;
const MOST_PIXELS = 12_200_000;

export async function decodePicture(page: Sharp, pixels = WORKING_PIXELS): Promise<Picture> {
  const size = (await refusingDamage(() => page.metadata())).autoOrient;
  const scaleFor = (count: number) => Math.sqrt(count / (size.width * size.height));
  const wanted = Math.max(scaleFor(pixels), MIN_SHORT_SIDE / Math.min(size.width, size.height));
  const scale = Math.min(1, wanted, scaleFor(MOST_PIXELS));
  const [width, height] = [Math.ceil(size.width * scale), Math.ceil(size.height * scale)];
  // A later resize replaces this one. Cloning the page instead would copy a HEIC's decoded pixels.
  const resized = page.resize(width, height, { fit: "fill", kernel: "linear" }).toColourspace("srgb").removeAlpha();
  const colours = await refusingDamage(() => resized.raw().toBuffer());

  const [grey, brightest] = [new Uint8Array(width * height), new Uint8Array(width * height)];
  for (let pixel = 0, at = 0; pixel < grey.length; pixel++, at += 3) {
    const red = colours[at]!;
    const green = colours[at + 1]!;
    const blue = colours[at + 2]!;
    grey[pixel] = (77 * red + 150 * green + 29 * blue) >> 8;
    brightest[pixel] = Math.max(red, green, blue);
  }
  return { grey: { pixels: grey, width, height }, brightest: { pixels: brightest, width, height }, scale };
}

function halved({ pixels, width: stride, height: rows }: Plane): Plane {
  const [width, height] = [stride >> 1, rows >> 1];
  const half = new Uint8Array(width * height);
  for (let y = 0; y < height; y++) {
    for (let x = 0, at = 2 * y * stride; x < width; x++, at += 2) {
      half[y * width + x] = (pixels[at]! + pixels[at + 1]! + pixels[at + stride]! + pixels[at + stride + 1]! + 2) >> 2;
    }
  }
  return { pixels: half, width, height };
}

/** The region as a straight, upright image of the given size. Beyond the plane's edge, the edge repeats. */
export function sample(source: Plane, region: Region, width: number, height: number): Float32Array {
  // Skipping pixels would drop thin strokes, so a large region is taken from a halved plane.
  let [plane, shrink] = [source, 1];
  while (region.height / height / shrink > 1.7 && Math.min(plane.width, plane.height) > 3) {
    [plane, shrink] = [(plane.half ??= halved(plane)), shrink * 2];
  }
  const { pixels, width: stride } = plane;
  const [lastX, lastY] = [stride - 1, plane.height - 1];
  const [cos, sin] = [Math.cos(region.angle) / shrink, Math.sin(region.angle) / shrink];
  const [centreX, centreY] = [region.x / shrink - 0.5, region.y / shrink - 0.5];
  const values = new Float32Array(width * height);
  for (let row = 0; row < height; row++) {
    const across = ((row + 0.5) / height - 0.5) * region.height;
    for (let column = 0; column < width; column++) {
      const share = (column + 0.5) / width - 0.5;
      const u = share * region.width;
      const v = across + region.bow * (4 * share * share - 1 / 3);
      const x = Math.min(lastX, Math.max(0, centreX + u * cos - v * sin));
      const y = Math.min(lastY, Math.max(0, centreY + u * sin + v * cos));
      const left = x | 0;
      const top = y | 0;
      const at = top * stride + left;
      const right = left < lastX ? 1 : 0;
      const below = top < lastY ? at + stride : at;
      const upper = pixels[at]! + (pixels[at + right]! - pixels[at]!) * (x - left);
      const lower = pixels[below]! + (pixels[below + right]! - pixels[below]!) * (x - left);
      values[row * width + column] = upper + (lower - upper) * (y - top);
    }
  }
  return values;
}

/** The grey levels below which these shares of the values lie. */
export function levelsAt(values: Float32Array, ...shares: number[]): number[] {
  const counts = new Uint32Array(256);
  for (let at = 0; at < values.length; at++) counts[values[at]! | 0]!++;
  return shares.map((share) => {
    let [level, seen] = [0, counts[0]!];
    while (seen < share * values.length && level < 255) seen += counts[++level]!;
    return level;
  });
}

/** Brings faded or shaded print to full contrast, without turning blank paper into noise. */
export function stretchContrast(values: Float32Array): Float32Array {
  const [dark = 0, light = 255] = levelsAt(values, 0.01, 0.95);
  const gain = 255 / Math.max(light - dark, 48);
  for (let at = 0; at < values.length; at++) {
    values[at] = Math.min(255, Math.max(0, 255 - (light - values[at]!) * gain));
  }
  return values;
}
