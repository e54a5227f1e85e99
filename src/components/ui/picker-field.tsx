import { useState } from "react";

import { FieldFrame } from "@/components/ui/field-frame";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import type { IconName } from "@/constants/icons";
import { joinClasses } from "@/lib/strings";
import { useGateways } from "@/providers/gateways";
import { useLayout } from "@/providers/layout";

type PickerFieldProps = { label: string; icon: IconName; value: string; errorText?: string; onPress: () => void };

/** Looks like a text field, and opens a picker. */
export function PickerField({ label, icon, value, errorText, onPress }: PickerFieldProps) {
  const { isStacked } = useLayout();
  return (
    <FieldFrame label={label} errorText={errorText}>
      <Touchable
        aria-label={`${label}: ${value}`}
        onPress={onPress}
        className={joinClasses(
          "min-h-[52px] flex-row items-center gap-2 rounded-control border bg-card px-3.5 py-1",
          errorText ? "border-danger" : "border-border",
        )}
      >
        {!isStacked && <Icon name={icon} size={18} color="muted" />}
        <Text variant="cardTitle" className="shrink">
          {value}
        </Text>
      </Touchable>
    </FieldFrame>
  );
}

type TimeFieldProps = { label: string; value: string; errorText?: string; onChange: (time: string) => void };

export function TimeField({ label, value, errorText, onChange }: TimeFieldProps) {
  const { TimePicker } = useGateways();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function selectTime(time: string) {
    setIsPickerOpen(false);
    onChange(time);
  }

  return (
    <>
      <PickerField
        label={label}
        icon="clock"
        value={value}
        errorText={errorText}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <TimePicker
          title={label}
          initialTime={value === "24:00" ? "00:00" : value}
          onSelect={selectTime}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
