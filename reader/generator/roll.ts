import { formatYen } from "@expense/domain/money";
import type { TaxLine } from "@expense/domain/tax";

import type { Dice } from "./dice";
import type { Seller } from "./seller";
import type { Block, Sheet, Text } from "./sheet";

type Style = Partial<Pick<Text, "size" | "face" | "stretch">>;

const WIDTH = 464;
const MARGIN = 34;
const TEXT_SIZE = 24;
const LINE_GAP = 8;

export const WIDE: Style = { stretch: 2 };
export const TALL: Style = { size: 2 * TEXT_SIZE, stretch: 0.5 };

/** A till's 58 mm paper roll, printed from the top down. */
export class Roll {
  private readonly texts: Text[] = [];
  private readonly blocks: Block[] = [];
  private y = MARGIN;

  constructor(private readonly dice: Dice) {}

  row(left: string, right = "", style: Style = {}): this {
    return this.print(
      style,
      { text: left, x: MARGIN, align: "left" },
      { text: right, x: WIDTH - MARGIN, align: "right" },
    );
  }

  centred(text: string, style: Style = {}): this {
    return this.print(style, { text, x: WIDTH / 2, align: "center" });
  }

  gap(): this {
    this.y += TEXT_SIZE / 2;
    return this;
  }

  rule(): this {
    return this.centred("-".repeat(33));
  }

  logo(name: string): this {
    return this.centred(name, { face: "bold", size: Math.min(46, (WIDTH - 2 * MARGIN) / name.length) }).gap();
  }

  contact({ address, phone, regNo }: Seller): this {
    return this.centred(address)
      .centred(`${this.dice.pick(["TEL ", "電話:"])}${phone}`)
      .centred(`${this.dice.pick(["登録番号 ", "登録番号:", "事業者番号 "])}${regNo}`);
  }

  taxRows(lines: readonly TaxLine[]): this {
    for (const { rate, grossYen, taxYen } of lines) {
      this.row(`(${String(rate).padStart(2)}%対象`, `${formatYen(grossYen)})`);
      this.row("  (内消費税等", `${formatYen(taxYen)})`);
    }
    return this;
  }

  payment(totalYen: number): this {
    if (this.dice.chance(0.4))
      return this.row(this.dice.pick(["クレジット", "交通系IC", "QR決済"]), formatYen(totalYen));
    const note = this.dice.pick([1000, 5000, 10000]);
    const tendered = Math.ceil(totalYen / note) * note;
    return this.row("お預り", formatYen(tendered)).row("お 釣", formatYen(tendered - totalYen), WIDE);
  }

  barcode(): this {
    this.gap();
    for (let x = 2 * MARGIN; x < WIDTH - 2 * MARGIN; x += 2 * this.dice.int(1, 3)) {
      const width = 2 * this.dice.int(1, 3);
      this.blocks.push({ x, y: this.y, width, height: 48 });
      x += width;
    }
    this.y += 48;
    return this;
  }

  tearOff(): Sheet {
    return {
      width: WIDTH,
      height: Math.ceil(this.y + MARGIN),
      paper: "thermal",
      texts: this.texts,
      blocks: this.blocks,
    };
  }

  private print(style: Style, ...parts: Pick<Text, "text" | "x" | "align">[]): this {
    const size = style.size ?? TEXT_SIZE;
    this.y += size;
    this.texts.push(...parts.map((part): Text => ({ face: "till", ...style, ...part, size, y: this.y })));
    this.y += LINE_GAP;
    return this;
  }
}
