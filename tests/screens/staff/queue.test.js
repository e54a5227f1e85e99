import { act, fireEvent, screen } from "@testing-library/react-native";

import { buildStaffTicket, buildTimestamp, SERVER_TIME } from "../../support/builders";
import { expectText, flushUpdates, pressButton } from "../../support/interactions";
import { renderStaffApp } from "../../support/render-app";

let server;

beforeEach(async () => {
  const staffTickets = [buildStaffTicket({ number: 21 }), buildStaffTicket({ number: 22, contact_name: "Sota" })];
  ({ server } = await renderStaffApp("queue", { staffTickets }));
});

function listStatuses() {
  return server.state.staffTickets.map((ticket) => ticket.status);
}

it("calls the first waiting ticket with Call next", async () => {
  await pressButton("Call next");

  expect(listStatuses()).toEqual(["called", "waiting"]);
});

it("retries Call next for the same ticket after the list has moved on", async () => {
  server.failNextRequest("POST /staff/queue/{ticket_id}/{action}", "timeout");
  await pressButton("Call next");
  server.state.staffTickets[0].status = "called";
  act(() => server.socket.receiveMessage({ type: "change", visit_kind: "ticket" }));
  await expectText("No. 22");

  await pressButton("Retry");

  expect(listStatuses()).toEqual(["called", "waiting"]);
});

it("disables No-show and shows the time until it is allowed", async () => {
  await pressButton("Call next");

  expect(await screen.findByRole("button", { name: "No-show in 15 min" })).toBeDisabled();
});

describe("with two called tickets", () => {
  beforeEach(async () => {
    const called = { status: "called", called_at: SERVER_TIME, arrival_deadline: buildTimestamp("2027-01-14 10:15") };
    server.state.staffTickets.forEach((ticket) => Object.assign(ticket, called));
    act(() => server.socket.receiveMessage({ type: "change", visit_kind: "ticket" }));
    await expectText("No one is waiting");
  });

  it("moves a seated ticket to today's finished tickets", async () => {
    await pressButton("Seated");

    await expectText("Finished today");
  });

  it("seats one ticket when a double tap lands on both", async () => {
    screen.getAllByRole("button", { name: "Seated" }).forEach((button) => fireEvent.press(button));
    await flushUpdates();

    expect(listStatuses()).toEqual(["seated", "called"]);
  });
});

it("calls a ticket out of order", async () => {
  await pressButton(/Sota/);

  await pressButton("Call to the counter");

  expect(listStatuses()).toEqual(["waiting", "called"]);
});

it("cancels a ticket after confirmation", async () => {
  await pressButton(/Sota/);
  await pressButton("Cancel ticket");
  await expectText("Cancel this ticket?");

  await pressButton("Cancel ticket");

  expect(listStatuses()).toEqual(["waiting", "cancelled"]);
});

it("offers Resume after Pause", async () => {
  await pressButton("Pause queue");

  await expectText("Resume");
});

it("lists a walk-in without a name", async () => {
  await pressButton("Add walk-in");

  await pressButton("Issue ticket");

  await expectText("Walk-in · 1 person");
});
