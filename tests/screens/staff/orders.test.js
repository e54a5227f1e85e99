import { screen } from "@testing-library/react-native";

import { buildFacility, buildOrder, buildTimestamp } from "../../support/builders";
import { expectText, pressButton } from "../../support/interactions";
import { renderStaffApp } from "../../support/render-app";

it("offers Picked up after Ready", async () => {
  await renderStaffApp("orders", { orders: [buildOrder()] });

  await pressButton("Ready");

  expect(await screen.findByRole("button", { name: "Picked up" })).toBeOnTheScreen();
});

it("marks an order past its pickup time as late", async () => {
  await renderStaffApp("orders", { orders: [buildOrder({ pickup_at: buildTimestamp("2027-01-14 09:45") })] });

  await expectText("15 min late");
});

it("turns takeout on from its notice", async () => {
  const { server } = await renderStaffApp("orders", { facilities: [buildFacility({ takeout_enabled: false })] });

  await pressButton("Turn on");

  expect(server.state.facilities[0].takeout_enabled).toBe(true);
});
