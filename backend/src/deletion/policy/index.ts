// The one statement of what happens to each piece of data. It drives the preview, the erasure, its final check,
// the download and the tables in docs/deletion.md.
import { COMPANY_TABLES } from "./company";
import type { TablePolicy, Treatment } from "./declare";
import { EVIDENCE_TABLES } from "./evidence";
import { PERSON_TABLES } from "./person";

export const TABLE_POLICIES: TablePolicy[] = [...PERSON_TABLES, ...EVIDENCE_TABLES, ...COMPANY_TABLES];

type PlacePolicy = { treatment: Treatment; note: string };

/** By the top folder of the file store. */
export const FILE_POLICIES: Record<string, PlacePolicy> = {
  "receipts/": {
    treatment: "evidence",
    note: "Images, thumbnails and page previews go or stay with their receipt. Files that no receipt names go.",
  },
  "exports/": {
    treatment: "evidence",
    note: "An issued file is never rewritten. One that names an erased person is removed when its last claim expires.",
  },
  "erasures/": { treatment: "impersonal", note: "The ledger: ids and dates." },
  "chain-heads/": { treatment: "impersonal", note: "Hashes of the audit chain." },
  "key-check/": { treatment: "impersonal", note: "A digest of the server's key." },
};

/** Database schemas that libraries own. */
export const SCHEMA_POLICIES: Record<string, PlacePolicy> = {
  pgboss: { treatment: "impersonal", note: "Job payloads hold ids, and failures are stored without their messages." },
  drizzle: { treatment: "impersonal", note: "Which migrations have run." },
};

export const OTHER_POLICIES: Record<string, PlacePolicy> = {
  Logs: {
    treatment: "impersonal",
    note: "Route patterns, ids and stack frames. No addresses, messages or typed values.",
  },
  "The person's download": { treatment: "erase", note: "Streamed, and never stored." },
  "Text read from images": { treatment: "erase", note: "Never stored. Only the proposed fields are, on the receipt." },
  "The trial's mail folder": {
    treatment: "erase",
    note: "The person's messages are removed, and the last one is written without its address.",
  },
};
