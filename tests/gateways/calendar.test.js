import { createEventInCalendarAsync, requestCalendarPermissionsAsync } from "expo-calendar/legacy";
import { Platform } from "react-native";

import { calendarGateway } from "@/gateways/calendar";

jest.mock("expo-calendar/legacy", () => ({
  createEventInCalendarAsync: jest.fn(),
  requestCalendarPermissionsAsync: jest.fn(),
}));

beforeEach(jest.clearAllMocks);

it("opens the event form in Japan's time zone", async () => {
  await calendarGateway.openEventForm({ title: "Trattoria Luce" });

  expect(createEventInCalendarAsync).toHaveBeenCalledWith({ title: "Trattoria Luce", timeZone: "Asia/Tokyo" });
});

it.each([
  ["16.4", 1],
  ["17.0", 0],
])("on iOS %s, requests permission %d times", async (version, expectedCount) => {
  jest.spyOn(Platform, "Version", "get").mockReturnValue(version);

  await calendarGateway.openEventForm({});

  expect(requestCalendarPermissionsAsync).toHaveBeenCalledTimes(expectedCount);
});
