// Deletion requests, through the API, for tests to build on.
import { addToDay, startOfTokyoDay, tokyoDay } from "@expense/domain/dates";

import { runErasure } from "../../src/deletion/erasure";
import { listRequestsToReview } from "../../src/deletion/repository";
import { completeRequest } from "../../src/deletion/requests";
import { changeAs } from "../../src/audit/change";
import type { Backend, Company, Person } from "../backend";
import { eventually } from "../steps";

export const REASON = { reason: "係争中の案件に関係するため" };

export const BANK_DETAILS = {
  bankName: "みなと銀行",
  bankCode: "0562",
  branchName: "本店営業部",
  branchCode: "001",
  accountType: "ordinary",
  accountNumber: "7654321",
  holderName: "サトウ ハナコ",
};

export const ask = (person: Person) => person.post("/deletion-requests", {});

export const previewOf = ({ admin }: Company, request: { id: string }) =>
  admin.get(`/deletion-requests/${request.id}/preview`);

export const settle = ({ admin }: Company, request: { id: string }, settlement: object) =>
  admin.post(`/deletion-requests/${request.id}/settlements`, settlement);

export async function settleClaims(company: Company, request: { id: string }) {
  const { submitted, unpaid } = (await previewOf(company, request)).matters;
  for (const { id } of submitted.claims) await settle(company, request, { action: "withdraw", claimId: id });
  for (const { id } of unpaid.claims) await settle(company, request, { action: "settleElsewhere", claimId: id });
}

export const whenDone = ({ admin }: Company, { id }: { id: string }) =>
  eventually(() => admin.get(`/deletion-requests/${id}`).then((request) => request.state === "done" && request));

export const complete = async (company: Company, request: { id: string }) =>
  whenDone(company, await company.admin.post(`/deletion-requests/${request.id}/complete`, {}));

/** From the request to `done`. */
export async function erase(company: Company, person = company.applicant) {
  const request = await ask(person);
  await settleClaims(company, request);
  return complete(company, request);
}

/** Completes a request, and loses its job, so that the test runs the erasure itself. */
export function beginOnly({ context }: Backend, { admin }: Company, request: { id: string }) {
  const actor = { ...admin, role: "admin" };
  const withoutJobs = { ...context, jobs: { ...context.jobs, send: async () => {} } };
  return changeAs(withoutJobs, actor, (change) => completeRequest(change, actor, request.id));
}

export const hold = (company: Company, receipt?: { id: string }, person = company.applicant) =>
  company.admin.post("/legal-holds", { ...REASON, userId: person.id, receiptId: receipt?.id });

export const setDay = (backend: Backend, day: string) =>
  backend.setClock(new Date(startOfTokyoDay(day).getTime() + 3 * 3_600_000));

/** Moves the clock `days` on from `day`, and does for this request what the nightly job would. */
export async function nightOf(backend: Backend, request: { id: string }, day: string, days = 0) {
  setDay(backend, addToDay(day, days, "day"));
  const due = await listRequestsToReview(backend.context.db, tokyoDay(backend.context.now()));
  if (due.some(({ id }) => id === request.id)) await runErasure(backend.context, { requestId: request.id });
}

export const statusOf = async (person: Person, path: string) => (await person.send("GET", path)).status;

export const filesOf = ({ files }: Backend, receipt: { id: string }) =>
  [...files.stored.keys()].filter((key) => key.includes(`/${receipt.id}/`));
