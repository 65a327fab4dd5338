import { useState, type ReactElement, type ReactNode } from 'react';
import { Animated, StyleSheet, View, type ScrollViewProps, type ViewStyle } from 'react-native';
import { space } from '@/theme/theme';

export interface PinnedBar {
  /** For the list. */
  listProps: Pick<ScrollViewProps, 'onScroll'> & {
    header: ReactElement;
    ListHeaderComponentStyle?: ViewStyle;
  };
  /** Goes after the list, in a parent that they share. */
  overlay?: ReactNode;
}

/**
 * A bar that scrolls up with the list until `top` has gone, and then stays. FlashList's own sticky rows are
 * mounted twice, which would take the keyboard away from a search box, so this one floats over the list.
 */
export function usePinnedBar(top: ReactNode, topHeight: number, bar: ReactNode): PinnedBar {
  const [scrolled] = useState(() => new Animated.Value(0));
  const [barHeight, setBarHeight] = useState(0);
  const translateY = scrolled.interpolate({
    inputRange: [topHeight - 1, topHeight],
    outputRange: [1, 0],
    extrapolateRight: 'clamp',
  });
  return {
    listProps: {
      header: <View style={{ paddingBottom: barHeight }}>{top}</View>,
      onScroll: ({ nativeEvent }) => scrolled.setValue(nativeEvent.contentOffset.y),
    },
    overlay: (
      <Animated.View
        onLayout={({ nativeEvent }) => setBarHeight(nativeEvent.layout.height)}
        style={[styles.bar, { transform: [{ translateY }] }]}
      >
        {bar}
      </Animated.View>
    ),
  };
}

const styles = StyleSheet.create({ bar: { position: 'absolute', top: 0, left: space.lg, right: space.lg } });
