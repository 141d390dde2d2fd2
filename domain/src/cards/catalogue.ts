import type { Wording } from "../language";

export const SOURCE_TYPES = ["credit", "ic", "bank", "other"] as const;
export type SourceType = (typeof SOURCE_TYPES)[number];

export type Issuer = { id: string; type: SourceType; name: Wording };

/** Being listed says nothing of how a source is linked: the server knows its layouts and its provider. */
const BRANDS: Record<SourceType, [id: string, ja: string, en: string][]> = {
  credit: [
    ["rakuten-card", "楽天カード", "Rakuten Card"],
    ["smbc-card", "三井住友カード", "Sumitomo Mitsui Card"],
    ["jcb-card", "JCBカード", "JCB Card"],
    ["mufg-card", "三菱UFJカード", "Mitsubishi UFJ Card"],
    ["nicos-card", "NICOSカード", "NICOS Card"],
    ["dc-card", "DCカード", "DC Card"],
    ["epos-card", "エポスカード", "EPOS Card"],
    ["saison-card", "セゾンカード", "Saison Card"],
    ["uc-card", "UCカード", "UC Card"],
    ["d-card", "dカード", "d CARD"],
    ["aupay-card", "au PAY カード", "au PAY Card"],
    ["paypay-card", "PayPayカード", "PayPay Card"],
    ["aeon-card", "イオンカード", "AEON Card"],
    ["view-card", "ビューカード", "View Card"],
    ["amex", "アメリカン・エキスプレス", "American Express"],
    ["diners", "ダイナースクラブカード", "Diners Club Card"],
    ["orico-card", "オリコカード", "Orico Card"],
    ["life-card", "ライフカード", "Life Card"],
    ["jaccs-card", "ジャックスカード", "JACCS Card"],
    ["aplus-card", "アプラスカード", "APLUS Card"],
    ["pocket-card", "ポケットカード", "Pocket Card"],
    ["ts-cubic-card", "TS CUBIC CARD", "TS CUBIC Card"],
    ["jal-card", "JALカード", "JAL Card"],
    ["ana-card", "ANAカード", "ANA Card"],
    ["recruit-card", "リクルートカード", "Recruit Card"],
    ["seven-card", "セブンカード・プラス", "Seven Card Plus"],
    ["mi-card", "エムアイカード", "MI Card"],
    ["tokyu-card", "東急カード", "Tokyu Card"],
    ["j-west-card", "J-WESTカード", "J-WEST Card"],
    ["gold-point-card", "ゴールドポイントカード・プラス", "Gold Point Card Plus"],
    ["idemitsu-card", "apollostation card", "apollostation card"],
    ["eneos-card", "ENEOSカード", "ENEOS Card"],
    ["mercard", "メルカード", "Mercard"],
    ["luxury-card", "ラグジュアリーカード", "Luxury Card"],
    ["upsider", "UPSIDERカード", "UPSIDER Card"],
  ],
  ic: [
    ["suica", "Suica", "Suica"],
    ["mobile-suica", "モバイルSuica", "Mobile Suica"],
    ["pasmo", "PASMO", "PASMO"],
    ["mobile-pasmo", "モバイルPASMO", "Mobile PASMO"],
    ["icoca", "ICOCA", "ICOCA"],
    ["mobile-icoca", "モバイルICOCA", "Mobile ICOCA"],
    ["pitapa", "PiTaPa", "PiTaPa"],
    ["toica", "TOICA", "TOICA"],
    ["manaca", "manaca", "manaca"],
    ["kitaca", "Kitaca", "Kitaca"],
    ["sugoca", "SUGOCA", "SUGOCA"],
    ["nimoca", "nimoca", "nimoca"],
    ["hayakaken", "はやかけん", "Hayakaken"],
    ["sapica", "SAPICA", "SAPICA"],
    ["icsca", "icsca", "icsca"],
    ["okica", "OKICA", "OKICA"],
    ["iruca", "IruCa", "IruCa"],
  ],
  bank: [
    ["mufg-bank", "三菱UFJ銀行", "MUFG Bank"],
    ["smbc-bank", "三井住友銀行", "Sumitomo Mitsui Banking Corporation"],
    ["mizuho-bank", "みずほ銀行", "Mizuho Bank"],
    ["resona-bank", "りそな銀行", "Resona Bank"],
    ["saitama-resona-bank", "埼玉りそな銀行", "Saitama Resona Bank"],
    ["japan-post-bank", "ゆうちょ銀行", "Japan Post Bank"],
    ["rakuten-bank", "楽天銀行", "Rakuten Bank"],
    [
      "sbi-sumishin-bank",
      "ドコモSMTBネット銀行（旧 住信SBIネット銀行）",
      "DOCOMO SMTB Net Bank (formerly SBI Sumishin Net Bank)",
    ],
    ["paypay-bank", "PayPay銀行", "PayPay Bank"],
    ["sony-bank", "ソニー銀行", "Sony Bank"],
    ["au-jibun-bank", "auじぶん銀行", "au Jibun Bank"],
    ["aeon-bank", "イオン銀行", "AEON Bank"],
    ["seven-bank", "セブン銀行", "Seven Bank"],
    ["gmo-aozora-bank", "GMOあおぞらネット銀行", "GMO Aozora Net Bank"],
    ["sbi-shinsei-bank", "SBI新生銀行", "SBI Shinsei Bank"],
    ["aozora-bank", "あおぞら銀行", "Aozora Bank"],
    ["smtb", "三井住友信託銀行", "Sumitomo Mitsui Trust Bank"],
    ["yokohama-bank", "横浜銀行", "Bank of Yokohama"],
    ["chiba-bank", "千葉銀行", "Chiba Bank"],
    ["shizuoka-bank", "静岡銀行", "Shizuoka Bank"],
    ["fukuoka-bank", "福岡銀行", "Bank of Fukuoka"],
    ["nishi-nippon-city-bank", "西日本シティ銀行", "Nishi-Nippon City Bank"],
    ["joyo-bank", "常陽銀行", "Joyo Bank"],
    ["kyoto-bank", "京都銀行", "Bank of Kyoto"],
    ["hiroshima-bank", "広島銀行", "Hiroshima Bank"],
    ["hokuyo-bank", "北洋銀行", "North Pacific Bank"],
    ["77-bank", "七十七銀行", "77 Bank"],
    ["gunma-bank", "群馬銀行", "Gunma Bank"],
    ["ja-bank", "JAバンク", "JA Bank"],
  ],
  other: [
    ["paypay", "PayPay", "PayPay"],
    ["rakuten-pay", "楽天ペイ", "Rakuten Pay"],
    ["d-barai", "d払い", "d Barai"],
    ["au-pay", "au PAY", "au PAY"],
    ["merpay", "メルペイ", "Merpay"],
    ["famipay", "ファミペイ", "FamiPay"],
    ["aeon-pay", "AEON Pay", "AEON Pay"],
    ["rakuten-edy", "楽天Edy", "Rakuten Edy"],
    ["nanaco", "nanaco", "nanaco"],
    ["waon", "WAON", "WAON"],
    ["id", "iD", "iD"],
    ["quicpay", "QUICPay", "QUICPay"],
    ["kyash", "Kyash", "Kyash"],
    ["paypal", "PayPal", "PayPal"],
    ["etc-meisai", "ETC利用照会サービス", "ETC Usage Inquiry Service"],
    ["etc-corporate-card", "ETCコーポレートカード", "ETC Corporate Card"],
    ["etc-personal-card", "ETCパーソナルカード", "ETC Personal Card"],
    ["smart-ex", "スマートEX", "Smart EX"],
    ["express-yoyaku", "エクスプレス予約", "Express Reservation"],
    ["eki-net", "えきねっと", "Eki-net"],
    ["moneyforward-me", "マネーフォワード ME", "Money Forward ME"],
    ["other", "その他のカード・口座", "Another card or account"],
  ],
};

export const CATALOGUE: readonly Issuer[] = SOURCE_TYPES.flatMap((type) =>
  BRANDS[type].map(([id, ja, en]) => ({ id, type, name: { ja, en } })),
);

export const findIssuer = (id: string): Issuer | undefined => CATALOGUE.find((issuer) => issuer.id === id);

const KATAKANA_OFFSET = "ア".charCodeAt(0) - "あ".charCodeAt(0);

const wordsOf = (text: string) =>
  text
    .normalize("NFKC")
    .toLowerCase()
    .replace(/[ぁ-ゖ]/g, (kana) => String.fromCharCode(kana.charCodeAt(0) + KATAKANA_OFFSET))
    .split(/[\s・-]/);

/** Matches either name, whatever the width, case, spacing or kind of kana. */
export function issuerMatches({ id, name }: Issuer, typed: string): boolean {
  const wanted = wordsOf(typed).join("");
  // A match runs over a space only from a word's start, or "suica" would find "Mitsui Card".
  const fits = (word: string, index: number, words: string[]) =>
    word.includes(wanted) || words.slice(index).join("").startsWith(wanted);
  return [id, name.ja, name.en].some((text) => wordsOf(text).some(fits));
}
