import { Loaded } from "@expense/common/components/states";
import type { Box } from "@expense/domain/reading";
import type { WheelEvent } from "react";

import { KeyButton } from "./KeyButton";
import type { PageImage } from "./page-image";
import { SHORTCUTS } from "./shortcuts";
import { useDeskStrings } from "./strings";
import { useSize } from "./use-size";
import type { Viewer } from "./use-viewer";
import { magnify, placement, type Size, type Viewpoint } from "./viewpoint";

const WHEEL_SPEED = 0.002;

const percent = (fraction: number) => `${fraction * 100}%`;

type SheetProps = { image: PageImage; frame: Size; view: Viewpoint; box: Box | undefined; alt: string };

function Sheet({ image, frame, view, box, alt }: SheetProps) {
  return (
    <div className="absolute left-1/2 top-1/2 origin-top-left" style={placement(view, image, frame)}>
      <img src={image.src} alt={alt} draggable={false} className="h-full w-full max-w-none" />
      {box && (
        // Paper is white in either scheme, so this colour is not the theme's.
        <div
          data-testid="field-box"
          className="absolute rounded-sm outline outline-[3px] outline-offset-4 outline-orange-600"
          style={{ left: percent(box.x), top: percent(box.y), width: percent(box.width), height: percent(box.height) }}
        />
      )}
    </div>
  );
}

/** The place where the focused field was read, enlarged. */
export function Loupe({ viewer: { image, box, view }, label }: { viewer: Viewer; label: string }) {
  const t = useDeskStrings();
  const [frame, frameRef] = useSize();
  return (
    <div
      ref={frameRef}
      className="relative flex h-24 shrink-0 items-center justify-center overflow-hidden rounded-2xl bg-surface-container"
    >
      {!box && <p className="px-4 text-sm text-on-surface-variant">{t.notLocated}</p>}
      {box && frame && image.data && (
        <Sheet
          image={image.data}
          frame={frame}
          view={magnify(box, view.rotation, image.data, frame)}
          box={box}
          alt={t.magnified(label)}
        />
      )}
    </div>
  );
}

export function Stage({ viewer }: { viewer: Viewer }) {
  const t = useDeskStrings();
  const { image, frame, frameRef, view, box, page, pageCount, commands } = viewer;

  function onWheel({ currentTarget, clientX, clientY, deltaY }: WheelEvent) {
    const { left, top, width, height } = currentTarget.getBoundingClientRect();
    viewer.zoom(Math.exp(-deltaY * WHEEL_SPEED), { x: clientX - left - width / 2, y: clientY - top - height / 2 });
  }
  const button = (name: keyof typeof t.commands, disabled = false) => (
    <KeyButton
      look="plain"
      label={t.commands[name]}
      keys={SHORTCUTS[name].label}
      disabled={disabled}
      onPress={commands[name]}
    />
  );

  return (
    <div className="flex min-h-64 min-w-0 flex-1 flex-col overflow-hidden rounded-card bg-surface-container">
      <div
        ref={frameRef}
        title={t.panHint}
        onWheel={onWheel}
        onMouseDown={(event) => event.preventDefault()}
        onPointerDown={(event) => image.data && event.currentTarget.setPointerCapture(event.pointerId)}
        onPointerMove={({ buttons, movementX, movementY }) =>
          buttons === 1 && viewer.move({ x: movementX, y: movementY })
        }
        className="relative flex flex-1 cursor-grab touch-none select-none items-center justify-center overflow-hidden bg-surface-variant active:cursor-grabbing"
      >
        <Loaded query={image}>
          {(loaded) => frame && <Sheet image={loaded} frame={frame} view={view} box={box} alt={t.image(page)} />}
        </Loaded>
      </div>
      <div className="flex flex-wrap items-center justify-center p-1">
        {button("zoomIn")}
        {button("zoomOut")}
        {button("fit")}
        {button("rotate")}
        <span className="px-2.5 text-xs text-on-surface-variant">{t.panHint}</span>
        {pageCount > 1 && (
          <div className="flex items-center">
            {button("previousPage", page === 1)}
            <span className="px-2 text-sm font-medium">{t.page(page, pageCount)}</span>
            {button("nextPage", page === pageCount)}
          </div>
        )}
      </div>
    </div>
  );
}
