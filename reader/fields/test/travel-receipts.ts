import type { Sample } from "./till-receipts";

/** Invented receipts from the road, and forms filled in by hand or online. */
export const TRAVEL_RECEIPTS: Sample[] = [
  [
    "a taxi with a pick-up charge and a toll",
    `#領 収 書
     No.0123
     日付 '26年04月07日
     車番 001234      0000
     基本運賃        ¥3,100円
     迎車料金          ¥400円
     運賃料金計      ¥3,500円
     通行料他          ¥930円
     #合計           ¥4,430円
     (内消費税等       ¥402円)
     消費税率 10%
     上記の通り領収致しました
     毎度ご乗車ありがとうございます。
     お忘れ物は当社へ
     かもめ交通株式会社
     TEL 03-0000-1111
     ご要望は(公財)東京タクシーセンター
     TEL 03-0000-2222`,
    { amountYen: 4430, date: "2026-04-07", payee: "かもめ交通株式会社", taxRates: [10], payeePhone: "0300001111" },
  ],
  [
    "an owner-driver's taxi",
    `領収書
     2026年05月30日 23:41
     メーター運賃     1,300円
     遠距離割引           0円
     合計             1,300円
     現金支払         1,300円
     適用税率 10%
     (個人)ささきタクシー
     登録番号:
     T7000012050002
     お問い合わせは みやこ個人タクシー協同組合`,
    { amountYen: 1300, payee: "(個人)ささきタクシー", payeeRegNo: "T7000012050002", taxRates: [10] },
  ],
  [
    "a railway's ticket machine",
    `#領 収 書
     Receipt            やまびこ商事 様
     領収年月日  2026.-8.-6
     金 額  ¥14,170 (消費税等込み)  税10%
     〔クレジット扱い〕
     購入商品  JR乗車券類       印紙税申告納
     (40123 2枚)                付につき名古屋中村
     東海旅客鉄道株式会社       税務署承認済
     三河駅MV8発行  50124-01`,
    { amountYen: 14170, date: "2026-08-06", payee: "東海旅客鉄道株式会社", taxRates: [10] },
  ],
  [
    "a fare card top-up",
    `領収書
     ご利用日付  2026年03月02日
     時刻  08時12分
     カード番号: PB00********1234
     取引内容:チャージ  金3000円
     チャージ後残額  3,412円
     伝票番号:01234
     あさひ電鉄株式会社
     桜台駅 券A01発行`,
    { amountYen: 3000, payee: "あさひ電鉄株式会社", taxRates: [] },
  ],
  [
    "a ticket with a bare price",
    `しおかぜ鉄道  乗車券
     2026.-4.12
     #港町 → 320円区間
     発売当日限り有効  下車前途無効`,
    { amountYen: 320, date: "2026-04-12" },
  ],
  [
    "a toll gate",
    `ご利用ありがとうございます。
     #NEXCO中日本
     領 収 書
     料金所  青波
     お問い合わせは 0120-000-000
     26年 7月14日 9時 5分
     車種 普通
     #通行料金  ¥2,480-
     (現金)
     通行料金の消費税率は10%です
     中日本高速道路株式会社
     取扱番号 201-00120345-00`,
    { amountYen: 2480, date: "2026-07-14", payee: "NEXCO中日本", taxRates: [10] },
  ],
  [
    "coin parking overnight",
    `みなとパーク 本町第2
     TEL 0120-000-111
     領収証
     精算機 #01  精算No.000123
     車室番号  7
     入庫時刻  2026年 9月 1日(火) 21:10
     精算時刻  2026年 9月 2日(水) 08:30
     駐車時間  11:20
     駐車料金  A料金    1,800円
     割引                 200円
     現金領収額         1,600円
     お預り             2,000円
     お釣り               400円
     (内税10% 145円)`,
    { amountYen: 1600, date: "2026-09-02", payee: "みなとパーク 本町第2", taxRates: [10] },
  ],
  [
    "diesel, whose own tax is outside the consumption tax",
    `納品書(領収書)
     はやて石油株式会社
     セルフ青波SS
     TEL 052-000-3333
     2026/02/14(土) 07:45
     軽油  P-3  40.00L  @150.0  ¥6,000
     (内軽油税 @32.1       ¥1,284)
     #合計                 ¥6,000
     (10%対象              ¥4,716)
     (内消費税等             ¥428)
     1万円 ¥4,000  7千円 ¥1,000`,
    {
      amountYen: 6000,
      taxRates: [10],
      taxLines: [
        { rate: 10, grossYen: 4716, taxYen: 428 },
        { rate: 0, grossYen: 1284, taxYen: 0 },
      ],
    },
  ],
  [
    "a hotel bill that was paid in full",
    `#請求明細書 兼 領収書
     お名前  株式会社やまびこ商事  様
     ご到着 2026/10/05    ご出発 2026/10/07
     発行日 2026/10/07
     10/05  ご宿泊代            11,000
     10/06  ご宿泊代            11,000
     10/06  入湯税                 300
     ご利用金額    ご入金額    ご請求額
     ¥22,300       ¥22,300           ¥0
     10%対象 ¥22,000 (消費税 ¥2,000)
     ホテル月見野
     〒000-0001 青波県月見市本町1-2-3`,
    { amountYen: 22300, date: "2026-10-07", payee: "ホテル月見野", taxRates: [10] },
  ],
  [
    "a form filled in by hand",
    `#領 収 証        No.12
     (株)やまびこ商事  様     令和8年 6月 3日
     #★ ¥12,000-
     但 お食事代として
     上記正に領収いたしました
     内訳
     税抜金額  10,910         割烹 いそ浜
     消費税額等(10%)  1,090   青波市港町4-5-6
     コクヨ ウケ-55           TEL 0460-00-1234`,
    { amountYen: 12000, date: "2026-06-03", payee: "割烹 いそ浜", taxRates: [10] },
  ],
  [
    "a sum in formal numerals, and a year without its era",
    `#領収証
     上様
     #金 壱萬弐千五百円也
     但し 会費として
     8年 4月 1日 上記正に領収いたしました
     青波商工会
     青波市中央1丁目1番1号`,
    { amountYen: 12500, date: "2026-04-01", payee: "青波商工会" },
  ],
  [
    "an online order, reprinted later",
    `#領収書
     再発行日: 2026年12月20日
     注文日: 2026年11月28日
     株式会社やまびこ商事
     経理部 山田 様
     商品の小計:          ¥4,980
     配送料・手数料:        ¥500
     注文合計:            ¥5,480
     ご請求額:            ¥5,480
     販売: そよかぜ通販合同会社
     登録番号 T7-0000-1205-0002`,
    { amountYen: 5480, date: "2026-11-28", payee: "そよかぜ通販合同会社", payeeRegNo: "T7000012050002" },
  ],
  [
    "an invoice in English, in yen",
    `#Receipt
     Nimbus Tools Inc.
     Date paid  March 4, 2026
     Subtotal            ¥3,000
     JCT (10%)             ¥300
     Total               ¥3,300
     Amount paid         ¥3,300`,
    { amountYen: 3300, date: "2026-03-04", payee: "Nimbus Tools Inc.", taxRates: [10], warnings: [] },
  ],
];
