import type { ReceiptFields } from "../index";

export type Sample = [name: string, print: string, fields: Partial<ReceiptFields>];

/** Invented receipts in the layouts that tills print. */
export const TILL_RECEIPTS: Sample[] = [
  [
    "a supermarket with tax on top at both rates, a discount and points",
    `#スーパーあおば
     北町店  TEL 045-000-1234
     登録番号 T7000012050002
     2026年 3月 5日(木) 18:02
     ※牛乳                 ¥228
     ※食パン               ¥158
       値引 20%             -32
     洗剤                   ¥398
     小計                   ¥752
     外税8%対象額           ¥354
     外税8%                  ¥28
     外税10%対象額          ¥398
     外税10%                 ¥39
     #合計                  ¥819
     ポイント利用           ¥100
     お支払合計             ¥719
     お預り               ¥1,000
     お釣り                 ¥281
     ポイント残高          1,520
     有効期限 2026年12月31日`,
    {
      date: "2026-03-05",
      amountYen: 819,
      payee: "スーパーあおば 北町店",
      payeeRegNo: "T7000012050002",
      payeePhone: "0450001234",
      taxLines: [
        { rate: 10, grossYen: 437, taxYen: 39 },
        { rate: 8, grossYen: 382, taxYen: 28 },
      ],
    },
  ],
  [
    "a bill whose 合計 is before tax",
    `#酒場 まつかぜ
     2026/06/12 21:40
     生ビール   4         2,400
     お通し     2           800
     合計                 3,200
     消費税                 320
     お会計               3,520
     現金                 3,520`,
    { amountYen: 3520, taxRates: [10], payee: "酒場 まつかぜ" },
  ],
  [
    "a service charge that is no tax rate, and a sum per head",
    `#レストラン ひだまり
     26.04.18 20:15
     コース  2名        ¥16,000
     小計               ¥16,000
     サービス料 8%       ¥1,280
     #合計              ¥17,280
     (内消費税 10%       ¥1,570)
     お一人様            ¥8,640`,
    { amountYen: 17280, taxRates: [10], date: "2026-04-18" },
  ],
  [
    "half-width kana from an old register",
    `ﾐﾄﾞﾘ ﾌﾞﾝｸﾞﾃﾝ
     26-02-09 10:31
     ﾌﾞﾓﾝ01              *500
     ﾌﾞﾓﾝ02              *600
     10%ﾀｲｼｮｳ          *1,100
     ｳﾁｾﾞｲ               *100
     ｺﾞｳｹｲ             *1,100
     ｱｽﾞｶﾘ             *2,000
     ｵﾂﾘ                 *900`,
    { amountYen: 1100, taxRates: [10], date: "2026-02-09" },
  ],
  [
    "a legend and an empty row for the rate that was not used",
    `#ブックス栞
     2026年7月1日 12:00
     書籍                ¥1,650
     合計                ¥1,650
     (8%対象 ¥0  消費税 ¥0)
     (10%対象 ¥1,650  消費税 ¥150)
     ※印は軽減税率(8%)適用商品です`,
    { amountYen: 1650, taxRates: [10] },
  ],
  [
    "tax in a table",
    `#こむぎ工房
     2026-05-20 08:11
     合計                ¥1,190
     税率     対象額     消費税
     8%         ¥640        ¥47
     10%        ¥550        ¥50
     PayPay              ¥1,190`,
    {
      amountYen: 1190,
      taxLines: [
        { rate: 10, grossYen: 550, taxYen: 50 },
        { rate: 8, grossYen: 640, taxYen: 47 },
      ],
    },
  ],
  [
    "part paid by card, with its slip and a coupon below",
    `#ドラッグひかり
     2026年8月3日(月) 9:15
     かぜ薬              ¥1,980
     目薬                  ¥770
     小計                ¥2,750
     合計                ¥2,750
     (10%対象 ¥2,750 内税 ¥250)
     商品券              ¥1,000
     クレジット          ¥1,750
     クレジット売上票
     カード会社 株式会社みなもカード
     合計金額            ¥1,750
     次回 500円引きクーポン
     2026年8月10日(月)~8月31日(月)`,
    { amountYen: 2750, date: "2026-08-03", payee: "ドラッグひかり" },
  ],
  [
    "a discount after the first 合計",
    `#洋品のつるや
     2026/09/09 15:00
     シャツ              ¥5,500
     合計                ¥5,500
     会員割引             -¥550
     合計                ¥4,950
     (内消費税等 10%       ¥450)`,
    { amountYen: 4950, taxRates: [10] },
  ],
  [
    "a total on the line below its label",
    `#喫茶 こもれび
     2026年1月15日
     ブレンド              ¥550
     ケーキ                ¥600
     合   計
     #                   ¥1,150
     お預り
                         ¥2,000
     お釣り
                           ¥850`,
    { amountYen: 1150 },
  ],
  [
    "a post office, with stamps exempt",
    `領収書
                              様
     [販売]
     110円普通切手  10枚  ¥1,100
     [証紙切手引受]
     第一種定形外   1通     ¥440
     課税計(10%)            ¥440
     (内消費税等(10%)        ¥40)
     非課税計             ¥1,100
     #合計                ¥1,540
     お預り金額           ¥2,000
     おつり                 ¥460
     日本郵便株式会社
     取扱日時:2026年 2月 2日 11:20`,
    {
      amountYen: 1540,
      payee: "日本郵便株式会社",
      taxRates: [10],
      taxLines: [
        { rate: 10, grossYen: 440, taxYen: 40 },
        { rate: 0, grossYen: 1100, taxYen: 0 },
      ],
    },
  ],
  [
    "a tenant of a mall, under a slogan",
    `毎日の暮らしに花を
     #フラワー凪
     イオンモール青波店
     TEL 078-000-5555
     2026年10月10日(土)
     花束                ¥3,300
     合計                ¥3,300
     WAON支払            ¥3,300
     WAON残高           ¥12,040`,
    { amountYen: 3300, payee: "フラワー凪 イオンモール青波店" },
  ],
  [
    "a card slip alone",
    `クレジットカード売上票
     加盟店名  トラットリア ソーレ
     TEL 03-0000-7777
     端末番号  12345-678-90123
     ご利用日  26/11/20 21:03:10
     有効期限  12/28
     承認番号  0123456
     金額               ¥12,800
     合計金額           ¥12,800`,
    { amountYen: 12800, date: "2026-11-20", payee: "トラットリア ソーレ", payeeRegNo: null },
  ],
];
