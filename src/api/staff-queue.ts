import { useMutation, useQuery } from "@tanstack/react-query";

import {
  addWalkIn,
  applyTicketAction,
  getStaffQueue,
  pauseQueue,
  resumeQueue,
  type StaffTicketRead,
  type TicketAction,
  type WalkInCreate,
} from "@/api/generated";
import { useIdempotentRequest } from "@/api/idempotency";
import { useFallbackPollingInterval } from "@/stores/live-updates";

const AFFECTED_RESOURCES = ["facility", "staff-queue"] as const;

export function useStaffQueueQuery() {
  return useQuery({
    queryKey: ["staff-queue"],
    queryFn: async () => (await getStaffQueue()).data,
    refetchInterval: useFallbackPollingInterval(),
  });
}

export function useTicketActionMutation(ticketId: string) {
  return useMutation({
    // With a key, a Retry keeps the ticket of the failed request even after ticketId has changed.
    mutationKey: ["staff-queue", ticketId],
    mutationFn: async (action: TicketAction) =>
      (await applyTicketAction({ path: { ticket_id: ticketId, action } })).data,
    meta: { invalidates: AFFECTED_RESOURCES },
  });
}

export function useQueuePauseMutation() {
  return useMutation({
    mutationFn: async (isPaused: boolean) => (await (isPaused ? pauseQueue() : resumeQueue())).data,
    meta: { invalidates: AFFECTED_RESOURCES },
  });
}

export function useWalkInMutation() {
  return useMutation({
    mutationFn: useIdempotentRequest<WalkInCreate, StaffTicketRead>(addWalkIn<true>),
    meta: { invalidates: AFFECTED_RESOURCES },
  });
}
