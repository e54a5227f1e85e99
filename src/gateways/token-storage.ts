import * as SecureStore from "expo-secure-store";

import type { TokenStorageGateway } from "@/gateways/types";

export const tokenStorageGateway: TokenStorageGateway = {
  getItem: (key) => SecureStore.getItemAsync(key),
  setItem: (key, value) => SecureStore.setItemAsync(key, value),
  removeItem: (key) => SecureStore.deleteItemAsync(key),
};
