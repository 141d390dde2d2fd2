import { MAX_STATEMENT_BYTES, MAX_STATEMENT_ROWS } from "@expense/domain/cards/statement";
import { Refusal } from "@expense/domain/errors";
import { parse } from "csv-parse/sync";
import { stringify } from "csv-stringify/sync";
import Encoding from "encoding-japanese";
import fc from "fast-check";
import { spawnSync } from "node:child_process";
import { describe, expect, test } from "vitest";

import { SAMPLE_DAY, samplePath, sampleOf, SAMPLES } from "../../../test/sample-statements";
import { readStatement } from "./read-statement";

const cp932 = (text) => Buffer.from(Encoding.convert(text, { to: "SJIS", from: "UNICODE", type: "array" }));

function read(file, issuer = "other") {
  const { lines, skipped } = readStatement(Buffer.from(file), { issuer, today: SAMPLE_DAY });
  return { lines: lines.map(({ balance, ...line }) => line), skipped };
}

const brief = (file, issuer) => {
  const { lines, skipped } = read(file, issuer);
  return [lines.map((line) => Object.values(line).join(" ")), skipped.map(({ row, reason }) => `${row} ${reason}`)];
};

describe.each(SAMPLES)("$file", ({ bytes, issuer, lines, skipped }) => {
  test("gives its lines and accounts for every other row", () => {
    expect(read(bytes, issuer)).toEqual({ lines, skipped });
  });

  const text = Encoding.convert(bytes, { to: "UNICODE", from: "AUTO", type: "string" });
  const rows = parse(text, { bom: true, relax_column_count: true });
  const width = Math.max(...rows.map((row) => row.length));
  const padded = rows.map((row) => [...row, ...Array(width - row.length).fill("")]);
  const withDates = (spell) =>
    stringify(rows.map((row) => row.map((cell) => cell.replace(/(20\d\d)[/年](\d+)[/月](\d+)日?/, spell))));

  test.each([
    ["by Excel in CP932", () => cp932(stringify(padded, { record_delimiter: "windows" }))],
    ["by Excel in UTF-8", () => stringify(padded, { bom: true, record_delimiter: "windows" })],
    ["as Unicode text", () => Buffer.from(`\ufeff${stringify(padded, { delimiter: "\t" })}`, "utf16le")],
    ["with tabs", () => stringify(rows, { delimiter: "\t" })],
    ["with semicolons, all quoted", () => stringify(rows, { delimiter: ";", quoted: true, quoted_empty: true })],
    ["with blank rows", () => stringify(rows.flatMap((row) => [row, [""], Array(width).fill("")]))],
    ["under a title", () => `2026年12月 経費\n\n${stringify(rows)}`],
    ["with ISO dates", () => withDates((_, y, m, d) => `${y}-${m.padStart(2, "0")}-${d.padStart(2, "0")}`)],
    ["with era dates", () => withDates((_, y, m, d) => `令和${y - 2018}年${Number(m)}月${Number(d)}日`)],
    ["with date serials", () => withDates((_, y, m, d) => Date.UTC(y, m - 1, d) / 86_400_000 + 25_569)],
  ])("gives the same lines saved %s", (_, save) => {
    expect(read(save(), issuer).lines).toEqual(lines);
  });
});

