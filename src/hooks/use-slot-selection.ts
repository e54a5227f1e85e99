import { useState } from "react";
import { useTranslation } from "react-i18next";

import { getErrorCode } from "@/api/errors";
import type { ReservationRead, SlotRead } from "@/api/generated";
import { useAvailabilityQuery, useSlotsQuery } from "@/api/slots";
import { useRetryDismissal } from "@/hooks/use-retry-dismissal";
import { formatTime, getJapanDate } from "@/lib/japan-time";
import { findNextAvailableDate } from "@/lib/slots";
import { showToast } from "@/lib/toast";

export type HeldSlot = Pick<ReservationRead, "slot_id" | "party_size" | "starts_at">;

type SlotSelectionOptions = {
  facilityId: string;
  initialPartySize: number;
  initialDate?: string;
  /** The reservation being rescheduled. The capacity that it holds is available to it. */
  reservation?: HeldSlot;
};

export type SlotSelectionState = ReturnType<typeof useSlotSelection>;

/** The party size, date and slot of a form that creates or reschedules a reservation. */
export function useSlotSelection({ facilityId, initialPartySize, initialDate, reservation }: SlotSelectionOptions) {
  const { t } = useTranslation();
  const [partySize, setPartySize] = useState(initialPartySize);
  const [chosenDate, setChosenDate] = useState(reservation ? getJapanDate(reservation.starts_at) : initialDate);
  const [chosenSlotId, setChosenSlotId] = useState(reservation?.slot_id);
  const [refusedSlot, setRefusedSlot] = useState<SlotRead>();
  useRetryDismissal(chosenSlotId);
  useRetryDismissal(partySize);

  const availabilityQuery = useAvailabilityQuery(facilityId, partySize);
  const days = availabilityQuery.data ?? [];
  const date = chosenDate ?? findNextAvailableDate(days) ?? days[0]?.date;
  const slotsQuery = useSlotsQuery(facilityId, date, reservation?.slot_id);

  function getUsableCapacity(slot: SlotRead): number {
    return slot.remaining_capacity + (slot.id === reservation?.slot_id ? reservation.party_size : 0);
  }

  const selectableSlots = slotsQuery.data?.filter((slot) => getUsableCapacity(slot) >= partySize) ?? [];
  const selectedSlot = selectableSlots.find((slot) => slot.id === chosenSlotId);

  function selectDate(nextDate: string) {
    setChosenDate(nextDate);
    setRefusedSlot(undefined);
  }

  function selectSlot(slot: SlotRead) {
    selectDate(getJapanDate(slot.starts_at));
    setChosenSlotId(slot.id);
  }

  function handleSubmitError(error: unknown) {
    if (getErrorCode(error) !== "slot_full" || !selectedSlot) return;
    const message = t("reserve.slotTaken", { time: formatTime(selectedSlot.starts_at) });
    showToast({ kind: "error", title: t("errors.slot_full"), message });
    setRefusedSlot(selectedSlot);
    setChosenSlotId(undefined);
  }

  return {
    partySize,
    date,
    selectedSlot,
    selectableSlots,
    refusedSlot,
    isUnchanged: selectedSlot?.id === reservation?.slot_id && partySize === reservation?.party_size,
    availabilityQuery,
    slotsQuery,
    getUsableCapacity,
    setPartySize,
    selectDate,
    selectSlot,
    handleSubmitError,
  };
}
