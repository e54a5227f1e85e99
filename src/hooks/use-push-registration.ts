import { useEffect } from "react";
import { Platform } from "react-native";

import { EventSocket } from "@/api/event-socket";
import { useAppForeground } from "@/hooks/use-app-foreground";
import { useGateways } from "@/providers/gateways";
import { registerForPush, useLiveUpdatesStore } from "@/stores/live-updates";
import { useIsStaff } from "@/stores/session";

/** Staff are asked for permission at sign-in; members, when they first have something to be notified of. */
export function usePushRegistration(eventSocket: EventSocket) {
  const { push } = useGateways();
  const isStaff = useIsStaff();
  const channelId = useLiveUpdatesStore((state) => state.pushChannelId);

  useEffect(() => {
    void registerForPush(push, { canPrompt: isStaff });
  }, [isStaff, push]);

  // The user may have changed the permission in the phone's settings.
  useAppForeground(() => registerForPush(push, { canPrompt: false }));

  useEffect(() => {
    eventSocket.setDevice(channelId ? { channel_id: channelId, platform: Platform.OS } : undefined);
  }, [channelId, eventSocket]);
}

/** Asks for the notification permission, if it is undecided, once a screen shows an upcoming visit. */
export function usePushPrompt(isUpcoming: boolean | undefined) {
  const { push } = useGateways();

  useEffect(() => {
    if (isUpcoming) void registerForPush(push, { canPrompt: true });
  }, [isUpcoming, push]);
}
