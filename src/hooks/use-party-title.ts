import { useTranslation } from "react-i18next";

import { useStaffCategory } from "@/api/staff-facility";
import { usePartyFormat } from "@/hooks/use-party-format";
import { joinDetails } from "@/lib/strings";

/** Returns a function that names a party for staff: "Yui · 4 people". */
export function usePartyTitle() {
  const { t } = useTranslation();
  const formatParty = usePartyFormat(useStaffCategory());

  return (party: { contact_name: string | null; party_size: number; is_walk_in?: boolean }) =>
    joinDetails(
      party.contact_name ?? t(party.is_walk_in ? "staffQueue.walkIn" : "staff.deletedAccount"),
      formatParty(party.party_size),
    );
}
