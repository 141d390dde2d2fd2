import { median, ranked, sum } from "../fields/numbers";
import { asWords } from "../fields/text";
import { components } from "./components";
import { levelsAt, type Plane } from "./plane";
import { offsetIn, type Region } from "./region";

type PlacedText = { text: string; confidence: number; region: Region };
type Mark = { left: number; right: number; top: number; bottom: number; ink: number };

/** Ballpoint lines are far thinner than print of the same height. */
export function thicken({ pixels, width, height }: Plane): Plane {
  const thick = pixels.slice();
  for (let at = width; at < pixels.length - width; at++) {
    thick[at] = Math.min(pixels[at]!, pixels[at - 1]!, pixels[at + 1]!, pixels[at - width]!, pixels[at + width]!);
  }
  return { pixels: thick, width, height };
}

/** On a pad of blank receipts the sum goes below the title, and above 但 and 上記正に領収いたしました. */
function bandOf(lines: readonly PlacedText[]) {
  const levels = (pattern: RegExp) =>
    lines.filter(({ text }) => pattern.test(asWords(text))).map(({ region }) => region);
  const [title] = levels(/^領収[証書]|収[証書]$|様$/).sort((a, b) => a.y - b.y);
  const [foot] = levels(/^但|上記|正に|いたしました/)
    .filter(({ y }) => title && y > title.y)
    .sort((a, b) => a.y - b.y);
  return title && foot ? { top: Math.round(title.y + title.height / 2), bottom: Math.round(foot.y) } : null;
}

function marksIn(
  page: Plane,
  lines: readonly PlacedText[],
  band: { top: number; bottom: number },
  margin: number,
): Mark[] {
  const { width } = page;
  const printed = lines.filter(({ text, confidence }) => confidence > 0.8 && /[様但年月日額記]/.test(text));
  const darkness = Float32Array.from(
    page.pixels.subarray(band.top * width, band.bottom * width),
    (value) => 255 - value,
  );
  const [darkest = 0] = levelsAt(darkness, 0.998);
  return components(darkness, width, Math.max(40, 0.55 * darkest))
    .map((members) => {
      const mark = { left: width, right: 0, top: Infinity, bottom: 0, ink: members.length };
      for (const at of members) {
        const [x, y] = [at % width, band.top + Math.floor(at / width)];
        [mark.left, mark.right] = [Math.min(mark.left, x), Math.max(mark.right, x)];
        [mark.top, mark.bottom] = [Math.min(mark.top, y), Math.max(mark.bottom, y)];
      }
      return mark;
    })
    .filter(({ left, right, top, bottom }) => {
      const isPrint = ({ region }: PlacedText) => {
        const { along, across } = offsetIn(region, { x: (left + right) / 2, y: (top + bottom) / 2 });
        return Math.abs(along) < region.width / 2 && Math.abs(across) < region.height / 2;
      };
      return left > margin && right < width - margin && !printed.some(isPrint);
    });
}

function regionOf(run: readonly Mark[]): Region {
  // The yen sign's tail and the small zeros are no guide to the height of the line.
  const top = median(run.map((mark) => mark.top));
  const bottom = median(run.map((mark) => mark.bottom));
  const height = 1.7 * (bottom - top);
  const left = run[0]!.left - 0.2 * height;
  const right = Math.max(...run.map((mark) => mark.right)) + 0.9 * height;
  return { x: (left + right) / 2, y: (top + bottom) / 2, width: right - left, height, angle: 0, bow: 0 };
}

/** Where a form's sum may be written, most ink first. The detector passes over large, thin handwriting. */
export function findWrittenRuns(page: Plane, lines: readonly PlacedText[], lineHeight: number): Region[] {
  const band = bandOf(lines);
  if (!band || band.top < 0) return [];
  const marks = marksIn(page, lines, band, 1.5 * lineHeight)
    .filter(({ top, bottom }) => bottom - top > 0.45 * lineHeight && bottom - top < 4 * lineHeight)
    .sort((a, b) => a.left - b.left);

  const runs: Mark[][] = [];
  for (const mark of marks) {
    const continues = ({ right, top, bottom }: Mark) =>
      mark.left - right < 2.5 * lineHeight &&
      Math.min(bottom, mark.bottom) - Math.max(top, mark.top) > 0.3 * lineHeight;
    const run = runs.find((others) => continues(others.at(-1)!));
    if (run) run.push(mark);
    else runs.push([mark]);
  }
  const scored = runs.filter((run) => run.length >= 2).map((run) => ({ run, score: sum(run.map(({ ink }) => ink)) }));
  return ranked(scored).map(({ run }) => regionOf(run));
}
