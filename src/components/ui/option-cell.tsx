import type { PropsWithChildren } from "react";

import { Touchable } from "@/components/ui/touchable";
import { playSelectionHaptic } from "@/lib/haptics";
import { joinClasses } from "@/lib/strings";

type OptionCellProps = PropsWithChildren<{
  label: string;
  isSelected: boolean;
  isDisabled?: boolean;
  /** Looks disabled but can be selected. */
  isDimmed?: boolean;
  onPress: () => void;
  className?: string;
}>;

/** One selectable date or time. */
export function OptionCell({
  label,
  isSelected,
  isDisabled = false,
  isDimmed = isDisabled,
  onPress,
  className,
  children,
}: OptionCellProps) {
  const unselectedClass = isDimmed ? "border-secondary bg-secondary" : "border-border bg-card";

  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={() => {
        playSelectionHaptic();
        onPress();
      }}
      className={joinClasses(
        "min-h-11 items-center justify-center rounded-cell border py-2",
        isSelected ? "border-foreground bg-foreground" : unselectedClass,
        className,
      )}
    >
      {children}
    </Touchable>
  );
}
