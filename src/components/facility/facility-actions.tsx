import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import type { FacilityListing } from "@/api/generated";
import { CallButton } from "@/components/facility/call-button";
import { ActionBar } from "@/components/ui/action-bar";
import { Button } from "@/components/ui/button";
import { Text } from "@/components/ui/text";

export function FacilityActions({ facility }: { facility: FacilityListing }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  if (!facility.reserve_enabled) {
    return (
      <ActionBar>
        <Text variant="detail" color="muted" className="text-center">
          {t("facility.noOnlineService")}
        </Text>
        {facility.phone && <CallButton phone={facility.phone} />}
      </ActionBar>
    );
  }
  return (
    <ActionBar requiresConnection>
      <Button
        icon="reservable"
        label={t("reserve.submit")}
        requiresConnection
        onPress={() => navigation.navigate("Reserve", { facilityId: facility.id })}
      />
    </ActionBar>
  );
}
