import { createHash, randomBytes, randomUUID } from "node:crypto";

import type { AuditEntryRow } from "../database/schema/audit";

export const sha256 = (content: string | Uint8Array): string => createHash("sha256").update(content).digest("hex");

/** For each field that changed, its value before and after. */
export type FieldChanges = Record<string, [unknown, unknown]>;

export type AuditEvent = {
  entity: string;
  entityId: string;
  action: string;
  /** The person whose data the changes are. */
  ownerId: string | null;
  /** Null leaves only a stub. */
  changes: FieldChanges | null;
};

export type ChainHead = { companyId: string; sequence: number; hash: string };

export const digestOf = ({ salt, change }: { salt: string; change: string }): string => sha256(salt + change);

export function hashOf(previousHash: string, entry: Omit<AuditEntryRow, "hash">): string {
  const { id, companyId, sequence, entity, entityId, action, actorId, at, digest } = entry;
  return sha256(JSON.stringify([previousHash, id, companyId, sequence, entity, entityId, action, actorId, at, digest]));
}

export function extendChain(start: ChainHead, events: AuditEvent[], stamp: { actorId: string | null; at: string }) {
  let head = start;
  const links = events.map(({ ownerId, changes, ...event }) => {
    const id = randomUUID();
    const values = changes && {
      entryId: id,
      ownerId,
      salt: randomBytes(16).toString("hex"),
      change: JSON.stringify(changes),
    };
    const position = { companyId: head.companyId, sequence: head.sequence + 1 };
    const entry = { id, ...position, ...event, ...stamp, digest: values ? digestOf(values) : "" };
    head = { ...position, hash: hashOf(head.hash, entry) };
    return { entry: { ...entry, hash: head.hash }, values };
  });
  return { head, entries: links.map(({ entry }) => entry), values: links.flatMap(({ values }) => values ?? []) };
}
