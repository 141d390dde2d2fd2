import type { Endpoint } from "@expense/domain/api/endpoint";
import { QueryClient } from "@tanstack/react-query";

import { isRefusal } from "./errors";
import type { LooseCall } from "./transport";

export const queryClient = new QueryClient({
  defaultOptions: {
    // "always": without a network a call fails and says so, where the default would wait in silence.
    queries: {
      networkMode: "always",
      refetchOnReconnect: true,
      gcTime: 24 * 60 * 60_000,
      retry: (failures, error) => failures < 1 && !isRefusal(error),
    },
    mutations: { networkMode: "always" },
  },
});

/** Every query key comes from an endpoint's declaration. */
export const queryKeys = {
  all: (endpoint: Endpoint) => ["api", endpoint.path] as const,
  one: (endpoint: Endpoint, request: LooseCall = {}) => [...queryKeys.all(endpoint), "one", request] as const,
  pages: (endpoint: Endpoint, request: LooseCall = {}) => [...queryKeys.all(endpoint), "pages", request] as const,
  image: (path: string) => ["image", path] as const,
};

/** One change reaches many screens (a receipt, its claim, Home's counts), so all that is showing is loaded again. */
export const reloadData = () => queryClient.invalidateQueries({ queryKey: ["api"] });
