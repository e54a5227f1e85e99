import { screen } from "@testing-library/react-native";

import { expectText, fillField, generatePassword, pressButton, submitSignInForm } from "../../support/interactions";
import { renderApp } from "../../support/render-app";

let server;

beforeEach(async () => {
  ({ server } = await renderApp("account"));
  await pressButton("Sign in");
});

it("returns to the calling screen after sign-in", async () => {
  await submitSignInForm();

  await expectText("member@example.com");
});

it("shows refused credentials beside the password field", async () => {
  server.failNextRequest("POST /auth/login", "invalid_credentials");

  await submitSignInForm();

  await expectText("That email and password don't match.");
});

it("refuses a malformed email without a request", async () => {
  await fillField("Email", "not-an-email");
  await fillField("Password", generatePassword());

  await pressButton("Sign in");

  await expectText("Enter an address like name@example.com.");
  expect(server.getRequests("POST /auth/login")).toEqual([]);
});

it("sends a full-width email in its ASCII form", async () => {
  await fillField("Email", "ｔａｒｏ＠ｅｘａｍｐｌｅ．ｃｏｍ ");
  await fillField("Password", generatePassword());

  await pressButton("Sign in");

  expect(server.getRequests("POST /auth/login")).toMatchObject([{ body: { email: "taro@example.com" } }]);
});

it("signs in through a password reset", async () => {
  await fillField("Email", "member@example.com");
  await pressButton("Forgot password?");
  await pressButton("Send code");
  await fillField("6-digit code", "123456");
  await fillField("New password", generatePassword());

  await pressButton("Reset password");

  expect(await screen.findByRole("button", { name: "Sign out" })).toBeOnTheScreen();
});
