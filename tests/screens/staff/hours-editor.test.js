import { buildFacility } from "../../support/builders";
import { expectText, pressButton, pressControl } from "../../support/interactions";
import { renderStaffApp } from "../../support/render-app";

const MORNING = { start_time: "09:00", end_time: "12:00" };

let facility;

beforeEach(async () => {
  facility = buildFacility({ hours: { weekly: { mon: [MORNING] } } });
  await renderStaffApp("hours", { facilities: [facility] });
});

it("adds a second interval to a day", async () => {
  await pressButton(/^Monday/);
  await pressButton("Add hours");

  await pressButton("Save");

  expect(facility.hours.weekly.mon).toEqual([MORNING, { start_time: "13:00", end_time: "16:00" }]);
});

it("copies a day to the chosen days", async () => {
  await pressButton(/^Monday/);
  await pressButton("Copy to other days");
  await pressControl("checkbox", "Sunday");
  await pressButton("Copy");

  await pressButton("Save");

  expect(Object.keys(facility.hours.weekly)).toEqual(["mon", "tue", "wed", "thu", "fri", "sat"]);
});

it("labels a closing time after midnight as the next day", async () => {
  await pressButton(/^Monday/);
  await pressButton("Closes: 12:00");
  await pressControl("radio", "02");

  await pressButton("Done");

  await expectText("Closes (next day)");
});

it("closes on public holidays", async () => {
  await pressControl("switch", /public holidays/);

  await pressButton("Save");

  expect(facility.hours.holiday).toEqual([]);
});

it("closes on a special date", async () => {
  await pressButton("Add date");
  await pressControl("radio", /January 20/);

  await pressButton("Save");

  expect(facility.hours.overrides).toEqual({ "2027-01-20": [] });
});

it("restores a day's hours after it was closed and opened again", async () => {
  await pressButton(/^Monday/);
  await pressControl("radio", "Closed");

  await pressControl("radio", "Set hours");

  await expectText("09:00–12:00");
});
