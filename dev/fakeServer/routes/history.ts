import type * as Api from "@/api/generated";

import { SERVER_TIME } from "../builders";
import { buildPage, defineRoute, getRowById } from "../route";
import type { FakeState } from "../state";

function listVisits(state: FakeState): Api.HistoryPage["items"] {
  return [...state.tickets, ...state.reservations, ...state.orders];
}

export const historyRoutes = [
  defineRoute<Api.ListPointEntriesData, Api.PagePointEntryRead>("GET", "/points", ({ state, query }) =>
    buildPage(state.pointEntries, query.cursor),
  ),
  defineRoute<Api.CreateRatingData, Api.RatingRead>("POST", "/ratings", ({ state, body }) => {
    const visit = Object.assign(getRowById(listVisits(state), body.source_id), {
      can_rate: false,
      rating_stars: body.stars,
    });
    return { ...body, user_id: state.profile.id, facility_id: visit.facility_id, created_at: SERVER_TIME };
  }),
  defineRoute<Api.ListHistoryData, Api.HistoryPage>("GET", "/history", ({ state, query }) => {
    const visits = listVisits(state)
      .filter((visit) => !query.kind || visit.kind === query.kind)
      .filter((visit) => !query.upcoming_only || visit.is_upcoming);
    return buildPage(visits, query.cursor);
  }),
];
