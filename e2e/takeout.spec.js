import { callApi, createMember, createOpenFacility } from "./support/backend";
import { expect, getButton, getText, placeOrderForTomorrow, test } from "./support/fixtures";

test("an order goes from the cart to pickup, live on both phones", async ({ openApp }) => {
  const { facility, staff } = await createOpenFacility();
  await callApi(staff, "POST", "/staff/menu-items", { name: "Bento", price_yen: 880 });
  const staffPage = await openApp("/staff/orders", { account: staff });
  const page = await openApp(`/facilities/${facility.id}/takeout`, { account: await createMember() });

  await getButton(page, "Add: Bento").click();
  await getButton(page, "Increase Bento").click();
  await placeOrderForTomorrow(page);
  await expect(getText(staffPage, "¥1,760")).toBeVisible();
  await getButton(staffPage, "Ready").click();
  await expect(getText(page, "Ready! Show your code.")).toBeVisible();
  await getButton(staffPage, "Picked up").click();

  await expect(getButton(page, "Rate · +5 pt")).toBeVisible();
});
