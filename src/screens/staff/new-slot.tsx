import { useState } from "react";
import { useTranslation } from "react-i18next";

import { getErrorCode } from "@/api/errors";
import { useCreateSlotMutation } from "@/api/staff-slots";
import { CapacityRow } from "@/components/staff/capacity-row";
import { RowGroup } from "@/components/ui/card";
import { EditorScreen } from "@/components/ui/editor-screen";
import { HeroCard } from "@/components/ui/hero-card";
import { HeroFigure } from "@/components/ui/hero-figure";
import { TimeField } from "@/components/ui/picker-field";
import { Text } from "@/components/ui/text";
import { useDateFormat } from "@/hooks/use-date-format";
import { useRetryDismissal } from "@/hooks/use-retry-dismissal";
import type { ScreenProps } from "@/navigation/types";

const NEW_SLOT = { time: "12:00", capacity: 4 };

export function NewSlotScreen({ route: { params } }: ScreenProps<"NewSlot">) {
  const { t } = useTranslation();
  const { formatRelativeDate } = useDateFormat();
  const createMutation = useCreateSlotMutation();
  const [slot, setSlot] = useState(NEW_SLOT);
  useRetryDismissal(slot);
  const errorCode = getErrorCode(createMutation.error);

  function selectTime(time: string) {
    createMutation.reset();
    setSlot({ ...slot, time });
  }

  return (
    <EditorScreen
      title={t("slots.add")}
      isDirty={slot !== NEW_SLOT}
      submission={createMutation}
      isInvalid={slot.capacity < 1}
      onSubmit={() =>
        createMutation.mutate({ starts_at: `${params.date}T${slot.time}:00+09:00`, capacity: slot.capacity })
      }
    >
      <HeroCard illustration="calendar">
        <HeroFigure
          label={formatRelativeDate(params.date, "long")}
          value={slot.time}
          caption={t("slots.capacityCount", { count: slot.capacity })}
        />
      </HeroCard>
      <TimeField
        label={t("slots.startTime")}
        value={slot.time}
        errorText={errorCode && t(`errors.${errorCode}`)}
        onChange={selectTime}
      />
      <RowGroup>
        <CapacityRow value={slot.capacity} onChange={(capacity) => setSlot({ ...slot, capacity })} />
      </RowGroup>
      <Text variant="detail" color="muted">
        {t("slots.editHint")}
      </Text>
    </EditorScreen>
  );
}
