import { useNavigation } from "@react-navigation/native";
import { useQueryClient } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import { findCachedSearch, useFacilitySearchQuery } from "@/api/facilities";
import { FacilityCard, FacilityListSkeleton } from "@/components/facility/facility-card";
import { LocationPrompt } from "@/components/search/location-prompt";
import { SearchControls } from "@/components/search/search-controls";
import { EmptyState } from "@/components/ui/empty-state";
import { QueryList } from "@/components/ui/query-list";
import { ScreenFrame } from "@/components/ui/screen";
import { useDebouncedFilters } from "@/hooks/use-debounced-filters";
import { usePositionUpdates } from "@/hooks/use-position-updates";
import { useRefetchOnFocus } from "@/hooks/use-refetch-on-focus";
import { useSearchOrigin } from "@/hooks/use-search-origin";
import { useGateways } from "@/providers/gateways";
import { useIsDisconnected } from "@/stores/connection";
import { updatePosition, useLocationFailure } from "@/stores/location";
import { resetFilters, useHasFilters, useSearchStore } from "@/stores/search";

export function SearchScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const { location } = useGateways();
  const origin = useSearchOrigin();
  const filters = useDebouncedFilters();
  const hasFilters = useHasFilters();
  const sort = useSearchStore((state) => state.sort);
  const hasArea = useSearchStore((state) => state.area !== null);
  const locationFailure = useLocationFailure();
  const searchQuery = useFacilitySearchQuery(origin && { lat: origin.lat, lng: origin.lng, ...filters, sort });
  // Each new position is a new query, so without a connection the results from an earlier position are shown.
  const needsFallback = useIsDisconnected() && !hasArea && !searchQuery.data;
  const cachedSearch = needsFallback ? findCachedSearch(queryClient, { ...filters, sort }) : undefined;
  usePositionUpdates({ canPrompt: !hasArea });
  useRefetchOnFocus("search");

  const needsArea = !origin && locationFailure;
  const refetch = origin ? searchQuery.refetch : () => updatePosition(location, { canPrompt: true });
  const emptyStateAction = hasFilters
    ? { label: t("search.clearFilters"), onPress: resetFilters }
    : { label: t("area.title"), onPress: () => navigation.navigate("AreaPicker") };

  return (
    <ScreenFrame>
      <QueryList
        query={{ ...searchQuery, ...cachedSearch, refetch }}
        header={<SearchControls showsHeading={!needsArea} />}
        renderItem={(facility) => <FacilityCard facility={facility} origin={origin} />}
        skeleton={needsArea ? <LocationPrompt failure={locationFailure} /> : <FacilityListSkeleton />}
        emptyState={
          <EmptyState
            illustration="magnifier"
            title={t("search.emptyTitle")}
            message={t("search.emptyMessage")}
            action={emptyStateAction}
          />
        }
      />
    </ScreenFrame>
  );
}
