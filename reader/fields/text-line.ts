export type Point = { x: number; y: number };

/** One run of text as a recogniser or a PDF gives it. Any unit of length will do, with y growing downwards. */
export type TextLine = {
  text: string;
  /** Four points, clockwise from the text's own top left, so they also say which way it runs. */
  corners: readonly Point[];
  /** Counted from 1. */
  page?: number;
  /** From 0 to 1: the mean over its characters, and the lowest among its digits. */
  confidence?: number;
  digitConfidence?: number;
};

/** A field's value, the lines it was read from, and how well the rest of the receipt bears it out. */
export type Finding<Value> = { value: Value; lines: TextLine[]; score: number; sure: boolean };

type Frame = { left: number; top: number; width: number; height: number };

export const cornersOf = ({ left, top, width, height }: Frame): Point[] => [
  { x: left, y: top },
  { x: left + width, y: top },
  { x: left + width, y: top + height },
  { x: left, y: top + height },
];

// A recogniser that does not say how sure it is gets no field marked sure on its word alone.
const UNSTATED_CONFIDENCE = 0.9;

export const confidenceOf = (lines: readonly TextLine[]): number =>
  Math.min(1, ...lines.map((line) => line.confidence ?? UNSTATED_CONFIDENCE));

export const digitConfidenceOf = (lines: readonly TextLine[]): number =>
  Math.min(1, ...lines.map((line) => line.digitConfidence ?? UNSTATED_CONFIDENCE));
