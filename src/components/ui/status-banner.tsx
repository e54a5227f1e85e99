import { View } from "react-native";

import { AdaptiveRow } from "@/components/ui/adaptive-row";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import type { IconName } from "@/constants/icons";
import type { ColorName } from "@/constants/theme";

type StatusBannerProps = {
  icon: IconName;
  iconColor?: ColorName;
  title: string;
  message?: string;
  action?: { label: string; onPress: () => void };
};

export function StatusBanner({ icon, iconColor = "on-inverse", title, message, action }: StatusBannerProps) {
  const actionButton = action && (
    <Touchable onPress={() => action.onPress()} className="min-h-11 min-w-11 items-center justify-center">
      <Text weight="bold" color="primary">
        {action.label}
      </Text>
    </Touchable>
  );

  return (
    <View role="alert" className="min-h-[60px] flex-row items-center gap-3 rounded-card bg-inverse px-4 py-2">
      <Icon name={icon} size={22} color={iconColor} />
      <AdaptiveRow className="flex-1 items-center" trailing={actionButton}>
        <View className="py-1">
          <Text weight="bold" color="on-inverse">
            {title}
          </Text>
          {message ? (
            <Text variant="detail" color="on-inverse" className="opacity-80">
              {message}
            </Text>
          ) : null}
        </View>
      </AdaptiveRow>
    </View>
  );
}
