import { tokyoDay, type Day } from "@expense/domain/dates";
import { Refusal } from "@expense/domain/errors";
import type { Role } from "@expense/domain/roles";
import pLimit, { type LimitFunction } from "p-limit";

import type { Employee } from "../actor";
import type { Context } from "../context";
import type { Database } from "../database/connection";
import type { JobKind } from "../jobs/queue";
import { findUser } from "../users/repository";
import { extendChain, type AuditEvent } from "./chain";
import { appendToChain, lockChainHead } from "./repository";

/** One transaction on one company's data. */
export type Change = {
  context: Context;
  tx: Database;
  companyId: string;
  /** Null for the system. */
  actorId: string | null;
  at: string;
  today: Day;
  audit: (event: AuditEvent) => void;
  enqueue: <Payload extends object>(kind: JobKind<Payload>, payload: NoInfer<Payload>) => Promise<void>;
};

// One holds the lock, and the next is ready to take it.
const CONNECTIONS_A_COMPANY = 2;
const queues = new Map<string, LimitFunction>();

/** Writers wait here. At the database each would hold a connection, and a burst would leave none for anybody else. */
function queuedTransaction<Result>(db: Database, companyId: string, work: (tx: Database) => Promise<Result>) {
  const queue = queues.get(companyId) ?? pLimit(CONNECTIONS_A_COMPANY);
  queues.set(companyId, queue);
  return queue(() => db.transaction(work));
}

/**
 * Runs `work` holding the company's lock, and appends its audit entries in the same transaction.
 * A hash chain needs its writers in single file anyway, and the same lock settles every race within a company:
 * what `work` reads through `tx` stays true until it commits. Keep slow work, such as files, outside.
 */
export async function changeCompany<Result>(
  context: Context,
  { companyId, actorId, role }: Pick<Change, "companyId" | "actorId"> & { role?: Role },
  work: (change: Change) => Promise<Result>,
): Promise<Result> {
  const queued = new Set<JobKind>();
  const result = await queuedTransaction(context.db, companyId, async (tx) => {
    const head = await lockChainHead(tx, companyId);
    // The actor may have lost access, or their role, while waiting for the lock.
    const actor = actorId ? await findUser(tx, actorId) : undefined;
    if (actorId && !actor?.active) throw new Refusal("unauthenticated");
    if (role && role !== actor?.role) throw new Refusal("forbidden");

    const at = context.now().toISOString();
    const events: AuditEvent[] = [];
    const outcome = await work({
      context,
      tx,
      companyId,
      actorId,
      at,
      today: tokyoDay(at),
      audit: (event) => events.push(event),
      enqueue(kind, payload) {
        queued.add(kind);
        return context.jobs.send(tx, kind, payload);
      },
    });
    if (events.length > 0) await appendToChain(tx, extendChain(head, events, { actorId, at }));
    return outcome;
  });
  queued.forEach(context.jobs.wake);
  return result;
}

export const changeAs = <Result>(context: Context, actor: Employee, work: (change: Change) => Promise<Result>) =>
  changeCompany(context, { companyId: actor.companyId, actorId: actor.id, role: actor.role }, work);

export const asSystem = <Result>(
  context: Context,
  { companyId }: { companyId: string },
  work: (change: Change) => Promise<Result>,
) => changeCompany(context, { companyId, actorId: null }, work);
