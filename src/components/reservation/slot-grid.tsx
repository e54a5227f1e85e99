import { Fragment } from "react";
import { useTranslation } from "react-i18next";

import type { SlotRead } from "@/api/generated";
import { CellGrid } from "@/components/ui/cell-grid";
import { GroupHeading } from "@/components/ui/headings";
import { OptionCell } from "@/components/ui/option-cell";
import { Text } from "@/components/ui/text";
import type { SlotSelectionState } from "@/hooks/use-slot-selection";
import { groupItems } from "@/lib/collections";
import { formatTime, getDayPeriod } from "@/lib/japan-time";

function describeCapacity(slot: SlotRead, usableCapacity: number, isSelectable: boolean) {
  if (usableCapacity === 0) return { textKey: "reserve.availability.full", color: "muted" } as const;
  if (!isSelectable) return { textKey: "reserve.insufficient", color: "muted" } as const;
  if (slot.is_limited) return { textKey: "reserve.remaining", color: "warning" } as const;
  return { textKey: "reserve.availability.available", color: "success" } as const;
}

function SlotCell({ slot, selection }: { slot: SlotRead; selection: SlotSelectionState }) {
  const { t } = useTranslation();
  const usableCapacity = selection.getUsableCapacity(slot);
  const isSelectable = selection.selectableSlots.includes(slot);
  const isSelected = slot === selection.selectedSlot;
  const { textKey, color } = describeCapacity(slot, usableCapacity, isSelectable);
  const time = formatTime(slot.starts_at);
  const capacityText = t(textKey, { count: usableCapacity });
  const timeColor = isSelectable ? "foreground" : "muted";

  return (
    <OptionCell
      label={`${time}, ${capacityText}`}
      isSelected={isSelected}
      isDisabled={!isSelectable}
      onPress={() => selection.selectSlot(slot)}
    >
      <Text variant="cardTitle" color={isSelected ? "background" : timeColor}>
        {time}
      </Text>
      <Text variant="caption" color={isSelected ? "selected-accent" : color}>
        {capacityText}
      </Text>
    </OptionCell>
  );
}

export function SlotGrid({ slots, selection }: { slots: SlotRead[]; selection: SlotSelectionState }) {
  const { t } = useTranslation();

  return groupItems(slots, (slot) => getDayPeriod(slot.starts_at)).map(([period, periodSlots]) => (
    <Fragment key={period}>
      <GroupHeading title={t(`date.periods.${period}`)} />
      <CellGrid>
        {periodSlots.map((slot) => (
          <SlotCell key={slot.id} slot={slot} selection={selection} />
        ))}
      </CellGrid>
    </Fragment>
  ));
}
