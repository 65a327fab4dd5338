import type { Checklist } from '@vitrine/domain/checklists/checklists';
import { formatCount } from '@vitrine/domain/core/wording';
import { useEffect, useState, type ReactNode } from 'react';
import { AccessibilityInfo, Animated, Easing, Platform, View } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { Column } from '@/components/ui/layout/layout';
import { Text } from '@/components/ui/text';
import { CARD_RADIUS, space } from '@/theme/theme';
import { createStyles, useTheme } from '@/theme/use_theme';

const BURST_MS = 1400;
const COLORS = ['gold', 'heart', 'onCard'] as const;
const CONFETTI = Array.from({ length: 7 }, () => COLORS)
  .flat()
  .map((color, at) => ({
    color,
    x: (at % 2 ? 1 : -1) * (42 + at * 5),
    y: Math.sin(at * at) * 28,
    turn: `${200 + at * 47}deg`,
  }));

/** A finished set's trophy, with confetti that bursts and settles around it. */
export function Celebration({ list, children }: { list: Checklist; children?: ReactNode }): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const [burst] = useState(() => new Animated.Value(0));
  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then((still) =>
      Animated.timing(burst, {
        toValue: 1,
        duration: still ? 0 : BURST_MS,
        easing: Easing.out(Easing.exp),
        useNativeDriver: Platform.OS !== 'web',
      }).start(),
    );
  }, [burst]);
  return (
    <Column padded gap="sm" style={styles.card}>
      <View aria-hidden style={styles.stage}>
        {CONFETTI.map(({ color, x, y, turn }, at) => (
          <Animated.View
            key={at}
            style={[
              styles.confetto,
              { backgroundColor: colors[color] },
              {
                transform: [
                  { translateX: Animated.multiply(burst, x) },
                  { translateY: Animated.multiply(burst, y) },
                  { rotate: burst.interpolate({ inputRange: [0, 1], outputRange: ['0deg', turn] }) },
                ],
              },
            ]}
          />
        ))}
        <Icon name="trophy" size={56} color="gold" />
      </View>
      <Text role="heading" aria-level={2} size="title" weight="bold" color="gold" centered>
        Set complete!
      </Text>
      <Text color="onCard" centered>
        All {formatCount(list.total)} of {list.name}.
      </Text>
      {children}
    </Column>
  );
}

const useStyles = createStyles((colors) => ({
  card: { alignItems: 'center', borderRadius: CARD_RADIUS, backgroundColor: colors.card, overflow: 'hidden' },
  stage: { alignItems: 'center', justifyContent: 'center' },
  confetto: { position: 'absolute', width: space.sm, height: space.xs + 1 },
}));
