import { tokyoDay } from "@expense/domain/dates";
import { found } from "@expense/domain/errors";

import { asSystem } from "../audit/change";
import type { Context } from "../context";
import { handleJob } from "../jobs/handler";
import { ERASE_PERSON, runErasure } from "./erasure";
import { findRequest, listRequestsToReview, listUnremindedRequests, requestRows } from "./repository";
import { isOverdue, tellAdmins } from "./requests";

/** Also takes up an erasure whose own job has run out of tries. */
export async function reviewKeptEvidence({ db, jobs, now }: Context) {
  for (const { id } of await listRequestsToReview(db, tokyoDay(now())))
    await jobs.send(db, ERASE_PERSON, { requestId: id });
  jobs.wake(ERASE_PERSON);
}

export async function remindOfOverdue(context: Context) {
  for (const listed of await listUnremindedRequests(context.db)) {
    await asSystem(context, listed, async (change) => {
      const request = found(await findRequest(change.tx, change, listed.id));
      if (request.overdueNotified || !isOverdue(request, change.at)) return;
      await requestRows.update(change, request, "overdue", { overdueNotified: true });
      await tellAdmins(change, request, "deletion_overdue");
    });
  }
}

export const deletionJobs = [
  handleJob(ERASE_PERSON, runErasure, () => 2),
  handleJob({ name: "review-kept-evidence", timeoutSeconds: 600, cron: "0 3 * * *" }, reviewKeptEvidence),
  handleJob({ name: "remind-of-deletion-requests", timeoutSeconds: 600, cron: "0 9 * * *" }, remindOfOverdue),
];
