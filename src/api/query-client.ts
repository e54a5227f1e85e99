import { MutationCache, QueryCache, QueryClient } from "@tanstack/react-query";

import { getErrorCode, isRetryableError } from "@/api/errors";
import type { ErrorCode } from "@/api/generated";
import { invalidateResources, type Resource } from "@/api/resources";
import { MINUTE_MS } from "@/lib/japan-time";
import { hideToast, showErrorToast } from "@/lib/toast";

declare module "@tanstack/react-query" {
  interface Register {
    queryKey: readonly [Resource, ...unknown[]];
    mutationMeta: {
      /** Refetched after the mutation. A refusal refetches them too, because it shows that they are out of date. */
      invalidates?: readonly Resource[];
      /** Errors that the screen shows itself, without the toast. */
      inlineErrorCodes?: readonly ErrorCode[];
    };
  }
}

const CACHE_LIFETIME_MS = 7 * 24 * 60 * MINUTE_MS;

export function createQueryClient(): QueryClient {
  const queryCache = new QueryCache({
    onError(error, query) {
      // A query that still has data shows StaleDataBanner, which has its own Retry.
      if (query.state.data !== undefined || !isRetryableError(error)) return;
      showErrorToast(error, () => {
        void queryClient.refetchQueries({ type: "active", predicate: ({ state }) => state.status === "error" });
      });
    },
  });

  const mutationCache = new MutationCache({
    // A new write replaces the failed one, so the toast must not offer to repeat that.
    onMutate: hideToast,
    onSuccess(_data, _variables, _context, mutation) {
      void invalidateResources(queryClient, mutation.meta?.invalidates ?? []);
    },
    onError(error, variables, _context, mutation) {
      if (!isRetryableError(error)) void invalidateResources(queryClient, mutation.meta?.invalidates ?? []);
      if (mutation.meta?.inlineErrorCodes?.some((code) => code === getErrorCode(error))) return;
      // A failed retry reaches this handler again, so its rejection needs no other handling.
      showErrorToast(error, () => mutation.execute(variables).catch(() => undefined));
    },
  });

  const queryClient: QueryClient = new QueryClient({
    queryCache,
    mutationCache,
    defaultOptions: {
      // The stored cache mirrors this one, so a query that is dropped here is no longer available offline.
      queries: { retry: false, gcTime: CACHE_LIFETIME_MS },
      // "always" makes an offline write fail at once; the default would queue it for later.
      mutations: { networkMode: "always" },
    },
  });
  return queryClient;
}
