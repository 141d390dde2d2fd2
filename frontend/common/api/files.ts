import type { Endpoint } from "@expense/domain/api/endpoint";
import { queryOptions } from "@tanstack/react-query";

import { keepImage, keptImage, receiveFile, releaseImage } from "@expense/common/device/files";
import { currentUser } from "@expense/common/session/store";

import { send } from "./call";
import { queryClient, queryKeys } from "./query-client";
import { pathOf, type CallOf, type LooseCall } from "./transport";

const IMAGE_MEMORY_MS = 5 * 60_000;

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

queryClient.getQueryCache().subscribe(({ type, query }) => {
  if (type === "removed" && query.queryKey[0] === "image" && query.state.data) releaseImage(String(query.state.data));
});
