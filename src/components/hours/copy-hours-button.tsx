import { useState } from "react";
import { useTranslation } from "react-i18next";

import type { Weekday } from "@/api/generated";
import { WeekdaySelector } from "@/components/staff/weekday-selector";
import { Button } from "@/components/ui/button";
import { LinkButton } from "@/components/ui/link-button";
import { Sheet } from "@/components/ui/sheet";
import { WEEKDAYS } from "@/constants/weekdays";

export function CopyHoursButton({ onCopy }: { onCopy: (weekdays: Weekday[]) => void }) {
  const { t } = useTranslation();
  const [targetWeekdays, setTargetWeekdays] = useState<Weekday[]>();

  function copyHours(weekdays: Weekday[]) {
    onCopy(weekdays);
    setTargetWeekdays(undefined);
  }

  return (
    <>
      <LinkButton icon="copy" label={t("hours.copyTitle")} onPress={() => setTargetWeekdays(WEEKDAYS)} />
      {targetWeekdays && (
        <Sheet title={t("hours.copyTitle")} onClose={() => setTargetWeekdays(undefined)}>
          <WeekdaySelector value={targetWeekdays} onChange={setTargetWeekdays} />
          <Button className="mt-2" label={t("hours.copy")} onPress={() => copyHours(targetWeekdays)} />
        </Sheet>
      )}
    </>
  );
}
