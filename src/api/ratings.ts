import { useMutation } from "@tanstack/react-query";

import { createRating, type RatingCreate } from "@/api/generated";

export function useCreateRatingMutation() {
  return useMutation({
    mutationFn: async (body: RatingCreate) => (await createRating({ body })).data,
    meta: {
      invalidates: [
        "facility",
        "favorites",
        "history",
        "order",
        "points",
        "profile",
        "reservation",
        "search",
        "ticket",
      ],
    },
  });
}
