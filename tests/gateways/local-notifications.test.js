import * as Notifications from "expo-notifications";

import { localNotificationGateway } from "@/gateways/local-notifications";

jest.mock("expo-notifications", () => require("../support/expo-notifications"));

const TARGET = { visit_kind: "ticket", visit_id: crypto.randomUUID() };
const ESTIMATE = { title: "Nearly your turn", body: "No. 7", delaySeconds: 600, target: TARGET };
let scheduledRequests;

beforeEach(() => {
  scheduledRequests = [];
  Notifications.scheduleNotificationAsync.mockImplementation(async (request) => scheduledRequests.push(request));
  Notifications.cancelAllScheduledNotificationsAsync.mockImplementation(async () => scheduledRequests.splice(0));
});

it("schedules a notification after its delay", async () => {
  await localNotificationGateway.replaceScheduled([ESTIMATE]);

  expect(scheduledRequests).toMatchObject([{ identifier: TARGET.visit_id, trigger: { seconds: 600 } }]);
});

it("keeps only the later of two overlapping replacements", async () => {
  await Promise.all([
    localNotificationGateway.replaceScheduled([ESTIMATE]),
    localNotificationGateway.replaceScheduled([]),
  ]);

  expect(scheduledRequests).toEqual([]);
});

it("shows no banner for an estimate in the foreground", async () => {
  await localNotificationGateway.replaceScheduled([ESTIMATE]);
  const [{ handleNotification }] = Notifications.setNotificationHandler.mock.lastCall;

  expect(await handleNotification({ request: scheduledRequests[0] })).toMatchObject({ shouldShowBanner: false });
});

it("reports the tap that launched the app", () => {
  const listener = jest.fn();
  Notifications.getLastNotificationResponse.mockReturnValue({
    notification: { request: { content: { data: TARGET } } },
  });

  localNotificationGateway.onTap(listener);

  expect(listener).toHaveBeenCalledWith(TARGET);
});
