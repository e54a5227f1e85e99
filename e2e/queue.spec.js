import { callApi, createMember, createOpenFacility } from "./support/backend";
import { expect, getButton, getText, test } from "./support/fixtures";

async function createQueue(walkInCount) {
  const { facility, staff } = await createOpenFacility();
  for (let index = 0; index < walkInCount; index += 1) await callApi(staff, "POST", "/staff/queue", { party_size: 1 });
  return { facility, staff, member: await createMember() };
}

function joinQueue(member, facility) {
  return callApi(member, "POST", "/queue/join", { facility_id: facility.id, party_size: 1 });
}

async function submitJoinForm(page) {
  await getButton(page, "Join queue").click();
  await expect(getText(page, "Party size")).toBeVisible();
  const responsePromise = page.waitForResponse("**/queue/join");
  await getButton(page, "Join queue").click();
  return responsePromise;
}

test("a member who joins behind 4 tickets sees 4 ahead and 4 service times of wait", async ({ openApp }) => {
  const { facility, member } = await createQueue(4);
  const page = await openApp(`/facilities/${facility.id}`, { account: member });

  await submitJoinForm(page);

  await expect(page.getByLabel("4 ahead")).toBeVisible();
  await expect(page.getByLabel(`${4 * facility.avg_service_minutes} min estimated wait`).last()).toBeVisible();
});

test("the turn-approaching push arrives once when 3 are ahead", async ({ openApp }) => {
  const { facility, staff, member } = await createQueue(4);
  const ticket = await joinQueue(member, facility);
  const pushKinds = [];
  const page = await openApp(`/tickets/${ticket.id}`, { account: member, onPush: (push) => pushKinds.push(push.kind) });
  await expect(getText(page, "Live")).toBeVisible();
  const staffPage = await openApp("/staff/queue", { account: staff });

  await getButton(staffPage, "Call next").click();
  await getButton(staffPage, "Seated").click();
  await expect(page.getByTestId("push-banner")).toContainText("Your turn is approaching");
  await expect(page.getByLabel("3 ahead")).toBeVisible();
  await expect(getText(staffPage, "1 served today")).toBeVisible();
  await getButton(staffPage, "Call next").click();
  await getButton(staffPage, "Seated").click();
  await expect(page.getByLabel("2 ahead")).toBeVisible();

  expect(pushKinds).toEqual(["ticket_approaching"]);
});

test("joining a queue in which the member already waits is refused with a message", async ({ openApp }) => {
  const { facility, member } = await createQueue(4);
  await joinQueue(member, facility);
  const page = await openApp(`/facilities/${facility.id}`, { account: member });

  const response = await submitJoinForm(page);

  expect(response.status()).toBe(409);
  await expect(getText(page, "You're already in this line")).toBeVisible();
});

test("a paused queue answers that it no longer accepts, and creates no ticket", async ({ openApp }) => {
  const { facility, staff, member } = await createQueue(0);
  const page = await openApp(`/facilities/${facility.id}`, { account: member });
  const staffPage = await openApp("/staff/queue", { account: staff });
  await getButton(staffPage, "Pause queue").click();
  await expect(getButton(staffPage, "Resume")).toBeVisible();

  await submitJoinForm(page);

  await expect(getText(page, "This facility no longer accepts this right now")).toBeVisible();
  expect((await callApi(staff, "GET", "/staff/queue")).items).toEqual([]);
});
