import { screen } from "@testing-library/react-native";

import {
  buildCompletedReservation,
  buildFacility,
  buildMenuItem,
  buildOrder,
  buildReservation,
  buildSlot,
} from "../../support/builders";
import { expectText, pressButton, pressControl } from "../../support/interactions";
import { renderApp, renderMemberApp } from "../../support/render-app";

it("invites a guest to sign in", async () => {
  await renderApp("history");

  expect(screen.getByRole("button", { name: "Sign in" })).toBeOnTheScreen();
});

it("shows the empty state", async () => {
  await renderMemberApp("history");

  await expectText("No history yet");
});

it("groups visits into upcoming and their past dates", async () => {
  await renderMemberApp("history", { reservations: [buildReservation(), buildCompletedReservation()] });

  await expectText("Upcoming");
  await expectText("Yesterday");
});

it("filters by kind", async () => {
  const order = buildOrder({ facility: buildFacility({ name: "Bento Hinata" }) });
  await renderMemberApp("history", { reservations: [buildReservation()], orders: [order] });

  await pressControl("radio", "Orders");

  await expectText("Bento Hinata");
  expect(screen.queryByText("Trattoria Luce")).toBeNull();
});

it("rebooks the same party size and menu item in three taps", async () => {
  const menuItem = buildMenuItem();
  const expected = { party_size: 3, menu_item_id: menuItem.id };
  const { server } = await renderMemberApp("history", {
    reservations: [buildCompletedReservation(expected)],
    menuItems: [menuItem],
    slots: [buildSlot("2027-01-16 18:30")],
  });

  await pressButton("Rebook");
  await pressControl("radio", /^18:30/);
  await pressButton("Reserve");

  expect(server.getRequests("POST /reservations")).toMatchObject([{ body: expected }]);
});

it("rebooks without a menu item that is no longer available", async () => {
  const menuItem = buildMenuItem({ available: false });
  const reservations = [buildCompletedReservation({ menu_item_id: menuItem.id })];
  const { server } = await renderMemberApp("history", {
    reservations,
    menuItems: [menuItem],
    slots: [buildSlot("2027-01-16 18:30")],
  });

  await pressButton("Rebook");
  await pressControl("radio", /^18:30/);
  await pressButton("Reserve");

  expect(server.getRequests("POST /reservations")[0].body).not.toHaveProperty("menu_item_id");
});

it("hides Rebook when the facility takes no reservations", async () => {
  const facility = buildFacility({ reserve_enabled: false });

  await renderMemberApp("history", { reservations: [buildCompletedReservation({ facility })] });

  await expectText("Completed");
  expect(screen.queryByRole("button", { name: "Rebook" })).toBeNull();
});

it("replaces Rate with the stars given", async () => {
  await renderMemberApp("history", { reservations: [buildCompletedReservation()] });
  await pressButton(/^Rate/);
  await pressControl("radio", "4 stars");

  await pressButton(/^Send rating/);

  expect(await screen.findByLabelText("Rated 4 out of 5")).toBeOnTheScreen();
});
