import type { Entry } from "../entries";
import { linesOf, type Row } from "../layout";
import { ranked } from "../numbers";
import { PHONE_NUMBER } from "../phone";
import { printedDates } from "../printed-dates";
import { REGISTRATION_LABEL } from "../registration";
import { editsToFind, skeleton } from "../text";
import type { Finding } from "../text-line";
import { NAME_BY_HALLMARK, NAME_BY_REGISTRATION, RAILWAY_COMPANY } from "./chains";
import { matchChain } from "./match-chain";
import { possibleNames, type Name } from "./names";
import { isAddress, isBareBranch, isBranch, isCompany, TRADE, withoutCompanyForm } from "./wording";

const LONGEST_BRANCH = 10;

const isContact = (row: Row | undefined) =>
  row && (isAddress(row.text) || row.text.search(PHONE_NUMBER) >= 0 || REGISTRATION_LABEL.test(row.words));

/** True when the other line holds this name too, as plain print repeats a logo. */
const isRepeatedIn = (name: Name, other: Name) =>
  other.row !== name.row &&
  name.shape.length >= 2 &&
  !isBareBranch(name.text) &&
  editsToFind(name.shape, other.shape) <= Math.floor(name.shape.length / 3.5);

const isJustAbove = (above: Name, below: Name) =>
  below.row.index === above.row.index + 1 &&
  below.row.y - above.row.y < 1.3 * Math.max(above.row.height, below.row.height);

const isClearLogo = ({ size, confidence, shape }: Name) => size > 1.25 && confidence > 0.93 && shape.length > 3;

function chainOf(name: Name, names: readonly Name[]) {
  const below = names.find((other) => name.row.index < 3 && isJustAbove(name, other));
  const isLogo = name.size > 1.2 && name.row.index < 2;
  const chain = matchChain(name.text, isLogo) ?? (below ? matchChain(`${name.text} ${below.text}`, false) : null);
  // A clearly read name that is merely like a chain's is another shop.
  const clear = /[一-鿿]/.test(name.text) ? 0.95 : name.size > 1.3 ? 0.995 : 0.97;
  // Drawn letters are misread with confidence, and no other shop's logo comes so near a long name in the alphabet.
  const isDrawn = name.size > 1.3 && /^[a-z]{10,}$/.test(skeleton(chain?.name ?? ""));
  return chain && (chain.exact || name.confidence < clear || isDrawn) ? chain : null;
}

/** On a form the buyer is named between the title and the sum, with or without 様, and the seller below. */
function placeOfBuyer(rows: readonly Row[], sumRow: Row | undefined): Row[] {
  const title = rows.findIndex(({ words }) => /^領収[証書]/.test(words));
  const [head, foot] = [rows.slice(0, sumRow?.index ?? 0), rows.slice(sumRow?.index)];
  const isForm = title >= 0 && head.length - title <= 4 && foot.slice(0, 4).some(({ words }) => /^但|上記/.test(words));
  return isForm && !head.some(isContact) && foot.some(isContact) ? head.slice(title + 1) : [];
}

function scoreNames(rows: readonly Row[], entries: readonly Entry[]) {
  const names = possibleNames(rows, entries);
  const prices = entries.filter(({ marked, role }) => marked || role === "total" || role === "subtotal");
  const firstDate = rows.find(({ text }) => printedDates(text).length)?.index ?? rows.length;
  const headEnd = Math.min(prices[0]?.row.index ?? rows.length, Math.max(firstDate, 4), 12);
  const bodyEnd = prices.at(-1)?.row.index ?? rows.length;

  const buyerRows = placeOfBuyer(rows, prices[0]?.row);

  return names.map((name) => {
    const { text, shape, row, size, confidence } = name;
    const inHead = row.index < headEnd;
    const rank = names.filter((other) => other.row.index < row.index && other.confidence > 0.85).length;
    const contactStep = [0, 1, 2, -1].find((step) => isContact(rows[row.index + step]));
    const byContact = contactStep !== undefined;
    const isItem = !inHead && row.index < bodyEnd && !byContact && !isCompany(text);
    const chain = isItem ? null : chainOf(name, names);
    const isRepeated = names.some((other) => isRepeatedIn(name, other));
    const repeatsLogo = names.some((other) => other.size > 1.2 && other.row.index < 4 && isRepeatedIn(other, name));
    // Under another shop's logo, a chain's name with 店 is the store that the shop stands in.
    const above = names.filter((other) => other.row.index < row.index && other.confidence > 0.93);
    const owners = isBranch(text) ? above.filter((other) => !isRepeatedIn(other, name)) : [];
    const isHost = owners.some((other) => isClearLogo(other) || chain?.hasTenants);
    const chanceOfMisreading = 1 - confidence ** Math.min(Math.max(shape.length, 3), 8);
    const score =
      (inHead ? 3 - Math.min(rank, 4) * 0.5 : 0) +
      (inHead || byContact ? Math.max(0, Math.min(size, 2) - 1) * 1.5 : 0) +
      (byContact ? (contactStep < 0 ? 0.7 : 1.3) : 0) +
      (isCompany(text) ? 5.5 - 2.5 * chanceOfMisreading : TRADE.test(text) ? 1 : 0) +
      (chain ? (isHost ? 0 : inHead ? 7 : 3.5) : 0) +
      (isRepeated || repeatsLogo ? 2 : 0) +
      (chain || !isBranch(text) ? 0 : isBareBranch(text) && !repeatsLogo ? -2.5 : 1) +
      (isItem ? -2 : 0) +
      (buyerRows.includes(row) && !chain && !byContact ? -10 : 0) +
      (shape.length === 1 || /^(?:[a-z0-9]{2}|\d+)$/.test(shape) ? -2.5 : 0) -
      (chain && !isHost ? 1 : 4) * chanceOfMisreading -
      2 * (1 - confidence);
    return { ...name, score, chain, isRepeated, byContact, mayBeHost: owners.length > 0 };
  });
}

