import { MAX_STATEMENT_ROWS } from "@expense/domain/cards/statement";
import { Refusal } from "@expense/domain/errors";
import { MAX_NOTE_LENGTH } from "@expense/domain/limits";
import { CsvError, parse } from "csv-parse/sync";
import Encoding from "encoding-japanese";

export type Row = { line: number; cells: string[] };

const LINE_BREAK = /\r\n|\r|\n/;
/** No statement nears these. What lies beyond them is not read, as tidying a cell can take quadratic time. */
const [MOST_COLUMNS, LONGEST_CELL] = [200, 2 * MAX_NOTE_LENGTH];

export function decodeStatement(bytes: Uint8Array): string {
  const from = Encoding.detect(bytes, ["UTF16", "UTF8", "SJIS"]);
  const text = from && Encoding.convert(bytes, { to: "UNICODE", from, type: "string" });
  if (text === false || text.includes("\0") || text.startsWith("%PDF")) throw new Refusal("statement_not_csv");
  if (text.split(LINE_BREAK, MAX_STATEMENT_ROWS + 1).length > MAX_STATEMENT_ROWS)
    throw new Refusal("statement_too_many_rows");
  return text;
}

/** One spelling for text, whatever the width and spacing: JIS and Windows even differ on which dash and tilde they mean. */
const tidy = (text: string): string =>
  text
    .normalize("NFKC")
    .replace(/[\u200b\ufeff\p{Cs}]/gu, "")
    .replace(/[\s\p{Cc}]+/gu, " ")
    .replaceAll("−", "-")
    .replaceAll("〜", "~")
    .trim();

export const tidyDescription = (text: string): string => [...tidy(text)].slice(0, MAX_NOTE_LENGTH).join("").trimEnd();

/** Every row, blank ones too, or only the first `limit`. */
export function splitRows(text: string, delimiter: string, limit?: number): Row[] {
  let next = 1;
  return parseRecords(text, delimiter, limit).map((record) => {
    const line = next;
    next += record.join().split(LINE_BREAK).length;
    return {
      line,
      cells: record.slice(0, MOST_COLUMNS).map((cell) => tidy(cell.slice(0, LONGEST_CELL)).slice(0, LONGEST_CELL)),
    };
  });
}

function parseRecords(text: string, delimiter: string, limit?: number) {
  // csv-parse makes an error for each row that is not as wide as the first. Their stacks cost as much as parsing.
  const { stackTraceLimit } = Error;
  Error.stackTraceLimit = 0;
  try {
    return parse(text, {
      delimiter,
      record_delimiter: ["\r\n", "\n", "\r"],
      bom: true,
      ltrim: true,
      relax_quotes: true,
      relax_column_count: true,
      to: limit,
      // The opening rows are also tried with delimiters that are not the file's.
      skip_records_with_error: limit !== undefined,
    });
  } catch (error) {
    throw error instanceof CsvError ? new Refusal("statement_quote_unclosed") : error;
  } finally {
    Error.stackTraceLimit = stackTraceLimit;
  }
}
