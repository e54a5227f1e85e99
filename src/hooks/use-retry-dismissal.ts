import { useEffect, useRef } from "react";

import { hideRetryToast } from "@/lib/toast";

/** The error toast's Retry repeats the failed request as it was sent, so it closes once input changes. */
export function useRetryDismissal(input: unknown) {
  const previousInputRef = useRef(input);

  useEffect(() => {
    if (previousInputRef.current !== input) hideRetryToast();
    previousInputRef.current = input;
  }, [input]);
}
