import { cellsBetween, overlapOf, type Cell, type Row } from "./layout";
import { median } from "./numbers";
import { printedAmounts, type PrintedAmount } from "./printed-amounts";
import { isLegend, rateIn, roleOf, type Role } from "./roles";
import { asWords, withoutSpaces } from "./text";

/** An amount with what the receipt says about it. */
export type Entry = PrintedAmount & {
  row: Row;
  cells: Cell[];
  label: string;
  role: Role;
  rate: number | null;
  /** Printed taller or wider than the receipt's ordinary amounts. */
  large: boolean;
};

type Labelled = PrintedAmount & { label: string; cells: Cell[] };

/** The words before an amount, less those of another column on the same line. */
function labelIn(before: string): string {
  const columns = before
    .split(/\t| (?=金 ?$)/)
    .map(asWords)
    .filter(Boolean);
  const [whole, nearest = ""] = [columns.join(""), columns.at(-1)];
  const others = whole.slice(0, whole.length - nearest.length);
  const isOtherColumn = others.length >= 4 && !/[%(]|対象/.test(others);
  return isOtherColumn && ["charge", "total", "grandTotal", "due"].includes(roleOf(nearest, true)) ? nearest : whole;
}

function labelAmounts(row: Row): Labelled[] {
  const labelled: Labelled[] = [];
  let from = 0;
  for (const amount of printedAmounts(row.text)) {
    let label = labelIn(row.text.slice(from, amount.start));
    const previous = labelled.at(-1);
    // In 「合計 3 ¥1,860」 the 3 is a count, and the label belongs to the amount after it.
    if (previous && !previous.marked && previous.value < 100 && !/[税計額]/.test(label)) {
      label = labelled.pop()!.label + label;
    }
    labelled.push({ ...amount, label, cells: cellsBetween(row, amount.start, amount.end) });
    from = amount.end;
  }
  return labelled;
}

const isMoneyLabel = (words: string) =>
  words.length <= 16 && !isLegend(words) && !["item", "unlabelled"].includes(roleOf(words, true));

/** Each row that has no amount, at its index. */
type BareRows = readonly (Row | undefined)[];

/** The label of an amount that has a row to itself: a column heading above it, or a lone label on a row nearby. */
function borrowedLabel({ cells: [cell], marked }: Labelled, row: Row, bareRows: BareRows): string | undefined {
  if (!cell) return undefined;
  const distanceTo = (other: Row) => Math.abs(other.y - row.y) / Math.max(row.height, other.height);
  const [above, below] = [bareRows[row.index - 1], bareRows[row.index + 1]].map((other) =>
    other?.page === row.page ? other : undefined,
  );
  if (below && distanceTo(below) < Math.min(0.9, above ? distanceTo(above) : 1) && isMoneyLabel(below.words)) {
    return below.words;
  }
  if (!above || distanceTo(above) > 3) return undefined;
  const headings = above.cells.filter(({ text }) => withoutSpaces(text).length > 1);
  const heading = headings.length > 1 ? headings.find((other) => overlapOf(other, cell) > -cell.height) : undefined;
  // Over a whole column of amounts, 金額 heads the items' prices.
  const label = heading ? asWords(heading.text) : above.words;
  const headsColumn = label === "金額" && !bareRows[row.index + 1] && !marked;
  return isMoneyLabel(label) && !headsColumn ? label : undefined;
}

const characterArea = ({ left, right, height, text }: Cell) =>
  ((right - left) * height) / withoutSpaces(text.replace(/[^ -~¥]/g, "__")).length;

/** Every amount on the receipt, in reading order. */
export function readEntries(rows: readonly Row[]): Entry[] {
  const labelled = rows.map(labelAmounts);
  const bareRows = rows.map((row) =>
    labelled[row.index]!.some(({ marked, value }) => marked || value >= 10) ? undefined : row,
  );
  const usualArea = median(rows.flatMap(({ cells }) => cells.filter(({ text }) => /\d/.test(text)).map(characterArea)));
  const entries: Entry[] = [];

  for (const row of rows) {
    const amounts = labelled[row.index]!;
    const standsAlone = amounts[0] && roleOf(amounts[0].label, true) === "unlabelled";
    for (const amount of amounts) {
      const borrowed = standsAlone && roleOf(amount.label, true) === "unlabelled";
      const label = (borrowed && borrowedLabel(amount, row, bareRows)) || amount.label;
      const isSentence = !amount.marked && isLegend(row.words);
      const named = isSentence ? "unrelated" : roleOf(label, amount.marked);
      const saysTaxIncluded = label.length <= 3 && /^.{0,4}税.?込/.test(asWords(row.text.slice(amount.end)));
      const role = saysTaxIncluded && (named === "item" || named === "unlabelled") ? "charge" : named;
      const previous = entries.at(-1);
      // 「(内消費税等 ¥36)」 under 「8%対象」 is the tax at that rate.
      const follows = role === "tax" && previous?.role === "taxable" && row.index - previous.row.index <= 1;
      const trailing = amounts.length === 1 ? rateIn(asWords(row.text.slice(amount.end))) : null;
      const rate = rateIn(label) ?? trailing ?? (follows ? previous.rate : null);
      const large = amount.cells.some((cell) => characterArea(cell) > 1.55 * usualArea);
      entries.push({ ...amount, row, label, role, rate, large });
    }
  }
  return entries;
}

export const withRole = (entries: readonly Entry[], ...roles: Role[]): Entry[] =>
  entries.filter(({ role }) => roles.includes(role));

export const valuesOf = (entries: readonly Entry[]): number[] => entries.map(({ value }) => value);
