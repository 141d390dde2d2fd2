import { expect, test } from "vitest";

import { CATALOGUE, issuerMatches } from "./catalogue";

const search = (typed) => CATALOGUE.filter((issuer) => issuerMatches(issuer, typed)).map(({ id }) => id);

test.each(["suica", "ＳＵＩＣＡ", "mobilesuica", " Mobile  Suica ", "もばいる"])("%j finds Mobile Suica", (typed) => {
  expect(search(typed)).toContain("mobile-suica");
});

test("a search does not join the end of one word to the start of the next", () => {
  expect(search("mitsui card")).toContain("smbc-card");
  expect(search("suica")).not.toContain("smbc-card");
  expect(search("")).toHaveLength(CATALOGUE.length);
});
