import dayjs, { type Dayjs } from "dayjs";

import type { Context } from "../context";
import type { Database } from "../database/connection";
import { inChunks } from "../database/rows";
import { handleJob } from "../jobs/handler";
import type { JobKind } from "../jobs/queue";
import type { Mail } from "./mailer";
import { deleteExpiredMail, deleteMail, findMail, insertMails } from "./repository";

type Sending = JobKind<{ mailId: string }>;
const SEND_MAIL: Sending = { name: "send-mail", timeoutSeconds: 120 };
const SEND_URGENT_MAIL: Sending = { name: "send-urgent-mail", timeoutSeconds: 120 };
const SWEEP_OUTBOX: JobKind = { name: "sweep-outbox", timeoutSeconds: 120, cron: "*/10 * * * *" };

const KEEP_TRYING_HOURS = 72;

export type Outgoing = { userId: string | null; mail: Mail };

async function queue(context: Context, tx: Database, kind: Sending, mails: Outgoing[], until: Dayjs) {
  const expiresAt = until.toISOString();
  for (const chunk of inChunks(mails)) {
    const sealing = chunk.map(async ({ userId, mail }) => ({
      userId,
      sealed: await context.vault.seal(mail),
      expiresAt,
    }));
    await context.jobs.send(tx, kind, ...(await insertMails(tx, await Promise.all(sealing))));
  }
}

/** Sends once `tx` commits, and keeps trying for three days from `at`. A message waits encrypted. */
export const queueMails = (context: Context, tx: Database, mails: Outgoing[], at: Date | string = context.now()) =>
  queue(context, tx, SEND_MAIL, mails, dayjs(at).add(KEEP_TRYING_HOURS, "hour"));

/** For what is useless after `minutes`. It has its own queue, so it never waits behind a payday's alerts. */
export const queueUrgentMail = (context: Context, tx: Database, mail: Outgoing, minutes: number) =>
  queue(context, tx, SEND_URGENT_MAIL, [mail], dayjs(context.now()).add(minutes, "minute"));

async function sendQueued({ db, mailer, vault, now }: Context, { mailId }: { mailId: string }) {
  const queued = await findMail(db, mailId);
  if (queued && new Date(queued.expiresAt) > now())
    await mailer.send(await vault.unseal<Mail>(queued.sealed), queued.userId);
  await deleteMail(db, mailId);
}

export const mailJobs = [
  handleJob(SEND_MAIL, sendQueued),
  handleJob(SEND_URGENT_MAIL, sendQueued),
  handleJob(SWEEP_OUTBOX, async ({ db, now }) => void (await deleteExpiredMail(db, now().toISOString()))),
];
