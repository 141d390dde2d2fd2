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

const DIGITS = "〇一二三四五六七八九";
const FORMAL_DIGITS: Record<string, string> = { 壱: "一", 弐: "二", 参: "三", 伍: "五", 拾: "十", 阡: "千", 萬: "万" };
const UNITS: Record<string, number> = { 十: 10, 百: 100, 千: 1000 };

/** `壱万弐千`, `3万`, or digit by digit as in `一二、〇〇〇`. */
export function kanjiValue(numeral: string): number {
  let [myriads, section, pending] = [0, 0, 0];
  for (const written of numeral) {
    const character = FORMAL_DIGITS[written] ?? written.replace(/\d/, (digit) => DIGITS[Number(digit)]!);
    const unit = UNITS[character];
    if (DIGITS.includes(character)) pending = pending * 10 + DIGITS.indexOf(character);
    else if (unit) [section, pending] = [section + (pending || 1) * unit, 0];
    else if (character === "万") [myriads, section, pending] = [section + pending || 1, 0, 0];
  }
  return myriads * 10_000 + section + pending;
}
