import { fireEvent, screen } from "@testing-library/react-native";

import { buildFacility } from "../../support/builders";
import { expectText, fillField, pressButton, pressControl } from "../../support/interactions";
import { renderStaffApp } from "../../support/render-app";

let facility;

beforeEach(async () => {
  facility = buildFacility({ photos: ["photo-1", "photo-2"] });
  await renderStaffApp("facility", { facilities: [facility] });
});

it("saves a feature flag at once", async () => {
  await pressControl("switch", /Takeout/);

  expect(facility.takeout_enabled).toBe(false);
});

it("saves the minutes per party", async () => {
  await pressButton(/Minutes per party/);

  await pressControl("radio", "12 min");

  expect(facility.avg_service_minutes).toBe(12);
});

it("saves the position to which the map was dragged", async () => {
  await pressButton(/^Details/);
  fireEvent(screen.getByTestId("map-view"), "regionChange", { lat: 35.1, lng: 139.2 }, true);

  await pressButton("Save");

  expect(facility).toMatchObject({ lat: 35.1, lng: 139.2 });
});

it("refuses a latitude out of range", async () => {
  await pressButton(/^Details/);
  await fillField("Latitude", "135");

  await pressButton("Save");

  await expectText("Enter 90 or less.");
});

it("makes a photo the cover", async () => {
  await pressButton(/^Photos/);
  await pressButton("Photo 2 of 2");

  await pressButton("Make cover");

  expect(facility.photos).toEqual(["photo-2", "photo-1"]);
});

it("removes a photo after confirmation", async () => {
  await pressButton(/^Photos/);
  await pressButton("Photo 2 of 2");
  await pressButton("Remove photo");
  await expectText("Remove this photo?");

  await pressButton("Remove photo");

  expect(facility.photos).toEqual(["photo-1"]);
});
