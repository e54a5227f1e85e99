import { fireEvent, screen } from "@testing-library/react-native";

import { buildFacility, buildMenuItem, buildSlot, FACILITY_ID } from "../../support/builders";
import { expectText, fillField, pressButton, pressControl, submitSignInForm } from "../../support/interactions";
import { renderMemberApp } from "../../support/render-app";

function renderReserve(options) {
  return renderMemberApp(`facilities/${FACILITY_ID}/reserve`, { slots: [buildSlot("2027-01-16 18:30")], ...options });
}

async function reserveTime(time) {
  await pressControl("radio", new RegExp(`^${time}`));
  await pressButton("Reserve");
}

function getIdempotencyKeys(server) {
  return server.getRequests("POST /reservations").map(({ headers }) => headers["Idempotency-Key"]);
}

describe("choosing", () => {
  it("opens on the first date with capacity", async () => {
    await renderReserve({ slots: [buildSlot("2027-01-15 12:00", { booked: 4 }), buildSlot("2027-01-16 18:30")] });

    expect(await screen.findByRole("radio", { name: /January 16/ })).toBeChecked();
  });

  it("offers the next date from a full day", async () => {
    await renderReserve({ slots: [buildSlot("2027-01-15 12:00", { booked: 4 }), buildSlot("2027-01-16 18:30")] });

    await pressControl("radio", /January 15/);

    await expectText("See Sat, Jan 16");
  });

  it("offers the facility's phone number when no date has capacity", async () => {
    await renderReserve({ facilities: [buildFacility({ phone: "03-0000-0199" })], slots: [] });

    await expectText("Call 03-0000-0199");
  });

  it("selects a date of the next month from the calendar", async () => {
    await renderReserve({ slots: [buildSlot("2027-01-16 18:30"), buildSlot("2027-02-01 09:15")] });
    await pressButton("Calendar");
    await pressButton("Next month");

    await pressControl("radio", /February 1,/);

    await expectText("09:15");
  });

  it("disables a slot that the party does not fit", async () => {
    await renderReserve({ slots: [buildSlot("2027-01-16 18:00"), buildSlot("2027-01-16 18:30", { booked: 3 })] });

    await pressButton("Increase Party size");

    expect(screen.getByRole("radio", { name: /^18:30/ })).toBeDisabled();
  });

  it("asks a clinic's visitors for the number of patients", async () => {
    await renderReserve({ facilities: [buildFacility({ category: "hospital" })] });

    await expectText("Patients");
  });

  it("warns that a slot inside the last hour cannot be cancelled", async () => {
    await renderReserve({ slots: [buildSlot("2027-01-14 10:30", { is_cancel_window_open: false })] });

    await pressControl("radio", /^10:30/);

    await expectText(/can't be cancelled online/);
  });
});

describe("submitting", () => {
  it("sends the party size, menu item and note", async () => {
    const menuItem = buildMenuItem();
    const { server } = await renderReserve({ menuItems: [menuItem] });
    await pressButton("Increase Party size");
    await pressButton(/Choose from the menu/);
    await pressControl("radio", /Pasta lunch/);
    await fillField("Note (optional)", "One high chair");

    await reserveTime("18:30");

    expect(server.state.reservations).toMatchObject([
      { party_size: 2, menu_item_id: menuItem.id, note: "One high chair" },
    ]);
  });

  it("continues a guest's reservation after sign-in", async () => {
    await renderReserve({ isSignedIn: false });
    await reserveTime("18:30");

    await submitSignInForm();

    await expectText("You're booked");
  });

  it("presents a pending reservation as a request", async () => {
    await renderReserve({ facilities: [buildFacility({ auto_confirm: false })] });

    await reserveTime("18:30");

    await expectText("Request sent");
  });

  it("reports a feature flag that was turned off", async () => {
    const { server } = await renderReserve();
    server.failNextRequest("POST /reservations", "feature_off");

    await reserveTime("18:30");

    await expectText("This facility no longer accepts this right now");
  });
});

describe("after a timeout", () => {
  let server;

  beforeEach(async () => {
    ({ server } = await renderReserve());
    server.failNextRequest("POST /reservations", "timeout");
    await reserveTime("18:30");
  });

  it("reaches the confirmation on Retry", async () => {
    await pressButton("Retry");

    await expectText("You're booked");
  });

  it("dismisses the toast on a tap", async () => {
    fireEvent.press(await screen.findByText("The request timed out"));

    expect(screen.queryByText("The request timed out")).not.toBeOnTheScreen();
  });

  it("repeats the idempotency key on Retry", async () => {
    await pressButton("Retry");

    const [firstKey] = getIdempotencyKeys(server);
    expect(getIdempotencyKeys(server)).toEqual([expect.any(String), firstKey]);
  });

  it("uses a new idempotency key after the input changes", async () => {
    await pressButton("Increase Party size");

    await pressButton("Reserve");

    expect(new Set(getIdempotencyKeys(server)).size).toBe(2);
  });
});

describe("after losing the race", () => {
  beforeEach(async () => {
    const slots = ["12:00", "17:30", "18:00", "18:30", "19:30"].map((time) => buildSlot(`2027-01-16 ${time}`));
    await renderReserve({ slots });
    await fillField("Note (optional)", "One high chair");
    await pressControl("radio", /^18:30/);
    slots[3].remaining_capacity = 0;
    await pressButton("Reserve");
  });

  it("shows Slot just filled", async () => {
    await expectText("Slot just filled");
  });

  it("refreshes the slots", async () => {
    expect(await screen.findByRole("radio", { name: "18:30, Full" })).toBeDisabled();
  });

  it("offers the three closest free times", () => {
    const buttons = screen.getAllByRole("button", { name: /^\d\d:\d\d$/ });

    expect(buttons.map((button) => button.props.accessibilityLabel)).toEqual(["17:30", "18:00", "19:30"]);
  });

  it("keeps the note", () => {
    expect(screen.getByLabelText("Note (optional)")).toHaveDisplayValue("One high chair");
  });
});
