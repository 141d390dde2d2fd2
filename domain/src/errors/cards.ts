import { MAX_SOURCES } from "../cards/sources";
import { MAX_STATEMENT_BYTES, MAX_STATEMENT_ROWS } from "../cards/statement";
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
  statement_too_many_rows: {
    status: 413,
    ja: `明細ファイルが${MAX_STATEMENT_ROWS / 10_000}万行を超えています。空の行を削除してください。`,
    en: `The statement has more than ${MAX_STATEMENT_ROWS.toLocaleString("en-US")} rows. Delete the empty ones.`,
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
  too_many_sources: {
    status: 409,
    ja: `連携できるカード・口座は${MAX_SOURCES}件までです。`,
    en: `You can link at most ${MAX_SOURCES} cards and accounts.`,
  },
  source_unlinked: {
    status: 409,
    ja: "連携が解除されています。もう一度連携してください。",
    en: "This source is unlinked. Link it again first.",
  },
  source_takes_no_files: {
    status: 409,
    ja: "自動連携中のカード・口座にファイルは取り込めません。明細が重複するためです。",
    en: "This source gets its lines from the provider, so a file would bring them in twice.",
  },
  consent_unavailable: {
    status: 409,
    ja: "このカード・口座は自動連携に対応していません。明細ファイルを取り込んでください。",
    en: "This source cannot be linked by consent here. Import a statement file.",
  },
  consent_lapsed: {
    status: 409,
    ja: "連携の手続きの有効期限が切れました。最初からやり直してください。",
    en: "That consent took too long or was already used. Please start again.",
  },
  consent_declined: {
    status: 409,
    ja: "連携は許可されませんでした。",
    en: "Consent was not given, so nothing was linked.",
  },
  provider_unavailable: {
    status: 502,
    ja: "連携先に接続できません。しばらくしてからお試しください。",
    en: "The card-data provider cannot be reached. Please try again later.",
  },
  card_line_in_use: {
    status: 409,
    ja: "この利用明細はすでに経費に使われています。",
    en: "This card line is already matched to an item.",
  },
  card_line_not_claimable: {
    status: 400,
    ja: "返金や上限額を超える利用明細は経費にできません。",
    en: "A refund, or a line above the limit for one item, cannot be claimed.",
  },
  receipt_has_card_line: {
    status: 409,
    ja: "この領収書には別の利用明細がひも付いています。",
    en: "This receipt is already matched to another card line.",
  },
  amount_over_company_card: {
    status: 400,
    ja: "会社のカードで支払った額を超えています。金額をカード明細に合わせ、立て替えた分は別の経費として追加してください。",
    en: "This is more than the company card paid. Lower the item to the card's amount, and add what you paid as a separate expense.",
  },
  amount_over_card_line: {
    status: 400,
    ja: "利用明細の金額を超えて申請することはできません。",
    en: "You cannot claim more than the card line's amount.",
  },
  paid_by_company_card: {
    status: 400,
    ja: "法人カードの利用分は立替払いにできません。",
    en: "This was paid by company card, so it cannot be reimbursed.",
  },
} as const satisfies ErrorCodes;
