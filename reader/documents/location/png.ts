import { MAX_FILE_BYTES } from "@expense/domain/limits";
import { crc32, inflateSync } from "node:zlib";

import { refusingDamage } from "../damage";
import { blankExifLocation } from "./exif";
import { blankXmpLocation } from "./xmp";

const SIGNATURE_BYTES = 8;
/** Length, type and checksum. */
const FRAME_BYTES = 12;
const XMP_KEYWORD = "XML:com.adobe.xmp";

/** A PNG checksums each chunk and may compress its metadata, so a chunk that held a location is written anew. */
export function removePngLocation(file: Buffer): Promise<Buffer> {
  return refusingDamage(async () => {
    const parts = [file.subarray(0, SIGNATURE_BYTES)];
    let at = SIGNATURE_BYTES;
    while (at + FRAME_BYTES <= file.length) {
      const end = at + FRAME_BYTES + file.readUInt32BE(at);
      if (end > file.length) break;
      const rewritten = withoutLocation(file.toString("latin1", at + 4, at + 8), file.subarray(at + 8, end - 4));
      parts.push(rewritten ?? file.subarray(at, end));
      at = end;
    }
    return Buffer.concat([...parts, file.subarray(at)]);
  });
}

/** What replaces the chunk, or undefined when it holds no location. */
function withoutLocation(type: string, data: Buffer): Buffer | undefined {
  if (type === "eXIf") {
    const exif = blanked(data);
    return exif && chunk(type, exif);
  }
  if (!["tEXt", "zTXt", "iTXt"].includes(type)) return;

  const keyword = data.toString("latin1", 0, data.indexOf(0));
  if (keyword === XMP_KEYWORD) {
    const xmp = blanked(textOf(type, data));
    return xmp && chunk("iTXt", Buffer.concat([Buffer.from(`${keyword}\0\0\0\0\0`), xmp]));
  }
  // ImageMagick and GIMP keep whole blocks as hex under a name and a length, and single tags as text.
  if (/^Raw profile type (exif|APP1|xmp)$/.test(keyword)) {
    const [, heading = "", hex = ""] = /^(\n.*\n *\d+\n)([^]*)$/.exec(textOf(type, data).toString("latin1")) ?? [];
    const block = blanked(Buffer.from(hex.replace(/\s/g, ""), "hex"));
    return block && chunk("tEXt", Buffer.from(`${keyword}\0${heading}${block.toString("hex")}\n`, "latin1"));
  }
  if (/^exif:GPS/.test(keyword)) return Buffer.alloc(0);
}

function blanked(metadata: Buffer) {
  const copy = Buffer.from(metadata);
  blankExifLocation(copy);
  blankXmpLocation(copy);
  return copy.equals(metadata) ? undefined : copy;
}

function textOf(type: string, data: Buffer) {
  const inflate = (compressed: Buffer) => inflateSync(compressed, { maxOutputLength: MAX_FILE_BYTES });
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
