import { MAX_NAME_LENGTH } from "@expense/domain/limits";

import type { Entry } from "../entries";
import { linesOf, type Cell, type Row } from "../layout";
import { median, ranked } from "../numbers";
import { PHONE_NUMBER } from "../phone";
import { printedDates } from "../printed-dates";
import { REGISTRATION_LABEL } from "../registration";
import { asWords, editsToFind, skeleton } from "../text";
import { confidenceOf, type Finding } from "../text-line";
import { NAME_BY_HALLMARK, NAME_BY_REGISTRATION } from "./chains";
import { matchChain } from "./match-chain";
import { isAddress, isAddressee, isBoilerplate, isCompany, nameIn, TRADE, withoutCompanyForm } from "./wording";

type Name = { text: string; shape: string; row: Row; cells: Cell[]; confidence: number; size: number };

/** A row's cells in runs without a wide gap. Spaced-out letters stay together. */
function phrasesOf(row: Row): Cell[][] {
  const phrases: Cell[][] = [];
  for (const cell of row.cells) {
    const last = phrases.at(-1)?.at(-1);
    const reach = last && Math.min(last.text.length, cell.text.length) <= 2 ? 2.5 : 1;
    const isAlike = last && Math.max(last.height, cell.height) < 1.6 * Math.min(last.height, cell.height);
    if (isAlike && cell.left - last.right < reach * cell.height) phrases.at(-1)!.push(cell);
    else phrases.push([cell]);
  }
  return phrases;
}

function possibleNames(rows: readonly Row[], entries: readonly Entry[]): Name[] {
  const usualHeight = median(rows.map(({ height }) => height));
  const priced = new Set(entries.filter(({ marked }) => marked).map(({ row }) => row));
  return rows.flatMap((row) =>
    phrasesOf(row).flatMap((cells, position, phrases) => {
      const printed = cells.map(({ text }) => text).join(" ");
      const text = nameIn(printed);
      const shape = skeleton(withoutCompanyForm(text));
      const next = phrases[position + 1]?.[0]?.text ?? "";
      const isBuyer = isAddressee(asWords(printed)) || /^(?:様|御中|殿)$/.test(next);
      const isNumeric = shape.length < 2 * text.replace(/\D/g, "").length;
      if (!shape || text.length > 32 || isBuyer || isNumeric || isBoilerplate(asWords(text))) return [];
      if (printedDates(text).length || ((isAddress(text) || priced.has(row)) && !isCompany(text))) return [];
      const size = Math.max(...cells.map(({ height }) => height)) / usualHeight;
      return [{ text, shape, row, cells, size, confidence: confidenceOf(linesOf(cells)) }];
    }),
  );
}

const isContact = ({ text, words }: Row) =>
  isAddress(text) || text.search(PHONE_NUMBER) >= 0 || REGISTRATION_LABEL.test(words);

const isBranch = ({ text }: Name) =>
  /(?:店|営業所|支社|売場|駅|SS)$/.test(text) && !/[書商酒売茶琲飯門の]店$/.test(text);

/** True when the other line starts or ends with this name, as plain print repeats a logo. */
const isRepeatedIn = (name: Name, other: Name) =>
  other.row !== name.row &&
  name.shape.length >= 2 &&
  editsToFind(name.shape, other.shape) <= Math.floor(name.shape.length / 4);

