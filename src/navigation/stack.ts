import { createNativeStackNavigator } from "@react-navigation/native-stack";

import type { RootStackParams } from "@/navigation/types";

export const Stack = createNativeStackNavigator<RootStackParams>();

// A native modal would cover toasts and sheets on iOS, so modal screens are cards that slide up.
export const MODAL_OPTIONS = { animation: "slide_from_bottom" } as const;
