import { type ReactNode, useEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { type ScrollView, View } from "react-native";

import { OptionCell } from "@/components/ui/option-cell";
import { SCROLL_ROW_GAP, ScrollRow } from "@/components/ui/scroll-row";
import { Text } from "@/components/ui/text";
import { useDateFormat } from "@/hooks/use-date-format";
import { getDayColor } from "@/lib/day-color";
import { useToday } from "@/stores/clock";

const CELL_WIDTH = 52;
const VISIBLE_CELLS_BEFORE_SELECTION = 2;

export type CalendarDay = {
  date: string;
  isHoliday?: boolean;
  isDimmed?: boolean;
  /** What the mark says, for screen readers. */
  markLabel?: string;
  renderMark?: (isSelected: boolean) => ReactNode;
};

export type DateSelectorProps = { days: CalendarDay[]; selectedDate: string; onSelect: (date: string) => void };

export function DateStrip({ days, selectedDate, onSelect }: DateSelectorProps) {
  const { t } = useTranslation();
  const { formatDate } = useDateFormat();
  const today = useToday();
  const scrollRef = useRef<ScrollView>(null);
  const hasScrolledRef = useRef(false);
  const [hasLayout, setHasLayout] = useState(false);
  const selectedIndex = days.findIndex((day) => day.date === selectedDate);

  useEffect(() => {
    if (!hasLayout) return;
    const x = Math.max(0, selectedIndex - VISIBLE_CELLS_BEFORE_SELECTION) * (CELL_WIDTH + SCROLL_ROW_GAP);
    scrollRef.current?.scrollTo({ x, animated: hasScrolledRef.current });
    hasScrolledRef.current = true;
  }, [hasLayout, selectedIndex]);

  return (
    <ScrollRow ref={scrollRef} onLayout={() => setHasLayout(true)}>
      {days.map(({ date, isHoliday, isDimmed, markLabel, renderMark }) => {
        const isSelected = date === selectedDate;
        const unselectedColor = isDimmed ? "muted" : "foreground";
        return (
          <View key={date} style={{ width: CELL_WIDTH }}>
            <OptionCell
              label={`${formatDate(date, "long")}, ${markLabel}`}
              isSelected={isSelected}
              isDimmed={isDimmed}
              onPress={() => onSelect(date)}
            >
              <Text
                variant="caption"
                maxFontSizeMultiplier={1.3}
                color={isSelected ? "background" : getDayColor(date, isHoliday, "muted")}
              >
                {date === today ? t("date.today") : formatDate(date, "weekdayHeading")}
              </Text>
              <Text variant="section" maxFontSizeMultiplier={1.3} color={isSelected ? "background" : unselectedColor}>
                {formatDate(date, "day")}
              </Text>
              <View className="min-h-4 justify-center">{renderMark?.(isSelected)}</View>
            </OptionCell>
          </View>
        );
      })}
    </ScrollRow>
  );
}
