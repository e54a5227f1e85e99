import { useState } from "react";
import { useTranslation } from "react-i18next";

import type { SlotRead } from "@/api/generated";
import { useStaffDayQuery } from "@/api/staff-reservations";
import { SlotGridSkeleton } from "@/components/reservation/slot-skeletons";
import { DayClosureControl } from "@/components/staff/day-closure-control";
import { StaffDatePicker } from "@/components/staff/staff-date-picker";
import { ActionBar } from "@/components/ui/action-bar";
import { Button, ButtonRow } from "@/components/ui/button";
import { Callout } from "@/components/ui/callout";
import { CellGrid } from "@/components/ui/cell-grid";
import { EmptyState } from "@/components/ui/empty-state";
import { GroupHeading } from "@/components/ui/headings";
import { QueryView } from "@/components/ui/query-view";
import { Screen } from "@/components/ui/screen";
import { Text } from "@/components/ui/text";
import { TopBar } from "@/components/ui/top-bar";
import { Touchable } from "@/components/ui/touchable";
import { formatTime } from "@/lib/japan-time";
import { joinClasses } from "@/lib/strings";
import type { ScreenProps } from "@/navigation/types";
import { useToday } from "@/stores/clock";

function SlotButton({ slot, onPress }: { slot: SlotRead; onPress: () => void }) {
  const { t } = useTranslation();
  const isInactive = slot.is_closed || slot.has_started;
  const openColor = slot.booked > 0 ? "link" : "muted";

  return (
    <Touchable
      onPress={onPress}
      className={joinClasses(
        "items-center rounded-cell border py-2",
        isInactive ? "border-secondary bg-secondary" : "border-border bg-card",
      )}
    >
      <Text variant="cardTitle" color={isInactive ? "muted" : "foreground"}>
        {formatTime(slot.starts_at)}
      </Text>
      <Text variant="caption" weight="bold" color={slot.is_closed ? "warning" : openColor}>
        {slot.is_closed ? t("slots.closed") : `${slot.booked} / ${slot.capacity}`}
      </Text>
    </Touchable>
  );
}

export function DaySlotsScreen({ navigation, route }: ScreenProps<"DaySlots">) {
  const { t } = useTranslation();
  const today = useToday();
  const [date, setDate] = useState(route.params?.date ?? today);
  const dayQuery = useStaffDayQuery(date);

  const hasOpenSlot = dayQuery.data?.items.some((slot) => !slot.is_closed && !slot.has_started);

  const footer = dayQuery.data && date >= today && (
    <ActionBar requiresConnection>
      <ButtonRow>
        <DayClosureControl date={date} day={dayQuery.data} />
        <Button
          className="min-w-[45%] grow"
          variant={dayQuery.data.is_closed ? "secondary" : "primary"}
          icon="add"
          label={t("slots.add")}
          requiresConnection
          onPress={() => navigation.navigate("NewSlot", { date })}
        />
      </ButtonRow>
    </ActionBar>
  );

  return (
    <Screen header={<TopBar title={t("slots.title")} />} footer={footer} onRefresh={dayQuery.refetch}>
      <StaffDatePicker selectedDate={date} onSelect={setDate} />
      <QueryView query={dayQuery} skeleton={<SlotGridSkeleton />}>
        {(day) => (
          <>
            {day.is_closed && (
              <Callout
                tone="warning"
                icon="blocked"
                message={t(hasOpenSlot ? "slots.dayPartlyClosed" : "slots.dayClosed")}
              />
            )}
            {day.items.length === 0 ? (
              <EmptyState illustration="calendar" title={t("slots.emptyTitle")} message={t("slots.emptyMessage")} />
            ) : (
              (hasOpenSlot || !day.is_closed) && <GroupHeading title={t("slots.gridHint")} />
            )}
            <CellGrid>
              {day.items.map((slot) => (
                <SlotButton key={slot.id} slot={slot} onPress={() => navigation.navigate("SlotEditor", { slot })} />
              ))}
            </CellGrid>
          </>
        )}
      </QueryView>
    </Screen>
  );
}
