import type * as Api from "@/api/generated";

import { buildMenuItem, FACILITY_ID, generateId } from "../builders";
import { appendRow, defineRoute, getRowById, omitRow } from "../route";
import type { FakeState } from "../state";

function updatePhotos(state: FakeState, computePhotos: (photos: string[]) => string[]): Api.FacilityDetail {
  const facility = getRowById(state.facilities, FACILITY_ID);
  return Object.assign(facility, { photos: computePhotos(facility.photos) });
}

export const staffFacilityRoutes = [
  defineRoute<Api.UpdateFacilityData, Api.FacilityDetail>("PATCH", "/staff/facility", ({ state, body }) =>
    Object.assign(getRowById(state.facilities, FACILITY_ID), body),
  ),
  defineRoute<Api.SaveHoursData, Api.ChangeImpact>("PUT", "/staff/facility/hours", ({ state, body, query }) => {
    if (query.dry_run !== "true") getRowById(state.facilities, FACILITY_ID).hours = body;
    return { affected_reservations: state.staffReservations };
  }),
  defineRoute<Api.AddFacilityPhotoData, Api.FacilityDetail>("POST", "/staff/facility/photos", ({ state }) =>
    updatePhotos(state, (photos) => [...photos, generateId()]),
  ),
  defineRoute<Api.SetCoverPhotoData, Api.FacilityDetail>(
    "POST",
    "/staff/facility/photos/{photo_id}/cover",
    ({ state, path }) => updatePhotos(state, (photos) => [...new Set([path.photo_id, ...photos])]),
  ),
  defineRoute<Api.RemoveFacilityPhotoData, Api.FacilityDetail>(
    "DELETE",
    "/staff/facility/photos/{photo_id}",
    ({ state, path }) => updatePhotos(state, (photos) => photos.filter((photoId) => photoId !== path.photo_id)),
  ),
  defineRoute<Api.CreateMenuItemData, Api.MenuItemRead>("POST", "/staff/menu-items", ({ state, body }) =>
    appendRow(state.menuItems, buildMenuItem(body)),
  ),
  defineRoute<Api.UpdateMenuItemData, Api.MenuItemRead>(
    "PATCH",
    "/staff/menu-items/{menu_item_id}",
    ({ state, path, body }) => Object.assign(getRowById(state.menuItems, path.menu_item_id), body),
  ),
  defineRoute<Api.SetMenuItemPhotoData, Api.MenuItemRead>(
    "PUT",
    "/staff/menu-items/{menu_item_id}/photo",
    ({ state, path }) => Object.assign(getRowById(state.menuItems, path.menu_item_id), { photo: generateId() }),
  ),
  defineRoute<Api.DeleteMenuItemData, void>("DELETE", "/staff/menu-items/{menu_item_id}", ({ state, path }) => {
    state.menuItems = omitRow(state.menuItems, path.menu_item_id);
  }),
];
