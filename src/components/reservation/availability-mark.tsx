import type { Availability } from "@/api/generated";
import { Icon } from "@/components/ui/icon";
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
