import { arrangeRows } from "../fields/layout";
import { printedAmounts } from "../fields/printed-amounts";
import { roleOf } from "../fields/roles";
import { asWords, tidy } from "../fields/text";
import type { TextLine } from "../fields/text-line";
import type { Plane } from "./plane";
import { recognise, type ReadLine } from "./recognise";
import { cornersOfRegion, pointIn, type Region } from "./region";

const ITEMS_BEFORE_SKIMMING = 4;
const ENDS_THE_ITEMS = /計|[小合]$|税|対象|total/;

/** The start of a line: enough to tell 小計 from the name of an item. */
function openingOf(region: Region): Region {
  const width = Math.min(region.width, 3.2 * region.height);
  return { ...region, ...pointIn(region, (width - region.width) / 2, region.bow / 2), width, bow: 0 };
}

function rowsOf(regions: readonly Region[]): Region[][] {
  const blanks = new Map<TextLine, Region>(
    regions.map((region) => [{ text: "", corners: cornersOfRegion(region) }, region]),
  );
  return arrangeRows([...blanks.keys()]).map(({ cells }) => cells.map(({ line }) => blanks.get(line)!));
}

function roleOfRow(lines: readonly ReadLine[]) {
  const text = tidy(lines.map((line) => line.text).join(" "));
  const amount = printedAmounts(text).at(-1);
  const isPriced = amount && lines.length > 1 && text.length - amount.end <= 2;
  return isPriced ? roleOf(asWords(text.slice(0, amount.start)), amount.marked) : undefined;
}

/** Reads from the top, skimming a long list of items, which no field needs. `skipped` is what was left out. */
export async function readRows(plane: Plane, regions: readonly Region[], known: readonly ReadLine[]) {
  const read = new Map(known.map((line) => [line.region, line]));
  const rows = rowsOf(regions);
  const readRow = async (row: readonly Region[] = []) => {
    for (const region of row) if (!read.has(region)) read.set(region, await recognise(plane, region));
    return row.map((region) => read.get(region)!);
  };

  let items = 0;
  let isPastItems = false;
  for (const [index, row] of rows.entries()) {
    if (items >= ITEMS_BEFORE_SKIMMING && !isPastItems) {
      const opening = await recognise(plane, openingOf(row[0]!));
      if (!ENDS_THE_ITEMS.test(asWords(tidy(opening.text)))) continue;
      isPastItems = true;
      await readRow(rows[index - 1]);
    }
    const role = roleOfRow(await readRow(row));
    if (role === "item") items++;
    if (role === "subtotal" || role === "total") isPastItems = true;
  }
  return { lines: [...read.values()], skipped: regions.filter((region) => !read.has(region)) };
}
