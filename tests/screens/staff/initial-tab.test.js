import { screen } from "@testing-library/react-native";

import { buildFacility, buildProfile, FACILITY_ID } from "../../support/builders";
import { renderApp } from "../../support/render-app";

it.each([
  ["Queue", { queue_enabled: true }],
  ["Reservations", { queue_enabled: false, reserve_enabled: true }],
  ["Facility", { queue_enabled: false, reserve_enabled: false, takeout_enabled: false }],
])("opens on %s for the feature flags %o", async (tabName, featureFlags) => {
  const profile = buildProfile({ role: "staff", facility_id: FACILITY_ID });

  await renderApp("", { isSignedIn: true, profile, facilities: [buildFacility(featureFlags)] });

  expect(screen.getByRole("tab", { name: tabName })).toBeSelected();
});
