import type { LocalNotificationGateway, NotificationTarget, ScheduledNotification } from "@/gateways/types";
import { createEmitter } from "@/lib/emitter";

type FakeLocalNotifications = LocalNotificationGateway & {
  getScheduled(): ScheduledNotification[];
  fireTap(target: NotificationTarget): void;
};

/** Records the schedule and shows nothing, as a phone shows no estimate while the app is in the foreground. */
export function createFakeLocalNotifications(): FakeLocalNotifications {
  const taps = createEmitter<NotificationTarget>();
  let scheduledNotifications: ScheduledNotification[] = [];

  return {
    async replaceScheduled(notifications) {
      scheduledNotifications = notifications;
    },
    dismissAll: () => Promise.resolve(),
    onTap: taps.addListener,
    getScheduled: () => scheduledNotifications,
    fireTap: taps.emitValue,
  };
}
