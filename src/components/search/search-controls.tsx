import { useState } from "react";
import { useTranslation } from "react-i18next";

import { AreaRow } from "@/components/search/area-row";
import { FilterChips } from "@/components/search/filter-chips";
import { RowGroup } from "@/components/ui/card";
import { SectionHeading } from "@/components/ui/headings";
import { OptionSheet } from "@/components/ui/option-sheet";
import { SearchInput } from "@/components/ui/search-input";
import { useAreaFormat } from "@/hooks/use-area-format";
import { setSort, updateFilters, useSearchStore } from "@/stores/search";

const SORTS = ["distance", "rating"] as const;

export function SearchControls({ showsHeading }: { showsHeading: boolean }) {
  const { t } = useTranslation();
  const { filters, sort, area } = useSearchStore();
  const [isSortSheetOpen, setIsSortSheetOpen] = useState(false);
  const { formatAreaName } = useAreaFormat();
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
        <AreaRow />
      </RowGroup>
      <FilterChips />
      {showsHeading && (
        <SectionHeading
          title={area ? t("search.nearArea", { area: formatAreaName(area) }) : t("search.nearYou")}
          action={{
            icon: "sort",
            label: sortLabel,
            accessibilityLabel: `${t("search.sortBy")}: ${sortLabel}`,
            onPress: () => setIsSortSheetOpen(true),
          }}
        />
      )}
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
