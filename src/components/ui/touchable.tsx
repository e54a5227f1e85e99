import { Pressable, type PressableProps } from "react-native";

import { joinClasses } from "@/lib/strings";

/** A Pressable with press feedback and, by default, the button role. */
export function Touchable({ className, role = "button", ...props }: PressableProps) {
  return <Pressable role={role} className={joinClasses("active:opacity-60", className)} {...props} />;
}
