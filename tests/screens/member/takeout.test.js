import { screen } from "@testing-library/react-native";
import Toast from "react-native-toast-message";

import { buildMenuItem, buildTimestamp, FACILITY_ID } from "../../support/builders";
import { expectText, pressButton, pressControl } from "../../support/interactions";
import { renderMemberApp } from "../../support/render-app";

let server;

beforeEach(async () => {
  const menuItems = [
    buildMenuItem({ name: "Bento", price_yen: 880 }),
    buildMenuItem({ name: "Tempura", available: false }),
  ];
  ({ server } = await renderMemberApp(`facilities/${FACILITY_ID}/takeout`, { menuItems }));
  await pressButton("Add: Bento");
  await pressButton("Increase Bento");
});

it("keeps a running total", async () => {
  await expectText("¥1,760");
});

it("offers no way to add a sold-out item", async () => {
  await expectText(/Sold out$/);
  expect(screen.queryByRole("button", { name: "Add: Tempura" })).toBeNull();
});

it("sends the chosen pickup time and the total that it showed", async () => {
  await pressControl("radio", "13:00");

  await pressButton("Place order for 13:00");

  expect(server.getRequests("POST /orders")).toMatchObject([
    { body: { pickup_at: buildTimestamp("2027-01-14 13:00"), expected_total_yen: 1760 } },
  ]);
});

it("shows the new price after a refusal", async () => {
  server.state.menuItems[0].price_yen = 900;
  server.failNextRequest("POST /orders", "price_changed");

  await pressButton(/^Place order/);

  await expectText("Bento was ¥880 and is now ¥900.");
});

it("names an item that sold out in the cart", async () => {
  server.state.menuItems[0].available = false;
  server.failNextRequest("POST /orders", "item_unavailable");

  await pressButton(/^Place order/);

  await expectText("Bento has sold out and won't be ordered.");
});

it("keeps the cart when the pickup time is refused", async () => {
  server.failNextRequest("POST /orders", "invalid_pickup_time");

  await pressButton(/^Place order/);

  await expectText("That pickup time is no longer available");
  await expectText("2 items · pay at pickup");
});

it("asks before leaving a filled cart", async () => {
  await pressButton("Back");

  await expectText("Discard your changes?");
});

it("withdraws Retry when the cart changes after a timeout", async () => {
  server.failNextRequest("POST /orders", "timeout");
  await pressButton(/^Place order/);
  const hideToast = jest.spyOn(Toast, "hide");

  await pressButton("Increase Bento");

  expect(hideToast).toHaveBeenCalled();
});
