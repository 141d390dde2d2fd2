import { and, eq, isNull, lt, or } from "drizzle-orm";

import type { Database } from "../database/connection";
import { firstRow } from "../database/rows";
import { passkeys } from "../database/schema/passkeys";

export const listPasskeys = (db: Database, userId: string) =>
  db.select().from(passkeys).where(eq(passkeys.userId, userId)).orderBy(passkeys.createdAt);

/** Nothing when the credential is already known. */
export const insertPasskey = (db: Database, passkey: typeof passkeys.$inferInsert) =>
  firstRow(db.insert(passkeys).values(passkey).onConflictDoNothing().returning());

/** Nothing when the passkey has already answered this challenge or a later one. */
export const recordUse = (db: Database, id: string, use: { lastUsedAt: string; counter: number }) =>
  firstRow(
    db
      .update(passkeys)
      .set(use)
      .where(and(eq(passkeys.id, id), or(isNull(passkeys.lastUsedAt), lt(passkeys.lastUsedAt, use.lastUsedAt))))
      .returning(),
  );

export const deletePasskey = (db: Database, userId: string, id: string) =>
  firstRow(
    db
      .delete(passkeys)
      .where(and(eq(passkeys.userId, userId), eq(passkeys.id, id)))
      .returning(),
  );

export const deletePasskeysOf = (db: Database, userId: string) =>
  db.delete(passkeys).where(eq(passkeys.userId, userId));
