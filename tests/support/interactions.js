import { act, fireEvent, screen } from "@testing-library/react-native";

const LIST_HEIGHT = 844;
const ROW_HEIGHT = 120;
// The tab navigator updates its state 32 ms after a change of tab.
const TAB_TRANSITION_MS = 50;
const measuredElements = new WeakSet();

export function waitMilliseconds(durationMs) {
  return act(() => new Promise((resolve) => setTimeout(resolve, durationMs)));
}

function fireLayoutEvent(element, height) {
  if (measuredElements.has(element)) return;
  measuredElements.add(element);
  fireEvent(element, "layout", { nativeEvent: { layout: { x: 0, y: 0, width: 390, height } } });
}

/** Lets pending requests finish. A list renders rows after its layout event, and accepts touches after theirs. */
export async function flushUpdates() {
  await waitMilliseconds(0);
  for (const list of screen.queryAllByTestId("query-list")) {
    fireLayoutEvent(list, LIST_HEIGHT);
    await waitMilliseconds(0);
    list
      .findAll((element) => element.type === "View" && element.props.onLayout)
      .forEach((row) => fireLayoutEvent(row, ROW_HEIGHT));
  }
  await waitMilliseconds(TAB_TRANSITION_MS);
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

export async function signOut() {
  await pressControl("tab", "Account");
  await pressButton("Sign out");
  await expectText("Sign out?");
  await pressButton("Sign out");
}
