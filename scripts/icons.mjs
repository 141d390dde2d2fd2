// Draws the phone app's icons.
import { mkdirSync } from "node:fs";
import { join } from "node:path";
import sharp from "sharp";

import palette from "../frontend/common/theme/palette.json" with { type: "json" };
import { root } from "./prepare.mjs";

const { primary } = palette.light;

const receipt = (scale) => `
  <mask id="print">
    <path fill="#fff" d="M300 232q0-40 40-40h344q40 0 40 40v600l-70.7-48-70.6 48-70.7-48-70.7 48-70.6-48-70.7 48z"/>
    <path fill="none" stroke="#000" stroke-width="44" stroke-linecap="round" stroke-linejoin="round"
      d="M408 320l104 150 104-150M512 470v200M420 494h184M420 582h184"/>
  </mask>
  <g transform="translate(512 512) scale(${scale}) translate(-512 -512)">
    <rect width="1024" height="1024" fill="#fff" mask="url(#print)"/>
  </g>`;

const draw = (content) =>
  sharp(Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" width="1024" height="1024">${content}</svg>`));

const folder = join(root, "frontend/phone/assets");
mkdirSync(folder, { recursive: true });
await draw(receipt(1)).flatten({ background: primary }).toFile(join(folder, "icon.png"));
// Android crops this layer to the launcher's shape.
await draw(receipt(0.72)).toFile(join(folder, "icon-foreground.png"));
await draw(receipt(1.3)).resize(96).toFile(join(folder, "icon-notification.png"));
