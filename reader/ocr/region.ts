import type { Point } from "../fields/text-line";

/** A turned rectangle around its centre. `bow` is how far its ends sag below its middle, on curled paper. */
export type Region = Point & { width: number; height: number; angle: number; bow: number };

/** A point given along and across the region, from its centre. */
export function pointIn({ x, y, angle }: Region, along: number, across: number): Point {
  const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
  return { x: x + along * cos - across * sin, y: y + along * sin + across * cos };
}

export const cornersOfRegion = (region: Region): Point[] => {
  const [along, across] = [region.width / 2, region.height / 2];
  return [
    pointIn(region, -along, -across),
    pointIn(region, along, -across),
    pointIn(region, along, across),
    pointIn(region, -along, across),
  ];
};

/** The smallest region at this angle that holds the points, with a margin on every side. */
export function regionAround(points: readonly Point[], angle: number, margin = 0): Region {
  const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
  const along = points.map(({ x, y }) => x * cos + y * sin);
  const across = points.map(({ x, y }) => y * cos - x * sin);
  const [left, right, top, bottom] = [Math.min(...along), Math.max(...along), Math.min(...across), Math.max(...across)];
  const size = { width: right - left + 2 * margin, height: bottom - top + 2 * margin, angle, bow: 0 };
  return { ...size, ...pointIn({ ...size, x: 0, y: 0 }, (left + right) / 2, (top + bottom) / 2) };
}

export const upsideDown = (region: Region): Region => ({ ...region, angle: region.angle + Math.PI, bow: -region.bow });

export const areaOf = ({ width, height }: Region): number => width * height;

export const aspectOf = ({ width, height }: Region): number => width / height;

/** Where a point lies from the region's centre, along and across it. */
export function offsetIn({ x, y, angle }: Region, point: Point) {
  const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
  return { along: (point.x - x) * cos + (point.y - y) * sin, across: (point.y - y) * cos - (point.x - x) * sin };
}

/** The area that two regions of about the same direction have in common. */
export function sharedArea(a: Region, b: Region): number {
  const { along, across } = offsetIn(a, b);
  const overlap = (first: number, second: number, offset: number) =>
    Math.max(0, Math.min(first, second, (first + second) / 2 - Math.abs(offset)));
  return overlap(a.width, b.width, along) * overlap(a.height, b.height, across);
}

export const wholeOf = ({ width, height }: { width: number; height: number }): Region => ({
  x: width / 2,
  y: height / 2,
  width,
  height,
  angle: 0,
  bow: 0,
});
