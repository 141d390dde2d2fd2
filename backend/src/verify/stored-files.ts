import type { Finding } from "@expense/domain/api/evidence";
import pLimit from "p-limit";

import type { FieldChanges } from "../audit/chain";
import type { Context } from "../context";
import { findExport } from "../exports/repository";
import { hashOfStored } from "../files/hashing";
import { FILES_AT_ONCE } from "../files/store";
import { listImagesOf, wasRemovedLater, type Link } from "./repository";

export type Stores = Pick<Context, "db" | "files">;

type Expected = { key: string | null; sha256: string | null };

const isImage = ({ entry }: Link) => entry.entity === "image" && entry.action === "stored";
const isExport = ({ entry }: Link) => entry.entity === "export" && entry.action === "written";

function recordedIn({ values }: Link, field: string) {
  try {
    return values ? (JSON.parse(values.change) as FieldChanges)[field]?.[1] : undefined;
  } catch {
    // Values that are not even JSON have been reported as altered.
    return undefined;
  }
}

async function faultOf(stores: Stores, link: Link, expected: Expected[]) {
  if (await wasRemovedLater(stores.db, link)) return "removed";
  const recorded = recordedIn(link, "sha256");
  for (const { key, sha256 } of expected) {
    const actual = key && (await hashOfStored(stores.files, key));
    // It may have been discarded while it was being looked for.
    if (!actual) return (await wasRemovedLater(stores.db, link)) ? "removed" : "missing";
    if (actual !== sha256 || actual !== (recorded ?? actual)) return "altered";
  }
  return null;
}

/**
 * Checks each file that these entries say was stored. Starting from the chain rather than from the tables
 * also finds a file that was removed or replaced together with its row. Yields null for a file that is intact.
 */
export async function* checkFiles(stores: Stores, companyId: string, links: Link[]): AsyncIterable<Finding | null> {
  const imageLinks = links.filter(isImage);
  const receiptIds = imageLinks.map(({ entry }) => entry.entityId);
  const images = await listImagesOf(stores.db, { companyId }, receiptIds);
  const checked = await pLimit(FILES_AT_ONCE).map(imageLinks, async (link) => {
    const { entityId } = link.entry;
    // Without the entry's values the version is unknown, so all of the receipt's are checked.
    const version = recordedIn(link, "version");
    const rows = images.filter((image) => image.receiptId === entityId && image.version === (version ?? image.version));
    const fault = await faultOf(stores, link, rows.length > 0 ? rows : [{ key: null, sha256: null }]);
    return { fault, subject: `${entityId} v${version ?? "?"}` } as const;
  });
  for (const { fault, subject } of checked) if (fault !== "removed") yield fault && { kind: `image_${fault}`, subject };
  for (const link of links.filter(isExport)) {
    const { entityId } = link.entry;
    const job = await findExport(stores.db, { companyId }, entityId);
    const fault = await faultOf(stores, link, [{ key: job?.fileKey ?? null, sha256: job?.sha256 ?? null }]);
    if (fault !== "removed") yield fault && { kind: `export_${fault}`, subject: entityId };
  }
}
