import { test as baseTest } from "@playwright/test";

import { API_URL } from "./environment";

export { expect } from "@playwright/test";

// Screens below the current one stay in the document, hidden.
export function getText(page, text) {
  return page.getByText(text, { exact: true }).filter({ visible: true }).last();
}

export function getButton(page, name) {
  return page.getByRole("button", { name, exact: true }).last();
}

export function fillField(page, name, value) {
  return page.getByRole("textbox", { name, exact: true }).fill(value);
}

export function openTab(page, name) {
  return page.getByRole("tab", { name }).click();
}

function buildStorageState(origin, { access_token, profile }) {
  const session = { accessToken: access_token, userId: profile.id, facilityId: profile.facility_id };
  return {
    cookies: [],
    origins: [{ origin, localStorage: [{ name: "sorosoro.session", value: JSON.stringify(session) }] }],
  };
}

function observePushes(page, onPush) {
  page.on("websocket", (socket) => {
    socket.on("framereceived", ({ payload }) => {
      const message = JSON.parse(payload);
      if (message.type === "notification") onPush(message);
    });
  });
}

export const test = baseTest.extend({
  /** Opens the app on a phone of its own, signed in as account. The other options are the preview's settings. */
  async openApp({ browser, baseURL }, provideFixture) {
    const contexts = [];
    await provideFixture(async (path, { account, onPush, ...settings } = {}) => {
      const context = await browser.newContext({ storageState: account && buildStorageState(baseURL, account) });
      contexts.push(context);
      const page = await context.newPage();
      if (onPush) observePushes(page, onPush);
      await page.goto(`${path}?${new URLSearchParams({ api: API_URL, ...settings })}`);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});

/** Today's earliest pickup time can lapse during a test; tomorrow's noon cannot. */
export async function placeOrderForTomorrow(page) {
  await page.getByRole("radio", { name: "Tomorrow" }).click();
  await page.getByRole("radio", { name: "12:00" }).click();
  await getButton(page, /^Place order/).click();
}
