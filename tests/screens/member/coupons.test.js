import { screen } from "@testing-library/react-native";

import { buildClaim, buildCoupon, buildProfile, SERVER_TIME } from "../../support/builders";
import { expectText, pressButton, pressControl, submitSignInForm } from "../../support/interactions";
import { renderMemberApp } from "../../support/render-app";

const POINT_COUPON = { facility: null, facility_id: null, genre: "all", points_cost: 100 };

function renderCoupons(overrides, options) {
  return renderMemberApp("coupons", { coupons: [buildCoupon(overrides)], ...options });
}

it("shows the code of a claimed coupon on Use", async () => {
  await renderCoupons();
  await pressButton("Claim");

  await pressButton("Use");

  await expectText("W9C2HB");
});

it("claims for a guest after sign-in", async () => {
  await renderCoupons({}, { isSignedIn: false });
  await pressButton("Claim");

  await submitSignInForm();

  await expectText("Coupon claimed");
});

it("marks a coupon used after confirmation", async () => {
  await renderCoupons({ claim: buildClaim() });
  await pressButton("Use");
  await pressButton("Mark as used");
  await expectText("Use this coupon now?");

  await pressButton("Mark as used");

  await expectText("Used");
  await expectText("Today, 10:00");
});

it.each([
  ["Expired", { is_expired: true }],
  ["All claimed", { is_fully_claimed: true }],
  ["Used", { claim: buildClaim({ used_at: SERVER_TIME }) }],
])("shows %s instead of a button", async (expectedText, overrides) => {
  await renderCoupons(overrides);

  await expectText(expectedText);
  expect(screen.queryByRole("button", { name: /^(Claim|Use)$/ })).toBeNull();
});

it("filters by genre", async () => {
  await renderCoupons();

  await pressControl("radio", "Dentist");

  await expectText("No coupons here yet");
});

it("shows the remaining balance before spending points", async () => {
  await renderCoupons(POINT_COUPON, { profile: buildProfile({ points_balance: 135 }) });

  await pressButton("Claim for 100 pt");

  await expectText("You have 135 pt. 35 pt will be left.");
});

it("says how many points are missing", async () => {
  await renderCoupons(POINT_COUPON, { profile: buildProfile({ points_balance: 70 }) });

  await pressButton("Claim for 100 pt");

  await expectText(/need 30 more/);
});
