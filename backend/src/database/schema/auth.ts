import { index, integer, pgTable, text } from "drizzle-orm/pg-core";

import { instant, primaryId } from "../columns";
import { userId } from "./people";

export const signInCodes = pgTable(
  "sign_in_codes",
  {
    id: primaryId(),
    userId: userId(),
    digest: text().notNull(),
    triesLeft: integer().notNull(),
    createdAt: instant().notNull(),
  },
  (code) => [index().on(code.userId, code.createdAt)],
);

export const sessions = pgTable(
  "sessions",
  {
    id: primaryId(),
    userId: userId(),
    /** Counts rotations of the refresh token. */
    generation: integer().notNull().default(0),
    signedInAt: instant().notNull(),
    refreshedAt: instant().notNull(),
  },
  (session) => [index().on(session.userId)],
);
