import { useState } from "react";
import { useTranslation } from "react-i18next";

import { MinutesSheet } from "@/components/staff/minutes-sheet";
import { FieldFrame } from "@/components/ui/field-frame";
import { SegmentedControl } from "@/components/ui/segmented-control";

const COMMON_INTERVALS = [10, 15, 30, 60];
const OTHER_INTERVALS = [5, 20, 25, 40, 45, 50, 75, 90, 120, 150, 180, 240];

export function IntervalSelector({ value, onChange }: { value: number; onChange: (intervalMinutes: number) => void }) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isCommon = COMMON_INTERVALS.includes(value);

  return (
    <FieldFrame label={t("schedules.interval")}>
      <SegmentedControl<number | "other">
        options={[
          ...COMMON_INTERVALS.map((minutes) => ({ value: minutes, label: String(minutes) })),
          { value: "other", label: isCommon ? t("schedules.other") : String(value) },
        ]}
        selectedValue={isCommon ? value : "other"}
        onSelect={(selection) => (selection === "other" ? setIsSheetOpen(true) : onChange(selection))}
      />
      {isSheetOpen && (
        <MinutesSheet
          title={t("schedules.interval")}
          options={OTHER_INTERVALS}
          selectedMinutes={value}
          onSelect={onChange}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </FieldFrame>
  );
}
