/**
 * National and large regional chains. Commas part the chains, and bars part the ways one of them prints its name.
 * The list only corrects and favours a name that was read: a shop that is not on it is read like any other.
 */
const BY_TRADE = {
  convenience: `セブン-イレブン|7-ELEVEN|SEVEN-ELEVEN,FamilyMart|ファミリーマート,LAWSON|ローソン|NATURAL LAWSON|ナチュラルローソン|LAWSON STORE 100|ローソンストア100,
    MINISTOP|ミニストップ,デイリーヤマザキ|Daily YAMAZAKI,Seicomart|セイコーマート,NewDays|ニューデイズ,KIOSK|キヨスク,Bellmart|ベルマート,ポプラ,サークルK,サンクス,スリーエフ`,
  supermarkets: `AEON|イオン|イオンスタイル,マックスバリュ|MaxValu,まいばすけっと,ザ・ビッグ,イトーヨーカドー|Ito Yokado,SEIYU|西友,ライフ,マルエツ|maruetsu,ダイエー|daiei,
    サミット|サミットストア,ヤオコー|YAOKO,オーケー,業務スーパー,成城石井,いなげや,東急ストア,京王ストア,東武ストア,コープ,ヨークベニマル,ヨークマート,ベイシア,ベルク,カスミ,ロピア,
    バロー|valor,アピタ,ピアゴ,平和堂,万代,イズミヤ,関西スーパー,オークワ,ゆめタウン,マルナカ,サンリブ,サンエー,TRIAL|トライアル,COSTCO|コストコ,紀ノ国屋,
    KALDI COFFEE FARM|カルディコーヒーファーム,肉のハナマサ,コモディイイダ,オオゼキ,ハローズ,ピーコックストア,
    ヤマナカ,マルハチ,マミーマート,ユーコープ,コープさっぽろ,リウボウ,タウンプラザかねひで,ミスターマックス,クイーンズ伊勢丹,阪急オアシス,ザ・ガーデン自由が丘,北野エース`,
  drugstores: `マツモトキヨシ|Matsumoto Kiyoshi,ウエルシア|welcia,ツルハドラッグ,サンドラッグ,スギ薬局|スギドラッグ,ココカラファイン,ドラッグストアコスモス|ディスカウントドラッグコスモス,
    クリエイトSD,クスリのアオキ,カワチ薬品,トモズ|Tomod's,ダイコクドラッグ,キリン堂,セイムス,サツドラ,ドラッグストアモリ,ゲンキー,V・drug,コクミンドラッグ,くすりの福太郎,アイン薬局,日本調剤`,
  shops: `DAISO|ダイソー,Seria|セリア,Can Do|キャンドゥ,3COINS,ドン・キホーテ|MEGAドン・キホーテ,無印良品|MUJI,UNIQLO|ユニクロ,ジーユー,しまむら,ワークマン,洋服の青山,AOKI,ABC-MART,
    ニトリ|NITORI,IKEA,LOFT|ロフト,ハンズ|東急ハンズ|HANDS,CAINZ|カインズ,コーナン,コメリ,DCM,ビバホーム,ナフコ,ジョイフル本田,ケーヨーデイツー,島忠,西松屋,
    ヨドバシカメラ,ビックカメラ|BIC CAMERA,ヤマダデンキ|ヤマダ電機,ケーズデンキ,EDION|エディオン,Joshin|上新電機,ノジマ|Nojima,コジマ,ソフマップ,カメラのキタムラ,オートバックス,イエローハット,
    紀伊國屋書店,丸善,ジュンク堂書店,有隣堂,三省堂書店,くまざわ書店,未来屋書店,文教堂,TSUTAYA|蔦屋書店,BOOKOFF|ブックオフ,伊東屋,アニメイト,キンコーズ|kinko's,
    シャトレーゼ,不二家,銀座コージーコーナー,崎陽軒`,
  departmentStores: `高島屋|Takashimaya,三越,伊勢丹|ISETAN,大丸,松坂屋,そごう,阪急百貨店,阪神百貨店,近鉄百貨店,東急百貨店,小田急百貨店,京王百貨店,東武百貨店`,
  cafes: `STARBUCKS|スターバックス コーヒー|スターバックス,DOUTOR|ドトールコーヒーショップ|ドトールコーヒー,TULLY'S COFFEE|タリーズコーヒー,コメダ珈琲店,サンマルクカフェ,EXCELSIOR CAFFE|エクセルシオール カフェ,
    カフェ・ベローチェ|VELOCE,PRONTO|プロント,星乃珈琲店,上島珈琲店,珈琲館,喫茶室ルノアール,カフェ・ド・クリエ,ヴィ・ド・フランス|VIE DE FRANCE,mister Donut|ミスタードーナツ,サーティワンアイスクリーム,Gong cha|ゴンチャ`,
  restaurants: `マクドナルド|McDonald's,モスバーガー|MOS BURGER,ケンタッキーフライドチキン|KFC,ロッテリア|LOTTERIA,バーガーキング|BURGER KING,フレッシュネスバーガー,SUBWAY|サブウェイ,ドミノ・ピザ,ピザーラ,
    吉野家|YOSHINOYA,すき家|SUKIYA,松屋,松のや,なか卯,かつや,天丼てんや,やよい軒,大戸屋,CoCo壱番屋|カレーハウスCoCo壱番屋,ほっともっと|Hotto Motto,ほっかほっか亭,オリジン弁当|キッチンオリジン,
    ガスト,バーミヤン,ジョナサン,しゃぶ葉,サイゼリヤ|Saizeriya,デニーズ|Denny's,ロイヤルホスト|Royal Host,ココス|COCO'S,ジョイフル|Joyfull,びっくりドンキー,ジョリーパスタ,和食さと,いきなり!ステーキ,とんかつ和幸,
    スシロー,くら寿司,はま寿司,かっぱ寿司,すしざんまい,丸亀製麺,はなまるうどん,名代富士そば,ゆで太郎,餃子の王将,大阪王将,日高屋,幸楽苑,リンガーハット,一蘭,一風堂,天下一品,丸源ラーメン,築地銀だこ,
    鳥貴族,磯丸水産,魚民,白木屋,笑笑,和民,庄や,はなの舞,串カツ田中,牛角,焼肉きんぐ,叙々苑,ビッグエコー,快活CLUB,TOHOシネマズ,
    ステーキガスト,華屋与兵衛,ビッグボーイ,ブロンコビリー,ペッパーランチ,カプリチョーザ,洋麺屋五右衛門,鎌倉パスタ,木曽路,がってん寿司,しゃぶしゃぶ温野菜,安楽亭,山田うどん,資さんうどん,小諸そば,
    らあめん花月嵐,来来亭,山岡家,スガキヤ,ぎょうざの満洲,世界の山ちゃん,塚田農場,養老乃瀧,つぼ八,さくら水産,ファーストキッチン,スープストックトーキョー|Soup Stock Tokyo,カラオケ館,カラオケまねきねこ`,
  transport: `東日本旅客鉄道株式会社|JR東日本,東海旅客鉄道株式会社|JR東海,西日本旅客鉄道株式会社|JR西日本,北海道旅客鉄道株式会社|JR北海道,九州旅客鉄道株式会社|JR九州,四国旅客鉄道株式会社|JR四国,
    東京地下鉄株式会社|東京メトロ,東京都交通局,東急電鉄株式会社,小田急電鉄株式会社,京王電鉄株式会社,西武鉄道株式会社,東武鉄道株式会社,京成電鉄株式会社,京浜急行電鉄株式会社|京急電鉄,相模鉄道株式会社,
    首都圏新都市鉄道株式会社|つくばエクスプレス,東京モノレール株式会社,東京臨海高速鉄道株式会社,ゆりかもめ,横浜市交通局,名古屋鉄道株式会社,名古屋市交通局,近畿日本鉄道株式会社,阪急電鉄株式会社,阪神電気鉄道株式会社,
    京阪電気鉄道株式会社,南海電気鉄道株式会社,大阪市高速電気軌道株式会社|Osaka Metro,京都市交通局,神戸市交通局,西日本鉄道株式会社,福岡市交通局,札幌市交通局,仙台市交通局,
    全日本空輸株式会社,日本航空株式会社,スカイマーク株式会社,Peach Aviation,ジェットスター・ジャパン,東京空港交通株式会社,日本交通,国際自動車,大和自動車交通,帝都自動車交通,第一交通,MKタクシー,日の丸リムジン,グリーンキャブ,
    NEXCO東日本|東日本高速道路株式会社,NEXCO中日本|中日本高速道路株式会社,NEXCO西日本|西日本高速道路株式会社,首都高速道路株式会社,阪神高速道路株式会社,名古屋高速道路公社,本州四国連絡高速道路株式会社`,
  motoring: `ENEOS|エネオス,apollostation|出光,コスモ石油|COSMO,昭和シェル石油,キグナス石油,SOLATO,宇佐美,タイムズ|タイムズ24株式会社|Times,三井のリパーク,NPC24H,名鉄協商パーキング,ナビパーク,パラカ,エコロパーク,
    トヨタレンタカー|トヨタレンタリース,ニッポンレンタカー,オリックスレンタカー,日産レンタカー`,
  lodging: `東横INN|東横イン,アパホテル|APA HOTEL,ホテルルートイン,ドーミーイン|dormy inn,スーパーホテル,コンフォートホテル,ダイワロイネットホテル,リッチモンドホテル,三井ガーデンホテル,相鉄フレッサイン,
    ワシントンホテル,ホテルマイステイズ,東急ステイ,ホテルメッツ,ヴィアイン,ホテルサンルート,ホテルリブマックス,ホテル法華クラブ,東急REIホテル,ベッセルホテル,カンデオホテルズ,ホテルモントレ,西鉄イン,名鉄イン`,
  services: `日本郵便株式会社,ヤマト運輸株式会社,佐川急便株式会社,Amazon.co.jp|アマゾンジャパン合同会社,アスクル株式会社,株式会社MonotaRO`,
};

