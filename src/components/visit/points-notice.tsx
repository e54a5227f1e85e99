import { useTranslation } from "react-i18next";

import type { Visit } from "@/api/history";
import { Callout } from "@/components/ui/callout";

function getPointsTextKey(visit: Visit) {
  if (visit.rating_stars !== null) return "points.earnedWithRating";
  if (visit.can_rate) return "points.earned";
  return visit.is_upcoming ? "points.toEarn" : undefined;
}

export function PointsNotice({ visit }: { visit: Visit }) {
  const { t } = useTranslation();
  const textKey = getPointsTextKey(visit);
  return textKey && <Callout tone="primary" illustration="coin" message={t(textKey)} />;
}
