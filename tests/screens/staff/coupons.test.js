import { buildCoupon } from "../../support/builders";
import { expectText, fillField, pressButton } from "../../support/interactions";
import { renderStaffApp } from "../../support/render-app";

it("shows the claimed and used counts", async () => {
  await renderStaffApp("coupons", { coupons: [buildCoupon({ claim_count: 7, used_count: 2, max_uses: 50 })] });

  await expectText("7 / 50 claimed · 2 used");
});

it("lists an edited coupon with its new text", async () => {
  await renderStaffApp("coupons", { coupons: [buildCoupon()] });
  await pressButton(/Free dessert/);
  await fillField("Benefit", "Free coffee");

  await pressButton("Save");

  await expectText("Free coffee");
});

it("ends a coupon after confirmation", async () => {
  await renderStaffApp("coupons", { coupons: [buildCoupon()] });
  await pressButton(/Free dessert/);
  await pressButton("End coupon");
  await expectText("End this coupon?");

  await pressButton("End coupon");

  await expectText("Ended");
});
