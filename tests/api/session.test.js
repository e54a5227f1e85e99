import { client } from "@/api/generated/client.gen";
import { getAccessToken } from "@/stores/session";

import { expectText, pressControl } from "../support/interactions";
import { renderMemberApp } from "../support/render-app";

it("times requests out after 10 seconds", () => {
  expect(client.getConfig().timeout).toBe(10_000);
});

it("exchanges the token at launch", async () => {
  const { server } = await renderMemberApp();

  expect(server.getRequests("POST /auth/refresh")).toHaveLength(1);
});

it("returns to sign-in with a message when the token is refused", async () => {
  const { server } = await renderMemberApp();
  server.failNextRequest("GET /history", "unauthorized");

  await pressControl("tab", "History");

  await expectText("Your session has ended.");
});

it("keeps the session after a network error", async () => {
  const { server } = await renderMemberApp();
  server.isReachable = false;

  await pressControl("tab", "History");

  await expectText("Couldn't load this");
  expect(getAccessToken()).toBeDefined();
});