type Scored = ReturnType<typeof scoreNames>[number];

/** A name set on two lines, or a logo with its branch. */
function wholeName(best: Scored, names: readonly Scored[]): Name[] {
  if (best.chain || isCompany(best.text)) return [best];
  // A logo is often read only in part. Plain print that starts the same way has the rest.
  const fuller = names.find(
    ({ shape, confidence, byContact, row }) =>
      (byContact || row.index < 4) &&
      confidence > 0.9 &&
      shape !== best.shape &&
      editsToFind(best.shape, shape, 0) <= (confidence > best.confidence ? Math.floor(best.shape.length / 4) : 0) &&
      shape.length >= best.shape.length &&
      shape.length - best.shape.length <= LONGEST_BRANCH,
  );
  if (fuller && best.shape.length > 1 && !isBranch(fuller.text)) return [fuller];
  const others = names.filter((other) => !isRepeatedIn(best, other) && !isRepeatedIn(other, best));
  if (isBareBranch(best.text)) {
    const logos = others.filter(({ row, confidence }) => row.index < best.row.index && confidence > 0.35);
    const [logo] = ranked(logos.filter(({ size, shape }) => size > 1.2 && shape.length > 1));
    return logo ? [logo, best] : [best];
  }
  if (isBranch(best.text)) return [best];
  const clear = others.filter(({ confidence, text }) => confidence > 0.85 && !isCompany(text));
  const above = clear.find((other) => isJustAbove(other, best) && (other.size > 1.15 || best.shape.length <= 2));
  const below = clear.find((other) => other.row.index === best.row.index + 1);
  const isCapitals = /^[A-Z &'.]+$/.test(best.text + below?.text);
  const continues = below && (isBranch(below.text) || (isJustAbove(best, below) && (below.size > 1.15 || isCapitals)));
  if (above && Math.min(above.shape.length, best.shape.length * 4) <= 12) return [above, best];
  return continues && below.shape.length <= LONGEST_BRANCH ? [best, below] : [best];
}

/** The seller: the name that heads the receipt, stands by its address, is a company's, or is a known chain's. */
export function findPayee(rows: readonly Row[], entries: readonly Entry[], regNo?: string): Finding<string> | null {
  const names = scoreNames(rows, entries);
  const [best] = ranked(names);
  const registered = NAME_BY_REGISTRATION[regNo ?? ""];
  const known = registered ?? NAME_BY_HALLMARK.find(([sign]) => rows.some(({ words }) => sign.test(words)))?.[1];
  if (known && !(best?.chain && (best.chain.exact || best.chain.name === known))) {
    return { value: known, lines: [], score: 9, sure: Boolean(registered) };
  }
  const railway = rows.map(({ words }) => RAILWAY_COMPANY.exec(words)?.[0]).find(Boolean);
  if (railway && !(best && (best.chain || best.score > 6))) {
    return { value: `${railway}鉄道株式会社`, lines: [], score: 6, sure: false };
  }
  if (!best || best.score < (best.byContact ? -2.5 : -0.5)) return null;

  const parts = wholeName(best, names);
  const { chain, confidence, score, text } = best;
  const isCleanChain =
    chain?.exact &&
    confidence >= 0.88 &&
    text.includes(withoutCompanyForm(chain.name)) &&
    (text.length - chain.name.length <= LONGEST_BRANCH || !isBranch(text));
  return {
    value: !chain || isCleanChain ? parts.map((part) => part.text).join(" ") : chain.name,
    lines: parts.flatMap(({ cells }) => linesOf(cells)),
    score,
    sure: chain
      ? chain.exact && score >= 10 && !best.mayBeHost
      : parts.every((part) => part.confidence >= 0.99) && best.isRepeated && score >= 7,
  };
}
