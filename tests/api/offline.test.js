import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, screen, waitFor } from "@testing-library/react-native";

import { getAccessToken } from "@/stores/session";

import { createFakeLocation } from "../../dev/fakeLocation";
import {
  buildCompletedReservation,
  buildFacility,
  buildProfile,
  buildTicket,
  FACILITY_ID,
  SERVER_TIME,
} from "../support/builders";
import {
  expectText,
  pressButton,
  pressControl,
  signOut,
  submitSignInForm,
  waitMilliseconds,
} from "../support/interactions";
import { renderMemberApp, restartApp } from "../support/render-app";

let app;

beforeEach(async () => {
  const favorites = [{ facility: buildFacility({ name: "Saved Diner" }), created_at: SERVER_TIME }];
  app = await renderMemberApp("", { favorites, tickets: [buildTicket()], reservations: [buildCompletedReservation()] });
});

function goOffline() {
  app.server.isReachable = false;
  act(() => app.gateways.connectivity.setOnline(false));
}

async function readStoredCaches() {
  const cacheKeys = (await AsyncStorage.getAllKeys()).filter((key) => key.includes("cache"));
  return JSON.stringify(await AsyncStorage.multiGet(cacheKeys));
}

describe("after a cold start without a network", () => {
  it("shows search results from an earlier position", async () => {
    await pressControl("tab", "Search");
    goOffline();
    app.gateways.location = createFakeLocation({ permission: "granted", position: { lat: 35.7, lng: 139.8 } });

    await restartApp(app, "search");

    await expectText("Trattoria Luce");
  });

  it("says when the search results were last updated", async () => {
    await pressControl("tab", "Search");
    goOffline();

    await restartApp(app, "search");

    await expectText(/^Last updated/);
  });

  it("shows History", async () => {
    await pressControl("tab", "History");
    goOffline();

    await restartApp(app, "history");

    await expectText("Completed");
  });

  it("shows a ticket that was only listed before", async () => {
    goOffline();

    await restartApp(app, `tickets/${app.server.state.tickets[0].id}`);

    await expectText("Your number");
  });

  it("shows a favorite's details with its actions disabled and the reason", async () => {
    goOffline();

    await restartApp(app, `facilities/${FACILITY_ID}`);

    await expectText("You're offline. Connect to continue.");
    for (const name of ["Join queue", "Reserve", "Takeout"])
      expect(screen.getByRole("button", { name })).toBeDisabled();
  });
});

describe("while the server is down", () => {
  beforeEach(async () => {
    app.server.isReachable = false;
    await restartApp(app, `facilities/${FACILITY_ID}`);
    await expectText("Can't reach Sorosoro");
  });

  it("disables Join", () => {
    expect(screen.getByRole("button", { name: "Join queue" })).toBeDisabled();
  });

  it("enables Join once the server answers again", async () => {
    app.server.isReachable = true;

    await waitFor(() => expect(screen.getByRole("button", { name: "Join queue" })).toBeEnabled());
  });

  it("keeps the stored cache after a failed refetch", async () => {
    await restartApp(app, "favorites");

    await expectText("Saved Diner");
  });

  it("keeps the failed requests' token out of the stored cache", async () => {
    await restartApp(app, "favorites");

    expect(await readStoredCaches()).not.toContain(getAccessToken());
  });
});

it("removes the stored cache at sign-out", async () => {
  await restartApp(app, "");

  await signOut();
  await waitMilliseconds(1200);

  expect(await readStoredCaches()).not.toContain("Saved Diner");
});

it("shows nothing of the previous member to the next one offline", async () => {
  await signOut();
  Object.assign(app.server.state, { profile: buildProfile(), favorites: [], tickets: [], reservations: [] });
  await pressControl("tab", "Account");
  await pressButton("Sign in");
  await submitSignInForm();
  goOffline();

  await restartApp(app, "");

  await expectText("Favorites");
  expect(screen.queryByText(/Saved Diner|No\. 24/)).toBeNull();
});
