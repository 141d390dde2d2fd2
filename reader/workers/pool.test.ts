import { Refusal } from "@expense/domain/errors";
import { MAX_FILE_BYTES } from "@expense/domain/limits";
import { execFileSync, spawn } from "node:child_process";
import { once } from "node:events";
import { fileURLToPath } from "node:url";
import sharp from "sharp";
import { afterAll, describe, expect, test, vi } from "vitest";

import { removeLocation } from "../documents/remove-location";
import { convertedPhoto, isUpright, markedPaper, pdfOf, pdfWithoutItsFont, photo } from "../documents/test/files";
import { WorkersClosed } from "./lane";
import { createReceiptWorkers } from "./pool";

const workers = createReceiptWorkers({ readers: 1 });
afterAll(() => workers.close());

const brightness = async (image) => (await sharp(image).stats()).channels[0].mean;
const cutShort = (file) => file.subarray(0, Math.floor(file.length * 0.9));
const noise = () =>
  sharp({
    create: { width: 400, height: 400, channels: 3, noise: { type: "gaussian", mean: 128, sigma: 60 } },
  });

describe("accepting and showing a file", () => {
  test.each(["jpeg", "png", "webp"])("a %s is known by its bytes and stored without its location", async (format) => {
    const upload = await photo(format);
    const file = await workers.accept(upload);
    expect(file).toMatchObject({ mediaType: `image/${format}`, pageCount: 1, bytes: await removeLocation(upload) });
  });

  test("known fault 12: a HEIC file is known by its bytes and shown as a JPEG", async () => {
    const file = await workers.accept(convertedPhoto("heic"));
    const preview = await workers.preview(file.bytes, 1);
    expect(file.mediaType).toBe("image/heic");
    expect((await sharp(preview).metadata()).format).toBe("jpeg");
    expect(await isUpright(preview)).toBe(true);
  });

  test.each([1, 2, 3, 4, 5, 6, 7, 8])("known fault 13: orientation %i is shown upright", async (orientation) => {
    const upload = await photo("jpeg", orientation);
    const file = await workers.accept(upload);
    expect(await isUpright(upload)).toBe(orientation === 1);
    expect(await isUpright(file.thumbnail)).toBe(true);
    expect(await isUpright(await workers.preview(file.bytes, 1))).toBe(true);
    expect((await sharp(file.bytes).raw().toBuffer()).equals(await sharp(upload).raw().toBuffer())).toBe(true);
  });

  test("known fault 14: every page of a PDF is shown", async () => {
    const pdf = await pdfOf(3);
    expect(await workers.accept(pdf)).toMatchObject({ mediaType: "application/pdf", pageCount: 3, bytes: pdf });
    for (const page of [1, 2, 3]) expect(await brightness(await workers.preview(pdf, page))).toBeCloseTo(10 * page, 0);
    await expect(workers.preview(pdf, 4)).rejects.toMatchObject({ code: "not_found" });
  });

  test("a PDF that only forbids editing opens", async () => {
    expect((await workers.accept(await pdfOf(1, { ownerPassword: "issuer" }))).pageCount).toBe(1);
  });

  test("Japanese in a PDF that lacks its font is drawn as itself, not as blanks or boxes", async () => {
    const ink = async (text) => 255 - (await brightness(await workers.preview(await pdfWithoutItsFont(text), 1)));
    const fewStrokes = await ink("一一一");
    expect(fewStrokes).toBeGreaterThan(1);
    expect(await ink("領収書")).toBeGreaterThan(3 * fewStrokes);
  });

  test("what is transparent shows white", async () => {
    const clear = sharp({ create: { width: 50, height: 50, channels: 4, background: "#0000" } });
    expect(await brightness(await workers.preview(await clear.png().toBuffer(), 1))).toBe(255);
  });

  test.each([
    ["a large photo shrinks to 4 megapixels", [3000, 4000], [1732, 2309]],
    ["a long strip stays legible", [1200, 12_000], [1000, 10_000]],
    ["a small image is not enlarged", [300, 400], [300, 400]],
  ])("preview size: %s", async (_, size, [width, height]) => {
    const preview = await workers.preview(
      await markedPaper(...size)
        .jpeg()
        .toBuffer(),
      1,
    );
    expect(await sharp(preview).metadata()).toMatchObject({ width, height });
  });
});

async function claimingToBe(side) {
  const jpeg = await markedPaper().jpeg().toBuffer();
  const frame = jpeg.indexOf(Buffer.of(0xff, 0xc0));
  jpeg.writeUInt16BE(side, frame + 5);
  jpeg.writeUInt16BE(side, frame + 7);
  return jpeg;
}

