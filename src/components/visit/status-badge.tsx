import { useTranslation } from "react-i18next";

import type { Visit } from "@/api/history";
import { Badge } from "@/components/ui/badge";
import type { Tone } from "@/constants/theme";

const STATUS_TONES: Record<Visit["status"], Tone> = {
  pending: "warning",
  confirmed: "success",
  completed: "neutral",
  cancelled: "neutral",
  no_show: "danger",
};

export function StatusBadge({ status }: { status: Visit["status"] }) {
  const { t } = useTranslation();
  return <Badge tone={STATUS_TONES[status]} label={t(`status.${status}`)} />;
}
