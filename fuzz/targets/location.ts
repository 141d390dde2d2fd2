import { MAX_FILE_BYTES } from "@expense/domain/limits";
import { inspectDocument } from "@expense/reader/documents/inspect-document";
import { removeLocation } from "@expense/reader/documents/remove-location";
import exifr from "exifr";
import fc from "fast-check";
import assert from "node:assert/strict";
import sharp from "sharp";

import { countUpTo, spelled, stretched, unlessRefused } from "../target";
import { FORMATS, headerOf, packedPngText, pngChunk, takePhoto, write, writeExif } from "./photos";

const PIECES = [
  ...`<rdf:RDF </rdf:RDF> <exif:City> </exif:City> <exif:GPSLatitude a:Location=" <a: Latitude < > " a ©xyz +35.6`.split(
    " ",
  ),
  ...[
    "\0",
    " ",
    "\n",
    "\xff\xe1",
    "Exif\0\0",
    "II*\0",
    "MM\0*\0\0\0\b",
    "II*\0\0\x01\0\0",
    "\0\0\0\bfree",
    "\0\0\0\x01",
  ],
];
const piece = fc.constantFrom(...PIECES);
const PNG_KEYWORDS = ["XML:com.adobe.xmp", "Raw profile type exif", "exif:GPSLatitude", "Comment"];
/** Stands for the picture data that may follow a block of metadata. */
const FILLER = Buffer.from("\0\0\x10\0free".padEnd(4096, "\x01\x00\x05\x00"), "latin1");

// Offsets that loop back, overlap or reach past the block, and the numbers of types and tags.
const number = fc.oneof(fc.nat(130), fc.nat(5000), fc.constantFrom(8, 38, 0x8825, 0xffff, 2 ** 31, -1), fc.integer());
const edits = fc.array(fc.tuple(fc.nat(40), number), { maxLength: 3 });
const seldom = <Value>(arbitrary: fc.Arbitrary<Value>) =>
  fc.oneof({ arbitrary: fc.constant(null), weight: 2 }, arbitrary);

const inputsAt = (size: number) =>
  fc.record({
    format: fc.constantFrom(...FORMATS),
    littleEndian: fc.boolean(),
    exif: edits,
    xmp: seldom(fc.tuple(fc.nat(600), piece)),
    lengths: seldom(edits),
    cut: seldom(seldom(fc.nat(6000))),
    // Follows the picture. In a PNG it may instead be compressed into chunks.
    flood: seldom(stretched(piece, size)),
    packed: fc.option(fc.record({ keyword: fc.constantFrom(...PNG_KEYWORDS), length: countUpTo(size) })),
  });

type Input = ReturnType<typeof inputsAt> extends fc.Arbitrary<infer Value> ? Value : never;
type Photo = Awaited<ReturnType<typeof takePhoto>>;

function mutated({ exif, xmp, lengths, ...photo }: Photo, input: Input): Buffer {
  const file = Buffer.from(photo.file);
  const fields = writeExif(file, exif, input.littleEndian);
  for (const [index, value] of input.exif) write(file, fields[index % fields.length]!, value);
  if (input.format === "png") pngChunk("eXIf", file.subarray(exif.start, exif.end)).copy(file, exif.start - 8);
  if (input.xmp) file.subarray(xmp.start, xmp.end).subarray(input.xmp[0]).write(input.xmp[1], "latin1");
  for (const [index, value] of input.lengths ?? []) write(file, lengths[index % lengths.length]!, value);

  const flood = Buffer.from(spelled(input.flood ?? []), "latin1");
  if (input.format !== "png" || !input.packed) return Buffer.concat([file, FILLER, flood]);
  const chunk = packedPngText(input.packed.keyword, flood);
  const chunks = Buffer.alloc(chunk.length * Math.ceil(input.packed.length / chunk.length), chunk);
  return Buffer.concat([file.subarray(0, -12), chunks, file.subarray(-12)]);
}

const pixelsOf = (file: Buffer) =>
  sharp(file, { failOn: "error" })
    .raw()
    .toBuffer()
    .catch(() => undefined);

async function checkPlaceIsGone(stripped: Buffer, photo: Photo, input: Input) {
  // No chunk before a PNG's EXIF changes its length.
  const tiff = Buffer.from(stripped.subarray(photo.exif.start, photo.exif.end));
  const tags = await exifr.parse(tiff, { gps: true, reviveValues: false }).catch(() => undefined);
  assert.doesNotMatch(JSON.stringify([tags?.GPSLatitude, tags?.GPSLongitude]), /52\.12|1\.81/);
  if (input.xmp) return;
  const { xmp } = await headerOf(stripped).catch(() => ({ xmp: stripped }));
  assert.doesNotMatch(String(xmp), /35,40\.87|139,46\.03|Kirigahara/);
}

async function check(photo: Photo, input: Input) {
  const file = mutated(photo, input).subarray(0, input.cut ?? MAX_FILE_BYTES);
  await unlessRefused(() => inspectDocument(file));
  const stripped = await unlessRefused(() => removeLocation(file));
  const isWhole = !input.lengths && input.cut === null;
  if (!stripped) return assert(!isWhole || input.flood, "a photo was refused for its metadata alone");

  assert((await removeLocation(stripped)).equals(stripped), "a second pass changes the file");
  if (input.format !== "png") assert.equal(stripped.length, file.length);
  // sharp cannot decode HEIC, whose pixels are compared as bytes below.
  const pixels = input.format === "heic" ? undefined : await pixelsOf(file);
  if (pixels) assert((await pixelsOf(stripped))?.equals(pixels), "the pixels changed");
  if (!isWhole) return;

  await checkPlaceIsGone(stripped, photo, input);
  if (input.format === "png") return;
  const [before, after] = [file, stripped].map((bytes) => {
    const rest = Buffer.from(bytes.subarray(0, photo.file.length + FILLER.length));
    return rest.fill(0, photo.exif.start, photo.exif.end).fill(0, photo.xmp.start, photo.xmp.end);
  });
  assert(before!.equals(after!), "bytes outside the metadata changed");
}

export default async function location(scale: number) {
  const photos = await Promise.all(FORMATS.map(takePhoto));
  return {
    inputs: inputsAt(MAX_FILE_BYTES * scale),
    check: (input: Input) => check(photos[FORMATS.indexOf(input.format)]!, input),
  };
}
