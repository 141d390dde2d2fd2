import type { Endpoint, Page, ReplyOf } from "@expense/domain/api/endpoint";
import { useInfiniteQuery, useMutation, useQuery, type UseQueryOptions } from "@tanstack/react-query";
import { useMemo } from "react";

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
};

type PagedOptions<Row> = { enabled?: boolean; refetchInterval?: (rows: Row[]) => number | false };

const rowsOf = <Row>(pages: Page<Row>[]) => pages.flatMap((page) => page.items);

export function usePagedQuery<E extends Endpoint>(
  endpoint: E,
  ...[request, options]: CallArguments<E, PagedOptions<RowOf<E>>>
): Paged<RowOf<E>> {
  const given = (request ?? {}) as LooseCall;
  const query = useInfiniteQuery({
    queryKey: queryKeys.pages(endpoint, given),
    queryFn: ({ pageParam }): Promise<Page<RowOf<E>>> =>
      send(endpoint, { ...given, query: { ...given.query, cursor: pageParam } }, (response) => response.json()),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    enabled: options?.enabled,
    refetchInterval: ({ state }) => options?.refetchInterval?.(rowsOf(state.data?.pages ?? [])) ?? false,
  });
  const { data, error, hasNextPage, isFetchingNextPage, fetchNextPage, refetch } = query;
  return {
    rows: useMemo(() => data && rowsOf(data.pages), [data]),
    error,
    hasMore: hasNextPage,
    loadingMore: isFetchingNextPage,
    loadMore: () => void (hasNextPage && fetchNextPage({ cancelRefetch: false })),
    refetch,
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
