import type { PDFPageProxy } from "pdfjs-dist/legacy/build/pdf.mjs";

import { hidesText } from "../documents/pdf";
import type { TextLine } from "../fields/text-line";
import { cornersOfRegion, pointIn, regionAround, type Region } from "./region";

type Run = { text: string; region: Region };

/** Some writers place each character on its own. */
function joinRuns(runs: readonly Run[]): Run[] {
  const joined: Run[] = [];
  for (const run of runs) {
    const last = joined.at(-1);
    const start = pointIn(run.region, -run.region.width / 2, 0);
    const end = last && pointIn(last.region, last.region.width / 2, 0);
    const gap = end ? Math.hypot(start.x - end.x, start.y - end.y) / run.region.height : Infinity;
    if (!last || gap > 0.6) {
      joined.push({ ...run });
      continue;
    }
    last.text += (gap > 0.2 ? " " : "") + run.text;
    last.region = regionAround([last.region, run.region].flatMap(cornersOfRegion), last.region.angle);
  }
  return joined;
}

/** A page's text layer, in points from its top left as it is shown. Hidden text is not believed. */
export async function readTextLayer(page: PDFPageProxy): Promise<{ lines: TextLine[]; width: number; height: number }> {
  const viewport = page.getViewport({ scale: 1 });
  const shown = (x: number, y: number) => viewport.convertToViewportPoint(x, y) as [number, number];
  const { items } = await page.getTextContent();
  const runs = (items.length && (await hidesText(page)) ? [] : items).flatMap((item) => {
    if (!("str" in item) || !item.str.trim()) return [];
    const [a = 1, b = 0, c = 0, d = 1, e = 0, f = 0] = item.transform as number[];
    const [[x, y], [aheadX, aheadY]] = [shown(e, f), shown(e + a, f + b)];
    const angle = Math.atan2(aheadY - y, aheadX - x);
    const baseline = { x, y, width: item.width, height: Math.hypot(c, d), angle, bow: 0 };
    // Text of no size is not shown.
    if (!(baseline.height > 0)) return [];
    return [{ text: item.str, region: { ...baseline, ...pointIn(baseline, item.width / 2, -0.35 * baseline.height) } }];
  });
  const lines = joinRuns(runs).map(({ text, region }) => ({
    text,
    corners: cornersOfRegion(region),
    confidence: 1,
    digitConfidence: 1,
  }));
  return { lines, width: viewport.width, height: viewport.height };
}
