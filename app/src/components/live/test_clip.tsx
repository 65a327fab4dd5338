import { CATEGORIES } from '@vitrine/domain/core/categories';
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from '@/components/ui/badge';
import { Icon } from '@/components/ui/icon';
import { Column } from '@/components/ui/layout/layout';
import { Text } from '@/components/ui/text';
import { KIND_ICONS } from '@/const/kind_icons';
import { space } from '@/theme/theme';
import { createStyles, useTheme } from '@/theme/use_theme';

/** Drawn colour bars with a running count, which stand in for a camera that cannot be relayed. */
export function TestClip(): ReactNode {
  const { kindColors } = useTheme();
  const styles = useStyles();
  const [seconds, setSeconds] = useState(0);
  useEffect(() => {
    const timer = setInterval(() => setSeconds((count) => count + 1), 1000);
    return () => clearInterval(timer);
  }, []);
  return (
    <View style={[StyleSheet.absoluteFill, styles.centre]}>
      <View style={[StyleSheet.absoluteFill, styles.bars]}>
        {CATEGORIES.map((kind) => (
          <View key={kind} style={[styles.bar, { backgroundColor: kindColors[kind].fill }]} />
        ))}
      </View>
      <Column gap="sm" style={[styles.centre, styles.plate]}>
        <View>
          <Badge strong label="Test clip" />
        </View>
        <Icon name={KIND_ICONS[CATEGORIES[seconds % CATEGORIES.length] ?? 'other']} size={64} color="gold" />
        <Text size="small" color="onCard" centered>
          This is not the camera. {seconds} s
        </Text>
      </Column>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  centre: { alignItems: 'center', justifyContent: 'center' },
  bars: { flexDirection: 'row' },
  bar: { flex: 1 },
  plate: { width: 240, padding: space.lg, backgroundColor: colors.card },
}));
