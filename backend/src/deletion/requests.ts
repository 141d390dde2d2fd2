import { hasOpenMatters, type DeletionRequest, type Settlement } from "@expense/domain/api/deletion";
import { tokyoDay } from "@expense/domain/dates";
import { dueDay, referenceOf } from "@expense/domain/deletion/requests";
import { outcomeNote } from "@expense/domain/deletion/wording";
import { found, Refusal } from "@expense/domain/errors";
import type { Language } from "@expense/domain/language";

import type { Employee } from "../actor";
import type { Change } from "../audit/change";
import { requireFreshSignIn } from "../auth/fresh-sign-in";
import { foundIf } from "../claims/visibility";
import type { Context } from "../context";
import type { Database } from "../database/connection";
import type { RequestRow } from "../database/schema/deletion";
import { adminIds, notify } from "../notifications/notify";
import { findColleague } from "../users/repository";
import { beginErasure, ERASE_PERSON } from "./erasure";
import { takeInventory } from "./inventory";
import { subjectOf } from "./judge";
import { contactOf, queueAcknowledgement, queueRefusal } from "./mail";
import { openMatters, settleMatter } from "./matters";
import { findLatestRequest, findRequest, requestRows, type LoadedRequest } from "./repository";

const isUndecided = ({ state, startedAt }: RequestRow) => state === "open" && startedAt === null;

export const isOverdue = (request: RequestRow, now: Date | string) =>
  isUndecided(request) && dueDay(request.createdAt) < tokyoDay(now);

export function requestView(request: LoadedRequest, now: Date, language: Language): DeletionRequest {
  const outcome = request.state === "done" ? request.outcome : null;
  return {
    ...request,
    reference: referenceOf(request.id),
    erasing: request.state === "open" && request.startedAt !== null,
    note: outcome ? outcomeNote(outcome, language) : request.refusalReason,
    outcome,
    dueOn: dueDay(request.createdAt),
    overdue: isOverdue(request, now),
  };
}

export const visibleRequest = async (db: Database, actor: Employee, id: string) =>
  foundIf(await findRequest(db, actor, id), ({ userId }) => actor.role === "admin" || userId === actor.id);

export async function previewErasure({ db, now }: Context, request: Parameters<typeof subjectOf>[0]) {
  const subject = subjectOf(request, now());
  return { ...(await takeInventory(db, subject)), matters: await openMatters(db, subject) };
}

const personOf = async (change: Change, { userId }: { userId: string }) =>
  found(await findColleague(change.tx, change, userId));

export async function tellAdmins(change: Change, request: RequestRow, kind: "deletion_requested" | "deletion_overdue") {
  const others = (await adminIds(change)).filter((id) => id !== change.actorId && id !== request.userId);
  await notify(change, others, kind, {});
}

export async function fileRequest(change: Change, actor: Employee, userId = actor.id) {
  const filedByAdmin = userId !== actor.id;
  if (!filedByAdmin) requireFreshSignIn(change.context, actor);
  else if (actor.role !== "admin") throw new Refusal("forbidden");

  const person = await personOf(change, { userId });
  if (person.erasedAt) throw new Refusal("user_erased");
  // Otherwise one admin could erase, alone and at once, a colleague who never asked.
  if (filedByAdmin && person.active) throw Refusal.ofField("userId", "person_can_ask");
  if ((await findLatestRequest(change.tx, change, userId))?.state === "open") throw new Refusal("request_already_open");

  const request = await requestRows.insert(change, { userId, filedByAdmin, createdAt: change.at });
  await queueAcknowledgement(change, request, person);
  await tellAdmins(change, request, "deletion_requested");
  return request;
}

function checkUndecided(request: RequestRow) {
  if (!isUndecided(request)) throw new Refusal("request_decided");
}

/** Nobody answers their own request. */
async function requestToAnswer(change: Change, admin: Employee, id: string) {
  const request = await visibleRequest(change.tx, admin, id);
  if (request.userId === admin.id) throw new Refusal("own_request");
  return request;
}

export async function cancelRequest(change: Change, actor: Employee, id: string) {
  const request = await visibleRequest(change.tx, actor, id);
  // An admin who will not erase somebody who asked must refuse, and say why.
  if (request.userId !== actor.id && !request.filedByAdmin) throw new Refusal("forbidden");
  checkUndecided(request);
  return requestRows.update(change, request, "cancelled", { state: "cancelled", closedAt: change.at });
}

export async function refuseRequest(change: Change, admin: Employee, id: string, refusalReason: string) {
  const request = await requestToAnswer(change, admin, id);
  checkUndecided(request);
  await queueRefusal(change, request, await personOf(change, request), refusalReason);
  return requestRows.update(change, request, "refused", { state: "refused", refusalReason, closedAt: change.at });
}

export async function settleForRequest(change: Change, admin: Employee, id: string, settlement: Settlement) {
  const request = await requestToAnswer(change, admin, id);
  checkUndecided(request);
  await settleMatter(change, subjectOf(request, change.at), settlement);
}

export async function completeRequest(change: Change, admin: Employee, id: string) {
  const request = await requestToAnswer(change, admin, id);
  if (request.state !== "open") throw new Refusal("request_decided");
  if (request.startedAt) {
    await change.enqueue(ERASE_PERSON, { requestId: id });
    return request;
  }
  if (hasOpenMatters(await openMatters(change.tx, subjectOf(request, change.at)))) throw new Refusal("matters_open");
  const person = await personOf(change, request);
  return beginErasure(change, request, person, contactOf(person));
}
