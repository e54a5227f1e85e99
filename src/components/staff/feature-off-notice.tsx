import { useTranslation } from "react-i18next";

import { useStaffFacilityQuery, useUpdateFacilityMutation } from "@/api/staff-facility";
import { Button } from "@/components/ui/button";
import { Callout } from "@/components/ui/callout";

export function FeatureOffNotice({
  featureFlag,
}: {
  featureFlag: "queue_enabled" | "reserve_enabled" | "takeout_enabled";
}) {
  const { t } = useTranslation();
  const facility = useStaffFacilityQuery().data;
  const updateMutation = useUpdateFacilityMutation();

  if (!facility || facility[featureFlag]) return null;
  return (
    <Callout tone="info" icon="about" title={t(`features.${featureFlag}.off`)} message={t("features.offMessage")}>
      <Button
        size="small"
        className="mt-1"
        label={t("features.turnOn")}
        requiresConnection
        isBusy={updateMutation.isPending}
        onPress={() => updateMutation.mutate({ [featureFlag]: true })}
      />
    </Callout>
  );
}
