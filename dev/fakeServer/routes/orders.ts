import type * as Api from "@/api/generated";

import { buildOrder } from "../builders";
import { appendRow, defineRoute, getRowById } from "../route";

const STATUS_BY_ACTION = { ready: "ready", "picked-up": "picked_up", cancel: "cancelled" } as const;

function addContact(order: Api.OrderRead): Api.StaffOrderRead {
  return { ...order, contact_name: "Ren", contact_phone: null };
}

export const orderRoutes = [
  defineRoute<Api.ListPickupTimesData, Api.ListPickupTimesResponse>("GET", "/pickup-times", ({ state }) => ({
    items: state.pickupTimes,
  })),
  defineRoute<Api.CreateOrderData, Api.OrderRead>("POST", "/orders", ({ state, body }) =>
    appendRow(state.orders, buildOrder({ pickup_at: body.pickup_at })),
  ),
  defineRoute<Api.GetOrderData, Api.OrderRead>("GET", "/orders/{order_id}", ({ state, path }) =>
    getRowById(state.orders, path.order_id),
  ),
  defineRoute<Api.CancelOrderData, Api.OrderRead>("POST", "/orders/{order_id}/cancel", ({ state, path }) =>
    Object.assign(getRowById(state.orders, path.order_id), {
      status: "cancelled",
      is_upcoming: false,
      can_cancel: false,
    }),
  ),
  defineRoute<Api.ListStaffOrdersData, Api.ListStaffOrdersResponse>("GET", "/staff/orders", ({ state }) => ({
    items: state.orders.map(addContact),
  })),
  defineRoute<Api.ApplyOrderActionData, Api.StaffOrderRead>(
    "POST",
    "/staff/orders/{order_id}/{action}",
    ({ state, path }) =>
      addContact(Object.assign(getRowById(state.orders, path.order_id), { status: STATUS_BY_ACTION[path.action] })),
  ),
];
