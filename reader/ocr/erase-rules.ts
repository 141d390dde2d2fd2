import { sample, type Plane } from "./plane";
import type { Region } from "./region";

// Paper is never quite flat, so a form's rules are sought at a few slopes around the text's own.
const SLOPES = [-0.09, -0.06, -0.03, 0, 0.03, 0.06, 0.09];
const STEPS = [1, 2, 4, 8, 16, 24];

/** The line height, in pixels, at which rules are longer than `STEPS` add up to and no pen stroke is. */
export const ERASING_LINE_HEIGHT = 36;

// Branches on pixel values are unpredictable, so the larger or smaller of two is taken by masking their difference.
function spreadLight(values: Uint8Array, shift: number) {
  for (let at = 0; at < values.length - shift; at++) {
    const difference = values[at]! - values[at + shift]!;
    values[at]! -= difference & (difference >> 31);
  }
}

function spreadDark(values: Uint8Array, shift: number) {
  for (let at = values.length - 1; at >= shift; at--) {
    const difference = values[at - shift]! - values[at]!;
    values[at]! += difference & (difference >> 31);
  }
}

/** A morphological closing along one slope: all that stays dark is what runs that way for a long stretch. */
function longStrokes(values: Uint8Array, width: number, slope: number): Uint8Array {
  const closed = values.slice();
  const shifts = STEPS.map((step) => Math.abs(step + Math.round(step * slope) * width));
  for (const shift of shifts) spreadLight(closed, shift);
  for (const shift of shifts) spreadDark(closed, shift);
  return closed;
}

/** The view, upright, without shadows, underlines or the hatched band on which a form's sum is written. */
export function eraseRules(source: Plane, view: Region, zoom: number, isForm: boolean): Plane {
  const [width, height] = [Math.ceil(view.width * zoom), Math.ceil(view.height * zoom)];
  const pixels = new Uint8Array(sample(source, view, width, height));
  const paper = new Uint8Array(pixels.length).fill(255);
  for (const slope of isForm ? SLOPES : [0]) {
    const strokes = longStrokes(pixels, width, slope);
    for (let at = 0; at < paper.length; at++) paper[at] = Math.min(paper[at]!, strokes[at]!);
  }
  for (let at = 0; at < paper.length; at++) pixels[at] = Math.min(255, (255 * (pixels[at]! + 8)) / (paper[at]! + 8));
  return { pixels, width, height };
}
