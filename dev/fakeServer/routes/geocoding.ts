import type * as Api from "@/api/generated";

import { defineRoute } from "../route";

const UMEDA: Api.Area = {
  kind: "station",
  name: "Umeda",
  name_ja: "梅田",
  name_kana: "うめだ",
  prefecture: "Osaka",
  prefecture_ja: "大阪府",
  lat: 34.703,
  lng: 135.498,
};

export const geocodingRoutes = [
  defineRoute<Api.GeocodeAreaData, Api.Area>("GET", "/geocode", () => UMEDA),
  defineRoute<Api.FindNearestAreaData, Api.Area>("GET", "/geocode/nearest", () => UMEDA),
  defineRoute<Api.SuggestAreasData, Api.SuggestAreasResponse>("GET", "/geocode/suggestions", ({ query }) => ({
    items: UMEDA.name.startsWith(query.q ?? "") ? [UMEDA] : [],
  })),
];
