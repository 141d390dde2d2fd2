// Photos whose structure is known, so that a mutation can aim at a length, a count or an offset.
import { convertedPhoto, photo } from "@expense/reader/documents/test/files";
import { crc32, deflateSync } from "node:zlib";
import sharp from "sharp";

export const FORMATS = ["jpeg", "png", "webp", "heic"] as const;
type Format = (typeof FORMATS)[number];

type Field = { at: number; size: 2 | 4; littleEndian: boolean };
type Span = { start: number; end: number };

export function write(file: Buffer, { at, size, littleEndian }: Field, value: number) {
  file[littleEndian ? "writeUIntLE" : "writeUIntBE"]((value >>> 0) % 2 ** (8 * size), at, size);
}

/** Writes an EXIF block with a place over the one at `start`, and returns its numbers' positions. */
export function writeExif(file: Buffer, { start, end }: Span, littleEndian: boolean): Field[] {
  const fields: Field[] = [];
  let at = start + file.fill(0, start, end).write(littleEndian ? "II*\0" : "MM\0*", start, "latin1");
  const put = (size: 2 | 4, ...values: number[]) =>
    values.forEach((value) => {
      fields.push({ at, size, littleEndian });
      write(file, fields.at(-1)!, value);
      at += size;
    });
  const directory = (...entries: [tag: number, type: number, count: number, value: number][]) => {
    put(2, entries.length);
    for (const [tag, type, count, value] of entries) {
      put(2, tag, type);
      put(4, count, value);
    }
    put(4, 0);
  };
  put(4, 8);
  directory([0x100, 4, 1, 120], [0x8825, 4, 1, 38]);
  directory([2, 5, 3, 68], [4, 5, 3, 92]);
  put(4, 35, 1, 40, 1, 5212, 100, 139, 1, 46, 1, 181, 100);
  return fields.slice(0, -12);
}

/** Where the container's segments, chunks or boxes state their lengths. */
function lengthFields(file: Buffer, format: Format): Field[] {
  const { first, size, littleEndian, next } = {
    jpeg: { first: 4, size: 2, littleEndian: false, next: (length: number) => length + 2 },
    png: { first: 8, size: 4, littleEndian: false, next: (length: number) => length + 12 },
    webp: { first: 16, size: 4, littleEndian: true, next: (length: number) => length + (length % 2) + 8 },
    heic: { first: 0, size: 4, littleEndian: false, next: (length: number) => length },
  }[format];
  const fields: Field[] = [];
  for (let at = first; at + size <= file.length; at += next(file[littleEndian ? "readUIntLE" : "readUIntBE"](at, size)))
    fields.push({ at, size: size as 2 | 4, littleEndian });
  return fields;
}

export function pngChunk(type: string, data: Buffer): Buffer {
  const chunk = Buffer.concat([Buffer.from(`\0\0\0\0${type}`), data, Buffer.alloc(4)]);
  chunk.writeUInt32BE(data.length);
  chunk.writeUInt32BE(crc32(chunk.subarray(4, -4)), chunk.length - 4);
  return chunk;
}

export const packedPngText = (keyword: string, text: Buffer): Buffer =>
  pngChunk("zTXt", Buffer.concat([Buffer.from(`${keyword}\0\0`), deflateSync(text, { level: 1 })]));

export const headerOf = (file: Buffer) => sharp(file, { unlimited: true }).metadata();

const tiffIn = (exif: Buffer): Buffer => exif.subarray(exif.toString("latin1").search(/II\*\0|MM\0\*/));

export async function takePhoto(format: Format) {
  const file: Buffer = format === "heic" ? convertedPhoto(format) : await photo(format);
  const { exif, xmp } = await headerOf(file);
  const spanOf = (block: Buffer): Span => ({ start: file.indexOf(block), end: file.indexOf(block) + block.length });
  // A PNG's XMP is compressed, and has no span.
  const xmpSpan = file.includes(xmp!) ? spanOf(xmp!) : { start: 0, end: 0 };
  return { file, exif: spanOf(tiffIn(exif!)), xmp: xmpSpan, lengths: lengthFields(file, format) };
}
