// The viewfinder and ML Kit. A test says what each gives next.
import { useEffect, useImperativeHandle } from "react";

export const camera = { takePictureAsync: jest.fn() };

export function CameraView({ ref, onCameraReady }) {
  useImperativeHandle(ref, () => camera);
  useEffect(() => void onCameraReady(), [onCameraReady]);
  return null;
}

/** In the shape of the ML Kit wrapper's TextRecognitionResult. */
export function recognised(rows: string[][]) {
  const blocks = rows.flatMap((cells, row) =>
    cells.map((text, column) => {
      const frame = { left: 100 + column * 600, top: 100 + row * 90, width: 40 * text.length, height: 60 };
      return { text, frame, recognizedLanguages: [], lines: [{ text, frame, elements: [], recognizedLanguages: [] }] };
    }),
  );
  return { text: blocks.map(({ text }) => text).join("\n"), blocks };
}

export const RECEIPT_TEXT = [
  ["領収書"],
  ["令和7年3月10日(月) 12:30"],
  ["おにぎり", "¥246"],
  ["合計", "¥246"],
  ["お預り", "¥500"],
  ["お釣", "¥254"],
];
