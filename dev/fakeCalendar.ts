import type { CalendarGateway } from "@/gateways/types";
import { showToast } from "@/lib/toast";

export const fakeCalendar: CalendarGateway = {
  openEventForm: async (event) =>
    showToast({ kind: "success", title: "A phone opens its calendar here", message: event.title }),
};
