import { found } from "@expense/domain/errors";

import type { Actor } from "../actor";
import type { ClaimRow } from "../database/schema/claims";

/**
 * A receipt, item or claim is seen by its owner, the company's admins, and its route's approvers once submitted.
 * What was kept after its owner's erasure is for admins alone.
 */
export const maySee = (
  actor: Actor,
  ownerId: string,
  claim: Pick<ClaimRow, "status" | "approverIds" | "restricted"> | null,
): boolean =>
  actor.id === ownerId ||
  actor.role === "admin" ||
  (claim !== null && !claim.restricted && claim.status !== "draft" && claim.approverIds.includes(actor.id));

/** What somebody may not have does not exist for them. */
export const foundIf = <Row>(row: Row | undefined, allowed: (row: Row) => boolean): Row =>
  found(row !== undefined && allowed(row) ? row : undefined);
