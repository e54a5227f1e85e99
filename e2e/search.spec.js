import { createBareFacility } from "./support/backend";
import { expect, openTab, test } from "./support/fixtures";

// Tests share one database, so each test that searches puts its facilities in a city of its own.

test("a guest with location allowed sees nearby facilities sorted by distance", async ({ openApp }) => {
  createBareFacility({ name: "Far Diner", lat: 35.18, lng: 136.88 });
  createBareFacility({ name: "Near Diner", lat: 35.171, lng: 136.88 });
  const page = await openApp("/", { position: "35.17,136.88" });

  await openTab(page, "Search");

  await expect(page.getByTestId("facility-card")).toHaveText([/Near Diner.*110 m/, /Far Diner.*1\.1 km/]);
});
