import { registerRootComponent } from "expo";
import { createElement } from "react";

import { configureApiClient } from "@/api/client";
import { App } from "@/app";
import { getApiUrl } from "@/constants/build-config";
import { connectivityGateway } from "@/gateways/connectivity";
import { launcherGateway } from "@/gateways/launcher";
import { locationGateway } from "@/gateways/location";
import { tokenStorageGateway } from "@/gateways/token-storage";
import type { Gateways } from "@/gateways/types";

configureApiClient(getApiUrl());

const gateways: Gateways = {
  connectivity: connectivityGateway,
  launcher: launcherGateway,
  location: locationGateway,
  tokenStorage: tokenStorageGateway,
};

registerRootComponent(() => createElement(App, { gateways }));
