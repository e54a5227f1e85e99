import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { Availability } from "@/api/generated";
import { zAvailability } from "@/api/generated/zod.gen";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import type { IconName } from "@/constants/icons";
import type { ColorName } from "@/constants/theme";

const MARKS: Record<Availability, { icon: IconName; color: ColorName }> = {
  available: { icon: "markAvailable", color: "success" },
  limited: { icon: "markLimited", color: "warning" },
  full: { icon: "close", color: "muted" },
  closed: { icon: "subtract", color: "muted" },
};

export function AvailabilityMark({
  availability,
  isSelected = false,
}: {
  availability: Availability;
  isSelected?: boolean;
}) {
  const { icon, color } = MARKS[availability];
  return <Icon name={icon} size={13} color={isSelected ? "selected-accent" : color} />;
}

export function AvailabilityLegend() {
  const { t } = useTranslation();

  return (
    <View aria-hidden className="flex-row flex-wrap justify-around gap-1">
      {zAvailability.options.map((availability) => (
        <View key={availability} className="flex-row items-center gap-1">
          <AvailabilityMark availability={availability} />
          <Text variant="caption" color="muted">
            {t(`reserve.availability.${availability}`)}
          </Text>
        </View>
      ))}
    </View>
  );
}
