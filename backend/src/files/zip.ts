import { PassThrough, Readable } from "node:stream";
import { pipeline } from "node:stream/promises";
import { ZipFile } from "yazl";

export type ZipEntry = { path: string; content: string | Uint8Array | AsyncIterable<Uint8Array>; compress?: boolean };

/** Streams a zip. The next entry is asked for only when the reader has taken the last, so memory stays flat. */
export function zipFile(entries: AsyncIterable<ZipEntry>): AsyncIterable<Uint8Array> {
  const zip = new ZipFile();
  const output = zip.outputStream as PassThrough;
  const abandoned = new AbortController();
  output.once("close", () => abandoned.abort());

  async function fill() {
    for await (const { path, content, compress = true } of entries) {
      const entry = new PassThrough();
      zip.addReadStream(entry, path, { compress });
      const source = typeof content === "string" || content instanceof Uint8Array ? [content] : content;
      await pipeline(Readable.from(source), entry, { signal: abandoned.signal });
    }
    zip.end();
  }
  fill().catch((error: Error) => output.destroy(error));
  return output;
}
