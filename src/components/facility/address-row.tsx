import { useTranslation } from "react-i18next";

import type { FacilitySummary } from "@/api/generated";
import { ListRow } from "@/components/ui/list-row";
import { useLauncher } from "@/hooks/use-launcher";

export function AddressRow({ facility }: { facility: FacilitySummary }) {
  const { t } = useTranslation();
  const { openMapsPage } = useLauncher();
  return (
    <ListRow
      icon="pin"
      title={facility.address}
      subtitle={t("facility.openInMaps")}
      onPress={() => openMapsPage(facility)}
    />
  );
}
