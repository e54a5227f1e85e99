import AsyncStorage from "@react-native-async-storage/async-storage";

import type { TokenStorageGateway } from "@/gateways/types";

/** Unencrypted: a browser has no keychain. */
export const fakeTokenStorage: TokenStorageGateway = AsyncStorage;
