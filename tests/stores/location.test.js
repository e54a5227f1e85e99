import { updatePosition, useLocationStore } from "@/stores/location";

import { createFakeLocation } from "../../dev/fakeLocation";

function measureAt(position) {
  return updatePosition(createFakeLocation({ permission: "granted", position }), { canPrompt: true });
}

beforeEach(() => {
  jest.useFakeTimers();
  useLocationStore.setState(useLocationStore.getInitialState());
});

it("times out a position that never arrives", async () => {
  void measureAt(null);

  await jest.advanceTimersByTimeAsync(10_000);

  expect(useLocationStore.getState().status).toBe("unavailable");
});

it("ignores a drift of a few meters", async () => {
  await measureAt({ lat: 35, lng: 139 });

  await measureAt({ lat: 35.0001, lng: 139 });

  expect(useLocationStore.getState().position).toEqual({ lat: 35, lng: 139 });
});
