const TARGET_PIXELS = 4_000_000;
const MIN_SHORT_SIDE = 1000;
/** Phones and browsers stop drawing images a little beyond this. */
const MAX_LONG_SIDE = 16_000;

/** The scale at which a page can be zoomed into: about 4 megapixels, and more for a long strip of till roll. */
export function legibleScale(width: number, height: number): number {
  const wanted = Math.max(Math.sqrt(TARGET_PIXELS / (width * height)), MIN_SHORT_SIDE / Math.min(width, height));
  return Math.min(wanted, MAX_LONG_SIDE / Math.max(width, height));
}
