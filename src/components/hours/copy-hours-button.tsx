import { useState } from "react";
import { useTranslation } from "react-i18next";

import type { HoursInterval, Weekday } from "@/api/generated";
import { WeekdaySelector } from "@/components/staff/weekday-selector";
import { Button } from "@/components/ui/button";
import { Callout } from "@/components/ui/callout";
import { FieldFrame } from "@/components/ui/field-frame";
import { LinkButton } from "@/components/ui/link-button";
import { Sheet } from "@/components/ui/sheet";
import { formatIntervals } from "@/lib/hours";

type CopyHoursButtonProps = {
  intervals: HoursInterval[];
  initialWeekdays: Weekday[];
  onCopy: (weekdays: Weekday[]) => void;
};

export function CopyHoursButton({ intervals, initialWeekdays, onCopy }: CopyHoursButtonProps) {
  const { t } = useTranslation();
  const [targetWeekdays, setTargetWeekdays] = useState<Weekday[]>();

  function copyHours(weekdays: Weekday[]) {
    onCopy(weekdays);
    setTargetWeekdays(undefined);
  }

  return (
    <>
      <LinkButton icon="copy" label={t("hours.copyTitle")} onPress={() => setTargetWeekdays(initialWeekdays)} />
      {targetWeekdays && (
        <Sheet title={t("hours.copyTitle")} onClose={() => setTargetWeekdays(undefined)}>
          <Callout tone="primary" icon="clock" message={formatIntervals(t, intervals)} />
          <FieldFrame
            label={t("hours.copyTargets")}
            errorText={targetWeekdays.length === 0 ? t("schedules.noWeekday") : undefined}
          >
            <WeekdaySelector value={targetWeekdays} onChange={setTargetWeekdays} />
          </FieldFrame>
          <Button
            className="mt-2"
            label={t("hours.copy")}
            isDisabled={targetWeekdays.length === 0}
            onPress={() => copyHours(targetWeekdays)}
          />
        </Sheet>
      )}
    </>
  );
}
