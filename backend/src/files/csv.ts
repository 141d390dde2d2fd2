import { stringify } from "csv-stringify/sync";

export const CSV_TYPE = "text/csv; charset=utf-8";

/** Each heading, with how a row fills it. */
export type CsvColumns<Row> = Record<string, (row: Row) => string | number | null | undefined>;

const FOR_SPREADSHEETS = { record_delimiter: "windows", escape_formulas: true, quoted_match: /[\r\n]/ } as const;

/** UTF-8 with a BOM and CRLF, which is what Excel opens legibly. Text that would start a formula gets an apostrophe. */
export async function* csvFile<Row>(columns: CsvColumns<Row>, pages: AsyncIterable<Row[]> | Iterable<Row[]>) {
  yield Buffer.from(stringify([Object.keys(columns)], { ...FOR_SPREADSHEETS, bom: true }));
  const cells = Object.values(columns);
  for await (const rows of pages) {
    const records = rows.map((row) => cells.map((cell) => cell(row)));
    yield Buffer.from(stringify(records, FOR_SPREADSHEETS));
  }
}
