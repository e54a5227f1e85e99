import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useStaffDayQuery } from "@/api/staff-reservations";
import { useUpdateSlotMutation } from "@/api/staff-slots";
import { AffectedReservations } from "@/components/staff/affected-reservations";
import { CapacityRow } from "@/components/staff/capacity-row";
import { RowGroup } from "@/components/ui/card";
import { EditorScreen } from "@/components/ui/editor-screen";
import { HeroCard } from "@/components/ui/hero-card";
import { HeroFigure } from "@/components/ui/hero-figure";
import { SwitchRow } from "@/components/ui/switch-row";
import { Text } from "@/components/ui/text";
import { useDateFormat } from "@/hooks/use-date-format";
import { useRetryDismissal } from "@/hooks/use-retry-dismissal";
import { formatTime, getJapanDate } from "@/lib/japan-time";
import { listActiveReservations } from "@/lib/slots";
import type { ScreenProps } from "@/navigation/types";

export function SlotEditorScreen({ route: { params } }: ScreenProps<"SlotEditor">) {
  const { t } = useTranslation();
  const { formatRelativeDate } = useDateFormat();
  const date = getJapanDate(params.slot.starts_at);
  // The query has the reservations that were made after this screen opened.
  const slot = useStaffDayQuery(date).data?.items.find(({ id }) => id === params.slot.id) ?? params.slot;
  const updateMutation = useUpdateSlotMutation(slot.id);
  const [capacity, setCapacity] = useState(slot.capacity);
  const [isClosed, setIsClosed] = useState(slot.is_closed);
  const minCapacity = Math.max(slot.booked, 1);
  useRetryDismissal(capacity);
  useRetryDismissal(isClosed);

  return (
    <EditorScreen
      title={t("slots.edit")}
      isDirty={capacity !== slot.capacity || isClosed !== slot.is_closed}
      submission={updateMutation}
      isInvalid={capacity < minCapacity}
      onSubmit={() => updateMutation.mutate({ capacity, is_closed: isClosed === slot.is_closed ? null : isClosed })}
    >
      <HeroCard tone={isClosed ? "inactive" : "primary"} illustration="calendar">
        <HeroFigure
          label={formatRelativeDate(date, "long")}
          value={formatTime(slot.starts_at)}
          caption={t("staffReservations.occupancy", { booked: slot.booked, capacity })}
        />
      </HeroCard>
      <RowGroup>
        <CapacityRow value={capacity} min={minCapacity} onChange={setCapacity} />
        <SwitchRow title={t("slots.isOpen")} value={!isClosed} onChange={(isOpen) => setIsClosed(!isOpen)} />
      </RowGroup>
      {isClosed && <AffectedReservations reservations={listActiveReservations(slot)} />}
      <Text variant="detail" color="muted">
        {t(slot.booked > 0 && capacity === slot.booked ? "errors.capacity_below_booked" : "slots.editHint")}
      </Text>
    </EditorScreen>
  );
}
