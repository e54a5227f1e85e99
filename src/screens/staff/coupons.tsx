import { useTranslation } from "react-i18next";

import type { StaffCouponRead } from "@/api/generated";
import { useStaffCouponsQuery } from "@/api/staff-coupons";
import { CouponCard } from "@/components/coupon/coupon-card";
import { SingleActionBar } from "@/components/ui/action-bar";
import { EmptyState } from "@/components/ui/empty-state";
import { Icon } from "@/components/ui/icon";
import { QueryList } from "@/components/ui/query-list";
import { ScreenFrame } from "@/components/ui/screen";
import { ListSkeleton } from "@/components/ui/skeleton-layouts";
import { TopBar } from "@/components/ui/top-bar";
import { Touchable } from "@/components/ui/touchable";
import type { ScreenProps } from "@/navigation/types";
import { useLayout } from "@/providers/layout";

export function StaffCouponsScreen({ navigation }: ScreenProps<"StaffCoupons">) {
  const { t } = useTranslation();
  const { isStacked } = useLayout();
  const couponsQuery = useStaffCouponsQuery();

  function formatCounts({ claim_count, used_count, max_uses }: StaffCouponRead): string {
    return t("staffCoupons.counts", {
      claimed: max_uses ? `${claim_count} / ${max_uses}` : claim_count,
      used: used_count,
    });
  }

  return (
    <ScreenFrame>
      <TopBar title={t("coupons.title")} />
      <QueryList
        query={couponsQuery}
        renderItem={(coupon) => (
          <Touchable onPress={() => navigation.navigate("CouponEditor", { coupon })}>
            <CouponCard coupon={coupon} detail={formatCounts(coupon)}>
              {!isStacked && <Icon name="forward" size={18} color="muted" />}
            </CouponCard>
          </Touchable>
        )}
        skeleton={<ListSkeleton />}
        emptyState={
          <EmptyState illustration="gift" title={t("coupons.emptyTitle")} message={t("staffCoupons.emptyMessage")} />
        }
      />
      <SingleActionBar icon="add" label={t("staffCoupons.new")} onPress={() => navigation.navigate("CouponEditor")} />
    </ScreenFrame>
  );
}
