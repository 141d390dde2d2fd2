import { and, eq, isNotNull, isNull, lte, or } from "drizzle-orm";

import type { Database } from "../database/connection";
import { firstRow, onlyRow } from "../database/rows";
import { cardSources, type SourceRow } from "../database/schema/cards";
import { users } from "../database/schema/people";
import { ownedBy, within, type Owner } from "../database/scope";

export type SourceKey = Pick<SourceRow, "id" | "companyId">;

const theSource = (source: SourceKey) => within(source, cardSources, eq(cardSources.id, source.id));

const selectOwn = (db: Database, owner: Owner, id: string) =>
  db
    .select()
    .from(cardSources)
    .where(ownedBy(owner, cardSources, eq(cardSources.id, id), eq(cardSources.removed, false)));

export const findSource = (db: Database, owner: Owner, id: string) => firstRow(selectOwn(db, owner, id));

/** Lines are written under their source's lock, not the company's, so a long import holds up nobody else. */
export const lockSource = (tx: Database, owner: Owner, id: string) =>
  firstRow(selectOwn(tx, owner, id).for("no key update"));

/** Removed ones too. */
export const listSources = (db: Database, owner: Owner) =>
  db.select().from(cardSources).where(ownedBy(owner, cardSources)).orderBy(cardSources.createdAt, cardSources.id);

export const lockSources = (tx: Database, owner: Owner) => listSources(tx, owner).for("no key update");

export const insertSource = (db: Database, source: typeof cardSources.$inferInsert) =>
  onlyRow(db.insert(cardSources).values(source).returning());

export const updateSource = (db: Database, source: SourceKey, patch: Partial<SourceRow>) =>
  onlyRow(db.update(cardSources).set(patch).where(theSource(source)).returning());

export const deleteSource = (db: Database, source: SourceKey) => db.delete(cardSources).where(theSource(source));

/** Undefined when the source has since been unlinked or relinked. */
export const updateUnderConsent = (db: Database, source: SourceRow, patch: Partial<SourceRow>) =>
  firstRow(
    db
      .update(cardSources)
      .set(patch)
      .where(and(theSource(source), eq(cardSources.consentId, source.consentId ?? source.id)))
      .returning(),
  );

/** Undefined unless the source has a live consent and nobody else is syncing it. */
export const takeSyncTurn = (db: Database, source: SourceKey, now: string, busyUntil: string) =>
  firstRow(
    db
      .update(cardSources)
      .set({ busyUntil })
      .where(
        and(
          theSource(source),
          isNotNull(cardSources.sealedTokens),
          or(isNull(cardSources.busyUntil), lte(cardSources.busyUntil, now)),
        ),
      )
      .returning(),
  );

/** In every company. Nothing is fetched for someone who has left. */
export const listSourcesToSync = (db: Database) =>
  db
    .select({ id: cardSources.id, companyId: cardSources.companyId })
    .from(cardSources)
    .innerJoin(users, eq(users.id, cardSources.ownerId))
    .where(and(isNotNull(cardSources.sealedTokens), eq(users.active, true)));
