import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Icon } from "@/components/ui/icon";
import { Touchable } from "@/components/ui/touchable";
import { playSelectionHaptic } from "@/lib/haptics";

const STAR_VALUES = [1, 2, 3, 4, 5] as const;
export type StarValue = (typeof STAR_VALUES)[number];

export function Stars({ stars }: { stars: number }) {
  const { t } = useTranslation();

  return (
    <View accessible role="img" aria-label={t("facility.ratingLabel", { rating: stars })} className="flex-row gap-1">
      {STAR_VALUES.map((value) => (
        <Icon key={value} name="star" size={18} color="star" isFilled={value <= stars} />
      ))}
    </View>
  );
}

export function StarInput({ stars = 0, onChange }: { stars?: number; onChange: (stars: StarValue) => void }) {
  const { t } = useTranslation();

  return (
    <View role="radiogroup" className="flex-row">
      {STAR_VALUES.map((value) => (
        <Touchable
          key={value}
          role="radio"
          aria-label={t("rating.stars", { count: value })}
          aria-checked={value === stars}
          className="p-1.5"
          onPress={() => {
            playSelectionHaptic();
            onChange(value);
          }}
        >
          <Icon name="star" size={42} color="star" isFilled={value <= stars} />
        </Touchable>
      ))}
    </View>
  );
}
