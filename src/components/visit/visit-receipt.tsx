import { useNavigation } from "@react-navigation/native";
import type { PropsWithChildren } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { Visit } from "@/api/history";
import { AddressRow } from "@/components/facility/address-row";
import { FacilityLine } from "@/components/facility/facility-line";
import { Card, Divider } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { ListRow } from "@/components/ui/list-row";
import { Perforation } from "@/components/ui/perforation";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { StatusBadge } from "@/components/visit/status-badge";

type VisitReceiptProps = PropsWithChildren<{ visit: Visit & { code: string }; codeLabel: string }>;

/** The facility, status, note, address and code of a visit. children are the rows that its kind adds. */
export function VisitReceipt({ visit, codeLabel, children }: VisitReceiptProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Card className="overflow-hidden pt-1">
      <View className="px-4">
        <Touchable onPress={() => navigation.navigate("Facility", { facilityId: visit.facility_id })}>
          <FacilityLine facility={visit.facility} trailing={<Icon name="forward" size={18} color="muted" />}>
            <StatusBadge status={visit.status} />
          </FacilityLine>
        </Touchable>
        <Divider />
        {children}
        {visit.note !== "" && <ListRow icon="note" title={visit.note} subtitle={t("reservation.note")} />}
        <AddressRow facility={visit.facility} />
      </View>
      <Perforation />
      <View className="flex-row flex-wrap items-center justify-between px-4 pb-4">
        <Text variant="detail" color="muted">
          {codeLabel}
        </Text>
        <Text variant="headline" selectable style={{ letterSpacing: 3 }}>
          {visit.code}
        </Text>
      </View>
    </Card>
  );
}
