import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { colors, space } from '@/theme/theme';
import { Text } from '@/components/ui/text';

export function SectionTitle({ children }: { children: string }): ReactNode {
  return (
    <Text role="heading" aria-level={2} weight="bold" style={styles.title}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  title: { paddingLeft: space.sm, borderLeftWidth: 4, borderColor: colors.trim },
});
