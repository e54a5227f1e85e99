import { useQuery } from "@tanstack/react-query";

import { listMenuItems } from "@/api/generated";

export function useMenuQuery(facilityId: string) {
  return useQuery({
    queryKey: ["menu", facilityId],
    queryFn: async () => (await listMenuItems({ query: { facility_id: facilityId } })).data.items,
  });
}
