import type { Box } from "@expense/domain/reading";

export type Size = { width: number; height: number };
export type Point = { x: number; y: number };

/** How a page is looked at. `zoom` 1 fits the frame; `centre` is the fraction of the page in the frame's middle. */
export type Viewpoint = { rotation: number; zoom: number; centre: Point };

const MAX_ZOOM = 16;
// A magnified box fills this much of its frame, which leaves its label and neighbours in sight.
const BOX_SHARE = { width: 0.8, height: 0.42 };

const clamp = (value: number, low: number, high: number) => Math.min(Math.max(value, low), high);

const turned = (size: Size, rotation: number): Size =>
  rotation % 180 === 0 ? size : { width: size.height, height: size.width };

function fitScale(content: Size, frame: Size, rotation: number) {
  const { width, height } = turned(content, rotation);
  return Math.min(frame.width / width, frame.height / height);
}

const scaleOf = (view: Viewpoint, page: Size, frame: Size) => fitScale(page, frame, view.rotation) * view.zoom;

export const wholePage = (rotation: number): Viewpoint => ({ rotation, zoom: 1, centre: { x: 0.5, y: 0.5 } });

export const centreOf = ({ x, y, width, height }: Box): Point => ({ x: x + width / 2, y: y + height / 2 });

export function magnify(box: Box, rotation: number, page: Size, frame: Size): Viewpoint {
  const content = { width: box.width * page.width, height: box.height * page.height };
  const room = { width: frame.width * BOX_SHARE.width, height: frame.height * BOX_SHARE.height };
  const zoom = fitScale(content, room, rotation) / fitScale(page, frame, rotation);
  return { rotation, zoom, centre: centreOf(box) };
}

/** Moves the page by so many pixels on the screen, whichever way it is turned. */
export function pan(view: Viewpoint, by: Point, page: Size, frame: Size): Viewpoint {
  const scale = scaleOf(view, page, frame);
  const angle = (view.rotation * Math.PI) / 180;
  const along = by.x * Math.cos(angle) + by.y * Math.sin(angle);
  const down = by.y * Math.cos(angle) - by.x * Math.sin(angle);
  const centre = {
    x: clamp(view.centre.x - along / scale / page.width, 0, 1),
    y: clamp(view.centre.y - down / scale / page.height, 0, 1),
  };
  return { ...view, centre };
}

/** `about`, in pixels from the frame's middle, stays where it is. */
export function zoomBy(view: Viewpoint, factor: number, about: Point, page: Size, frame: Size): Viewpoint {
  const zoom = clamp(view.zoom * factor, 1, MAX_ZOOM);
  if (zoom === 1) return wholePage(view.rotation);
  const drift = 1 - zoom / view.zoom;
  return pan({ ...view, zoom }, { x: about.x * drift, y: about.y * drift }, page, frame);
}

/** The style of a page whose top left corner, and origin, is the middle of the frame. */
export function placement(view: Viewpoint, page: Size, frame: Size) {
  const scale = scaleOf(view, page, frame);
  return {
    width: page.width * scale,
    height: page.height * scale,
    transform: `rotate(${view.rotation}deg) translate(${-view.centre.x * 100}%, ${-view.centre.y * 100}%)`,
  };
}
