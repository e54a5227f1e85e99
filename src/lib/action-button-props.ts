import type { UseMutationResult } from "@tanstack/react-query";

import { playSuccessHaptic } from "@/lib/haptics";

/** Returns the Button props for one action of a mutation that several buttons share. */
export function buildActionButtonProps<Result, Action>(
  mutation: UseMutationResult<Result, Error, Action>,
  action: NoInfer<Action>,
) {
  return {
    requiresConnection: true,
    isBusy: mutation.isPending && mutation.variables === action,
    onPress: () => mutation.mutate(action, { onSuccess: playSuccessHaptic }),
  };
}
