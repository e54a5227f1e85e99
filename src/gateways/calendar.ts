// Only this entry opens the system's event form without access to the user's calendars.
import { createEventInCalendarAsync, requestCalendarPermissionsAsync } from "expo-calendar/legacy";
import { Platform } from "react-native";

import type { CalendarGateway } from "@/gateways/types";

const FIRST_IOS_VERSION_WITHOUT_PROMPT = 17;

export const calendarGateway: CalendarGateway = {
  async openEventForm(event) {
    if (Platform.OS === "ios" && parseInt(Platform.Version, 10) < FIRST_IOS_VERSION_WITHOUT_PROMPT) {
      await requestCalendarPermissionsAsync();
    }
    await createEventInCalendarAsync({ ...event, timeZone: "Asia/Tokyo" });
  },
};
