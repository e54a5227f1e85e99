import { useState } from "react";
import { useTranslation } from "react-i18next";

import type { FacilityDetail } from "@/api/generated";
import { useUpdateFacilityMutation } from "@/api/staff-facility";
import { MinutesSheet } from "@/components/staff/minutes-sheet";
import { RowGroup } from "@/components/ui/card";
import { ListRow } from "@/components/ui/list-row";
import { SwitchRow } from "@/components/ui/switch-row";
import { useIsOffline } from "@/stores/connection";

const SERVICE_MINUTE_OPTIONS = [2, 3, 4, 5, 7, 10, 12, 15, 20, 30, 45, 60];

const FLAG_ICONS = {
  queue_enabled: "queue",
  reserve_enabled: "reservable",
  auto_confirm: "verified",
  takeout_enabled: "takeout",
} as const;

function FlagRow({ facility, flag }: { facility: FacilityDetail; flag: keyof typeof FLAG_ICONS }) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const updateMutation = useUpdateFacilityMutation();
  const pendingValue = updateMutation.isPending ? updateMutation.variables[flag] : undefined;

  return (
    <SwitchRow
      icon={FLAG_ICONS[flag]}
      title={t(`features.${flag}.title`)}
      subtitle={t(`features.${flag}.hint`)}
      value={pendingValue ?? facility[flag]}
      isDisabled={isOffline}
      onChange={(value) => updateMutation.mutate({ [flag]: value })}
    />
  );
}

function ServiceMinutesRow({ value }: { value: number }) {
  const { t } = useTranslation();
  const updateMutation = useUpdateFacilityMutation();
  const isOffline = useIsOffline();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <ListRow
        icon="clock"
        title={t("features.serviceMinutes")}
        subtitle={t("features.serviceMinutesValue", { minutes: value })}
        isDisabled={isOffline}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <MinutesSheet
          title={t("features.serviceMinutes")}
          options={SERVICE_MINUTE_OPTIONS}
          selectedMinutes={value}
          onSelect={(minutes) => updateMutation.mutate({ avg_service_minutes: minutes })}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

/** Each change is saved at once. */
export function FeatureSettings({ facility }: { facility: FacilityDetail }) {
  return (
    <RowGroup>
      <FlagRow facility={facility} flag="queue_enabled" />
      {facility.queue_enabled && <ServiceMinutesRow value={facility.avg_service_minutes} />}
      <FlagRow facility={facility} flag="reserve_enabled" />
      {facility.reserve_enabled && <FlagRow facility={facility} flag="auto_confirm" />}
      <FlagRow facility={facility} flag="takeout_enabled" />
    </RowGroup>
  );
}
