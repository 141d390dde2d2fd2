import { mainDirection, turnBetween } from "../fields/numbers";
import { components } from "./components";
import { joinFragments } from "./join-fragments";
import { loadModels, runModel } from "./models";
import { sample, stretchContrast, type Plane } from "./plane";
import { aspectOf, pointIn, type Region } from "./region";

const TEXT_PROBABILITY = 0.3;
const MIN_MEAN_PROBABILITY = 0.5;
/** The detector marks a line's core, shrunk by its area over its perimeter times about this much. */
const CORE_GROWTH = 1.6;
const MOST_REGIONS = 600;
const MOST_PIXELS = 1_300_000;

/** The pixels of one line's core, in the units of the plane, measured from the middle of the view. */
type Blob = { xs: number[]; ys: number[] };

function findBlobs(probabilities: Float32Array, width: number, height: number, view: Region): Blob[] {
  const isText = (members: number[]) =>
    members.length >= 10 && meanOf(members.length, (index) => probabilities[members[index]!]!) >= MIN_MEAN_PROBABILITY;
  return components(probabilities, width, TEXT_PROBABILITY)
    .filter(isText)
    .map((members) => ({
      xs: members.map((at) => (((at % width) + 0.5) / width - 0.5) * view.width),
      ys: members.map((at) => ((Math.floor(at / width) + 0.5) / height - 0.5) * view.height),
    }));
}

const meanOf = (count: number, valueAt: (index: number) => number) => {
  let total = 0;
  for (let index = 0; index < count; index++) total += valueAt(index);
  return total / count;
};

/** A blob's middle and long axis, from its moments. */
function axisOf({ xs, ys }: Blob) {
  const [x, y] = [meanOf(xs.length, (at) => xs[at]!), meanOf(xs.length, (at) => ys[at]!)];
  const xx = meanOf(xs.length, (at) => (xs[at]! - x) ** 2);
  const yy = meanOf(xs.length, (at) => (ys[at]! - y) ** 2);
  const xy = meanOf(xs.length, (at) => (xs[at]! - x) * (ys[at]! - y));
  const spread = Math.hypot(xx - yy, 2 * xy);
  const elongation = Math.sqrt((xx + yy + spread) / Math.max(xx + yy - spread, 1e-6));
  return { x, y, angle: Math.atan2(2 * xy, xx - yy) / 2, elongation };
}

function fitRegion({ xs, ys }: Blob, axis: ReturnType<typeof axisOf>, angle: number, pixel: number): Region {
  const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
  const along = xs.map((x, at) => (x - axis.x) * cos + (ys[at]! - axis.y) * sin);
  const across = xs.map((x, at) => (ys[at]! - axis.y) * cos - (x - axis.x) * sin);
  const extent = (values: number[]) =>
    [values.reduce((a, b) => Math.min(a, b)), values.reduce((a, b) => Math.max(a, b))] as const;
  const [left, right] = extent(along);
  const width = right - left + pixel;

  const curve = along.map((u) => 4 * ((u - (left + right) / 2) / width) ** 2 - 1 / 3);
  const sag = meanOf(xs.length, (at) => curve[at]! * across[at]!) / meanOf(xs.length, (at) => curve[at]! ** 2);
  const bow = axis.elongation > 10 ? sag : 0;
  const [top, bottom] = extent(across.map((v, at) => v - bow * curve[at]!));
  const height = Math.min(bottom - top + pixel, (1.3 * xs.length * pixel * pixel) / width + pixel);
  const growth = (CORE_GROWTH * width * height) / (width + height);
  const region = { ...axis, width: width + growth, height: height + growth, angle, bow };
  return { ...region, ...pointIn(region, (left + right) / 2, (top + bottom) / 4) };
}

/** The direction of most of the text. Which end is its start is not known yet. */
const directionOf = (axes: readonly { angle: number; elongation: number }[]): number =>
  mainDirection(axes.map(({ angle, elongation }) => ({ angle: 2 * angle, weight: Math.min(elongation - 1, 15) }))) / 2;

/** Finds the lines of text within `view`, looking at it through about this many pixels. */
export async function detectText(plane: Plane, view: Region, pixels: number) {
  const zoom = Math.sqrt(Math.min(pixels, MOST_PIXELS) / (view.width * view.height));
  const side = (length: number) => Math.min(4096, Math.max(32, Math.round((length * zoom) / 32) * 32));
  const [width, height] = [side(view.width), side(view.height)];
  const { detector } = await loadModels();
  const { data } = await runModel(detector, stretchContrast(sample(plane, view, width, height)), width, height);

  const blobs = findBlobs(data, width, height, view).slice(0, MOST_REGIONS);
  const axes = blobs.map(axisOf);
  const direction = directionOf(axes);
  const pixel = Math.sqrt((view.width * view.height) / (width * height));
  const regions = blobs.map((blob, index) => {
    const axis = axes[index]!;
    // A short blob does not show its own direction.
    const angle = axis.elongation < 3 ? direction : direction + turnBetween(2 * direction, 2 * axis.angle) / 2;
    const region = fitRegion(blob, axis, angle, pixel);
    return { ...region, ...pointIn(view, region.x, region.y), angle: view.angle + angle };
  });
  const isUpright = (region: Region) => Math.abs(region.angle - view.angle - direction) < 0.6;
  const lines = regions.filter((region) => isUpright(region) && aspectOf(region) > 0.3);
  return { regions: joinFragments(lines, view.angle + direction), direction: view.angle + direction, zoom };
}
