import AsyncStorage from "@react-native-async-storage/async-storage";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";

import type { Language } from "@/api/generated";
import type { ThemeName } from "@/constants/theme";

type Preferences = {
  language: Language | "system";
  theme: ThemeName | "system";
};

export const usePreferencesStore = create<Preferences>()(
  persist((): Preferences => ({ language: "system", theme: "system" }), {
    name: "sorosoro.preferences",
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);

export function updatePreferences(changes: Partial<Preferences>) {
  usePreferencesStore.setState(changes);
}
