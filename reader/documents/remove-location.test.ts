import exifr from "exifr";
import sharp from "sharp";
import { describe, expect, test } from "vitest";

import { openPage } from "./open-page";
import { removeLocation } from "./remove-location";
import { convertedPhoto, pdfOf, photo } from "./test/files";

const pixelsOf = async (file) => (await openPage(file, 1)).raw().toBuffer();

/** Part of the sample's latitude, as EXIF stores it. */
const seconds = Buffer.from(Uint32Array.of(5212, 100).buffer);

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

describe("corrupt metadata", () => {
  test("a place is removed though its pointer states the wrong type", async () => {
    const original = await photo("jpeg");
    original[original.indexOf("\x25\x88\x04\0", 0, "latin1") + 2] = 9;
    expect((await removeLocation(original)).includes(seconds)).toBe(false);
  });

  test("a stray pointer in a HEIC blanks nothing beyond the EXIF block", async () => {
    const pixels = Buffer.alloc(4096, 1);
    const original = Buffer.concat([convertedPhoto("heic"), Buffer.from("\0\0\x10\bfree"), pixels]);
    original.writeUInt32LE(original.length - 4000, original.indexOf("\x25\x88\x04\0", 0, "latin1") + 8);
    expect((await removeLocation(original)).subarray(-4096)).toEqual(pixels);
  });

  test("XMP that is never closed loses its place, however often it repeats", async () => {
    const packet = `<rdf:RDF>${"<photoshop:City>Kirigahara".repeat(200_000)}<`;
    const stripped = await removeLocation(Buffer.concat([await photo("jpeg"), Buffer.from(packet)]));
    expect(stripped.includes("Kirigahara")).toBe(false);
  });

  test("a PNG keeps its picture when its text cannot be unpacked, and what follows it loses its place", async () => {
    const original = await photo("png");
    const broken = Buffer.concat([original, await photo("jpeg")]);
    broken.fill(0xff, broken.indexOf("adobe.xmp") + 20, broken.indexOf("adobe.xmp") + 30);
    const stripped = await removeLocation(broken);
    expect(await pixelsOf(stripped)).toEqual(await pixelsOf(original));
    expect(stripped.includes(seconds)).toBe(false);
  });

  test("a file made of EXIF headers is refused", async () => {
    const flood = Buffer.concat([await photo("jpeg"), Buffer.alloc(1_000_000, "II*\0")]);
    await expect(removeLocation(flood)).rejects.toMatchObject({ code: "file_damaged" });
  });
});
