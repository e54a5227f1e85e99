import { createContext, use } from "react";

import type { Gateways } from "@/gateways/types";

export const GatewaysContext = createContext<Gateways | null>(null);

export function useGateways(): Gateways {
  const gateways = use(GatewaysContext);
  if (!gateways) throw new Error("useGateways was called outside GatewaysContext");
  return gateways;
}
