import { createBareFacility, createMember, createStaff } from "./support/backend";
import { expect, fillField, getButton, getText, placeOrderForTomorrow, test } from "./support/fixtures";

async function saveAndGoBack(page, saveLabel, listedText) {
  await getButton(page, saveLabel).click();
  await expect(getText(page, listedText)).toBeVisible();
  await getButton(page, "Back").click();
}

test("a new facility is set up from the app alone, and takes a reservation, a ticket and an order", async ({
  openApp,
}) => {
  test.slow();
  const facilityId = createBareFacility();
  const staffPage = await openApp("/staff/facility", { account: await createStaff(facilityId) });

  await test.step("hours", async () => {
    await getButton(staffPage, /^Opening hours/).click();
    await getButton(staffPage, /^Monday/).click();
    await staffPage.getByRole("radio", { name: "24 hours" }).click();
    await getButton(staffPage, "Copy to other days").click();
    await getButton(staffPage, "Copy").click();
    await getButton(staffPage, "Save").click();
  });

  await test.step("photo", async () => {
    await getButton(staffPage, /^Photos/).click();
    const fileChooser = staffPage.waitForEvent("filechooser");
    await getButton(staffPage, "Add photo").click();
    await (await fileChooser).setFiles("dev/demo-data/photos/restaurant-italian-exterior.webp");
    await expect(getText(staffPage, "Cover")).toBeVisible();
    await getButton(staffPage, "Back").click();
  });

  await test.step("menu", async () => {
    await getButton(staffPage, /^Menu/).click();
    await getButton(staffPage, "Add item").click();
    await fillField(staffPage, "Item name", "Pizza");
    await fillField(staffPage, "Price (tax included)", "1800");
    await saveAndGoBack(staffPage, "Save", "¥1,800");
  });

  await test.step("slots", async () => {
    await getButton(staffPage, /^Weekly schedules/).click();
    await getButton(staffPage, "New schedule").click();
    await saveAndGoBack(staffPage, "Save schedule", "10:00–17:30");
  });

  await test.step("coupon", async () => {
    await getButton(staffPage, /^Coupons/).click();
    await getButton(staffPage, "New coupon").click();
    await fillField(staffPage, "Benefit", "Free dessert");
    await fillField(staffPage, "Applies to", "Any pizza");
    await saveAndGoBack(staffPage, "Save", "0 claimed · 0 used");
  });

  await test.step("feature flags", async () => {
    for (const name of ["Remote queue", "Reservations", "Takeout"]) {
      const response = staffPage.waitForResponse("**/staff/facility");
      await staffPage.getByRole("switch", { name: new RegExp(`^${name}`) }).click();
      await response;
    }
  });

  const page = await openApp(`/facilities/${facilityId}`, { account: await createMember() });
  await expect(getText(page, "Free dessert")).toBeVisible();

  await getButton(page, "Reserve").click();
  await page
    .getByRole("radio", { name: /day, .*Available/ })
    .nth(2)
    .click();
  await page.getByRole("radio", { name: "12:00" }).click();
  await getButton(page, "Reserve").click();
  await expect(getText(page, "Request sent")).toBeVisible();

  await page.goto(`/facilities/${facilityId}/queue`);
  await getButton(page, "Join queue").click();
  await expect(getText(page, "Your number")).toBeVisible();

  await page.goto(`/facilities/${facilityId}/takeout`);
  await getButton(page, "Add: Pizza").click();
  await placeOrderForTomorrow(page);
  await expect(getText(page, "Order code")).toBeVisible();
});
