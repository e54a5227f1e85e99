import type { MenuItemRead } from "@/api/generated";
import type { CartLine } from "@/stores/cart";

/** currentItem is undefined when the item has sold out or left the menu. */
type CartChange = { seenItem: MenuItemRead; currentItem: MenuItemRead | undefined };

/** Prices lines against the current menu, leaving out unavailable items, and lists what differs from what was seen. */
export function priceCart(lines: CartLine[], menuItems: MenuItemRead[]) {
  const orderLines = [];
  const changes: CartChange[] = [];
  let totalYen = 0;
  for (const { menuItem: seenItem, quantity } of lines) {
    const currentItem = menuItems.find((item) => item.id === seenItem.id && item.available);
    if (currentItem?.price_yen !== seenItem.price_yen) changes.push({ seenItem, currentItem });
    if (!currentItem) continue;
    orderLines.push({ menu_item_id: currentItem.id, qty: quantity });
    totalYen += currentItem.price_yen * quantity;
  }
  return { orderLines, totalYen, changes };
}

export function countOrderedItems(lines: { qty: number }[]): number {
  return lines.reduce((count, line) => count + line.qty, 0);
}
