import { screen } from "@testing-library/react-native";

import { createFakeLocation } from "../../../dev/fakeLocation";
import { buildReservation } from "../../support/builders";
import { expectText, pressButton } from "../../support/interactions";
import { renderApp, renderMemberApp, USER_POSITION } from "../../support/render-app";

it("lists an upcoming reservation", async () => {
  await renderMemberApp("", { reservations: [buildReservation()] });

  await expectText("Sat, 18:30 · 2 people");
});

it("opens Search with the category of a tile", async () => {
  await renderApp();

  await pressButton("Dentist");

  expect(screen.getByRole("radio", { name: "Dentist" })).toBeChecked();
});

it("does not ask for the location permission", async () => {
  const location = createFakeLocation({ permission: "undetermined", position: USER_POSITION });

  await renderApp("", { gateways: { location } });

  expect(await location.getPermission()).toBe("undetermined");
});