/**
 * `everyday` chains issue so many of all receipts that a poor likeness to their logo is still likely to be them. A
 * chain that `hasTenants` is often named as the place where another shop stands.
 */
export const CHAINS = Object.entries(BY_TRADE).flatMap(([trade, chains]) =>
  chains.split(",").map((chain) => ({
    names: chain.trim().split("|"),
    everyday: trade === "convenience",
    hasTenants: trade === "departmentStores",
  })),
);

/** Where the name is only a logo, the chain's own goods, address on the web or set phrases still tell it. */
export const NAME_BY_HALLMARK: readonly [RegExp, string][] = [
  [/セブンプレミアム|セブンカフェ|^7プレミアム|sej\.co|買上明細は上記/, "セブン-イレブン"],
  [/ファミマ|ファミチキ|ファミペイ(?!.*\d)|family\.co\.jp/, "FamilyMart"],
  [/からあげクン|マチカフェ|lawson\.(?:co\.)?jp|ローソンアプリ/, "LAWSON"],
  [/starbucks\.co/, "STARBUCKS"],
  [/mcdonalds\.co|マックフライ/, "マクドナルド"],
];

/** A railway's slip may name it only within the small print. */
export const RAILWAY_COMPANY = /(?:[東西]日本|東海|北海道|九州|四国)旅客/;

/** Carriers print their name small, over a security pattern. Their registration numbers are public, and read better. */
export const NAME_BY_REGISTRATION: Readonly<Record<string, string>> = {
  T9011001029597: "東日本旅客鉄道株式会社",
  T3180001031569: "東海旅客鉄道株式会社",
  T1120001059675: "西日本旅客鉄道株式会社",
  T4430001022657: "北海道旅客鉄道株式会社",
  T6290001012621: "九州旅客鉄道株式会社",
  T4010501022810: "東京地下鉄株式会社",
  T1010001112577: "日本郵便株式会社",
};