test.each([
  [
    "saison-card",
    "カード名称,見本カード\nお支払日,2027/01/04\n今回ご請求額,0000001200\n\n利用日,ご利用店名及び商品名,本人・家族区分,支払区分名称,締前入金区分,利用金額,備考\n,ご利用者名:見本 様,,,,,\n2026/11/02,喫茶ミナモ,,1回,,1200,\n,【合計】,,,,1200,",
    ["2026-11-02 喫茶ミナモ 1200"],
    ["1 preamble", "2 preamble", "3 preamble", "4 blank", "5 header", "6 cardholder", "8 total"],
  ],
  [
    "d-card",
    'ご利用明細\n見本 会員 様,0000-00**-****-****,dカード\n2026/11/02,喫茶ミナモ,"1,200",1,1,1200,\n,,,,,1200,\n※注記',
    ["2026-11-02 喫茶ミナモ 1200"],
    ["1 preamble", "2 cardholder", "4 total", "5 footer"],
  ],
  [
    "smbc-card",
    "2026/12/3,喫茶ミナモ,ご本人,1回払い,,'27/01,1200,1200,,,,,\n2026/12/4,ホシゾラ電機,ご本人,3回払い,,'27/01,30000,10000,,,,,",
    ["2026-12-03 喫茶ミナモ 1200", "2026-12-04 ホシゾラ電機 30000"],
    [],
  ],
  [
    "life-card",
    "ご契約内容,ご利用可能枠,ご利用可能額\nショッピング,50万,40万\n明細No.,契約,回数,利用日,利用先,利用金額,手数料\n1,ショッピング,3回,2026/11/02,ホシゾラ電機,30000,300\n2,キャッシング,1回,2026/11/03,ATM,10000,0\n\n内訳表\n明細No.,お支払総額,ご利用金額,最終お支払年月日,手数料,月額\n1,30300,30000,2027/02/27,300,10100",
    ["2026-11-02 ホシゾラ電機 30000"],
    [
      "1 preamble",
      "2 preamble",
      "3 header",
      "5 cash_advance",
      "6 blank",
      "7 other_section",
      "8 other_section",
      "9 other_section",
    ],
  ],
  [
    "etc-meisai",
    "利用年月日（自）,時分（自）,利用年月日（至）,時分（至）,利用ＩＣ（自）,利用ＩＣ（至）,割引前料金,ＥＴＣ割引額,通行料金,車種,車両番号,ＥＴＣカード番号,備考\n26/11/30,23:20,26/12/01,00:41,霧ヶ原,月見野,2100,-630,1470,1,0000,********00000000,確定",
    ["2026-12-01 霧ヶ原 → 月見野 1470"],
    ["1 header"],
  ],
])("%s, which has no sample file", (issuer, text, lines, skipped) => {
  expect(brief(cp932(text), issuer)).toEqual([lines, skipped]);
});

test.each([
  ["smbc-bank", "年月日,お引出し,お預入れ,お取り扱い内容,残高\n2026/12/1,900,,ｷｯｻ,100\n2026/12/2,,500,振込,600"],
  [
    "mizuho-bank",
    "明細通番,日付,お引出金額,お預入金額,残高,お取引内容\n1,2026.12.01,900,,100,ｷｯｻ\n2,2026.12.02,,500,600,振込",
  ],
  [
    "sbi-sumishin-bank",
    "日付,内容,出金金額(円),入金金額(円),残高(円),メモ\n2026/12/01,ｷｯｻ,900,,100,-\n2026/12/02,振込,,500,600,-",
  ],
  ["sbi-shinsei-bank", "取引日,摘要,出金金額,入金金額,残高,メモ\n2026/12/01,ｷｯｻ,900,,100,\n2026/12/02,振込,,500,600,"],
  ["rakuten-bank", "取引日,入出金(円),残高(円),入出金先内容\n20261201,-900,100,ｷｯｻ\n20261202,500,600,振込"],
  ["japan-post-bank", "取引日,入金額,出金額,摘要,残高\n2026/12/01,0,900,ｷｯｻ,100\n2026/12/02,500,0,振込,600"],
])("%s gives withdrawals and skips deposits", (issuer, text) => {
  expect(brief(cp932(text), issuer)).toEqual([["2026-12-01 キッサ 900"], ["1 header", "3 deposit"]]);
});

