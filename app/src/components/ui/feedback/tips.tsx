import type { ReactNode } from 'react';
import { View } from 'react-native';
import { space, TOUCH_TARGET } from '@/theme/theme';
import { createStyles } from '@/theme/use_theme';
import type { IconName } from '@/types/icon_name';
import { Icon } from '@/components/ui/icon';
import { Column, Row } from '@/components/ui/layout/layout';
import { Text } from '@/components/ui/text';

export interface Tip {
  icon: IconName;
  title: string;
  text: string;
}

/** Opens a task that has nothing to show yet: what it does, in a few lines. */
export function Tips({ title, tips }: { title: string; tips: readonly Tip[] }): ReactNode {
  const styles = useStyles();
  return (
    <Column gap="lg">
      <Text role="heading" aria-level={2} size="display" weight="bold" style={styles.title}>
        {title}
      </Text>
      {tips.map(({ icon, title, text }) => (
        <Row key={title} gap="lg" style={styles.tip}>
          <View style={styles.plate}>
            <Icon name={icon} color="gold" />
          </View>
          <Column gap="none" grow>
            <Text weight="bold">{title}</Text>
            <Text size="small" color="muted">
              {text}
            </Text>
          </Column>
        </Row>
      ))}
    </Column>
  );
}

const useStyles = createStyles((colors) => ({
  title: { marginTop: space.sm },
  tip: { alignItems: 'flex-start' },
  plate: {
    borderRadius: TOUCH_TARGET / 2,
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.card,
  },
}));
