import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { AdaptiveRow } from "@/components/ui/adaptive-row";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { useAreaFormat } from "@/hooks/use-area-format";
import { useLocationFailure } from "@/stores/location";
import { useSearchStore } from "@/stores/search";

export function AreaRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatAreaName } = useAreaFormat();
  const area = useSearchStore((state) => state.area);
  const locationFailure = useLocationFailure();
  const usesPosition = !area && !locationFailure;

  return (
    <Touchable className="min-h-12 flex-row items-center gap-3 py-1" onPress={() => navigation.navigate("AreaPicker")}>
      <Icon name={usesPosition ? "location" : "pin"} color={usesPosition ? "info" : "foreground"} />
      <AdaptiveRow
        className="flex-1 items-center"
        trailing={
          area || usesPosition ? (
            <Text variant="label" weight="bold" color="link">
              {t("common.change")}
            </Text>
          ) : (
            <Icon name="forward" size={18} color="muted" />
          )
        }
      >
        <Text weight="medium">
          {area ? formatAreaName(area) : t(usesPosition ? "search.currentLocation" : "area.title")}
        </Text>
      </AdaptiveRow>
    </Touchable>
  );
}
