import { screen } from "@testing-library/react-native";

import { buildFacility, buildTimestamp, FACILITY_ID } from "../../support/builders";
import { expectText, pressButton } from "../../support/interactions";
import { renderApp } from "../../support/render-app";

function renderFacility(overrides) {
  return renderApp(`facilities/${FACILITY_ID}`, { facilities: [buildFacility(overrides)] });
}

it.each([
  ["reserve_enabled", "Reserve"],
  ["queue_enabled", "Join queue"],
  ["takeout_enabled", "Takeout"],
])("hides the button when %s is off", async (featureFlag, name) => {
  await renderFacility({ [featureFlag]: false });

  await expectText("Trattoria Luce");
  expect(screen.queryByRole("button", { name })).toBeNull();
});

it("shows unknown hours as unknown, not as closed", async () => {
  await renderFacility({ hours: null, is_open: null });

  await expectText("Hours not listed");
});

it("shows when a closed facility opens", async () => {
  await renderFacility({ is_open: false, next_opens_at: buildTimestamp("2027-01-14 11:30") });

  await expectText("Opens 11:30");
});

it("opens a maps page from the address", async () => {
  const { gateways } = await renderFacility();

  await pressButton(/Open in Maps/);

  expect(gateways.launcher.openWebPage).toHaveBeenCalledWith(expect.stringContaining("35.66,139.7"));
});

it("refetches when the user returns to it", async () => {
  const { server } = await renderFacility();
  await pressButton("Reserve");
  server.state.facilities[0].description = "Now with a terrace.";

  await pressButton("Back");

  await expectText("Now with a terrace.");
});

it("writes tomorrow in lower case inside a sentence", async () => {
  await renderFacility({ is_open: false, next_opens_at: buildTimestamp("2027-01-15 11:30") });

  await expectText("Opens tomorrow 11:30");
});
