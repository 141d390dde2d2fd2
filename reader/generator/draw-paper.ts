import { createCanvas, GlobalFonts, type Canvas, type SKRSContext2D } from "@napi-rs/canvas";

import type { Dice } from "./dice";
import { FONT_FILES } from "./fonts";
import type { Sheet, Text } from "./sheet";

const PIXELS_A_DOT = 1.5;
const PAPER_COLOURS = { thermal: "#f8f7f3", plain: "#fdfcf8", ticket: "#dcefee" };
const PRINTER_INK = "#26262b";
const PEN_INK = "#1b2559";

for (const [face, file] of Object.entries(FONT_FILES)) GlobalFonts.registerFromPath(file, `receipt-${face}`);

function drawSecurityPattern(pen: SKRSContext2D, { width, height }: Sheet) {
  pen.strokeStyle = "#a5d2d4";
  for (let y = 0; y < height; y += 7) {
    pen.beginPath();
    for (let x = 0; x <= width; x += 4) pen.lineTo(x, y + 6 * Math.sin(x / 11 + y));
    pen.stroke();
  }
}

function writeByHand(pen: SKRSContext2D, { text, size, align }: Text, dice: Dice) {
  if (align === "right") pen.translate(-pen.measureText(text).width, 0);
  pen.fillStyle = pen.strokeStyle = PEN_INK;
  pen.lineWidth = 0.6;
  for (const character of text) {
    pen.save();
    pen.transform(1, dice.between(-0.06, 0.06), dice.between(-0.2, 0), dice.between(0.92, 1.08), 0, 0);
    const rise = dice.between(-0.04, 0.04) * size;
    pen.fillText(character, 0, rise);
    pen.strokeText(character, 0, rise);
    pen.restore();
    pen.translate(pen.measureText(character).width, 0);
  }
}

function drawText(pen: SKRSContext2D, text: Text, dice: Dice) {
  pen.save();
  // The till's face lacks half-width kana.
  pen.font = `${text.size}px receipt-${text.face}, receipt-print`;
  pen.translate(text.x, text.y);
  pen.scale(text.stretch ?? 1, 1);
  if (text.face === "hand") writeByHand(pen, text, dice);
  else {
    pen.textAlign = text.align ?? "left";
    pen.fillStyle = PRINTER_INK;
    pen.fillText(text.text, 0, 0);
  }
  pen.restore();
}

/** Weak heating elements leave pale streaks down a thermal roll. */
function drawStreaks(pen: SKRSContext2D, { width, height }: Sheet, dice: Dice) {
  pen.fillStyle = PAPER_COLOURS.thermal;
  for (let x = 0; x < width; x++) {
    pen.globalAlpha = dice.between(0, dice.chance(0.03) ? 0.6 : 0.2);
    pen.fillRect(x, 0, 1, height);
  }
}

export function drawPaper(sheet: Sheet, dice: Dice): Canvas {
  const canvas = createCanvas(Math.floor(sheet.width * PIXELS_A_DOT), Math.floor(sheet.height * PIXELS_A_DOT));
  const pen = canvas.getContext("2d");
  pen.scale(PIXELS_A_DOT, PIXELS_A_DOT);
  pen.fillStyle = PAPER_COLOURS[sheet.paper];
  pen.fillRect(0, 0, sheet.width, sheet.height);
  if (sheet.paper === "ticket") drawSecurityPattern(pen, sheet);
  for (const { x, y, width, height, colour = PRINTER_INK } of sheet.blocks) {
    pen.fillStyle = colour;
    pen.fillRect(x, y, width, height);
  }
  for (const text of sheet.texts) drawText(pen, text, dice);
  if (sheet.paper === "thermal") drawStreaks(pen, sheet, dice);
  return canvas;
}
