import { screen } from "@testing-library/react-native";

import { buildSlot, buildStaffReservation } from "../../support/builders";
import { expectText, fillField, pressButton, pressControl } from "../../support/interactions";
import { renderStaffApp } from "../../support/render-app";

const SCHEDULE = {
  id: "schedule-1",
  weekdays: ["sat"],
  first_start_time: "17:30",
  last_start_time: "20:30",
  interval_minutes: 30,
  capacity: 8,
};

it("creates Tuesday to Sunday, every 30 minutes, capacity 8 in one form", async () => {
  await renderStaffApp("schedules");
  await pressButton("New schedule");
  await pressControl("checkbox", "Monday");
  await fillField("Capacity", "8");

  await pressButton("Save schedule");

  const name = "Tuesday, Wednesday, Thursday, Friday, Saturday, Sunday · 10:00–17:30 · Every 30 min · Capacity 8";
  expect(await screen.findByRole("button", { name })).toBeOnTheScreen();
});

it("refuses a schedule without weekdays", async () => {
  await renderStaffApp("schedules", { schedules: [SCHEDULE] });
  await pressButton(/^Saturday/);
  await pressControl("checkbox", "Saturday");

  await pressButton("Save schedule");

  await expectText("Choose at least one day.");
});

it("deletes a schedule after confirmation", async () => {
  await renderStaffApp("schedules", { schedules: [SCHEDULE] });
  await pressButton(/^Saturday/);
  await pressButton("Delete schedule");
  await expectText("Delete this schedule?");

  await pressButton("Delete schedule");

  await expectText("No schedules yet");
});

describe("a change that affects a reservation", () => {
  let server;

  beforeEach(async () => {
    const staffReservations = [buildStaffReservation(buildSlot("2027-01-16 18:00"))];
    ({ server } = await renderStaffApp("schedules", { schedules: [SCHEDULE], staffReservations }));
    await pressButton(/^Saturday/);
    await pressControl("radio", "60");
    await pressButton("Save schedule");
  });

  it("lists the reservation before saving", async () => {
    await expectText("Jan 16, 18:00 · Yui · 2 people");
    expect(server.state.schedules).toEqual([SCHEDULE]);
  });

  it("is saved after review", async () => {
    await pressButton("Save anyway");

    await expectText(/Every 60 min/);
  });
});

describe("a change that affects six reservations", () => {
  beforeEach(async () => {
    const staffReservations = Array.from({ length: 6 }, () => buildStaffReservation(buildSlot("2027-01-16 18:00")));
    await renderStaffApp("schedules", { schedules: [SCHEDULE], staffReservations });
    await pressButton(/^Saturday/);
    await pressButton("Delete schedule");
  });

  it("lists the first four", () => {
    expect(screen.getAllByText(/Yui/)).toHaveLength(4);
  });

  it("lists all on request", async () => {
    await pressButton("Show all 6");

    expect(screen.getAllByText(/Yui/)).toHaveLength(6);
  });
});
