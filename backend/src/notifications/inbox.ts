import type { PageQuery } from "@expense/domain/api/endpoint";

import type { Employee } from "../actor";
import { maySee } from "../claims/visibility";
import type { Database } from "../database/connection";
import { mapPage } from "../database/paging";
import { listNotifications } from "./repository";

/** A subject is the claim's title or the receipt's payee as it is now, so it shows only while its record would. */
export const listInbox = async (db: Database, reader: Employee, query: PageQuery) =>
  mapPage(await listNotifications(db, reader, query), ({ subject, receiptOwnerId, claim, ...notification }) => {
    const ownerId = receiptOwnerId ?? claim?.ownerId;
    return { ...notification, subject: ownerId && maySee(reader, ownerId, claim) ? subject : null };
  });
