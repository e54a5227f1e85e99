import type {
  FacilityDetail,
  FavoriteRead,
  MenuItemRead,
  PointEntryRead,
  ProfileRead,
  ReservationRead,
  ScheduleRead,
  SlotRead,
  StaffReservationRead,
  StaffTicketRead,
  TicketRead,
} from "@/api/generated";

import { buildFacility, buildProfile } from "./builders";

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
    pointEntries: [],
    staffReservations: [],
    schedules: [],
    closedDates: [],
    ...overrides,
  };
}
