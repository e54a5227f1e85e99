import type { ReactNode } from "react";
import { View } from "react-native";

import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import type { IconName } from "@/constants/icons";
import type { ColorName } from "@/constants/theme";
import { useLayout } from "@/providers/layout";

const ROW_CLASS = "min-h-[60px] flex-row items-center gap-3 py-2.5";

export type ListRowProps = {
  title: string;
  subtitle?: string | null;
  icon?: IconName;
  titleColor?: ColorName;
  /** Replaces the chevron of a pressable row. */
  trailing?: ReactNode;
  isExpanded?: boolean;
  isDisabled?: boolean;
  onPress?: () => void;
};

export function ListRow({
  title,
  subtitle,
  icon,
  titleColor,
  trailing,
  isExpanded,
  isDisabled,
  onPress,
}: ListRowProps) {
  const { isStacked } = useLayout();
  const content = (
    <>
      {icon && !isStacked && (
        <View className="h-10 w-10 items-center justify-center rounded-full bg-secondary">
          <Icon name={icon} size={18} color={isDisabled ? "muted" : "foreground"} />
        </View>
      )}
      <View className="flex-1">
        <Text weight="medium" color={isDisabled ? "muted" : titleColor}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="detail" color="muted">
            {subtitle}
          </Text>
        ) : null}
      </View>
      {trailing ?? (onPress && !isDisabled && <Icon name="forward" size={18} color="muted" />)}
    </>
  );

  if (!onPress) return <View className={ROW_CLASS}>{content}</View>;
  return (
    <Touchable className={ROW_CLASS} aria-expanded={isExpanded} disabled={isDisabled} onPress={() => onPress()}>
      {content}
    </Touchable>
  );
}
