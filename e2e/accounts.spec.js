import { callApi, createMember, createOpenFacility } from "./support/backend";
import { API_URL } from "./support/environment";
import { expect, fillField, getButton, getText, openTab, test } from "./support/fixtures";

test("a favorite is listed after an offline restart, with Join disabled", async ({ openApp }) => {
  const { facility } = await createOpenFacility();
  const page = await openApp(`/facilities/${facility.id}`, { account: await createMember() });
  await getButton(page, "Add to favorites").click();
  await page.waitForFunction(() => JSON.stringify(localStorage).includes(String.raw`[{\"facility\":`));

  await page.route(`${API_URL}/**`, (route) => route.abort());
  await page.goto("/?network=offline");
  await getButton(page, /Trattoria Luce/).click();

  await expect(getButton(page, "Join queue")).toBeDisabled();
});

test("a deleted account cannot sign in, and staff see its ticket as cancelled", async ({ openApp }) => {
  const { facility, staff } = await createOpenFacility();
  const member = await createMember();
  await callApi(member, "POST", "/queue/join", { facility_id: facility.id, party_size: 1 });
  const staffPage = await openApp("/staff/queue", { account: staff });
  const page = await openApp("/account", { account: member });

  await getButton(page, "Delete account").click();
  await expect(getText(page, "These will be cancelled")).toBeVisible();
  await getButton(page, "Delete account").click();
  await getButton(page, "Delete for good").click();
  await expect(getText(page, "Your account was deleted")).toBeVisible();
  await openTab(page, "Account");
  await getButton(page, "Sign in").click();
  await fillField(page, "Email", member.email);
  await fillField(page, "Password", member.password);
  await getButton(page, "Sign in").click();

  await expect(getText(page, "That email and password don't match.")).toBeVisible();
  await expect(staffPage.getByTestId("staff-ticket")).toContainText("Cancelled");
});
