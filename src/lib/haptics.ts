import * as Haptics from "expo-haptics";

// A phone without a vibration motor rejects these calls, which needs no handling.
function ignoreError() {}

export function playSelectionHaptic() {
  Haptics.selectionAsync().catch(ignoreError);
}

export function playSuccessHaptic() {
  Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success).catch(ignoreError);
}
