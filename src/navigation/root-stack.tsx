import { MemberTabs } from "@/navigation/member-tabs";
import { MODAL_OPTIONS, Stack } from "@/navigation/stack";
import { STAFF_SCREENS } from "@/navigation/staff-screens";
import { AboutScreen } from "@/screens/account/about";
import { ChangePasswordScreen } from "@/screens/account/change-password";
import { DeleteAccountScreen } from "@/screens/account/delete-account";
import { EditProfileScreen } from "@/screens/account/edit-profile";
import { VerifyEmailScreen } from "@/screens/account/verify-email";
import { ForgotPasswordScreen } from "@/screens/auth/forgot-password";
import { ResetPasswordScreen } from "@/screens/auth/reset-password";
import { SignInScreen } from "@/screens/auth/sign-in";
import { SignUpScreen } from "@/screens/auth/sign-up";
import { AreaPickerScreen } from "@/screens/member/area-picker";
import { CouponCodeScreen } from "@/screens/member/coupon-code";
import { CouponsScreen } from "@/screens/member/coupons";
import { FacilityScreen } from "@/screens/member/facility";
import { FavoritesScreen } from "@/screens/member/favorites";
import { JoinQueueScreen } from "@/screens/member/join-queue";
import { OrderScreen } from "@/screens/member/order";
import { PointsScreen } from "@/screens/member/points";
import { RescheduleScreen } from "@/screens/member/reschedule";
import { ReservationScreen } from "@/screens/member/reservation";
import { ReservationConfirmationScreen } from "@/screens/member/reservation-confirmation";
import { ReserveScreen } from "@/screens/member/reserve";
import { TakeoutScreen } from "@/screens/member/takeout";
import { TicketScreen } from "@/screens/member/ticket";
import { useIsSignedIn, useIsStaff } from "@/stores/session";

const PUBLIC_SCREENS = (
  <Stack.Group>
    <Stack.Screen name="MemberTabs" component={MemberTabs} />
    <Stack.Screen name="AreaPicker" component={AreaPickerScreen} />
    <Stack.Screen name="Facility" component={FacilityScreen} />
    <Stack.Screen name="Reserve" component={ReserveScreen} />
    <Stack.Screen name="JoinQueue" component={JoinQueueScreen} />
    <Stack.Screen name="Takeout" component={TakeoutScreen} />
    <Stack.Screen name="Coupons" component={CouponsScreen} />
  </Stack.Group>
);

const GUEST_SCREENS = (
  <Stack.Group screenOptions={MODAL_OPTIONS}>
    <Stack.Screen name="SignIn" component={SignInScreen} />
    <Stack.Screen name="SignUp" component={SignUpScreen} />
    <Stack.Screen name="ForgotPassword" component={ForgotPasswordScreen} />
    <Stack.Screen name="ResetPassword" component={ResetPasswordScreen} />
  </Stack.Group>
);

const MEMBER_SCREENS = (
  <Stack.Group>
    <Stack.Screen name="Reservation" component={ReservationScreen} />
    <Stack.Screen name="ReservationConfirmation" component={ReservationConfirmationScreen} options={MODAL_OPTIONS} />
    <Stack.Screen name="Reschedule" component={RescheduleScreen} />
    <Stack.Screen name="Ticket" component={TicketScreen} />
    <Stack.Screen name="Order" component={OrderScreen} />
    <Stack.Screen name="CouponCode" component={CouponCodeScreen} />
    <Stack.Screen name="Points" component={PointsScreen} />
    <Stack.Screen name="Favorites" component={FavoritesScreen} />
  </Stack.Group>
);

const ACCOUNT_SCREENS = (
  <Stack.Group>
    <Stack.Screen name="EditProfile" component={EditProfileScreen} />
    <Stack.Screen name="VerifyEmail" component={VerifyEmailScreen} />
    <Stack.Screen name="ChangePassword" component={ChangePasswordScreen} />
    <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
  </Stack.Group>
);

/** A screen leaves the stack when its condition stops holding, which is how signing in returns to the caller. */
export function RootStack() {
  const isSignedIn = useIsSignedIn();
  const isStaff = useIsStaff();

  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {isStaff ? STAFF_SCREENS : PUBLIC_SCREENS}
      {isSignedIn && !isStaff && MEMBER_SCREENS}
      {isSignedIn ? ACCOUNT_SCREENS : GUEST_SCREENS}
      <Stack.Screen name="About" component={AboutScreen} />
    </Stack.Navigator>
  );
}
