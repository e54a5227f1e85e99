import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { EmptyState } from "@/components/ui/empty-state";
import { LinkButton } from "@/components/ui/link-button";
import { useLauncher } from "@/hooks/use-launcher";
import type { LocationFailure } from "@/stores/location";

export function LocationPrompt({ failure }: { failure: LocationFailure }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { openSettings } = useLauncher();

  return (
    <EmptyState
      illustration="pin"
      title={t(`search.location.${failure}`)}
      message={t("search.locationMessage")}
      action={{ label: t("area.enter"), onPress: () => navigation.navigate("AreaPicker") }}
    >
      <LinkButton label={t("common.openSettings")} onPress={openSettings} />
    </EmptyState>
  );
}
