import { createMember, createOpenFacility, createSlot, generateCredentials } from "./support/backend";
import { expect, fillField, getButton, getText, test } from "./support/fixtures";

test("a guest finds a facility, signs up, reserves, and cancels from History", async ({ openApp }) => {
  const { staff } = await createOpenFacility({ lat: 38.26, lng: 140.88 });
  await createSlot(staff);
  const { email, password } = generateCredentials();
  const page = await openApp("/", { position: "38.261,140.88" });

  await getButton(page, "Restaurant").click();
  await getButton(page, /Trattoria Luce/).click();
  await getButton(page, "Reserve").click();
  await page.getByRole("radio", { name: "18:30" }).click();
  await getButton(page, "Reserve").click();
  await getButton(page, "Create an account").click();
  await fillField(page, "Name", "Taro");
  await fillField(page, "Email", email);
  await fillField(page, "Password", password);
  await getButton(page, "Create account").click();
  await expect(getText(page, "You're booked")).toBeVisible();

  await getButton(page, "Done").click();
  await page.getByTestId("history-card").getByText("Confirmed").click();
  await getButton(page, "Cancel").click();
  await getButton(page, "Cancel reservation").click();
  await expect(getText(page, "Reservation cancelled")).toBeVisible();
  await getButton(page, "Back").click();

  await expect(page.getByTestId("history-card")).toContainText("Cancelled");
});

test("of two members racing for remaining capacity 1, one books and the other sees Slot just filled", async ({
  openApp,
}) => {
  const { facility, staff } = await createOpenFacility();
  await createSlot(staff, { capacity: 1 });
  const pages = [];
  for (const displayName of ["Aoi", "Ren"]) {
    const page = await openApp(`/facilities/${facility.id}/reserve`, { account: await createMember(displayName) });
    await page.getByRole("radio", { name: "18:30" }).click();
    pages.push(page);
  }

  await Promise.all(pages.map((page) => getButton(page, "Reserve").click()));

  const outcomes = await Promise.all(
    pages.map((page) => getText(page, /You're booked|Slot just filled/).textContent()),
  );
  expect(outcomes.sort()).toEqual(["Slot just filled", "You're booked"]);
});
