import { uniformFloat64 } from "pure-rand/distribution/uniformFloat64";
import { uniformInt } from "pure-rand/distribution/uniformInt";
import { mersenne } from "pure-rand/generator/mersenne";

/** Seeded choices: the same seed and the same questions give the same answers. */
export function createDice(seed: number) {
  const source = mersenne(seed);
  const int = (from: number, to: number) => uniformInt(source, from, to);
  const between = (from: number, to: number) => from + uniformFloat64(source) * (to - from);
  return {
    int,
    between,
    chance: (share: number) => between(0, 1) < share,
    pick: <Option>(options: readonly Option[]) => options[int(0, options.length - 1)]!,
    digits: (count: number) => Array.from({ length: count }, () => int(0, 9)).join(""),
    some<Option>(options: readonly Option[], count: number): Option[] {
      const left = [...options];
      return Array.from({ length: count }).flatMap(() => left.splice(int(0, left.length - 1), 1));
    },
  };
}

export type Dice = ReturnType<typeof createDice>;
