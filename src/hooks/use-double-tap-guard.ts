import { useEffect, useState } from "react";

const DOUBLE_TAP_INTERVAL_MS = 600;

/** Keeps a button busy briefly after a press. Its action changes on success, and a double tap must not run both. */
export function useDoubleTapGuard<Props extends { isBusy: boolean; onPress: () => void }>(buttonProps: Props): Props {
  const [wasJustPressed, setWasJustPressed] = useState(false);

  useEffect(() => {
    if (!wasJustPressed) return;
    const timer = setTimeout(() => setWasJustPressed(false), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, [wasJustPressed]);

  return {
    ...buttonProps,
    isBusy: buttonProps.isBusy || wasJustPressed,
    onPress() {
      setWasJustPressed(true);
      buttonProps.onPress();
    },
  };
}
