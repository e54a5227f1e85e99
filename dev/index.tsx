import "@expo/metro-runtime";
import "./previewFont";

import { registerRootComponent } from "expo";

import { configureApiClient } from "@/api/client";
import { createEventSocket } from "@/api/event-socket";
import { App } from "@/app";
import type { Gateways } from "@/gateways/types";

import { fakeCalendar } from "./fakeCalendar";
import { createFakeConnectivity } from "./fakeConnectivity";
import { fakeLauncher } from "./fakeLauncher";
import { createFakeLocalNotifications } from "./fakeLocalNotifications";
import { createFakeLocation } from "./fakeLocation";
import { FakeMapView } from "./fakeMapView";
import { fakePhotoPicker } from "./fakePhotoPicker";
import { createFakePush } from "./fakePush";
import { FakeTimePicker } from "./fakeTimePicker";
import { fakeTokenStorage } from "./fakeTokenStorage";
import { getPreviewSetting } from "./previewSettings";
import { PushBanner } from "./pushBanner";

configureApiClient(getPreviewSetting("api"));

const eventSocket = createEventSocket(getPreviewSetting("api"));
const localNotifications = createFakeLocalNotifications();
const push = createFakePush(getPreviewSetting("push") === "denied" ? "denied" : "granted");
eventSocket.notifications.addListener(push.fireMessage);

const connectivity = createFakeConnectivity(getPreviewSetting("network") !== "offline");
window.addEventListener("online", () => connectivity.setOnline(true));
window.addEventListener("offline", () => connectivity.setOnline(false));

const [lat = 0, lng = 0] = getPreviewSetting("position").split(",").map(Number);

const gateways: Gateways = {
  appearance: { setTheme: () => undefined },
  calendar: fakeCalendar,
  connectivity,
  launcher: fakeLauncher,
  localNotifications,
  location: createFakeLocation({
    permission: getPreviewSetting("location") === "denied" ? "denied" : "granted",
    position: getPreviewSetting("location") === "unavailable" ? null : { lat, lng },
  }),
  photoPicker: fakePhotoPicker,
  push,
  tokenStorage: fakeTokenStorage,
  MapView: FakeMapView,
  TimePicker: FakeTimePicker,
};

registerRootComponent(() => (
  <>
    <App gateways={gateways} eventSocket={eventSocket} />
    <PushBanner push={push} onTap={localNotifications.fireTap} />
  </>
));
