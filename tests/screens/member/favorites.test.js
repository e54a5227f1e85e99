import { fireEvent, screen } from "@testing-library/react-native";

import { buildFacility, FACILITY_ID, SERVER_TIME } from "../../support/builders";
import { expectText, pressButton, submitSignInForm } from "../../support/interactions";
import { renderApp, renderMemberApp } from "../../support/render-app";

it("lists a new favorite on Home", async () => {
  await renderMemberApp(`facilities/${FACILITY_ID}`);
  await pressButton("Add to favorites");

  await pressButton("Back");

  await expectText("Trattoria Luce");
});

it("rolls the heart back when the request fails", async () => {
  const { server } = await renderMemberApp(`facilities/${FACILITY_ID}`);
  server.isReachable = false;

  await pressButton("Add to favorites");

  await expectText("Couldn't connect");
  expect(screen.getByRole("button", { name: "Add to favorites" })).toBeOnTheScreen();
});

it("saves a guest's favorite after sign-in", async () => {
  const { server } = await renderApp(`facilities/${FACILITY_ID}`);
  await pressButton("Add to favorites");

  await submitSignInForm();

  await screen.findByRole("button", { name: "Remove from favorites" });
  expect(server.state.favorites).toHaveLength(1);
});

it("offers removal as an accessibility action", async () => {
  await renderMemberApp("favorites", { favorites: [{ facility: buildFacility(), created_at: SERVER_TIME }] });

  fireEvent(await screen.findByTestId("facility-card"), "accessibilityAction");

  await expectText("No favorites yet");
});
