import { median, sum, turnBetween } from "../fields/numbers";
import { detectText } from "./detect";
import type { Plane } from "./plane";
import { recognise, type ReadLine } from "./recognise";
import { aspectOf, cornersOfRegion, regionAround, upsideDown, type Region } from "./region";

const FIRST_LOOK_PIXELS = 420_000;
const MOST_PIXELS = 1_300_000;
/** Heights of a line in the detector's pixels: below the first, neighbouring lines run together. */
const [MIN_LINE_HEIGHT, GOOD_LINE_HEIGHT] = [13, 20];
const MOST_TILT = 0.25;

export type Layout = { regions: Region[]; direction: number; zoom: number };

export const lineHeightOf = (regions: readonly Region[]): number =>
  median(regions.filter((region) => aspectOf(region) > 2).map(({ height }) => height));

/** Detects again, upright, on just the part of the picture that has text, with lines this many pixels high. */
export function detectCloser(plane: Plane, { regions, direction }: Layout, lineHeight: number): Promise<Layout> {
  const height = lineHeightOf(regions) || regions[0]!.height;
  const view = regionAround(regions.flatMap(cornersOfRegion), direction, 3 * height);
  return detectText(plane, view, Math.min(MOST_PIXELS, view.width * view.height * (lineHeight / height) ** 2));
}

async function findLines(plane: Plane): Promise<Layout> {
  const { width, height } = plane;
  const whole = { x: width / 2, y: height / 2, width, height, angle: 0, bow: 0 };
  // A long strip needs more pixels for the same width.
  const length = Math.max(1, Math.max(width / height, height / width) / 2.5);
  const first = await detectText(plane, whole, Math.min(MOST_PIXELS, FIRST_LOOK_PIXELS * length));
  if (first.regions.length === 0) return detectText(plane, whole, MOST_PIXELS);
  const isClear = Math.abs(first.direction) < MOST_TILT && lineHeightOf(first.regions) * first.zoom >= MIN_LINE_HEIGHT;
  return isClear ? first : detectCloser(plane, first, GOOD_LINE_HEIGHT);
}

const isAlong = (direction: number) => (region: Region) => Math.abs(turnBetween(direction, region.angle)) < 0.6;

const legibility = (lines: readonly ReadLine[]) =>
  sum(lines.map(({ text, confidence }) => text.length * confidence ** 4));

export async function readRegions(plane: Plane, regions: readonly Region[]): Promise<ReadLine[]> {
  const lines: ReadLine[] = [];
  for (const region of regions) lines.push(await recognise(plane, region));
  return lines;
}

/** Finds the lines and which way up they are, by reading a few. `read` holds those, and `unread` the rest. */
export async function scan(plane: Plane) {
  const layout = await findLines(plane);
  const regions = layout.regions.filter(isAlong(layout.direction));
  const probes = [...regions].sort((a, b) => Math.abs(aspectOf(a) - 8) - Math.abs(aspectOf(b) - 8)).slice(0, 5);
  const unread = regions.filter((region) => !probes.includes(region));
  const read = await readRegions(plane, probes);
  const asFound = { layout: { ...layout, regions }, read, unread };
  const clear = read.filter(({ text, confidence }) => confidence > 0.93 && /[^\d\s,.:-]{3}/.test(text));
  if (clear.length >= 2) return asFound;

  const turned = await readRegions(plane, probes.map(upsideDown));
  if (legibility(turned) <= 1.15 * legibility(read)) return asFound;
  return {
    layout: { ...layout, regions: regions.map(upsideDown), direction: layout.direction + Math.PI },
    read: turned,
    unread: unread.map(upsideDown),
  };
}
