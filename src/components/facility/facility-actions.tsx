import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import type { FacilityListing } from "@/api/generated";
import { CallButton } from "@/components/facility/call-button";
import { ActionBar } from "@/components/ui/action-bar";
import { Button, ButtonRow } from "@/components/ui/button";
import { Text } from "@/components/ui/text";
import { predictJoinRefusal } from "@/lib/tickets";

// The last feature that can be used now is the main action.
const FEATURES = [
  { flag: "takeout_enabled", screen: "Takeout", labelKey: "takeout.open", icon: "takeout" },
  { flag: "reserve_enabled", screen: "Reserve", labelKey: "reserve.submit", icon: "reservable" },
  { flag: "queue_enabled", screen: "JoinQueue", labelKey: "queue.join", icon: "queue" },
] as const;

export function FacilityActions({ facility }: { facility: FacilityListing }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const features = FEATURES.filter(({ flag }) => facility[flag]);

  if (features.length === 0) {
    return (
      <ActionBar>
        <Text variant="detail" color="muted" className="text-center">
          {t("facility.noOnlineService")}
        </Text>
        {facility.phone ? <CallButton phone={facility.phone} /> : null}
      </ActionBar>
    );
  }
  const canJoinQueue = !predictJoinRefusal(facility);
  const mainFeature = features.filter(({ flag }) => flag !== "queue_enabled" || canJoinQueue).at(-1);

  return (
    <ActionBar requiresConnection>
      <ButtonRow>
        {features.map(({ screen, labelKey, icon }) => (
          <Button
            key={screen}
            label={t(labelKey)}
            requiresConnection
            onPress={() => navigation.navigate(screen, { facilityId: facility.id })}
            {...(screen === mainFeature?.screen
              ? { icon, className: "grow-[3]" }
              : { variant: "secondary", className: "grow" })}
          />
        ))}
      </ButtonRow>
    </ActionBar>
  );
}
