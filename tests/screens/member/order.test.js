import { act, screen } from "@testing-library/react-native";

import { buildOrder } from "../../support/builders";
import { expectText, pressButton } from "../../support/interactions";
import { renderMemberApp } from "../../support/render-app";

function renderOrder(overrides) {
  const order = buildOrder(overrides);
  return renderMemberApp(`orders/${order.id}`, { orders: [order] });
}

it("shows the code", async () => {
  await renderOrder({ code: "P3X8TD" });

  await expectText("P3X8TD");
});

it("turns ready on a live event", async () => {
  const { server } = await renderOrder();
  server.state.orders[0].status = "ready";

  act(() => server.socket.receiveMessage({ type: "change", visit_kind: "order" }));

  await expectText("Ready! Show your code.");
});

it("cancels after confirmation", async () => {
  await renderOrder();
  await pressButton("Cancel order");
  await expectText("Cancel this order?");

  await pressButton("Cancel order");

  await expectText("This order was cancelled");
});

it("rebooks a past order for a party of 1", async () => {
  await renderOrder({ status: "picked_up", is_upcoming: false, can_cancel: false });

  await pressButton("Rebook");

  expect(await screen.findByLabelText("Party size: 1")).toBeOnTheScreen();
});
