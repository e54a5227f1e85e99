import { callApi, createMember, createOpenFacility, getJapanDate } from "./support/backend";
import { expect, test } from "./support/fixtures";

test("a coupon that was valid until yesterday is greyed out and cannot be claimed", async ({ openApp }) => {
  const { staff } = await createOpenFacility();
  await callApi(staff, "POST", "/staff/coupons", {
    title: "Last chance",
    discount_text: "¥100 off",
    valid_until: getJapanDate(-1),
  });
  const member = await createMember();

  const page = await openApp("/coupons", { account: member });

  const card = page.getByTestId("coupon-card").filter({ hasText: "Last chance" });
  await expect(card.getByText("Expired", { exact: true })).toBeVisible();
  await expect(card.getByText("¥100 off")).toHaveCSS("color", "rgb(102, 102, 111)");
  await expect(card.getByRole("button")).toHaveCount(0);
});
