import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { BORDER, colors, space } from '@/theme/theme';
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
  const color = strong ? 'goldOnInk' : 'ink';
  return (
    <Row gap="xs" style={[styles.badge, strong && styles.strong]}>
      {icon && <Icon name={icon} size={12} color={color} />}
      <Text size="caption" weight="bold" color={color} numberOfLines={1}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignSelf: 'flex-start',
    paddingHorizontal: space.xs + BORDER,
    paddingVertical: 1,
    borderWidth: BORDER,
    borderColor: colors.ink,
    backgroundColor: colors.paper,
  },
  strong: { borderColor: colors.trim, backgroundColor: colors.ink },
});
