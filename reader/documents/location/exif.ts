import { Refusal } from "@expense/domain/errors";

import { occurrences } from "./occurrences";

const GPS_DIRECTORY_TAG = 0x8825;
const BYTES_BY_TYPE = [0, 1, 1, 2, 4, 8, 1, 1, 2, 4, 8, 4, 8, 4];
const TIFF_HEADER_BYTES = 8;
const ENTRY_BYTES = 12;
/** Far above what cameras write. They bound the work that a made-up file can cause. */
const [MAX_BLOCKS, MAX_ENTRIES, MAX_POINTERS, MAX_VALUE_BYTES] = [100, 512, 4, 0xffff];
const JPEG_EXIF_MARKER = 0xffe1;

/**
 * Empties, in place, the GPS directory of every EXIF block in `bytes`. Nothing moves, so all offsets stay right.
 * `known` is a copy of a block whose length only the container's index tells.
 */
export function blankExifLocation(bytes: Buffer, known?: Buffer) {
  const knownStart = known ? bytes.indexOf(known) : -1;
  const knownEnd = known && knownStart >= 0 ? knownStart + known.length : 0;
  let blocks = 0;
  for (const header of ["II*\0", "MM\0*"]) {
    for (const start of occurrences(bytes, header)) {
      if (++blocks > MAX_BLOCKS) throw new Refusal("file_damaged");
      const end = start >= knownStart && start < knownEnd ? knownEnd : blockEnd(bytes, start);
      blankGpsDirectories(bytes.subarray(start, end));
    }
  }
}

/** JPEG and WebP state a block's length just before it, which keeps a corrupt pointer away from the pixels. */
function blockEnd(bytes: Buffer, start: number) {
  const labelled = bytes.toString("latin1", start - 6, start) === "Exif\0\0";
  const body = labelled ? start - 6 : start;
  if (body < 4) return bytes.length;
  if (bytes.readUInt16BE(body - 4) === JPEG_EXIF_MARKER) return body - 2 + bytes.readUInt16BE(body - 2);
  if (bytes.toString("latin1", body - 8, body - 4) === "EXIF") return body + bytes.readUInt32LE(body - 4);
  return bytes.length;
}

function blankGpsDirectories(tiff: Buffer) {
  if (tiff.length < TIFF_HEADER_BYTES) return;
  const littleEndian = tiff.toString("latin1", 0, 2) === "II";
  const read = (at: number, size: 2 | 4) => (littleEndian ? tiff.readUIntLE(at, size) : tiff.readUIntBE(at, size));

  function entriesAt(directory: number) {
    if (directory < TIFF_HEADER_BYTES || directory + 2 > tiff.length) return [];
    const count = Math.min(read(directory, 2), MAX_ENTRIES, Math.floor((tiff.length - directory - 2) / ENTRY_BYTES));
    return Array.from({ length: count }, (_, index) => {
      const at = directory + 2 + index * ENTRY_BYTES;
      return { tag: read(at, 2), type: read(at + 2, 2), count: read(at + 4, 4), value: read(at + 8, 4) };
    });
  }

  // Readers follow a pointer whatever type and count it states, so those are not checked.
  const pointers = entriesAt(read(4, 4)).filter(({ tag }) => tag === GPS_DIRECTORY_TAG);
  for (const { value: directory } of pointers.slice(0, MAX_POINTERS)) {
    const entries = entriesAt(directory);
    for (const { type, count, value } of entries) {
      const size = Math.min((BYTES_BY_TYPE[type] ?? 0) * count, MAX_VALUE_BYTES);
      const storedApart = size > 4 && value >= TIFF_HEADER_BYTES && value + size <= tiff.length;
      if (storedApart) tiff.fill(0, value, value + size);
    }
    if (entries.length > 0) tiff.fill(0, directory, directory + 2 + entries.length * ENTRY_BYTES);
  }
}
