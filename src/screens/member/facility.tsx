import type { PropsWithChildren } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useCouponsQuery } from "@/api/coupons";
import { useFacilityQuery } from "@/api/facilities";
import type { FacilityDetail } from "@/api/generated";
import { FacilityCoupons } from "@/components/coupon/facility-coupons";
import { AddressRow } from "@/components/facility/address-row";
import { FacilityActions } from "@/components/facility/facility-actions";
import { FacilityByline } from "@/components/facility/facility-byline";
import { FacilityStats } from "@/components/facility/facility-stats";
import { OpeningHoursRow } from "@/components/facility/opening-hours-row";
import { PhotoCarousel, PhotoCarouselPlaceholder } from "@/components/facility/photo-carousel";
import { FavoriteButton } from "@/components/favorites/favorite-button";
import { Card, RowGroup } from "@/components/ui/card";
import { SectionHeading } from "@/components/ui/headings";
import { ListRow } from "@/components/ui/list-row";
import { QueryFallback, StaleDataBanner } from "@/components/ui/query-view";
import { Screen } from "@/components/ui/screen";
import { Skeleton, SkeletonBlock, SkeletonRowGroup } from "@/components/ui/skeleton";
import { Text } from "@/components/ui/text";
import { TopBar } from "@/components/ui/top-bar";
import { useLauncher } from "@/hooks/use-launcher";
import { useRefetchOnFocus } from "@/hooks/use-refetch-on-focus";
import type { ScreenProps } from "@/navigation/types";
import { useThemeName } from "@/providers/theme";
import { useLocationStore } from "@/stores/location";

function FacilityOverview({ facility, children }: PropsWithChildren<{ facility: FacilityDetail }>) {
  const { t } = useTranslation();
  const { dialPhoneNumber } = useLauncher();
  const position = useLocationStore((state) => state.position);
  const { phone } = facility;

  return (
    <>
      <View className="gap-1">
        <Text variant="title" role="heading">
          {facility.name}
        </Text>
        <FacilityByline facility={facility} origin={position} />
      </View>
      <FacilityStats facility={facility} />
      <RowGroup>
        <OpeningHoursRow facility={facility} />
        <AddressRow facility={facility} />
        {phone && <ListRow icon="phone" title={phone} onPress={() => dialPhoneNumber(phone)} />}
      </RowGroup>
      {children}
      {facility.description !== "" && (
        <>
          <SectionHeading title={t("facility.about")} />
          <Card className="p-4">
            <Text>{facility.description}</Text>
          </Card>
        </>
      )}
    </>
  );
}

function FacilityOverviewSkeleton() {
  return (
    <Skeleton>
      <SkeletonBlock className="mt-1 h-7 w-3/5" />
      <SkeletonBlock className="h-3 w-2/5" />
      <SkeletonBlock className="mt-1 h-[72px]" />
      <SkeletonRowGroup rowCount={3} />
    </Skeleton>
  );
}

export function FacilityScreen({ route }: ScreenProps<"Facility">) {
  const isDarkTheme = useThemeName() === "dark";
  const facilityQuery = useFacilityQuery(route.params.facilityId);
  const couponsQuery = useCouponsQuery({ facility_id: route.params.facilityId });
  const facility = facilityQuery.data;
  useRefetchOnFocus("facility");

  if (!facility) {
    return (
      <Screen
        header={<TopBar />}
        cover={facilityQuery.isLoading && <PhotoCarouselPlaceholder />}
        isCoverDark={isDarkTheme}
      >
        <QueryFallback query={facilityQuery} skeleton={<FacilityOverviewSkeleton />} />
      </Screen>
    );
  }

  return (
    <Screen
      header={<TopBar title={facility.name} trailing={<FavoriteButton facility={facility} />} />}
      coverHeader={<TopBar trailing={<FavoriteButton facility={facility} />} />}
      cover={<PhotoCarousel facility={facility} />}
      isCoverDark={facility.photos.length > 0 || isDarkTheme}
      footer={<FacilityActions facility={facility} />}
      onRefresh={facilityQuery.refetch}
    >
      <StaleDataBanner query={facilityQuery} />
      <FacilityOverview facility={facility}>
        <FacilityCoupons query={couponsQuery} />
      </FacilityOverview>
    </Screen>
  );
}
