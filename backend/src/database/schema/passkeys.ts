import { bigint, index, pgTable, text } from "drizzle-orm/pg-core";

import { instant, primaryId } from "../columns";
import { userId } from "./people";

export const passkeys = pgTable(
  "passkeys",
  {
    id: primaryId(),
    userId: userId(),
    name: text().notNull(),
    credentialId: text().notNull().unique(),
    publicKey: text().notNull(),
    counter: bigint({ mode: "number" }).notNull(),
    createdAt: instant().notNull(),
    /** When the last challenge that it answered was issued. Only a later one is accepted, so none works twice. */
    lastUsedAt: instant(),
  },
  (passkey) => [index().on(passkey.userId)],
);
