import type { Verification } from "@expense/domain/api/evidence";

import type { Change } from "../audit/change";
import type { Context } from "../context";
import type { VerificationRow } from "../database/schema/books";
import { handleJob } from "../jobs/handler";
import type { JobKind } from "../jobs/queue";
import { findVerification, saveVerification } from "./repository";
import { emptyVerdict, verifyCompany } from "./verify-company";

const VERIFY: JobKind<{ companyId: string }> = { name: "verify-company", timeoutSeconds: 23 * 3600 };

export const verificationView = ({ verdict, ...run }: VerificationRow): Verification => ({ ...run, ...verdict });

export async function startVerification(change: Change): Promise<VerificationRow> {
  const { companyId, tx } = change;
  const latest = await findVerification(tx, change);
  if (latest?.state === "running") return latest;

  const run = { companyId, state: "running" as const, verdict: emptyVerdict(), startedAt: change.at };
  await saveVerification(tx, run);
  await change.enqueue(VERIFY, { companyId });
  return run;
}

async function runVerification(context: Context, { companyId }: { companyId: string }) {
  const run = await findVerification(context.db, { companyId });
  if (run?.state !== "running") return;
  const save = async (patch: Partial<VerificationRow>) =>
    void (await saveVerification(context.db, { ...run, ...patch }));
  try {
    await save({ state: "done", verdict: await verifyCompany(context, companyId, (verdict) => save({ verdict })) });
  } catch (err) {
    context.log.warn({ err }, "could not finish verifying");
    await save({ state: "failed" });
  }
}

export const verificationJobs = [handleJob(VERIFY, runVerification, () => 2)];
