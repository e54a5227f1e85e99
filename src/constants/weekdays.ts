import { zWeekday } from "@/api/generated/zod.gen";

/** Monday first. */
export const WEEKDAYS = zWeekday.options;
