import { execFileSync } from "node:child_process";
import { readFileSync } from "node:fs";
import { expect, test } from "vitest";

const jsonLines = (text) =>
  text
    .trim()
    .split("\n")
    .map((line) => JSON.parse(line));

test("read prints a line for each file, and goes on after a bad one", () => {
  const { date, amountYen, taxRates, payeeRegNo } = jsonLines(readFileSync("samples/labels.jsonl", "utf8")).find(
    ({ file }) => file === "taxi-3.jpg",
  );
  const files = ["package.json", "missing.jpg", "samples/taxi-3.jpg"];
  const printed = execFileSync(process.execPath, ["dist/server/cli.js", "read", ...files], { encoding: "utf8" });
  expect(jsonLines(printed)).toMatchObject([
    { file: "package.json", error: "This is not a JPEG, PNG, WebP, HEIC or PDF file." },
    { file: "missing.jpg", error: expect.stringContaining("no such file") },
    { file: "samples/taxi-3.jpg", date, amountYen, taxRates, payeeRegNo, ms: expect.any(Number) },
  ]);
});
