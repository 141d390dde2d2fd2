import { sample, type Plane } from "./plane";
import type { Region } from "./region";

// Paper is never quite flat, so rules are sought at a few slopes around the text's own.
const SLOPES = [-0.09, -0.06, -0.03, 0, 0.03, 0.06, 0.09];
const STEPS = [1, 2, 4, 8, 16, 24];

/** The line height, in pixels, at which rules are longer than `STEPS` add up to and no pen stroke is. */
export const ERASING_LINE_HEIGHT = 36;

/** A morphological closing along one slope: all that stays dark is what runs that way for a long stretch. */
function longStrokes(values: Uint8Array, width: number, slope: number): Uint8Array {
  const closed = values.slice();
  const shifts = STEPS.map((step) => step + Math.round(step * slope) * width);
  const spread = (shift: number, sign: number) => {
    const [from, to, by] = shift > 0 ? [0, closed.length - shift, 1] : [closed.length - 1, -shift - 1, -1];
    for (let at = from; (to - at) * by > 0; at += by) {
      if ((closed[at + shift]! - closed[at]!) * sign > 0) closed[at] = closed[at + shift]!;
    }
  };
  for (const shift of shifts) spread(shift, 1);
  for (const shift of shifts) spread(-shift, -1);
  return closed;
}

/** The view, upright, without shadows, underlines or the hatched band on which a form's sum is written. */
export function eraseRules(source: Plane, view: Region, zoom: number): Plane {
  const [width, height] = [Math.ceil(view.width * zoom), Math.ceil(view.height * zoom)];
  const pixels = Uint8Array.from(sample(source, view, width, height));
  const paper = new Uint8Array(pixels.length).fill(255);
  for (const slope of SLOPES) {
    const strokes = longStrokes(pixels, width, slope);
    for (let at = 0; at < paper.length; at++) paper[at] = Math.min(paper[at]!, strokes[at]!);
  }
  for (let at = 0; at < paper.length; at++) pixels[at] = Math.min(255, (255 * (pixels[at]! + 8)) / (paper[at]! + 8));
  return { pixels, width, height };
}
