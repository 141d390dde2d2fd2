import { MAX_AMOUNT_YEN } from "@expense/domain/limits";

import { kanjiValue } from "./numbers";

export type PrintedAmount = {
  value: number;
  start: number;
  end: number;
  /** It has a yen sign or 円. */
  marked: boolean;
  /** Closed as on a formal receipt, so that no digit can be added: `¥12,000-`, `金12,000円也`. */
  closed: boolean;
  negative: boolean;
};

const NOT_MONEY = [
  /(?:\d{2,4} ?年)? ?\d{1,2} ?月 ?\d{1,2} ?日?/,
  /\d{2,4} ?[/.-] ?-?\d{1,2} ?[/.-] ?-?\d{1,2}(?!\d)/,
  /(?<![\d,¥])\d{1,2}(?:[:/]\d{2})+(?![\d,円])/,
  /(?<![¥\d,] ?)\d+(?:- ?\d+)+(?![\d,%])/,
  /(?:1 0|\d{1,2})(?:\.\d{1,2})? ?%/,
  /(?<![\d,.]|¥ ?)\d+(?:\.\d+)? ?(?:[点個名枚品本件泊人時分階番号回台]|コ(?![ァ-ー])|(?:km|ml|pt|[lgp])(?![a-z]))/,
  /(?:@|no\.?|#|[x×](?= ?\d{1,2}(?![\d,])))[ :]?¥?\d[\d,.]*/,
  /(?<![\d,.])\d[\d,]*\.(?!00)\d{2}(?![\d-]| \d(?!\d))/,
  /\d{9,}/,
  /(?<![\d,¥] ?)\d+[年月日]/,
  /(?<=^\(?[内外]税? ?)(?:8|10)(?![\d,])(?=.*\d)/,
];
const MASK = new RegExp(NOT_MONEY.map(({ source }) => source).join("|"), "gi");

// Double-width digits come apart, but only a yen sign makes it safe to join any of them.
const AFTER_SIGN = String.raw`\d(?: ?\d){0,2}(?: ?[,.]\s?\d ?\d ?\d)+(?!\d)|\d(?: ?\d)*(?![\d,])|\d+`;
const BARE = String.raw`\d{1,3}(?: ?[,.] ?\d{3})+(?!\d)|\d(?: \d){2,}(?![\d,])|\d+`;
const AMOUNT = new RegExp(
  String.raw`([-△▲] ?)?(?:(?:¥|JPY)\s?[*※]*(-)?(${AFTER_SIGN})|(${BARE}))(?:\.00)?(\s?(?:円|yen|JPY))?( ?\.?[-也※★])?`,
  "gi",
);

const IN_KANJI = /金\s?((?=[\d, ]*[^\d, 円圓])[\d〇一二三四五六七八九十百千万壱弐参伍拾阡萬, ]{2,20})[円圓]也?/g;

/** The numbers in a row that can be yen: not dates, times, counts, rates, unit prices or codes. */
export function printedAmounts(text: string): PrintedAmount[] {
  const blank = (found: string) => "_".repeat(found.length);
  const masked = text.replace(IN_KANJI, blank).replace(MASK, blank);
  const span = ({ index = 0, 0: found }: RegExpMatchArray) => ({ start: index, end: index + found.length });

  const inDigits = [...masked.matchAll(AMOUNT)].flatMap((match) => {
    const [, minus, innerMinus, signed, bare = "", unit, closing] = match;
    const digits = (signed ?? bare).replace(/\D/g, "");
    if (/^0\d/.test(digits)) return [];
    const marked = Boolean(signed ?? unit);
    const closed = /[-也]/.test(closing ?? "") && (marked || digits.length > 2);
    const negative = Boolean(minus ?? innerMinus) && !closed;
    return [{ ...span(match), value: Number(digits), marked, closed, negative }];
  });
  const inKanji = [...text.matchAll(IN_KANJI)].map((match) => ({
    ...span(match),
    value: kanjiValue(match[1] ?? ""),
    marked: true,
    closed: true,
    negative: false,
  }));
  return [...inDigits, ...inKanji].filter(({ value }) => value <= MAX_AMOUNT_YEN).sort((a, b) => a.start - b.start);
}
