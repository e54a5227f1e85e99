import { useNavigation } from "@react-navigation/native";

import type { Visit } from "@/api/history";
import type { IconName } from "@/constants/icons";
import { usePartyFormat } from "@/hooks/use-party-format";

type VisitSummary = { icon: IconName; detail: string; openVisit: () => void };

/** What a list row needs from a visit, whatever its kind. */
export function useVisitSummary(visit: Visit): VisitSummary {
  const navigation = useNavigation();
  const formatParty = usePartyFormat(visit.facility.category);

  switch (visit.kind) {
    case "reservation":
      return {
        icon: "calendar",
        detail: formatParty(visit.party_size),
        openVisit: () => navigation.navigate("Reservation", { reservationId: visit.id }),
      };
  }
}
