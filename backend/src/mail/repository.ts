import { eq, lt } from "drizzle-orm";

import type { Database } from "../database/connection";
import { firstRow, onlyRow } from "../database/rows";
import { outbox } from "../database/schema/messages";

export const insertMail = (db: Database, mail: typeof outbox.$inferInsert) =>
  onlyRow(db.insert(outbox).values(mail).returning({ id: outbox.id }));

export const findMail = (db: Database, id: string) => firstRow(db.select().from(outbox).where(eq(outbox.id, id)));

export const deleteMail = (db: Database, id: string) => db.delete(outbox).where(eq(outbox.id, id));

export const deleteExpiredMail = (db: Database, now: string) => db.delete(outbox).where(lt(outbox.expiresAt, now));
