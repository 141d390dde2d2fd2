import { proposalSchema } from "@expense/domain/reading";
import { createCanvas, GlobalFonts } from "@napi-rs/canvas";
import PDFDocument from "pdfkit";
import sharp from "sharp";
import { describe, expect, test } from "vitest";

import { pdfOf } from "../documents/test/files";
import { editsToFind, skeleton } from "../fields/text";
import { FONT_FILES } from "../generator/fonts";
import { generateReceipt, RECEIPT_KINDS } from "../generator/index";
import { readReceipt } from "./read-receipt";

const read = (bytes) => readReceipt(bytes, "2027-01-06");
const booked = ({ date, amountYen, payeeRegNo }) => ({ date, amountYen, payeeRegNo });

const taxi = await generateReceipt({ seed: 11, kind: "taxi" });
const shop = await generateReceipt({ seed: 12, kind: "convenience" });

const middleOf = ({ x, y, width, height }) => ({ x: x + width / 2, y: y + height / 2 });

async function pdfWith(...pages) {
  const pdf = new PDFDocument({ autoFirstPage: false });
  for (const draw of pages) draw(pdf.addPage({ size: "A4" }));
  pdf.end();
  return Buffer.concat(await pdf.toArray());
}

const typed =
  (...rows) =>
  (page) =>
    rows.forEach(([label, amount = ""], row) => page.text(label, 60, 80 + 24 * row).text(amount, 400, 80 + 24 * row));

describe("generated photos", () => {
  test.each(RECEIPT_KINDS)("%s", async (kind) => {
    const { bytes, truth } = await generateReceipt({ seed: 100 + RECEIPT_KINDS.indexOf(kind), kind, damage: true });
    const proposal = proposalSchema.parse(await read(bytes));
    expect(proposal).toMatchObject({ ...booked(truth), warnings: [] });
    expect(proposal.taxLines).toEqual(expect.arrayContaining(truth.taxLines));
    // A rare kanji may be misread: the name must still be the seller's.
    expect(editsToFind(skeleton(truth.payee), skeleton(proposal.payee))).toBeLessThanOrEqual(1);
    expect(Object.keys(proposal.boxes)).toEqual(expect.arrayContaining(["date", "amountYen", "payee"]));
  });

  test("a small receipt on a large desk, askew and in shadow", async () => {
    const damage = { desk: 2, rotation: 33, shadow: 0.5 };
    const { bytes, truth } = await generateReceipt({ seed: 12, kind: "convenience", damage });
    expect(await read(bytes)).toMatchObject(booked(truth));
  });
});

test("a till roll ten times as long as it is wide", async () => {
  const { width, height } = await sharp(shop.bytes).metadata();
  const strip = sharp(shop.bytes).extend({ top: 10 * width - height, background: "white" });
  expect(await read(await strip.toBuffer())).toMatchObject(booked(shop.truth));
});

test("print with no space between its lines, photographed on the diagonal", async () => {
  const head = ["まるや 青波駅前店", "東京都青波区中央1-2-3", "2026年3月5日(木) 12:10"];
  const rows = [
    ...head,
    ...Array(8).fill("ミックスサンド 野菜  ¥300"),
    "合計            ¥2,400",
    "(内消費税等 10%  ¥218)",
  ];
  const paper = createCanvas(920, 890);
  const pen = paper.getContext("2d");
  GlobalFonts.registerFromPath(FONT_FILES.till, "till");
  pen.font = "30px till";
  rows.forEach((row, index) => pen.fillText(row, 250, 280 + 30 * index));
  const photo = sharp(paper.toBuffer("image/png")).flatten({ background: "white" }).rotate(55, { background: "#ddd" });
  expect(await read(await photo.toBuffer())).toMatchObject({ date: "2026-03-05", amountYen: 2400 });
});

describe("orientation", () => {
  const upright = read(taxi.bytes);

  test.each([1, 2, 3, 4, 5, 6, 7, 8])("known fault 13: EXIF orientation %i is read upright", async (orientation) => {
    const mirrored = await sharp(taxi.bytes).flop([2, 4, 5, 7].includes(orientation)).toBuffer();
    const stored = await sharp(mirrored)
      .rotate([0, 0, 180, 180, 270, 270, 90, 90][orientation - 1])
      .toBuffer();
    const proposal = await read(await sharp(stored).withMetadata({ orientation }).jpeg().toBuffer());
    expect(proposal).toMatchObject({ ...booked(taxi.truth), rotation: 0 });
    expect(middleOf(proposal.boxes.amountYen).y).toBeCloseTo(middleOf((await upright).boxes.amountYen).y, 1);
  });

  test.each([90, 180, 270])("a photo turned by %i° says how to turn it back, and where its total is", async (turn) => {
    const proposal = await read(await sharp(taxi.bytes).rotate(turn).toBuffer());
    expect(proposal).toMatchObject({ ...booked(taxi.truth), rotation: 360 - turn });
    const { x, y } = middleOf((await upright).boxes.amountYen);
    const [wantedX, wantedY] = { 90: [1 - y, x], 180: [1 - x, 1 - y], 270: [y, 1 - x] }[turn];
    expect(middleOf(proposal.boxes.amountYen)).toEqual({
      x: expect.closeTo(wantedX, 1),
      y: expect.closeTo(wantedY, 1),
    });
  });

  test("a field's box holds that field", async () => {
    const { width, height } = await sharp(taxi.bytes).metadata();
    const box = (await upright).boxes.date;
    const cover = {
      width: Math.ceil(box.width * width),
      height: Math.ceil(box.height * height),
      channels: 3,
      background: "white",
    };
    const at = { left: Math.floor(box.x * width), top: Math.floor(box.y * height) };
    const covered = await sharp(taxi.bytes)
      .composite([{ input: { create: cover }, ...at }])
      .toBuffer();
    expect(await read(covered)).toMatchObject({ date: null, amountYen: taxi.truth.amountYen });
  });
});

