import { useTranslation } from "react-i18next";

import { Callout } from "@/components/ui/callout";
import { OptionCell } from "@/components/ui/option-cell";
import { ScrollRow } from "@/components/ui/scroll-row";
import { SegmentedControl } from "@/components/ui/segmented-control";
import { Skeleton, SkeletonBlock } from "@/components/ui/skeleton";
import { Text } from "@/components/ui/text";
import { useDateFormat } from "@/hooks/use-date-format";
import { groupItems } from "@/lib/collections";
import { formatTime, getJapanDate } from "@/lib/japan-time";

type PickupTimePickerProps = {
  pickupTimes: string[];
  selectedTime: string | undefined;
  onSelect: (pickupAt: string) => void;
};

export function PickupTimePicker({ pickupTimes, selectedTime, onSelect }: PickupTimePickerProps) {
  const { t } = useTranslation();
  const { formatRelativeDate } = useDateFormat();
  const timesByDate = new Map(groupItems(pickupTimes, getJapanDate));
  const shownTime = selectedTime ?? pickupTimes[0];

  if (!shownTime) return <Callout tone="warning" icon="clock" message={t("takeout.noPickupTimes")} />;
  const shownDate = getJapanDate(shownTime);
  return (
    <>
      <SegmentedControl
        options={[...timesByDate.keys()].map((date) => ({ value: date, label: formatRelativeDate(date) }))}
        selectedValue={shownDate}
        onSelect={(date) => onSelect(timesByDate.get(date)?.[0] ?? shownTime)}
      />
      <ScrollRow key={shownDate}>
        {timesByDate.get(shownDate)?.map((time) => (
          <OptionCell
            key={time}
            className="px-4"
            label={formatTime(time)}
            isSelected={time === selectedTime}
            onPress={() => onSelect(time)}
          >
            <Text variant="cardTitle" color={time === selectedTime ? "background" : "foreground"}>
              {formatTime(time)}
            </Text>
          </OptionCell>
        ))}
      </ScrollRow>
    </>
  );
}

export function PickupTimeSkeleton() {
  return (
    <Skeleton>
      <SkeletonBlock className="h-12" />
      <ScrollRow scrollEnabled={false}>
        {Array.from({ length: 6 }, (_, index) => (
          <SkeletonBlock key={index} className="h-11 w-[76px]" />
        ))}
      </ScrollRow>
    </Skeleton>
  );
}
