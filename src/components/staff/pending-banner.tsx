import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { useReservationCalendarQuery } from "@/api/staff-reservations";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";

export function PendingBanner() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const pendingCount = useReservationCalendarQuery().data?.pending_count;

  if (!pendingCount) return null;
  return (
    <Touchable
      className="min-h-11 flex-row items-center gap-2 rounded-card bg-warning-soft px-4 py-2"
      onPress={() => navigation.navigate("PendingReservations")}
    >
      <Icon name="bell" size={18} color="warning" />
      <Text variant="label" weight="bold" color="warning" className="flex-1">
        {t("staffReservations.pendingBanner", { count: pendingCount })}
      </Text>
      <Icon name="forward" size={18} color="warning" />
    </Touchable>
  );
}
