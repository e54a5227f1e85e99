import type * as Api from "@/api/generated";

import { SERVER_TIME } from "../builders";
import { defineRoute, getRowById } from "../route";

export const favoriteRoutes = [
  defineRoute<Api.ListFavoritesData, Api.ListFavoritesResponse>("GET", "/favorites", ({ state }) => ({
    items: state.favorites,
  })),
  defineRoute<Api.AddFavoriteData, void>("PUT", "/favorites/{facility_id}", ({ state, path }) => {
    state.favorites.push({ facility: getRowById(state.facilities, path.facility_id), created_at: SERVER_TIME });
  }),
  defineRoute<Api.RemoveFavoriteData, void>("DELETE", "/favorites/{facility_id}", ({ state, path }) => {
    state.favorites = state.favorites.filter(({ facility }) => facility.id !== path.facility_id);
  }),
];
