import { ERASING_LINE_HEIGHT, eraseRules } from "./erase-rules";
import type { Picture } from "./plane";
import { recognise, type ReadLine } from "./recognise";
import { areaOf, cornersOfRegion, offsetIn, pointIn, type Region } from "./region";
import { lineHeightOf, textArea, type Layout } from "./scan";

const MOST_PIXELS = 2_000_000;
const MOST_LINES_OF_A_FORM = 30;

/** The text area, upright and cleaned, with the way from its pixels to the picture's and back. */
export function cleanCopy(picture: Picture, layout: Layout) {
  const view = textArea(layout);
  const lineHeight = lineHeightOf(layout.regions);
  const zoom = Math.min(ERASING_LINE_HEIGHT / lineHeight, Math.sqrt(MOST_PIXELS / areaOf(view)));
  const mayBeForm = layout.regions.length <= MOST_LINES_OF_A_FORM;
  const plane = eraseRules(picture.grey, view, zoom, mayBeForm);
  const read = async (found: Region, source = plane): Promise<ReadLine> => {
    const region = {
      ...pointIn(view, (found.x - plane.width / 2) / zoom, (found.y - plane.height / 2) / zoom),
      width: found.width / zoom,
      height: found.height / zoom,
      angle: view.angle + found.angle,
      bow: found.bow / zoom,
    };
    return { ...(await recognise(source, found)), region, corners: cornersOfRegion(region) };
  };
  const place = (region: Region): Region => {
    const { along, across } = offsetIn(view, region);
    const [x, y] = [plane.width / 2 + along * zoom, plane.height / 2 + across * zoom];
    return { x, y, width: region.width * zoom, height: region.height * zoom, angle: region.angle - view.angle, bow: 0 };
  };
  return { plane, lineHeight: lineHeight * zoom, mayBeForm, read, place };
}

export type CleanCopy = ReturnType<typeof cleanCopy>;
