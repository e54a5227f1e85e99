import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import type { FacilityDetail } from "@/api/generated";
import { useStaffFacilityQuery } from "@/api/staff-facility";
import { FacilityByline } from "@/components/facility/facility-byline";
import { FacilityLine } from "@/components/facility/facility-line";
import { FeatureSettings } from "@/components/staff/feature-settings";
import { PressableCard, RowGroup } from "@/components/ui/card";
import { GroupHeading, TabHeading } from "@/components/ui/headings";
import { Icon } from "@/components/ui/icon";
import { IconButton } from "@/components/ui/icon-button";
import { ListRow } from "@/components/ui/list-row";
import { QueryView } from "@/components/ui/query-view";
import { Screen } from "@/components/ui/screen";
import { Skeleton, SkeletonCard, SkeletonRowGroup } from "@/components/ui/skeleton";
import { getMenuIcon } from "@/constants/categories";

function EditorLinks({ facility }: { facility: FacilityDetail }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <>
      <RowGroup>
        <ListRow
          icon="clock"
          title={t("hours.title")}
          subtitle={t(facility.hours ? "hours.summary" : "hours.notSet")}
          onPress={() => navigation.navigate("HoursEditor")}
        />
        <ListRow
          icon="photo"
          title={t("photos.title")}
          subtitle={t("photos.count", { count: facility.photos.length })}
          onPress={() => navigation.navigate("FacilityPhotos")}
        />
        <ListRow
          icon={getMenuIcon(facility.category)}
          title={t("menu.title")}
          subtitle={t("menu.summary")}
          onPress={() => navigation.navigate("StaffMenu")}
        />
        <ListRow
          icon="coupon"
          title={t("coupons.title")}
          subtitle={t("staffCoupons.summary")}
          onPress={() => navigation.navigate("StaffCoupons")}
        />
      </RowGroup>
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
    </>
  );
}

export function StaffFacilityScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const facilityQuery = useStaffFacilityQuery();

  return (
    <Screen onRefresh={facilityQuery.refetch}>
      <TabHeading title={t("tabs.facility")}>
        <IconButton icon="account" label={t("tabs.account")} onPress={() => navigation.navigate("StaffAccount")} />
      </TabHeading>
      <QueryView
        query={facilityQuery}
        skeleton={
          <Skeleton>
            <SkeletonCard />
            <SkeletonRowGroup rowCount={4} />
            <SkeletonRowGroup rowCount={2} />
          </Skeleton>
        }
      >
        {(facility) => (
          <>
            <PressableCard
              aria-label={`${t("staffFacility.details")}: ${facility.name}`}
              className="pl-3 pr-4"
              onPress={() => navigation.navigate("FacilityEditor")}
            >
              <FacilityLine facility={facility} trailing={<Icon name="edit" size={18} color="muted" />}>
                <FacilityByline facility={facility} origin={null} />
              </FacilityLine>
            </PressableCard>
            <EditorLinks facility={facility} />
            <GroupHeading title={t("features.title")} />
            <FeatureSettings facility={facility} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
