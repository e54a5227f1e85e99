import { useMutation } from "@tanstack/react-query";

import type { ChangeImpact, StaffReservationRead } from "@/api/generated";
import { SLOT_RESOURCES } from "@/api/staff-reservations";

type SendChange<Variables> = (variables: Variables, query: { dry_run: boolean }) => Promise<{ data: ChangeImpact }>;

export type ChangeReview = {
  affectedReservations: StaffReservationRead[];
  isApplying: boolean;
  applyChange: () => void;
  abandonChange: () => void;
};

/** Sends a change as a dry run first. If it affects reservations, it waits in review until staff apply it. */
export function useReviewedMutation<Variables>(
  sendChange: SendChange<Variables>,
  { requiresConfirmation = false } = {},
) {
  function needsReview(affectedReservations: StaffReservationRead[]): boolean {
    return requiresConfirmation || affectedReservations.length > 0;
  }

  const applyMutation = useMutation({
    mutationFn: async (variables: Variables) => (await sendChange(variables, { dry_run: false })).data,
    meta: { invalidates: [...SLOT_RESOURCES, "schedules"] },
  });
  const dryRunMutation = useMutation({
    mutationFn: async (variables: Variables) =>
      (await sendChange(variables, { dry_run: true })).data.affected_reservations,
    onSuccess(affectedReservations, variables) {
      if (!needsReview(affectedReservations)) applyMutation.mutate(variables);
    },
  });

  const review: ChangeReview | undefined =
    dryRunMutation.isSuccess && needsReview(dryRunMutation.data)
      ? {
          affectedReservations: dryRunMutation.data,
          isApplying: applyMutation.isPending,
          applyChange: () => applyMutation.mutate(dryRunMutation.variables),
          abandonChange: dryRunMutation.reset,
        }
      : undefined;

  return {
    mutate: dryRunMutation.mutate,
    isPending: dryRunMutation.isPending || applyMutation.isPending,
    isSuccess: applyMutation.isSuccess,
    error: dryRunMutation.error,
    review,
  };
}
