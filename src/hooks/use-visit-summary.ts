import { useTranslation } from "react-i18next";

import type { Visit } from "@/api/history";
import type { IconName } from "@/constants/icons";
import { usePartyFormat } from "@/hooks/use-party-format";
import { countOrderedItems } from "@/lib/cart";

/** What a list row says about a visit, whatever its kind. */
export function useVisitSummary(visit: Visit): { icon: IconName; detail: string } {
  const { t } = useTranslation();
  const formatParty = usePartyFormat(visit.facility.category);

  switch (visit.kind) {
    case "reservation":
      return { icon: "calendar", detail: formatParty(visit.party_size) };
    case "order":
      return { icon: "takeout", detail: t("order.itemCount", { count: countOrderedItems(visit.items) }) };
    case "ticket":
      return { icon: "queue", detail: t("ticket.number", { number: visit.number }) };
  }
}
