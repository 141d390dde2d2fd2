import { addToDay } from "@expense/domain/dates";
import { formatYen } from "@expense/domain/money";
import { grossOf } from "@expense/domain/tax";

import { Roll, TALL, WIDE } from "../roll";
import { priceOf, taxLinesOf, type Item, type Pricing } from "../sale";
import { inventSeller } from "../seller";
import type { Inventor } from "../sheet";
import { clockTime, dateSpellings, tillDate } from "../wording";

const FOOD = ["手巻おにぎり 鮭", "緑茶 600ml", "ﾐｯｸｽｻﾝﾄﾞ", "ﾎｯﾄｺｰﾋｰ R", "幕の内弁当", "のど飴", "ミネラルウォーター"];
const GOODS = ["ボールペン 黒", "A4クリアファイル", "単3乾電池 4本", "ｺﾋﾟｰ用紙 A4", "封筒 長形3号"];
const DISHES = ["日替り定食", "刺身盛合せ", "天ぷらそば", "季節のサラダ", "だし巻き玉子", "ウーロン茶", "生ビール"];

export const convenience: Inventor = (dice, day) => {
  const seller = inventSeller(dice, ["*マート", "*ストア"]);
  const pricing = dice.pick<Pricing>(["inclusive", "exclusive"]);
  const items: Item[] = [
    ...dice.some(FOOD, dice.int(1, 4)).map((name) => ({ name, yen: dice.int(108, 420), rate: 8 })),
    ...dice.some(GOODS, dice.int(0, 2)).map((name) => ({ name, yen: dice.int(130, 680), rate: 10 })),
  ];
  const taxLines = taxLinesOf(items, pricing);
  const roll = new Roll(dice).logo(seller.name).centred(seller.branch).contact(seller).gap();
  roll.row(`${tillDate(dice, day)} ${clockTime(dice, 7, 22)}`).row(`レジ#${dice.int(1, 3)}`, `責No.${dice.digits(3)}`);
  roll.gap().centred("領 収 書", WIDE).gap();
  for (const { name, yen, rate } of items) roll.row(name, `${formatYen(yen)}${rate === 8 ? "軽" : "  "}`);
  roll.rule();
  if (pricing === "exclusive") {
    for (const { rate, grossYen, taxYen } of taxLines) {
      roll.row(`小計(税抜${rate}%)`, formatYen(grossYen - taxYen)).row(`  消費税等(${rate}%)`, formatYen(taxYen));
    }
  }
  roll.row("合 計", formatYen(grossOf(taxLines)), WIDE).taxRows(taxLines);
  roll.payment(grossOf(taxLines)).gap().row("「軽」は軽減税率対象商品です");
  if (dice.chance(0.4)) {
    roll.rule().centred("コーヒー 30円引クーポン");
    roll.centred(`有効期限 ${dateSpellings(addToDay(day, 14, "day")).plain}`);
  }
  return { sheet: roll.barcode().tearOff(), seller, taxLines };
};

export const restaurant: Inventor = (dice, day) => {
  const seller = inventSeller(dice, ["*食堂", "和食処 *", "ダイニング*"]);
  const pricing = dice.pick<Pricing>(["inclusive", "inclusive", "exclusive"]);
  const guests = dice.int(1, 4);
  const items = dice.some(DISHES, dice.int(2, 5)).map((dish) => {
    const count = dice.int(1, guests);
    return { name: `${dish} x${count}`, yen: count * dice.int(45, 130) * 10, rate: 10 };
  });
  const taxLines = taxLinesOf(items, pricing);
  const total = grossOf(taxLines);
  const roll = new Roll(dice).logo(seller.name).contact(seller).gap().centred("ご来店ありがとうございます").gap();
  roll.row(`${tillDate(dice, day)} ${clockTime(dice, 11, 22)}`).row(`テーブル ${dice.int(1, 18)}`, `${guests}名`);
  roll.rule();
  for (const { name, yen } of items) roll.row(name, formatYen(yen));
  roll.rule().row("小計", formatYen(priceOf(items)));
  if (pricing === "exclusive") roll.row("外税 10%", formatYen(total - priceOf(items)));
  roll.row(dice.pick(["合計", "お会計"]), formatYen(total), dice.pick([WIDE, TALL]));
  roll
    .taxRows(taxLines)
    .payment(total)
    .gap()
    .row("", `伝票No.${dice.digits(6)}`);
  return { sheet: roll.tearOff(), seller, taxLines };
};
