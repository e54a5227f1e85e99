import { act, fireEvent, screen } from "@testing-library/react-native";

const PHONE_LAYOUT = { x: 0, y: 0, width: 390, height: 844 };

export function waitMilliseconds(durationMs) {
  return act(() => new Promise((resolve) => setTimeout(resolve, durationMs)));
}

/** Lets pending requests finish, and gives lists the layout event that they need before they render rows. */
export async function flushUpdates() {
  await waitMilliseconds(0);
  for (const list of screen.queryAllByTestId("query-list")) {
    fireEvent(list, "layout", { nativeEvent: { layout: PHONE_LAYOUT } });
  }
  await waitMilliseconds(20);
}

/** Presses the last match, which is the one in the sheet when a sheet is open. */
export async function pressControl(role, name) {
  fireEvent.press((await screen.findAllByRole(role, { name })).at(-1));
  await flushUpdates();
}

export function pressButton(name) {
  return pressControl("button", name);
}

export async function fillField(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await flushUpdates();
}

export async function expectText(text) {
  expect((await screen.findAllByText(text))[0]).toBeOnTheScreen();
}

export function generatePassword() {
  return require("node:crypto").randomUUID();
}

export async function submitSignInForm() {
  await fillField("Email", "member@example.com");
  await fillField("Password", generatePassword());
  await pressButton("Sign in");
}
