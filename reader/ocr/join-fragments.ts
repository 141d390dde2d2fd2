import { aspectOf, cornersOfRegion, offsetIn, regionAround, type Region } from "./region";

const isGlyph = (region: Region) => aspectOf(region) < 2.2;

/** A character reads badly without its neighbours, and boxes that overlap read the same character twice. */
function belongTogether(left: Region, right: Region, leftEndsInGlyph: boolean) {
  const { along, across } = offsetIn(left, right);
  const [low, high] = [Math.min(left.height, right.height), Math.max(left.height, right.height)];
  const gap = along - (left.width + right.width) / 2;
  if (along < 0 || Math.abs(across) > 0.3 * high || high > 1.7 * low) return false;
  return gap < -0.25 * low || (leftEndsInGlyph && isGlyph(right) && gap < 2.6 * high);
}

/** Joins the pieces into which the detector breaks spaced-out words such as 「合 計」. */
export function joinFragments(regions: readonly Region[], direction: number): Region[] {
  const start = (region: Region) => region.x * Math.cos(direction) + region.y * Math.sin(direction) - region.width / 2;
  const runs: { region: Region; endsInGlyph: boolean }[] = [];
  for (const region of [...regions].sort((a, b) => start(a) - start(b))) {
    const run = runs.find((other) => belongTogether(other.region, region, other.endsInGlyph));
    if (!run) {
      runs.push({ region, endsInGlyph: isGlyph(region) });
      continue;
    }
    const { angle } = run.region.width > region.width ? run.region : region;
    run.region = regionAround([run.region, region].flatMap(cornersOfRegion), angle);
    run.endsInGlyph = isGlyph(region);
  }
  return runs.map(({ region }) => region);
}
