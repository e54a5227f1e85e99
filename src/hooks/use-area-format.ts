import { useTranslation } from "react-i18next";

import type { Area } from "@/api/generated";
import { useLanguage } from "@/hooks/use-language";
import { joinDetails } from "@/lib/strings";

export function useAreaFormat() {
  const { t } = useTranslation();
  const isJapanese = useLanguage() === "ja";

  return {
    formatAreaName: (area: Area) => (isJapanese ? area.name_ja : area.name),
    formatAreaDetail: (area: Area) =>
      joinDetails(
        // A city and a town can share a Latin name, so the Japanese name tells them apart.
        area.kind === "municipality" && !isJapanese ? area.name_ja : t(`area.kinds.${area.kind}`),
        area.kind !== "prefecture" && (isJapanese ? area.prefecture_ja : area.prefecture),
      ),
  };
}
