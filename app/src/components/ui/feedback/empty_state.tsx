import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '@/theme/theme';
import type { IconName } from '@/types/icon_name';
import { Icon } from '@/components/ui/icon';
import { Column } from '@/components/ui/layout/layout';
import { Text } from '@/components/ui/text';

interface Props {
  icon: IconName;
  title: string;
  /** What to do next. */
  message: string;
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, children }: Props): ReactNode {
  return (
    <Column gap="sm" style={styles.state}>
      <Icon name={icon} size={48} color="trim" />
      <Text size="title" weight="bold" centered>
        {title}
      </Text>
      <Text color="muted" centered>
        {message}
      </Text>
      {children && <Column style={styles.actions}>{children}</Column>}
    </Column>
  );
}

const styles = StyleSheet.create({
  state: {
    alignItems: 'center',
    alignSelf: 'center',
    maxWidth: 400,
    paddingVertical: space.xxl,
    paddingHorizontal: space.lg,
  },
  actions: { marginTop: space.sm },
});
