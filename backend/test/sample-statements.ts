import { readFileSync } from "node:fs";

export const samplePath = (file) => new URL(`statements/${file}`, import.meta.url).pathname;

/** Invented statements in real layouts, each with the lines it must give on `SAMPLE_DAY`. */
export const SAMPLES = JSON.parse(readFileSync(samplePath("expected.json"), "utf8")).map((sample) => ({
  ...sample,
  bytes: readFileSync(samplePath(sample.file)),
}));

export const SAMPLE_DAY = "2027-01-06";

export const sampleOf = (issuer) => SAMPLES.find((sample) => sample.issuer === issuer);
