import { occurrences } from "./occurrences";

const PLACE = String.raw`[\w.-]+:(?:GPS\w*|\w*(?:Latitude|Longitude|Altitude)|Location\w*|Sublocation|City|State|ProvinceState|Country\w*)`;
// No match crosses a NUL: a JPEG splits a long packet over segments, whose headers hold one and must stay.
const PLACE_PROPERTY = new RegExp(
  String.raw`<(${PLACE})(?:\s[^>\0]*)?(?<!/)>[^\0]*?</\1\s*>|\s${PLACE}\s*=\s*(?:"[^"\0]*"|'[^'\0]*')`,
  "gi",
);

/** Overwrites the location properties of every XMP packet in `bytes` with spaces, which leaves the XML well formed. */
export function blankXmpLocation(bytes: Buffer) {
  for (const start of occurrences(bytes, "<rdf:RDF")) {
    const end = bytes.indexOf("</rdf:RDF>", start);
    if (end < 0) return;
    for (const property of bytes.toString("latin1", start, end).matchAll(PLACE_PROPERTY)) {
      bytes.fill(" ", start + property.index, start + property.index + property[0].length);
    }
  }
}
