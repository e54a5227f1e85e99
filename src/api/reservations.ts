import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";

import {
  cancelReservation,
  createReservation,
  getReservation,
  type ReservationCreate,
  type ReservationRead,
} from "@/api/generated";
import { useIdempotentRequest } from "@/api/idempotency";

const AFFECTED_RESOURCES = ["availability", "facility", "history", "search", "slots"] as const;

export function useReservationQuery(reservationId: string) {
  return useQuery({
    queryKey: ["reservation", reservationId],
    queryFn: async () => (await getReservation({ path: { reservation_id: reservationId } })).data,
  });
}

function useReservationCacheWriter() {
  const queryClient = useQueryClient();
  return (reservation: ReservationRead) => queryClient.setQueryData(["reservation", reservation.id], reservation);
}

export function useCreateReservationMutation() {
  return useMutation({
    mutationFn: useIdempotentRequest<ReservationCreate, ReservationRead>(createReservation<true>),
    onSuccess: useReservationCacheWriter(),
    meta: { invalidates: [...AFFECTED_RESOURCES, "menu"], inlineErrorCodes: ["slot_full"] },
  });
}

export function useCancelReservationMutation(reservationId: string) {
  return useMutation({
    mutationFn: async () => (await cancelReservation({ path: { reservation_id: reservationId } })).data,
    onSuccess: useReservationCacheWriter(),
    meta: { invalidates: [...AFFECTED_RESOURCES, "reservation"] },
  });
}
