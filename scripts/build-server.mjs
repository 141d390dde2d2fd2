// Bundles the backend and the reader into dist/server. Also vitest's global set-up, as tests start the worker from there.
import { build } from "esbuild";
import { existsSync, mkdirSync, readFileSync, writeFileSync } from "node:fs";
import { dirname } from "node:path";
import { fileURLToPath } from "node:url";

const root = fileURLToPath(new URL("..", import.meta.url));
const { dependencies } = JSON.parse(readFileSync(new URL("../package.json", import.meta.url), "utf8"));

export default async function buildServer() {
  const { outputFiles } = await build({
    write: false,
    absWorkingDir: root,
    entryPoints: {
      cli: "backend/src/cli.ts",
      worker: "reader/workers/worker.ts",
      "statement-worker": "backend/src/cards/statements/worker.ts",
    },
    outdir: "dist/server",
    bundle: true,
    splitting: true,
    platform: "node",
    format: "esm",
    target: "node20.19",
    external: Object.keys(dependencies),
    logLevel: "warning",
  });
  // An unchanged file is left alone, since a running server or test may be about to load it.
  for (const { path, contents } of outputFiles) {
    if (existsSync(path) && readFileSync(path).equals(contents)) continue;
    mkdirSync(dirname(path), { recursive: true });
    writeFileSync(path, contents, { mode: 0o755 });
  }
}

if (process.argv[1] === fileURLToPath(import.meta.url)) await buildServer();
