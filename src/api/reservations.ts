import { useMutation, useQuery } from "@tanstack/react-query";

import {
  cancelReservation,
  createReservation,
  getReservation,
  rescheduleReservation,
  type ReservationCreate,
  type ReservationRead,
  type SlotSelection,
} from "@/api/generated";
import { useVisitCacheWriter } from "@/api/history";
import { useIdempotentRequest } from "@/api/idempotency";
import { useListedItem } from "@/api/listed-item";
import { POLLING_INTERVAL_MS } from "@/stores/live-updates";

const AFFECTED_RESOURCES = ["availability", "facility", "history", "search", "slots"] as const;

export function useReservationQuery(reservationId: string) {
  return useQuery({
    ...useListedItem<ReservationRead>(["history"], reservationId),
    queryKey: ["reservation", reservationId],
    queryFn: async () => (await getReservation({ path: { reservation_id: reservationId } })).data,
    // can_cancel changes as time passes, without any event.
    refetchInterval: (query) => (query.state.data?.can_cancel ? POLLING_INTERVAL_MS : false),
  });
}

export function useCreateReservationMutation() {
  return useMutation({
    mutationFn: useIdempotentRequest<ReservationCreate, ReservationRead>(createReservation<true>),
    onSuccess: useVisitCacheWriter(),
    meta: { invalidates: [...AFFECTED_RESOURCES, "menu"], inlineErrorCodes: ["slot_full"] },
  });
}

export function useCancelReservationMutation(reservationId: string) {
  return useMutation({
    mutationFn: async () => (await cancelReservation({ path: { reservation_id: reservationId } })).data,
    onSuccess: useVisitCacheWriter(),
    meta: { invalidates: [...AFFECTED_RESOURCES, "reservation"] },
  });
}

export function useRescheduleMutation(reservationId: string) {
  return useMutation({
    mutationFn: async (body: SlotSelection) =>
      (await rescheduleReservation({ path: { reservation_id: reservationId }, body })).data,
    onSuccess: useVisitCacheWriter(),
    meta: { invalidates: [...AFFECTED_RESOURCES, "reservation"], inlineErrorCodes: ["slot_full"] },
  });
}
