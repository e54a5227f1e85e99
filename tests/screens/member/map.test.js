import { fireEvent, screen } from "@testing-library/react-native";

import { createFakeLocation } from "../../../dev/fakeLocation";
import { expectText, fillField, pressButton, pressControl } from "../../support/interactions";
import { renderApp, USER_POSITION } from "../../support/render-app";

function getCameraRegion() {
  return screen.getByTestId("map-view").props.cameraRegion;
}

function dragMap() {
  fireEvent(screen.getByTestId("map-view"), "regionChange", { lat: 35, lng: 139, latDelta: 1, lngDelta: 2 }, true);
}

it("shows a facility's card when its pin is pressed", async () => {
  await renderApp("map");

  await pressButton("Trattoria Luce, 110 m");

  await expectText("Trattoria Luce");
});

it("searches the visible region after a move", async () => {
  const { server } = await renderApp("map");
  dragMap();

  await pressButton("Search this area");

  expect(server.getRequests("GET /facilities").at(-1).query).toMatchObject({
    min_lat: "34.5",
    max_lat: "35.5",
    min_lng: "138",
    max_lng: "140",
  });
});

it("recenters on the user's position", async () => {
  await renderApp("map");
  dragMap();
  const previousRegion = getCameraRegion();

  await pressButton("Go to my location");

  expect(getCameraRegion()).not.toBe(previousRegion);
  expect(getCameraRegion()).toMatchObject(USER_POSITION);
});

it("asks to widen an empty map", async () => {
  await renderApp("map", { facilities: [] });

  await expectText("No facilities here — widen the map");
});

it("shares its filters with Search", async () => {
  await renderApp("map");
  await pressControl("checkbox", "Reservable");

  await pressControl("tab", "Search");

  expect(screen.getByRole("checkbox", { name: "Reservable" })).toBeChecked();
});

it("leads to the list when tiles fail to load", async () => {
  await renderApp("map");
  fireEvent(screen.getByTestId("map-view"), "tileFailureChange", true);

  await pressButton("Show list");

  await expectText("Near you");
});

it("centers on the last searched area when location is denied", async () => {
  await renderApp("search", { gateways: { location: createFakeLocation({ permission: "denied", position: null }) } });
  await pressButton("Enter an area");
  await fillField("Area", "Ume");
  await pressButton(/Umeda/);

  await pressControl("tab", "Map");

  expect(getCameraRegion()).toMatchObject({ lat: 34.703, lng: 135.498 });
});

it("says that location is off when it has no area to show", async () => {
  await renderApp("map", { gateways: { location: createFakeLocation({ permission: "denied", position: null }) } });

  await expectText("Location is off");
});

it("shows the empty state after a search without location", async () => {
  const location = createFakeLocation({ permission: "denied", position: null });
  await renderApp("map", { facilities: [], gateways: { location } });
  dragMap();

  await pressButton("Search this area");

  await expectText("No facilities here — widen the map");
});
