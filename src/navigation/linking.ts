import type { LinkingOptions } from "@react-navigation/native";

import type { RootStackParams } from "@/navigation/types";

export const LINKING: LinkingOptions<RootStackParams> = {
  prefixes: ["sorosoro://"],
  config: {
    initialRouteName: "MemberTabs",
    screens: {
      MemberTabs: { screens: { Home: "", Search: "search", History: "history", Account: "account" } },
      Facility: "facilities/:facilityId",
      Reserve: { path: "facilities/:facilityId/reserve", parse: { partySize: Number } },
      Reservation: "reservations/:reservationId",
    },
  },
};
