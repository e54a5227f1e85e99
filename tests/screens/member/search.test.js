import { screen } from "@testing-library/react-native";

import { createFakeLocation } from "../../../dev/fakeLocation";
import { buildFacility } from "../../support/builders";
import { expectText, fillField, pressButton, pressControl } from "../../support/interactions";
import { renderApp, USER_POSITION } from "../../support/render-app";

it("shows each facility's distance", async () => {
  await renderApp("search");

  await expectText("· 110 m");
});

it("asks for the location permission", async () => {
  const location = createFakeLocation({ permission: "undetermined", position: USER_POSITION });

  await renderApp("search", { gateways: { location } });

  expect(await location.getPermission()).toBe("granted");
});

it("shows New for a facility without ratings", async () => {
  await renderApp("search", { facilities: [buildFacility({ rating_count: 0 })] });

  await expectText("New");
});

it("sends the chosen sort", async () => {
  const { server } = await renderApp("search");
  await pressButton(/Sort by/);

  await pressControl("radio", "Rating");

  expect(server.getRequests("GET /facilities").at(-1).query.sort).toBe("rating");
});

it("clears the filters from the empty state", async () => {
  await renderApp("search");
  await fillField("Keyword", "no such name");

  await pressButton("Clear filters");

  expect(screen.getByLabelText("Keyword")).toHaveDisplayValue("");
});

it("loads the results on Retry after a network error", async () => {
  const { server } = await renderApp();
  server.isReachable = false;
  await pressControl("tab", "Search");
  await expectText("Couldn't load this");
  server.isReachable = true;

  await pressButton("Retry");

  await expectText("Trattoria Luce");
});
