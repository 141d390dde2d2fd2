import { eq, lt } from "drizzle-orm";

import type { Database } from "../database/connection";
import { firstRow } from "../database/rows";
import { outbox } from "../database/schema/messages";

export const insertMails = (db: Database, mails: (typeof outbox.$inferInsert)[]) =>
  db.insert(outbox).values(mails).returning({ mailId: outbox.id });

export const findMail = (db: Database, id: string) => firstRow(db.select().from(outbox).where(eq(outbox.id, id)));

export const deleteMail = (db: Database, id: string) => db.delete(outbox).where(eq(outbox.id, id));

export const deleteExpiredMail = (db: Database, now: string) => db.delete(outbox).where(lt(outbox.expiresAt, now));
