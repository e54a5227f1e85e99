import { useMutation, useQuery } from "@tanstack/react-query";

import { cancelTicket, getTicket, joinQueue, type QueueJoinRequest, type TicketRead } from "@/api/generated";
import { useVisitCacheWriter } from "@/api/history";
import { useIdempotentRequest } from "@/api/idempotency";
import { useListedItem } from "@/api/listed-item";
import { POLLING_INTERVAL_MS, useLiveUpdatesStore } from "@/stores/live-updates";

const AFFECTED_RESOURCES = ["facility", "history", "search"] as const;
export const JOIN_REFUSAL_CODES = [
  "feature_off",
  "facility_closed",
  "duplicate_ticket",
  "ticket_limit_reached",
] as const;

export function useTicketQuery(ticketId: string) {
  const needsPolling = useLiveUpdatesStore((state) => !state.isSocketConnected || state.isPushUnavailable);
  return useQuery({
    ...useListedItem<TicketRead>(["history"], ticketId),
    queryKey: ["ticket", ticketId],
    queryFn: async () => (await getTicket({ path: { ticket_id: ticketId } })).data,
    refetchInterval: (query) => needsPolling && query.state.data?.is_upcoming === true && POLLING_INTERVAL_MS,
  });
}

export function useJoinQueueMutation() {
  return useMutation({
    mutationFn: useIdempotentRequest<QueueJoinRequest, TicketRead>(joinQueue<true>),
    onSuccess: useVisitCacheWriter(),
    meta: { invalidates: AFFECTED_RESOURCES, inlineErrorCodes: JOIN_REFUSAL_CODES },
  });
}

export function useCancelTicketMutation(ticketId: string) {
  return useMutation({
    mutationFn: async () => (await cancelTicket({ path: { ticket_id: ticketId } })).data,
    onSuccess: useVisitCacheWriter(),
    meta: { invalidates: [...AFFECTED_RESOURCES, "ticket"] },
  });
}
