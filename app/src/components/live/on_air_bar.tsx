import { formatCount } from '@vitrine/domain/core/wording';
import type { ReactNode } from 'react';
import { Tappable } from '@/components/ui/controls/tappable';
import { Icon } from '@/components/ui/icon';
import { Row } from '@/components/ui/layout/layout';
import { Text } from '@/components/ui/text';
import { useOnAir } from '@/hooks/live/use_on_air';
import { BORDER, space, TOUCH_TARGET } from '@/theme/theme';
import { createStyles } from '@/theme/use_theme';

export function OnAirBar(): ReactNode {
  const styles = useStyles();
  const onAir = useOnAir();
  if (!onAir) return null;
  return (
    <Row gap="none" style={styles.bar}>
      <Tappable label={null} onPress={onAir.show} style={[styles.target, styles.status]}>
        <Icon name="broadcast" size={20} color="onDanger" />
        <Text weight="bold" color="onDanger">
          LIVE
        </Text>
        <Text size="small" color="onDanger" numberOfLines={1} style={styles.status}>
          You are on air · {formatCount(onAir.viewerCount)} watching
        </Text>
      </Tappable>
      <Tappable label="End" onPress={onAir.end} style={styles.target}>
        <Text size="small" weight="bold" color="onDanger" style={styles.end}>
          End
        </Text>
      </Tappable>
    </Row>
  );
}

const useStyles = createStyles((colors) => ({
  bar: { backgroundColor: colors.danger },
  target: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
  },
  status: { flex: 1 },
  end: {
    paddingVertical: space.xs,
    paddingHorizontal: space.md,
    borderWidth: BORDER,
    borderColor: colors.onDanger,
  },
}));
