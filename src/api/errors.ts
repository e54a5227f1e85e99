import { type AxiosError, isAxiosError } from "axios";

import type { ErrorCode } from "@/api/generated";
import { zErrorResponse } from "@/api/generated/zod.gen";

function parseErrorResponse(error: unknown) {
  return isAxiosError(error) ? zErrorResponse.safeParse(error.response?.data).data : undefined;
}

export function getErrorCode(error: unknown): ErrorCode | undefined {
  return parseErrorResponse(error)?.code;
}

export function isConnectionError(error: unknown): error is AxiosError {
  return isAxiosError(error) && !error.response;
}

/** True for a timeout, a network error and a server fault. */
export function isRetryableError(error: unknown): boolean {
  return isAxiosError(error) && (!error.response || error.response.status >= 500);
}

/** The compiler checks that the "errors" table of the translations has a text for each ErrorCode. */
export function getErrorTextKey(error: unknown) {
  if (isConnectionError(error)) {
    return error.code === "ECONNABORTED" ? "errors.timeout" : "errors.network";
  }
  return `errors.${getErrorCode(error) ?? "internal_error"}` as const;
}

/** Returns the paths of the fields that the server refused, such as "weekly.mon". */
export function listInvalidFields(error: unknown): string[] {
  return Object.keys(parseErrorResponse(error)?.field_errors ?? {});
}
