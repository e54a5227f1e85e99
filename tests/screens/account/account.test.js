import { screen } from "@testing-library/react-native";

import { PALETTES } from "@/constants/theme";
import { getAccessToken } from "@/stores/session";

import { buildTicket } from "../../support/builders";
import {
  expectText,
  fillField,
  generatePassword,
  pressButton,
  pressControl,
  submitSignInForm,
} from "../../support/interactions";
import { renderApp, renderMemberApp } from "../../support/render-app";

it("shows a saved name on the Account screen", async () => {
  await renderMemberApp("account");
  await pressButton(/Edit profile/);
  await fillField("Name", "Aoi Sato");

  await pressButton("Save");

  await expectText("Aoi Sato");
});

it("asks before discarding an edited profile", async () => {
  await renderMemberApp("account");
  await pressButton(/Edit profile/);
  await fillField("Name", "Aoi Sato");

  await pressButton("Back");

  await expectText("Discard your changes?");
});

it("removes the stored token at sign-out", async () => {
  const { gateways } = await renderMemberApp("account");
  await pressButton("Sign out");
  await expectText("Sign out?");

  await pressButton("Sign out");

  expect(await gateways.tokenStorage.getItem("sorosoro.session")).toBeNull();
});

it("switches to Japanese", async () => {
  await renderApp("account");
  await pressButton(/Language/);

  await pressControl("radio", "日本語");

  await expectText("アカウント");
});

it("switches to the dark theme", async () => {
  await renderApp("account");
  await pressButton(/Appearance/);

  await pressControl("radio", "Dark");

  expect(screen.getByText("Language")).toHaveStyle({ color: PALETTES.dark.foreground });
});

it("saves a notification toggle", async () => {
  const { server } = await renderMemberApp("account");

  await pressControl("switch", /Queue updates/);

  expect(server.state.profile.notify_queue).toBe(false);
});

it("opens Favorites for a guest after sign-in", async () => {
  await renderApp("account");
  await pressButton("Favorites");

  await submitSignInForm();

  await expectText("No favorites yet");
});

it("adopts the new token after a password change", async () => {
  await renderMemberApp("account");
  const previousToken = getAccessToken();
  await pressButton("Change password");
  await fillField("Current password", generatePassword());
  await fillField("New password", generatePassword());

  await pressButton("Save");

  await expectText("Password changed");
  expect(getAccessToken()).not.toBe(previousToken);
});

it("lists what deleting the account will cancel", async () => {
  await renderMemberApp("account", { tickets: [buildTicket()] });

  await pressButton("Delete account");

  await expectText("These will be cancelled");
  await expectText(/No. 24/);
});
