import { tokyoDay, type Day } from "@expense/domain/dates";
import { READING_FIELDS, type Box, type Proposal } from "@expense/domain/reading";
import type { PDFDocumentProxy } from "pdfjs-dist/legacy/build/pdf.mjs";
import type { Sharp } from "sharp";

import { refusingDamage } from "../documents/damage";
import { inspectDocument } from "../documents/inspect-document";
import { openPage } from "../documents/open-page";
import { drawPdfPage, openPdf } from "../documents/pdf";
import { fieldsOf, findFields, type Findings, type TextLine } from "../fields/index";
import { textDirection } from "../fields/layout";
import { readTextLayer } from "./pdf-text";
import { readPicture } from "./read-picture";

type Size = { width: number; height: number };

function boxAround(lines: readonly TextLine[], pages: readonly Size[]): Box | undefined {
  const page = lines[0]?.page ?? 1;
  const corners = lines.filter((line) => (line.page ?? 1) === page).flatMap((line) => line.corners);
  const size = pages[page - 1];
  if (!size || corners.length === 0) return undefined;
  const share = (length: number, whole: number) => Math.round(Math.min(1, Math.max(0, length / whole)) * 1e4) / 1e4;
  const [xs, ys] = [corners.map(({ x }) => share(x, size.width)), corners.map(({ y }) => share(y, size.height))];
  const [x, y] = [Math.min(...xs), Math.min(...ys)];
  return { page, x, y, width: share(Math.max(...xs) - x, 1), height: share(Math.max(...ys) - y, 1) };
}

function proposalOf(findings: Findings, firstPage: readonly TextLine[], pages: readonly Size[]): Proposal {
  const boxes = READING_FIELDS.map((field) => [field, boxAround(findings[field]?.lines ?? [], pages)] as const);
  const quarterTurns = (4 - Math.round(textDirection(firstPage) / (Math.PI / 2))) % 4;
  return {
    ...fieldsOf(findings),
    boxes: Object.fromEntries(boxes.filter(([, box]) => box)),
    rotation: ([0, 90, 180, 270] as const)[quarterTurns] ?? 0,
  };
}

type Page = Size & { lines: TextLine[] };

function proposalOfPages(pages: readonly Page[], today: Day): Proposal {
  const lines = pages.flatMap((page, index) => page.lines.map((line) => ({ ...line, page: index + 1 })));
  return proposalOf(findFields(lines, today), pages[0]!.lines, pages);
}

async function readImage(image: Sharp, today: Day) {
  const { page, findings } = await readPicture(image, today);
  return { page, proposal: proposalOf(findings, page.lines, [page]) };
}

/** Fonts without a table of their characters leave a text layer of nonsense, and scanners leave only a header. */
const hasUsableText = ({ lines }: Page) =>
  lines.length >= 8 && lines.some(({ text }) => /[ぁ-ヶ]{2}|[月円額計]|total/i.test(text));

async function readPdf(pdf: PDFDocumentProxy, today: Day): Promise<Proposal> {
  const pages: Page[] = [];
  for (let number = 1; number <= pdf.numPages; number++) {
    pages.push(await refusingDamage(async () => readTextLayer(await pdf.getPage(number))));
  }
  const fromText = proposalOfPages(pages, today);
  const isAnswered = fromText.amountYen !== null || fromText.warnings.includes("foreign_currency");
  for (const [index, page] of pages.entries()) {
    if (isAnswered ? page.lines.length > 0 : hasUsableText(page) && pages.length > 1) continue;
    const drawn = await readImage(await drawPdfPage(pdf, index + 1), today);
    if (pages.length === 1)
      return drawn.proposal.amountYen !== null || !hasUsableText(page) ? drawn.proposal : fromText;
    pages[index] = drawn.page;
  }
  return proposalOfPages(pages, today);
}

/** Reads a JPEG, PNG, WebP, HEIC or PDF receipt. A file that cannot be opened is a `Refusal`. */
export async function readReceipt(bytes: Uint8Array, today: Day = tokyoDay(new Date())): Promise<Proposal> {
  const { mediaType } = await inspectDocument(bytes);
  if (mediaType !== "application/pdf") return (await readImage(await openPage(bytes, 1), today)).proposal;
  const pdf = await openPdf(bytes);
  return readPdf(pdf, today).finally(() => pdf.destroy());
}
