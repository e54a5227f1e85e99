import { useInfiniteQuery, useMutation, useQuery } from "@tanstack/react-query";

import {
  applyReservationAction,
  createPhoneReservation,
  getReservationCalendar,
  getStaffDay,
  listPendingReservations,
  type PhoneReservationCreate,
  rescheduleReservationAsStaff,
  type ReservationAction,
  type SlotSelection,
  type StaffReservationRead,
} from "@/api/generated";
import { useIdempotentRequest } from "@/api/idempotency";
import { CURSOR_PAGING, flattenPages } from "@/api/pagination";
import { POLLING_INTERVAL_MS, useFallbackPollingInterval } from "@/stores/live-updates";

export const SLOT_RESOURCES = ["availability", "facility", "slots", "staff-reservations"] as const;

export function useReservationCalendarQuery() {
  return useQuery({
    queryKey: ["staff-reservations", "calendar"],
    queryFn: async () => (await getReservationCalendar()).data,
    refetchInterval: useFallbackPollingInterval(),
  });
}

export function useStaffDayQuery(date: string) {
  return useQuery({
    queryKey: ["staff-reservations", "day", date],
    queryFn: async () => (await getStaffDay({ query: { date } })).data,
    // can_complete and can_mark_no_show change with the time, which sends no event.
    refetchInterval: POLLING_INTERVAL_MS,
  });
}

export function usePendingReservationsQuery() {
  return useInfiniteQuery({
    queryKey: ["staff-reservations", "pending"],
    queryFn: async ({ pageParam }) => (await listPendingReservations({ query: { cursor: pageParam } })).data,
    ...CURSOR_PAGING,
    select: flattenPages,
    refetchInterval: POLLING_INTERVAL_MS,
  });
}

export function useReservationActionMutation(reservationId: string) {
  return useMutation({
    mutationFn: async (action: ReservationAction) =>
      (await applyReservationAction({ path: { reservation_id: reservationId, action } })).data,
    meta: { invalidates: SLOT_RESOURCES },
  });
}

export function useStaffRescheduleMutation(reservationId: string) {
  return useMutation({
    mutationFn: async (body: SlotSelection) =>
      (await rescheduleReservationAsStaff({ path: { reservation_id: reservationId }, body })).data,
    meta: { invalidates: SLOT_RESOURCES, inlineErrorCodes: ["slot_full"] },
  });
}

export function usePhoneReservationMutation() {
  return useMutation({
    mutationFn: useIdempotentRequest<PhoneReservationCreate, StaffReservationRead>(createPhoneReservation<true>),
    meta: { invalidates: SLOT_RESOURCES, inlineErrorCodes: ["slot_full"] },
  });
}
