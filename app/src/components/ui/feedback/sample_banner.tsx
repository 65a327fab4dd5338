import { createContext, use, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { colors, space } from '@/theme/theme';
import { Text } from '@/components/ui/text';

/** Whether the server holds the demo's made-up community. */
export const SampleData = createContext(false);

export function SampleBanner(): ReactNode {
  if (!use(SampleData)) return null;
  return (
    <Text size="caption" weight="semibold" centered maxFontSizeMultiplier={1.2} style={styles.banner}>
      Sample data. All of it goes when the demo stops.
    </Text>
  );
}

const styles = StyleSheet.create({
  banner: { paddingVertical: 2, paddingHorizontal: space.xs, backgroundColor: colors.goldOnInk },
});
