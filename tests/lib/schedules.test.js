import { listStartTimes } from "@/lib/schedules";

it("includes the last start time", () => {
  expect(listStartTimes({ first_start_time: "17:30", last_start_time: "18:30", interval_minutes: 30 })).toEqual([
    "17:30",
    "18:00",
    "18:30",
  ]);
});

it("continues past midnight", () => {
  expect(listStartTimes({ first_start_time: "23:00", last_start_time: "01:30", interval_minutes: 60 })).toEqual([
    "23:00",
    "00:00",
    "01:00",
  ]);
});
