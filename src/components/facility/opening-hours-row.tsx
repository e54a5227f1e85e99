import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { DayHours, FacilityDetail } from "@/api/generated";
import { Icon } from "@/components/ui/icon";
import { ListRow } from "@/components/ui/list-row";
import { Text } from "@/components/ui/text";
import { useDateFormat } from "@/hooks/use-date-format";
import { getDayColor } from "@/lib/day-color";
import { formatIntervals } from "@/lib/hours";
import { joinClasses } from "@/lib/strings";
import { useLayout } from "@/providers/layout";

function DayHoursLine({ day, isToday }: { day: DayHours; isToday: boolean }) {
  const { t } = useTranslation();
  const { formatDate } = useDateFormat();
  const weight = isToday ? "bold" : "regular";

  return (
    <View accessible className="flex-row flex-wrap justify-between gap-x-3">
      <Text
        variant="label"
        weight={weight}
        color={getDayColor(day.date, day.is_holiday, "foreground")}
        className="shrink"
      >
        {formatDate(day.date, day.is_holiday ? "holiday" : "medium")}
      </Text>
      <Text
        variant="label"
        weight={weight}
        color={day.intervals.length > 0 ? "foreground" : "muted"}
        className="grow text-right"
      >
        {formatIntervals(t, day.intervals)}
      </Text>
    </View>
  );
}

export function OpeningHoursRow({ facility }: { facility: FacilityDetail }) {
  const { t } = useTranslation();
  const { formatCompactDateTime } = useDateFormat();
  const [isExpanded, setIsExpanded] = useState(false);
  const { isCompact } = useLayout();
  const { is_open: isOpen, closes_at: closesAt, next_opens_at: nextOpensAt } = facility;

  if (isOpen === null)
    return <ListRow icon="clock" title={t("facility.hoursUnknown")} subtitle={t("facility.hoursUnknownHint")} />;

  const openTitle = closesAt
    ? t("facility.openUntil", { time: formatCompactDateTime(closesAt) })
    : t("facility.openAllDay");
  return (
    <View>
      <ListRow
        icon="clock"
        title={isOpen ? openTitle : t("facility.closed")}
        titleColor={isOpen ? "success" : "danger"}
        subtitle={
          nextOpensAt && t(isOpen ? "facility.reopens" : "facility.opens", { time: formatCompactDateTime(nextOpensAt) })
        }
        trailing={<Icon name={isExpanded ? "collapse" : "expand"} size={18} color="muted" />}
        isExpanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && (
        <View className={joinClasses("gap-2.5 pb-4 pr-1", isCompact ? "pl-0" : "pl-[52px]")}>
          {facility.week_hours.map((day, index) => (
            <DayHoursLine key={day.date} day={day} isToday={index === 0} />
          ))}
        </View>
      )}
    </View>
  );
}
