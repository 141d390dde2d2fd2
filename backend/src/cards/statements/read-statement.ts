import {
  isTopUp,
  MAX_STATEMENT_BYTES,
  type SkippedRow,
  type SkipReason,
  type StatementLine,
} from "@expense/domain/cards/statement";
import type { Day } from "@expense/domain/dates";
import { Refusal } from "@expense/domain/errors";

import { isYen, readYen } from "./amounts";
import { readDates } from "./dates";
import { findTable, type Table } from "./find-table";
import type { Cells, Field, Layout } from "./layout";
import { decodeStatement, splitRows, tidyDescription, type Row } from "./rows";

/** The balance, where a file has one, tells two identical fares apart even when they come in different files. */
export type ReadLine = StatementLine & { balance: number | null };
export type Statement = { lines: ReadLine[]; skipped: SkippedRow[] };

type Outcome = ReadLine | SkipReason;

const CARDHOLDER = /\*{4}|様|ご利用者名|カード番号/;
const TOTAL = /合計|小計|総額|^total/i;
const HEADING = /日|金額|残高|利用/;

/** Every row of the file comes back, in order, as a line or as skipped. */
export function readStatement(bytes: Uint8Array, { issuer, today }: { issuer: string; today: Day }): Statement {
  if (bytes.length === 0) throw new Refusal("file_empty");
  if (bytes.length > MAX_STATEMENT_BYTES) throw new Refusal("statement_too_large");
  const text = decodeStatement(bytes);
  const table = findTable(text, issuer);
  const rows = splitRows(text, table.delimiter);

  const statement: Statement = { lines: [], skipped: [] };
  const outcomes = readRows(rows, table, today);
  const isEntry = (outcome: Outcome) => typeof outcome !== "string" || !["note", "blank", "total"].includes(outcome);
  const [firstEntry, lastEntry] = [outcomes.findIndex(isEntry), outcomes.findLastIndex(isEntry)];
  for (const [index, { line }] of rows.entries()) {
    const outcome = outcomes[index] ?? "blank";
    if (typeof outcome !== "string") statement.lines.push(outcome);
    else if (outcome === "note" && index < firstEntry) statement.skipped.push({ row: line, reason: "preamble" });
    else if (outcome === "note" && index > lastEntry) statement.skipped.push({ row: line, reason: "footer" });
    else statement.skipped.push({ row: line, reason: outcome });
  }
  return statement;
}

function readRows(rows: Row[], { layout, header, positions }: Table, today: Day): Outcome[] {
  const cellsOf = ({ cells }: Row): Cells => {
    const at = (field: Field) => cells[positions[field] ?? -1] ?? "";
    return {
      date: at("date"),
      description: at("description"),
      amount: at("amount"),
      incoming: at("incoming"),
      kind: at("kind"),
      from: at("from"),
      to: at("to"),
      balance: at("balance"),
      otherAmount: at("otherAmount"),
    };
  };
  const filledIn = ({ cells }: Row) => cells.filter(Boolean);
  const headings = header && withoutNumbers(filledIn(header));
  const days = readDates(
    rows.filter(({ line }) => line > (header?.line ?? 0)).map((row) => cellsOf(row).date),
    today,
  );

  const outcomes: Outcome[] = [];
  let outside: SkipReason | null = header ? "preamble" : null;
  for (const row of rows) {
    const filled = filledIn(row);
    const cells = cellsOf(row);
    const date = days.get(cells.date);
    if (filled.length === 0) {
      outcomes.push("blank");
    } else if (!date && withoutNumbers(filled) === headings) {
      outside = null;
      outcomes.push("header");
    } else if (outside) {
      outcomes.push(outside);
    } else if (date) {
      outcomes.push(readEntry(date, cells, layout));
    } else if (isHeadingRow(filled)) {
      // Tax and instalment tables follow the purchases and repeat their dates. The note above one is its title.
      if (header) outside = "other_section";
      if (header && outcomes.at(-1) === "note") outcomes[outcomes.length - 1] = "other_section";
      outcomes.push(outside ?? "header");
    } else {
      outcomes.push(whyUndated(filled, cells));
    }
  }
  return outcomes;
}

/** Months pasted one under another repeat the header, in which Rakuten names the month. */
const withoutNumbers = (cells: string[]) => cells.join().replace(/\d/g, "");

const isHeadingRow = (filled: string[]) =>
  filled.length >= 3 &&
  filled.filter((cell) => HEADING.test(cell)).length >= 2 &&
  !filled.some((cell) => /\d{2}/.test(cell));

function whyUndated(filled: string[], { date, amount, incoming }: Cells): SkipReason {
  const hasAmount = isYen(amount) || isYen(incoming);
  if (hasAmount && /\d/.test(date) && !TOTAL.test(date)) return "bad_date";
  if (filled.some((cell) => TOTAL.test(cell)) || filled.every(isYen)) return "total";
  if (filled.some((cell) => CARDHOLDER.test(cell))) return "cardholder";
  return hasAmount ? "bad_date" : "note";
}

function readEntry(date: Day, cells: Cells, layout: Layout): Outcome {
  const amountYen = layout.spending(cells);
  const description = tidyDescription(layout.describe?.(cells) ?? cells.description);
  if (typeof amountYen === "string") return amountYen;
  if (amountYen === null) return "not_a_purchase";
  if (Number.isNaN(amountYen)) return "bad_amount";
  if (amountYen === 0) return "zero_amount";
  if (isTopUp(description)) return "top_up";
  return { date, description, amountYen, balance: isYen(cells.balance) ? readYen(cells.balance) : null };
}
