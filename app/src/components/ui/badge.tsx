import type { ReactNode } from 'react';
import { BORDER, space } from '@/theme/theme';
import { createStyles } from '@/theme/use_theme';
import type { IconName } from '@/types/icon_name';
import { Icon } from './icon';
import { Row } from './layout/layout';
import { Text } from './text';

interface Props {
  label: string;
  icon?: IconName;
  /** Gold on ink, for what is on sale or new. */
  strong?: boolean;
}

export function Badge({ label, icon, strong }: Props): ReactNode {
  const styles = useStyles();
  const color = strong ? 'gold' : 'text';
  return (
    <Row gap="xs" style={[styles.badge, strong && styles.strong]}>
      {icon && <Icon name={icon} size={12} color={color} />}
      <Text size="caption" weight="bold" color={color} numberOfLines={1}>
        {label}
      </Text>
    </Row>
  );
}

const useStyles = createStyles((colors) => ({
  badge: {
    alignSelf: 'flex-start',
    paddingHorizontal: space.xs + BORDER,
    paddingVertical: 1,
    borderWidth: BORDER,
    borderColor: colors.line,
    backgroundColor: colors.background,
  },
  strong: { borderColor: colors.trim, backgroundColor: colors.card },
}));
