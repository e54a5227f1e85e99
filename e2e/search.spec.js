import { callApi, createBareFacility, createMember } from "./support/backend";
import { expect, getButton, getText, openTab, test } from "./support/fixtures";

// Tests share one database, so each test that searches puts its facilities in a city of its own.

test("a guest with location allowed sees nearby facilities sorted by distance", async ({ openApp }) => {
  createBareFacility({ name: "Far Diner", lat: 35.18, lng: 136.88 });
  createBareFacility({ name: "Near Diner", lat: 35.171, lng: 136.88 });
  const page = await openApp("/", { position: "35.17,136.88" });

  await openTab(page, "Search");

  await expect(page.getByTestId("facility-card")).toHaveText([/Near Diner.*110 m/, /Far Diner.*1\.1 km/]);
});

test("with location denied, the current location is disabled and a typed area gives results", async ({ openApp }) => {
  createBareFacility({ name: "Umeda Diner", lat: 34.704, lng: 135.498 });
  const page = await openApp("/search", { location: "denied" });
  await getButton(page, "Enter an area").click();
  await expect(getButton(page, /Current location/)).toBeDisabled();

  await page.getByRole("searchbox", { name: "Area" }).fill("梅田");
  await page.keyboard.press("Enter");

  await expect(page.getByTestId("facility-card")).toHaveText([/Umeda Diner.*110 m/]);
});

test("a swipe removes a favorite, and Undo restores it", async ({ openApp }) => {
  const member = await createMember();
  await callApi(member, "PUT", `/favorites/${createBareFacility()}`);
  const page = await openApp("/favorites", { account: member });

  await page.getByTestId("facility-card").hover({ position: { x: 320, y: 50 } });
  await page.mouse.down();
  await page.mouse.move(40, 150, { steps: 10 });
  await page.mouse.up();
  await expect(getText(page, "No favorites yet")).toBeVisible();
  await getButton(page, "Undo").click();

  await expect(page.getByTestId("facility-card")).toBeInViewport({ ratio: 0.9 });
});
