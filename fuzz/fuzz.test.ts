import { expect, test } from "vitest";

import { CAPS, fileOf, fuzz, TARGETS } from "./supervise";

const seed = 20270106;

test.each(Object.entries(TARGETS))("fuzzing %s finds no fault", async (name, cases) => {
  const report = await fuzz({ file: fileOf(name), seed, scale: 0.003, cases });
  expect(report.fault).toBeUndefined();
  expect(report.cases).toBe(cases);
});

test.each([
  ["a wrong result", `throw new Error("wrong")`, {}, /wrong/],
  ["a hang", "for (;;);", { caseSeconds: 0.2 }, /ran for over/],
  ["a growing heap", "for (const kept = []; ; ) kept.push(Array(1e5).fill(0));", { heapMiB: 64 }, /out of memory/],
])("%s is reported with its input", async (_, body, caps, reason) => {
  const source = `import fc from "${import.meta.resolve("fast-check")}";
    export default () => ({ inputs: fc.constant("bad"), check() { ${body} } });`;
  const file = `data:text/javascript,${encodeURIComponent(source)}`;
  const { fault } = await fuzz({ file, seed, scale: 1, cases: 1 }, { ...CAPS, ...caps });
  expect(fault).toEqual({ reason: expect.stringMatching(reason), input: '"bad"' });
});
