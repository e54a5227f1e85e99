import { screen } from "@testing-library/react-native";

import { buildReservation } from "../../support/builders";
import { expectText, pressButton } from "../../support/interactions";
import { renderMemberApp } from "../../support/render-app";

function renderReservation(overrides, options) {
  const reservation = buildReservation(overrides);
  return renderMemberApp(`reservations/${reservation.id}`, { reservations: [reservation], ...options });
}

it("shows the cancel deadline", async () => {
  await renderReservation();

  await expectText("Change or cancel until Jan 16 17:30");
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
