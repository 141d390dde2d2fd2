import { editsToFind, skeleton } from "../text";
import { CHAINS } from "./chains";
import { withoutCompanyForm } from "./wording";

const NAMES = CHAINS.flatMap(({ names, ...traits }, chain) =>
  names.map((name) => ({ ...traits, name, chain, shape: skeleton(withoutCompanyForm(name)) })),
);

/** After a chain's name these words make it a mall, a card or a landmark, not the seller. */
const NOT_THE_SELLER = /モール|タウン|カード|ポイント|ペイ|pay|銀行|ギフト|アプリ|ビル|内$|前店?$/i;

function allowedEdits(shape: string) {
  const telling = /^[a-z0-9]+$/.test(shape) ? shape.length - 1 : shape.length;
  return telling >= 11 ? 3 : telling >= 7 ? 2 : telling >= 5 ? 1 : 0;
}

type ChainMatch = { name: string; exact: boolean; hasTenants: boolean };

/** The chain whose name the text starts with, allowing for misreading and for an emblem read as a character or two. */
export function matchChain(text: string, isLogo: boolean): ChainMatch | null {
  const bare = withoutCompanyForm(text);
  const shape = skeleton(bare);
  const letters = new Set(shape);
  const matches = NAMES.flatMap((known) => {
    const isLikely = isLogo && known.everyday && known.shape.length >= 6 && shape.length <= known.shape.length + 3;
    const allowed = allowedEdits(known.shape) + (isLikely ? 1 : 0);
    if ([...known.shape].filter((letter) => !letters.has(letter)).length > allowed) return [];
    if (NOT_THE_SELLER.test(bare) && !NOT_THE_SELLER.test(known.name)) return [];
    if (allowed === 0) {
      // A short name is also the start of many other words.
      const isWhole = shape === known.shape || skeleton(bare.split(" ")[0] ?? "") === known.shape;
      const hasBranch = shape.startsWith(known.shape) && bare.endsWith("店") && known.shape.length > 2;
      return isWhole || hasBranch ? [{ ...known, edits: 0 }] : [];
    }
    const edits = editsToFind(known.shape, shape, 2);
    return edits <= allowed ? [{ ...known, edits }] : [];
  });
  const fit = ({ shape: known, edits }: (typeof matches)[number]) => known.length - 2.5 * edits;
  const [best, ...others] = matches.sort((a, b) => fit(b) - fit(a));
  if (!best || others.some((other) => other.chain !== best.chain && fit(other) === fit(best))) return null;
  const { name, hasTenants } = best;
  return { name, hasTenants, exact: best.edits === 0 && shape.startsWith(best.shape) };
}
