import { MONTH_NAMES, makeDay, parseDay, type Day } from "@expense/domain/dates";

export type PrintedDate = {
  /** What it can mean, likeliest first: `6.10.3` is in 令和6年 or, much less likely, 平成6年. */
  days: Day[];
  /** The year is written in full or with its era. */
  explicit: boolean;
  /** Written with 年月日 or with one separator throughout. */
  wellFormed: boolean;
  /** 0 is Sunday. */
  weekday: number | null;
  start: number;
  end: number;
};

const WEEKDAYS = "日月火水木金土";
const ENGLISH_WEEKDAYS = ["sun", "mon", "tue", "wed", "thu", "fri", "sat"];
const MONTHS = MONTH_NAMES.map((name) => name.toLowerCase());

const ERA = String.raw`令\s*和|平\s*成|(?<![A-Za-z])[RH]\.?|[令和]`;
const YEAR = String.raw`2 ?0 ?[0-3] ?\d|(?<=(?<!\d)0)[12]\d(?=年)|(?<![\d,¥.:/-])(?:\d ?)?\d|元`;
// Ticket printers pad with a hyphen: 2025.-8.26.
const MONTH = String.raw`[-_]?(1 ?[0-2]|0? ?[1-9])`;
const DATE = String.raw`[-_]?(3[01]|[12]\d|[0-3] \d(?![\d:時])|0?[1-9])`;
// The time may follow with no space. Any other digit means that this is a code.
const ENDING = String.raw`(?:\s*日|(?<=月\s*\d\d)[08B](?![\d:])|(?=\d{1,2}[:時]\d)|(?![\d:]|[-/.,]\d))`;

const YEAR_FIRST = new RegExp(
  String.raw`(${ERA})?\s*(${YEAR})\s*([年/.,・-])\s*${MONTH}\s*([月/.,・-])\s*${DATE}${ENDING}`,
  "g",
);
/** 年, 月 or 日 was misread or, on a form, not read at all. */
const DAMAGED = new RegExp(
  String.raw`(${ERA})?\s*(20[123]\d|(?<=(?:${ERA})\s*)\d{1,2})(\s*[^\d\s]{1,2}\s*|\s+)${MONTH}(\s*[^\d\s:]{1,2}\s*|\s+)${DATE}${ENDING}`,
  "g",
);
const UNSEPARATED = /(?<!\d)(20[123]\d)[年/]?(0[1-9]|1[0-2])[月/]?([0-3]\d)(?![\d-])/g;
const YEAR_LAST = /(?<![\d/.-])(\d{1,2})[/.-](\d{1,2})[/.-](20[123]\d)(?!\d)/g;
const IN_ENGLISH = new RegExp(
  String.raw`(?:(\d{1,2})[\s-]*)?(${MONTHS.join("|")})[a-z]*[\s.-]*(?:(\d{1,2})(?:st|nd|rd|th)?[\s,.]+)?(20[123]\d)`,
  "gi",
);

function weekdayAfter(rest: string): number | null {
  const kanji = /^\s*(?:[([<]\s*([日月火水木金土])|([日月火水木金土])\s*[)\]曜])/.exec(rest);
  if (kanji) return WEEKDAYS.indexOf(kanji[1] ?? kanji[2] ?? "");
  const english = ENGLISH_WEEKDAYS.indexOf(/^[\s(]*([a-z]{3})/i.exec(rest)?.[1]?.toLowerCase() ?? "");
  return english < 0 ? null : english;
}

const digitsOf = (text = "") => text.replace(/\s/g, "").replace("元", "1");

function fromYearFirst(match: RegExpMatchArray) {
  const [whole, era, printedYear, first = "", month, second = "", date] = match;
  const year = digitsOf(printedYear);
  const inKanji = first === "年" && second === "月";
  const wellFormed = inKanji || (first === second && /[/.-]/.test(first));
  const explicit = Boolean(era) || year.length === 4;
  // Short runs such as 3-4-7 are addresses, unless a weekday follows.
  const hasWeekday = weekdayAfter(match.input!.slice(match.index! + whole.length)) !== null;
  const isPadded = [year, month, date].every((part) => digitsOf(part).length === 2);
  const isDate =
    explicit ||
    inKanji ||
    (wellFormed && (first === "-" ? isPadded || hasWeekday : year.length === 2 || first === "."));
  const eras =
    year.length === 4 ? [""] : era ? [/[平H]/.test(era) ? "H" : "R"] : Number(year) < 15 ? ["R", ""] : ["", "H"];
  const days = eras.map((prefix) => parseDay(`${prefix}${year}.${digitsOf(month)}.${digitsOf(date)}`));
  return { days: isDate ? days : [], explicit, wellFormed };
}

const FORMS: readonly [
  RegExp,
  (match: RegExpMatchArray) => { days: (Day | null)[]; explicit: boolean; wellFormed: boolean },
][] = [
  [YEAR_FIRST, fromYearFirst],
  [DAMAGED, (match) => ({ ...fromYearFirst(match), wellFormed: false })],
  [
    IN_ENGLISH,
    ([, before, month = "", after, year]) => ({
      days: [makeDay(Number(year), MONTHS.indexOf(month.toLowerCase()) + 1, Number(after ?? before))],
      explicit: true,
      wellFormed: true,
    }),
  ],
  [
    YEAR_LAST,
    ([, first, second, year]) => ({
      days: [
        makeDay(Number(year), Number(first), Number(second)),
        makeDay(Number(year), Number(second), Number(first)),
      ],
      explicit: false,
      // Day and month could be either way round.
      wellFormed: Math.max(Number(first), Number(second)) > 12,
    }),
  ],
  [
    UNSEPARATED,
    ([, year, month, date]) => ({
      days: [makeDay(Number(year), Number(month), Number(date))],
      explicit: false,
      wellFormed: false,
    }),
  ],
];

export function printedDates(text: string): PrintedDate[] {
  const found: PrintedDate[] = [];
  for (const [pattern, read] of FORMS) {
    for (const match of text.matchAll(pattern)) {
      const [start, end] = [match.index ?? 0, (match.index ?? 0) + match[0].length];
      const { days: meanings, ...form } = read(match);
      const days = meanings.filter((day) => day !== null);
      if (days.length === 0 || found.some((other) => other.start < end && start < other.end)) continue;
      found.push({ ...form, days, start, end, weekday: weekdayAfter(text.slice(end)) });
    }
  }
  return found.sort((a, b) => a.start - b.start);
}
