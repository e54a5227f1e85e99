import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useCouponsQuery } from "@/api/coupons";
import type { Category } from "@/api/generated";
import { CouponOffer, PointSpendingSheet } from "@/components/coupon/coupon-offer";
import { CategoryChips } from "@/components/facility/category-chips";
import { EmptyState } from "@/components/ui/empty-state";
import { QueryList } from "@/components/ui/query-list";
import { ScreenFrame } from "@/components/ui/screen";
import { SegmentedControl } from "@/components/ui/segmented-control";
import { HeroListSkeleton } from "@/components/ui/skeleton-layouts";
import { TopBar } from "@/components/ui/top-bar";
import { useCouponClaiming } from "@/hooks/use-coupon-claiming";
import { useOpenTab } from "@/hooks/use-open-tab";
import { useSearchOrigin } from "@/hooks/use-search-origin";

export function CouponsScreen() {
  const { t } = useTranslation();
  const openTab = useOpenTab();
  const origin = useSearchOrigin();
  const [showsClaimed, setShowsClaimed] = useState(false);
  const [genre, setGenre] = useState<Category | null>(null);
  const couponsQuery = useCouponsQuery({
    lat: origin?.lat,
    lng: origin?.lng,
    genre: genre ?? undefined,
    claimed_only: showsClaimed || undefined,
  });
  const claiming = useCouponClaiming();

  function showAllCoupons() {
    setShowsClaimed(false);
    setGenre(null);
  }

  const header = (
    <>
      <SegmentedControl
        options={[
          { value: false, label: t("coupons.availableTab") },
          { value: true, label: t("coupons.claimedTab") },
        ]}
        selectedValue={showsClaimed}
        onSelect={setShowsClaimed}
      />
      <CategoryChips selectedCategory={genre} onSelect={setGenre} />
    </>
  );

  return (
    <ScreenFrame>
      <TopBar title={t("coupons.title")} />
      <QueryList
        query={couponsQuery}
        header={header}
        renderItem={(coupon) => <CouponOffer coupon={coupon} claiming={claiming} />}
        skeleton={<HeroListSkeleton />}
        emptyState={
          <EmptyState
            illustration="gift"
            title={t("coupons.emptyTitle")}
            message={t(showsClaimed ? "coupons.noClaimsMessage" : "coupons.emptyMessage")}
            action={
              showsClaimed || genre
                ? { label: t("coupons.showAll"), onPress: showAllCoupons }
                : { label: t("common.findNearby"), onPress: () => openTab("Search") }
            }
          />
        }
      />
      <PointSpendingSheet claiming={claiming} />
    </ScreenFrame>
  );
}
