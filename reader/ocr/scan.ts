import { median, sum } from "../fields/numbers";
import { detectText } from "./detect";
import { findSmallPaper } from "./find-paper";
import type { Plane } from "./plane";
import { recognise, type ReadLine } from "./recognise";
import { areaOf, aspectOf, cornersOfRegion, regionAround, upsideDown, wholeOf, type Region } from "./region";

const FIRST_LOOK_PIXELS = 340_000;
/** Heights of a line in the detector's pixels: below the first, neighbouring lines run together. */
const [MIN_LINE_HEIGHT, GOOD_LINE_HEIGHT] = [17, 23];
const BARELY_SEEN = 12;
const [PROBES, MOST_PROBES] = [4, 16];
const MOST_TILT = 0.25;
const NONSENSE = 0.7;

export type Layout = { regions: Region[]; direction: number };

export function lineHeightOf(regions: readonly Region[]): number {
  const long = regions.filter((region) => aspectOf(region) > 2);
  return median((long.length ? long : regions).map(({ height }) => height));
}

/** The part of the picture that has text, upright, with room for lines that were missed. */
export const textArea = ({ regions, direction }: Layout): Region =>
  regionAround(regions.flatMap(cornersOfRegion), direction, 2.5 * lineHeightOf(regions));

export const enlarged = ({ regions, direction }: Layout, factor: number): Layout => ({
  direction,
  regions: regions.map(({ x, y, width, height, angle, bow }) => ({
    x: x * factor,
    y: y * factor,
    width: width * factor,
    height: height * factor,
    bow: bow * factor,
    angle,
  })),
});

/** Detects again, upright and at a good size, around the text that was found. `reach` widens the view on every side. */
export async function lookCloser(plane: Plane, layout: Layout, reach = 0): Promise<Layout> {
  const area = textArea(layout);
  const view = { ...area, width: area.width + 2 * reach, height: area.height + 2 * reach };
  const pixels = view.width * view.height * (GOOD_LINE_HEIGHT / lineHeightOf(layout.regions)) ** 2;
  const closer = await detectText(plane, view, Math.max(pixels, FIRST_LOOK_PIXELS / 2));
  return closer.regions.length ? closer : layout;
}

const amountOfText = ({ regions }: Layout) => sum(regions.map(aspectOf));

/** `angle` turns the first look, clockwise in radians. */
export async function findLines(plane: Plane, angle = 0): Promise<Layout> {
  const { width, height } = plane;
  // A long strip needs more pixels for the same width.
  const length = Math.max(1, Math.max(width / height, height / width) / 2.5);
  const whole = regionAround(cornersOfRegion(wholeOf(plane)), angle);
  const emptyCorners = areaOf(whole) / (width * height);
  let first = await detectText(plane, whole, FIRST_LOOK_PIXELS * length * emptyCorners);
  const paper = findSmallPaper(plane);
  const onPaper = paper && (await detectText(plane, paper, FIRST_LOOK_PIXELS));
  if (onPaper && amountOfText(onPaper) > 1.1 * amountOfText(first)) first = onPaper;
  if (first.regions.length < 3) first = await detectText(plane, whole, Infinity);
  if (first.regions.length === 0) return first;

  const lineHeight = lineHeightOf(first.regions);
  const seenHeight = lineHeight * first.zoom;
  if (Math.abs(first.direction - angle) < MOST_TILT && seenHeight >= MIN_LINE_HEIGHT) return first;
  if (seenHeight >= BARELY_SEEN && first.regions.length >= 8) return lookCloser(plane, first);
  // Print this small is found only in patches, whose size and direction mislead.
  const rough = await lookCloser(plane, first, 6 * lineHeight);
  return lookCloser(plane, rough);
}

// Digits and Latin capitals read almost as well upside down, so they count for little.
const legibility = (lines: readonly ReadLine[]) =>
  sum(
    lines.map(({ text, confidence }) => (text.length + 2 * text.replace(/[^a-zぁ-鿿]/g, "").length) * confidence ** 8),
  );

export async function readRegions(plane: Plane, regions: readonly Region[]): Promise<ReadLine[]> {
  const lines: ReadLine[] = [];
  for (const region of regions) lines.push(await recognise(plane, region));
  return lines;
}

/** Finds which way up the lines are by reading a few, which are returned as `probed`. */
export async function turnUpright(plane: Plane, layout: Layout): Promise<{ layout: Layout; probed: ReadLine[] }> {
  const { direction } = layout;
  const regions = layout.regions.toSorted((a, b) => Math.abs(aspectOf(a) - 8) - Math.abs(aspectOf(b) - 8));
  const turned = regions.map(upsideDown);
  const probed: ReadLine[] = [];
  const turnedProbes: ReadLine[] = [];
  for (let start = 0; start < MOST_PROBES; start += PROBES) {
    probed.push(...(await readRegions(plane, regions.slice(start, start + PROBES))));
    const clear = probed.filter(({ text, confidence }) => confidence > 0.95 && /[ぁ-鿿]{3}/.test(text));
    if (clear.length >= 2) return { layout: { regions, direction }, probed };
    turnedProbes.push(...(await readRegions(plane, turned.slice(start, start + PROBES))));
    const scores = [legibility(probed), legibility(turnedProbes)];
    if (Math.max(...scores) > 2 * Math.min(...scores) + 15) break;
  }
  return legibility(turnedProbes) > 1.1 * legibility(probed)
    ? { layout: { regions: turned, direction: direction + Math.PI }, probed: turnedProbes }
    : { layout: { regions, direction }, probed };
}

/** The detector breaks close print that runs diagonally into blobs, which read as nonsense either way up. */
export async function retryDiagonally(plane: Plane, first: Awaited<ReturnType<typeof turnUpright>>) {
  if (first.probed.length < PROBES || median(first.probed.map(({ confidence }) => confidence)) > NONSENSE) return first;
  const second = await turnUpright(plane, await findLines(plane, Math.PI / 4));
  return legibility(second.probed) > legibility(first.probed) ? second : first;
}
