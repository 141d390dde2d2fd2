// Rows that belong to no person.
import { auditHeads } from "../../database/schema/audit";
import { exportClaims, exportJobs, mailBatches, verifications } from "../../database/schema/books";
import { cardRevocations } from "../../database/schema/cards";
import { paperDisposals } from "../../database/schema/deletion";
import { categories, companies } from "../../database/schema/people";
import { requestCounts } from "../../database/schema/rate-limits";
import { policyFor } from "./declare";

export const COMPANY_TABLES = [
  policyFor(companies, {
    rows: "stay",
    impersonal: [
      "id",
      "name",
      "invoiceRegNo",
      "retentionYears",
      "fiscalYearEndMonth",
      "mailbox",
      "creditAccountName",
      "creditAccountCode",
      "defaultApproverId",
      "secondApproverId",
      "createdAt",
    ],
    note: "An erased approver is taken off the route.",
  }),
  policyFor(categories, {
    rows: "stay",
    impersonal: ["id", "companyId", "name", "accountCode", "taxRate", "active"],
    note: "Account names.",
  }),
  policyFor(mailBatches, {
    rows: "stay",
    impersonal: ["id", "companyId", "barcode", "receivedAt", "count"],
    note: "Envelopes of originals.",
  }),
  policyFor(exportJobs, {
    rows: "stay",
    impersonal: [
      "id",
      "companyId",
      "from",
      "to",
      "format",
      "state",
      "fileKey",
      "sha256",
      "claimCount",
      "itemCount",
      "totalYen",
      "evidenceUntil",
      "createdAt",
    ],
    note: "Totals stay as issued.",
  }),
  policyFor(exportClaims, {
    rows: "stay",
    impersonal: ["claimId", "companyId", "exportId", "lastRow"],
    note: "A link goes with its claim.",
  }),
  policyFor(auditHeads, {
    rows: "stay",
    impersonal: ["companyId", "sequence", "hash"],
    note: "The end of each chain.",
  }),
  policyFor(verifications, {
    rows: "stay",
    impersonal: ["companyId", "state", "verdict", "startedAt"],
    note: "Findings name ids only.",
  }),
  policyFor(paperDisposals, {
    rows: "stay",
    impersonal: ["id", "companyId", "boxCode", "batchId", "date", "amountYen"],
    note: "Where a sheet lies, with its date and amount. Deleted once the paper is destroyed.",
  }),
  policyFor(cardRevocations, {
    rows: "stay",
    erase: ["sealedTokens"],
    impersonal: ["id", "createdAt"],
    note: "Encrypted tokens, tied to nobody. Deleted once revoked, and after 72 hours at the latest.",
  }),
  policyFor(requestCounts, {
    rows: "stay",
    impersonal: ["minute", "caller", "count"],
    note: "Keyed digests of network addresses, deleted when their minute has passed.",
  }),
];
