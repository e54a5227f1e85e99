import AsyncStorage from "@react-native-async-storage/async-storage";
import { randomUUID } from "expo-crypto";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";

const MAX_STORED_ID_COUNT = 100;

type DeviceState = { installationId: string | null; shownNotificationIds: string[] };

export const useDeviceStore = create<DeviceState>()(
  persist((): DeviceState => ({ installationId: null, shownNotificationIds: [] }), {
    name: "sorosoro.device",
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);

export function getInstallationId(): string {
  const installationId = useDeviceStore.getState().installationId ?? randomUUID();
  useDeviceStore.setState({ installationId });
  return installationId;
}

function updateShownIds(computeIds: (ids: string[]) => string[]) {
  useDeviceStore.setState((state) => ({ shownNotificationIds: computeIds(state.shownNotificationIds) }));
}

/** The server repeats a notification whose acknowledgement was lost, and the user must not see it twice. */
export async function showNotificationOnce(notificationId: string, showNotification: () => Promise<void>) {
  if (useDeviceStore.getState().shownNotificationIds.includes(notificationId)) return;
  updateShownIds((ids) => [...ids, notificationId].slice(-MAX_STORED_ID_COUNT));
  try {
    await showNotification();
  } catch (error) {
    updateShownIds((ids) => ids.filter((id) => id !== notificationId));
    throw error;
  }
}
