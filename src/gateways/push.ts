import * as Notifications from "expo-notifications";

import type { EventSocket } from "@/api/event-socket";
import type { NotificationMessage } from "@/api/generated";
import { ANDROID_CHANNEL_ID, createAndroidChannel } from "@/gateways/notification-channel";
import type { PushGateway } from "@/gateways/types";
import { createEmitter } from "@/lib/emitter";
import { getInstallationId, showNotificationOnce, useDeviceStore } from "@/stores/device";

/** Pushes arrive over the WebSocket, and expo-notifications presents them. There is no push vendor. */
export function createPushGateway(eventSocket: EventSocket): PushGateway {
  const messages = createEmitter<NotificationMessage>();

  eventSocket.notifications.addListener((message) =>
    showNotificationOnce(message.id, async () => {
      const { id, title, body, visit_kind, visit_id } = message;
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        content: { title, body, sound: true, data: { visit_kind, visit_id } },
        trigger: { channelId: ANDROID_CHANNEL_ID },
      });
      // Timers stop in the background, so the refetch that would cancel the turn estimate may not run.
      await Notifications.cancelScheduledNotificationAsync(visit_id);
      messages.emitValue(message);
    }),
  );

  return {
    async register() {
      const installationId = getInstallationId();
      await createAndroidChannel();
      // On Android a request pauses and resumes the app even when permission is granted, and resuming calls this.
      if ((await Notifications.getPermissionsAsync()).granted) return installationId;
      return (await Notifications.requestPermissionsAsync()).granted ? installationId : null;
    },
    onMessage: messages.addListener,
    async permission() {
      if ((await Notifications.getPermissionsAsync()).granted) return "granted";
      // Android 13 reports "denied" before the first prompt too. The installation id exists once register() has run.
      return useDeviceStore.getState().installationId ? "denied" : "undetermined";
    },
  };
}
