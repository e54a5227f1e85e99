import { useNavigation } from "@react-navigation/native";

import type { MemberTabParams } from "@/navigation/types";

/** Returns a function that closes any stacked screens and shows a member tab. */
export function useOpenTab() {
  const navigation = useNavigation();
  return (screen: keyof MemberTabParams) => navigation.navigate("MemberTabs", { screen }, { pop: true });
}
