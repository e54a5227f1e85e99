import type {
  FacilityDetail,
  FavoriteRead,
  MenuItemRead,
  OrderRead,
  PointEntryRead,
  ProfileRead,
  ReservationRead,
  ScheduleRead,
  SlotRead,
  StaffCouponRead,
  StaffReservationRead,
  StaffTicketRead,
  TicketRead,
} from "@/api/generated";

import { buildFacility, buildProfile, buildTimestamp } from "./builders";

/** The fake server holds one account, and rows in the form that responses have. */
export type FakeState = {
  profile: ProfileRead;
  facilities: FacilityDetail[];
  favorites: FavoriteRead[];
  menuItems: MenuItemRead[];
  slots: SlotRead[];
  reservations: ReservationRead[];
  tickets: TicketRead[];
  staffTickets: StaffTicketRead[];
  pickupTimes: string[];
  orders: OrderRead[];
  coupons: StaffCouponRead[];
  pointEntries: PointEntryRead[];
  staffReservations: StaffReservationRead[];
  schedules: ScheduleRead[];
  closedDates: string[];
};

export function buildState(overrides: Partial<FakeState>): FakeState {
  return {
    profile: buildProfile(),
    facilities: [buildFacility()],
    favorites: [],
    menuItems: [],
    slots: [],
    reservations: [],
    tickets: [],
    staffTickets: [],
    pickupTimes: [buildTimestamp("2027-01-14 12:45"), buildTimestamp("2027-01-14 13:00")],
    orders: [],
    coupons: [],
    pointEntries: [],
    staffReservations: [],
    schedules: [],
    closedDates: [],
    ...overrides,
  };
}
