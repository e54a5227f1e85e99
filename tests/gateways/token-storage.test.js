import * as SecureStore from "expo-secure-store";

import { tokenStorageGateway } from "@/gateways/token-storage";
import { endSession, persistSessionChanges, startSession } from "@/stores/session";

import { buildProfile } from "../support/builders";

jest.mock("expo-secure-store", () => ({
  setItemAsync: jest.fn().mockResolvedValue(),
  deleteItemAsync: jest.fn().mockResolvedValue(),
}));

const VALID_KEY_PATTERN = /^[\w.-]+$/;

persistSessionChanges(tokenStorageGateway);

beforeEach(() => startSession({ access_token: "token-1", profile: buildProfile() }));

it("stores the session under a key that SecureStore accepts", () => {
  expect(SecureStore.setItemAsync).toHaveBeenCalledWith(
    expect.stringMatching(VALID_KEY_PATTERN),
    expect.stringContaining("token-1"),
  );
});

it("deletes the session when it ends", () => {
  endSession({ hasExpired: false });

  expect(SecureStore.deleteItemAsync).toHaveBeenCalledWith(SecureStore.setItemAsync.mock.lastCall[0]);
});
