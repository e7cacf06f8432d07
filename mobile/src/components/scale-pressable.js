import * as Haptics from "expo-haptics";
import { Pressable } from "react-native";
import Animated, {
  interpolate,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming
} from "react-native-reanimated";

import { DISABLED_OPACITY, motion } from "@/design/tokens";

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);
const PRESS_TIMING = { duration: motion.pressDurationMs };

/**
 * The base of every tappable element. A press dims it, scales it unless the system asks for
 * reduced motion, and gives a light haptic. `busy` blocks presses without the disabled look.
 */
export function ScalePressable({
  onPress,
  disabled = false,
  busy = false,
  style,
  ...pressableProps
}) {
  const pressProgress = useSharedValue(0);
  const pressedScale = useReducedMotion() ? 1 : motion.pressedScale;
  const restingOpacity = disabled ? DISABLED_OPACITY : 1;

  const animatedStyle = useAnimatedStyle(() => ({
    opacity: interpolate(pressProgress.get(), [0, 1], [restingOpacity, motion.pressedOpacity]),
    transform: [{ scale: interpolate(pressProgress.get(), [0, 1], [1, pressedScale]) }]
  }));

  function handlePress() {
    Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light);
    onPress();
  }

  return (
    <AnimatedPressable
      accessibilityRole="button"
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={handlePress}
      onPressIn={() => pressProgress.set(withTiming(1, PRESS_TIMING))}
      onPressOut={() => pressProgress.set(withTiming(0, PRESS_TIMING))}
      style={[style, animatedStyle]}
      {...pressableProps}
    />
  );
}
