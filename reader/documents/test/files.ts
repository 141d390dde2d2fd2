import { readFileSync } from "node:fs";
import PDFDocument from "pdfkit";
import sharp from "sharp";

const XMP = `<x:xmpmeta xmlns:x="adobe:ns:meta/"><rdf:RDF xmlns:rdf="http://www.w3.org/1999/02/22-rdf-syntax-ns#">
<rdf:Description xmlns:exif="http://ns.adobe.com/exif/1.0/" xmlns:photoshop="http://ns.adobe.com/photoshop/1.0/"
 xmlns:xmp="http://ns.adobe.com/xap/1.0/" exif:GPSLatitude="35,40.87N" xmp:CreatorTool="Sample Camera">
<exif:GPSLongitude>139,46.03E</exif:GPSLongitude><photoshop:City>Kirigahara</photoshop:City>
</rdf:Description></rdf:RDF></x:xmpmeta>`;
const GPS = {
  GPSLatitudeRef: "N",
  GPSLatitude: "35/1 40/1 5212/100",
  GPSLongitudeRef: "E",
  GPSLongitude: "139/1 46/1 181/100",
};

/** White paper, taller than wide, with a black mark in its top left corner. */
export const markedPaper = (width = 120, height = 200) =>
  sharp({ create: { width: 40, height: 40, channels: 3, background: "black" } }).extend({
    right: width - 40,
    bottom: height - 40,
    background: "white",
  });

/** Whether an image shows `markedPaper` the right way up and unmirrored. */
export async function isUpright(image) {
  const { width, height } = await sharp(image).metadata();
  const cells = await sharp(image).resize(3, 5, { fit: "fill" }).greyscale().raw().toBuffer();
  return height > width && cells[0] < 100 && cells.subarray(1).every((value) => value > 150);
}

/** `markedPaper` as a camera held in that EXIF orientation stores it, with a place in both EXIF and XMP. */
export async function photo(format, orientation = 1) {
  const turn = [0, 0, 180, 180, 270, 270, 90, 90][orientation - 1];
  const mirrored = [2, 4, 5, 7].includes(orientation);
  const upright = await markedPaper().png().toBuffer();
  const stored = await sharp(await sharp(upright).flop(mirrored).toBuffer())
    .rotate(turn)
    .toBuffer();
  return sharp(stored)
    .withMetadata({ orientation })
    .withExif({ IFD0: { Make: "Sample" }, IFD3: GPS })
    .withXmp(XMP)
    .toFormat(format)
    .toBuffer();
}

/** `photo("jpeg")` as other tools convert it: ImageMagick to PNG, libheif to HEIC. */
export const convertedPhoto = (extension) => readFileSync(new URL(`converted.${extension}`, import.meta.url));

/** Page n is filled with the grey 10 × n. */
export async function pdfOf(pageCount, options = {}) {
  const pdf = new PDFDocument({ autoFirstPage: false, ...options });
  for (let page = 1; page <= pageCount; page++) {
    pdf.addPage({ size: "A4" });
    pdf.rect(0, 0, 596, 842).fill([10 * page, 10 * page, 10 * page]);
  }
  pdf.end();
  return Buffer.concat(await pdf.toArray());
}

/** Names a Japanese font without embedding it, as many booking sites' receipts do. */
export async function pdfWithoutItsFont(text) {
  const pdf = new PDFDocument({ size: [400, 200] });
  const name = "HeiseiMin-W3";
  const glyphs = {
    Type: "Font",
    Subtype: "CIDFontType0",
    BaseFont: name,
    CIDSystemInfo: { Registry: new String("Adobe"), Ordering: new String("Japan1"), Supplement: 2 },
    FontDescriptor: { Type: "FontDescriptor", FontName: name, Flags: 6 },
  };
  const font = pdf.ref({
    Type: "Font",
    Subtype: "Type0",
    BaseFont: name,
    Encoding: "UniJIS-UCS2-H",
    DescendantFonts: [glyphs],
  });
  font.end();
  pdf.page.fonts.Japanese = font;
  const hex = Buffer.from(text, "utf16le").swap16().toString("hex");
  pdf.addContent(`BT /Japanese 100 Tf 1 0 0 -1 40 140 Tm <${hex}> Tj ET`).end();
  return Buffer.concat(await pdf.toArray());
}
