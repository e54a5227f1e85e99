import { act, screen } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";

import { createFakePush } from "../../../dev/fakePush";
import { buildProfile, buildTicket, buildTimestamp, SERVER_TIME } from "../../support/builders";
import { expectText, fillField, pressButton } from "../../support/interactions";
import { renderMemberApp } from "../../support/render-app";

const CALLED = { status: "called", called_at: SERVER_TIME, arrival_deadline: buildTimestamp("2027-01-14 10:15") };
const FINISHED = { is_upcoming: false, can_cancel: false, finished_at: SERVER_TIME };

function renderTicket(overrides, options) {
  const ticket = buildTicket(overrides);
  return renderMemberApp(`tickets/${ticket.id}`, { tickets: [ticket], ...options });
}

it("shows the people ahead, the wait and the clock time", async () => {
  await renderTicket();

  for (const label of ["4 ahead", "20 min estimated wait", "10:20 your turn"]) {
    expect(await screen.findByLabelText(label)).toBeOnTheScreen();
  }
});

it.each([
  ["Almost your turn", { approaching_at: SERVER_TIME }],
  ["Please come to the counter by 10:15", CALLED],
  ["Thanks for waiting", { ...FINISHED, status: "seated" }],
  ["Cancelled", { ...FINISHED, status: "cancelled" }],
  ["Ticket expired", { ...FINISHED, status: "cancelled", is_expired: true }],
  ["We missed you", { ...FINISHED, status: "no_show" }],
])("says %s in that state", async (expectedText, overrides) => {
  await renderTicket(overrides);

  await expectText(expectedText);
});

it("announces the call to a screen reader", async () => {
  AccessibilityInfo.announceForAccessibility.mockClear();

  await renderTicket(CALLED);

  await expectText("It's your turn");
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith("It's your turn");
});

it("cancels after confirmation", async () => {
  await renderTicket();
  await pressButton("Cancel ticket");
  await expectText("Cancel this ticket?");

  await pressButton("Cancel ticket");

  await expectText("Cancelled");
});

it("drops the Live badge when an update fails to load", async () => {
  const { server } = await renderTicket();
  act(() => server.socket.acceptConnection());
  await expectText("Live");
  server.isReachable = false;

  act(() => server.socket.receiveMessage({ type: "change", visit_kind: "ticket" }));

  await expectText("Can't reach Sorosoro");
  expect(screen.queryByText("Live")).toBeNull();
});

it("updates on a live event", async () => {
  const { server } = await renderTicket();
  Object.assign(server.state.tickets[0], CALLED);

  act(() => server.socket.receiveMessage({ type: "change", visit_kind: "ticket" }));

  await expectText("It's your turn");
});

it("catches up when the socket connects", async () => {
  const { server } = await renderTicket();
  Object.assign(server.state.tickets[0], CALLED);

  act(() => server.socket.acceptConnection());

  await expectText("It's your turn");
});

it("updates on a push message", async () => {
  const { server, gateways } = await renderTicket();
  Object.assign(server.state.tickets[0], CALLED);

  await gateways.push.fireMessage({ id: "notification-1", visit_kind: "ticket" });

  await expectText("It's your turn");
});

it("offers email verification until it is done", async () => {
  await renderTicket({}, { profile: buildProfile({ is_email_verified: false }) });
  await pressButton(/Verify your email/);
  await pressButton("Send code");
  await fillField("6-digit code", "123456");

  await pressButton("Verify");

  await expectText("Your number");
  expect(screen.queryByText("Verify your email")).toBeNull();
});

it("shows a banner when push is denied", async () => {
  await renderTicket({}, { gateways: { push: createFakePush("undetermined", "denied") } });

  await expectText("Notifications are off");
});
