import { screen } from "@testing-library/react-native";

import { buildSlot, buildStaffReservation } from "../../support/builders";
import { expectText, fillField, pressButton, pressControl } from "../../support/interactions";
import { renderStaffApp } from "../../support/render-app";

let server;

beforeEach(async () => {
  const slot = buildSlot("2027-01-14 18:00", { capacity: 2, booked: 2 });
  ({ server } = await renderStaffApp("slots", { slots: [slot], staffReservations: [buildStaffReservation(slot)] }));
});

it("adds a slot at the chosen time", async () => {
  await pressButton("Add slot");
  await pressButton(/^Start time/);
  await pressControl("radio", "21");
  await pressButton("Done");

  await pressButton("Save");

  await expectText("21:00");
});

it("shows a duplicate slot beside the time field", async () => {
  server.failNextRequest("POST /staff/slots", "duplicate_slot");
  await pressButton("Add slot");

  await pressButton("Save");

  await expectText("There is already a slot at this time");
});

it("changes a slot's capacity", async () => {
  await pressButton(/18:00/);
  await pressButton("Increase Capacity");

  await pressButton("Save");

  await expectText("2 / 3");
});

it("keeps the capacity from going below booked", async () => {
  await pressButton(/18:00/);

  expect(screen.getByRole("button", { name: "Decrease Capacity" })).toBeDisabled();
});

it("lists the reservations of a slot that is being closed", async () => {
  await pressButton(/18:00/);

  await pressControl("switch", "Open for reservations");

  await expectText("Today, 18:00 · Yui · 2 people");
});

it("closes the day after listing its reservations", async () => {
  await pressButton("Close day");
  await expectText("1 reservation is affected");

  await pressButton("Close day");

  await expectText("This day is closed to new reservations.");
});

it("saves nothing when the typed capacity is below booked", async () => {
  await pressButton(/18:00/);

  await fillField("Capacity", "1");

  expect(screen.getByRole("button", { name: "Save" })).toBeDisabled();
});
