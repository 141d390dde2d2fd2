import { ranked, sum } from "../fields/numbers";
import type { TextLine } from "../fields/text-line";
import { loadModels, runModel } from "./models";
import { sample, stretchContrast, type Plane } from "./plane";
import { aspectOf, cornersOfRegion, type Region } from "./region";

const HEIGHT = 32;
const MOST_COLUMNS = 2048;

const LEAST_ALTERNATIVE = 0.02;

export type ReadLine = TextLine & {
  confidence: number;
  digitConfidence: number;
  region: Region;
  /** The text with one doubtful digit changed to its runner-up, likeliest first. */
  alternatives: string[];
};

/** The likeliest class at each step, without blanks and repeats. */
function decode(probabilities: Float32Array, steps: number, characters: readonly string[]) {
  const classes = probabilities.length / steps;
  const read: { character: string; probability: number; offset: number }[] = [];
  let previous = 0;
  for (let offset = 0; offset < probabilities.length; offset += classes) {
    let best = 0;
    let probability = probabilities[offset]!;
    // Nothing can beat a class that holds over half, and most steps are blank.
    for (let index = 1; index < classes && probability <= 0.5; index++) {
      if (probabilities[offset + index]! <= probability) continue;
      best = index;
      probability = probabilities[offset + index]!;
    }
    const last = read.at(-1);
    if (best !== 0 && best !== previous) read.push({ character: characters[best] ?? " ", probability, offset });
    else if (best !== 0 && last) last.probability = Math.max(last.probability, probability);
    previous = best;
  }
  return read;
}

function alternativesOf(read: ReturnType<typeof decode>, probabilities: Float32Array, characters: readonly string[]) {
  const swaps = read.flatMap(({ character, probability, offset }, at) =>
    /\d/.test(character) && probability < 1 - LEAST_ALTERNATIVE
      ? [..."0123456789".replace(character, "")].map((digit) => ({
          at,
          digit,
          score: probabilities[offset + characters.indexOf(digit)]!,
        }))
      : [],
  );
  return ranked(swaps.filter(({ score }) => score >= LEAST_ALTERNATIVE))
    .slice(0, 2)
    .map(({ at, digit }) => read.map(({ character }, index) => (index === at ? digit : character)).join(""));
}

/** Reads one line. A `stretch` under 1 narrows it, for double-width print. */
export async function recognise(plane: Plane, region: Region, stretch = 1): Promise<ReadLine> {
  const { recogniser, characters } = await loadModels();
  const width = Math.min(MOST_COLUMNS, Math.max(16, Math.round((HEIGHT * aspectOf(region) * stretch) / 4) * 4));
  const { data, dims } = await runModel(
    recogniser,
    stretchContrast(sample(plane, region, width, HEIGHT)),
    width,
    HEIGHT,
  );
  const read = decode(data, dims[1]!, characters);
  const inked = read.filter(({ character }) => character !== " ");
  const digits = inked.filter(({ character }) => /\d/.test(character));
  return {
    text: read.map(({ character }) => character).join(""),
    corners: cornersOfRegion(region),
    confidence: sum(inked.map(({ probability }) => probability)) / (inked.length || 1),
    digitConfidence: Math.min(1, ...digits.map(({ probability }) => probability)),
    region,
    alternatives: alternativesOf(read, data, characters),
  };
}
