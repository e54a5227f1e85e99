import { registerRootComponent } from "expo";
import { createElement } from "react";

import { configureApiClient } from "@/api/client";
import { createEventSocket } from "@/api/event-socket";
import { App } from "@/app";
import { getApiUrl } from "@/constants/build-config";
import { appearanceGateway } from "@/gateways/appearance";
import { calendarGateway } from "@/gateways/calendar";
import { connectivityGateway } from "@/gateways/connectivity";
import { launcherGateway } from "@/gateways/launcher";
import { localNotificationGateway } from "@/gateways/local-notifications";
import { locationGateway } from "@/gateways/location";
import { GoogleMapView } from "@/gateways/map-view";
import { photoPickerGateway } from "@/gateways/photo-picker";
import { createPushGateway } from "@/gateways/push";
import { NativeTimePicker } from "@/gateways/time-picker";
import { tokenStorageGateway } from "@/gateways/token-storage";
import type { Gateways } from "@/gateways/types";

configureApiClient(getApiUrl());
const eventSocket = createEventSocket(getApiUrl());

const gateways: Gateways = {
  appearance: appearanceGateway,
  calendar: calendarGateway,
  connectivity: connectivityGateway,
  launcher: launcherGateway,
  localNotifications: localNotificationGateway,
  location: locationGateway,
  photoPicker: photoPickerGateway,
  push: createPushGateway(eventSocket),
  tokenStorage: tokenStorageGateway,
  MapView: GoogleMapView,
  TimePicker: NativeTimePicker,
};

registerRootComponent(() => createElement(App, { gateways, eventSocket }));
