import { AxiosError, type AxiosResponse, type InternalAxiosRequestConfig } from "axios";

import type { ErrorCode } from "@/api/generated";
import { client } from "@/api/generated/client.gen";

import { SERVER_TIME } from "./builders";
import { RouteError } from "./route";
import { accountRoutes } from "./routes/accounts";
import { couponRoutes } from "./routes/coupons";
import { facilityRoutes } from "./routes/facilities";
import { favoriteRoutes } from "./routes/favorites";
import { geocodingRoutes } from "./routes/geocoding";
import { healthRoutes } from "./routes/health";
import { historyRoutes } from "./routes/history";
import { orderRoutes } from "./routes/orders";
import { queueRoutes } from "./routes/queue";
import { reservationRoutes } from "./routes/reservations";
import { staffFacilityRoutes } from "./routes/staffFacility";
import { staffReservationRoutes } from "./routes/staffReservations";
import { staffSlotRoutes } from "./routes/staffSlots";
import { FakeSocket } from "./socket";
import { buildState, type FakeState } from "./state";

const ROUTES = [
  ...accountRoutes,
  ...facilityRoutes,
  ...favoriteRoutes,
  ...geocodingRoutes,
  ...healthRoutes,
  ...historyRoutes,
  ...couponRoutes,
  ...orderRoutes,
  ...queueRoutes,
  ...staffFacilityRoutes,
  ...reservationRoutes,
  ...staffReservationRoutes,
  ...staffSlotRoutes,
];

type Failure = ErrorCode | "timeout";
type RecordedRequest = { routeName: string; body: unknown; query: object; headers: object };

function matchRoute(method: string | undefined, pathname: string) {
  for (const route of ROUTES) {
    const match = new RegExp(`^${route.url.replace(/\{(\w+)\}/g, "(?<$1>[^/]+)")}$`).exec(pathname);
    if (match && route.method === method?.toUpperCase()) return { route, path: match.groups };
  }
  throw new Error(`The fake server has no route for method=${method} pathname=${pathname}`);
}

/**
 * An in-memory server for screen tests. It answers the API client's requests and holds no business rules.
 * A route name is its method and path template, such as "POST /reservations/{reservation_id}/cancel".
 */
export class FakeServer {
  readonly state: FakeState;
  isReachable = true;
  /** The socket that the app opened last. It stays unconnected until a test accepts it. */
  socket?: FakeSocket;
  private readonly requests: RecordedRequest[] = [];
  private readonly nextFailures = new Map<string, Failure>();
  private readonly suspendedRoutes = new Set<string>();

  constructor(initialState: Partial<FakeState>) {
    this.state = buildState(initialState);
    client.setConfig({ adapter: (config) => this.answerRequest(config) });
  }

  createSocket() {
    this.socket = new FakeSocket();
    return this.socket;
  }

  failNextRequest(routeName: string, failure: Failure) {
    this.nextFailures.set(routeName, failure);
  }

  /** Leaves every later request to routeName pending. */
  suspendRoute(routeName: string) {
    this.suspendedRoutes.add(routeName);
  }

  getRequests(routeName: string): RecordedRequest[] {
    return this.requests.filter((request) => request.routeName === routeName);
  }

  private async answerRequest(config: InternalAxiosRequestConfig): Promise<AxiosResponse> {
    if (!this.isReachable) throw new AxiosError("Network Error", AxiosError.ERR_NETWORK, config);

    const url = new URL(config.url ?? "");
    const { route, path } = matchRoute(config.method, url.pathname);
    const routeName = `${route.method} ${route.url}`;
    const body: unknown = typeof config.data === "string" ? JSON.parse(config.data) : config.data;
    const query = Object.fromEntries(url.searchParams);
    this.requests.push({ routeName, body, query, headers: config.headers.toJSON() });

    if (this.suspendedRoutes.has(routeName)) return new Promise(() => undefined);

    const failure = this.nextFailures.get(routeName);
    this.nextFailures.delete(routeName);
    if (failure === "timeout") throw new AxiosError("Timeout", AxiosError.ECONNABORTED, config);

    const response = { config, statusText: "", headers: { date: new Date(SERVER_TIME).toUTCString() } };
    try {
      if (failure) throw new RouteError(failure);
      return {
        ...response,
        status: 200,
        data: JSON.stringify(route.handleRequest({ state: this.state, body, path, query })),
      };
    } catch (error) {
      if (!(error instanceof RouteError)) throw error;
      const data = { code: error.code, message: error.message };
      const status = error.code === "internal_error" ? 500 : 409;
      throw new AxiosError(error.message, AxiosError.ERR_BAD_RESPONSE, config, null, { ...response, status, data });
    }
  }
}
