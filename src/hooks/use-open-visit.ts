import { useNavigation } from "@react-navigation/native";

import type { VisitKind } from "@/api/generated";

export function useOpenVisit() {
  const navigation = useNavigation();

  return (kind: VisitKind, visitId: string) => {
    if (kind === "reservation") navigation.navigate("Reservation", { reservationId: visitId });
    if (kind === "ticket") navigation.navigate("Ticket", { ticketId: visitId });
    if (kind === "order") navigation.navigate("Order", { orderId: visitId });
  };
}
