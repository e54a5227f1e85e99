import * as Notifications from "expo-notifications";

import { createPushGateway } from "@/gateways/push";
import { createEmitter } from "@/lib/emitter";
import { useDeviceStore } from "@/stores/device";

jest.mock("expo-notifications", () => require("../support/expo-notifications"));

const MESSAGE = {
  id: "notification-1",
  title: "It's your turn",
  body: "No. 7",
  visit_kind: "ticket",
  visit_id: "ticket-1",
};
let notifications;
let push;

beforeEach(() => {
  jest.resetAllMocks();
  Notifications.getPermissionsAsync.mockResolvedValue({ granted: false });
  Notifications.requestPermissionsAsync.mockResolvedValue({ granted: false });
  useDeviceStore.setState(useDeviceStore.getInitialState());
  notifications = createEmitter();
  push = createPushGateway({ notifications });
});

it("presents a repeated message once", async () => {
  await notifications.emitValue(MESSAGE);
  await notifications.emitValue(MESSAGE);

  expect(Notifications.scheduleNotificationAsync.mock.calls).toMatchObject([[{ content: { title: MESSAGE.title } }]]);
});

it("cancels the ticket's turn estimate when its message arrives", async () => {
  await notifications.emitValue(MESSAGE);

  expect(Notifications.cancelScheduledNotificationAsync).toHaveBeenCalledWith("ticket-1");
});

it("returns a channel id when the user grants permission", async () => {
  Notifications.requestPermissionsAsync.mockResolvedValue({ granted: true });

  expect(await push.register()).toEqual(expect.any(String));
});

it("does not request a permission that is already granted", async () => {
  Notifications.getPermissionsAsync.mockResolvedValue({ granted: true });

  await push.register();

  expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled();
});

it("reports the permission as undetermined before the first prompt", async () => {
  expect(await push.permission()).toBe("undetermined");
});

it("reports the permission as denied after a refused prompt", async () => {
  await push.register();

  expect(await push.permission()).toBe("denied");
});
