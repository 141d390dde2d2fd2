import { occurrences } from "./occurrences";

/** The box's name, the text's length and its language come before the coordinates. */
const TEXT_OFFSET = 8;
const COORDINATES = /^(?:[+-][\d.]+){2,3}\//;

/** Zeroes the coordinates in the MP4 clip that follows an Android motion photo. */
export function blankVideoLocation(bytes: Buffer) {
  for (const box of occurrences(bytes, "©xyz")) {
    const start = box + TEXT_OFFSET;
    const coordinates = COORDINATES.exec(bytes.toString("latin1", start, start + 64))?.[0];
    if (coordinates) bytes.write(coordinates.replace(/\d/g, "0").replaceAll("-", "+"), start, "latin1");
  }
}
