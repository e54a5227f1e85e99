import * as Notifications from "expo-notifications";

import { zNotificationMessage } from "@/api/generated/zod.gen";
import { ANDROID_CHANNEL_ID } from "@/gateways/notification-channel";
import type { LocalNotificationGateway, ScheduledNotification } from "@/gateways/types";

const targetSchema = zNotificationMessage.pick({ visit_kind: true, visit_id: true });

async function writeSchedule(notifications: ScheduledNotification[]) {
  await Notifications.cancelAllScheduledNotificationsAsync();
  for (const { title, body, delaySeconds, target } of notifications) {
    await Notifications.scheduleNotificationAsync({
      identifier: target.visit_id,
      content: { title, body, sound: true, data: { ...target, isEstimate: true } },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.TIME_INTERVAL,
        seconds: delaySeconds,
        channelId: ANDROID_CHANNEL_ID,
      },
    });
  }
}

// Replacements run one at a time, so that an older one cannot schedule after a newer one has cancelled.
let lastReplacement = Promise.resolve();

export const localNotificationGateway: LocalNotificationGateway = {
  replaceScheduled(notifications) {
    const startReplacement = () => writeSchedule(notifications);
    lastReplacement = lastReplacement.then(startReplacement, startReplacement);
    return lastReplacement;
  },
  dismissAll: () => Notifications.dismissAllNotificationsAsync(),
  onTap(listener) {
    function handleResponse(response: Notifications.NotificationResponse | null) {
      const target = targetSchema.safeParse(response?.notification.request.content.data).data;
      if (!target) return;
      Notifications.clearLastNotificationResponse();
      listener(target);
    }

    // The tap that launched the app happened before this listener existed.
    handleResponse(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    return () => subscription.remove();
  },
};
