import type { Verification } from "@expense/domain/api/evidence";
import dayjs from "dayjs";
import { randomUUID } from "node:crypto";

import type { Change } from "../audit/change";
import type { Context } from "../context";
import type { VerificationRow } from "../database/schema/books";
import { handleJob } from "../jobs/handler";
import type { JobKind } from "../jobs/queue";
import { findVerification, replaceVerification, updateVerification } from "./repository";
import { emptyVerdict, verifyCompany } from "./verify-company";

type Run = { companyId: string; runId: string };

const VERIFY: JobKind<Run> = { name: "verify-company", timeoutSeconds: 23 * 3600 };

/** A run that has been silent this long died with its process. */
const MINUTES_OF_SILENCE = 15;

export function verificationView(run: VerificationRow, now: Date | string): Verification {
  const died = run.state === "running" && dayjs(now).diff(run.progressAt, "minute") >= MINUTES_OF_SILENCE;
  return { ...run.verdict, startedAt: run.startedAt, state: died ? "failed" : run.state };
}

export async function startVerification(change: Change) {
  const latest = await findVerification(change.tx, change);
  const shown = latest && verificationView(latest, change.at);
  if (shown?.state === "running") return shown;

  const ids = { companyId: change.companyId, runId: randomUUID() };
  const run = {
    ...ids,
    state: "running" as const,
    verdict: emptyVerdict(),
    startedAt: change.at,
    progressAt: change.at,
  };
  await replaceVerification(change.tx, run);
  await change.enqueue(VERIFY, ids);
  return verificationView(run, change.at);
}

async function runVerification(context: Context, { companyId, runId }: Run) {
  const run = await findVerification(context.db, { companyId });
  if (run?.runId !== runId || run.state !== "running") return;
  const save = async (patch: Partial<VerificationRow>) =>
    void (await updateVerification(context.db, run, { ...patch, progressAt: context.now().toISOString() }));
  try {
    await save({ state: "done", verdict: await verifyCompany(context, companyId, (verdict) => save({ verdict })) });
  } catch (err) {
    context.log.warn({ err }, "could not finish verifying");
    await save({ state: "failed" });
  }
}

export const verificationJobs = [handleJob(VERIFY, runVerification, () => 2)];
