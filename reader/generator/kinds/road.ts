import { formatYen } from "@expense/domain/money";
import { singleRateLines } from "@expense/domain/tax";

import { Roll, TALL, WIDE } from "../roll";
import { inventSeller, inventTowns } from "../seller";
import type { Inventor } from "../sheet";
import { clockTime, dateSpellings, inYen, tillDate } from "../wording";

export const taxi: Inventor = (dice, day) => {
  const seller = inventSeller(dice, ["*交通株式会社", "*タクシー株式会社"]);
  const fare = dice.int(7, 68) * 100;
  const pickUp = dice.pick([0, 0, 300, 500]);
  const roll = new Roll(dice).centred("領 収 書", WIDE).gap();
  roll
    .row(`日付 ${dateSpellings(day).zeros}`, clockTime(dice, 6, 23))
    .row(`車番 ${dice.digits(4)}`)
    .gap();
  roll.row("基本運賃", inYen(fare));
  if (pickUp) roll.row("迎車料金", inYen(pickUp));
  roll
    .row("合計", inYen(fare + pickUp), WIDE)
    .row("消費税率 10%")
    .gap();
  roll.row("上記の通り領収いたしました").row("ご乗車ありがとうございます").gap();
  roll.centred(seller.name, TALL).contact(seller);
  return { sheet: roll.tearOff(), seller, taxLines: singleRateLines(fare + pickUp, 10) };
};

export const parking: Inventor = (dice, day) => {
  const seller = inventSeller(dice, ["*パーキング", "*パーク"]);
  const fee = dice.int(2, 12) * 220;
  const taxLines = singleRateLines(fee, 10);
  const date = dateSpellings(day).slashes;
  const roll = new Roll(dice).logo(seller.name).centred(`${inventTowns(dice, 1).join()}第${dice.int(1, 9)}駐車場`);
  roll
    .contact(seller)
    .gap()
    .centred("領収証", WIDE)
    .gap()
    .row("車室番号", `No.${dice.int(1, 24)}`);
  roll
    .row("入庫", `${date} ${clockTime(dice, 8, 12)}`)
    .row("精算", `${date} ${clockTime(dice, 13, 19)}`)
    .rule();
  roll.row("駐車料金", formatYen(fee), TALL).taxRows(taxLines).payment(fee);
  return { sheet: roll.gap().centred("ご利用ありがとうございました").tearOff(), seller, taxLines };
};

export const fuel: Inventor = (dice, day) => {
  const seller = inventSeller(dice, ["*石油株式会社", "*エネルギー"]);
  const litres = dice.int(1200, 4800) / 100;
  const unitPrice = dice.int(155, 185);
  const total = Math.round(litres * unitPrice);
  const taxLines = singleRateLines(total, 10);
  const roll = new Roll(dice).logo(seller.name).centred(`セルフ${seller.branch}`).contact(seller).gap();
  roll
    .centred("納品書(領収書)", TALL)
    .row(`${tillDate(dice, day)} ${clockTime(dice, 6, 22)}`)
    .rule();
  roll
    .row(dice.pick(["ﾚｷﾞｭﾗｰ", "ハイオク"]), formatYen(total))
    .row(`  数量 ${litres.toFixed(2)}L`, `単価 @${unitPrice}`);
  roll.row("  (内ガソリン税", `${formatYen(Math.round(litres * 28.7))})`).rule();
  roll.row("合計", formatYen(total), WIDE).taxRows(taxLines).payment(total);
  return { sheet: roll.barcode().tearOff(), seller, taxLines };
};
