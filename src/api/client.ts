import { type AxiosResponse, isAxiosError } from "axios";

import { getErrorCode } from "@/api/errors";
import type { PhotoSize } from "@/api/generated";
import { client } from "@/api/generated/client.gen";
import { synchronizeClock } from "@/stores/clock";
import { endSession, getAccessToken } from "@/stores/session";

const REQUEST_TIMEOUT_MS = 10_000;

function readServerTime(response: AxiosResponse) {
  const dateHeader: unknown = response.headers.date;
  if (typeof dateHeader === "string") synchronizeClock(Date.parse(dateHeader));
  return response;
}

function endRefusedSession(error: unknown) {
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
  client.instance.interceptors.response.use(readServerTime, endRefusedSession);
}

export function buildPhotoUrl(photoId: string, size: PhotoSize): string {
  return `${client.getConfig().baseURL}/photos/${photoId}/${size}`;
}
