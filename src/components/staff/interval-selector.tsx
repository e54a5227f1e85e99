import { useState } from "react";
import { useTranslation } from "react-i18next";

import { FieldFrame } from "@/components/ui/field-frame";
import { OptionSheet } from "@/components/ui/option-sheet";
import { SegmentedControl } from "@/components/ui/segmented-control";

const COMMON_INTERVALS = [10, 15, 30, 60];
const OTHER_INTERVALS = [5, 20, 25, 40, 45, 50, 75, 90, 120, 180];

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
        <OptionSheet
          title={t("schedules.interval")}
          options={OTHER_INTERVALS.map((minutes) => ({ value: minutes, label: t("common.minutes", { minutes }) }))}
          selectedValue={value}
          onSelect={onChange}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </FieldFrame>
  );
}
