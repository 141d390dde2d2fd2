export const sum = (values: readonly number[]): number => values.reduce((total, value) => total + value, 0);

export const median = (values: readonly number[]): number =>
  [...values].sort((a, b) => a - b)[Math.floor(values.length / 2)] ?? 0;

export const distinct = <T>(values: readonly T[]): T[] => [...new Set(values)];

/** The items that share each value, in order of first appearance. */
export function groupedByValue<T extends { value: unknown }>(items: readonly T[]): Map<T["value"], T[]> {
  const groups = new Map<T["value"], T[]>(items.map(({ value }) => [value, []]));
  for (const item of items) groups.get(item.value)!.push(item);
  return groups;
}

/** Highest first. Equal scores keep their order. */
export const ranked = <T extends { score: number }>(items: readonly T[]): T[] =>
  items
    .map((item, index) => ({ item, index }))
    .sort((a, b) => b.item.score - a.item.score || a.index - b.index)
    .map(({ item }) => item);

/** The difference between two directions, from -π to π. */
export const turnBetween = (from: number, to: number): number => Math.atan2(Math.sin(to - from), Math.cos(to - from));

/** The direction that most of the weight lies along, unmoved by the few that point elsewhere. */
export function mainDirection(items: readonly { angle: number; weight: number }[]): number {
  const near = (angle: number) => items.filter((item) => Math.abs(turnBetween(angle, item.angle)) < Math.PI / 8);
  const directions = Array.from({ length: 24 }, (_, step) => (step * Math.PI) / 12);
  const rough = ranked(directions.map((angle) => ({ angle, score: sum(near(angle).map(({ weight }) => weight)) })))[0];
  if (!rough?.score) return 0;
  const offset = sum(near(rough.angle).map(({ angle, weight }) => weight * turnBetween(rough.angle, angle)));
  return turnBetween(0, rough.angle + offset / rough.score);
}
