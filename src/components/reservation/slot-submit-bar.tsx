import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { SlotRead } from "@/api/generated";
import { ActionBar } from "@/components/ui/action-bar";
import { Button } from "@/components/ui/button";
import { Text } from "@/components/ui/text";
import { useDateFormat } from "@/hooks/use-date-format";
import type { SlotSelectionState } from "@/hooks/use-slot-selection";
import { formatTime } from "@/lib/japan-time";
import { findClosestSlots, hasCapacity } from "@/lib/slots";
import { useServerTime } from "@/stores/clock";
import { useIsStaff } from "@/stores/session";

type SlotSubmitBarProps = {
  selection: SlotSelectionState;
  label: string;
  isBusy: boolean;
  onSubmit: (slot: SlotRead) => void;
};

function CancelWindowNote({ slot }: { slot: SlotRead }) {
  const { t } = useTranslation();
  const canCancel = useServerTime() <= Date.parse(slot.cancel_deadline) && slot.is_cancel_window_open;
  return (
    <Text variant="detail" color={canCancel ? "muted" : "warning"}>
      {canCancel ? t("reserve.cancelUntil", { time: formatTime(slot.cancel_deadline) }) : t("reserve.cannotCancel")}
    </Text>
  );
}

function ClosestSlotsBar({ slots, onSelect }: { slots: SlotRead[]; onSelect: (slot: SlotRead) => void }) {
  const { t } = useTranslation();

  return (
    <ActionBar>
      <Text variant="detail" weight="medium" color="muted">
        {t("reserve.closestTimes")}
      </Text>
      <View className="flex-row gap-2">
        {slots.map((slot) => (
          <Button
            key={slot.id}
            size="small"
            className="flex-1"
            label={formatTime(slot.starts_at)}
            onPress={() => onSelect(slot)}
          />
        ))}
      </View>
    </ActionBar>
  );
}

export function SlotSubmitBar({ selection, label, isBusy, onSubmit }: SlotSubmitBarProps) {
  const { t } = useTranslation();
  const { formatDateTime } = useDateFormat();
  const isStaff = useIsStaff();
  const { selectedSlot: slot, refusedSlot, isUnchanged } = selection;

  const isFullyUnavailable = selection.availabilityQuery.data?.some(hasCapacity) === false;
  const closestSlots = refusedSlot ? findClosestSlots(selection.selectableSlots, refusedSlot) : [];

  if (closestSlots.length > 0) return <ClosestSlotsBar slots={closestSlots} onSelect={selection.selectSlot} />;
  return (
    <ActionBar requiresConnection>
      <View className="flex-row items-center gap-3">
        <View className="flex-1">
          <Text variant="cardTitle" color={slot ? "foreground" : "muted"}>
            {slot
              ? formatDateTime(slot.starts_at, "medium")
              : t(isFullyUnavailable ? "reserve.fullyUnavailable" : "reserve.chooseTime")}
          </Text>
          {isUnchanged ? (
            <Text variant="detail" color="muted">
              {t("reschedule.unchanged")}
            </Text>
          ) : (
            slot && !isStaff && <CancelWindowNote slot={slot} />
          )}
        </View>
        <View className="min-w-[120px] max-w-[55%]">
          <Button
            label={label}
            requiresConnection
            isDisabled={!slot || isUnchanged}
            isBusy={isBusy}
            onPress={() => slot && onSubmit(slot)}
          />
        </View>
      </View>
    </ActionBar>
  );
}
