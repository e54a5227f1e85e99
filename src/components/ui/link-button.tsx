import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import type { IconName } from "@/constants/icons";
import { joinClasses } from "@/lib/strings";

export type LinkButtonProps = {
  label: string;
  onPress: () => void;
  accessibilityLabel?: string;
  icon?: IconName;
  className?: string;
};

export function LinkButton({ label, onPress, accessibilityLabel = label, icon, className }: LinkButtonProps) {
  return (
    <Touchable
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      hitSlop={{ top: 6, bottom: 6, left: 10, right: 10 }}
      className={joinClasses("min-h-8 max-w-full flex-row items-center gap-1", className)}
    >
      {icon && <Icon name={icon} size={16} color="link" />}
      <Text variant="label" weight="bold" color="link" className="shrink">
        {label}
      </Text>
    </Touchable>
  );
}
