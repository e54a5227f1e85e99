import { formatTime, getDayPeriod, getJapanDate } from "@/lib/japan-time";

it("formats a time in Japan whatever the timestamp's offset", () => {
  expect(formatTime("2027-01-11T16:00:00-08:00")).toBe("09:00");
});

it.each([
  ["2027-01-11T14:59:59Z", "2027-01-11"],
  ["2027-01-11T15:00:00Z", "2027-01-12"],
])("puts %s on the Japan date %s", (timestamp, expected) => {
  expect(getJapanDate(timestamp)).toBe(expected);
});

it.each([
  ["11:59", "morning"],
  ["12:00", "afternoon"],
  ["17:00", "evening"],
])("puts %s in the %s", (time, expected) => {
  expect(getDayPeriod(`2027-01-12T${time}:00+09:00`)).toBe(expected);
});