describe("photos to take again", () => {
  test("known fault 10: a photo that ends above the total gives a blank and a hint", async () => {
    const { width, height } = await sharp(shop.bytes).metadata();
    const { boxes } = await read(shop.bytes);
    const top = await sharp(shop.bytes)
      .extract({ left: 0, top: 0, width, height: Math.floor(boxes.amountYen.y * height) })
      .toBuffer();
    expect(await read(top)).toMatchObject({ amountYen: null, date: shop.truth.date, warnings: ["cut_off"] });
  });

  test("blurred", async () => {
    expect((await read(await sharp(shop.bytes).blur(5).toBuffer())).warnings).toEqual(["blurred"]);
  });

  test("too small", async () => {
    expect((await read(await sharp(shop.bytes).resize(150).toBuffer())).warnings).toEqual(["too_small"]);
  });

  test.each([
    [800, 600],
    [1, 1],
    [5000, 2],
  ])("a blank picture of %i × %i is no receipt", async (width, height) => {
    const blank = await sharp({ create: { width, height, channels: 3, background: "#8a6844" } })
      .png()
      .toBuffer();
    expect(await read(blank)).toMatchObject({ amountYen: null, date: null, sure: [], warnings: ["not_receipt"] });
  });
});

test.each([
  ["WebP", (image) => image.webp()],
  ["grey 16-bit PNG", (image) => image.toColourspace("grey16").png()],
  ["CMYK JPEG", (image) => image.toColourspace("cmyk").jpeg()],
])("a %s reads like any other image", async (_name, save) => {
  expect(await read(await save(sharp(taxi.bytes)).toBuffer())).toMatchObject(booked(taxi.truth));
});

describe("PDFs", () => {
  test("known fault 14: the total on page 3 is found", async () => {
    const pdf = await pdfWith(
      typed(["Receipt"], ["Date paid 2026-03-04"], ["Cable", "¥1,200"]),
      typed(["Monitor", "¥31,800"]),
      typed(["Subtotal", "¥33,000"], ["Tax 10%", "¥3,300"], ["Total", "¥36,300"]),
    );
    const boxes = { amountYen: { page: 3 }, date: { page: 1 } };
    expect(await read(pdf)).toMatchObject({ amountYen: 36300, date: "2026-03-04", taxRates: [10], boxes });
  });

  test("known fault 14: a locked PDF is refused with the reason", async () => {
    await expect(read(await pdfOf(1, { userPassword: "secret" }))).rejects.toMatchObject({ code: "pdf_locked" });
  });

  test("a scanned page is read from its picture, behind a typed cover", async () => {
    const scanned = (page) => page.image(taxi.bytes, 60, 60, { height: 400 });
    const proposal = await read(await pdfWith(typed(["Scanned by the office copier"]), scanned));
    expect(proposal).toMatchObject({ ...booked(taxi.truth), boxes: { amountYen: { page: 2 } } });
  });

  test("a scanner's hidden text does not overrule the picture", async () => {
    const searchable = (page) => {
      page.image(taxi.bytes, 60, 60, { height: 400 }).addContent("3 Tr");
      typed(["Receipt"], ["Total", "¥88,888"])(page);
    };
    expect(await read(await pdfWith(searchable))).toMatchObject(booked(taxi.truth));
  });

  test("dollars are not read as yen", async () => {
    const pdf = await pdfWith(typed(["Receipt"], ["March 4, 2026"], ["Plan", "$20.00"], ["Total", "$20.00"]));
    expect(await read(pdf)).toMatchObject({ amountYen: null, date: "2026-03-04", warnings: ["foreign_currency"] });
  });
});

test("a photo that was cut short is refused as damaged", async () => {
  const jpeg = await sharp(taxi.bytes).jpeg().toBuffer();
  await expect(read(jpeg.subarray(0, jpeg.length / 2))).rejects.toMatchObject({ code: "file_damaged" });
});
