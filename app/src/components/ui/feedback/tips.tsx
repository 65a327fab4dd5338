import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, space, TOUCH_TARGET } from '@/theme/theme';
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
  return (
    <Column gap="lg">
      <Text role="heading" aria-level={2} size="display" weight="bold" style={styles.title}>
        {title}
      </Text>
      {tips.map(({ icon, title, text }) => (
        <Row key={title} gap="lg" style={styles.tip}>
          <View style={styles.plate}>
            <Icon name={icon} color="goldOnInk" />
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

const styles = StyleSheet.create({
  title: { marginTop: space.sm },
  tip: { alignItems: 'flex-start' },
  plate: {
    borderRadius: TOUCH_TARGET / 2,
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.ink,
  },
});
