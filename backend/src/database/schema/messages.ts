import { NOTIFICATION_KINDS } from "@expense/domain/notifications";
import { sql } from "drizzle-orm";
import { index, pgTable, text, uuid } from "drizzle-orm/pg-core";

import { instant, primaryId } from "../columns";
import { claims } from "./claims";
import { companyId, userId, users } from "./people";
import { receipts } from "./receipts";

/** Only ids: the words are made when the inbox is read, so no name or title is copied here. */
export const notifications = pgTable(
  "notifications",
  {
    id: primaryId(),
    companyId: companyId(),
    userId: userId(),
    kind: text({ enum: NOTIFICATION_KINDS }).notNull(),
    claimId: uuid().references(() => claims.id, { onDelete: "cascade" }),
    receiptId: uuid().references(() => receipts.id, { onDelete: "cascade" }),
    createdAt: instant().notNull(),
    readAt: instant(),
  },
  (notification) => [
    index().on(notification.userId, notification.createdAt, notification.id),
    index("notifications_unread")
      .on(notification.userId)
      .where(sql`${notification.readAt} is null`),
    index().on(notification.claimId),
    index().on(notification.receiptId),
  ],
);

export const outbox = pgTable("outbox", {
  id: primaryId(),
  /** Null on the last mail to an erased person. */
  userId: uuid().references(() => users.id),
  /** The encrypted message, address included. */
  sealed: text().notNull(),
  expiresAt: instant().notNull(),
});
