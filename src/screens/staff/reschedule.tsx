import { useStaffCategory } from "@/api/staff-facility";
import { useStaffRescheduleMutation } from "@/api/staff-reservations";
import { RescheduleForm } from "@/components/reservation/reschedule-form";
import type { ScreenProps } from "@/navigation/types";

export function StaffRescheduleScreen({ route }: ScreenProps<"StaffReschedule">) {
  const { reservation } = route.params;
  const category = useStaffCategory();
  const rescheduleMutation = useStaffRescheduleMutation(reservation.id);

  return <RescheduleForm reservation={reservation} category={category} mutation={rescheduleMutation} />;
}
