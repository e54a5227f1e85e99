import { createStore } from "zustand";

import type { MenuItemRead } from "@/api/generated";
import { zOrderLineCreate } from "@/api/generated/zod.gen";

export const MAX_QUANTITY = Number(zOrderLineCreate.shape.qty.maxValue);
export const MAX_LINE_COUNT = 30;

/** menuItem is the item as the user last saw it when they changed the quantity. */
export type CartLine = { menuItem: MenuItemRead; quantity: number };

type CartState = { lines: CartLine[]; setQuantity(menuItem: MenuItemRead, quantity: number): void };

export type CartStore = ReturnType<typeof createCartStore>;

/** A store, so that a change of quantity renders its own row and the total, not the whole menu. */
export function createCartStore() {
  return createStore<CartState>((setState) => ({
    lines: [],
    setQuantity(menuItem, quantity) {
      setState(({ lines }) => {
        const otherLines = lines.filter((line) => line.menuItem.id !== menuItem.id);
        return { lines: quantity > 0 ? [...otherLines, { menuItem, quantity }] : otherLines };
      });
    },
  }));
}
