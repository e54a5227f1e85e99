import { useTranslation } from "react-i18next";

import type { Visit } from "@/api/history";
import { Badge } from "@/components/ui/badge";
import type { Tone } from "@/constants/theme";

type DisplayedStatus = Visit["status"] | "expired";

const STATUS_TONES: Record<DisplayedStatus, Tone> = {
  waiting: "info",
  called: "warning",
  seated: "neutral",
  expired: "neutral",
  placed: "info",
  ready: "success",
  picked_up: "neutral",
  pending: "warning",
  confirmed: "success",
  completed: "neutral",
  cancelled: "neutral",
  no_show: "danger",
};

export function StatusBadge({ status }: { status: DisplayedStatus }) {
  const { t } = useTranslation();
  return <Badge tone={STATUS_TONES[status]} label={t(`status.${status}`)} />;
}
