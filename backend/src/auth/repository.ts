import { and, desc, eq, gt, inArray, lt, sql } from "drizzle-orm";

import type { Database } from "../database/connection";
import { firstRow, onlyRow } from "../database/rows";
import { sessions, signInCodes } from "../database/schema/auth";
import { users } from "../database/schema/people";

const codesSince = (userId: string, since: string) =>
  and(eq(signInCodes.userId, userId), gt(signInCodes.createdAt, since));

/** Holds the user's row, so that requests at the same moment cannot pass the limit on codes together. */
export const lockActiveUser = (tx: Database, email: string) =>
  firstRow(
    tx
      .select()
      .from(users)
      .where(and(eq(users.email, email), eq(users.active, true)))
      .for("no key update"),
  );

export const countCodesSince = (db: Database, userId: string, since: string) =>
  db.$count(signInCodes, codesSince(userId, since));

export const insertCode = (db: Database, code: typeof signInCodes.$inferInsert) => db.insert(signInCodes).values(code);

/** Spends one try of the newest code, if it has one left. */
export function spendTry(db: Database, userId: string, since: string) {
  const newest = db
    .select({ id: signInCodes.id })
    .from(signInCodes)
    .where(codesSince(userId, since))
    .orderBy(desc(signInCodes.createdAt))
    .limit(1);
  return firstRow(
    db
      .update(signInCodes)
      .set({ triesLeft: sql`${signInCodes.triesLeft} - 1` })
      .where(and(inArray(signInCodes.id, newest), gt(signInCodes.triesLeft, 0)))
      .returning(),
  );
}

export const deleteCodesOf = (db: Database, userId: string) =>
  db.delete(signInCodes).where(eq(signInCodes.userId, userId));

export const deleteCodesBefore = (db: Database, before: string) =>
  db.delete(signInCodes).where(lt(signInCodes.createdAt, before));

export const insertSession = (db: Database, userId: string, at: string) =>
  onlyRow(db.insert(sessions).values({ userId, signedInAt: at, refreshedAt: at }).returning());

export const findLiveSession = (db: Database, id: string) =>
  firstRow(
    db
      .select({ session: sessions, role: users.role, companyId: users.companyId })
      .from(sessions)
      .innerJoin(users, eq(users.id, sessions.userId))
      .where(and(eq(sessions.id, id), eq(users.active, true))),
  );

export const rotateSession = (db: Database, id: string, from: number, at: string) =>
  db
    .update(sessions)
    .set({ generation: from + 1, refreshedAt: at })
    .where(and(eq(sessions.id, id), eq(sessions.generation, from)));

export const deleteSession = (db: Database, id: string) => db.delete(sessions).where(eq(sessions.id, id));

export const deleteSessionsIdleSince = (db: Database, before: string) =>
  db.delete(sessions).where(lt(sessions.refreshedAt, before));

export const deleteSessionsOf = (db: Database, userId: string) =>
  db.delete(sessions).where(eq(sessions.userId, userId));
