import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { Column, Row } from '@/components/ui/layout/layout';
import { Tappable } from '@/components/ui/controls/tappable';
import { Text } from '@/components/ui/text';
import { BORDER, space, TOUCH_TARGET } from '@/theme/theme';
import { createStyles } from '@/theme/use_theme';

const COLUMN_HEIGHT = 120;

export interface BarProps {
  label: string;
  /** The number, as it is read. */
  figure: string;
  /** From 0 to 1, of the chart's longest bar. */
  share: number;
  fill: string;
  onPress?(): void;
}

function Target({
  label,
  figure,
  onPress,
  ...view
}: Omit<BarProps, 'share' | 'fill'> & { style: object; children: ReactNode }): ReactNode {
  return onPress ? <Tappable label={`${label} ${figure}`} onPress={onPress} {...view} /> : <View {...view} />;
}

/** A lying bar under its label and figure. */
export function Bar({ share, fill, ...bar }: BarProps): ReactNode {
  const styles = useStyles();
  return (
    <Target {...bar} style={styles.row}>
      <Column gap="xs" grow>
        <Row spread>
          <Text size="small" numberOfLines={1} style={styles.label}>
            {bar.label}
          </Text>
          <Text size="small" weight="bold">
            {bar.figure}
          </Text>
        </Row>
        <View style={styles.track}>
          {share > 0 && (
            <View style={[styles.bar, styles.lying, { width: `${share * 100}%`, backgroundColor: fill }]} />
          )}
        </View>
      </Column>
      {bar.onPress && <Icon name="chevron-right" size={20} color="muted" />}
    </Target>
  );
}

/** A standing bar, for what runs along time. */
export function StandingBar({ share, fill, ...bar }: BarProps): ReactNode {
  const styles = useStyles();
  return (
    <Target {...bar} style={styles.column}>
      <Text size="caption" weight="bold" centered style={styles.figure}>
        {bar.figure}
      </Text>
      {share > 0 && (
        <View
          style={[styles.bar, styles.standing, { height: share * COLUMN_HEIGHT, backgroundColor: fill }]}
        />
      )}
      <Text size="caption" centered style={styles.axis}>
        {bar.label}
      </Text>
    </Target>
  );
}

const useStyles = createStyles((colors) => ({
  row: { minHeight: TOUCH_TARGET + space.xs, flexDirection: 'row', alignItems: 'center', gap: space.xs },
  label: { flexShrink: 1, minWidth: 0 },
  track: { height: 14, backgroundColor: colors.field },
  bar: { borderWidth: BORDER, borderColor: colors.line },
  lying: { height: '100%' },
  column: {
    flexGrow: 1,
    minWidth: TOUCH_TARGET + BORDER,
    minHeight: TOUCH_TARGET,
    justifyContent: 'flex-end',
  },
  figure: { paddingHorizontal: space.xs, paddingBottom: BORDER },
  standing: { alignSelf: 'center', width: 28, minHeight: 2 * BORDER, borderBottomWidth: 0 },
  axis: { paddingTop: space.xs, borderTopWidth: BORDER, borderColor: colors.line },
}));
