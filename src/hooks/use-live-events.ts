import { useQueryClient } from "@tanstack/react-query";
import { useEffect } from "react";

import { EventSocket } from "@/api/event-socket";
import type { VisitKind } from "@/api/generated";
import { invalidateResources, type Resource } from "@/api/resources";
import { useAppForeground } from "@/hooks/use-app-foreground";
import { useGateways } from "@/providers/gateways";
import { useIsOffline } from "@/stores/connection";
import { setSocketConnected } from "@/stores/live-updates";

// A burst of events causes one refetch.
const COALESCING_DELAY_MS = 100;

const RESOURCES_BY_VISIT_KIND: Record<VisitKind, Resource[]> = {
  reservation: ["history", "points", "profile", "reservation", "staff-reservations"],
  ticket: ["facility", "history", "points", "profile", "staff-queue", "ticket"],
  order: ["history", "order", "points", "profile", "staff-orders"],
};

/** Keeps the socket open while the phone is online, and refetches what its events make stale. */
export function useLiveEvents(eventSocket: EventSocket) {
  const queryClient = useQueryClient();
  const { push } = useGateways();
  const isOffline = useIsOffline();

  useEffect(() => {
    const staleResources = new Set<Resource>();
    let timer: ReturnType<typeof setTimeout> | undefined;

    function refetchStaleResources() {
      void invalidateResources(queryClient, [...staleResources]);
      staleResources.clear();
    }

    function markStale(resources: Resource[]) {
      if (staleResources.size === 0) timer = setTimeout(refetchStaleResources, COALESCING_DELAY_MS);
      resources.forEach((resource) => staleResources.add(resource));
    }

    const removeListeners = [
      eventSocket.changes.addListener((visitKind) => markStale(RESOURCES_BY_VISIT_KIND[visitKind])),
      push.onMessage((message) => markStale(RESOURCES_BY_VISIT_KIND[message.visit_kind])),
      eventSocket.statuses.addListener((status) => {
        setSocketConnected(status === "connected");
        if (status === "connected") markStale(Object.values(RESOURCES_BY_VISIT_KIND).flat());
        // If the token is revoked, the refused request ends the session.
        if (status === "unauthorized") markStale(["profile"]);
      }),
    ];
    return () => {
      clearTimeout(timer);
      removeListeners.forEach((removeListener) => removeListener());
    };
  }, [eventSocket, push, queryClient]);

  useEffect(() => {
    if (isOffline) return;
    eventSocket.open();
    return () => eventSocket.close();
  }, [eventSocket, isOffline]);

  useAppForeground(() => !isOffline && eventSocket.open());
}
