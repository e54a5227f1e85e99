import { addEventListener, configure } from "@react-native-community/netinfo";

import type { ConnectivityGateway } from "@/gateways/types";

// NetInfo's reachability check polls a third-party host. The app's own requests show whether its server answers.
configure({ reachabilityShouldRun: () => false });

export const connectivityGateway: ConnectivityGateway = {
  // isConnected is null until the first measurement.
  subscribe: (listener) => addEventListener((state) => listener(state.isConnected !== false)),
};
