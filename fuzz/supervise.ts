import { execFile, fork } from "node:child_process";
import { once } from "node:events";
import { fileURLToPath } from "node:url";

/** The targets, and how many cases the short form gives each. */
export const TARGETS = { fields: 80, typed: 300, statements: 80, location: 150 };

export const fileOf = (name: string): string => new URL(`targets/${name}.ts`, import.meta.url).href;

/** It ends after `cases` or `seconds`. The same seed and scale give the same inputs in the same order. */
export type Job = { file: string; seed: number; scale: number; cases?: number; seconds?: number };
export type Progress = { input: string; error?: string };

export const CAPS = { caseSeconds: 60, heapMiB: 768, processMiB: 1280 };
const WATCH_MS = 500;

type Report = {
  cases: number;
  slowest: { ms: number; input: string };
  peakMiB: number;
  fault?: { reason: string; input: string };
};

/** Runs one target in a process of its own, and stops it at the first fault, hang or excess of memory. */
export async function fuzz(job: Job, caps = CAPS): Promise<Report> {
  const child = fork(fileURLToPath(new URL("child.ts", import.meta.url)), [JSON.stringify(job)], {
    execArgv: ["--import", "tsx", `--max-old-space-size=${caps.heapMiB}`],
    stdio: ["ignore", "ignore", "pipe", "ipc"],
  });
  const report: Report = { cases: 0, slowest: { ms: 0, input: "" }, peakMiB: 0 };
  let running: { input: string; since: number } | undefined;
  let errorOutput = "";
  const elapsed = () => (running ? Math.round(performance.now() - running.since) : 0);
  const fail = (reason: string, input = running?.input ?? "") => {
    report.fault ??= { reason, input };
    child.kill("SIGKILL");
  };

  child.stderr!.on("data", (text) => (errorOutput += text));
  child.on("message", ({ input, error }: Progress) => {
    if (error) return fail(error, input);
    if (running && elapsed() > report.slowest.ms) report.slowest = { ms: elapsed(), input: running.input };
    running = { input, since: performance.now() };
    report.cases++;
  });
  const watchdog = setInterval(() => {
    if (elapsed() > caps.caseSeconds * 1000) fail(`One case ran for over ${caps.caseSeconds} s.`);
    // The heap's cap does not count buffers.
    execFile("ps", ["-o", "rss=", "-p", String(child.pid)], (_, kibibytes) => {
      report.peakMiB = Math.max(report.peakMiB, Math.round(Number(kibibytes) / 1024));
      if (report.peakMiB > caps.processMiB) fail(`The process grew past ${caps.processMiB} MiB.`);
    });
  }, WATCH_MS);

  const [code, signal] = await once(child, "close");
  clearInterval(watchdog);
  if (code !== 0) fail(`The process ended with ${signal ?? code}.\n${errorOutput}`);
  return report;
}