describe("a plain file", () => {
  const withDates = (...dates) => `date,description,amount\n${dates.map((date) => `"${date}",Taxi,900`).join("\n")}`;

  test("gives back whatever lines were written to it", () => {
    const line = fc.record({
      date: fc.date({ min: new Date("2020-01-01"), max: new Date("2027-01-01"), noInvalidDate: true }),
      description: fc.stringMatching(/^[a-z髙あ𠮷=,;"'合計様]{1,12}$/u),
      amountYen: fc.integer({ min: -1e7, max: 1e7 }).filter(Boolean),
    });
    const property = fc.property(fc.array(line), fc.constantFrom(",", "\t", ";"), (written, delimiter) => {
      const lines = written.map((each) => ({ ...each, date: each.date.toISOString().slice(0, 10) }));
      const rows = lines.map((each) => [each.amountYen.toLocaleString("en-US"), each.date, each.description]);
      expect(read(stringify([["Amount (JPY)", "Date", "Description"], ...rows], { delimiter })).lines).toEqual(lines);
    });
    fc.assert(property, { seed: 1 });
  });

  test.each([
    [["12/4/2026", "12/25/2026"]],
    [["04.12.2026", "25.12.2026"]],
    [["12/4/26", "12/25/26"]],
    [["26/12/04", "26/12/25"]],
    [["4-Dec-26", "December 25, 2026"]],
    [["4-Dec", "12月25日"]],
    [["2026/12/4(金) 9:05", "2026-12-24T15:30:00Z"]],
  ])("reads the dates %j", (dates) => {
    expect(read(withDates(...dates)).lines.map(({ date }) => date)).toEqual(["2026-12-04", "2026-12-25"]);
  });

  test.each(["-1,200", "▲1,200", "(1200)", "1,200-", "−１２００円", "-¥1,200", "\\-1200"])(
    "reads %s as a refund",
    (amount) => {
      expect(read(`日付,内容,金額\n2026/12/1,返品,"${amount}"`).lines[0].amountYen).toBe(-1200);
    },
  );

  test("names each row that it cannot read, and keeps the rest", () => {
    const rows = [
      '2026/12/1,"二行の\n店名",100',
      "2026/2/30,A,100",
      ",B,100",
      "2026/12/1,C,1.234",
      "2026/12/1,D,1e+15",
    ];
    expect(brief(`日付,内容,金額\n${rows.join("\n")}`)).toEqual([
      ["2026-12-01 二行の 店名 100"],
      ["1 header", "4 bad_date", "5 bad_date", "6 bad_amount", "7 bad_amount"],
    ]);
  });

  test("cuts a long description to what a note holds", () => {
    expect(read(`日付,内容,金額\n2026/12/1,${"店 ".repeat(300)},100`).lines[0].description).toBe(
      "店 ".repeat(250).trim(),
    );
  });

  test("reads past an endless cell and an endless row", () => {
    const rows = [
      `2026/12/1,${"\u0301\u0316".repeat(3e5)},100`,
      `2026/12/2,B,200${",".repeat(1e5)}`,
      "1 Dec 12026,C,300",
    ];
    const { lines, skipped } = read(`日付,内容,金額\n${rows.join("\n")}`);
    expect(lines.map(({ amountYen }) => amountYen)).toEqual([100, 200]);
    expect(skipped.at(-1)).toEqual({ row: 4, reason: "bad_date" });
  });

  test.each([
    ["ﾓﾊﾞｲﾙﾊﾟｽﾓﾁﾔ-ｼﾞ", 0],
    ["Suica入金", 0],
    ["チャージスポット", 1],
    ["燃油サーチャージ", 1],
    ["テーブルチャージ", 1],
  ])("tells a top-up from a purchase: %s", (description, lineCount) => {
    expect(read(`日付,内容,金額\n2026/12/1,${description},1000`).lines).toHaveLength(lineCount);
  });

  test.each([
    ["statement_no_date_column", "内容,金額\nTaxi,900"],
    ["statement_no_description_column", "日付,金額\n2026/12/1,900"],
    ["statement_no_amount_column", "日付,内容,残高\n2026/12/1,Taxi,900"],
    ["statement_no_header", "hello"],
    ["statement_dates_ambiguous", withDates("01/02/2026")],
    ["statement_quote_unclosed", '日付,内容,金額\n2026/12/1,"Tax'],
    ["statement_not_csv", Buffer.from("504b030414000600080000002100", "hex")],
    ["statement_not_csv", "%PDF-1.7"],
    ["statement_too_large", Buffer.alloc(MAX_STATEMENT_BYTES + 1)],
    ["statement_too_many_rows", "\n".repeat(MAX_STATEMENT_ROWS)],
    ["file_empty", ""],
  ])("is refused as %s", (code, file) => {
    for (const issuer of ["other", "smbc-card"]) expect(() => read(file, issuer)).toThrow(new Refusal(code));
  });
});

test("the statement command prints the lines, or fails with the reason", () => {
  const { file, lines, skipped } = sampleOf("mobile-suica");
  const run = (issuer) =>
    spawnSync(
      process.execPath,
      ["dist/server/cli.js", "statement", samplePath(file), "--issuer", issuer, "--today", SAMPLE_DAY],
      { encoding: "utf8" },
    );
  expect(JSON.parse(run("mobile-suica").stdout)).toEqual({ lines, skipped });
  expect(run("nobody")).toMatchObject({ status: 1, stderr: expect.stringContaining("not in the catalogue") });
});
