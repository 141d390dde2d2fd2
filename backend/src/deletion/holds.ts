import { found, Refusal } from "@expense/domain/errors";

import type { Change } from "../audit/change";
import { foundIf } from "../claims/visibility";
import { findReceipt } from "../receipts/repository";
import { findColleague } from "../users/repository";
import { ERASE_PERSON } from "./erasure";
import { deleteHold, findHold, insertHold } from "./holds-repository";
import { findLatestRequest } from "./repository";

export async function placeHold(
  change: Change,
  { userId, receiptId, reason }: { userId: string; receiptId?: string; reason: string },
) {
  const person = found(await findColleague(change.tx, change, userId));
  if (receiptId) foundIf(await findReceipt(change.tx, change, receiptId), ({ receipt }) => receipt.ownerId === userId);
  return { ...(await insertHold(change, { userId, receiptId: receiptId ?? null, reason })), person };
}

export async function releaseHold(change: Change, id: string) {
  const hold = found(await findHold(change.tx, change, id));
  if (hold.userId === change.actorId) throw new Refusal("own_hold");
  await deleteHold(change, hold);
  const request = await findLatestRequest(change.tx, change, hold.userId);
  if (request?.startedAt) await change.enqueue(ERASE_PERSON, { requestId: request.id });
}
