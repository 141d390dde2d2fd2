import { hasValidCheckDigit } from "@expense/domain/registration-number";

import { linesOf, type Row } from "./layout";
import { ranked } from "./numbers";
import { digitConfidenceOf, type Finding } from "./text-line";

export const REGISTRATION_LABEL = /[登録].?番号|登録n|事業者|インボイス|適格|登録$|登録[:t]|registration/;
const OTHER_NUMBER = /伝票|会員|端末|取引|承認|カード|注文|処理|レシート|jan/;

const DIGIT_FOR_LETTER: Record<string, string> = { o: "0", i: "1", l: "1", "|": "1", b: "8", s: "5", z: "2" };

/** Runs of digits, joined over the hyphens and spaces they are printed with, each with the T before it if any. */
function digitRuns(text: string) {
  const plain = text.toLowerCase().replace(/(?<=[t\d])[oil|bsz](?=\d)/g, (letter) => DIGIT_FOR_LETTER[letter]!);
  return [...plain.matchAll(/([t丁〒][\s:.-]{0,2})?(\d(?:[ .-]{0,2}\d)*)/g)].map(([, prefix, run = ""]) => ({
    hasT: Boolean(prefix),
    groups: run.split(/\D+/),
  }));
}

function candidatesIn(row: Row, above: Row | undefined, below: Row | undefined) {
  const isLabelled =
    REGISTRATION_LABEL.test(row.words) || (REGISTRATION_LABEL.test(above?.words ?? "") && !/\d{6}/.test(above!.words));
  if (!isLabelled && OTHER_NUMBER.test(row.words)) return [];
  const wrapped = /^\d+/.exec(below?.words ?? "")?.[0] ?? "";

  return digitRuns(row.text).flatMap(({ hasT, groups }) => {
    const joined = groups.map((_, count) => groups.slice(0, count + 1).join(""));
    const all = joined.at(-1)!;
    const exact = joined.find((digits) => digits.length === 13);
    const options = [
      { digits: exact, doubt: 0 },
      // The T read as a 1 or a 7.
      { digits: !hasT && /^[17]\d{13}$/.test(all) ? all.slice(1) : undefined, doubt: 1 },
      { digits: hasT && wrapped && (all + wrapped).length === 13 ? all + wrapped : undefined, doubt: 1 },
      { digits: hasT && !exact && all.length > 13 ? all.slice(0, 13) : undefined, doubt: 3 },
    ];
    return options.flatMap(({ digits, doubt }) => {
      if (!digits || (!hasT && !isLabelled && !(doubt === 1 && row.words.length < 22 && /\D/.test(row.words))))
        return [];
      const value = `T${digits}`;
      const isValid = hasValidCheckDigit(value);
      // Sole proprietors' numbers are not known to have a check digit, so a clear one is offered without it.
      if (!isValid && !(hasT && isLabelled && doubt === 0)) return [];
      const lines = linesOf(row.cells.filter(({ text }) => /\d{3}/.test(text)));
      const legibility = digitConfidenceOf(lines);
      const score = (isValid ? 5 : 0) + (hasT ? 2 : 0) + (isLabelled ? 2 : 0) - doubt + legibility;
      return [{ value, lines, score, sure: isValid && doubt <= 1 && (hasT || isLabelled) && legibility >= 0.6 }];
    });
  });
}

/** The seller's invoice registration number. A bare run of 13 digits is a JAN code, and never taken for one. */
export function findRegistrationNumber(rows: readonly Row[]): Finding<string> | null {
  const found = ranked(rows.flatMap((row) => candidatesIn(row, rows[row.index - 1], rows[row.index + 1])));
  const [best] = found;
  if (!best) return null;
  const hasRival = found.some(({ value, sure }) => sure && value !== best.value);
  return { ...best, sure: best.sure && !hasRival };
}
