import "@expo/metro-runtime";
import "./previewFont";

import { registerRootComponent } from "expo";

import { configureApiClient } from "@/api/client";
import { App } from "@/app";
import type { Gateways } from "@/gateways/types";

import { fakeCalendar } from "./fakeCalendar";
import { createFakeConnectivity } from "./fakeConnectivity";
import { fakeLauncher } from "./fakeLauncher";
import { createFakeLocation } from "./fakeLocation";
import { FakeMapView } from "./fakeMapView";
import { FakeTimePicker } from "./fakeTimePicker";
import { fakeTokenStorage } from "./fakeTokenStorage";
import { getPreviewSetting } from "./previewSettings";

configureApiClient(getPreviewSetting("api"));

const connectivity = createFakeConnectivity(getPreviewSetting("network") !== "offline");
window.addEventListener("online", () => connectivity.setOnline(true));
window.addEventListener("offline", () => connectivity.setOnline(false));

const [lat = 0, lng = 0] = getPreviewSetting("position").split(",").map(Number);

const gateways: Gateways = {
  calendar: fakeCalendar,
  connectivity,
  launcher: fakeLauncher,
  location: createFakeLocation({
    permission: getPreviewSetting("location") === "denied" ? "denied" : "granted",
    position: getPreviewSetting("location") === "unavailable" ? null : { lat, lng },
  }),
  tokenStorage: fakeTokenStorage,
  MapView: FakeMapView,
  TimePicker: FakeTimePicker,
};

registerRootComponent(() => <App gateways={gateways} />);
