import { create } from "zustand";

const DOUBLE_TAP_INTERVAL_MS = 600;

export const useDoubleTapStore = create(() => ({ isLocked: false }));

let unlockTimer: ReturnType<typeof setTimeout> | undefined;

function lockGuardedButtons() {
  useDoubleTapStore.setState({ isLocked: true });
  clearTimeout(unlockTimer);
  unlockTimer = setTimeout(() => useDoubleTapStore.setState({ isLocked: false }), DOUBLE_TAP_INTERVAL_MS);
}

/**
 * Returns a function that guards a button's props. A press briefly locks every guarded button, because a status change
 * puts another action, or another visit's button, under the second tap of a double tap.
 */
export function useDoubleTapGuard() {
  const isLocked = useDoubleTapStore((state) => state.isLocked);

  return <Props extends { onPress: () => void }>(buttonProps: Props) => ({
    ...buttonProps,
    isLocked,
    onPress() {
      lockGuardedButtons();
      buttonProps.onPress();
    },
  });
}
