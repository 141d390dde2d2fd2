import { tokyoDay, type Day } from "@expense/domain/dates";
import { READING_FIELDS, type Box, type Proposal } from "@expense/domain/reading";

import { refusingDamage } from "../documents/damage";
import { inspectDocument } from "../documents/inspect-document";
import { openPage } from "../documents/open-page";
import { drawPdfPage, openPdf } from "../documents/pdf";
import { fieldsOf, findFields, type Findings, type TextLine } from "../fields/index";
import { textDirection } from "../fields/layout";
import { readTextLayer } from "./pdf-text";
import { decodePicture } from "./plane";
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

async function readPdf(bytes: Uint8Array, today: Day): Promise<Proposal> {
  const pdf = await openPdf(bytes);
  try {
    const pages: (Size & { lines: TextLine[] })[] = [];
    for (let number = 1; number <= pdf.numPages; number++) {
      let page = await refusingDamage(async () => readTextLayer(await pdf.getPage(number)));
      if (page.lines.length < 3) {
        const picture = await decodePicture(await drawPdfPage(pdf, number));
        page = { ...picture.grey, lines: (await readPicture(picture, today)).lines };
      }
      pages.push({
        width: page.width,
        height: page.height,
        lines: page.lines.map((line) => ({ ...line, page: number })),
      });
    }
    const lines = pages.flatMap((page) => page.lines);
    return proposalOf(findFields(lines, today), pages[0]!.lines, pages);
  } finally {
    await pdf.destroy();
  }
}

/** Reads a JPEG, PNG, WebP, HEIC or PDF receipt. A file that cannot be opened is a `Refusal`. */
export async function readReceipt(bytes: Uint8Array, today: Day = tokyoDay(new Date())): Promise<Proposal> {
  const { mediaType } = await inspectDocument(bytes);
  if (mediaType === "application/pdf") return readPdf(bytes, today);
  const picture = await decodePicture(await openPage(bytes, 1));
  const { lines, findings } = await readPicture(picture, today);
  return proposalOf(findings, lines, [picture.grey]);
}
