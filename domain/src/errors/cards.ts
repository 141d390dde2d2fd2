import { MAX_STATEMENT_BYTES } from "../cards/statement";
import type { ErrorCodes } from "./error-code";

const MEGABYTES = MAX_STATEMENT_BYTES / 1024 / 1024;

export const CARD_ERRORS = {
  issuer_unknown: {
    status: 400,
    ja: "一覧にあるカード・口座を選んでください。",
    en: "This issuer is not in the catalogue.",
  },
  statement_too_large: {
    status: 413,
    ja: `明細ファイルが${MEGABYTES}MBを超えています。期間を分けてダウンロードしてください。`,
    en: `The statement is larger than ${MEGABYTES} MB. Download a shorter period.`,
  },
  statement_not_csv: {
    status: 415,
    ja: "CSVファイルを選んでください。ExcelのブックやPDFは、CSV形式で保存し直す必要があります。",
    en: "This is not a CSV file. Save an Excel workbook or a PDF statement as CSV first.",
  },
  statement_quote_unclosed: {
    status: 400,
    ja: '引用符（"）が閉じられていません。ファイルが途中で切れていないか確認してください。',
    en: 'A quotation mark (") is never closed. The file may have been cut short; download it again.',
  },
  statement_no_header: {
    status: 400,
    ja: "日付・内容・金額の列が見つかりません。1行目に「日付,内容,金額」の見出しを付けてください。",
    en: 'No date, description or amount column was found. Start the file with the heading "date,description,amount".',
  },
  statement_no_date_column: {
    status: 400,
    ja: "日付の列が見つかりません。見出しを「日付」または「利用日」にしてください。",
    en: 'The date column is missing. Head it "date", "日付" or "利用日".',
  },
  statement_no_description_column: {
    status: 400,
    ja: "内容の列が見つかりません。見出しを「内容」または「利用先」にしてください。",
    en: 'The description column is missing. Head it "description", "内容" or "利用先".',
  },
  statement_no_amount_column: {
    status: 400,
    ja: "金額の列が見つかりません。見出しを「金額」または「利用金額」にしてください。",
    en: 'The amount column is missing. Head it "amount", "金額" or "利用金額".',
  },
  statement_dates_ambiguous: {
    status: 400,
    ja: "日付の月と日の順序を判別できません。2027/01/31 のように年から始まる形式で保存し直してください。",
    en: "The dates could be month first or day first. Save them year first, such as 2027/01/31.",
  },
} as const satisfies ErrorCodes;
