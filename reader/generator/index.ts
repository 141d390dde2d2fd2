import { addToDay, type Day } from "@expense/domain/dates";
import { grossOf, type TaxLine } from "@expense/domain/tax";

import { everydayDamage, NO_DAMAGE, photograph, type Damage } from "./camera";
import { createDice } from "./dice";
import { drawPaper } from "./draw-paper";
import { drawPdf } from "./draw-pdf";
import { fuel, parking, taxi } from "./kinds/road";
import { convenience, restaurant } from "./kinds/shops";
import { handwritten, rail } from "./kinds/slips";
import { hotel, onlineOrder } from "./kinds/statements";

const INVENTORS = { convenience, restaurant, taxi, rail, parking, fuel, hotel, handwritten, pdf: onlineOrder };

export type ReceiptKind = keyof typeof INVENTORS;
export const RECEIPT_KINDS = Object.keys(INVENTORS) as ReceiptKind[];

export type ReceiptOptions = {
  seed: number;
  /** By default, consecutive seeds go through every kind. */
  kind?: ReceiptKind;
  /** None gives a clean PNG, `true` an everyday JPEG photo, an object just the harm it names. A PDF takes none. */
  damage?: boolean | Partial<Damage>;
  /** By default, a day in 2026. */
  date?: Day;
};

export type ReceiptTruth = {
  kind: ReceiptKind;
  date: Day;
  amountYen: number;
  payee: string;
  taxRates: number[];
  taxLines: TaxLine[];
  payeeRegNo: string;
};

export type GeneratedReceipt = { bytes: Buffer; extension: "png" | "jpg" | "pdf"; truth: ReceiptTruth };

/** An invented receipt and what it truly says. The seed and kind alone decide the seller and the amounts. */
export async function generateReceipt(options: ReceiptOptions): Promise<GeneratedReceipt> {
  const { seed, kind = RECEIPT_KINDS.at(seed % RECEIPT_KINDS.length)!, damage } = options;
  const dice = createDice(seed);
  const someDay = addToDay("2026-01-01", dice.int(0, 364), "day");
  const date = options.date ?? someDay;
  const { sheet, seller, taxLines } = INVENTORS[kind](dice, date);
  const truth = {
    kind,
    date,
    amountYen: grossOf(taxLines),
    payee: seller.name,
    taxRates: taxLines.map(({ rate }) => rate),
    taxLines,
    payeeRegNo: seller.regNo,
  };
  if (kind === "pdf") return { bytes: await drawPdf(sheet, date), extension: "pdf", truth };
  const paper = drawPaper(sheet, dice);
  if (!damage) return { bytes: await paper.encode("png"), extension: "png", truth };
  const harm = damage === true ? everydayDamage(dice) : { ...NO_DAMAGE, ...damage };
  return { bytes: await photograph(paper, harm, dice), extension: "jpg", truth };
}
