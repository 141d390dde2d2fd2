import { createCanvas, type Canvas, type SKRSContext2D } from "@napi-rs/canvas";
import sharp from "sharp";

import type { Dice } from "./dice";

export type Damage = {
  /** Degrees clockwise. */
  rotation: number;
  /** Sideways shear, as a share of the height. */
  skew: number;
  /** How dark the shadow across the picture gets, from 0 to 1. */
  shadow: number;
  /** Gaussian blur in pixels: none at 0, otherwise at least 0.3. */
  blur: number;
  /** Desk seen on each side, as a share of the paper's shorter edge. */
  desk: number;
  jpegQuality: number;
};

export const NO_DAMAGE: Damage = { rotation: 0, skew: 0, shadow: 0, blur: 0, desk: 0, jpegQuality: 90 };

const DESK_COLOURS = ["#8a6844", "#b08d62", "#4a4038", "#5d666e", "#c4bba9"];

/** An everyday hand-held photo: legible, and one time in five not upright. */
export const everydayDamage = (dice: Dice): Damage => ({
  rotation: dice.between(-6, 6) + (dice.chance(0.2) ? dice.pick([90, 180, 270]) : 0),
  skew: dice.between(-0.05, 0.05),
  shadow: dice.between(0.1, 0.5),
  blur: dice.between(0.4, 1.3),
  desk: dice.between(0.05, 0.4),
  jpegQuality: dice.int(55, 85),
});

function drawDesk(pen: SKRSContext2D, { width, height }: Canvas, dice: Dice) {
  pen.fillStyle = dice.pick(DESK_COLOURS);
  pen.fillRect(0, 0, width, height);
  for (let y = 0; y < height; y += dice.int(3, 14)) {
    pen.strokeStyle = `rgba(30, 18, 8, ${dice.between(0.02, 0.12)})`;
    pen.lineWidth = dice.between(1, 6);
    pen.beginPath();
    pen.moveTo(0, y);
    pen.quadraticCurveTo(width / 2, y + dice.between(-14, 14), width, y + dice.between(-6, 6));
    pen.stroke();
  }
}

function drawShadow(pen: SKRSContext2D, { width, height }: Canvas, darkness: number, dice: Dice) {
  const shade = pen.createLinearGradient(dice.between(0, width), 0, dice.between(0, width), height);
  const edge = dice.between(0.3, 0.75);
  shade.addColorStop(0, "rgba(20, 16, 24, 0)");
  shade.addColorStop(edge, `rgba(20, 16, 24, ${darkness / 4})`);
  shade.addColorStop(edge + 0.12, `rgba(20, 16, 24, ${darkness})`);
  pen.fillStyle = shade;
  pen.fillRect(0, 0, width, height);
}

/** The paper on a desk, as a JPEG. */
export function photograph(paper: Canvas, damage: Damage, dice: Dice): Promise<Buffer> {
  const angle = (damage.rotation * Math.PI) / 180;
  const [cos, sin] = [Math.abs(Math.cos(angle)), Math.abs(Math.sin(angle))];
  const skewedWidth = paper.width + Math.abs(damage.skew) * paper.height;
  const desk = 2 * damage.desk * Math.min(paper.width, paper.height);
  const width = Math.round(skewedWidth * cos + paper.height * sin + desk);
  const height = Math.round(skewedWidth * sin + paper.height * cos + desk);
  const photo = createCanvas(width, height);
  const pen = photo.getContext("2d");
  drawDesk(pen, photo, dice);
  pen.save();
  pen.translate(width / 2, height / 2);
  pen.rotate(angle);
  pen.transform(1, 0, damage.skew, 1, -(paper.width + damage.skew * paper.height) / 2, -paper.height / 2);
  pen.fillStyle = "rgba(0, 0, 0, 0.18)";
  pen.fillRect(4, 6, paper.width, paper.height);
  pen.drawImage(paper, 0, 0);
  pen.restore();
  drawShadow(pen, photo, damage.shadow, dice);
  return sharp(pen.getImageData(0, 0, width, height).data, { raw: { width, height, channels: 4 } })
    .removeAlpha()
    .blur(damage.blur || false)
    .jpeg({ quality: damage.jpegQuality })
    .toBuffer();
}
