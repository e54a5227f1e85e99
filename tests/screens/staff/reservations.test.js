import { screen } from "@testing-library/react-native";

import { buildSlot, buildStaffReservation } from "../../support/builders";
import { expectText, fillField, pressButton, pressControl } from "../../support/interactions";
import { renderStaffApp } from "../../support/render-app";

function renderDay(reservationOverrides) {
  const slots = [buildSlot("2027-01-14 12:30", { capacity: 8, booked: 2 }), buildSlot("2027-01-14 18:00")];
  return renderStaffApp("reservations", {
    slots,
    staffReservations: [buildStaffReservation(slots[0], reservationOverrides)],
  });
}

it("shows how full a slot is", async () => {
  await renderDay();

  await expectText("2 of 8 booked");
});

it("dials the member", async () => {
  const { gateways } = await renderDay();

  await pressButton("Call 090-0000-0001");

  expect(gateways.launcher.dialPhoneNumber).toHaveBeenCalledWith("090-0000-0001");
});

it("hides an action that the server does not allow yet", async () => {
  await renderDay({ can_complete: false });

  await expectText("Yui · 2 people");
  expect(screen.queryByRole("button", { name: "Complete" })).toBeNull();
});

it("completes a reservation", async () => {
  await renderDay({ can_complete: true });

  await pressButton("Complete");

  await expectText("Completed");
});

it("cancels after confirmation", async () => {
  await renderDay();
  await pressButton("Cancel");

  await pressButton("Cancel reservation");

  await expectText("Cancelled");
});

it("empties the pending list by confirming", async () => {
  await renderDay({ status: "pending", can_confirm: true });
  await pressButton("1 request to confirm");

  await pressButton("Confirm");

  await expectText("All caught up");
});

it("lists a rescheduled reservation under its new slot", async () => {
  await renderDay();
  await pressButton("Reschedule");
  await pressControl("radio", /^18:00/);

  await pressButton("Save changes");

  expect(await screen.findByRole("heading", { name: /18:00/ })).toBeOnTheScreen();
});

it("lists an added phone reservation", async () => {
  await renderDay();
  await pressButton("Add");
  await fillField("Name", "Sato");
  await pressControl("radio", /^18:00/);

  await pressButton("Reserve");

  await expectText("Sato · 1 person");
});
