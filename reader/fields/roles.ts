import { TAX_RATES } from "@expense/domain/tax";

/** What an amount on a receipt is, going by the words before it. */
export type Role =
  | "grandTotal"
  | "total"
  /** A charge that is the total unless a 合計 follows: 金額, 運賃, 駐車料金. */
  | "charge"
  /** What was left to pay, which points or vouchers may have lowered. */
  | "due"
  | "method"
  | "subtotal"
  | "tendered"
  | "change"
  | "tax"
  /** The part of the bill at one rate. */
  | "taxable"
  | "exempt"
  | "discount"
  /** Points and vouchers pay part of the total without changing it. */
  | "voucher"
  | "unrelated"
  | "item"
  | "unlabelled";

const PAYMENT_METHODS =
  /クレ[ジシ]|^\W*カード|現金|電子マネ|交通系|デビット|コード決済|信用|売掛|掛売|プリペイド|プリカ|^チケット$|タッチ決済|ペイ(?:$|メント)|(?:suica|pasmo|icoca|toica|manaca|kitaca|sugoca|nimoca|pitapa|nanaco|waon|edy|quicpay|visa|master|jcb|amex|credit|card)|pay|^(?:id|ic|qr|etc)(?![a-z])|d払い/;

const TOTAL = /合計|買い?上げ?(?:計|額|金額|高)|会計|現計|信計|売上計|総額|total|ゴウケイ|ごうけい/;

/** The first pattern that matches decides. */
const ROLE_BY_LABEL: readonly [RegExp, Role][] = [
  [/残高|残額|残金|累計|累積|限度額|単価|balance|円以上|につき|未満|最大料金|上限/, "unrelated"],
  [/(?:ポイント|point).*(?:利用|支払|使用|充当|値引)|利用ポイント|還元|商品券|金券|ギフト券|食事券/, "voucher"],
  [/[ポボホ]イント|point|マイル|スタンプ/, "unrelated"],
  [/釣|つり|ツリ|change/, "change"],
  [/預|あずかり|アズカリ|投入|入金|お受取|受取金|tender|^cash$/, "tendered"],
  [/(?:値引|割引)(?!き?後)|クーポン|discount/, "discount"],
  [/非課税|不課税|対象外|課税外|入湯税|宿泊税|軽油.{0,2}税|利用税/, "exempt"],
  [/^(?:総?合計|お会計|領収)(?:金?額)?[(<[](?!.*(?:抜|別|対象)).*[)>\]]:?$/, "total"],
  [/ガソリン税|揮発油税|石油.*税/, "unrelated"],
  [/対象.*(?:消費税|税額)[等額]?[):]*$/, "tax"],
  [/対象|対[^a-z]?$|タイショウ|課税|税売|税.*売上|税抜|抜き|本体|税別/, "taxable"],
  [/%.*(?:商品|合計|小計|税込)(?!.*消費税)/, "taxable"],
  [/税(?![等額]?[込含]|等?を含|率[^税]*$)|消費(?!税)|ゼイ|tax(?!i)|vat|jct/, "tax"],
  // Tolls may be added after a taxi's fares are summed.
  [/^(?:運賃|料金)+合計/, "charge"],
  [/小計|商品計|商品代|商品合計|明細計|subtotal|ショウケイ/, "subtotal"],
  [/総合計|総計|税込み?合計|合計.*税込|領収.?額|受領金?額|領収合計|grandtotal/, "grandTotal"],
  [/支払|決済|取扱|取引金?額|請求|利用金?額|精算金?額|amount/, "due"],
  [TOTAL, "total"],
  [PAYMENT_METHODS, "method"],
  [/金額|料金|運賃|代金|税込|^[^一-鿿ぁ-ヶ]*[金計合][^一-鿿ぁ-ヶ]*$|fare|[計額][):]?$/, "charge"],
  [/\d%/, "taxable"],
];

const NUMBERING =
  /番号|点数|数量|人数|個数|枚数|コード|レジ(?!ット|袋)|担当|責|会員|端末|伝票|電話|車番|号車|tel|fax|no\W*$/;

/** `marked` is true when the amount has a yen sign, which no count or serial number has. */
export function roleOf(label: string, marked: boolean): Role {
  if (!marked && NUMBERING.test(label)) return "unrelated";
  const role = ROLE_BY_LABEL.find(([pattern]) => pattern.test(label))?.[1];
  return role ?? (/[a-zぁ-ヶ一-鿿]/.test(label.replace(/\d+[点個名品]/g, "")) ? "item" : "unlabelled");
}

export const CHARGED_RATES = TAX_RATES.filter((rate) => rate > 0);
export const [STANDARD_RATE, REDUCED_RATE] = [10, 8];

const RATE = `(${CHARGED_RATES.join("|")})`;
const PRINTED_RATE = new RegExp(`${RATE}(?:[.,]0{1,2})?%|(?:[内外]税?|税率)${RATE}(?![\\d,])`);
const OTHER_PERCENTAGE = /引|off|オフ|サービス|奉仕|割増|深夜|還元|ポイント|果汁|増量|alc/;

/** A footnote such as 「※印は軽減税率(8%)対象商品です」, which prints whatever was bought. */
export const isLegend = (words: string): boolean =>
  /印|マ[ー-]?ク|です|[はが]軽|軽減税率.*(?:商品|品目|適用)|ます/.test(words);

export function rateIn(words: string): number | null {
  if (OTHER_PERCENTAGE.test(words) && !words.includes("税")) return null;
  const match = PRINTED_RATE.exec(words);
  if (match) return Number(match[1] ?? match[2]);
  if (/軽減|軽税|税軽/.test(words)) return REDUCED_RATE;
  return /標準[税対)]/.test(words) ? STANDARD_RATE : null;
}
