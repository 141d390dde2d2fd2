import { addToDay, type Day } from "@expense/domain/dates";
import { formatYen } from "@expense/domain/money";
import { grossOf } from "@expense/domain/tax";

import type { Dice } from "../dice";
import { priceOf, taxLinesOf, type Item, type Pricing } from "../sale";
import { inventSeller, type Seller } from "../seller";
import type { Block, Invention, Inventor, Text } from "../sheet";
import { dateSpellings, inventBuyer } from "../wording";

const LEFT = 90;
const RIGHT = 1070;
const TABLE_TOP = 620;
const ROW_HEIGHT = 58;
const SUPPLIES = ["コピー用紙 A4 2500枚", "トナーカートリッジ", "ワイヤレスマウス", "USBケーブル 2m", "名刺印刷 100枚"];

type Statement = { seller: Seller; items: Item[]; pricing: Pricing; note: string };

/** An A5 page: who paid whom, the total, then a table. */
function statement(dice: Dice, day: Day, { seller, items, pricing, note }: Statement): Invention {
  const taxLines = taxLinesOf(items, pricing);
  const total = grossOf(taxLines);
  const rows: [string, number][] = [
    ...items.map(({ name, yen }): [string, number] => [name, yen]),
    ["小計", priceOf(items)],
    ...taxLines.flatMap(({ rate, grossYen, taxYen }): [string, number][] =>
      pricing === "exclusive"
        ? [[`消費税(${rate}%)`, taxYen]]
        : [
            [`${rate}%対象`, grossYen],
            ["内消費税", taxYen],
          ],
    ),
    ["合計", total],
  ];
  const left = { face: "print", size: 26, x: LEFT } as const;
  const right = { ...left, x: RIGHT, align: "right" } as const;
  const baseline = (row: number) => TABLE_TOP + (row + 1) * ROW_HEIGHT - 19;
  const texts: Text[] = [
    { face: "bold", text: "領 収 書", x: (LEFT + RIGHT) / 2, y: 150, size: 56, align: "center" },
    { ...right, text: `No. ${dice.digits(8)}`, y: 220 },
    { ...right, text: `発行日 ${dateSpellings(day).plain}`, y: 260 },
    { ...left, text: `${inventBuyer(dice)} 様`, y: 320, size: 34 },
    { ...right, text: seller.name, y: 380, size: 34, face: "bold" },
    { ...right, text: seller.address, y: 422, size: 22 },
    { ...right, text: `TEL ${seller.phone}`, y: 456, size: 22 },
    { ...right, text: `登録番号 ${seller.regNo}`, y: 490, size: 22 },
    { ...left, text: "領収金額", y: 450 },
    { face: "bold", text: formatYen(total), x: 240, y: 452, size: 50 },
    { ...left, text: "上記の金額を領収いたしました。", y: 520, size: 22 },
    { ...left, text: note, y: 590, size: 22 },
    { ...left, text: "内容", x: LEFT + 16, y: baseline(0) },
    { ...right, text: "金額", x: RIGHT - 16, y: baseline(0) },
    ...rows.flatMap(([name, yen], index) => [
      { ...left, text: name, x: index < items.length ? LEFT + 16 : 620, y: baseline(index + 1) },
      { ...right, text: formatYen(yen), x: RIGHT - 16, y: baseline(index + 1) },
    ]),
  ];
  const band = { x: LEFT, width: RIGHT - LEFT };
  const blocks: Block[] = [
    { x: LEFT, y: 472, width: 440, height: 3 },
    { ...band, y: TABLE_TOP, height: ROW_HEIGHT, colour: "#e4e8ee" },
    ...rows.map((_, index) => ({ ...band, y: TABLE_TOP + (index + 2) * ROW_HEIGHT, height: 1, colour: "#8a8f98" })),
  ];
  return { sheet: { width: 1165, height: 1654, paper: "plain", texts, blocks }, seller, taxLines };
}

export const hotel: Inventor = (dice, day) => {
  const nights = dice.int(1, 3);
  const items = [
    { name: `ご宿泊料 シングル ${nights}泊`, yen: nights * dice.int(78, 145) * 100, rate: 10 },
    { name: `ご朝食 ${nights}回`, yen: nights * 1320, rate: 10 },
  ];
  const note = `ご到着 ${dateSpellings(addToDay(day, -nights, "day")).slashes}  お部屋番号 ${dice.int(3, 9)}0${dice.int(1, 9)}`;
  return statement(dice, day, {
    seller: inventSeller(dice, ["ホテル*", "*ホテル"]),
    items,
    pricing: "inclusive",
    note,
  });
};

export const onlineOrder: Inventor = (dice, day) => {
  const items = dice.some(SUPPLIES, dice.int(1, 4)).map((name) => ({ name, yen: dice.int(60, 780) * 10, rate: 10 }));
  if (dice.chance(0.4)) items.push({ name: "緑茶 24本 (軽減税率)", yen: dice.int(180, 260) * 10, rate: 8 });
  const seller = inventSeller(dice, ["株式会社*オフィス", "*通販株式会社"]);
  return statement(dice, day, { seller, items, pricing: "exclusive", note: "お支払方法 クレジットカード" });
};
