import { distinct, mainDirection, sum, turnBetween } from "./numbers";
import { asWords, tidy } from "./text";
import type { Point, TextLine } from "./text-line";

/** A line of text on the page turned upright. `y` is its middle, corrected for the paper's curl. */
export type Cell = { line: TextLine; text: string; left: number; right: number; y: number; height: number };

/** Cells that were printed on one line. In `text`, a tab stands for a wide gap. */
export type Row = {
  index: number;
  page: number;
  cells: Cell[];
  text: string;
  words: string;
  y: number;
  height: number;
};

/** A full A4 row in small print is about 150 characters. Longer rows would only make every search of them slow. */
export const LONGEST_ROW = 300;
const MOST_GUIDES = 200;

const ORIGIN: Point = { x: 0, y: 0 };

function measure(line: TextLine) {
  const [a = ORIGIN, b = a, c = b, d = a] = line.corners;
  const along = { x: (b.x - a.x + c.x - d.x) / 2, y: (b.y - a.y + c.y - d.y) / 2 };
  const width = Math.hypot(along.x, along.y);
  const height = Math.hypot(d.x - a.x + c.x - b.x, d.y - a.y + c.y - b.y) / 2 || 1;
  const centre = { x: (a.x + b.x + c.x + d.x) / 4, y: (a.y + b.y + c.y + d.y) / 4 };
  // Only a long line tells its direction well.
  return {
    line,
    centre,
    width,
    height,
    angle: Math.atan2(along.y, along.x),
    weight: Math.min(width / height, 20) ** 2,
  };
}

/** The direction in which the text runs, clockwise from the x axis, in radians. */
export const textDirection = (lines: readonly TextLine[]): number => mainDirection(lines.map(measure));

function placeCells(lines: readonly TextLine[]): Cell[] {
  const direction = textDirection(lines);
  const [cos, sin] = [Math.cos(direction), Math.sin(direction)];
  const upright = lines.map(measure).map(({ centre, angle, ...rest }) => ({
    ...rest,
    x: centre.x * cos + centre.y * sin,
    y: centre.y * cos - centre.x * sin,
    tilt: turnBetween(direction, angle),
  }));
  const long = upright.filter(({ tilt, width, height }) => Math.abs(tilt) < 0.3 && width > 3 * height);
  const guides = long.filter((_, index) => index % Math.ceil(long.length / MOST_GUIDES) === 0);
  const middle = sum(guides.map(({ x }) => x)) / (guides.length || 1);

  return upright.map(({ line, x, y, width, height }) => {
    // Perspective and curl tilt each part of the paper differently, so a cell follows the long lines nearest to it.
    const pulls = guides.map((guide) => guide.weight / (1 + ((guide.y - y) / (3 * guide.height)) ** 2) ** 2);
    const tilt = sum(guides.map((guide, index) => guide.tilt * pulls[index]!)) / (sum(pulls) || 1);
    const level = y - Math.tan(tilt) * (x - middle);
    return { line, text: tidy(line.text), left: x - width / 2, right: x + width / 2, y: level, height };
  });
}

export const overlapOf = (a: Cell, b: Cell): number => Math.min(a.right, b.right) - Math.max(a.left, b.left);

const areStacked = (a: Cell, b: Cell) => overlapOf(a, b) > 0.5 * Math.min(a.right - a.left, b.right - b.left);

const offsetOf = (a: Cell, b: Cell) => Math.abs(a.y - b.y) / ((a.height + b.height) / 2);

/** The best aligned pairs join first, and cells that stand above one another never do. */
function groupCells(cells: Cell[]): Cell[][] {
  const groupOf = new Map(cells.map((cell) => [cell, [cell]]));
  const pairs = cells
    .flatMap((a, index) => cells.slice(index + 1, index + 12).map((b) => ({ a, b, offset: offsetOf(a, b) })))
    .filter(({ offset }) => offset < 0.6)
    .sort((first, second) => first.offset - second.offset);
  for (const { a, b } of pairs) {
    const [first, second] = [groupOf.get(a)!, groupOf.get(b)!];
    if (first === second || sum([...first, ...second].map(({ text }) => text.length + 1)) > LONGEST_ROW) continue;
    if (first.some((one) => second.some((other) => areStacked(one, other) || offsetOf(one, other) > 0.9))) continue;
    first.push(...second);
    for (const cell of second) groupOf.set(cell, first);
  }
  return distinct([...groupOf.values()]);
}

function rowsOfPage(lines: readonly TextLine[], page: number) {
  return groupCells(placeCells(lines).sort((a, b) => a.y - b.y))
    .map((cells) => {
      cells.sort((a, b) => a.left - b.left);
      const height = Math.max(...cells.map((cell) => cell.height));
      const gapBefore = (cell: Cell, index: number) => (cell.left - cells[index - 1]!.right > height ? "\t" : " ");
      const text = cells.map((cell, index) => (index ? gapBefore(cell, index) : "") + cell.text).join("");
      return { page, cells, text, words: asWords(text), height, y: sum(cells.map(({ y }) => y)) / cells.length };
    })
    .sort((a, b) => a.y - b.y);
}

/** Rows in reading order, whichever way the pages are turned. */
export function arrangeRows(lines: readonly TextLine[]): Row[] {
  const pageOf = (line: TextLine) => line.page ?? 1;
  return distinct(lines.map(pageOf))
    .sort((a, b) => a - b)
    .flatMap((page) => {
      const onPage = lines.filter((line) => pageOf(line) === page);
      return rowsOfPage(onPage, page);
    })
    .map((row, index) => ({ ...row, index }));
}

/** The cells that hold the characters of `row.text` from `start` up to `end`. */
export function cellsBetween(row: Row, start: number, end: number): Cell[] {
  let offset = 0;
  return row.cells.filter(({ text }) => {
    const from = offset;
    offset += text.length + 1;
    return from < end && from + text.length > start;
  });
}

export const linesOf = (cells: readonly Cell[]): TextLine[] => cells.map(({ line }) => line);
