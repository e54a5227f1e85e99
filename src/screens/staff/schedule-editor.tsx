import { randomUUID } from "expo-crypto";
import { useState } from "react";
import { useFormState, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { ScheduleInput } from "@/api/generated";
import { zScheduleInput } from "@/api/generated/zod.gen";
import { useDeleteScheduleMutation, useSaveScheduleMutation } from "@/api/staff-slots";
import { ChangeReviewSheet } from "@/components/staff/affected-reservations";
import { CapacityRow } from "@/components/staff/capacity-row";
import { IntervalSelector } from "@/components/staff/interval-selector";
import { SchedulePreview } from "@/components/staff/schedule-preview";
import { WeekdaySelector } from "@/components/staff/weekday-selector";
import { Button } from "@/components/ui/button";
import { Card, Divider } from "@/components/ui/card";
import { EditorScreen } from "@/components/ui/editor-screen";
import { FieldFrame } from "@/components/ui/field-frame";
import { TimeField } from "@/components/ui/picker-field";
import { WEEKDAYS } from "@/constants/weekdays";
import { useFormField, useValidatedForm } from "@/hooks/use-validated-form";
import type { ScreenProps } from "@/navigation/types";

const NEW_SCHEDULE: ScheduleInput = {
  weekdays: WEEKDAYS,
  first_start_time: "10:00",
  last_start_time: "17:30",
  interval_minutes: 30,
  capacity: 4,
};

export function ScheduleEditorScreen({ route }: ScreenProps<"ScheduleEditor">) {
  const { t } = useTranslation();
  const savedSchedule = route.params?.schedule;
  const [scheduleId] = useState(() => savedSchedule?.id ?? randomUUID());
  const saveMutation = useSaveScheduleMutation(scheduleId);
  const deleteMutation = useDeleteScheduleMutation();

  const { control, handleSubmit } = useValidatedForm(zScheduleInput, savedSchedule ?? NEW_SCHEDULE);
  const { isDirty, errors } = useFormState({ control });
  const schedule = useWatch({ control, compute: (values) => values });
  const weekdaysField = useFormField(control, "weekdays");
  const firstStartField = useFormField(control, "first_start_time");
  const lastStartField = useFormField(control, "last_start_time");
  const intervalField = useFormField(control, "interval_minutes");
  const capacityField = useFormField(control, "capacity");
  const isOvernight = schedule.last_start_time < schedule.first_start_time;

  return (
    <EditorScreen
      title={t(savedSchedule ? "schedules.edit" : "schedules.new")}
      submitLabel={t("schedules.save")}
      isDirty={isDirty}
      submission={saveMutation}
      isRemoved={deleteMutation.isSuccess}
      onSubmit={handleSubmit((values) => saveMutation.mutate(values))}
    >
      <Card className="gap-3 px-4 pt-4">
        <FieldFrame label={t("schedules.weekdays")} errorText={errors.weekdays && t("schedules.noWeekday")}>
          <WeekdaySelector {...weekdaysField} />
        </FieldFrame>
        <Divider />
        <View className="flex-row items-end gap-3">
          <View className="flex-1">
            <TimeField label={t("schedules.firstStart")} {...firstStartField} />
          </View>
          <View className="flex-1">
            <TimeField
              label={t(isOvernight ? "schedules.lastStartNextDay" : "schedules.lastStart")}
              {...lastStartField}
            />
          </View>
        </View>
        <IntervalSelector {...intervalField} />
        <View>
          <Divider />
          <CapacityRow {...capacityField} />
        </View>
      </Card>
      <SchedulePreview schedule={schedule} />
      {savedSchedule && (
        <Button
          variant="dangerText"
          label={t("schedules.delete")}
          requiresConnection
          isBusy={deleteMutation.isPending}
          onPress={() => deleteMutation.mutate(scheduleId)}
        />
      )}
      {saveMutation.review && <ChangeReviewSheet review={saveMutation.review} />}
      {deleteMutation.review && (
        <ChangeReviewSheet
          review={deleteMutation.review}
          texts={{
            title: t("schedules.deleteTitle"),
            message: t("schedules.deleteMessage"),
            confirmLabel: t("schedules.delete"),
          }}
        />
      )}
    </EditorScreen>
  );
}
