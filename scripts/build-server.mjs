// Bundles the backend and the reader into dist/server. Also vitest's global set-up, as tests start the worker from there.
import { build } from "esbuild";
import { readFileSync } from "node:fs";
import { fileURLToPath } from "node:url";

const root = fileURLToPath(new URL("..", import.meta.url));
const { dependencies } = JSON.parse(readFileSync(new URL("../package.json", import.meta.url), "utf8"));

export default async function buildServer() {
  await build({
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
}

if (process.argv[1] === fileURLToPath(import.meta.url)) await buildServer();
