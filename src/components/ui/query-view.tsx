import type { UseQueryResult } from "@tanstack/react-query";
import { type ReactNode, useEffect } from "react";
import { useTranslation } from "react-i18next";

import { getErrorTextKey, isConnectionError } from "@/api/errors";
import { EmptyState } from "@/components/ui/empty-state";
import { StatusBanner } from "@/components/ui/status-banner";
import { useDateFormat } from "@/hooks/use-date-format";
import { hideRetryToast } from "@/lib/toast";
import { useIsOffline } from "@/stores/connection";

export type QueryState<Data> = Pick<UseQueryResult<Data>, "data" | "dataUpdatedAt" | "error"> & {
  refetch: () => Promise<unknown>;
};

/** What a query without data shows: the offline state, the error state or its skeleton. */
export function QueryFallback({ query, skeleton }: { query: QueryState<unknown>; skeleton: ReactNode }) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();

  // For an error response, the toast would only repeat the error state's text and its Retry.
  useEffect(() => {
    if (query.error && !isConnectionError(query.error)) hideRetryToast();
  }, [query.error]);

  if (isOffline) {
    return <EmptyState illustration="antenna" title={t("states.offlineTitle")} message={t("states.offlineMessage")} />;
  }
  if (!query.error) return skeleton;
  return (
    <EmptyState
      illustration="antenna"
      title={t("states.errorTitle")}
      message={t(isConnectionError(query.error) ? "states.connectionHint" : getErrorTextKey(query.error))}
      action={{ label: t("common.retry"), icon: "refresh", variant: "secondary", onPress: query.refetch }}
    />
  );
}

/** Says how old a query's data is when it cannot be refreshed. */
export function StaleDataBanner({ query }: { query: QueryState<unknown> }) {
  const { t } = useTranslation();
  const { formatCompactDateTime } = useDateFormat();
  const isOffline = useIsOffline();

  if (!query.dataUpdatedAt || !(isOffline || query.error)) return null;
  return (
    <StatusBanner
      icon="offline"
      title={t(isOffline ? "states.offlineTitle" : "states.unreachableTitle")}
      message={t("states.lastUpdated", { time: formatCompactDateTime(query.dataUpdatedAt) })}
      action={isOffline ? undefined : { label: t("common.retry"), onPress: query.refetch }}
    />
  );
}

type QueryViewProps<Data> = { query: QueryState<Data>; skeleton: ReactNode; children: (data: Data) => ReactNode };

export function QueryView<Data>({ query, skeleton, children }: QueryViewProps<Data>) {
  if (query.data === undefined) return <QueryFallback query={query} skeleton={skeleton} />;
  return (
    <>
      <StaleDataBanner query={query} />
      {children(query.data)}
    </>
  );
}
