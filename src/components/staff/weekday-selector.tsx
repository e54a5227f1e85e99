import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { Weekday } from "@/api/generated";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { WEEKDAYS } from "@/constants/weekdays";
import { playSelectionHaptic } from "@/lib/haptics";
import { joinClasses } from "@/lib/strings";

type WeekdayPillProps = { weekday: Weekday; isSelected: boolean; className: string };

export function WeekdayPill({ weekday, isSelected, className }: WeekdayPillProps) {
  const { t } = useTranslation();
  const backgroundClass = isSelected ? "bg-foreground" : "bg-secondary";

  return (
    <View className={joinClasses("items-center justify-center rounded-full", backgroundClass, className)}>
      <Text variant="label" weight="bold" color={isSelected ? "background" : "muted"} maxFontSizeMultiplier={1.3}>
        {t(`weekdays.${weekday}.short`).slice(0, 1)}
      </Text>
    </View>
  );
}

export function WeekdaySelector({ value, onChange }: { value: Weekday[]; onChange: (weekdays: Weekday[]) => void }) {
  const { t } = useTranslation();

  function toggleWeekday(toggledWeekday: Weekday) {
    playSelectionHaptic();
    onChange(
      WEEKDAYS.filter((weekday) => (weekday === toggledWeekday ? !value.includes(weekday) : value.includes(weekday))),
    );
  }

  return (
    <View className="flex-row gap-1">
      {WEEKDAYS.map((weekday) => {
        const isSelected = value.includes(weekday);
        return (
          <Touchable
            key={weekday}
            role="checkbox"
            aria-label={t(`weekdays.${weekday}.name`)}
            aria-checked={isSelected}
            hitSlop={{ top: 6, bottom: 6, left: 2, right: 2 }}
            onPress={() => toggleWeekday(weekday)}
            className="flex-1"
          >
            <WeekdayPill weekday={weekday} isSelected={isSelected} className="aspect-square" />
          </Touchable>
        );
      })}
    </View>
  );
}
