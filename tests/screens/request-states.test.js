import { screen } from "@testing-library/react-native";

import { buildReservation } from "../support/builders";
import { expectText, pressButton, pressControl } from "../support/interactions";
import { renderMemberApp, renderStaffApp } from "../support/render-app";

describe("a screen that has no data yet", () => {
  let server;

  beforeEach(async () => {
    ({ server } = await renderMemberApp("account"));
  });

  it("shows a skeleton until the server responds", async () => {
    server.suspendRoute("GET /points");

    await pressButton("Points");

    expect(screen.getByLabelText("Loading")).toBeOnTheScreen();
  });

  it("reports a server fault once", async () => {
    server.failNextRequest("GET /points", "internal_error");

    await pressButton("Points");

    expect(await screen.findAllByText("Something went wrong on our side")).toHaveLength(1);
  });
});

it("reports a server fault in a toast when the request has no error state", async () => {
  const { server } = await renderStaffApp("facility");
  server.failNextRequest("GET /staff/reservations/calendar", "internal_error");

  await pressControl("tab", "Reservations");

  await expectText("Something went wrong on our side");
});

describe("while a confirmed action waits for the server", () => {
  const CANCEL_ROUTE = "POST /reservations/{reservation_id}/cancel";
  let server;

  beforeEach(async () => {
    const reservation = buildReservation();
    ({ server } = await renderMemberApp(`reservations/${reservation.id}`, { reservations: [reservation] }));
    server.suspendRoute(CANCEL_ROUTE);
    await pressButton("Cancel");
    await pressButton("Cancel reservation");
  });

  it("ignores a second press", async () => {
    await pressButton("Cancel reservation");

    expect(server.getRequests(CANCEL_ROUTE)).toHaveLength(1);
  });

  it("disables the button that declines the action", () => {
    expect(screen.getByRole("button", { name: "Keep reservation" })).toBeDisabled();
  });
});
