import { useTranslation } from "react-i18next";

import { CategoryChips } from "@/components/facility/category-chips";
import { Chip } from "@/components/ui/chip";
import { ScrollRow } from "@/components/ui/scroll-row";
import { updateFilters, useSearchStore } from "@/stores/search";

/** The filters that Search and Map share. A screen without the keyword field shows the keyword as a chip. */
export function FilterChips({ showsKeyword = false }: { showsKeyword?: boolean }) {
  const { t } = useTranslation();
  const { q, category, queue_open, reservable } = useSearchStore((state) => state.filters);

  return (
    <>
      <CategoryChips
        selectedCategory={category}
        onSelect={(nextCategory) => updateFilters({ category: nextCategory })}
      />
      <ScrollRow>
        {showsKeyword && q !== "" && (
          <Chip role="checkbox" icon="close" label={q} isSelected onPress={() => updateFilters({ q: "" })} />
        )}
        <Chip
          role="checkbox"
          icon="queue"
          label={t("search.queueOpen")}
          isSelected={queue_open}
          onPress={() => updateFilters({ queue_open: !queue_open })}
        />
        <Chip
          role="checkbox"
          icon="reservable"
          label={t("search.reservable")}
          isSelected={reservable}
          onPress={() => updateFilters({ reservable: !reservable })}
        />
      </ScrollRow>
    </>
  );
}
