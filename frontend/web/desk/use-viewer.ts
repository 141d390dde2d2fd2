import type { DeskReceipt } from "@expense/domain/api/operator";
import type { Box } from "@expense/domain/reading";
import { useState } from "react";

import { usePageImage } from "./page-image";
import { useShortcuts } from "./shortcuts";
import { useSize } from "./use-size";
import { centreOf, pan, wholePage, zoomBy, type Point, type Viewpoint } from "./viewpoint";

const ZOOM_STEP = 1.5;
const PAN_STEP = 120;
const MIDDLE = { x: 0, y: 0 };

/** `box` is where the focused field was read. The view goes to its page and, when zoomed in, to the box itself. */
export function useViewer(receipt: DeskReceipt, box: Box | undefined) {
  const [frame, frameRef] = useSize();
  const [page, setPage] = useState(box?.page ?? 1);
  // Null until the operator moves the image, so that a reading which arrives late can still turn it upright.
  const [chosen, setView] = useState<Viewpoint | null>(null);
  const view = chosen ?? wholePage(receipt.proposal?.rotation ?? 0);
  const image = usePageImage(receipt, page);
  const pageCount = receipt.image?.pageCount ?? 1;

  const [followed, setFollowed] = useState(box);
  if (followed !== box) {
    setFollowed(box);
    if (box) setPage(box.page);
    if (box && view.zoom > 1) setView({ ...view, centre: centreOf(box) });
  }

  const move = (by: Point) => void (image.data && frame && setView(pan(view, by, image.data, frame)));
  function zoom(factor: number, about?: Point) {
    if (!image.data || !frame) return;
    const towardsBox = !about && view.zoom === 1 && box?.page === page;
    const from = towardsBox ? { ...view, centre: centreOf(box) } : view;
    setView(zoomBy(from, factor, about ?? MIDDLE, image.data, frame));
  }
  const commands = {
    zoomIn: () => zoom(ZOOM_STEP),
    zoomOut: () => zoom(1 / ZOOM_STEP),
    fit: () => setView(wholePage(view.rotation)),
    rotate: () => setView({ ...view, rotation: (view.rotation + 90) % 360 }),
    panLeft: () => move({ x: PAN_STEP, y: 0 }),
    panRight: () => move({ x: -PAN_STEP, y: 0 }),
    panUp: () => move({ x: 0, y: PAN_STEP }),
    panDown: () => move({ x: 0, y: -PAN_STEP }),
    previousPage: () => setPage(Math.max(page - 1, 1)),
    nextPage: () => setPage(Math.min(page + 1, pageCount)),
  };
  useShortcuts(commands);

  return {
    image,
    frame,
    frameRef,
    view,
    page,
    pageCount,
    box: box?.page === page ? box : undefined,
    move,
    zoom,
    commands,
  };
}
export type Viewer = ReturnType<typeof useViewer>;
