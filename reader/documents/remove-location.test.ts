import exifr from "exifr";
import fc from "fast-check";
import sharp from "sharp";
import { describe, expect, test } from "vitest";

import { openPage } from "./open-page";
import { removeLocation } from "./remove-location";
import { convertedPhoto, pdfOf, photo } from "./test/files";

const pixelsOf = async (file) => (await openPage(file, 1)).raw().toBuffer();

async function metadataOf(file) {
  const { exif, xmp, orientation } = await sharp(file).metadata();
  const tags = await exifr.parse(exif.subarray(exif.toString("latin1").search(/II\*\0|MM\0\*/)));
  return { tags, xmp: xmp.toString(), orientation };
}

describe.each([
  ["JPEG", () => photo("jpeg", 6)],
  ["PNG", () => photo("png", 6)],
  ["WebP", () => photo("webp", 6)],
  ["HEIC", () => convertedPhoto("heic")],
])("a %s taken with location on", (_, take) => {
  test("loses its place, and keeps its pixels, orientation and other tags", async () => {
    const original = await take();
    const stripped = await removeLocation(original);
    const [before, after] = [await metadataOf(original), await metadataOf(stripped)];

    expect(before.tags.latitude).toBeCloseTo(35.68, 2);
    expect(before.xmp).toMatch(/35,40\.87N[^]*139,46\.03E[^]*Kirigahara/);
    expect(Object.keys(after.tags).filter((tag) => /GPS|itude/.test(tag))).toEqual([]);
    expect(after.xmp).not.toMatch(/GPS|35,40|139,46|Kirigahara/);
    expect(after.xmp).toContain("Sample Camera");
    expect(after.tags.Make).toBe("Sample");
    expect(after.orientation).toBe(before.orientation);
    expect((await pixelsOf(stripped)).equals(await pixelsOf(original))).toBe(true);
  });

  test("gives the same bytes every time, and a second pass changes nothing", async () => {
    const original = await take();
    const stripped = await removeLocation(original);
    expect(await removeLocation(original)).toEqual(stripped);
    expect(await removeLocation(stripped)).toEqual(stripped);
  });
});

test("the coordinates are overwritten, not merely unlinked", async () => {
  const seconds = Buffer.from(Uint32Array.of(5212, 100).buffer);
  const original = await photo("jpeg");
  expect(original.includes(seconds)).toBe(true);
  expect((await removeLocation(original)).includes(seconds)).toBe(false);
});

test("an image and a clip that follow a JPEG lose their place too", async () => {
  const image = await photo("jpeg");
  const clip = (place) => Buffer.from(`\0\0\0\x1e©xyz\0\x12\x15\xc7${place}`, "latin1");
  const strippedImage = await removeLocation(image);
  expect(await removeLocation(Buffer.concat([image, image, clip("+35.6811+139.7671/")]))).toEqual(
    Buffer.concat([strippedImage, strippedImage, clip("+00.0000+000.0000/")]),
  );
});

test("a PNG from ImageMagick loses the place in its text chunks", async () => {
  const textOf = async (file) => JSON.stringify((await sharp(file).metadata()).comments).replaceAll("\\n", "");
  const place = new RegExp(`GPSLat|${Buffer.from("Kirigahara").toString("hex")}`);
  const original = convertedPhoto("png");
  const stripped = await removeLocation(original);
  expect(await textOf(original)).toMatch(place);
  expect(await textOf(stripped)).not.toMatch(place);
  expect(await pixelsOf(stripped)).toEqual(await pixelsOf(original));
});

test("a PDF and an image without a place are kept exactly", async () => {
  const noise = { type: "gaussian", mean: 128, sigma: 60 };
  const plain = sharp({ create: { width: 600, height: 600, channels: 3, background: "white", noise } });
  for (const file of [await pdfOf(1), await plain.jpeg().toBuffer(), await plain.png().toBuffer()]) {
    expect((await removeLocation(file)).equals(file)).toBe(true);
  }
});

test("corrupt EXIF never costs a JPEG anything outside that segment", async () => {
  const original = await photo("jpeg");
  const start = original.indexOf("Exif\0\0");
  const end = start - 2 + original.readUInt16BE(start - 2);
  const rest = (await removeLocation(original)).subarray(end);
  const faults = fc.array(fc.tuple(fc.integer({ min: start + 6, max: end - 1 }), fc.nat(255)), { maxLength: 12 });
  await fc.assert(
    fc.asyncProperty(faults, async (changes) => {
      const corrupt = Buffer.from(original);
      for (const [at, value] of changes) corrupt[at] = value;
      return (await removeLocation(corrupt)).subarray(end).equals(rest);
    }),
    { seed: 1, numRuns: 500 },
  );
});
