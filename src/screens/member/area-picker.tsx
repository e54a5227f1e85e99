import { useState } from "react";
import { useTranslation } from "react-i18next";

import type { Area } from "@/api/generated";
import { useAreaSuggestionsQuery, useGeocodeMutation } from "@/api/geocoding";
import { RowGroup } from "@/components/ui/card";
import { EmptyState } from "@/components/ui/empty-state";
import { GroupHeading } from "@/components/ui/headings";
import { ListRow } from "@/components/ui/list-row";
import { QueryView } from "@/components/ui/query-view";
import { Screen } from "@/components/ui/screen";
import { SearchInput } from "@/components/ui/search-input";
import { Skeleton, SkeletonRowGroup } from "@/components/ui/skeleton";
import { TopBar } from "@/components/ui/top-bar";
import { useAreaFormat } from "@/hooks/use-area-format";
import { useDebouncedValue } from "@/hooks/use-debounced-value";
import { useLauncher } from "@/hooks/use-launcher";
import { usePositionUpdates } from "@/hooks/use-position-updates";
import type { ScreenProps } from "@/navigation/types";
import { useGateways } from "@/providers/gateways";
import { updatePosition, useLocationFailure } from "@/stores/location";
import { getAreaKey, selectArea, useSearchStore } from "@/stores/search";

function AreaRows({ areas, onSelect }: { areas: Area[]; onSelect: (area: Area) => void }) {
  const { formatAreaName, formatAreaDetail } = useAreaFormat();

  return (
    <RowGroup>
      {areas.map((area) => (
        <ListRow
          key={getAreaKey(area)}
          icon={area.kind === "station" ? "station" : "pin"}
          title={formatAreaName(area)}
          subtitle={formatAreaDetail(area)}
          onPress={() => onSelect(area)}
        />
      ))}
    </RowGroup>
  );
}

function CurrentLocationRows({ onSelect }: { onSelect: () => void }) {
  const { t } = useTranslation();
  const { openSettings } = useLauncher();
  const failure = useLocationFailure();

  return (
    <RowGroup>
      <ListRow
        icon={failure ? "locationOff" : "location"}
        title={t("search.currentLocation")}
        subtitle={failure && t(`search.location.${failure}`)}
        isDisabled={failure === "denied"}
        onPress={onSelect}
      />
      {failure && (
        <ListRow
          icon="settings"
          title={t("common.openSettings")}
          subtitle={t("area.settingsHint")}
          onPress={openSettings}
        />
      )}
    </RowGroup>
  );
}

export function AreaPickerScreen({ navigation }: ScreenProps<"AreaPicker">) {
  const { t } = useTranslation();
  const { location } = useGateways();
  const recentAreas = useSearchStore((state) => state.recentAreas);
  const [inputText, setInputText] = useState("");
  const queryText = inputText.trim();
  const suggestionsQuery = useAreaSuggestionsQuery(useDebouncedValue(queryText));
  const geocodeMutation = useGeocodeMutation();
  usePositionUpdates({ canPrompt: false });

  function chooseArea(area: Area | null) {
    selectArea(area);
    if (!area) void updatePosition(location, { canPrompt: true });
    navigation.goBack();
  }

  return (
    <Screen header={<TopBar title={t("area.title")} />}>
      <RowGroup>
        <SearchInput
          autoFocus
          autoCorrect={false}
          label={t("area.label")}
          placeholder={t("area.placeholder")}
          value={inputText}
          onChangeText={setInputText}
          onSubmitEditing={() => queryText && geocodeMutation.mutate(queryText, { onSuccess: chooseArea })}
        />
      </RowGroup>
      {queryText ? (
        <QueryView
          query={suggestionsQuery}
          skeleton={
            <Skeleton>
              <SkeletonRowGroup rowCount={3} />
            </Skeleton>
          }
        >
          {(areas) =>
            areas.length > 0 ? (
              <AreaRows areas={areas} onSelect={chooseArea} />
            ) : (
              <EmptyState illustration="map" title={t("area.unknownTitle")} message={t("area.unknownMessage")} />
            )
          }
        </QueryView>
      ) : (
        <>
          <CurrentLocationRows onSelect={() => chooseArea(null)} />
          {recentAreas.length > 0 ? (
            <>
              <GroupHeading title={t("area.recent")} />
              <AreaRows areas={recentAreas} onSelect={chooseArea} />
            </>
          ) : (
            <EmptyState illustration="map" title={t("area.promptTitle")} message={t("area.promptMessage")} />
          )}
        </>
      )}
    </Screen>
  );
}
