import { readFileSync } from "node:fs";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { expect, onTestFinished, test } from "vitest";

import { packagePath } from "../../src/paths";
import { createClient } from "../client";
import { freePort, runCommand } from "../production/deployment";
import { capture, eventually } from "../steps";

async function signIn(url, email) {
  const { accessToken } = await createClient(url).post("/auth/verify", { email, code: "000000" });
  return createClient(url, async () => ({ authorization: `Bearer ${accessToken}` }));
}

test("the trial starts empty, reads a sample, keeps its data, and fills in a month on request", async () => {
  const env = { DATA_DIR: await mkdtemp(join(tmpdir(), "trial-")), PORT: String(await freePort()) };
  const url = `http://localhost:${env.PORT}`;
  const started = [];
  onTestFinished(() =>
    Promise.all(started.map((trial) => trial.stop())).then(() => rm(env.DATA_DIR, { recursive: true })),
  );
  async function start(...args) {
    const trial = runCommand(["start", ...args], env);
    started.push(trial);
    await eventually(() => trial.output.includes("Ctrl+C") || trial.child.exitCode !== null);
    return trial;
  }

  const first = await start();
  expect(first.output).toContain(`${url}/phone/`);
  const rival = start();
  expect((await (await signIn(url, "applicant@example.com")).get("/receipts")).items).toEqual([]);
  const elsewhere = await signIn(url, "applicant@example.org");
  const { file, date, amountYen } = JSON.parse(
    readFileSync(packagePath("samples/labels.jsonl"), "utf8").split("\n")[0],
  );
  const receipt = await capture(elsewhere, { bytes: readFileSync(packagePath(`samples/${file}`)) });
  expect(receipt.proposal).toMatchObject({ date, amountYen });
  expect((await rival).output).toContain("Another trial is using");
  expect(await first.stop("SIGINT")).toBe(0);

  await start("--sample-data");
  expect((await elsewhere.get("/receipts")).items.map(({ id }) => id)).toEqual([receipt.id]);
  const applicant = await signIn(url, "applicant@example.com");
  expect(await applicant.get("/home")).toMatchObject({ waitingForData: 2, unclaimedCount: 5 });
  expect((await applicant.get("/claims")).items.map(({ status }) => status)).toEqual(["submitted", "approved"]);
}, 240_000);
