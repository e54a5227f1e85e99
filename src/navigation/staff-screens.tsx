import { Stack } from "@/navigation/stack";
import { StaffTabs } from "@/navigation/staff-tabs";
import { AccountScreen } from "@/screens/account/account";
import { DaySlotsScreen } from "@/screens/staff/day-slots";
import { NewSlotScreen } from "@/screens/staff/new-slot";
import { PendingReservationsScreen } from "@/screens/staff/pending-reservations";
import { PhoneReservationScreen } from "@/screens/staff/phone-reservation";
import { StaffRescheduleScreen } from "@/screens/staff/reschedule";
import { ScheduleEditorScreen } from "@/screens/staff/schedule-editor";
import { SchedulesScreen } from "@/screens/staff/schedules";
import { SlotEditorScreen } from "@/screens/staff/slot-editor";
import { WalkInScreen } from "@/screens/staff/walk-in";

export const STAFF_SCREENS = (
  <Stack.Group>
    <Stack.Screen name="StaffTabs" component={StaffTabs} />
    <Stack.Screen name="StaffAccount" component={AccountScreen} />
    <Stack.Screen name="WalkIn" component={WalkInScreen} />
    <Stack.Screen name="PendingReservations" component={PendingReservationsScreen} />
    <Stack.Screen name="PhoneReservation" component={PhoneReservationScreen} />
    <Stack.Screen name="StaffReschedule" component={StaffRescheduleScreen} />
    <Stack.Screen name="Schedules" component={SchedulesScreen} />
    <Stack.Screen name="ScheduleEditor" component={ScheduleEditorScreen} />
    <Stack.Screen name="DaySlots" component={DaySlotsScreen} />
    <Stack.Screen name="NewSlot" component={NewSlotScreen} />
    <Stack.Screen name="SlotEditor" component={SlotEditorScreen} />
  </Stack.Group>
);