function scoreNames(rows: readonly Row[], entries: readonly Entry[]) {
  const names = possibleNames(rows, entries);
  const prices = entries.filter(({ marked, role }) => marked || role === "total" || role === "subtotal");
  const headEnd = prices[0]?.row.index ?? rows.length;
  const bodyEnd = prices.at(-1)?.row.index ?? rows.length;
  const firstDate = rows.find(({ text }) => printedDates(text).length)?.index ?? rows.length;

  return names.map((name) => {
    const { text, shape, row, size, confidence } = name;
    const inHead = row.index < Math.min(headEnd, Math.max(firstDate, 4), 12);
    const rank = names.filter((other) => other.row.index < row.index && other.confidence > 0.8).length;
    const nearContact = [0, 1, 2, -1].find((step) => rows[row.index + step] && isContact(rows[row.index + step]!));
    const isItem = !inHead && row.index < bodyEnd && nearContact === undefined && !isCompany(text);
    const chain = isItem ? null : matchChain(text);
    const knownChain = chain && (chain.exact || confidence < 0.97 || size > 1.3) ? chain : null;
    const repeats = names.filter((other) => isRepeatedIn(name, other));
    const logo = names.find((other) => other.size > 1.25 && other.row.index < 4 && isRepeatedIn(other, name));
    const score =
      (inHead ? 3 - Math.min(rank, 4) * 0.6 : 0) +
      (inHead || nearContact !== undefined ? Math.max(0, Math.min(size, 2) - 1) * 1.5 : 0) +
      (nearContact === undefined ? 0 : nearContact < 0 ? 0.7 : 1.3) +
      (isCompany(text) ? 4 : TRADE.test(text) ? 1 : 0) +
      (knownChain ? (inHead ? 6 : 3) : 0) +
      (repeats.length || logo ? 2 : 0) +
      (isBranch(name) && !logo && !knownChain ? -0.5 : 0) +
      (isItem ? -2 : 0) +
      (shape.length === 1 ? -2.5 : /^[a-z0-9]{2}$/.test(shape) ? -2 : 0) -
      (knownChain ? 3 : 12) * (1 - confidence);
    return { ...name, score, chain: knownChain, isRepeated: repeats.length > 0 };
  });
}

type Scored = ReturnType<typeof scoreNames>[number];

/** A name set on two lines, or followed by its branch. */
function withNextLine(best: Scored, names: readonly Scored[]): Name[] {
  if (best.chain || isCompany(best.text) || isBranch(best)) return [best];
  const isClear = (other: Name) => other.confidence > 0.85 && !isRepeatedIn(best, other) && !isRepeatedIn(other, best);
  const beside = (step: number) => names.find((other) => other.row.index === best.row.index + step && isClear(other));
  const continues = (other: Name) =>
    other.size > 1.15 && Math.abs(other.row.y - best.row.y) < 1.3 * Math.max(best.row.height, other.row.height);
  const [above, below] = [beside(-1), beside(1)];
  if (below && below.shape.length <= 10 && (isBranch(below) || continues(below))) return [best, below];
  return above && above.shape.length <= 10 && continues(above) ? [above, best] : [best];
}

/** The seller: the name that heads the receipt, stands by its address, is a company's, or is a known chain's. */
export function findPayee(rows: readonly Row[], entries: readonly Entry[], regNo?: string): Finding<string> | null {
  const names = scoreNames(rows, entries);
  const [best] = ranked(names);
  const hallmark = NAME_BY_HALLMARK.find(([pattern]) => rows.some(({ words }) => pattern.test(words)))?.[1];
  const registered = NAME_BY_REGISTRATION[regNo ?? ""];
  const known = registered ?? hallmark;
  if (known && !best?.chain) return { value: known, lines: [], score: 8, sure: Boolean(registered) };
  if (!best || best.score < 0) return null;

  const parts = withNextLine(best, names);
  const { chain, confidence, score, text } = best;
  const isAsPrinted =
    !chain ||
    (chain.exact &&
      confidence >= 0.95 &&
      text.includes(withoutCompanyForm(chain.name)) &&
      text.length - chain.name.length <= 12);
  const value = isAsPrinted ? parts.map((part) => part.text).join(" ") : chain.name;
  const sure = chain ? chain.exact && score >= 9 : confidence >= 0.985 && best.isRepeated && score >= 6;
  return { value: value.slice(0, MAX_NAME_LENGTH), lines: parts.flatMap(({ cells }) => linesOf(cells)), score, sure };
}
