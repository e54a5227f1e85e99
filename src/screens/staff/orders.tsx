import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { useStaffFacilityQuery } from "@/api/staff-facility";
import { useStaffOrdersQuery } from "@/api/staff-orders";
import { FeatureOffNotice } from "@/components/staff/feature-off-notice";
import { StaffHeading } from "@/components/staff/staff-heading";
import { StaffOrderCard } from "@/components/staff/staff-order-card";
import { VisitListSkeleton } from "@/components/staff/visit-list-skeleton";
import { Button } from "@/components/ui/button";
import { Callout } from "@/components/ui/callout";
import { EmptyState } from "@/components/ui/empty-state";
import { SectionHeading } from "@/components/ui/headings";
import { LinkButton } from "@/components/ui/link-button";
import { QueryList } from "@/components/ui/query-list";
import { ScreenFrame } from "@/components/ui/screen";
import { useDateFormat } from "@/hooks/use-date-format";
import { useRefetchOnFocus } from "@/hooks/use-refetch-on-focus";
import { isOrderActive } from "@/lib/visits";

export function StaffOrdersScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDateTime } = useDateFormat();
  const ordersQuery = useStaffOrdersQuery();
  const facility = useStaffFacilityQuery().data;
  useRefetchOnFocus("staff-orders");

  const title = (
    <StaffHeading title={t("tabs.orders")}>
      <Button
        size="small"
        variant="secondary"
        icon="menu"
        label={t("menu.title")}
        onPress={() => navigation.navigate("StaffMenu")}
      />
    </StaffHeading>
  );

  const header = (
    <>
      <FeatureOffNotice featureFlag="takeout_enabled" />
      {facility?.takeout_enabled && !facility.hours && (
        <Callout tone="warning" icon="clock" message={t("staffOrders.needsHours")}>
          <LinkButton label={t("hours.title")} onPress={() => navigation.navigate("HoursEditor")} />
        </Callout>
      )}
    </>
  );

  return (
    <ScreenFrame>
      <QueryList
        query={ordersQuery}
        title={title}
        header={header}
        getGroupTitle={(order) => (isOrderActive(order) ? formatDateTime(order.pickup_at) : t("staffOrders.finished"))}
        GroupTitle={SectionHeading}
        renderItem={(order) => <StaffOrderCard order={order} />}
        skeleton={<VisitListSkeleton detailLineCount={4} />}
        emptyState={
          <EmptyState
            illustration="takeout"
            title={t("staffOrders.emptyTitle")}
            message={t("staffOrders.emptyMessage")}
          />
        }
      />
    </ScreenFrame>
  );
}
