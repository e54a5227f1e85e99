import { expectText, fillField, generatePassword, pressButton } from "../../support/interactions";
import { renderApp } from "../../support/render-app";

let server;

beforeEach(async () => {
  ({ server } = await renderApp("account"));
  await pressButton("Sign in");
  await pressButton("Create an account");
  await fillField("Name", "Taro");
  await fillField("Email", "taro@example.com");
  await fillField("Password", generatePassword());
});

it("signs the new member in", async () => {
  await pressButton("Create account");

  await expectText("Taro");
});

it("shows a duplicate email beside the email field", async () => {
  server.failNextRequest("POST /auth/signup", "duplicate_email");

  await pressButton("Create account");

  await expectText("This email already has an account.");
});

it("refuses a password of 25 Japanese characters", async () => {
  await fillField("Password", "あ".repeat(25));

  await pressButton("Create account");

  await expectText(/24 Japanese characters/);
});
