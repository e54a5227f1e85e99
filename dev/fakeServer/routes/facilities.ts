import type * as Api from "@/api/generated";

import { buildPage, defineRoute, getRowById } from "../route";

export const facilityRoutes = [
  defineRoute<Api.SearchFacilitiesData, Api.PageFacilityListing>("GET", "/facilities", ({ state, query }) => {
    const facilities = state.facilities
      .filter((facility) => !query.category || facility.category === query.category)
      .filter((facility) => facility.name.toLowerCase().includes(query.q ?? ""));
    return buildPage(facilities, query.cursor);
  }),
  defineRoute<Api.GetFacilityData, Api.FacilityDetail>("GET", "/facilities/{facility_id}", ({ state, path }) =>
    getRowById(state.facilities, path.facility_id),
  ),
  defineRoute<Api.ListMenuItemsData, Api.ListMenuItemsResponse>("GET", "/menu-items", ({ state }) => ({
    items: state.menuItems,
  })),
];
