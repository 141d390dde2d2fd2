import { PHONE_NUMBER } from "../phone";
import { editsToFind, skeleton } from "../text";

const COMPANY_FORM =
  /株式会社|有限会社|合同会社|合資会社|合名会社|\([株有同]\)|(?:一般|公益)?(?:社団|財団|医療|学校|宗教)法人|,? ?\b(?:co\.?,? ?ltd|inc|llc|k\.k)\b\.?/gi;

export const withoutCompanyForm = (name: string): string => name.replace(COMPANY_FORM, "").trim();

export const isCompany = (name: string): boolean =>
  withoutCompanyForm(name) !== name.trim() || /(?:(?<!(?:タクシー|営業)協同)組合|交通局|公社|協会|機構)$/.test(name);

/** Words that say what kind of business a name belongs to. */
export const TRADE =
  /タクシー|交通|自動車|鉄道|電鉄|バス$|ホテル|旅館|食堂|薬局|書店|商店|商会|酒店|酒場|居酒屋|珈琲|カフェ|喫茶|レストラン|ラーメン|らーめん|寿司|鮨|焼肉|そば|うどん|ベーカリー|ストア|スーパー|マート|ショップ|パーキング|パーク|駐車場|石油|郵便局|医院|クリニック|病院|[屋亭堂館園庵軒家舗寺]$|hotel|cafe|coffee|shop|store|dining|kitchen|taxi/i;

const ADDRESS =
  /〒|^\d{3}-\d{4}|(?:東京都|北海道|[京大][都阪]府|..県).{1,6}[市区郡町]|[市区郡町].*(?:\d ?-|\d(?:番|号|丁目)|丁目 ?\d|[^\d第]\d+$)|\d-\d+-\d|番地|\d ?(?:F|階)$|...内$/;

export const isAddress = (text: string): boolean => ADDRESS.test(text) && (!text.endsWith("店") || /\d-\d/.test(text));

export const isBranch = (text: string): boolean =>
  /(?:店|営業所|支社|売場|駅|SS)$/.test(text) &&
  !/(?:[書商酒茶琲飯の花肉魚具貨穀]|専門|菓子|料理|理髪|用品|電器|写真|洋品|時計|薬|パン)店$/.test(text);

const LANDMARK =
  /^(?:JR|セルフ|イオン|ららぽ|ルミネ|アトレ|パルコ|エキ|eki|グランスタ|マルイ|アリオ|ゆめタウン|キュービック|さいたま|つくば|なんば|みなと)/i;

/** 渋谷駅前店 says only where the shop is. A branch that starts with a brand is a whole name. */
export const isBareBranch = (text: string): boolean =>
  isBranch(text) && (LANDMARK.test(text) || !/^.{0,2}[ぁ-ーA-Za-z]{3}|\S{2} \S{2}|.[屋亭堂軒庵家]../.test(text));

/** A till's and a form's own words. A company's or an office's name may hold one too. */
const RECEIPT_WORDS = new RegExp(
  [
    "領収|勘定書|収[書証]|レシート|明細|売上票|買い?上|計算書|納品書|請求書|控え?[)\\]】]?$|伝票|証明書|^(?:receipt|invoice|date|description|amount|(?:sub)?total)|再発行|発行$|会計|^.{1,3}券$|^[大小]人$|^一般$|^\\d+[名人点個]$",
    "営業時間|定休|年中無休|受付|担当|責|^レジ|番号|登録|印紙|税|承認|申告|付につき|上記|内訳|合計|小計|金額|料金|運賃|現金|お預|お釣|点数|単価|数量|品名|^販売|^売上|購入|注文|問い?合",
    "ポイント|クーポン|キャンペーン|募集|会員|アプリ|検索|限定|無料|割引|セール|お得|決済|支払|取引|取扱|日付|年月日|テーブル|人数|車番|号車|乗車|入庫|出庫|精算|メニュー|(?<!レ)コード|扱者|係員?$",
  ].join("|"),
);

const NEVER_THE_SELLER = new RegExp(
  [
    "ありがと|有[難離]|有り難|ござい|くださ|下さ|いたし|いただ|致し|おりま|ま[すせ][。.、]?$|ました|ません|です|いらっしゃ|ようこそ|お待ち|お越し|来店|毎度|またの|本日|thank|welcome",
    "^但(?!馬)|として|振込先|^poweredby",
    "http|www|\\.com|@|tax.?(?:free|refund)|^no\\W|^tel|^fax|^電話|[!?。]$",
    // Card companies, and the complaints line on a taxi's receipt.
    "カード|クレジット|ペイメント|ニコス|ジェーシービー|セゾン|paypay|タクシーセンター|ご用命|ご要望|忘れ物",
    // The maker's code at the foot of a pad of blank receipts.
    "コクヨ|kokuyo|ヒサゴ|アピカ|heiko|ウケ-\\d|[a-z]{2}-\\d{2,4}[a-z]?$",
  ].join("|"),
);

