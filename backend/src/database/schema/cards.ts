import type { NewSource } from "@expense/domain/api/cards";
import { SOURCE_TYPES } from "@expense/domain/cards/catalogue";
import { LINK_METHODS, SOURCE_STATES, SYNC_PROBLEMS } from "@expense/domain/cards/sources";
import { PAYERS } from "@expense/domain/items";
import { sql } from "drizzle-orm";
import { boolean, date, index, integer, jsonb, pgTable, text, unique, uuid } from "drizzle-orm/pg-core";

import { instant, primaryId } from "../columns";
import { items } from "./claims";
import { companyId, userId } from "./people";

export const cardSources = pgTable(
  "card_sources",
  {
    id: primaryId(),
    companyId: companyId(),
    ownerId: userId(),
    issuer: text().notNull(),
    type: text({ enum: SOURCE_TYPES }).notNull(),
    label: text().notNull(),
    paidBy: text({ enum: PAYERS }).notNull(),
    method: text({ enum: LINK_METHODS }).notNull(),
    state: text({ enum: SOURCE_STATES }).notNull(),
    /** Gone from its owner's list, and kept only for lines that items use. */
    removed: boolean().notNull().default(false),
    lastSyncAt: instant(),
    createdAt: instant().notNull(),

    providerRef: text().notNull().default(""),
    /** New with each consent, so that a sync begun under an older one writes nothing. */
    consentId: uuid(),
    sealedTokens: text(),
    feedCursor: text(),
    syncProblem: text({ enum: SYNC_PROBLEMS }),
    /** No sync starts before this: one is running, or the provider asked us to wait. */
    busyUntil: instant(),
  },
  (source) => [index().on(source.ownerId)],
);
export type SourceRow = typeof cardSources.$inferSelect;

export const cardLines = pgTable(
  "card_lines",
  {
    id: primaryId(),
    companyId: companyId(),
    ownerId: userId(),
    sourceId: uuid()
      .notNull()
      .references(() => cardSources.id, { onDelete: "cascade" }),
    /** The provider's id, or for a file a digest of the line and its occurrence number. */
    externalId: text().notNull(),
    /** The id is from an earlier consent, and the provider may now give the same purchase another. */
    idIsStale: boolean().notNull().default(false),
    date: date().notNull(),
    description: text().notNull(),
    amountYen: integer().notNull(),
    dismissed: boolean().notNull().default(false),
    /** However its item is deleted, the line is free again. */
    itemId: uuid()
      .unique()
      .references(() => items.id, { onDelete: "set null" }),
  },
  (line) => [
    unique().on(line.sourceId, line.externalId),
    index("card_lines_unmatched")
      .on(line.ownerId, line.dismissed, line.date, line.id)
      .where(sql`${line.itemId} is null`),
    index("card_lines_stale")
      .on(line.sourceId, line.date)
      .where(sql`${line.idIsStale}`),
  ],
);
export type LineRow = typeof cardLines.$inferSelect;

/** Someone is at the provider's consent page. */
export const cardConsents = pgTable("card_consents", {
  state: text().primaryKey(),
  companyId: companyId(),
  ownerId: userId(),
  source: jsonb().$type<NewSource & { sourceId?: string }>().notNull(),
  sealedVerifier: text().notNull(),
  createdAt: instant().notNull(),
});

/** Tokens that the provider has yet to be told to revoke. They are tied to nobody. */
export const cardRevocations = pgTable("card_revocations", {
  id: primaryId(),
  sealedTokens: text().notNull(),
  createdAt: instant().notNull(),
});
