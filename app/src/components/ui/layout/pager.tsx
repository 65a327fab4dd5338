import { useLayoutEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { Animated, Platform, StyleSheet, View } from 'react-native';
import { useArrowKeys } from '@/hooks/use_arrow_keys';
import { useDrag } from '@/hooks/use_drag';
import { glide } from '@/utils/glide';

const SWIPE_STARTS = 10;
const SWIPE_TURNS = 48;
/** How much of a swipe past the first or last page is followed. */
const RESISTANCE = 0.25;

interface Props {
  width: number;
  /** Each page has a key. */
  previous: ReactElement | undefined;
  current: ReactElement;
  next: ReactElement | undefined;
  swipeable?: boolean;
  onStep(by: 1 | -1): void;
}

/** One page of many, turned by a swipe or the arrow keys. Its neighbours wait out of sight, with their pictures. */
export function Pager({ width, previous, current, next, swipeable = true, onStep }: Props): ReactNode {
  const [shift] = useState(() => new Animated.Value(0));
  const [swiping, setSwiping] = useState(false);
  const left = useRef({ key: current.key, dx: 0 });
  const leadsOn = (by: number): boolean => Boolean(by > 0 ? next : previous);
  useArrowKeys((by) => leadsOn(by) && onStep(by));

  const swipe = useDrag({
    claims: ({ dx, dy }) => swipeable && Math.abs(dx) > Math.max(SWIPE_STARTS, Math.abs(dy)),
    onStart: () => setSwiping(true),
    onMove: ({ dx }) => shift.setValue(leadsOn(-dx) ? dx : dx * RESISTANCE),
    onEnd(drag) {
      setSwiping(false);
      if (!drag || Math.abs(drag.dx) < SWIPE_TURNS || !leadsOn(-drag.dx)) return glide(shift, 0);
      left.current.dx = drag.dx;
      onStep(drag.dx < 0 ? 1 : -1);
    },
  });

  const [key, previousKey, nextKey] = [current.key, previous?.key, next?.key];
  useLayoutEffect(() => {
    const { key: from, dx } = left.current;
    if (from === key) return;
    left.current = { key, dx: 0 };
    if (from === previousKey) shift.setValue(dx + width);
    if (from === nextKey) shift.setValue(dx - width);
    glide(shift, 0);
  }, [key, previousKey, nextKey, shift, width]);

  return (
    <View {...swipe} style={[styles.window, { width }]}>
      <Animated.View style={[{ transform: [{ translateX: shift }] }, swiping && styles.unpressable]}>
        {[previous, current, next].map((page, at) => {
          const waiting = at !== 1 && {
            'aria-hidden': true,
            inert: true,
            style: [styles.waiting, { width, left: (at - 1) * width }],
          };
          return (
            page && (
              <View key={page.key} {...waiting}>
                {page}
              </View>
            )
          );
        })}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  window: {
    overflow: 'hidden',
    ...Platform.select<object>({ web: { touchAction: 'pan-y pinch-zoom', userSelect: 'none' } }),
  },
  // A mouse that lets go over what it pressed would click it.
  unpressable: { pointerEvents: 'none' },
  waiting: { position: 'absolute', top: 0 },
});
