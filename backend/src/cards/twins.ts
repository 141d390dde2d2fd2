import type { NewLine } from "./line-repository";

const valuesOf = ({ date, description, amountYen }: NewLine) => JSON.stringify([date, description, amountYen]);

/** Finds the same purchase under another id. Each of `lines` is found once at most, so two equal fares stay two. */
export function twinTaker<Line extends NewLine>(lines: Line[]) {
  const byValues = new Map<string, Line[]>();
  for (const line of lines) {
    const equal = byValues.get(valuesOf(line)) ?? [];
    equal.push(line);
    byValues.set(valuesOf(line), equal);
  }
  return (line: NewLine) => byValues.get(valuesOf(line))?.pop();
}
