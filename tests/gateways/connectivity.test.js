import { addEventListener, configure } from "@react-native-community/netinfo";

import { connectivityGateway } from "@/gateways/connectivity";

jest.mock("@react-native-community/netinfo", () => ({ addEventListener: jest.fn(), configure: jest.fn() }));

it.each([
  [true, true],
  [false, false],
  [null, true],
])("reports isConnected=%s as online=%s", (isConnected, expected) => {
  const listener = jest.fn();
  addEventListener.mockImplementation((handleState) => handleState({ isConnected }));

  connectivityGateway.subscribe(listener);

  expect(listener).toHaveBeenCalledWith(expected);
});

it("disables the reachability check", () => {
  expect(configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
});
