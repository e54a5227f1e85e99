import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { StaffReservationRead } from "@/api/generated";
import { ContactDetails } from "@/components/staff/contact-details";
import { StaffReservationActions } from "@/components/staff/staff-reservation-actions";
import { AdaptiveRow } from "@/components/ui/adaptive-row";
import { Card } from "@/components/ui/card";
import { Text } from "@/components/ui/text";
import { StatusBadge } from "@/components/visit/status-badge";
import { usePartyTitle } from "@/hooks/use-party-title";
import { joinDetails } from "@/lib/strings";

export function StaffReservationCard({ reservation }: { reservation: StaffReservationRead }) {
  const { t } = useTranslation();
  const formatPartyTitle = usePartyTitle();

  return (
    <Card className="gap-3 p-3.5">
      <AdaptiveRow className="items-start" trailing={<StatusBadge status={reservation.status} />}>
        <View className="gap-0.5">
          <Text variant="cardTitle" color={reservation.status === "cancelled" ? "muted" : "foreground"}>
            {formatPartyTitle(reservation)}
          </Text>
          <Text variant="detail" color="muted">
            {joinDetails(
              reservation.code,
              reservation.is_phone_reservation && t("staffReservations.byPhone"),
              reservation.menu_item_name,
            )}
          </Text>
          <ContactDetails visit={reservation} />
        </View>
      </AdaptiveRow>
      <StaffReservationActions reservation={reservation} />
    </Card>
  );
}
