import { eq, gte, lt } from "drizzle-orm";

import type { Database } from "../../database/connection";
import { firstRow } from "../../database/rows";
import { cardConsents, cardRevocations } from "../../database/schema/cards";
import { ownedBy, type Owner } from "../../database/scope";

export const insertConsent = (db: Database, consent: typeof cardConsents.$inferInsert) =>
  db.insert(cardConsents).values(consent);

/** Works once, and only for the person who started it. */
export const takeConsent = (db: Database, owner: Owner, state: string, startedSince: string) =>
  firstRow(
    db
      .delete(cardConsents)
      .where(ownedBy(owner, cardConsents, eq(cardConsents.state, state), gte(cardConsents.createdAt, startedSince)))
      .returning(),
  );

export const deleteConsentsOf = (db: Database, owner: Owner) =>
  db.delete(cardConsents).where(ownedBy(owner, cardConsents));

export const deleteConsentsBefore = (db: Database, instant: string) =>
  db.delete(cardConsents).where(lt(cardConsents.createdAt, instant));

export const insertRevocation = (db: Database, sealedTokens: string, createdAt: string) =>
  db.insert(cardRevocations).values({ sealedTokens, createdAt });

export const listRevocations = (db: Database) => db.select().from(cardRevocations).orderBy(cardRevocations.createdAt);

export const deleteRevocation = (db: Database, id: string) =>
  db.delete(cardRevocations).where(eq(cardRevocations.id, id));

export const deleteRevocationsBefore = (db: Database, instant: string) =>
  db.delete(cardRevocations).where(lt(cardRevocations.createdAt, instant));
