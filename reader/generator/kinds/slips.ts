import { formatYen } from "@expense/domain/money";
import { includedTax, singleRateLines } from "@expense/domain/tax";

import { inventSeller, inventTowns } from "../seller";
import type { Block, Inventor, Text } from "../sheet";
import { dateSpellings, inventBuyer } from "../wording";

export const rail: Inventor = (dice, day) => {
  const seller = inventSeller(dice, ["*鉄道株式会社", "*電鉄株式会社"]);
  const fare = dice.int(48, 1480) * 10;
  const till = { face: "till", size: 24 } as const;
  const texts: Text[] = [
    { ...till, text: "領 収 書", x: 340, y: 62, size: 32, stretch: 1.5, align: "center" },
    { ...till, text: "様", x: 600, y: 108 },
    { ...till, text: `利用日付 ${dateSpellings(day).ticket}`, x: 44, y: 156 },
    { ...till, text: "金額", x: 44, y: 216 },
    { ...till, text: formatYen(fare), x: 130, y: 218, size: 42, stretch: 1.4 },
    { ...till, text: "(消費税等込み)", x: 450, y: 216 },
    { ...till, text: "購入内容 乗車券類  税率10%", x: 44, y: 264 },
    { ...till, text: "上記金額確かに領収いたしました", x: 44, y: 300 },
    { ...till, text: seller.name, x: 44, y: 356, size: 28 },
    { ...till, text: `登録番号 ${seller.regNo}`, x: 44, y: 392 },
    { ...till, text: `${inventTowns(dice, 1).join()}駅 ${dice.digits(3)}発行  ${dice.digits(5)}-01`, x: 44, y: 428 },
  ];
  const blocks = [{ x: 300, y: 116, width: 330, height: 2 }];
  return {
    sheet: { width: 680, height: 460, paper: "ticket", texts, blocks },
    seller,
    taxLines: singleRateLines(fare, 10),
  };
};

export const handwritten: Inventor = (dice, day) => {
  const seller = inventSeller(dice, ["*生花店", "有限会社*商店", "割烹 *"]);
  const total = dice.int(15, 280) * 110;
  const tax = includedTax(total, 10);
  const print = { face: "print", size: 22 } as const;
  const hand = { face: "hand", size: 36 } as const;
  const { era, plain } = dateSpellings(day);
  const texts: Text[] = [
    { face: "bold", text: "領 収 証", x: 60, y: 92, size: 48 },
    { ...hand, text: dice.pick([era, plain]), x: 1040, y: 84, align: "right" },
    { ...hand, text: inventBuyer(dice), x: 300, y: 160 },
    { ...print, text: "様", x: 730, y: 162, size: 30 },
    { ...print, text: "金額", x: 170, y: 260, size: 28 },
    { ...hand, text: `${formatYen(total)}-`, x: 380, y: 274, size: 72 },
    { ...print, text: "但し", x: 170, y: 352 },
    { ...hand, text: dice.pick(["お品代として", "ご飲食代として"]), x: 250, y: 352 },
    { ...print, text: "上記正に領収いたしました", x: 170, y: 400 },
    { ...print, text: "税抜金額", x: 70, y: 490 },
    { ...hand, text: formatYen(total - tax), x: 450, y: 490, align: "right" },
    { ...print, text: "消費税額等(10%)", x: 70, y: 550 },
    { ...hand, text: formatYen(tax), x: 450, y: 550, align: "right" },
    { face: "bold", text: seller.name, x: 620, y: 470, size: 36 },
    { ...print, text: seller.address, x: 620, y: 508 },
    { ...print, text: `TEL ${seller.phone}`, x: 620, y: 540 },
    { ...print, text: `登録番号 ${seller.regNo}`, x: 620, y: 572 },
  ];
  const rule = (x: number, y: number, width: number): Block => ({ x, y, width, height: 2, colour: "#5c8a74" });
  const blocks = [
    { x: 150, y: 200, width: 800, height: 96, colour: "#dcebe0" },
    ...[rule(280, 174, 490), rule(160, 364, 600), rule(60, 502, 400), rule(60, 562, 400)],
  ];
  return {
    sheet: { width: 1100, height: 630, paper: "plain", texts, blocks },
    seller,
    taxLines: singleRateLines(total, 10),
  };
};
