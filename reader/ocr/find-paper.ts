import { components } from "./components";
import { levelsAt, sample, type Plane } from "./plane";
import { regionAround, wholeOf, type Region } from "./region";

const THUMBNAIL_PIXELS = 16_000;
const MIN_CONTRAST = 30;
const [LEAST_SHARE, MOST_SHARE] = [0.004, 0.2];
const ANGLES = Array.from({ length: 30 }, (_, step) => ((step * 3 - 45) * Math.PI) / 180);

/** A small, bright sheet on a large, darker ground, whose print is too fine to be detected in the whole photo. */
export function findSmallPaper(plane: Plane): Region | null {
  const step = Math.max(1, Math.sqrt((plane.width * plane.height) / THUMBNAIL_PIXELS));
  const [width, height] = [Math.ceil(plane.width / step), Math.ceil(plane.height / step)];
  const values = sample(plane, wholeOf(plane), width, height);
  const [ground = 0, paper = 0] = levelsAt(values, 0.5, 0.997);
  if (paper - ground < MIN_CONTRAST) return null;

  const [sheet = []] = components(values, width, ground + 0.4 * (paper - ground)).sort((a, b) => b.length - a.length);
  const share = sheet.length / values.length;
  if (share < LEAST_SHARE || share > MOST_SHARE) return null;
  const points = sheet.map((at) => ({ x: ((at % width) + 0.5) * step, y: (Math.floor(at / width) + 0.5) * step }));
  const fits = ANGLES.map((angle) => regionAround(points, angle, 3 * step));
  return fits.sort((a, b) => a.width * a.height - b.width * b.height)[0]!;
}
