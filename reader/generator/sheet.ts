import type { Day } from "@expense/domain/dates";
import type { TaxLine } from "@expense/domain/tax";

import type { Dice } from "./dice";
import type { Seller } from "./seller";

export type Face = "till" | "print" | "bold" | "hand";

/** `y` is the baseline. `stretch` is how many times wider than usual the characters are. */
export type Text = {
  text: string;
  x: number;
  y: number;
  size: number;
  face: Face;
  align?: "left" | "center" | "right";
  stretch?: number;
};

/** A filled rectangle: a rule, a bar of a barcode or a tinted panel. */
export type Block = { x: number; y: number; width: number; height: number; colour?: string };

/** What is on a piece of paper, in the dots of a 200 dpi printer. */
export type Sheet = {
  width: number;
  height: number;
  paper: "thermal" | "plain" | "ticket";
  texts: Text[];
  blocks: Block[];
};

export type Invention = { sheet: Sheet; seller: Seller; taxLines: TaxLine[] };
export type Inventor = (dice: Dice, day: Day) => Invention;