test.each([
  ["an empty file", "file_empty", () => Buffer.alloc(0)],
  ["text", "file_unsupported", () => Buffer.from("領収書 3,300円")],
  ["a GIF", "file_unsupported", () => markedPaper().gif().toBuffer()],
  ["a file over 30 MB", "file_too_large", () => Buffer.alloc(MAX_FILE_BYTES + 1)],
  ["an image over 100 megapixels", "image_too_large", () => claimingToBe(10_001)],
  ["a JPEG cut short", "file_damaged", async () => cutShort(await noise().jpeg().toBuffer())],
  ["a PNG cut short", "file_damaged", async () => cutShort(await noise().png().toBuffer())],
  ["a WebP cut short", "file_damaged", async () => cutShort(await noise().webp().toBuffer())],
  ["a HEIC cut short", "file_damaged", () => cutShort(convertedPhoto("heic"))],
  ["a PDF with no body", "file_damaged", () => Buffer.from("%PDF-1.7\nnothing here")],
  ["a PDF of 21 pages", "pdf_too_many_pages", () => pdfOf(21)],
  ["known fault 14: a locked PDF", "pdf_locked", () => pdfOf(1, { userPassword: "secret" })],
])("%s is refused as %s", async (_, code, make) => {
  const refusal = await workers.accept(await make()).catch((error) => error);
  expect(refusal).toBeInstanceOf(Refusal);
  expect(refusal.code).toBe(code);
});

describe("the child processes", () => {
  function processes() {
    const table = execFileSync("ps", ["-A", "-ww", "-o", "pid=,ppid=,nice=,state=,args="], { encoding: "utf8" });
    return table
      .split("\n")
      .map((row) => row.trim().split(/\s+/))
      .filter(([, , , state, ...args]) => args.join(" ").includes("tinypool") && !state.startsWith("Z"))
      .map((row) => ({ pid: Number(row[0]), parent: Number(row[1]), nice: Number(row[2]) }));
  }
  const childrenOf = (pid) => processes().filter(({ parent }) => parent === pid);

  /** A new pool whose one picture process is running. */
  async function started(options = {}) {
    const others = childrenOf(process.pid).map(({ pid }) => pid);
    const own = () => childrenOf(process.pid).filter(({ pid }) => !others.includes(pid));
    const pool = createReceiptWorkers({ readers: 1, ...options });
    const file = await photo("jpeg");
    await pool.accept(file);
    return { pool, file, own, child: own()[0].pid };
  }

  test("a process that is killed costs no task", async () => {
    const { pool, file, child } = await started();
    process.kill(child, "SIGSTOP");
    const tasks = Promise.allSettled([1, 2, 3, 4].map(() => pool.accept(file)));
    await pool.accept(file);
    process.kill(child, "SIGKILL");
    expect((await tasks).map(({ status }) => status)).toEqual(["fulfilled", "fulfilled", "fulfilled", "fulfilled"]);
    await pool.close();
  });

  test("a task that crashes a second process fails, and the next one runs", async () => {
    const { pool, file, own, child } = await started();
    await Promise.all([1, 2, 3].map(() => pool.accept(file)));
    const second = own().find(({ pid }) => pid !== child).pid;
    process.kill(child, "SIGSTOP");
    const failure = pool.accept(file).catch((error) => error.message);
    await pool.accept(file);
    process.kill(second, "SIGSTOP");
    process.kill(child, "SIGKILL");
    await vi.waitFor(() => expect(() => process.kill(child, 0)).toThrow(), 30_000);
    process.kill(second, "SIGKILL");
    expect(await failure).toContain('"accept" failed');
    expect((await pool.accept(file)).pageCount).toBe(1);
    await pool.close();
  });

  test("a hang is stopped at the time limit, and the next task runs", async () => {
    const { pool, file, own, child } = await started({ timeLimitMs: 8000 });
    process.kill(child, "SIGSTOP");
    await expect(pool.accept(file)).rejects.toThrow("stopped after 8000 ms");
    expect((await pool.accept(file)).pageCount).toBe(1);
    await pool.close();
    await expect.poll(own, { timeout: 30_000 }).toEqual([]);
  });

  test("reading runs at low priority, and an upload does not wait behind it", async () => {
    const { pool, file, own, child } = await started();
    await expect(pool.read(Buffer.alloc(0))).rejects.toThrow();
    const reader = own().find(({ pid }) => pid !== child);
    expect(reader.nice).toBe(19);

    process.kill(reader.pid, "SIGSTOP");
    const readings = Promise.allSettled([pool.read(file), pool.read(file), pool.read(file)]);
    expect((await pool.accept(file)).pageCount).toBe(1);
    await pool.close();
    expect((await readings).map(({ reason }) => reason instanceof WorkersClosed)).toEqual([true, true, true]);
  });

  test("they die with their parent", async () => {
    const program = `
      const { createReceiptWorkers } = await import(${JSON.stringify(new URL("pool.ts", import.meta.url))});
      await createReceiptWorkers({ readers: 1 }).accept(Buffer.alloc(0)).catch(() => console.log("started"));
      setInterval(() => {}, 1000);`;
    const parent = spawn(process.execPath, ["--import", "tsx", "--input-type=module", "-e", program], {
      cwd: fileURLToPath(new URL("../..", import.meta.url)),
    });
    await once(parent.stdout, "data");
    const [child] = childrenOf(parent.pid);
    parent.kill("SIGKILL");
    await expect.poll(() => processes().map(({ pid }) => pid), { timeout: 30_000 }).not.toContain(child.pid);
  });
});
