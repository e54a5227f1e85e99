import { useMutation, useQuery } from "@tanstack/react-query";

import {
  createSlot,
  deleteSchedule,
  listSchedules,
  saveSchedule,
  type ScheduleInput,
  type SlotCreate,
  type SlotUpdate,
  updateDay,
  updateSlot,
} from "@/api/generated";
import { useReviewedMutation } from "@/api/reviewed-mutation";
import { SLOT_RESOURCES } from "@/api/staff-reservations";

export function useSchedulesQuery() {
  return useQuery({ queryKey: ["schedules"], queryFn: async () => (await listSchedules()).data.items });
}

export function useSaveScheduleMutation(scheduleId: string) {
  return useReviewedMutation((body: ScheduleInput, query) =>
    saveSchedule({ path: { schedule_id: scheduleId }, body, query }),
  );
}

export function useDeleteScheduleMutation() {
  return useReviewedMutation(
    (scheduleId: string, query) => deleteSchedule({ path: { schedule_id: scheduleId }, query }),
    { requiresConfirmation: true },
  );
}

export function useCreateSlotMutation() {
  return useMutation({
    mutationFn: async (body: SlotCreate) => (await createSlot({ body })).data,
    meta: { invalidates: SLOT_RESOURCES, inlineErrorCodes: ["duplicate_slot", "slot_unavailable"] },
  });
}

export function useUpdateSlotMutation(slotId: string) {
  return useMutation({
    mutationFn: async (body: SlotUpdate) => (await updateSlot({ path: { slot_id: slotId }, body })).data,
    meta: { invalidates: SLOT_RESOURCES },
  });
}

export function useUpdateDayMutation(date: string) {
  return useMutation({
    mutationFn: async (isClosed: boolean) => (await updateDay({ path: { date }, body: { is_closed: isClosed } })).data,
    meta: { invalidates: SLOT_RESOURCES },
  });
}
