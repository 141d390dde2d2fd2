import { expect, test } from "vitest";

import { codeInput } from "../src/api/auth";
import { barcodeInput, labelInput } from "../src/api/originals";
import { dayInput, emailInput, noteInput, orBlank, regNoInput, yenInput } from "../src/inputs";

const errorOf = (schema, typed) => schema.safeParse(typed).error?.issues[0].message;

test("a megabyte of combining marks or spaces is refused before it is worked on", () => {
  const marks = "\u0301\u0316".repeat(250_000);
  for (const schema of [emailInput, codeInput, barcodeInput]) expect(errorOf(schema, marks)).toBe("too_long");
  expect([yenInput, regNoInput].map((schema) => errorOf(schema, marks))).toEqual(["amount_invalid", "reg_no_invalid"]);
  for (const gap of [" ".repeat(2400), " ".repeat(500_000)]) {
    expect(errorOf(dayInput, `26${gap}1${gap}x`)).toBe("date_invalid");
  }
});

test("what a form accepts, the server accepts unchanged", () => {
  expect(codeInput.parse("123\0\ud800456")).toBe("123456");
  expect(orBlank(noteInput).parse("\0")).toBeNull();
  expect(errorOf(labelInput, "㈱".repeat(30))).toBe("too_long");
});
