import { Refusal } from "@expense/domain/errors";
import fc from "fast-check";

/** An input is a short recipe, so that it can be printed and shrunk however large the text or file it makes. */
type Target<Input> = { inputs: fc.Arbitrary<Input>; check(input: Input): unknown };

/** `scale` is the share of each size limit that inputs may reach. */
export type TargetAt<Input> = (scale: number) => Target<Input> | Promise<Target<Input>>;

export type Repeat = [piece: string, times: number];

/** A count up to `most`, as often in the tens as in the thousands, and one time in five `most` itself. */
export const countUpTo = (most: number) =>
  fc.noBias(fc.nat(24)).map((step) => Math.round(most ** Math.min(1, step / 20)));

/** Text in which a few pieces repeat until they fill up to `length`: what makes a pattern or a loop quadratic. */
export function stretched(pieces: fc.Arbitrary<string>, length: number): fc.Arbitrary<Repeat[]> {
  const unit = fc.array(pieces, { minLength: 1, maxLength: 3 }).map((parts) => parts.join(""));
  const long = fc.tuple(unit, countUpTo(length / 2)).map(([piece, size]): Repeat => {
    return [piece, Math.ceil(size / (piece.length || 1))];
  });
  const once = unit.map((piece): Repeat => [piece, 1]);
  return fc.tuple(once, long, once, fc.oneof(once, long), once).chain((parts) => fc.subarray(parts, { minLength: 1 }));
}

export const spelled = (repeats: readonly Repeat[]): string =>
  repeats.map(([piece, times]) => piece.repeat(times)).join("");

/** Marks that normalising must reorder, a letter that it makes into 18, and what PostgreSQL cannot store. */
export const AWKWARD = ["\u0301\u0316", "\ufdfa", "\0", "\ud800", "𠮷", "\u200b", "\u3000", " ", "\t", "\n"];

export const isStorable = (text: string): boolean => !/[\0\p{Cs}]/u.test(text);

/** Undefined when the parser refuses. Any other error is a fault. */
export async function unlessRefused<Result>(parse: () => Result): Promise<Awaited<Result> | undefined> {
  try {
    return await parse();
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
  }
}
