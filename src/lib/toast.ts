import { AccessibilityInfo } from "react-native";
import Toast from "react-native-toast-message";

import { getErrorTextKey, isRetryableError } from "@/api/errors";
import { i18n } from "@/i18n";
import { playSuccessHaptic } from "@/lib/haptics";

const DEFAULT_DURATION_MS = 4000;
const ACTION_DURATION_MS = 10_000;

export type ToastContent = {
  kind: "success" | "error";
  title: string;
  message?: string;
  action?: { label: string; onPress: () => void };
};

let isRetryToastLatest = false;

export function showToast(content: ToastContent) {
  isRetryToastLatest = false;
  Toast.show({
    type: "app",
    props: content,
    visibilityTime: content.action ? ACTION_DURATION_MS : DEFAULT_DURATION_MS,
  });
  AccessibilityInfo.announceForAccessibility(content.title);
}

export function hideToast() {
  Toast.hide();
}

export function hideRetryToast() {
  if (isRetryToastLatest) hideToast();
}

export function showSuccessToast(title: string) {
  playSuccessHaptic();
  showToast({ kind: "success", title });
}

/** Offers onRetry only when repeating the request can succeed. */
export function showErrorToast(error: unknown, onRetry: () => void) {
  const action = isRetryableError(error) ? { label: i18n.t("common.retry"), onPress: onRetry } : undefined;
  showToast({ kind: "error", title: i18n.t(getErrorTextKey(error)), action });
  isRetryToastLatest = action !== undefined;
}
