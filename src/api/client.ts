import { type AxiosError, type AxiosResponse, isAxiosError } from "axios";

import { getErrorCode } from "@/api/errors";
import type { PhotoSize } from "@/api/generated";
import { client } from "@/api/generated/client.gen";
import { synchronizeClock } from "@/stores/clock";
import { setServerReachable } from "@/stores/connection";
import { endSession, getAccessToken } from "@/stores/session";

const REQUEST_TIMEOUT_MS = 10_000;

function handleResponse(response: AxiosResponse) {
  setServerReachable(true);
  const dateHeader: unknown = response.headers.date;
  if (typeof dateHeader === "string") synchronizeClock(Date.parse(dateHeader));
  return response;
}

/** No response, or a 502, 503 or 504. */
function isOutage(error: AxiosError): boolean {
  return error.response ? error.response.status > 501 : error.code !== "ERR_CANCELED";
}

function handleError(error: unknown) {
  // A failed write leaves its button enabled, so that the user can repeat it.
  if (isAxiosError(error) && error.config?.method === "get" && isOutage(error)) setServerReachable(false);

  // A late refusal of an earlier token must not end the session that replaced it.
  const usedCurrentToken = isAxiosError(error) && error.config?.headers.Authorization === `Bearer ${getAccessToken()}`;
  if (usedCurrentToken && getErrorCode(error) === "unauthorized") endSession({ hasExpired: true });
  return Promise.reject(error);
}

export function configureApiClient(apiUrl: string) {
  client.setConfig({ baseURL: apiUrl, timeout: REQUEST_TIMEOUT_MS });
  client.instance.interceptors.request.use((request) => {
    const accessToken = getAccessToken();
    if (accessToken) request.headers.Authorization = `Bearer ${accessToken}`;
    return request;
  });
  client.instance.interceptors.response.use(handleResponse, handleError);
}

export function buildPhotoUrl(photoId: string, size: PhotoSize): string {
  return `${client.getConfig().baseURL}/photos/${photoId}/${size}`;
}
