import { act, waitFor } from "@testing-library/react-native";

import { FAKE_CHANNEL_ID } from "../../dev/fakePush";
import { buildProfile, buildTicket } from "../support/builders";
import { expectText, signOut } from "../support/interactions";
import { renderMemberApp } from "../support/render-app";

describe("the estimated-turn notification", () => {
  it("is scheduled for a waiting ticket", async () => {
    const { gateways } = await renderMemberApp("", { tickets: [buildTicket()] });

    expect(gateways.localNotifications.getScheduled()).toMatchObject([
      { title: "Your turn may be close", delaySeconds: expect.closeTo(300, -2) },
    ]);
  });

  it("is cancelled when the turn really approaches", async () => {
    const { server, gateways } = await renderMemberApp("", { tickets: [buildTicket()] });
    server.state.tickets[0].estimated_approaching_at = null;

    act(() => server.socket.receiveMessage({ type: "change", visit_kind: "ticket" }));

    await waitFor(() => expect(gateways.localNotifications.getScheduled()).toEqual([]));
  });

  it("is not scheduled when queue notifications are off", async () => {
    const { gateways } = await renderMemberApp("", {
      tickets: [buildTicket()],
      profile: buildProfile({ notify_queue: false }),
    });

    expect(gateways.localNotifications.getScheduled()).toEqual([]);
  });

  it("is cancelled at sign-out", async () => {
    const { gateways } = await renderMemberApp("", { tickets: [buildTicket()] });

    await signOut();

    expect(gateways.localNotifications.getScheduled()).toEqual([]);
  });
});

it("opens the ticket of a tapped notification", async () => {
  const ticket = buildTicket();
  const { gateways } = await renderMemberApp("", { tickets: [ticket] });

  act(() => void gateways.localNotifications.fireTap({ visit_kind: "ticket", visit_id: ticket.id }));

  await expectText("Your number");
});

it("registers the device on the socket", async () => {
  const { server } = await renderMemberApp();

  act(() => server.socket.acceptConnection());

  expect(server.socket.sentMessages.at(-1)).toMatchObject({ type: "register_device", channel_id: FAKE_CHANNEL_ID });
});

it("closes the socket at sign-out", async () => {
  const { server } = await renderMemberApp();

  await signOut();

  expect(server.socket.isClosed).toBe(true);
});

it("removes the device token at sign-out", async () => {
  const { server } = await renderMemberApp();

  await signOut();

  expect(server.getRequests("DELETE /me/devices/{channel_id}")).toMatchObject([
    { headers: { Authorization: expect.stringContaining("Bearer token") } },
  ]);
});

it("saves the app's language to the profile", async () => {
  const { server } = await renderMemberApp("", { profile: buildProfile({ language: "ja" }) });

  await waitFor(() => expect(server.state.profile.language).toBe("en"));
});
