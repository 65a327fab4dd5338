import { AccessibilityInfo, Animated, Easing, Platform } from 'react-native';

/** Eases a value to its end, or jumps there for those who asked for less motion. */
export function glide(value: Animated.Value, toValue: number, ms = 220): void {
  void AccessibilityInfo.isReduceMotionEnabled().then((still) =>
    Animated.timing(value, {
      toValue,
      duration: still ? 0 : ms,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: Platform.OS !== 'web',
    }).start(),
  );
}
