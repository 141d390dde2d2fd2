import { median, sum } from "../fields/numbers";
import { detectText } from "./detect";
import type { Plane } from "./plane";
import { recognise, type ReadLine } from "./recognise";
import { aspectOf, cornersOfRegion, regionAround, upsideDown, wholeOf, type Region } from "./region";

const FIRST_LOOK_PIXELS = 340_000;
/** Heights of a line in the detector's pixels: below the first, neighbouring lines run together. */
const [MIN_LINE_HEIGHT, GOOD_LINE_HEIGHT] = [17, 23];
const MOST_TILT = 0.25;

export type Layout = { regions: Region[]; direction: number };

export function lineHeightOf(regions: readonly Region[]): number {
  const long = regions.filter((region) => aspectOf(region) > 2);
  return median((long.length ? long : regions).map(({ height }) => height));
}

/** The part of the picture that has text, upright, with room for lines that were missed. */
export const textArea = ({ regions, direction }: Layout): Region =>
  regionAround(regions.flatMap(cornersOfRegion), direction, 2.5 * lineHeightOf(regions));

async function findLines(plane: Plane): Promise<Layout> {
  const { width, height } = plane;
  // A long strip needs more pixels for the same width.
  const length = Math.max(1, Math.max(width / height, height / width) / 2.5);
  let first = await detectText(plane, wholeOf(plane), FIRST_LOOK_PIXELS * length);
  if (first.regions.length < 3) first = await detectText(plane, wholeOf(plane), Infinity);
  if (first.regions.length === 0) return first;

  const lineHeight = lineHeightOf(first.regions);
  if (Math.abs(first.direction) < MOST_TILT && lineHeight * first.zoom >= MIN_LINE_HEIGHT) return first;
  const view = textArea(first);
  const closer = await detectText(plane, view, view.width * view.height * (GOOD_LINE_HEIGHT / lineHeight) ** 2);
  return closer.regions.length ? closer : first;
}

const legibility = (lines: readonly ReadLine[]) =>
  sum(lines.map(({ text, confidence }) => text.length * confidence ** 4));

export async function readRegions(plane: Plane, regions: readonly Region[]): Promise<ReadLine[]> {
  const lines: ReadLine[] = [];
  for (const region of regions) lines.push(await recognise(plane, region));
  return lines;
}

/** Finds the lines, and which way up they are by reading a few. */
export async function scan(plane: Plane): Promise<{ layout: Layout; probed: ReadLine[] }> {
  const { regions, direction } = await findLines(plane);
  regions.sort((a, b) => Math.abs(aspectOf(a) - 8) - Math.abs(aspectOf(b) - 8));
  const probed = await readRegions(plane, regions.slice(0, 5));
  const asFound = { layout: { regions, direction }, probed };
  const clear = probed.filter(({ text, confidence }) => confidence > 0.93 && /[^\d\s,.:-]{3}/.test(text));
  if (clear.length >= 2) return asFound;

  const turned = regions.map(upsideDown);
  const turnedProbes = await readRegions(plane, turned.slice(0, 5));
  const isUpsideDown = legibility(turnedProbes) > 1.15 * legibility(probed);
  return isUpsideDown ? { layout: { regions: turned, direction: direction + Math.PI }, probed: turnedProbes } : asFound;
}
