import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { useStaffFacilityQuery } from "@/api/staff-facility";
import { FacilityByline } from "@/components/facility/facility-byline";
import { FacilityLine } from "@/components/facility/facility-line";
import { Card, RowGroup } from "@/components/ui/card";
import { GroupHeading, TabHeading } from "@/components/ui/headings";
import { IconButton } from "@/components/ui/icon-button";
import { ListRow } from "@/components/ui/list-row";
import { QueryView } from "@/components/ui/query-view";
import { Screen } from "@/components/ui/screen";
import { ListSkeleton } from "@/components/ui/skeleton";

export function StaffFacilityScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const facilityQuery = useStaffFacilityQuery();

  return (
    <Screen onRefresh={facilityQuery.refetch}>
      <TabHeading title={t("tabs.facility")}>
        <IconButton icon="account" label={t("tabs.account")} onPress={() => navigation.navigate("StaffAccount")} />
      </TabHeading>
      <QueryView query={facilityQuery} skeleton={<ListSkeleton rowCount={1} />}>
        {(facility) => (
          <Card className="px-3">
            <FacilityLine facility={facility}>
              <FacilityByline facility={facility} origin={null} />
            </FacilityLine>
          </Card>
        )}
      </QueryView>
      <GroupHeading title={t("staffFacility.slots")} />
      <RowGroup>
        <ListRow
          icon="schedule"
          title={t("schedules.title")}
          subtitle={t("schedules.summary")}
          onPress={() => navigation.navigate("Schedules")}
        />
        <ListRow
          icon="calendarDays"
          title={t("slots.title")}
          subtitle={t("slots.summary")}
          onPress={() => navigation.navigate("DaySlots")}
        />
      </RowGroup>
    </Screen>
  );
}
