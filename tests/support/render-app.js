import AsyncStorage from "@react-native-async-storage/async-storage";
import { notifyManager, timeoutManager } from "@tanstack/react-query";
import { render, screen } from "@testing-library/react-native";
import { Linking } from "react-native";

import { configureApiClient } from "@/api/client";
import { EventSocket } from "@/api/event-socket";
import { App } from "@/app";
import { synchronizeClock } from "@/stores/clock";
import { useConnectionStore } from "@/stores/connection";
import { useDeviceStore } from "@/stores/device";
import { useDoubleTapStore } from "@/stores/double-tap-guard";
import { useLiveUpdatesStore } from "@/stores/live-updates";
import { useLocationStore } from "@/stores/location";
import { usePreferencesStore } from "@/stores/preferences";
import { useSearchStore } from "@/stores/search";
import { persistSessionChanges, startSession, useSessionStore } from "@/stores/session";

import { createFakeConnectivity } from "../../dev/fakeConnectivity";
import { createFakeLocalNotifications } from "../../dev/fakeLocalNotifications";
import { createFakeLocation } from "../../dev/fakeLocation";
import { createFakePush } from "../../dev/fakePush";
import { FakeServer } from "../../dev/fakeServer";
import { buildSession } from "../../dev/fakeServer/routes/accounts";
import { FakeTimePicker } from "../../dev/fakeTimePicker";
import { fakeTokenStorage } from "../../dev/fakeTokenStorage";
import { buildProfile, FACILITY_ID, SERVER_TIME } from "./builders";
import { flushUpdates, waitMilliseconds } from "./interactions";
import { TestMapView } from "./test-map-view";

export const USER_POSITION = { lat: 35.659, lng: 139.7 };
// The cache is written to storage at most once a second.
const CACHE_WRITE_DELAY_MS = 1200;
const STORES = [
  useConnectionStore,
  useDeviceStore,
  useDoubleTapStore,
  useLiveUpdatesStore,
  useLocationStore,
  usePreferencesStore,
  useSearchStore,
  useSessionStore,
];

configureApiClient("http://api.test");
notifyManager.setScheduler(queueMicrotask);
// Cache timers last for days, and must not keep the test process alive.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delay) => setTimeout(callback, delay).unref(),
  setInterval: (callback, delay) => setInterval(callback, delay).unref(),
  clearTimeout,
  clearInterval,
});

function resetStores() {
  STORES.forEach((store) => store.setState(store.getInitialState()));
}

function createGateways(overrides) {
  return {
    appearance: { setTheme: jest.fn() },
    calendar: { openEventForm: jest.fn().mockResolvedValue() },
    connectivity: createFakeConnectivity(true),
    launcher: {
      openSettings: jest.fn().mockResolvedValue(),
      openWebPage: jest.fn().mockResolvedValue(),
      dialPhoneNumber: jest.fn().mockResolvedValue(),
    },
    localNotifications: createFakeLocalNotifications(),
    photoPicker: { pickPhoto: async () => ({ previewUri: "photo.jpg", formPart: new Blob() }) },
    push: createFakePush("granted"),
    location: createFakeLocation({ permission: "granted", position: USER_POSITION }),
    tokenStorage: fakeTokenStorage,
    MapView: TestMapView,
    TimePicker: FakeTimePicker,
    ...overrides,
  };
}

async function launchApp(path, { server, gateways }) {
  jest.spyOn(Linking, "getInitialURL").mockResolvedValue(`sorosoro://${path}`);
  render(<App gateways={gateways} eventSocket={new EventSocket(() => server.createSocket())} />);
  await screen.findAllByRole("tab", { includeHiddenElements: true });
  await flushUpdates();
}

/** Launches the whole app on a new phone, at the deep link path. The other options are the fake server's state. */
export async function renderApp(path = "", { isSignedIn = false, gateways: gatewayOverrides, ...state } = {}) {
  resetStores();
  await AsyncStorage.clear();
  synchronizeClock(Date.parse(SERVER_TIME));
  const server = new FakeServer(state);
  const gateways = createGateways(gatewayOverrides);
  if (isSignedIn) {
    const stopPersisting = persistSessionChanges(gateways.tokenStorage);
    startSession(buildSession(server.state.profile));
    stopPersisting();
  }
  await launchApp(path, { server, gateways });
  return { server, gateways };
}

export function renderMemberApp(path, options) {
  return renderApp(path, { isSignedIn: true, ...options });
}

export function renderStaffApp(path, options) {
  return renderMemberApp(`staff/${path}`, {
    profile: buildProfile({ role: "staff", facility_id: FACILITY_ID }),
    ...options,
  });
}

/** Cold-starts app at path. Only the phone's storage survives. */
export async function restartApp(app, path) {
  await waitMilliseconds(CACHE_WRITE_DELAY_MS);
  screen.unmount();
  await waitMilliseconds(CACHE_WRITE_DELAY_MS);
  const storedEntries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  resetStores();
  await AsyncStorage.multiSet(storedEntries);
  await launchApp(path, app);
}
