import type { ErrorCode } from "@/api/generated";

import type { FakeState } from "./state";

/** The shape of the generated "…Data" types. */
type RequestData = { url: string; body?: unknown; path?: unknown; query?: unknown };

type RouteRequest<Data extends RequestData> = {
  state: FakeState;
  body: Data["body"];
  path: Data["path"];
  query: Partial<Record<keyof NonNullable<Data["query"]>, string>>;
};

export type Route = { method: string; url: string; handleRequest(request: RouteRequest<RequestData>): unknown };

export class RouteError extends Error {
  constructor(readonly code: ErrorCode) {
    super(code);
  }
}

export function defineRoute<Data extends RequestData, Response>(
  method: "GET" | "POST" | "PUT" | "PATCH" | "DELETE",
  url: Data["url"],
  handleRequest: (request: RouteRequest<Data>) => Response,
): Route {
  return { method, url, handleRequest };
}

export function getRowById<Row extends { id: string }>(rows: Row[], id: string | null | undefined): Row {
  const row = rows.find((candidate) => candidate.id === id);
  if (!row) throw new RouteError("not_found");
  return row;
}

export function appendRow<Row>(rows: Row[], row: Row): Row {
  rows.push(row);
  return row;
}

export function omitRow<Row extends { id: string }>(rows: Row[], id: string): Row[] {
  return rows.filter((row) => row.id !== id);
}

const PAGE_SIZE = 20;

export function buildPage<Row>(rows: Row[], cursor = "0") {
  const endIndex = Number(cursor) + PAGE_SIZE;
  return { items: rows.slice(Number(cursor), endIndex), next_cursor: endIndex < rows.length ? String(endIndex) : null };
}
