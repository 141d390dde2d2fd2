import { regNoCheckDigit } from "@expense/domain/registration-number";

import type { Dice } from "./dice";

const NAMES = "こもれび あさつゆ 月見野 ひばり野 星ヶ浜 ゆずりは 風待 ミナトヤ つばめ坂 ソラマメ 若葉台 カナリヤ".split(
  " ",
);
const TOWNS = "桜見 青波 楓台 白鷺 朝凪 緑ヶ浦 霞野 鈴掛".split(" ");
const REGIONS = [
  { prefecture: "東京都", areaCode: "03" },
  { prefecture: "大阪府", areaCode: "06" },
  { prefecture: "愛知県", areaCode: "052" },
  { prefecture: "福岡県", areaCode: "092" },
];

export type Seller = { name: string; branch: string; address: string; phone: string; regNo: string };

export const inventTowns = (dice: Dice, count: number): string[] => dice.some(TOWNS, count);

/** In each of `namings`, `*` stands for the invented part of the name. */
export function inventSeller(dice: Dice, namings: readonly string[]): Seller {
  const { prefecture, areaCode } = dice.pick(REGIONS);
  const [city, town] = inventTowns(dice, 2);
  // The unlikely prefix, and an exchange that starts with 0, keep these numbers apart from real ones.
  const twelveDigits = `999901${dice.digits(6)}`;
  return {
    name: dice.pick(namings).replace("*", dice.pick(NAMES)),
    branch: `${town}${dice.pick(["店", "駅前店", "二丁目店"])}`,
    address: `${prefecture}${city}市${town}${dice.int(1, 5)}-${dice.int(1, 28)}-${dice.int(1, 19)}`,
    phone: `${areaCode}-0${dice.digits(5 - areaCode.length)}-${dice.digits(4)}`,
    regNo: `T${regNoCheckDigit(twelveDigits)}${twelveDigits}`,
  };
}
