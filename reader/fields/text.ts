import { kanjiValue } from "./numbers";

const HANDWRITTEN: Record<string, string> = { Y: "4", y: "4", S: "5", Z: "2", b: "6", q: "9", "/": "1" };
const DATE_IN_KANJI = /[〇一二三四五六七八九十元]{1,4}年[一二三四五六七八九十]{1,2}月[〇一二三四五六七八九十]{1,3}日/g;

/** One width for every character, one yen sign, one hyphen, and digits where a letter plainly stands for one. */
export function tidy(printed: string): string {
  return printed
    .replace(/゛/g, "\u3099")
    .replace(/゜/g, "\u309a")
    .normalize("NFKC")
    .replace(/[\u3099\u309a]/g, "")
    .replace(/[\s\p{Cc}\p{Cs}]+/gu, " ")
    .replace(/\\/g, "¥")
    .replace(DATE_IN_KANJI, (date) => date.replace(/[〇一二三四五六七八九十]+/g, (numeral) => `${kanjiValue(numeral)}`))
    .replace(/[‐‑‒–—―−]/g, "-")
    .replace(/(?<=\d ?)[ー一](?= ?\d| ?$)/g, "-")
    .replace(/(?<=[ァ-ヶ])一(?=[ァ-ヶ])/g, "ー")
    .replace(/(?<=\d)[、。'](?= ?\d{3}(?!\d))/g, ",")
    .replace(/(?<=[\d¥][,.]?)[Oo〇]+(?![A-Za-z])/g, (letters) => "0".repeat(letters.length))
    .replace(/(?<=[\d¥][,./]?)[Il|](?=[\d,年月日])|(?<=[年月¥] ?)[Il|](?=[\d,月日])/g, "1")
    .replace(/(?<=\d,\d?)D(?=\d)|(?<=\d,\d\d)D/g, "0")
    .replace(
      /(?<=(?:^|[R和年月\d]) ?)[YySZbq](?= ?[年月日])|(?<=¥[\d,]+)[YySZbq/](?=[\d,-])/g,
      (letter) => HANDWRITTEN[letter]!,
    )
    .replace(/(?<![\d,¥] ?)((?:10|8)(?:\.00?)?)(?:[X8]|96)?(?= ?(?:対象|[内外]税|軽減|標準))/g, "$1%")
    .replace(/(?<=税[等額率]? ?\(? ?(?:10|8)(?:\.00?)?)X/g, "%")
    .replace(/(?<![A-Za-z])[Y半羊](?= ?\d[\d,. ]*[-)]?$)/, "¥")
    .trim();
}

export const withoutSpaces = (text: string): string => text.replace(/\s/g, "");

// Double-width print splits a character into its halves, and thermal print blurs others into their neighbours.
const MISREAD_WORDS: readonly [RegExp, string][] = [
  [/[言訁][十+汁計]|[计訂討詰]/g, "計"],
  [/[信含台舎谷今令倉昌]計/g, "合計"],
  [/合[言十+針汁]$|^合[^\d¥]$/g, "合計"],
  [/金[勺匀]|[钓鈎鉤釘]|(?<=^お)[約的]/g, "釣"],
  [/予頁|[预]|(?<=^お)[頂項領](?=か?り)/g, "預"],
  [/王見/g, "現"],
  [/[领頒]|[額頷](?=[収收])/g, "領"],
  [/(?<=収)正/g, "証"],
  [/[收]/g, "収"],
  [/[额]|客頁/g, "額"],
  [/[稅]/g, "税"],
  [/[對对]/g, "対"],
  [/[费]/g, "費"],
  [/印紙税|税務署/g, "印紙"],
  [/登[緑绿錄录]/g, "登録"],
];

/** Text as it is compared with the words of a receipt. */
export const asWords = (text: string): string =>
  MISREAD_WORDS.reduce((words, [misread, word]) => words.replace(misread, word), withoutSpaces(text).toLowerCase());

const LOOK_ALIKES = "口ロ力カ夕タ二ニ卜ト工エ八ハ才オ千チ三ミ0o1iliァアィイゥウェエォオッツャヤュユョヨ";
const LOOK_ALIKE = new Map(LOOK_ALIKES.match(/../g)?.map((pair) => [pair.charAt(0), pair.charAt(1)]));

/** A name without what print and misreading change: case, punctuation, voicing marks, and characters of one shape. */
export function skeleton(name: string): string {
  const plain = name
    .toLowerCase()
    .normalize("NFD")
    .replace(/[ぁ-ゖ]/g, (kana) => String.fromCharCode(kana.charCodeAt(0) + 0x60))
    .replace(/[^a-z0-9ァ-ヶ丁-鿿々]/g, "");
  return [...plain].map((character) => LOOK_ALIKE.get(character) ?? character).join("");
}

/** The fewest edits that make `word` appear in `text`, starting within its first `slack` characters. */
export function editsToFind(word: string, text: string, slack = text.length): number {
  let costs = Array.from({ length: text.length + 1 }, (_, index) => Math.max(0, index - slack));
  for (let row = 0; row < word.length; row++) {
    const next = [row + 1];
    for (let column = 0; column < text.length; column++) {
      const replaced = costs[column]! + (word[row] === text[column] ? 0 : 1);
      next.push(Math.min(replaced, costs[column + 1]! + 1, next[column]! + 1));
    }
    costs = next;
  }
  return Math.min(...costs);
}
