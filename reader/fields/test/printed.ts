import { cornersOf, extractFields, type TextLine } from "../index";

export const TODAY = "2027-01-06";

const COLUMN = 10;
const columnsOf = (text: string) => text.replace(/[^ -~¥｡-ﾟ]/g, "__").length;

/** The lines that a recogniser would find on this fixed-width print. Two spaces part them; `#` doubles a row's size. */
export function printed(receipt: string): TextLine[] {
  let top = 0;
  return receipt.split("\n").flatMap((indented) => {
    const marked = indented.replace(/^ {5}/, "");
    const row = marked.replace(/^(\s*)#/, "$1 ");
    const height = row === marked ? 20 : 40;
    top += height + 6;
    return [...row.matchAll(/\S+(?: \S+)*/g)].map(({ 0: text, index }) => ({
      text,
      confidence: 0.99,
      digitConfidence: 0.99,
      corners: cornersOf({
        left: columnsOf(row.slice(0, index)) * COLUMN,
        top: top - height,
        width: columnsOf(text) * COLUMN,
        height,
      }),
    }));
  });
}

export const read = (receipt: string) => extractFields(printed(receipt), { today: TODAY });
