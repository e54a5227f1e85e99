import { type PropsWithChildren, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { CalendarDay, DateSelectorProps } from "@/components/ui/date-strip";
import { IconButton } from "@/components/ui/icon-button";
import { OptionCell } from "@/components/ui/option-cell";
import { Sheet } from "@/components/ui/sheet";
import { Text } from "@/components/ui/text";
import { useDateFormat } from "@/hooks/use-date-format";
import { getDayColor } from "@/lib/day-color";
import { addDays, getWeekdayIndex } from "@/lib/japan-time";

const WEEK_LENGTH = 7;
const MAX_WEEKS_PER_MONTH = 6;

function getMonth(date: string): string {
  return date.slice(0, 7);
}

/** Returns the weeks, Sunday first, that contain a date of month ("YYYY-MM"). */
function listWeeks(month: string): string[][] {
  const firstDate = addDays(`${month}-01`, -getWeekdayIndex(`${month}-01`));
  return Array.from({ length: MAX_WEEKS_PER_MONTH }, (_, weekIndex) =>
    Array.from({ length: WEEK_LENGTH }, (_, dayIndex) => addDays(firstDate, weekIndex * WEEK_LENGTH + dayIndex)),
  ).filter((week) => week.some((date) => getMonth(date) === month));
}

function DayCell({ day, isSelected, onPress }: { day: CalendarDay; isSelected: boolean; onPress: () => void }) {
  const { formatDate } = useDateFormat();
  const color = isSelected ? "background" : getDayColor(day.date, day.isHoliday, day.isDimmed ? "muted" : "foreground");

  return (
    <OptionCell
      label={[formatDate(day.date, "long"), day.markLabel].filter(Boolean).join(", ")}
      isSelected={isSelected}
      isDimmed={day.isDimmed}
      onPress={onPress}
    >
      <Text weight="bold" color={color} maxFontSizeMultiplier={1.3}>
        {formatDate(day.date, "day")}
      </Text>
      {day.renderMark?.(isSelected)}
    </OptionCell>
  );
}

/** A month calendar in which only days can be selected. children appear below it. */
export function CalendarSheet({
  days,
  selectedDate,
  onSelect,
  onClose,
  children,
}: PropsWithChildren<DateSelectorProps & { onClose: () => void }>) {
  const { t } = useTranslation();
  const { formatDate } = useDateFormat();
  const months = [...new Set(days.map((day) => getMonth(day.date)))];
  const [monthIndex, setMonthIndex] = useState(Math.max(0, months.indexOf(getMonth(selectedDate))));
  const month = months[monthIndex] ?? getMonth(selectedDate);
  const weeks = listWeeks(month);

  function renderDate(date: string) {
    if (getMonth(date) !== month) return null;
    const day = days.find((candidate) => candidate.date === date);
    if (!day) {
      return (
        <Text aria-hidden color="muted" className="py-3 text-center opacity-50" maxFontSizeMultiplier={1.3}>
          {formatDate(date, "day")}
        </Text>
      );
    }
    return (
      <DayCell
        day={day}
        isSelected={date === selectedDate}
        onPress={() => {
          onClose();
          onSelect(date);
        }}
      />
    );
  }

  return (
    <Sheet onClose={onClose}>
      <View className="flex-row items-center gap-2">
        <Text variant="section" role="heading" className="flex-1">
          {formatDate(`${month}-01`, "yearMonth")}
        </Text>
        <IconButton
          variant="secondary"
          icon="back"
          label={t("date.previousMonth")}
          isDisabled={monthIndex === 0}
          onPress={() => setMonthIndex(monthIndex - 1)}
        />
        <IconButton
          variant="secondary"
          icon="forward"
          label={t("date.nextMonth")}
          isDisabled={monthIndex === months.length - 1}
          onPress={() => setMonthIndex(monthIndex + 1)}
        />
      </View>
      <View className="-mx-2 gap-1">
        <View aria-hidden className="flex-row gap-1">
          {weeks[0]?.map((date) => (
            <Text
              key={date}
              variant="caption"
              color={getDayColor(date, false, "muted")}
              className="flex-1 text-center"
              maxFontSizeMultiplier={1.3}
            >
              {formatDate(date, "weekdayHeading")}
            </Text>
          ))}
        </View>
        {weeks.map((week) => (
          <View key={week[0]} className="flex-row gap-1">
            {week.map((date) => (
              <View key={date} className="flex-1">
                {renderDate(date)}
              </View>
            ))}
          </View>
        ))}
      </View>
      {children}
    </Sheet>
  );
}
