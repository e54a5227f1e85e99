import type { FacilityDetail, MenuItemRead, ProfileRead, ReservationRead, SlotRead } from "@/api/generated";

import { buildFacility, buildProfile } from "./builders";

/** The fake server holds one account, and rows in the form that responses have. */
export type FakeState = {
  profile: ProfileRead;
  facilities: FacilityDetail[];
  menuItems: MenuItemRead[];
  slots: SlotRead[];
  reservations: ReservationRead[];
};

export function buildState(overrides: Partial<FakeState>): FakeState {
  return {
    profile: buildProfile(),
    facilities: [buildFacility()],
    menuItems: [],
    slots: [],
    reservations: [],
    ...overrides,
  };
}
