import { useEffect, useRef } from "react";
import Animated, { useAnimatedStyle, useSharedValue, withSequence, withTiming } from "react-native-reanimated";

import { Text, type TextProps } from "@/components/ui/text";

/** Text that pulses when value changes. Reanimated skips the animation when the phone asks for reduced motion. */
export function AnimatedValue({ value, ...textProps }: TextProps & { value: string | number }) {
  const scale = useSharedValue(1);
  const previousValueRef = useRef(value);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  useEffect(() => {
    if (previousValueRef.current === value) return;
    previousValueRef.current = value;
    scale.set(withSequence(withTiming(1.18, { duration: 110 }), withTiming(1, { duration: 170 })));
  }, [scale, value]);

  return (
    <Animated.View aria-live="polite" style={animatedStyle}>
      <Text {...textProps}>{value}</Text>
    </Animated.View>
  );
}
