import type { NavigatorScreenParams } from "@react-navigation/native";
import type { NativeStackScreenProps } from "@react-navigation/native-stack";

import type { MenuItemRead, ScheduleRead, StaffCouponRead, StaffReservationRead, StaffSlotRead } from "@/api/generated";
import type { en } from "@/i18n/en";

export type SignInReason = keyof typeof en.auth.reasons;

export type MemberTabParams = {
  Home: undefined;
  Search: undefined;
  Map: undefined;
  History: undefined;
  Account: undefined;
};

export type StaffTabParams = {
  StaffQueue: undefined;
  StaffReservations: undefined;
  StaffOrders: undefined;
  StaffFacility: undefined;
};

export type RootStackParams = {
  MemberTabs: NavigatorScreenParams<MemberTabParams> | undefined;
  AreaPicker: undefined;
  Facility: { facilityId: string };
  Reserve: { facilityId: string; partySize?: number; menuItemId?: string };
  Reservation: { reservationId: string };
  ReservationConfirmation: { reservationId: string };
  Reschedule: { reservationId: string };
  JoinQueue: { facilityId: string };
  Ticket: { ticketId: string };
  Takeout: { facilityId: string };
  Order: { orderId: string };
  Coupons: undefined;
  CouponCode: { couponId: string };
  Points: undefined;
  Favorites: undefined;

  StaffTabs: NavigatorScreenParams<StaffTabParams> | undefined;
  StaffAccount: undefined;
  WalkIn: undefined;
  PendingReservations: undefined;
  PhoneReservation: { date?: string };
  StaffReschedule: { reservation: StaffReservationRead };
  Schedules: undefined;
  ScheduleEditor: { schedule: ScheduleRead } | undefined;
  DaySlots: { date: string } | undefined;
  NewSlot: { date: string };
  SlotEditor: { slot: StaffSlotRead };
  FacilityEditor: undefined;
  HoursEditor: undefined;
  FacilityPhotos: undefined;
  StaffMenu: undefined;
  MenuItemEditor: { menuItem: MenuItemRead } | undefined;
  StaffCoupons: undefined;
  CouponEditor: { coupon: StaffCouponRead } | undefined;

  SignIn: { reason: SignInReason } | undefined;
  SignUp: undefined;
  ForgotPassword: { email: string };
  ResetPassword: { email: string };
  ChangePassword: undefined;
  DeleteAccount: undefined;
  About: undefined;
  EditProfile: undefined;
  VerifyEmail: undefined;
};

export type ScreenProps<Name extends keyof RootStackParams> = NativeStackScreenProps<RootStackParams, Name>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParams {}
  }
}
