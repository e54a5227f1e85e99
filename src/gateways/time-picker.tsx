import DateTimePicker from "@react-native-community/datetimepicker";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Platform } from "react-native";

import { Button } from "@/components/ui/button";
import { Sheet } from "@/components/ui/sheet";
import type { TimePickerProps } from "@/gateways/types";
import { useThemeName } from "@/providers/theme";

// The picker edits a Date. On a fixed day in UTC, every time of day exists exactly once.
function parseTime(time: string): Date {
  return new Date(`2000-01-01T${time}:00Z`);
}

function formatPickerTime(date: Date): string {
  return date.toISOString().slice(11, 16);
}

export function NativeTimePicker({ title, initialTime, onSelect, onClose }: TimePickerProps) {
  const { t } = useTranslation();
  const themeName = useThemeName();
  const [value, setValue] = useState(() => parseTime(initialTime));
  const sharedProps = { mode: "time", display: "spinner", minuteInterval: 5, timeZoneName: "UTC", value } as const;

  // Android shows the picker as a dialog of its own.
  if (Platform.OS === "android") {
    return (
      <DateTimePicker
        {...sharedProps}
        is24Hour
        onValueChange={(_event, date) => onSelect(formatPickerTime(date))}
        onDismiss={onClose}
      />
    );
  }
  return (
    <Sheet title={title} hasOwnGestures onClose={onClose}>
      {/* The locale selects the 24-hour wheel. */}
      <DateTimePicker
        {...sharedProps}
        locale="en-GB"
        themeVariant={themeName}
        style={{ alignSelf: "center" }}
        onValueChange={(_event, date) => setValue(date)}
      />
      <Button label={t("common.done")} onPress={() => onSelect(formatPickerTime(value))} />
    </Sheet>
  );
}
