import type { Endpoint } from "@expense/domain/api/endpoint";
import { queryOptions, type Query } from "@tanstack/react-query";

import { keepImage, keptImage, receiveFile, releaseImage } from "@expense/common/device/files";
import { currentUser } from "@expense/common/session/store";

import { send } from "./call";
import { queryClient, queryKeys } from "./query-client";
import { pathOf, type CallOf, type LooseCall } from "./transport";

const IMAGE_MEMORY_MS = 5 * 60_000;
/** Of those that nothing shows. A fast scroll passes thousands within that time. */
const SPARE_IMAGES = 100;

const readFile = async (response: Response) => ({
  bytes: new Uint8Array(await response.arrayBuffer()),
  type: response.headers.get("content-type") ?? "",
});

/** A browser saves the file. A phone opens its share sheet. */
export async function download<E extends Endpoint>(endpoint: E, request: CallOf<E>, fileName: string) {
  const handOver = await send(endpoint, request as LooseCall, (response) => receiveFile(fileName, response));
  await handOver();
}

/** For `useQuery` or `prefetchQuery`: a local address for an image that needs a sign-in and never changes. */
export function imageQuery<E extends Endpoint>(endpoint: E, request: CallOf<E>) {
  const path = pathOf(endpoint, request as LooseCall);
  return queryOptions({
    queryKey: queryKeys.image(path),
    async queryFn() {
      const userId = currentUser()?.id ?? "";
      return keptImage(userId, path) ?? keepImage(userId, path, await send(endpoint, request as LooseCall, readFile));
    },
    staleTime: Infinity,
    gcTime: IMAGE_MEMORY_MS,
  });
}

const cache = queryClient.getQueryCache();
/** Oldest first. */
const spare = new Set<Query>();

cache.subscribe(({ type, query }) => {
  if (query.queryKey[0] !== "image") return;
  if (type === "removed" && query.state.data) releaseImage(String(query.state.data));
  const isSpare =
    cache.get(query.queryHash) === query && !query.getObserversCount() && query.state.fetchStatus === "idle";
  if (isSpare) spare.add(query);
  else spare.delete(query);
  const [oldest] = spare;
  if (oldest && spare.size > SPARE_IMAGES) cache.remove(oldest);
});
