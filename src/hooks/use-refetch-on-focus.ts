import { useFocusEffect } from "@react-navigation/native";
import { useQueryClient } from "@tanstack/react-query";
import { useCallback, useRef } from "react";

import { invalidateResources, type Resource } from "@/api/resources";

/** Refetches resource each time the user returns to the screen. */
export function useRefetchOnFocus(resource: Resource) {
  const queryClient = useQueryClient();
  const hasFocusedRef = useRef(false);

  useFocusEffect(
    useCallback(() => {
      if (hasFocusedRef.current) void invalidateResources(queryClient, [resource]);
      hasFocusedRef.current = true;
    }, [queryClient, resource]),
  );
}
