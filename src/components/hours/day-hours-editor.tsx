import { type PropsWithChildren, useRef } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { HoursInterval } from "@/api/generated";
import { RowGroup } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { IconButton } from "@/components/ui/icon-button";
import { LinkButton } from "@/components/ui/link-button";
import { ListRow } from "@/components/ui/list-row";
import { TimeField } from "@/components/ui/picker-field";
import { SegmentedControl } from "@/components/ui/segmented-control";
import { Skeleton, SkeletonBlock } from "@/components/ui/skeleton";
import { Text } from "@/components/ui/text";
import { WEEKDAYS } from "@/constants/weekdays";
import { ALL_DAY_INTERVAL, buildNextInterval, DEFAULT_INTERVAL, formatIntervals, isAllDay } from "@/lib/hours";
import { useLayout } from "@/providers/layout";

const MAX_INTERVAL_COUNT = 6;
const MODES = ["closed", "custom", "allDay"] as const;

type Mode = (typeof MODES)[number];

type IntervalListProps = { intervals: HoursInterval[]; onChange: (intervals: HoursInterval[]) => void };

function IntervalList({ intervals, onChange }: IntervalListProps) {
  const { t } = useTranslation();

  function updateInterval(updatedIndex: number, changes: Partial<HoursInterval>) {
    onChange(intervals.map((interval, index) => (index === updatedIndex ? { ...interval, ...changes } : interval)));
  }

  return (
    <>
      {intervals.map(({ start_time, end_time }, index) => (
        <View key={index} className="flex-row items-end gap-2">
          <View className="flex-1">
            <TimeField
              label={t("hours.opens")}
              value={start_time}
              onChange={(time) => updateInterval(index, { start_time: time })}
            />
          </View>
          <View className="flex-1">
            <TimeField
              label={t(end_time < start_time ? "hours.closesNextDay" : "hours.closes")}
              value={end_time}
              onChange={(time) => updateInterval(index, { end_time: time === "00:00" ? "24:00" : time })}
            />
          </View>
          {intervals.length > 1 && (
            <View className="-mx-2 mb-1">
              <IconButton
                variant="plain"
                color="muted"
                icon="close"
                label={t("hours.removeInterval")}
                onPress={() => onChange(intervals.filter((_, otherIndex) => otherIndex !== index))}
              />
            </View>
          )}
        </View>
      ))}
      {intervals.length < MAX_INTERVAL_COUNT && (
        <LinkButton
          icon="add"
          label={t("hours.addInterval")}
          onPress={() => onChange([...intervals, buildNextInterval(intervals)])}
        />
      )}
    </>
  );
}

function getMode(intervals: HoursInterval[]): Mode {
  if (intervals.length === 0) return "closed";
  return isAllDay(intervals) ? "allDay" : "custom";
}

type DayHoursEditorProps = PropsWithChildren<
  IntervalListProps & { title: string; isExpanded: boolean; hasError: boolean; onToggle: () => void }
>;

/** One day's hours as a row that expands into its fields. children are its further actions. */
export function DayHoursEditor({
  title,
  intervals,
  isExpanded,
  hasError,
  onToggle,
  onChange,
  children,
}: DayHoursEditorProps) {
  const { t } = useTranslation();
  const mode = getMode(intervals);
  const { isStacked } = useLayout();

  const lastCustomIntervalsRef = useRef([DEFAULT_INTERVAL]);

  function selectMode(nextMode: Mode) {
    if (nextMode === mode) return;
    if (mode === "custom") lastCustomIntervalsRef.current = intervals;
    const intervalsByMode = { closed: [], custom: lastCustomIntervalsRef.current, allDay: [ALL_DAY_INTERVAL] };
    onChange(intervalsByMode[nextMode]);
  }

  const intervalsText = formatIntervals(t, intervals);
  const summary = (
    <View className="flex-row items-center gap-2">
      {!isStacked && (
        <Text variant="label" weight="regular" color="muted" className="text-right">
          {intervalsText}
        </Text>
      )}
      <Icon name={isExpanded ? "collapse" : "expand"} size={18} color="muted" />
    </View>
  );

  return (
    <View>
      <ListRow
        title={title}
        subtitle={isStacked ? intervalsText : null}
        trailing={summary}
        isExpanded={isExpanded}
        onPress={onToggle}
      />
      {hasError && (
        <Text variant="detail" color="danger" role="alert" className="pb-3">
          {t("hours.invalid")}
        </Text>
      )}
      {isExpanded && (
        <View className="gap-3 pb-4">
          <SegmentedControl
            options={MODES.map((value) => ({ value, label: t(`hours.modes.${value}`) }))}
            selectedValue={mode}
            onSelect={selectMode}
          />
          {mode === "custom" && <IntervalList intervals={intervals} onChange={onChange} />}
          {children}
        </View>
      )}
    </View>
  );
}

export function WeeklyHoursSkeleton() {
  return (
    <Skeleton>
      <RowGroup>
        {WEEKDAYS.map((weekday) => (
          <View key={weekday} className="h-[60px] flex-row items-center justify-between">
            <SkeletonBlock className="h-4 w-20" />
            <SkeletonBlock className="h-4 w-24" />
          </View>
        ))}
      </RowGroup>
    </Skeleton>
  );
}
