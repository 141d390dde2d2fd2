import { createHash } from "node:crypto";
import { mkdir, readFile } from "node:fs/promises";
import { fileURLToPath } from "node:url";
import sharp from "sharp";

import { ensureChromium } from "../../scripts/chromium.mjs";

const fromRoot = (path: string) => fileURLToPath(new URL(`../../${path}`, import.meta.url));

export const samplePath = (name: string) => fromRoot(`samples/${name}`);

/** Chromium whose camera shows `photo`. For another photo, give a file `test.use({ launchOptions })`. */
export async function launchOptions(photo = samplePath("convenience-1.jpg")) {
  const bytes = await readFile(photo);
  // A video of one frame is a JPEG with this extension.
  const video = fromRoot(`.cache/camera-${createHash("sha256").update(bytes).digest("hex")}.mjpeg`);
  await mkdir(fromRoot(".cache"), { recursive: true });
  await sharp(bytes, { autoOrient: true }).jpeg({ quality: 92 }).toFile(video);
  return {
    executablePath: await ensureChromium(),
    args: ["--use-fake-device-for-media-stream", `--use-file-for-fake-video-capture=${video}`],
  };
}
