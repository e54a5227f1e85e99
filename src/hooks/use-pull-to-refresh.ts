import { onlineManager } from "@tanstack/react-query";
import { useState } from "react";

/** Returns RefreshControl props whose spinner shows for a pull only, not for background refetches. */
export function usePullToRefresh(refetchData: (() => Promise<unknown>) | undefined) {
  const [refreshing, setRefreshing] = useState(false);

  async function onRefresh() {
    // An offline refetch stays paused until the connection returns, and the spinner would stay with it.
    if (!onlineManager.isOnline()) return;
    setRefreshing(true);
    await refetchData?.();
    setRefreshing(false);
  }

  return { refreshing, onRefresh };
}
