const PLACE = String.raw`[\w.-]{1,40}:(?:GPS\w*|\w{0,40}(?:Latitude|Longitude|Altitude)|Location\w*|Sublocation|City|State|ProvinceState|Country\w*)`;
// Nothing that is blanked holds a NUL: a JPEG splits a long packet over segments, whose headers hold one and must stay.
// Nor does a match run past a `<`, so the search takes linear time on any text.
const ATTRIBUTE = new RegExp(String.raw`(?<=[\s"'])${PLACE}\s*=\s*(?:"[^"<\0]*"|'[^'<\0]*')`, "gi");
const TAG = new RegExp(String.raw`<(/?)${PLACE}(?:\s[^<>\0]*)?(?<!/)>([^<\0]*(?=<))?`, "gi");

/** Overwrites the location properties of every XMP packet in `bytes` with spaces, which leaves the XML well formed. */
export function blankXmpLocation(bytes: Buffer) {
  const first = bytes.indexOf("<rdf:RDF");
  if (first < 0) return;
  const rest = bytes.subarray(first);
  const blank = (start: number, end: number) => rest.fill(" ", start, end);

  let [depth, opened] = [0, 0];
  for (const { 0: found, 1: closes, 2: text = "", index } of rest.toString("latin1").matchAll(TAG)) {
    const tagEnd = index + found.length - text.length;
    if (!closes) {
      // The value goes at once, in case the element is never closed.
      blank(tagEnd, tagEnd + text.length);
      if (depth++ === 0) opened = index;
    } else if (depth > 0 && --depth === 0 && !rest.subarray(opened, tagEnd).includes(0)) {
      blank(opened, tagEnd);
    }
  }
  for (const { 0: found, index } of rest.toString("latin1").matchAll(ATTRIBUTE)) blank(index, index + found.length);
}
