import { registerRootComponent } from "expo";
import { createElement } from "react";

import { configureApiClient } from "@/api/client";
import { App } from "@/app";
import { getApiUrl } from "@/constants/build-config";
import { calendarGateway } from "@/gateways/calendar";
import { connectivityGateway } from "@/gateways/connectivity";
import { launcherGateway } from "@/gateways/launcher";
import { locationGateway } from "@/gateways/location";
import { GoogleMapView } from "@/gateways/map-view";
import { NativeTimePicker } from "@/gateways/time-picker";
import { tokenStorageGateway } from "@/gateways/token-storage";
import type { Gateways } from "@/gateways/types";

configureApiClient(getApiUrl());

const gateways: Gateways = {
  calendar: calendarGateway,
  connectivity: connectivityGateway,
  launcher: launcherGateway,
  location: locationGateway,
  tokenStorage: tokenStorageGateway,
  MapView: GoogleMapView,
  TimePicker: NativeTimePicker,
};

registerRootComponent(() => createElement(App, { gateways }));
