import { useQuery } from "@tanstack/react-query";

import { listMenuItems, type MenuItemRead } from "@/api/generated";

export function useMenuQuery(facilityId: string) {
  return useQuery({
    queryKey: ["menu", facilityId],
    queryFn: async () => (await listMenuItems({ query: { facility_id: facilityId } })).data.items,
  });
}

export function useAvailableMenuItems(facilityId: string): MenuItemRead[] {
  return useMenuQuery(facilityId).data?.filter((item) => item.available) ?? [];
}
