import { useNavigation } from "@react-navigation/native";
import type { UseQueryResult } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, View } from "react-native";

import type { FacilityListing } from "@/api/generated";
import { Button } from "@/components/ui/button";
import { StatusBanner } from "@/components/ui/status-banner";
import { SHADOWS } from "@/constants/theme";
import { useOpenTab } from "@/hooks/use-open-tab";
import { usePalette } from "@/providers/theme";
import { useIsOffline } from "@/stores/connection";
import type { LocationFailure } from "@/stores/location";

type MapStatusProps = {
  pinsQuery: UseQueryResult<FacilityListing[]>;
  hasTileFailure: boolean;
  hasMoved: boolean;
  /** Set while the map shows its default area because it has no position. */
  locationFailure?: LocationFailure;
  onSearch: () => void;
  onZoomOut: () => void;
};

/** The one banner or button above the map that matters most now. */
export function MapStatus({
  pinsQuery,
  hasTileFailure,
  hasMoved,
  locationFailure,
  onSearch,
  onZoomOut,
}: MapStatusProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const palette = usePalette();
  const openTab = useOpenTab();
  const isOffline = useIsOffline();
  const listAction = { label: t("map.showList"), onPress: () => openTab("Search") };
  const isSearching = pinsQuery.isLoading || pinsQuery.isPlaceholderData;

  if (isOffline) return <StatusBanner icon="offline" title={t("states.offlineTitle")} action={listAction} />;
  if (hasTileFailure) return <StatusBanner icon="map" title={t("map.tileFailure")} action={listAction} />;
  if (isSearching) {
    return (
      <View
        accessible
        role="progressbar"
        aria-label={t("common.loading")}
        className="h-11 w-11 justify-center self-center rounded-full bg-card"
        style={SHADOWS.floating}
      >
        <ActivityIndicator color={palette.foreground} />
      </View>
    );
  }
  if (hasMoved) {
    return (
      <View className="self-center rounded-cell" style={SHADOWS.floating}>
        <Button size="small" icon="refresh" label={t("map.searchArea")} onPress={onSearch} />
      </View>
    );
  }
  if (pinsQuery.error) {
    return (
      <StatusBanner
        icon="alert"
        title={t("states.errorTitle")}
        action={{ label: t("common.retry"), onPress: pinsQuery.refetch }}
      />
    );
  }
  if (locationFailure) {
    return (
      <StatusBanner
        icon="locationOff"
        title={t(`search.location.${locationFailure}`)}
        action={{ label: t("area.enter"), onPress: () => navigation.navigate("AreaPicker") }}
      />
    );
  }
  if (pinsQuery.data?.length === 0) {
    return (
      <StatusBanner icon="search" title={t("map.empty")} action={{ label: t("map.zoomOut"), onPress: onZoomOut }} />
    );
  }
  return null;
}
