import { buffer } from "node:stream/consumers";
import { expect, test, vi } from "vitest";

import { zipFile } from "../src/files/zip";

test("a zip stops reading its entries when its reader goes away", async () => {
  let [made, ended] = [0, false];
  async function* endless() {
    try {
      for (;;) yield { path: `${made++}.bin`, content: Buffer.alloc(1 << 20), compress: false };
    } finally {
      ended = true;
    }
  }
  for await (const chunk of zipFile(endless())) if (chunk.length > 0 && made >= 3) break;
  await vi.waitFor(() => expect(ended).toBe(true), 30_000);
  expect(made).toBeLessThan(10);
});

test("a zip fails, rather than ending short, when an entry cannot be read", async () => {
  async function* broken() {
    yield Buffer.from("half");
    throw new Error("The store is down");
  }
  async function* entries() {
    yield { path: "a.bin", content: broken() };
  }
  await expect(buffer(zipFile(entries()))).rejects.toThrow("The store is down");
});
