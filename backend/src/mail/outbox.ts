import type { Context } from "../context";
import type { Database } from "../database/connection";
import { handleJob } from "../jobs/handler";
import type { JobKind } from "../jobs/queue";
import type { Mail } from "./mailer";
import { deleteExpiredMail, deleteMail, findMail, insertMail } from "./repository";

const SEND_MAIL: JobKind<{ mailId: string }> = { name: "send-mail", timeoutSeconds: 120 };
const SWEEP_OUTBOX: JobKind = { name: "sweep-outbox", timeoutSeconds: 120, cron: "*/10 * * * *" };

/** Sends once `tx` commits, and keeps trying until `expiresAt`. The message waits encrypted. */
export async function queueMail(context: Context, tx: Database, userId: string | null, mail: Mail, expiresAt: Date) {
  const { id } = await insertMail(tx, {
    userId,
    sealed: await context.vault.seal(mail),
    expiresAt: expiresAt.toISOString(),
  });
  await context.jobs.send(tx, SEND_MAIL, { mailId: id });
}

export const mailJobs = [
  handleJob(SEND_MAIL, async ({ db, mailer, vault, now }, { mailId }) => {
    const queued = await findMail(db, mailId);
    if (queued && new Date(queued.expiresAt) > now())
      await mailer.send(await vault.unseal<Mail>(queued.sealed), queued.userId);
    await deleteMail(db, mailId);
  }),
  handleJob(SWEEP_OUTBOX, async ({ db, now }) => void (await deleteExpiredMail(db, now().toISOString()))),
];
