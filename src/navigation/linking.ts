import { type LinkingOptions } from "@react-navigation/native";

import type { RootStackParams } from "@/navigation/types";

const PREFIXES = ["sorosoro://"];

export const MEMBER_LINKING: LinkingOptions<RootStackParams> = {
  prefixes: PREFIXES,
  config: {
    initialRouteName: "MemberTabs",
    screens: {
      MemberTabs: { screens: { Home: "", Search: "search", Map: "map", History: "history", Account: "account" } },
      Facility: "facilities/:facilityId",
      Reserve: { path: "facilities/:facilityId/reserve", parse: { partySize: Number } },
      Reservation: "reservations/:reservationId",
      JoinQueue: "facilities/:facilityId/queue",
      Ticket: "tickets/:ticketId",
      Takeout: "facilities/:facilityId/takeout",
      Order: "orders/:orderId",
      Coupons: "coupons",
      Points: "points",
      Favorites: "favorites",
    },
  },
};

export const STAFF_LINKING: LinkingOptions<RootStackParams> = {
  prefixes: PREFIXES,
  config: {
    initialRouteName: "StaffTabs",
    screens: {
      StaffTabs: {
        path: "staff",
        screens: {
          StaffQueue: "queue",
          StaffReservations: "reservations",
          StaffOrders: "orders",
          StaffFacility: "facility",
        },
      },
      PendingReservations: "staff/reservations/pending",
      Schedules: "staff/schedules",
      DaySlots: "staff/slots",
      HoursEditor: "staff/hours",
      StaffMenu: "staff/menu",
      StaffCoupons: "staff/coupons",
    },
  },
};
