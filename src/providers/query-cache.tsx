import { type QueryClient, useIsRestoring, useQueryClient } from "@tanstack/react-query";
import { PersistQueryClientProvider } from "@tanstack/react-query-persist-client";
import { type PropsWithChildren, useEffect, useState } from "react";

import { createPersistOptions } from "@/api/cache-persister";
import { getHealth } from "@/api/generated";
import { createQueryClient } from "@/api/query-client";
import { useConnectionStore, useIsOffline } from "@/stores/connection";

const HEALTH_CHECK_INTERVAL_MS = 5000;

/** After an outage, checks the server's health until it answers, and then refetches. */
function useServerRecovery(queryClient: QueryClient) {
  const needsRefetch = useConnectionStore((state) => state.needsRefetch);
  const isOffline = useIsOffline();

  useEffect(() => {
    if (!needsRefetch || isOffline) return;
    function refetchQueries() {
      useConnectionStore.setState({ needsRefetch: false });
      void queryClient.invalidateQueries();
    }
    const timer = setInterval(() => getHealth().then(refetchQueries, () => undefined), HEALTH_CHECK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isOffline, needsRefetch, queryClient]);
}

/** Screens wait for the stored cache, because a query takes its initial data from other queries only once. */
function RestoredContent({ children }: PropsWithChildren) {
  const queryClient = useQueryClient();
  // Cancels requests and timers. It runs after the provider has stopped persisting, so the stored cache is kept.
  useEffect(() => () => queryClient.clear(), [queryClient]);

  return useIsRestoring() ? null : children;
}

export function QueryCacheProvider({ children }: PropsWithChildren) {
  const [queryClient] = useState(createQueryClient);
  const [persistOptions] = useState(createPersistOptions);
  useServerRecovery(queryClient);

  return (
    <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
      <RestoredContent>{children}</RestoredContent>
    </PersistQueryClientProvider>
  );
}
