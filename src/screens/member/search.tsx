import { useTranslation } from "react-i18next";

import { useFacilitySearchQuery } from "@/api/facilities";
import { FacilityCard, FacilityListSkeleton } from "@/components/facility/facility-card";
import { SearchControls } from "@/components/search/search-controls";
import { EmptyState } from "@/components/ui/empty-state";
import { QueryList } from "@/components/ui/query-list";
import { ScreenFrame } from "@/components/ui/screen";
import { useDebouncedValue } from "@/hooks/use-debounced-value";
import { useLauncher } from "@/hooks/use-launcher";
import { usePositionUpdates } from "@/hooks/use-position-updates";
import { useLocationStore } from "@/stores/location";
import { resetFilters, useHasFilters, useSearchStore } from "@/stores/search";

export function SearchScreen() {
  const { t } = useTranslation();
  const { openSettings } = useLauncher();
  const { filters, sort } = useSearchStore();
  const { status, position } = useLocationStore();
  const hasFilters = useHasFilters();
  const q = useDebouncedValue(filters.q.trim());
  const searchQuery = useFacilitySearchQuery(position && { ...position, ...filters, q, sort });
  usePositionUpdates({ canPrompt: true });

  return (
    <ScreenFrame>
      <QueryList
        query={searchQuery}
        header={<SearchControls />}
        renderItem={(facility) => <FacilityCard facility={facility} origin={position} />}
        skeleton={
          status === "denied" || status === "unavailable" ? (
            <EmptyState
              illustration="pin"
              title={t(`search.location.${status}`)}
              message={t("search.locationMessage")}
              action={{ label: t("common.openSettings"), onPress: openSettings }}
            />
          ) : (
            <FacilityListSkeleton />
          )
        }
        emptyState={
          <EmptyState
            illustration="magnifier"
            title={t("search.emptyTitle")}
            message={t("search.emptyMessage")}
            action={hasFilters ? { label: t("search.clearFilters"), onPress: resetFilters } : undefined}
          />
        }
      />
    </ScreenFrame>
  );
}
