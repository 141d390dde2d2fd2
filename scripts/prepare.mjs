// Brings a clone up to date. Runs before anything is installed, so it imports only Node's own modules.
// Progress goes to stderr: stdout belongs to the command that follows.
import { execFileSync, spawnSync } from "node:child_process";
import { createHash } from "node:crypto";
import { existsSync, mkdirSync, readdirSync, readFileSync, writeFileSync } from "node:fs";
import { dirname, join } from "node:path";
import { fileURLToPath } from "node:url";
import { brotliCompressSync, gzipSync } from "node:zlib";

export const root = fileURLToPath(new URL("..", import.meta.url));

const TOOL_SETTINGS = {
  // Without it the ONNX runtime's install script downloads CUDA, which the reader does not use.
  ONNXRUNTIME_NODE_INSTALL: "skip",
  EXPO_OFFLINE: "1",
  EXPO_NO_TELEMETRY: "1",
};
// Syntax trees die young, and a larger nursery spares most of their collection.
export const FOR_BABEL = { NODE_OPTIONS: `${process.env.NODE_OPTIONS ?? ""} --max-semi-space-size=64` };
const GENERATED_FOLDERS = new Set(["node_modules", "dist", ".expo", "android", "ios", "test"]);

export function run(command, args, { cwd = root, env, stdio = ["inherit", 2, 2] } = {}) {
  const { status } = spawnSync(command, args, {
    cwd,
    stdio,
    env: { ...process.env, ...TOOL_SETTINGS, ...env },
    shell: process.platform === "win32",
  });
  if (status !== 0) process.exit(status ?? 1);
}

function filesUnder(folder) {
  return readdirSync(join(root, folder), { withFileTypes: true }).flatMap((entry) => {
    if (!entry.isDirectory()) return [join(folder, entry.name)];
    return GENERATED_FOLDERS.has(entry.name) ? [] : filesUnder(join(folder, entry.name));
  });
}

function whenChanged(files, stampFile, message, work) {
  const fingerprint = () =>
    files.reduce((hash, file) => hash.update(file).update(readFileSync(join(root, file))), createHash("sha256"));
  const stamp = join(root, stampFile);
  const current = fingerprint().digest("hex");
  if (existsSync(stamp) && readFileSync(stamp, "utf8") === current) return;
  console.error(`\n▶ ${message}`);
  work();
  mkdirSync(dirname(stamp), { recursive: true });
  writeFileSync(stamp, current);
}

export function install() {
  // `npm ci` also proves that the lock file is whole, but starts from nothing each time.
  const command = existsSync(join(root, "node_modules")) ? ["install", "--no-save"] : ["ci"];
  whenChanged(["package-lock.json"], "node_modules/.installed", "Installing packages (a minute or two)", () =>
    run("npm", [...command, "--include=dev", "--ignore-scripts", "--no-global", "--loglevel=error"]),
  );
}

export function buildServer() {
  execFileSync(process.execPath, [join(root, "scripts/build-server.mjs")], { stdio: ["ignore", 2, 2] });
}

/** The server sends these copies as they are. */
function precompress(folder) {
  for (const file of filesUnder(folder).map((name) => join(root, name))) {
    const bytes = readFileSync(file);
    writeFileSync(`${file}.br`, brotliCompressSync(bytes));
    writeFileSync(`${file}.gz`, gzipSync(bytes, { level: 9 }));
  }
}

export function buildClient(client) {
  const folders = ["domain/src", "reader/fields", "frontend/common", `frontend/${client}`];
  const sources = folders.flatMap(filesUnder).filter((file) => !/\.test\.tsx?$|\.tsbuildinfo$|expo-env/.test(file));
  const message = `Building the ${client} client for browsers (a minute or two the first time)`;
  whenChanged(["package-lock.json", ...sources], `dist/.${client}-built`, message, () => {
    run(
      "npx",
      ["expo", "export", "--platform", "web", "--max-workers", "2", "--output-dir", join(root, "dist", client)],
      {
        cwd: join(root, "frontend", client),
        // The phone's stays in one piece, since it must go on working offline.
        env: { ...FOR_BABEL, BROWSER_BUILD: "1", EXPO_NO_BUNDLE_SPLITTING: String(client === "phone") },
      },
    );
    if (client === "web") precompress("dist/web/_expo");
  });
}

export function buildAll() {
  buildServer();
  buildClient("web");
  buildClient("phone");
}
