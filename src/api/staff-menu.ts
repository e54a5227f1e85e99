import { useMutation, useQueryClient } from "@tanstack/react-query";
import { useRef } from "react";

import {
  createMenuItem,
  deleteMenuItem,
  type MenuItemCreate,
  type MenuItemRead,
  removeMenuItemPhoto,
  setMenuItemPhoto,
  updateMenuItem,
} from "@/api/generated";
import { useIdempotentRequest } from "@/api/idempotency";
import { invalidateResources } from "@/api/resources";
import { buildUploadOptions } from "@/api/uploads";
import type { PickedPhoto } from "@/gateways/types";

/** photo is undefined to keep the current photo, and null to remove it. */
type MenuItemDraft = { body: MenuItemCreate; photo: PickedPhoto | null | undefined };

/** Creates an item when initialId is undefined. */
export function useSaveMenuItemMutation(initialId: string | undefined) {
  const queryClient = useQueryClient();
  const sendCreateRequest = useIdempotentRequest<MenuItemCreate, MenuItemRead>(createMenuItem<true>);
  // If the photo fails after the item was created, the next attempt updates that item.
  const savedIdRef = useRef(initialId);

  return useMutation({
    async mutationFn({ body, photo }: MenuItemDraft) {
      if (savedIdRef.current) await updateMenuItem({ path: { menu_item_id: savedIdRef.current }, body });
      else savedIdRef.current = (await sendCreateRequest(body)).id;

      const path = { menu_item_id: savedIdRef.current };
      if (photo) await setMenuItemPhoto({ path, ...buildUploadOptions(photo) });
      if (photo === null) await removeMenuItemPhoto({ path });
    },
    // The item may have been saved although its photo failed.
    onError: () => void invalidateResources(queryClient, ["menu"]),
    meta: { invalidates: ["menu"] },
  });
}

export function useMenuItemAvailabilityMutation(menuItemId: string) {
  return useMutation({
    mutationFn: async (available: boolean) =>
      (await updateMenuItem({ path: { menu_item_id: menuItemId }, body: { available } })).data,
    meta: { invalidates: ["menu"] },
  });
}

export function useDeleteMenuItemMutation() {
  return useMutation({
    mutationFn: async (menuItemId: string) => (await deleteMenuItem({ path: { menu_item_id: menuItemId } })).data,
    meta: { invalidates: ["menu"] },
  });
}
