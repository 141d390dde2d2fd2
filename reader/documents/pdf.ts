import { Refusal } from "@expense/domain/errors";
import { createRequire } from "node:module";
import { dirname } from "node:path";
import type { PDFDocumentProxy, PDFPageProxy } from "pdfjs-dist/legacy/build/pdf.mjs";
import sharp, { type Sharp } from "sharp";

import { refusingDamage } from "./damage";
import { legibleScale } from "./legible-scale";

const { resolve } = createRequire(import.meta.url);
const pdfjsFolder = (name: string) => `${dirname(resolve("pdfjs-dist/package.json"))}/${name}/`;

let libraries: ReturnType<typeof loadLibraries> | undefined;

async function loadLibraries() {
  const [{ getDocument, OPS }, { createCanvas, GlobalFonts }] = await Promise.all([
    import("pdfjs-dist/legacy/build/pdf.mjs"),
    import("@napi-rs/canvas"),
  ]);
  // pdfjs draws a font that the PDF does not embed in one of these families, and a server may have no Japanese font.
  const japaneseFont = resolve("@expo-google-fonts/biz-udpgothic/400Regular/BIZUDPGothic_400Regular.ttf");
  for (const family of ["sans-serif", "serif", "monospace"]) GlobalFonts.registerFromPath(japaneseFont, family);
  return { getDocument, OPS, createCanvas };
}

/** The caller must `destroy()` the document. Nothing in the file is run: no sandbox is loaded, and eval is off. */
export async function openPdf(bytes: Uint8Array): Promise<PDFDocumentProxy> {
  const { getDocument } = await (libraries ??= loadLibraries());
  const loading = getDocument({
    // A copy, because pdfjs takes the buffer away from its owner.
    data: new Uint8Array(bytes),
    cMapUrl: pdfjsFolder("cmaps"),
    standardFontDataUrl: pdfjsFolder("standard_fonts"),
    iccUrl: pdfjsFolder("iccs"),
    wasmUrl: pdfjsFolder("wasm"),
    isEvalSupported: false,
    verbosity: 0,
  });
  return refusingDamage(() =>
    loading.promise.catch(async (error: Error) => {
      await loading.destroy();
      throw error.name === "PasswordException" ? new Refusal("pdf_locked") : error;
    }),
  );
}

const INVISIBLE_TEXT = 3;

/** A scanner's "searchable" PDF hides its own reading of the picture, mistakes and all, behind it. */
export async function hidesText(page: PDFPageProxy): Promise<boolean> {
  const { OPS } = await (libraries ??= loadLibraries());
  const { fnArray, argsArray } = await page.getOperatorList();
  page.cleanup();
  return fnArray.some((operation, at) => operation === OPS.setTextRenderingMode && argsArray[at][0] === INVISIBLE_TEXT);
}

/** Draws one page, counted from 1, on white. */
export async function drawPdfPage(pdf: PDFDocumentProxy, pageNumber: number): Promise<Sharp> {
  if (pageNumber < 1 || pageNumber > pdf.numPages) throw new Refusal("not_found");
  const { createCanvas } = await (libraries ??= loadLibraries());
  return refusingDamage(async () => {
    const page = await pdf.getPage(pageNumber);
    const points = page.getViewport({ scale: 1 });
    const viewport = page.getViewport({ scale: legibleScale(points.width, points.height) });
    const [width, height] = [Math.ceil(viewport.width), Math.ceil(viewport.height)];
    const canvas = createCanvas(width, height);
    await page.render({ canvas: canvas as unknown as HTMLCanvasElement, viewport }).promise;
    page.cleanup();
    const { data } = canvas.getContext("2d").getImageData(0, 0, width, height);
    return sharp(data, { raw: { width, height, channels: 4 } }).removeAlpha();
  });
}
