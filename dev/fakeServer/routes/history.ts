import type * as Api from "@/api/generated";

import { buildPage, defineRoute } from "../route";
import type { FakeState } from "../state";

function listVisits(state: FakeState): Api.HistoryPage["items"] {
  return [...state.reservations];
}

export const historyRoutes = [
  defineRoute<Api.ListHistoryData, Api.HistoryPage>("GET", "/history", ({ state, query }) => {
    const visits = listVisits(state)
      .filter((visit) => !query.kind || visit.kind === query.kind)
      .filter((visit) => !query.upcoming_only || visit.is_upcoming);
    return buildPage(visits, query.cursor);
  }),
];
