import type { Inventory, KeptGroup } from "@expense/domain/api/deletion";
import { laterDay } from "@expense/domain/dates";
import { KEEP_REASONS, type Keeping } from "@expense/domain/deletion/keeping";
import { ERASED_KINDS, KEPT_KINDS, type KeptKind } from "@expense/domain/deletion/requests";

import type { Database } from "../database/connection";
import { everyPage } from "../database/paging";
import { cardLines } from "../database/schema/cards";
import { ownedBy } from "../database/scope";
import { judgeClaims, judgeExports, judgeItems, judgeReceipts, type Judge, type Judged, type Subject } from "./judge";
import { TABLE_POLICIES } from "./policy";
import { countErasable } from "./policy-rows";

const JUDGES: Record<KeptKind, Judge<Judged & { cardLineId?: string | null }>> = {
  receipts: judgeReceipts,
  claims: judgeClaims,
  items: judgeItems,
  exports: judgeExports,
};

const ROWS_A_READ = 500;

export async function* everyJudged<Row extends Judged>(db: Database, subject: Subject, judge: Judge<Row>) {
  for await (const rows of everyPage((query) => judge(db, subject, query), ROWS_A_READ)) yield* rows;
}

function countIn(groups: KeptGroup[], kind: KeptKind, { reason, until }: Keeping) {
  const group = groups.find((one) => one.kind === kind && one.reason === reason);
  if (!group) return void groups.push({ kind, reason, count: 1, firstUntil: until, lastUntil: until });
  group.count += 1;
  if (until && group.firstUntil && until < group.firstUntil) group.firstUntil = until;
  if (until && group.lastUntil) group.lastUntil = laterDay(group.lastUntil, until);
}

const inReadingOrder = (a: KeptGroup, b: KeptGroup) =>
  KEEP_REASONS.indexOf(a.reason) - KEEP_REASONS.indexOf(b.reason) ||
  KEPT_KINDS.indexOf(a.kind) - KEPT_KINDS.indexOf(b.kind);

/** What an erasure would remove and keep on the subject's `today`. After one, it finds nothing left to remove. */
export async function takeInventory(db: Database, subject: Subject): Promise<Inventory> {
  const erased = Object.fromEntries(ERASED_KINDS.map((kind) => [kind, 0])) as Inventory["erased"];
  for (const policy of TABLE_POLICIES) {
    if (policy.counted) erased[policy.counted] += await countErasable(db, policy, subject.id);
  }
  erased.cardLines = await db.$count(cardLines, ownedBy(subject, cardLines));

  const kept: KeptGroup[] = [];
  for (const kind of KEPT_KINDS) {
    for await (const { keeping, cardLineId } of everyJudged(db, subject, JUDGES[kind])) {
      if (keeping) countIn(kept, kind, keeping);
      else erased[kind] += 1;
      if (keeping && cardLineId) erased.cardLines -= 1;
    }
  }
  return { erased, kept: kept.sort(inReadingOrder) };
}

const keptCount = ({ kept }: Inventory, kind: KeptKind) =>
  kept.reduce((sum, group) => sum + (group.kind === kind ? group.count : 0), 0);

/** A hold or a shelving may have changed a verdict meanwhile, so what went is what was there less what still is. */
export function outcomeBetween(start: Inventory, end: Inventory): Inventory {
  const gone = KEPT_KINDS.map((kind) => [
    kind,
    Math.max(0, start.erased[kind] + keptCount(start, kind) - keptCount(end, kind)),
  ]);
  return { erased: { ...start.erased, ...Object.fromEntries(gone), profile: 1 }, kept: end.kept };
}
