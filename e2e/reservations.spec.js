import {
  callApi,
  createMember,
  createOpenFacility,
  createSlot,
  generateCredentials,
  getJapanDate,
} from "./support/backend";
import { expect, fillField, getButton, getText, openTab, test } from "./support/fixtures";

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

test("a 09:00 slot shows as 09:00 on its Japan date on a phone in Los Angeles", async ({ openApp }) => {
  const { facility, staff } = await createOpenFacility();
  await createSlot(staff, { startsAt: `${getJapanDate(2)}T09:00:00+09:00` });
  const expectedDate = new Date(getJapanDate(2)).toLocaleDateString("en-US", {
    month: "long",
    day: "numeric",
    timeZone: "UTC",
  });

  const page = await openApp(`/facilities/${facility.id}/reserve`);

  await expect(page.getByRole("radio", { name: "09:00" })).toBeVisible();
  await expect(page.getByRole("radio", { name: `${expectedDate},` })).toBeChecked();
});

/** Returns a reservation for 3 that starts soon enough for staff to complete it. */
async function createImminentReservation() {
  const { facility, staff } = await createOpenFacility();
  const member = await createMember();
  const slot = await createSlot(staff, { startsAt: new Date(Date.now() + 90 * 60_000).toISOString() });
  const reservation = await callApi(member, "POST", "/reservations", { slot_id: slot.id, party_size: 3 });
  return { facility, staff, member, reservation };
}

test("Rebook opens Reserve with the same facility and party size", async ({ openApp }) => {
  const { facility, staff, member, reservation } = await createImminentReservation();
  await callApi(staff, "POST", `/staff/reservations/${reservation.id}/complete`);
  const page = await openApp("/history", { account: member });

  await getButton(page, "Rebook").click();

  await expect(page.getByLabel("Party size: 3")).toBeVisible();
  await expect(page).toHaveURL(new RegExp(`/facilities/${facility.id}/reserve`));
});

test("completing and rating a reservation adds 15 points and one rating", async ({ openApp }) => {
  const { facility, staff, member } = await createImminentReservation();
  const staffPage = await openApp("/staff/reservations", { account: staff });
  await staffPage.getByRole("radio", { name: ", 1 reservation" }).click();
  await getButton(staffPage, "Complete").click();
  await expect(getText(staffPage, "Completed")).toBeVisible();
  const page = await openApp("/history", { account: member });

  await getButton(page, "Rate · +5 pt").click();
  await page.getByRole("radio", { name: "4 stars" }).click();
  await getButton(page, "Send rating · +5 pt").click();

  await openTab(page, "Home");
  await expect(getText(page, "15 pt")).toBeVisible();
  await page.goto(`/facilities/${facility.id}`);
  await expect(getText(page, "(1)")).toBeVisible();
});
