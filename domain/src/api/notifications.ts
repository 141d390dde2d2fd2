import { z } from "zod";

import { idSchema } from "../inputs";
import { MAX_PAGE_SIZE } from "../limits";
import { NOTIFICATION_KINDS } from "../notifications";
import { EMPLOYEES } from "../roles";
import { endpoint, instant, pageOf, pageQuery } from "./endpoint";

export const notificationSchema = z.object({
  id: z.string(),
  kind: z.enum(NOTIFICATION_KINDS),
  claimId: z.string().nullable(),
  receiptId: z.string().nullable(),
  /** The claim's title or the receipt's payee, as it is now. */
  subject: z.string().nullable(),
  createdAt: instant,
  readAt: instant.nullable(),
});
export type Notification = z.infer<typeof notificationSchema>;

export const notificationsApi = {
  list: endpoint({
    method: "GET",
    path: "/notifications",
    summary: "The caller's inbox, newest first",
    access: EMPLOYEES,
    query: pageQuery,
    reply: pageOf(notificationSchema),
  }),
  markRead: endpoint({
    method: "POST",
    path: "/notifications/read",
    summary: "Mark these notifications read, or all of them",
    access: EMPLOYEES,
    body: z.object({ ids: z.array(idSchema).max(MAX_PAGE_SIZE).optional() }),
  }),
};
