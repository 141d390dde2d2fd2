import type { Endpoint } from "@expense/domain/api/endpoint";

import { accessTokenOf, refreshSession } from "@expense/common/session/session";
import { currentUser } from "@expense/common/session/store";

import { hasCode } from "./errors";
import { exchange, readJson, type CallArguments, type LooseCall } from "./transport";

/** Sends as this person or not at all, so that nothing of theirs goes out under the next person's sign-in. */
export async function send<Result>(
  endpoint: Endpoint,
  request: LooseCall,
  read: (response: Response) => Promise<Result>,
  userId = currentUser()?.id,
) {
  if (endpoint.access === "public") return exchange(endpoint, request, null, read);
  async function exchangeAsUser() {
    const result = await exchange(endpoint, request, accessTokenOf(userId), read);
    accessTokenOf(userId); // Throws once they have signed out, so that a late reply reaches nobody else.
    return result;
  }
  const token = accessTokenOf(userId);
  try {
    return await exchangeAsUser();
  } catch (error) {
    if (!hasCode(error, "unauthenticated")) throw error;
    if (accessTokenOf(userId) === token) await refreshSession();
    return exchangeAsUser();
  }
}

/** Throws `ApiError` or `NetworkError`. An empty reply is null. */
export const call = <E extends Endpoint>(endpoint: E, ...[request, options]: CallArguments<E, { userId: string }>) =>
  send(endpoint, (request ?? {}) as LooseCall, readJson<E>, options?.userId);
