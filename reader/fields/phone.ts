import type { Row } from "./layout";
import { ranked } from "./numbers";

export const PHONE_NUMBER =
  /(?<![\d-])\(?0\d{1,4}\)?[ (-]{1,2}\d{1,4}[ )-]{1,2}\d{3,4}(?![\d-])|(?<=(?:tel|電話)\D{0,4})0\d{9,10}(?!\d)/gi;

/** The shop's own number, as digits. Toll-free numbers belong to a whole chain or a card company, so they come last. */
export function findPhone(rows: readonly Row[]): string | null {
  const numbers = rows.flatMap((row) =>
    [...row.text.matchAll(PHONE_NUMBER)].flatMap(({ 0: printed, index }) => {
      const digits = printed.replace(/\D/g, "");
      const before = row.text.slice(0, index).replace(/\s/g, "");
      if (!/^0(?:[1-9]\d{8}|[5789]0\d{8})$/.test(digits) || /fax\W*$|(?:伝票|会員|端末|取引)番号|no\W*$/i.test(before))
        return [];
      const score = (/tel|電話|☎/i.test(before) ? 1 : 0) - (/^0(?:120|570|800)/.test(digits) ? 2 : 0);
      return [{ digits, score }];
    }),
  );
  return ranked(numbers)[0]?.digits ?? null;
}