export const isBoilerplate = (words: string): boolean =>
  NEVER_THE_SELLER.test(words) ||
  (RECEIPT_WORDS.test(words) && !isCompany(words) && !words.endsWith("事務所")) ||
  (words.length <= 9 && editsToFind("receipt", words, 0) <= 2);

/** The buyer's name comes after these, on their row or the next. */
export const BUYER_LABEL =
  /^(?:宛名|宛先|お名前|ご?氏名|ご?購入者|ご?請求先|ご?注文者|お届け先|借受人|bill(?:ed)?to|receivedfrom)/;

/** The buyer's name comes before these. */
export const isAddressee = (words: string): boolean => /(?<![客皆奥神王])様$|御中|殿$/.test(words);

const SELLER_LABEL =
  /^(?:加盟店名?|(?:ご利用)?店舗名?|(?:ご利用)?店名|ショップ名|会社名|タクシー会社|事業者名?|発行[者元所]|販売(?:事?業者|[者元])?|運営会社|管理会社|連絡先|ご用命は)(?:[\s:;]+|$)/;

const COMMON_WORDS =
  `ショップ パーキング パーク プラザ ホテル スーパー センター ミュージアム カフェ コーヒー ドラッグ タクシー サービス ジャパン ビール ベーカリー
  グループ ホールディングス コーポレーション レストラン キッチン ダイニング マーケット ファーム ガーデン ラーメン ステーション リゾート エアポート
  ターミナル ギャラリー ビレッジ ヴィレッジ フード ブック スタジオ チョコレート オフィシャル ロープウェイ エンタープライズ`
    .split(/\s+/)
    .map((word) => ({ word, shape: skeleton(word) }));

/** Voicing marks and small kana are a few dots on a till roll. In everyday words they can be put right. */
const respell = (text: string) =>
  COMMON_WORDS.reduce((name, { word, shape }) => {
    const pieces = [...name].map((_, at) => name.slice(at, at + word.length));
    const isMisspelt = (piece: string) =>
      piece.length === word.length && piece.indexOf("ー") === word.indexOf("ー") && skeleton(piece) === shape;
    const misspelt = pieces.find((piece) => /^[ァ-ー]+$/.test(piece) && isMisspelt(piece));
    return misspelt ? name.replace(misspelt, word) : name;
  }, text);

const KATAKANA_TWIN: Record<string, string> = { 口: "ロ", 力: "カ", 夕: "タ", 卜: "ト", 工: "エ", 二: "ニ", "-": "ー" };

/** A line without the label, phone number, help desk and ornament that share it with a name. */
export function nameIn(text: string): string {
  const quoted = /[『「](.{3,})[』」]$/.exec(text)?.[1];
  const name = (quoted ?? text)
    .replace(SELLER_LABEL, "")
    .replace(/^〒 ?\d{3}-\d{4} (?=[^\d]+$)| (?:担当|代表|店主|〒|東京都|北海道|[京大][都阪]府|\S{2,3}県\S*\d).*$/g, "")
    .replace(/(?:(?<![A-Z])TEL|電話|FAX|☎|登録番号|T ?\d{13}).*$/i, "")
    .replace(PHONE_NUMBER, "")
    .replace(/(?<=\S{3}) [[(【<]?領 ?収 ?[書証][\])】>]?$/, "")
    .replace(/\s*(?:お客様相談室|お客様センター|へようこそ!?)$/, "")
    .replace(/.式会社|株.会社|株式.社|株式会./, "株式会社")
    .replace(/^.?\(?株\)/, "(株)")
    .replace(/(?<=[一-鿿])ケ(?=[一-鿿])/g, "ヶ")
    .replace(
      /[工力卜](?=[ァ-ー]{3})(?<![電商鉄木加協動].)|(?<=[ァ-ー])[口力夕卜工二-](?=[ァ-ー])/g,
      (twin) => KATAKANA_TWIN[twin]!,
    )
    .replace(/(?<=[A-Z]{2})l(?![a-z])/g, "I")
    .replace(/^[^(A-Za-z0-9ぁ-ヶ一-鿿]+|[^).A-Za-z0-9ぁ-ー一-鿿々]+$/g, "")
    .replace(/\s+/g, " ")
    .replace(/^(?:\S ){2,}\S$/, (spaced) => spaced.replace(/ /g, ""));
  return respell(name.trim());
}
