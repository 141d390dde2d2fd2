import { startOfTokyoDay, type Day } from "@expense/domain/dates";
import { buffer } from "node:stream/consumers";
import PDFDocument from "pdfkit";

import { FONT_FILES } from "./fonts";
import type { Sheet } from "./sheet";

const POINTS_A_DOT = 72 / 200;
const SHARE_LEFT_OF_ANCHOR = { left: 0, center: 0.5, right: 1 };

export function drawPdf(sheet: Sheet, day: Day): Promise<Buffer> {
  const pdf = new PDFDocument({
    size: [sheet.width * POINTS_A_DOT, sheet.height * POINTS_A_DOT],
    // The file's id comes from this date, so the clock would make every run's bytes differ.
    info: { CreationDate: startOfTokyoDay(day) },
  });
  pdf.scale(POINTS_A_DOT);
  for (const { x, y, width, height, colour = "black" } of sheet.blocks) pdf.rect(x, y, width, height).fill(colour);
  pdf.fillColor("black");
  for (const { text, x, y, size, face, align = "left" } of sheet.texts) {
    pdf.font(FONT_FILES[face], size);
    const left = x - pdf.widthOfString(text) * SHARE_LEFT_OF_ANCHOR[align];
    pdf.text(text, left, y, { baseline: "alphabetic", lineBreak: false });
  }
  pdf.end();
  return buffer(pdf);
}
