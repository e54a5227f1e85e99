import { buildMenuItem } from "../../support/builders";
import { expectText, fillField, pressButton } from "../../support/interactions";
import { renderStaffApp } from "../../support/render-app";

it("marks an item sold out in one tap", async () => {
  const { server } = await renderStaffApp("menu", { menuItems: [buildMenuItem()] });

  await pressButton(/^Mark sold out/);

  expect(server.state.menuItems[0].available).toBe(false);
});

it("removes an item after confirmation", async () => {
  await renderStaffApp("menu", { menuItems: [buildMenuItem()] });
  await pressButton(/^Pasta lunch/);
  await pressButton("Remove from menu");
  await expectText("Remove this item?");

  await pressButton("Remove from menu");

  await expectText("The menu is empty");
});

describe("a new item", () => {
  let server;

  beforeEach(async () => {
    ({ server } = await renderStaffApp("menu"));
    await pressButton("Add item");
    await fillField("Item name", "Gyoza");
    await fillField("Price (tax included)", "１，２８０");
  });

  it("accepts a full-width price with a separator", async () => {
    await pressButton("Save");

    await expectText("¥1,280");
  });

  it("is created once when its photo is retried", async () => {
    server.failNextRequest("PUT /staff/menu-items/{menu_item_id}/photo", "timeout");
    await pressButton("Add photo");
    await pressButton("Save");

    await pressButton("Retry");

    expect(server.state.menuItems).toMatchObject([{ photo: expect.any(String) }]);
  });
});
