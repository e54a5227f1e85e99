import { fireEvent, screen } from "@testing-library/react-native";

import { createFakeLocation } from "../../../dev/fakeLocation";
import { buildFacility } from "../../support/builders";
import { expectText, fillField, pressButton, pressControl, waitMilliseconds } from "../../support/interactions";
import { renderApp, USER_POSITION } from "../../support/render-app";

it("shows each facility's distance", async () => {
  await renderApp("search");

  await expectText("110 m");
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

describe("while typing", () => {
  let server;

  beforeEach(async () => {
    ({ server } = await renderApp("search"));
    await expectText("Trattoria Luce");
    ["l", "lu", "luce"].forEach((text) => fireEvent.changeText(screen.getByLabelText("Keyword"), text));
  });

  it("sends only the final keyword", async () => {
    await waitMilliseconds(400);

    expect(server.getRequests("GET /facilities").map(({ query }) => query.q)).toEqual(["", "luce"]);
  });

  it("keeps the list on screen", () => {
    expect(screen.getByText("Trattoria Luce")).toBeOnTheScreen();
  });
});

describe("with location denied", () => {
  let app;

  beforeEach(async () => {
    const location = createFakeLocation({ permission: "denied", position: null });
    app = await renderApp("search", { gateways: { location } });
  });

  it("opens the phone's settings", async () => {
    await pressButton("Open settings");

    expect(app.gateways.launcher.openSettings).toHaveBeenCalled();
  });

  it("searches around a suggested area", async () => {
    await pressButton("Enter an area");
    await fillField("Area", "Ume");

    await pressButton(/Umeda/);

    expect(app.server.getRequests("GET /facilities")[0].query).toMatchObject({ lat: "34.703", lng: "135.498" });
  });

  it("lists a searched area as recent", async () => {
    await pressButton("Enter an area");
    await fillField("Area", "Ume");
    await pressButton(/Umeda/);

    await pressButton(/Change/);

    await expectText("Station · Osaka");
  });

  it("explains an unknown area", async () => {
    await pressButton("Enter an area");

    await fillField("Area", "Atlantis");

    await expectText("We don't know that place");
  });
});
