import { addToDay, weekdayOf, type Day } from "@expense/domain/dates";

import { cellsBetween, linesOf, type Row } from "./layout";
import { groupedByValue, ranked } from "./numbers";
import { printedDates, type PrintedDate } from "./printed-dates";
import { asWords } from "./text";
import { digitConfidenceOf, type Finding } from "./text-line";

const OLDEST_YEARS = 20;

/** What the words before a date make of it. The first pattern that matches decides. */
const WEIGHT_BY_LABEL: readonly [RegExp, number][] = [
  [/期限|有効|期間|失効|賞味|次回|前回|引換|応募|締切|満了|開始|予定|生年|入会|改定|expir|valid|due/, -6],
  [
    /入庫|入場|入車|到[着者]|チェックイン|搭乗日|乗車日(?!時)|宿泊日|発送|お届け|再発行|表示日|出力|印刷|check-?in|arrival/,
    -1.5,
  ],
  [/領収|精算|清算|支払|決済|入金|会計|取引|利用|購入|買上|注文|paid/, 4.5],
  // An online receipt is issued on whatever day it is downloaded.
  [/発行/, 2],
  [/乗車|出発|チェックアウト/, 1],
  [/取扱|売上|出庫|出場|日付|日時|年月日|date/, 2],
];
const TIME = /^.{0,8}?\d{1,2}\s?[:時]\s?\d{2}/;
const RANGE_AFTER = /^(?:\(.\))?(?:[\d:]{4,5})?(?:まで|迄|から|より|以降|[~〜])/;

const MISTAKEN_FOR: Record<string, string> = {
  0: "869",
  1: "7",
  2: "7",
  3: "85",
  5: "63",
  6: "580",
  7: "1",
  8: "3609",
  9: "80",
};

/** The one date, if there is only one, that a single misread digit keeps from falling on the printed weekday. */
function repairedBy(weekday: number, day: Day, isPossible: (day: Day) => boolean): Day | undefined {
  const repairs = [...day]
    .flatMap((digit, at) =>
      [...(MISTAKEN_FOR[digit] ?? "")].map((other) => day.slice(0, at) + other + day.slice(at + 1)),
    )
    .filter((other) => printedDates(other)[0]?.days[0] === other && isPossible(other) && weekdayOf(other) === weekday);
  return repairs.length === 1 ? repairs[0] : undefined;
}

function contextOf(printed: PrintedDate, row: Row, above: Row | undefined) {
  const before = asWords(row.text.slice(0, printed.start));
  const after = row.text.slice(printed.end);
  const heading = above && above.words.length < 12 && !/\d/.test(above.words) ? above.words : "";
  const label = before.slice(-12) || heading;
  const isInRange = RANGE_AFTER.test(asWords(after)) || /[~〜]$/.test(before);
  const isShort = !printed.explicit && !printed.wellFormed;
  const weight = WEIGHT_BY_LABEL.find(([pattern]) => pattern.test(label))?.[1] ?? 0;
  const context =
    weight +
    (TIME.test(after) ? 1.5 : 0) +
    (isInRange ? -4 : 0) +
    (printed.explicit ? 2 : 0) +
    (printed.wellFormed ? 1 : 0) +
    (isShort && /no|番号|#/.test(before) ? -3 : 0) +
    (!printed.explicit && /[都県市区町]|tel|電話/.test(before) ? -4 : 0);
  return { context, isOtherEvent: weight < 0 };
}

/**
 * The day of the purchase, among the coupon, expiry and travel dates that receipts also print. `misreadsDigits` says
 * that digits elsewhere on the paper failed their check or were hard to read.
 */
export function findDate(rows: readonly Row[], today: Day, misreadsDigits: boolean): Finding<Day> | null {
  const oldest = addToDay(today, -OLDEST_YEARS, "year");
  const isPossible = (day: Day) => day >= oldest && day <= today;

  const sightings = rows.flatMap((row) =>
    printedDates(row.text).flatMap((printed) => {
      const { weekday, days, start, end } = printed;
      const lines = linesOf(cellsBetween(row, start, end));
      const legibility = digitConfidenceOf(lines);
      const possible = days.filter(isPossible);
      const checked = possible.find((day) => weekdayOf(day) === weekday);
      const mayRepair = weekday !== null && !checked && legibility < 0.95;
      const repaired = mayRepair ? repairedBy(weekday, days[0]!, isPossible) : undefined;
      const value = checked ?? repaired ?? possible[0];
      if (!value) return [];
      const contradicted = weekday !== null && !checked;
      const { context, isOtherEvent } = contextOf(printed, row, rows[row.index - 1]);
      const score = context + (checked ? 1.5 : contradicted ? -1 : 0) - 2 * (1 - legibility) - row.index / rows.length;
      return [{ value, lines, score, legibility, checked: Boolean(checked), contradicted, isOtherEvent, printed }];
    }),
  );

  const [best, rival] = ranked(
    [...groupedByValue(sightings).values()].map((same) => {
      const [first, ...repeats] = ranked(same);
      return { ...first!, score: first!.score + Math.min(repeats.length, 2), repeated: repeats.length > 0 };
    }),
  );
  if (!best || best.score < -1) return null;

  const { value, lines, score, legibility, checked, contradicted, repeated, isOtherEvent, printed } = best;
  // Read any other way, a short year such as 26 would make the receipt many years old.
  const isYearPlain = printed.explicit || (value > addToDay(today, -5, "year") && score > 2);
  const isClear = isYearPlain && printed.wellFormed && legibility >= 0.95 && !misreadsDigits;
  const isBorneOut = (checked && legibility >= 0.5) || repeated || isClear;
  const sure = isBorneOut && !contradicted && !isOtherEvent && score > 1.5 && score - (rival?.score ?? -Infinity) >= 2;
  return { value, lines, score, sure };
}
