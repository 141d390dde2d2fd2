import { formatYen } from "@expense/domain/money";
import { hasValidCheckDigit } from "@expense/domain/registration-number";
import { taxLinesProblem } from "@expense/domain/tax";
import fc from "fast-check";
import { mkdtemp, readdir, readFile, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import sharp from "sharp";
import { expect, onTestFinished, test } from "vitest";

import { openPdf } from "../documents/pdf";
import { generateReceipt, RECEIPT_KINDS } from "./index";
import { writeLabelledFolder } from "./labelled-folder";

test.each(RECEIPT_KINDS)("a %s receipt's truth follows the invoice rules", async (kind) => {
  const holds = fc.asyncProperty(fc.nat(), async (seed) => {
    const { truth } = await generateReceipt({ seed, kind });
    expect(taxLinesProblem(truth.taxLines, truth.amountYen, truth.date)).toBeNull();
    expect(hasValidCheckDigit(truth.payeeRegNo)).toBe(true);
  });
  await fc.assert(holds, { seed: 1, numRuns: 3 });
});

test.each(["handwritten", "pdf"])("the same seed gives the same %s file, and another seed another", async (kind) => {
  const [first, again, other] = await Promise.all(
    [1, 1, 2].map((seed) => generateReceipt({ seed, kind, damage: true })),
  );
  expect(again.bytes.equals(first.bytes)).toBe(true);
  expect(other.bytes.equals(first.bytes)).toBe(false);
});

test("damage changes the picture and leaves the truth", async () => {
  const clean = await generateReceipt({ seed: 4, kind: "taxi" });
  const turned = await generateReceipt({ seed: 4, kind: "taxi", damage: { rotation: 90 } });
  const { width, height, format } = await sharp(clean.bytes).metadata();
  expect(format).toBe("png");
  expect(await sharp(turned.bytes).metadata()).toMatchObject({ format: "jpeg", width: height, height: width });
  expect(turned.truth).toEqual(clean.truth);
});

test("a PDF's text layer says what its truth says", async () => {
  const { bytes, truth } = await generateReceipt({ seed: 7, kind: "pdf", date: "2026-12-21" });
  const pdf = await openPdf(bytes);
  onTestFinished(() => pdf.destroy());
  const { items } = await (await pdf.getPage(1)).getTextContent();
  const text = items.map(({ str }) => str).join("");
  for (const printed of ["2026年12月21日", formatYen(truth.amountYen), truth.payee, truth.payeeRegNo]) {
    expect(text).toContain(printed);
  }
});

test("a labelled folder has one label for each file", async () => {
  const folder = await mkdtemp(join(tmpdir(), "generated-"));
  onTestFinished(() => rm(folder, { recursive: true }));
  await writeLabelledFolder(folder, [{ seed: 2, damage: true }, { seed: 8 }]);
  const labels = (await readFile(join(folder, "labels.jsonl"), "utf8")).trim().split("\n");
  expect(labels.map((line) => JSON.parse(line).file)).toEqual(["taxi-2.jpg", "pdf-8.pdf"]);
  expect((await readdir(folder)).sort()).toEqual(["labels.jsonl", "pdf-8.pdf", "taxi-2.jpg"]);
});
