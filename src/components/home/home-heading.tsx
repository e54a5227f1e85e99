import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useProfileQuery } from "@/api/account";
import { useNearestAreaQuery } from "@/api/geocoding";
import { PointsChip } from "@/components/points/points-chip";
import { Icon } from "@/components/ui/icon";
import { FontScaleLimit, Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { useAreaFormat } from "@/hooks/use-area-format";
import { getDayPeriod } from "@/lib/japan-time";
import { useLayout } from "@/providers/layout";
import { useServerTime } from "@/stores/clock";
import { useLocationStore } from "@/stores/location";
import { useSearchStore } from "@/stores/search";

function AreaButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatAreaName } = useAreaFormat();
  const chosenArea = useSearchStore((state) => state.area);
  const position = useLocationStore((state) => state.position);
  const nearestArea = useNearestAreaQuery(chosenArea ? null : position).data;
  const area = chosenArea ?? nearestArea;
  const areaName = area ? formatAreaName(area) : t(position ? "search.currentLocation" : "area.title");

  return (
    <Touchable
      aria-label={`${t("area.label")}: ${areaName}`}
      hitSlop={8}
      className="max-w-full flex-row items-center gap-1"
      onPress={() => navigation.navigate("AreaPicker")}
    >
      <Icon name="pin" />
      <Text variant="headline" numberOfLines={1} className="shrink">
        {areaName}
      </Text>
      <Icon name="expand" size={18} />
    </Touchable>
  );
}

export function HomeHeading() {
  const { t } = useTranslation();
  const profile = useProfileQuery().data;
  const { isCompact } = useLayout();
  const greeting = t(`home.greeting.${getDayPeriod(useServerTime())}`);

  return (
    <View className="flex-row items-center gap-3 pt-2">
      <FontScaleLimit>
        <View className="flex-1 items-start">
          <Text variant="detail" color="muted" numberOfLines={1}>
            {profile && !isCompact ? t("home.namedGreeting", { greeting, name: profile.display_name }) : greeting}
          </Text>
          <AreaButton />
        </View>
        {profile && <PointsChip balance={profile.points_balance} />}
      </FontScaleLimit>
    </View>
  );
}
