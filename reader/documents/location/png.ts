import { crc32, inflateSync } from "node:zlib";

import { blankExifLocation } from "./exif";
import { blankXmpLocation } from "./xmp";

const SIGNATURE_BYTES = 8;
/** Length, type and checksum. */
const FRAME_BYTES = 12;
const TEXT_TYPES = ["tEXt", "zTXt", "iTXt"];
const XMP_KEYWORD = "XML:com.adobe.xmp";
// ImageMagick and GIMP keep whole blocks as hex under a name and a length, and single tags as text.
const HEX_KEYWORD = /^Raw profile type (exif|APP1|xmp)$/;
const TAG_KEYWORD = /^exif:GPS/;
const LONGEST_KEYWORD = 79;
/** Metadata past these limits, which no camera nears, is dropped unread. */
const [MAX_BLOCKS, MAX_TEXT_BYTES] = [8, 1024 * 1024];
const DROPPED = Buffer.alloc(0);

/** A PNG checksums each chunk and may compress its metadata, so a chunk that held a location is written anew. */
export function removePngLocation(file: Buffer): Buffer {
  const parts: Buffer[] = [];
  let [copied, at, blocks] = [0, SIGNATURE_BYTES, 0];
  while (at + FRAME_BYTES <= file.length) {
    const end = at + FRAME_BYTES + file.readUInt32BE(at);
    if (end > file.length) break;
    const type = file.toString("latin1", at + 4, at + 8);
    const data = file.subarray(at + 8, end - 4);
    const keyword = TEXT_TYPES.includes(type) ? data.toString("latin1", 0, LONGEST_KEYWORD).split("\0", 1)[0]! : "";
    const isBlock = type === "eXIf" || keyword === XMP_KEYWORD || HEX_KEYWORD.test(keyword);
    const isDropped = isBlock ? ++blocks > MAX_BLOCKS : TAG_KEYWORD.test(keyword);
    const replacement = isDropped ? DROPPED : isBlock ? withoutLocation(type, keyword, data) : undefined;
    if (replacement) {
      parts.push(...[file.subarray(copied, at), replacement].filter(({ length }) => length > 0));
      copied = end;
    }
    at = end;
    if (type === "IEND") break;
  }
  const trailer = file.subarray(at);
  return Buffer.concat([...parts, file.subarray(copied, at), blanked(trailer) ?? trailer]);
}

/** What replaces the chunk, or undefined when it holds no location. */
function withoutLocation(type: string, keyword: string, data: Buffer): Buffer | undefined {
  if (type === "eXIf") {
    const exif = blanked(data);
    return exif && chunk(type, exif);
  }
  const text = textOf(type, data);
  if (!text) return DROPPED;
  if (keyword === XMP_KEYWORD) {
    const xmp = blanked(text);
    return xmp && chunk("iTXt", Buffer.concat([Buffer.from(`${keyword}\0\0\0\0\0`), xmp]));
  }
  const [, heading = "", hex = ""] = /^(\n.*\n *\d+\n)([^]*)$/.exec(text.toString("latin1")) ?? [];
  const block = blanked(Buffer.from(hex.replace(/\s/g, ""), "hex"));
  return block && chunk("tEXt", Buffer.from(`${keyword}\0${heading}${block.toString("hex")}\n`, "latin1"));
}

function blanked(metadata: Buffer) {
  const copy = Buffer.from(metadata);
  blankExifLocation(copy);
  blankXmpLocation(copy);
  return copy.equals(metadata) ? undefined : copy;
}

/** Undefined when the text is corrupt or too long, which need not cost the picture. */
function inflate(compressed: Buffer) {
  try {
    return inflateSync(compressed, { maxOutputLength: MAX_TEXT_BYTES });
  } catch {
    return undefined;
  }
}

function textOf(type: string, data: Buffer) {
  const body = data.subarray(data.indexOf(0) + 1);
  if (type === "tEXt") return body;
  if (type === "zTXt") return inflate(body.subarray(1));
  // iTXt: a compression flag and method, then a language and a translated keyword.
  const text = body.subarray(body.indexOf(0, body.indexOf(0, 2) + 1) + 1);
  return body[0] ? inflate(text) : text;
}

function chunk(type: string, data: Buffer) {
  const framed = Buffer.alloc(FRAME_BYTES + data.length);
  framed.writeUInt32BE(data.length);
  framed.write(type, 4, "latin1");
  data.copy(framed, 8);
  framed.writeUInt32BE(crc32(framed.subarray(4, -4)), framed.length - 4);
  return framed;
}
