import { useState } from "react";
import { useTranslation } from "react-i18next";

import { listInvalidFields } from "@/api/errors";
import type { OpeningHours } from "@/api/generated";
import { useEditableFacilityQuery, useSaveHoursMutation } from "@/api/staff-facility";
import { CopyHoursButton } from "@/components/hours/copy-hours-button";
import { DayHoursEditor, WeeklyHoursSkeleton } from "@/components/hours/day-hours-editor";
import { ChangeReviewSheet } from "@/components/staff/affected-reservations";
import { Callout } from "@/components/ui/callout";
import { RowGroup } from "@/components/ui/card";
import { EditorScreen } from "@/components/ui/editor-screen";
import { FutureDateSheet } from "@/components/ui/future-date-sheet";
import { GroupHeading } from "@/components/ui/headings";
import { LinkButton } from "@/components/ui/link-button";
import { QueryScreen } from "@/components/ui/query-screen";
import { SwitchRow } from "@/components/ui/switch-row";
import { Text } from "@/components/ui/text";
import { WEEKDAYS } from "@/constants/weekdays";
import { useDateFormat } from "@/hooks/use-date-format";
import { useRetryDismissal } from "@/hooks/use-retry-dismissal";
import { buildEditableHours, setDateIntervals, setWeekdayIntervals, suggestCopyTargets } from "@/lib/hours";
import { useToday } from "@/stores/clock";

function HoursEditor({ savedHours }: { savedHours: OpeningHours | null }) {
  const { t } = useTranslation();
  const { formatRelativeDate } = useDateFormat();
  const today = useToday();
  const saveMutation = useSaveHoursMutation();
  const [initialHours] = useState(() => buildEditableHours(savedHours, today));
  const [hours, setHours] = useState(initialHours);
  const [expandedPath, setExpandedPath] = useState<string>();
  const [isAddingDate, setIsAddingDate] = useState(false);
  useRetryDismissal(hours);
  const invalidPaths = listInvalidFields(saveMutation.error);
  const specialDates = Object.entries(hours.overrides).sort();

  /** path is the day's name in the server's field errors, such as "weekly.mon". */
  function bindDay(path: string) {
    return {
      isExpanded: path === expandedPath,
      hasError: invalidPaths.some((invalidPath) => invalidPath.startsWith(path)),
      onToggle: () => setExpandedPath(path === expandedPath ? undefined : path),
    };
  }

  function addSpecialDate(date: string) {
    setHours(setDateIntervals(hours, date, hours.overrides[date] ?? []));
    setExpandedPath(`overrides.${date}`);
  }

  return (
    <EditorScreen
      title={t("hours.title")}
      isDirty={hours !== initialHours}
      submission={saveMutation}
      onSubmit={() => saveMutation.mutate(hours)}
    >
      {!savedHours && <Callout tone="warning" icon="clock" message={t("hours.unsavedDefaults")} />}
      <RowGroup>
        {WEEKDAYS.map((weekday) => (
          <DayHoursEditor
            key={weekday}
            title={t(`weekdays.${weekday}.name`)}
            intervals={hours.weekly[weekday] ?? []}
            onChange={(intervals) => setHours(setWeekdayIntervals(hours, [weekday], intervals))}
            {...bindDay(`weekly.${weekday}`)}
          >
            <CopyHoursButton
              intervals={hours.weekly[weekday] ?? []}
              initialWeekdays={suggestCopyTargets(hours, weekday)}
              onCopy={(weekdays) => setHours(setWeekdayIntervals(hours, weekdays, hours.weekly[weekday] ?? []))}
            />
          </DayHoursEditor>
        ))}
      </RowGroup>

      <RowGroup>
        <SwitchRow
          title={t("hours.holidaySwitch")}
          value={hours.holiday !== null}
          onChange={(isOn) => setHours({ ...hours, holiday: isOn ? [] : null })}
        />
        {hours.holiday && (
          <DayHoursEditor
            title={t("hours.holidays")}
            intervals={hours.holiday}
            onChange={(holiday) => setHours({ ...hours, holiday })}
            {...bindDay("holiday")}
          />
        )}
      </RowGroup>

      <GroupHeading
        title={t("hours.specialDates")}
        action={{ icon: "add", label: t("hours.addDate"), onPress: () => setIsAddingDate(true) }}
      />
      {specialDates.length === 0 ? (
        <Text variant="detail" color="muted">
          {t("hours.specialDatesHint")}
        </Text>
      ) : (
        <RowGroup>
          {specialDates.map(([date, intervals]) => (
            <DayHoursEditor
              key={date}
              title={formatRelativeDate(date)}
              intervals={intervals}
              onChange={(nextIntervals) => setHours(setDateIntervals(hours, date, nextIntervals))}
              {...bindDay(`overrides.${date}`)}
            >
              <LinkButton
                icon="delete"
                label={t("hours.removeDate")}
                onPress={() => setHours(setDateIntervals(hours, date, undefined))}
              />
            </DayHoursEditor>
          ))}
        </RowGroup>
      )}
      {isAddingDate && <FutureDateSheet onSelect={addSpecialDate} onClose={() => setIsAddingDate(false)} />}
      {saveMutation.review && <ChangeReviewSheet review={saveMutation.review} />}
    </EditorScreen>
  );
}

export function HoursEditorScreen() {
  const { t } = useTranslation();
  return (
    <QueryScreen title={t("hours.title")} query={useEditableFacilityQuery()} skeleton={<WeeklyHoursSkeleton />}>
      {(facility) => <HoursEditor savedHours={facility.hours} />}
    </QueryScreen>
  );
}
