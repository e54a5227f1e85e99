import type * as Api from "@/api/generated";

import { SERVER_TIME } from "../builders";
import { defineRoute } from "../route";

export const healthRoutes = [
  defineRoute<Api.GetHealthData, Api.HealthRead>("GET", "/health", () => ({ server_time: SERVER_TIME })),
];
