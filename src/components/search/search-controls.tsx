import { useState } from "react";
import { useTranslation } from "react-i18next";

import { CategoryChips } from "@/components/facility/category-chips";
import { RowGroup } from "@/components/ui/card";
import { Chip } from "@/components/ui/chip";
import { SectionHeading } from "@/components/ui/headings";
import { OptionSheet } from "@/components/ui/option-sheet";
import { ScrollRow } from "@/components/ui/scroll-row";
import { SearchInput } from "@/components/ui/search-input";
import { setSort, updateFilters, useSearchStore } from "@/stores/search";

const SORTS = ["distance", "rating"] as const;

export function SearchControls() {
  const { t } = useTranslation();
  const { filters, sort } = useSearchStore();
  const [isSortSheetOpen, setIsSortSheetOpen] = useState(false);
  const sortLabel = t(`search.sort.${sort}`);

  return (
    <>
      <RowGroup>
        <SearchInput
          label={t("search.keyword")}
          placeholder={t("search.placeholder")}
          value={filters.q}
          onChangeText={(q) => updateFilters({ q })}
        />
      </RowGroup>
      <CategoryChips selectedCategory={filters.category} onSelect={(category) => updateFilters({ category })} />
      <ScrollRow>
        <Chip
          role="checkbox"
          icon="reservable"
          label={t("search.reservable")}
          isSelected={filters.reservable}
          onPress={() => updateFilters({ reservable: !filters.reservable })}
        />
      </ScrollRow>
      <SectionHeading
        title={t("search.nearYou")}
        action={{
          icon: "sort",
          label: sortLabel,
          accessibilityLabel: `${t("search.sortBy")}: ${sortLabel}`,
          onPress: () => setIsSortSheetOpen(true),
        }}
      />
      {isSortSheetOpen && (
        <OptionSheet
          title={t("search.sortBy")}
          options={SORTS.map((value) => ({ value, label: t(`search.sort.${value}`) }))}
          selectedValue={sort}
          onSelect={setSort}
          onClose={() => setIsSortSheetOpen(false)}
        />
      )}
    </>
  );
}
