// The person's account, and what hangs on it.
import { eq, sql } from "drizzle-orm";

import { sessions, signInCodes } from "../../database/schema/auth";
import { bankAccounts } from "../../database/schema/bank";
import { cardConsents } from "../../database/schema/cards";
import { deletionRequests } from "../../database/schema/deletion";
import { notifications, outbox } from "../../database/schema/messages";
import { passkeys } from "../../database/schema/passkeys";
import { users, type UserRow } from "../../database/schema/people";
import { policyFor } from "./declare";

export const NAMELESS = {
  displayName: "",
  email: null,
  authSubject: null,
  approverId: null,
  language: "ja",
  alertsByMail: false,
  alertsOnDevice: false,
} satisfies Partial<UserRow>;

export const PERSON_TABLES = [
  policyFor(users, {
    rows: "stay",
    of: (id) => eq(users.id, id),
    blank: NAMELESS,
    impersonal: ["id", "companyId", "role", "active", "erasedAt", "createdAt"],
    counted: "profile",
    download: { name: "profile", without: ["authSubject"] },
    note: "One nameless row stays, so that an audit can tell two leavers apart.",
  }),
  policyFor(bankAccounts, {
    rows: "erase",
    of: (id) => eq(bankAccounts.userId, id),
    erase: ["userId", "companyId", "sealed"],
    counted: "bankDetails",
    note: "Encrypted. The download has them masked.",
  }),
  policyFor(sessions, {
    rows: "erase",
    of: (id) => eq(sessions.userId, id),
    erase: ["id", "userId", "generation", "signedInAt", "refreshedAt"],
    counted: "signIns",
    download: { name: "sign-ins" },
    note: "One row a signed-in device.",
  }),
  policyFor(signInCodes, {
    rows: "erase",
    of: (id) => eq(signInCodes.userId, id),
    erase: ["id", "userId", "digest", "triesLeft", "createdAt"],
    note: "Digests of mailed codes.",
  }),
  policyFor(passkeys, {
    rows: "erase",
    of: (id) => eq(passkeys.userId, id),
    erase: ["id", "userId", "name", "credentialId", "publicKey", "counter", "createdAt", "lastUsedAt"],
    counted: "passkeys",
    download: { name: "passkeys", without: ["credentialId", "publicKey"] },
    note: "Public keys and their names.",
  }),
  policyFor(notifications, {
    rows: "erase",
    of: (id) => eq(notifications.userId, id),
    mentioning: (id) => sql`${notifications.id} in (
      select about.id from notifications about join claims on claims.id = about.claim_id where claims.owner_id = ${id}
      union all
      select about.id from notifications about join receipts on receipts.id = about.receipt_id where receipts.owner_id = ${id}
    )`,
    erase: ["id", "companyId", "userId", "kind", "claimId", "receiptId", "createdAt", "readAt"],
    counted: "notifications",
    download: { name: "notifications" },
    note: "Also other people's notifications about the person's claims and receipts.",
  }),
  policyFor(outbox, {
    rows: "erase",
    of: (id) => eq(outbox.userId, id),
    erase: ["id", "userId", "sealed", "expiresAt"],
    note: "Queued mail, encrypted. The last mail waits here for at most 72 hours.",
  }),
  policyFor(cardConsents, {
    rows: "erase",
    of: (id) => eq(cardConsents.ownerId, id),
    erase: ["state", "companyId", "ownerId", "source", "sealedVerifier", "createdAt"],
    note: "Card links that were begun and not finished.",
  }),
  policyFor(deletionRequests, {
    rows: "stay",
    of: (id) => eq(deletionRequests.userId, id),
    blank: { refusalReason: null },
    erase: ["sealedContact"],
    impersonal: [
      "id",
      "companyId",
      "userId",
      "state",
      "filedByAdmin",
      "overdueNotified",
      "createdAt",
      "startedAt",
      "closedAt",
      "outcome",
      "reviewOn",
    ],
    download: { name: "deletion-requests", without: ["sealedContact"] },
    note: "Counts and dates stay, as proof that the request was answered.",
  }),
];
