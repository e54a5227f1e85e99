import * as Notifications from "expo-notifications";

import { i18n } from "@/i18n";

export const ANDROID_CHANNEL_ID = "visits";

/** Android 13 shows its permission prompt only after a channel exists. On iOS this does nothing. */
export async function createAndroidChannel() {
  await Notifications.setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
    name: i18n.t("notifications.channelName"),
    importance: Notifications.AndroidImportance.HIGH,
  });
}

// Decides what appears while the app is in the foreground. There, the ticket's real position replaces an estimate.
Notifications.setNotificationHandler({
  async handleNotification({ request }) {
    const isShown = request.content.data?.isEstimate !== true;
    return { shouldShowBanner: isShown, shouldShowList: isShown, shouldPlaySound: isShown, shouldSetBadge: false };
  },
});
