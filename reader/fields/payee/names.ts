import type { Entry } from "../entries";
import { linesOf, type Cell, type Row } from "../layout";
import { median } from "../numbers";
import { printedDates } from "../printed-dates";
import { asWords, skeleton } from "../text";
import { confidenceOf } from "../text-line";
import { BUYER_LABEL, isAddress, isAddressee, isBoilerplate, isCompany, nameIn, withoutCompanyForm } from "./wording";

/** Text that could name a business. `size` is its height over the receipt's usual. */
export type Name = { text: string; shape: string; row: Row; cells: Cell[]; confidence: number; size: number };

/** The seller is named near the top or the foot, however long the list between them. */
const END_ROWS = 50;
const END_PHRASES = 150;

const LONE_BUYER_LABEL = new RegExp(`${BUYER_LABEL.source}:?$`);

const atEnds = <T>(items: readonly T[], count: number) =>
  items.filter((_, index) => index < count || index >= items.length - count);

/** A row's cells in runs without a wide gap. Spaced-out letters stay together. */
function phrasesOf(row: Row): Cell[][] {
  const phrases: Cell[][] = [];
  for (const cell of row.cells) {
    const last = phrases.at(-1)?.at(-1);
    const reach = last && Math.min(last.text.length, cell.text.length) <= 2 ? 2.5 : 1;
    const isAlike = last && Math.max(last.height, cell.height) < 1.6 * Math.min(last.height, cell.height);
    if (isAlike && !/¥\d/.test(last.text) && cell.left - last.right < reach * cell.height) phrases.at(-1)!.push(cell);
    else phrases.push([cell]);
  }
  return phrases;
}

/** After 宛名 on its row, or under it. A company may stand second, under the person. */
function followsBuyerLabel(cell: Cell, row: Row, rows: readonly Row[]): boolean {
  const isLabel = (other?: Cell) => LONE_BUYER_LABEL.test(asWords(other?.text ?? ""));
  const above = rows.slice(Math.max(0, row.index - (isCompany(cell.text) ? 2 : 1)), row.index);
  const isOver = (other: Cell, next?: Cell) =>
    Math.abs(other.left - cell.left) < 2 * cell.height && !(next && next.left - other.right < 4 * cell.height);
  return (
    isLabel(row.cells[row.cells.indexOf(cell) - 1]) ||
    above.some(({ cells }) => cells.some((other, at) => isLabel(other) && isOver(other, cells[at + 1])))
  );
}

/** Handwriting strays from the line of its 様, and a buyer's company stands above the person's name. */
function isAddressedTo([first]: readonly Cell[], row: Row, rows: readonly Row[]): boolean {
  const nearby = rows.slice(Math.max(0, row.index - 1), row.index + 2).flatMap(({ cells }) => cells);
  return nearby.some(({ text, left, y, height }) => {
    if (/^(?:様|御中|殿)$/.test(text))
      return left > first!.left && Math.abs(y - first!.y) < 0.9 * Math.max(height, first!.height);
    const isBelow = y > first!.y && Math.abs(left - first!.left) < 2 * height;
    return (
      isBelow && isCompany(first!.text) && isAddressee(asWords(text)) && !isCompany(text) && !/\d|^上様/.test(text)
    );
  });
}

export function possibleNames(rows: readonly Row[], entries: readonly Entry[]): Name[] {
  const usualHeight = median(rows.map(({ height }) => height));
  const prices = entries.filter(({ marked, value }) => marked || value >= 100);
  const phrases = atEnds(rows, END_ROWS).flatMap((row) => phrasesOf(row).map((cells) => ({ row, cells })));
  return atEnds(phrases, END_PHRASES).flatMap(({ row, cells }) => {
    const printed = cells.map(({ text }) => text).join(" ");
    const text = nameIn(printed);
    const shape = skeleton(withoutCompanyForm(text));
    const size = Math.max(...cells.map(({ height }) => height)) / usualHeight;
    const isBuyer =
      isAddressee(asWords(printed)) ||
      BUYER_LABEL.test(asWords(printed)) ||
      isAddressedTo(cells, row, rows) ||
      followsBuyerLabel(cells[0]!, row, rows);
    const isCode = shape.length < 2 * text.replace(/\D/g, "").length && !(size > 1.8 && row.index < 2);
    const isPriced = prices.some(
      (price) =>
        price.row === row && (price.marked || /\t[\d,]+$/.test(row.text)) && price.cells[0]!.left >= cells[0]!.left,
    );
    if (
      !shape ||
      row.words.includes("カード会社") ||
      text.includes("=") ||
      text.length > 32 ||
      isBuyer ||
      isCode ||
      isBoilerplate(asWords(text))
    )
      return [];
    if (printedDates(text).length || ((isAddress(text) || isPriced) && !isCompany(text))) return [];
    return [{ text, shape, row, cells, size, confidence: confidenceOf(linesOf(cells)) }];
  });
}
