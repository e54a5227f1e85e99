import { Stack } from "@/navigation/stack";
import { StaffTabs } from "@/navigation/staff-tabs";
import { AccountScreen } from "@/screens/account/account";
import { CouponEditorScreen } from "@/screens/staff/coupon-editor";
import { StaffCouponsScreen } from "@/screens/staff/coupons";
import { DaySlotsScreen } from "@/screens/staff/day-slots";
import { FacilityEditorScreen } from "@/screens/staff/facility-editor";
import { FacilityPhotosScreen } from "@/screens/staff/facility-photos";
import { HoursEditorScreen } from "@/screens/staff/hours-editor";
import { StaffMenuScreen } from "@/screens/staff/menu";
import { MenuItemEditorScreen } from "@/screens/staff/menu-item-editor";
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
    <Stack.Screen name="FacilityEditor" component={FacilityEditorScreen} />
    <Stack.Screen name="HoursEditor" component={HoursEditorScreen} />
    <Stack.Screen name="FacilityPhotos" component={FacilityPhotosScreen} />
    <Stack.Screen name="StaffMenu" component={StaffMenuScreen} />
    <Stack.Screen name="MenuItemEditor" component={MenuItemEditorScreen} />
    <Stack.Screen name="StaffCoupons" component={StaffCouponsScreen} />
    <Stack.Screen name="CouponEditor" component={CouponEditorScreen} />
  </Stack.Group>
);
