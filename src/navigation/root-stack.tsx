import { createNativeStackNavigator } from "@react-navigation/native-stack";

import { MemberTabs } from "@/navigation/member-tabs";
import type { RootStackParams } from "@/navigation/types";
import { EditProfileScreen } from "@/screens/account/edit-profile";
import { SignInScreen } from "@/screens/auth/sign-in";
import { SignUpScreen } from "@/screens/auth/sign-up";
import { FacilityScreen } from "@/screens/member/facility";
import { ReservationScreen } from "@/screens/member/reservation";
import { ReservationConfirmationScreen } from "@/screens/member/reservation-confirmation";
import { ReserveScreen } from "@/screens/member/reserve";
import { useIsSignedIn } from "@/stores/session";

const Stack = createNativeStackNavigator<RootStackParams>();

// A native modal would cover toasts and sheets on iOS, so modal screens are cards that slide up.
const MODAL_OPTIONS = { animation: "slide_from_bottom" } as const;

/** A screen leaves the stack when its condition stops holding, which is how signing in returns to the caller. */
export function RootStack() {
  const isSignedIn = useIsSignedIn();

  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="MemberTabs" component={MemberTabs} />
      <Stack.Screen name="Facility" component={FacilityScreen} />
      <Stack.Screen name="Reserve" component={ReserveScreen} />
      {isSignedIn ? (
        <Stack.Group>
          <Stack.Screen name="Reservation" component={ReservationScreen} />
          <Stack.Screen
            name="ReservationConfirmation"
            component={ReservationConfirmationScreen}
            options={MODAL_OPTIONS}
          />
          <Stack.Screen name="EditProfile" component={EditProfileScreen} />
        </Stack.Group>
      ) : (
        <Stack.Group screenOptions={MODAL_OPTIONS}>
          <Stack.Screen name="SignIn" component={SignInScreen} />
          <Stack.Screen name="SignUp" component={SignUpScreen} />
        </Stack.Group>
      )}
    </Stack.Navigator>
  );
}
