import type { Endpoint, Page, ReplyOf } from "@expense/domain/api/endpoint";
import {
  hashKey,
  useInfiniteQuery,
  useMutation,
  useQuery,
  type InfiniteData,
  type UseQueryOptions,
} from "@tanstack/react-query";
import { useEffect, useMemo } from "react";

import { showFailure } from "@expense/common/components/toast";

import { send } from "./call";
import { queryClient, queryKeys, reloadData } from "./query-client";
import { readJson, type CallArguments, type CallOf, type LooseCall } from "./transport";

type QueryOptions<Data> = Omit<UseQueryOptions<Data>, "queryKey" | "queryFn" | "select">;

export function useApiQuery<E extends Endpoint>(
  endpoint: E,
  ...[request, options]: CallArguments<E, QueryOptions<ReplyOf<E>>>
) {
  const given = (request ?? {}) as LooseCall;
  return useQuery<ReplyOf<E>>({
    queryKey: queryKeys.one(endpoint, given),
    queryFn: () => send(endpoint, given, readJson<E>),
    ...options,
  });
}

/** Shows a reply at once where `useApiQuery` asks for the same. */
export const setApiData = <E extends Endpoint>(endpoint: E, request: CallOf<E>, data: ReplyOf<E>) =>
  void queryClient.setQueryData<unknown>(queryKeys.one(endpoint, request as LooseCall), data);

type RowOf<E extends Endpoint> = ReplyOf<E> extends Page<infer Row> ? Row : never;

export type Paged<Row> = {
  /** Undefined until the first page is there. */
  rows: Row[] | undefined;
  error: Error | null;
  hasMore: boolean;
  loadingMore: boolean;
  loadMore: () => void;
  refetch: () => Promise<unknown>;
  /** Told when the list is back at its start. */
  onStart?: () => void;
};

type PagedOptions<Row> = { enabled?: boolean; refetchInterval?: (rows: Row[]) => number | false };

const rowsOf = <Row>(pages: Page<Row>[]) => pages.flatMap((page) => page.items);

/** A refresh loads again every page that is held, one after another. So no more are held than are near the screen. */
const PAGES_KEPT = 5;

async function dropLaterPages(queryHash: string) {
  const query = queryClient.getQueryCache().get<InfiniteData<unknown>>(queryHash);
  if (!query?.state.data || query.state.data.pages.length <= PAGES_KEPT) return;
  const { pages, pageParams } = query.state.data;
  const which = { queryKey: query.queryKey, exact: true };
  await queryClient.cancelQueries(which);
  query.setData({ pages: pages.slice(0, PAGES_KEPT), pageParams: pageParams.slice(0, PAGES_KEPT) }, { manual: true });
  await queryClient.invalidateQueries(which);
}

export function usePagedQuery<E extends Endpoint>(
  endpoint: E,
  ...[request, options]: CallArguments<E, PagedOptions<RowOf<E>>>
): Paged<RowOf<E>> {
  const given = (request ?? {}) as LooseCall;
  const queryKey = queryKeys.pages(endpoint, given);
  const query = useInfiniteQuery({
    queryKey,
    async queryFn({ pageParam, signal }): Promise<Page<RowOf<E>>> {
      // A refresh that a newer one has replaced stops here.
      if (signal.aborted) throw signal.reason;
      return send(endpoint, { ...given, query: { ...given.query, cursor: pageParam } }, (response) => response.json());
    },
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    enabled: options?.enabled,
    refetchInterval({ state }) {
      const pages = state.data?.pages ?? [];
      const interval = options?.refetchInterval?.(rowsOf(pages)) ?? false;
      // Far down a list, polling slows so that it asks no more of the server.
      return interval && interval * Math.max(1, pages.length / PAGES_KEPT);
    },
  });
  const queryHash = hashKey(queryKey);
  useEffect(() => () => void dropLaterPages(queryHash), [queryHash]);

  const { data, error, hasNextPage, isFetchingNextPage, isRefetching, fetchNextPage, refetch } = query;
  async function loadMore() {
    // During a refresh the request for a page would be dropped.
    if (isRefetching) await refetch({ cancelRefetch: false });
    await fetchNextPage({ cancelRefetch: false });
  }
  return {
    rows: useMemo(() => data && rowsOf(data.pages), [data]),
    error,
    hasMore: hasNextPage,
    loadingMore: isFetchingNextPage,
    loadMore: () => void (hasNextPage && loadMore()),
    refetch,
    // Only of a list that polls: in the others, rows further down may be ticked.
    onStart: options?.refetchInterval && (() => void dropLaterPages(queryHash)),
  };
}

type ActionOptions<Result, Input> = {
  onSuccess?: (result: Result, input: Input) => unknown;
  /** In place of the toast. */
  onError?: (error: Error) => void;
};

/** Something that a tap does. A failure is shown, and either way the data on screen is loaded again. */
export function useAction<Result, Input = void>(
  action: (input: Input) => Promise<Result>,
  { onSuccess, onError = showFailure }: ActionOptions<Result, Input> = {},
) {
  return useMutation({
    mutationFn: action,
    onSuccess: (result, input) => onSuccess?.(result, input),
    onError: (error) => onError(error),
    onSettled: () => void reloadData(),
  });
}
