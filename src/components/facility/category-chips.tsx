import { useEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { type ScrollView, View } from "react-native";

import type { Category } from "@/api/generated";
import { Chip } from "@/components/ui/chip";
import { ScrollRow } from "@/components/ui/scroll-row";
import { CATEGORIES, CATEGORY_TRAITS } from "@/constants/categories";

// Part of the previous chip stays visible beside the selected one.
const SELECTED_CHIP_MARGIN = 80;

type CategoryChipsProps = { selectedCategory: Category | null; onSelect: (category: Category | null) => void };

export function CategoryChips({ selectedCategory, onSelect }: CategoryChipsProps) {
  const { t } = useTranslation();
  const scrollRef = useRef<ScrollView>(null);
  const [chipOffsets, setChipOffsets] = useState<Partial<Record<Category, number>>>({});
  const selectedOffset = (selectedCategory && chipOffsets[selectedCategory]) ?? 0;

  useEffect(() => {
    scrollRef.current?.scrollTo({ x: Math.max(0, selectedOffset - SELECTED_CHIP_MARGIN) });
  }, [selectedOffset]);

  return (
    <ScrollRow ref={scrollRef}>
      <Chip label={t("common.all")} isSelected={selectedCategory === null} onPress={() => onSelect(null)} />
      {CATEGORIES.map((category) => (
        <View
          key={category}
          onLayout={({ nativeEvent: { layout } }) =>
            setChipOffsets((offsets) => ({ ...offsets, [category]: layout.x }))
          }
        >
          <Chip
            label={t(`categories.${category}`)}
            illustration={CATEGORY_TRAITS[category].illustration}
            isSelected={category === selectedCategory}
            onPress={() => onSelect(category === selectedCategory ? null : category)}
          />
        </View>
      ))}
    </ScrollRow>
  );
}
