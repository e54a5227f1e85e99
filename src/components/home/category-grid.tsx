import { useTranslation } from "react-i18next";

import type { Category } from "@/api/generated";
import { Card } from "@/components/ui/card";
import { CellGrid } from "@/components/ui/cell-grid";
import { IllustrationTile } from "@/components/ui/illustration";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { ALL_CATEGORIES_TINT, CATEGORIES, CATEGORY_TRAITS } from "@/constants/categories";
import { useOpenTab } from "@/hooks/use-open-tab";
import { resetFilters } from "@/stores/search";

function CategoryTile({ category }: { category: Category | null }) {
  const { t } = useTranslation();
  const openTab = useOpenTab();
  const traits = category && CATEGORY_TRAITS[category];

  function searchCategory() {
    resetFilters(category);
    openTab("Search");
  }

  return (
    <Touchable className="-mx-1 items-center gap-1.5 py-1" onPress={searchCategory}>
      <IllustrationTile name={traits?.illustration ?? "map"} tint={traits?.tint ?? ALL_CATEGORIES_TINT} size={54} />
      <Text variant="caption" className="text-center" maxFontSizeMultiplier={1.5}>
        {category ? t(`categories.${category}`) : t("home.allNearby")}
      </Text>
    </Touchable>
  );
}

export function CategoryGrid() {
  return (
    <Card className="px-2 py-3">
      <CellGrid>
        {[...CATEGORIES, null].map((category) => (
          <CategoryTile key={category ?? "all"} category={category} />
        ))}
      </CellGrid>
    </Card>
  );
}
