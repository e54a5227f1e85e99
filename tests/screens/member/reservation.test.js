import { screen } from "@testing-library/react-native";

import { buildReservation, buildSlot } from "../../support/builders";
import { expectText, pressButton, pressControl } from "../../support/interactions";
import { renderMemberApp } from "../../support/render-app";

function renderReservation(overrides, options) {
  const reservation = buildReservation(overrides);
  return renderMemberApp(`reservations/${reservation.id}`, { reservations: [reservation], ...options });
}

it("shows the cancel deadline", async () => {
  await renderReservation();

  await expectText("Change or cancel until Jan 16, 17:30");
});

it("cancels after confirmation", async () => {
  await renderReservation();
  await pressButton("Cancel");

  await pressButton("Cancel reservation");

  await expectText("Cancelled");
});

it("keeps the reservation when the confirmation is dismissed", async () => {
  const { server } = await renderReservation();
  await pressButton("Cancel");

  await pressButton("Keep reservation");

  expect(server.state.reservations[0].status).toBe("confirmed");
});

it("adds the reservation to the calendar", async () => {
  const { gateways } = await renderReservation();

  await pressButton("Add to calendar");

  expect(gateways.calendar.openEventForm).toHaveBeenCalledWith(
    expect.objectContaining({ title: "Trattoria Luce", startDate: new Date("2027-01-16T18:30+09:00") }),
  );
});

it("shows the new time after a change", async () => {
  await renderReservation({}, { slots: [buildSlot("2027-01-16 20:00")] });
  await pressButton("Change");
  await pressControl("radio", /^20:00/);

  await pressButton("Save changes");

  await expectText("Change or cancel until Jan 16, 19:00");
});

it("counts the reservation's own capacity as available in a change", async () => {
  const slot = buildSlot("2027-01-16 18:30", { capacity: 3, booked: 2 });
  await renderReservation({ slot_id: slot.id, party_size: 2 }, { slots: [slot] });
  await pressButton("Change");

  await pressButton("Increase Party size");

  expect(screen.getByRole("button", { name: "Save changes" })).toBeEnabled();
});

describe("after the cancel deadline", () => {
  it("hides Cancel", async () => {
    await renderReservation({ can_cancel: false });

    await expectText("Need to change or cancel?");
    expect(screen.queryByRole("button", { name: "Cancel" })).toBeNull();
  });

  it("dials the facility", async () => {
    const { gateways } = await renderReservation({ can_cancel: false });

    await pressButton("Call 03-0000-0100");

    expect(gateways.launcher.dialPhoneNumber).toHaveBeenCalledWith("03-0000-0100");
  });
});
