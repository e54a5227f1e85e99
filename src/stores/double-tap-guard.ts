import type { UseMutationResult } from "@tanstack/react-query";
import { create } from "zustand";

import { buildActionButtonProps } from "@/lib/action-button-props";

const DOUBLE_TAP_INTERVAL_MS = 600;

export const useDoubleTapStore = create(() => ({ isLocked: false }));

function lockGuardedButtons() {
  useDoubleTapStore.setState({ isLocked: true });
  setTimeout(() => useDoubleTapStore.setState({ isLocked: false }), DOUBLE_TAP_INTERVAL_MS);
}

/**
 * Returns buildActionButtonProps for mutation, guarded. A press briefly locks every guarded button, because a status
 * change puts another action, or another visit's button, under the second tap of a double tap.
 */
export function useGuardedActions<Result, Action>(mutation: UseMutationResult<Result, Error, Action>) {
  const isLocked = useDoubleTapStore((state) => state.isLocked);

  return (action: Action) => {
    const buttonProps = buildActionButtonProps(mutation, action);
    return {
      ...buttonProps,
      isLocked,
      onPress() {
        lockGuardedButtons();
        buttonProps.onPress();
      },
    };
  };
}
