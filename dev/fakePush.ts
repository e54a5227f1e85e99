import type { NotificationMessage } from "@/api/generated";
import type { PermissionState, PushGateway } from "@/gateways/types";
import { createEmitter } from "@/lib/emitter";
import { showNotificationOnce } from "@/stores/device";

export const FAKE_CHANNEL_ID = "fake-channel";

type FakePush = PushGateway & { fireMessage(message: NotificationMessage): Promise<void> };

/** promptAnswer is what the user answers when register() asks for permission. */
export function createFakePush(
  initialPermission: PermissionState,
  promptAnswer: PermissionState = "granted",
): FakePush {
  const messages = createEmitter<NotificationMessage>();
  let permission = initialPermission;

  return {
    async register() {
      if (permission === "undetermined") permission = promptAnswer;
      return permission === "granted" ? FAKE_CHANNEL_ID : null;
    },
    onMessage: messages.addListener,
    permission: async () => permission,
    fireMessage: (message) => showNotificationOnce(message.id, async () => void messages.emitValue(message)),
  };
}
