import { create } from "zustand";

export const useSheetStore = create(() => ({ openSheetCount: 0 }));

/** Returns the function that unregisters the sheet. */
export function registerOpenSheet() {
  useSheetStore.setState(({ openSheetCount }) => ({ openSheetCount: openSheetCount + 1 }));
  return () => useSheetStore.setState(({ openSheetCount }) => ({ openSheetCount: openSheetCount - 1 }));
}
