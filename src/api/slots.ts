import { keepPreviousData, skipToken, useQuery } from "@tanstack/react-query";

import { listDayAvailability, listSlots } from "@/api/generated";

export function useAvailabilityQuery(facilityId: string, partySize: number) {
  return useQuery({
    queryKey: ["availability", facilityId, partySize],
    queryFn: async () =>
      (await listDayAvailability({ query: { facility_id: facilityId, party_size: partySize } })).data.items,
    placeholderData: keepPreviousData,
  });
}

export function useSlotsQuery(facilityId: string, date: string | undefined, includeSlotId?: string) {
  return useQuery({
    queryKey: ["slots", facilityId, date, includeSlotId],
    queryFn: date
      ? async () =>
          (await listSlots({ query: { facility_id: facilityId, date, include_slot_id: includeSlotId } })).data.items
      : skipToken,
  });
}
