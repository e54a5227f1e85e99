import { View } from "react-native";

import { joinClasses } from "@/lib/strings";

const STEP_INDEXES = [0, 1, 2];

/** A three-step progress bar for the footer of a HeroCard. The card's text says the same in words. */
export function HeroProgress({ reachedStepCount }: { reachedStepCount: number }) {
  return (
    <View aria-hidden className="flex-row gap-1">
      {STEP_INDEXES.map((index) => (
        <View
          key={index}
          className={joinClasses(
            "h-1.5 flex-1 rounded-full",
            index < reachedStepCount ? "bg-on-primary" : "bg-on-primary/10",
          )}
        />
      ))}
    </View>
  );
}
